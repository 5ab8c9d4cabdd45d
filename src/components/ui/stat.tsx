import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/utils/cn";

import { Text } from "./text";

interface StatProps {
  value: string;
  label: string;
  className?: string;
}

/** A figure above its label. */
export function Stat({ value, label, className }: StatProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className={cn("gap-0.5", className)}>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
