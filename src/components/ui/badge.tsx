import type { ReactNode } from "react";
import { View } from "react-native";

import { COLORS, type ColorName } from "@/lib/colors";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

/** Appended to a six-digit hex colour: 14% opacity. */
const TINT_ALPHA = "24";

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconComponent;
}

export function Badge({ label, color = "muted", icon }: BadgeProps): ReactNode {
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2 py-0.5"
      style={{ backgroundColor: COLORS[color] + TINT_ALPHA }}
    >
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="caption" style={{ color: COLORS[color] }} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
