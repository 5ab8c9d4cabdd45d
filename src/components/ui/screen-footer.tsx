import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "@/lib/colors";
import { cn } from "@/utils/cn";

const FADE_HEIGHT = 16;
const FADE_STYLE = {
  position: "absolute",
  top: -FADE_HEIGHT,
  left: 0,
  right: 0,
  height: FADE_HEIGHT,
  pointerEvents: "none",
} as const;

/** Buttons above the home indicator. Scrolling content fades out above them. */
export function ScreenFooter({ className, children, ...props }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={cn("gap-2 bg-background px-4 pt-2", className)}
      style={{ paddingBottom: bottom + 12 }}
      {...props}
    >
      <LinearGradient colors={[`${COLORS.background}00`, COLORS.background]} style={FADE_STYLE} />
      {children}
    </View>
  );
}
