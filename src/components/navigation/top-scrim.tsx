import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";

import { COLORS } from "@/lib/colors";

/** Keeps the status bar and floating controls readable over whatever scrolls beneath them. */
export function TopScrim({ height }: { height: number }): ReactNode {
  return (
    <LinearGradient
      colors={[`${COLORS.background}e6`, `${COLORS.background}00`]}
      style={{ position: "absolute", top: 0, left: 0, right: 0, height, pointerEvents: "none" }}
    />
  );
}
