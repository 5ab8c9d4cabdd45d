import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { COLORS } from "@/lib/colors";
import { cn } from "@/utils/cn";

import { Icon, type IconComponent } from "./icon";
import { PressableArea } from "./pressable-area";
import { Text } from "./text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "onPrimary" },
  secondary: { className: "bg-raised", color: "foreground" },
  destructive: { className: "bg-destructive/15", color: "destructive" },
  plain: { className: "min-h-11", color: "primary" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, isLoading, isDisabled, className } = props;
  // Dimmed amber reads as brown, so a disabled primary button turns grey.
  const appearance = isDisabled && variant === "primary" ? "secondary" : variant;
  const { color, className: variantClassName } = VARIANTS[appearance];
  return (
    <PressableArea
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      className={cn(
        "min-h-13 flex-row items-center justify-center gap-2 rounded-full px-5 py-2",
        variantClassName,
        isLoading && "opacity-100",
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={COLORS[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="headline" className="shrink text-center" style={{ color: COLORS[color] }}>
        {label}
      </Text>
    </PressableArea>
  );
}
