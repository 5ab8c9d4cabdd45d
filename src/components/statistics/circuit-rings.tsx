import IconWorld from "@tabler/icons-react-native/IconWorld";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { COLORS } from "@/lib/colors";

const SIZE = 64;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const OUTER_RADIUS = 30;
const OUTER_LENGTH = 2 * Math.PI * OUTER_RADIUS;
const INNER_RADII = [25, 21, 17];

/** An arc for the circuit of the Earth in progress, around a ring for each of the first few. */
export function CircuitRings({ circuitCount }: { circuitCount: number }): ReactNode {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={COLORS.primary} strokeWidth={3}>
          <Circle {...CENTER} r={OUTER_RADIUS} stroke={COLORS.border} />
          <Circle
            {...CENTER}
            r={OUTER_RADIUS}
            strokeLinecap="round"
            strokeDasharray={[OUTER_LENGTH * (circuitCount % 1), OUTER_LENGTH]}
            transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
          />
          {INNER_RADII.slice(0, Math.floor(circuitCount)).map((radius) => (
            <Circle key={radius} {...CENTER} r={radius} strokeWidth={1} />
          ))}
        </G>
      </Svg>
      <Icon icon={IconWorld} size={24} />
    </View>
  );
}
