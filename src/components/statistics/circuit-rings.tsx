import type { ReactNode } from "react";
import Svg, { Circle, G } from "react-native-svg";

import { COLORS } from "@/lib/colors";

const SIZE = 64;
const CENTER = SIZE / 2;
const MAX_RING_COUNT = 6;
const RING_SPACING = 4.4;
const RING_WIDTH = 2.2;

/** One ring for each time around the Earth, and an outer one for the circuit in progress. */
export function CircuitRings({ circuitCount }: { circuitCount: number }): ReactNode {
  const ringCount = Math.min(MAX_RING_COUNT, Math.floor(circuitCount) + 1);
  const radii = Array.from(
    { length: ringCount },
    (_, index) => CENTER - RING_WIDTH - index * RING_SPACING,
  );
  const [outerRadius, ...innerRadii] = radii;
  const outerLength = 2 * Math.PI * outerRadius;
  const center = { cx: CENTER, cy: CENTER };
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <G fill="none" stroke={COLORS.primary} strokeWidth={RING_WIDTH}>
        <Circle {...center} r={outerRadius} stroke={COLORS.border} />
        <Circle
          {...center}
          r={outerRadius}
          strokeLinecap="round"
          strokeDasharray={[outerLength * (circuitCount % 1), outerLength]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        {innerRadii.map((radius, index) => (
          <Circle key={radius} {...center} r={radius} opacity={0.75 - index * 0.1} />
        ))}
      </G>
      <Circle {...center} r={Math.min(16, radii[ringCount - 1] - RING_SPACING)} fill={COLORS.sky} />
    </Svg>
  );
}
