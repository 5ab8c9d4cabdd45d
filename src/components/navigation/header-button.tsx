import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";

/** A text button for a stack header. */
export function HeaderButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <PressableArea onPress={onPress} className="min-h-11 min-w-11 items-center justify-center px-3">
      <Text className="font-sans-medium" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </PressableArea>
  );
}

interface HeaderIconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function HeaderIconButton({ icon, label, onPress }: HeaderIconButtonProps): ReactNode {
  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      className="min-h-11 items-center justify-center px-3"
    >
      <Icon icon={icon} size={22} />
    </PressableArea>
  );
}

export function CancelButton(): ReactNode {
  const { t } = useLingui();
  const goBack = useGoBack();
  return <HeaderButton label={t`Cancel`} onPress={goBack} />;
}

/** The `headerLeft` of a modal screen. */
export function renderCancelButton(): ReactNode {
  return <CancelButton />;
}
