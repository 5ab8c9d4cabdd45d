import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";

import { useGlobeEarth } from "@/hooks/use-globe-earth";

import { GlobeCanvas, type GlobeContent } from "./globe-canvas";

interface GlobeViewProps extends GlobeContent {
  accessibilityLabel: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** The Earth with routes and airports. It needs a height, and stable `routes` and `markers`. */
export function GlobeView({
  accessibilityLabel,
  className,
  style,
  ...content
}: GlobeViewProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const earth = useGlobeEarth(size !== null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures zero. Keeping the last size keeps its camera.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className={className}
      style={style}
      onLayout={updateSize}
    >
      {earth && size && <GlobeCanvas earth={earth} {...size} {...content} />}
    </View>
  );
}
