import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";
import { clamp, smoothstep } from "@/core/films/timeline/easing";
import type { Vector3 } from "@/core/geo/vector";

import { listFractions, type Loft } from "./aircraft-part";

const SEGMENT_COUNT = 16;
const NOSE_FRACTIONS = [0, 0.015, 0.06, 0.13, 0.22, 0.36, 0.55, 0.77, 1];
const HUMP_FRACTIONS = [0.2, 0.29, 0.33, 0.37, 0.41, 0.45];
const TAIL_FRACTIONS = [0, 0.15, 0.32, 0.5, 0.68, 0.85, 0.995, 1];
const TAIL_LENGTH_PER_HEIGHT = 3.2;

interface FuselageSection {
  centerZ: number;
  halfWidth: number;
  halfHeight: number;
  humpHeight: number;
}

function clampFraction(value: number): number {
  return clamp(value, 0, 1);
}

function getTailStation({ length, fuselage }: AircraftProportions): number {
  return length - TAIL_LENGTH_PER_HEIGHT * fuselage.height;
}

function getFuselageSection(proportions: AircraftProportions, station: number): FuselageSection {
  const { length, fuselage } = proportions;
  const tailStation = getTailStation(proportions);
  const noseFraction = clampFraction(station / fuselage.noseLength);
  const tailFraction = clampFraction((station - tailStation) / (length - tailStation));
  const noseCurve = 1 - (1 - noseFraction) ** 2;

  const top = -0.17 + 0.67 * noseCurve ** 0.72 - 0.15 * tailFraction ** 2.4;
  const bottom = -0.17 - 0.33 * noseCurve ** 0.52 + 0.72 * tailFraction ** 1.55;
  const hump = smoothstep(0.2, 0.8, noseFraction) * (1 - smoothstep(0.29, 0.45, station / length));
  return {
    centerZ: ((top + bottom) / 2) * fuselage.height,
    halfHeight: ((top - bottom) / 2) * fuselage.height,
    halfWidth: (noseCurve ** 0.6 - 0.88 * tailFraction ** 1.9) * (fuselage.width / 2),
    humpHeight: fuselage.upperDeck === "hump" ? 0.23 * fuselage.height * hump : 0,
  };
}

export function getFuselageTop(proportions: AircraftProportions, station: number): number {
  const { centerZ, halfHeight, humpHeight } = getFuselageSection(proportions, station);
  return centerZ + halfHeight + humpHeight;
}

/** Moves the root ring of `loft` sideways onto the starboard skin, so that no part of it is inside the fuselage. */
export function trimRootToFuselage(proportions: AircraftProportions, loft: Loft): Loft {
  const root = loft.rings[0].map(([x, , z]): Vector3 => {
    const { centerZ, halfWidth, halfHeight } = getFuselageSection(proportions, x);
    // The faceted skin lies up to 2% inside the ellipse.
    return [
      x,
      0.97 * halfWidth * Math.sqrt(clampFraction(1 - ((z - centerZ) / halfHeight) ** 2)),
      z,
    ];
  });
  return { ...loft, rings: [root, ...loft.rings.slice(1)] };
}

/** Texture u is the fraction of the length, and v the fraction of a turn from the top toward starboard. */
export function loftFuselage(proportions: AircraftProportions): Loft {
  const { length, fuselage } = proportions;
  const tailStation = getTailStation(proportions);
  const stations = [
    ...NOSE_FRACTIONS.map((fraction) => fraction * fuselage.noseLength),
    ...(fuselage.upperDeck === "hump" ? HUMP_FRACTIONS.map((fraction) => fraction * length) : []),
    ...TAIL_FRACTIONS.map((fraction) => tailStation + fraction * (length - tailStation)),
  ];
  const columnCoordinates = listFractions(SEGMENT_COUNT);
  const rings = stations.map((station, index) => {
    const { centerZ, halfWidth, halfHeight, humpHeight } = getFuselageSection(proportions, station);
    const scale = index === stations.length - 1 ? 0 : 1;
    return columnCoordinates.map((v): Vector3 => {
      const cosine = Math.cos(2 * Math.PI * v);
      const humpOffset = humpHeight * Math.max(0, cosine) ** 3;
      const y = scale * halfWidth * Math.sin(2 * Math.PI * v);
      return [station, y, centerZ + scale * halfHeight * cosine + humpOffset];
    });
  });
  return {
    rings,
    ringCoordinates: stations.map((station) => station / length),
    columnCoordinates,
    axis: [1, 0, 0],
  };
}
