import type { AircraftProportions, WingtipStyle } from "@/core/aircraft/aircraft-proportions";
import { addVectors, scaleVector, type Vector3 } from "@/core/geo/vector";

import {
  type AircraftPart,
  type AirfoilSection,
  getSlope,
  loftAirfoil,
  loftRevolution,
} from "./aircraft-part";
import { trimRootToFuselage } from "./fuselage-geometry";

/** The texture u at which the wingtip device starts. */
export const WINGTIP_U = 0.9;
export const KINK_FRACTION = 0.27;

const SECTION_FRACTIONS = [0, 0.1, KINK_FRACTION, 0.5, 0.7, 0.86, 1];
const FLAP_TRACK_FRACTIONS = [0.2, 0.41, 0.6];
const FLAP_TRACK_PROFILE = [
  [0, 0],
  [0.35, 1],
  [0.75, 0.85],
  [1, 0],
] as const;

/** Aft, outward and upward offsets in units of `wingtip.size`, then the fraction of the tip chord and the cant. */
type WingtipSection = readonly [number, number, number, number, number];

const BLENDED_WINGLET: WingtipSection[] = [
  [0.16, 0.22, 0.08, 0.88, 35],
  [0.4, 0.38, 0.33, 0.68, 70],
  [0.95, 0.5, 1, 0.3, 80],
];

const WINGTIP_SECTIONS: Record<WingtipStyle, WingtipSection[]> = {
  plain: [[1.3, 1, 0.1, 0.65, 5]],
  canted: [
    [0.2, 0.08, 0.06, 0.78, 40],
    [1.15, 0.5, 1, 0.28, 62],
  ],
  blended: BLENDED_WINGLET,
  split: BLENDED_WINGLET,
  curved: [
    [0.42, 0.45, 0.1, 0.74, 20],
    [0.92, 0.8, 0.36, 0.48, 55],
    [1.55, 0.95, 0.85, 0.14, 80],
  ],
  raked: [
    [0.52, 0.5, 0.1, 0.66, 12],
    [1.4, 1, 0.24, 0.12, 16],
  ],
  fence: [
    [0.4, 0.04, 0.08, 0.8, 60],
    [2.3, 0.12, 1, 0.2, 85],
  ],
};

const LOWER_BLADE_SECTIONS: Partial<Record<WingtipStyle, WingtipSection[]>> = {
  split: [[0.65, 0.45, -0.45, 0.25, -45]],
  fence: [[2.3, 0.12, -0.9, 0.2, -85]],
};

function getWingExtent({ span, fuselage, wing, wingtip }: AircraftProportions): {
  rootY: number;
  tipY: number;
} {
  const sections = WINGTIP_SECTIONS[wingtip.style];
  return {
    rootY: wing.isHighMounted ? 0 : 0.45 * fuselage.width,
    tipY: span / 2 - sections[sections.length - 1][1] * wingtip.size,
  };
}

/** The starboard wing's section at distance `y` from the centre line. */
export function getWingSection(proportions: AircraftProportions, y: number): AirfoilSection {
  const { fuselage, wing } = proportions;
  const { rootY, tipY } = getWingExtent(proportions);
  const fraction = (y - rootY) / (tipY - rootY);
  // Inboard of the kink the trailing edge is nearly unswept.
  const inboardTaper = Math.max(0, getSlope(wing.sweep) - 0.08) * (tipY - rootY);
  const inboardChord = wing.rootChord - inboardTaper * Math.min(fraction, KINK_FRACTION);
  const outboardFraction = Math.max(0, (fraction - KINK_FRACTION) / (1 - KINK_FRACTION));
  const rootZ = (wing.isHighMounted ? 0.51 : -0.2) * fuselage.height;
  return {
    leadingEdge: [
      wing.station + (y - rootY) * getSlope(wing.sweep),
      y,
      rootZ + (y - rootY) * getSlope(wing.dihedral) + wing.flex * fraction ** 2,
    ],
    chord: inboardChord + (wing.tipChord - inboardChord) * outboardFraction,
    thicknessRatio: wing.isHighMounted ? 0.15 : 0.125 - 0.025 * fraction,
    cant: wing.dihedral,
    u: fraction * WINGTIP_U,
  };
}

export function getWingtipSection(proportions: AircraftProportions): AirfoilSection {
  return getWingSection(proportions, getWingExtent(proportions).tipY);
}

function listWingtipSections(
  proportions: AircraftProportions,
  sections: WingtipSection[],
): AirfoilSection[] {
  const tip = getWingtipSection(proportions);
  return sections.map(([aft, outward, upward, chordFraction, cant], index) => ({
    leadingEdge: addVectors(
      tip.leadingEdge,
      scaleVector([aft, outward, upward], proportions.wingtip.size),
    ),
    chord: tip.chord * chordFraction,
    thicknessRatio: index === sections.length - 1 ? 0.02 : 0.1,
    cant,
    u: WINGTIP_U + ((1 - WINGTIP_U) * (index + 1)) / sections.length,
  }));
}

/** The joint of a part that hangs below the starboard wing at `section`. */
export function getUnderwingJoint(
  section: AirfoilSection,
): Pick<AircraftPart, "anchor" | "jointNormal"> {
  return { anchor: section.leadingEdge, jointNormal: [0, getSlope(section.cant), -1] };
}

function buildFlapTrack(section: AirfoilSection): AircraftPart {
  const length = 0.62 * section.chord;
  const radius = 0.075 * length;
  const origin = addVectors(section.leadingEdge, [0.56 * section.chord, 0, -radius]);
  return {
    ...loftRevolution(FLAP_TRACK_PROFILE, { origin, length, radius, segmentCount: 4 }),
    ...getUnderwingJoint(section),
    material: "fairing",
    children: [],
  };
}

function buildLowerBlades(proportions: AircraftProportions): AircraftPart[] {
  const sections = LOWER_BLADE_SECTIONS[proportions.wingtip.style];
  if (!sections) return [];
  const tip = getWingtipSection(proportions);
  const root = { ...tip, cant: sections[0][4], u: WINGTIP_U + 0.02 };
  const loft = loftAirfoil([root, ...listWingtipSections(proportions, sections)], [0, 0, -1]);
  return [
    {
      ...loft,
      ...getUnderwingJoint(tip),
      material: "fin",
      ringCoordinates: [0.95, 1],
      children: [],
    },
  ];
}

export function buildStarboardWing(
  proportions: AircraftProportions,
  engines: AircraftPart[],
): AircraftPart {
  const { wing, wingtip } = proportions;
  const { rootY, tipY } = getWingExtent(proportions);
  const getSection = (fraction: number): AirfoilSection =>
    getWingSection(proportions, rootY + fraction * (tipY - rootY));
  const loft = loftAirfoil(
    [
      ...SECTION_FRACTIONS.map(getSection),
      ...listWingtipSections(proportions, WINGTIP_SECTIONS[wingtip.style]),
    ],
    [0, 1, 0],
  );
  const anchor: Vector3 = [wing.station, rootY + 1, 0];
  return {
    ...(wing.isHighMounted ? loft : trimRootToFuselage(proportions, loft)),
    material: "wing",
    anchor,
    jointNormal: wing.isHighMounted ? [0, 0.45, 1] : [0, 1, -0.2],
    children: [
      ...engines,
      ...FLAP_TRACK_FRACTIONS.map(getSection).map(buildFlapTrack),
      ...buildLowerBlades(proportions),
    ],
  };
}
