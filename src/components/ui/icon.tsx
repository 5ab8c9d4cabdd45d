import type { Icon as TablerIcon } from "@tabler/icons-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { COLORS, type ColorName } from "@/lib/colors";

const MAX_ICON_SCALE = 1.3;

export type IconComponent = TablerIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon that grows with the user's text size. */
export function Icon({ icon: Glyph, size = 20, color = "foreground" }: IconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <Glyph
        size={size * Math.min(fontScale, MAX_ICON_SCALE)}
        color={COLORS[color]}
        strokeWidth={1.8}
      />
    </View>
  );
}
