import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { cn } from "@/utils/cn";

import { Icon, type IconComponent } from "./icon";
import { PressableArea } from "./pressable-area";
import { Text } from "./text";

interface GlassButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Otherwise the label is only announced. */
  showsLabel?: boolean;
}

/** A control that floats over the globe or a video: glass where iOS has it, smoked elsewhere. */
export function GlassButton({ icon, label, onPress, showsLabel }: GlassButtonProps): ReactNode {
  const hasGlass = isLiquidGlassAvailable();
  return (
    <PressableArea
      onPress={onPress}
      aria-label={label}
      className={cn(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full",
        !hasGlass && "border border-foreground/10 bg-card/80",
        showsLabel && "pr-4 pl-3",
      )}
    >
      {hasGlass && (
        <GlassView colorScheme="dark" style={[StyleSheet.absoluteFill, { borderRadius: 22 }]} />
      )}
      <Icon icon={icon} />
      {showsLabel && (
        <Text className="font-sans-medium text-[15px]" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </PressableArea>
  );
}
