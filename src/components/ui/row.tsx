import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { COLORS } from "@/lib/colors";
import { cn } from "@/utils/cn";

import { Icon, type IconComponent } from "./icon";
import { PressableArea } from "./pressable-area";
import { Text } from "./text";

const ROW_CLASSES = "min-h-13 flex-row items-center gap-3 px-4 py-3";

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconComponent;
  /** A control or value at the trailing edge. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows a chevron: the row opens another screen. */
  isLink?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** One line of a `RowGroup`. */
export function Row(props: RowProps): ReactNode {
  const { label, detail, icon, trailing, onPress, isLink, isDestructive, isDisabled, isLoading } =
    props;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "destructive" : "muted"} />}
      <View className="flex-1 gap-0.5">
        <Text className={cn(isDestructive && "text-destructive")}>{label}</Text>
        {detail && <Text variant="footnote">{detail}</Text>}
      </View>
      {isLoading ? <ActivityIndicator color={COLORS.muted} /> : trailing}
      {isLink && <Icon icon={IconChevronRight} size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <PressableArea
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={ROW_CLASSES}
    >
      {content}
    </PressableArea>
  );
}
