import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import type { Vector3 } from "@/core/geo/vector";

export type Material =
  | "fuselage"
  | "wing"
  | "tailplane"
  | "fin"
  | "nacelle"
  | "cowling"
  | "propeller"
  | "fairing";

/** A surface through rings of points, in model space: metres, x aft of the nose, y to starboard, z up. */
export interface Loft {
  rings: Vector3[][];
  /** Texture u of each ring, 0 to 1. */
  ringCoordinates: number[];
  /** Texture v of each point of a ring, 0 to 1. */
  columnCoordinates: number[];
  /** The direction in which `rings` advance. */
  axis: Vector3;
}

/** Skia has no depth buffer, so parts form a tree of separating planes that gives their drawing order. */
export interface AircraftPart extends Loft {
  material: Material;
  /** Orders this part among its siblings by depth. */
  anchor: Vector3;
  /** Normal of the plane between this part and its parent, pointing away from the parent. */
  jointNormal: Vector3;
  children: AircraftPart[];
}

export interface AirfoilSection {
  leadingEdge: Vector3;
  chord: number;
  thicknessRatio: number;
  /** Rotation about x in degrees: 0 for a level wing, 90 for a fin. */
  cant: number;
  u: number;
}

/** Chord fraction and height per unit of thickness, from the upper trailing edge around the leading edge. */
const AIRFOIL_OUTLINE = [
  [1, 0],
  [0.72, 0.32],
  [0.36, 0.56],
  [0.12, 0.42],
  [0.025, 0.2],
  [0, 0],
  [0.06, -0.26],
  [0.4, -0.44],
  [1, 0],
] as const;

export function listFractions(segmentCount: number): number[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => index / segmentCount);
}

export function getSlope(degrees: number): number {
  return Math.tan(degrees * RADIANS_PER_DEGREE);
}

/** Texture v runs from the upper trailing edge (0) over the leading edge (0.5) to the lower trailing edge (1). */
export function loftAirfoil(sections: AirfoilSection[], axis: Vector3): Loft {
  const rings = sections.map(({ leadingEdge: [x, y, z], chord, thicknessRatio, cant }) =>
    AIRFOIL_OUTLINE.map(([chordFraction, height]): Vector3 => {
      const offset = height * thicknessRatio * chord;
      const angle = cant * RADIANS_PER_DEGREE;
      return [
        x + chordFraction * chord,
        y - offset * Math.sin(angle),
        z + offset * Math.cos(angle),
      ];
    }),
  );
  const leadingEdgeIndex = AIRFOIL_OUTLINE.findIndex(([chordFraction]) => chordFraction === 0);
  return {
    rings,
    ringCoordinates: sections.map((section) => section.u),
    columnCoordinates: AIRFOIL_OUTLINE.map(
      ([chordFraction], index) => 0.5 + (index < leadingEdgeIndex ? -0.5 : 0.5) * chordFraction,
    ),
    axis,
  };
}

/** Revolves `profile`, pairs of length and radius fractions, around x. Texture u is uniform in the profile index. */
export function loftRevolution(
  profile: readonly (readonly [number, number])[],
  {
    origin,
    length,
    radius,
    segmentCount,
  }: { origin: Vector3; length: number; radius: number; segmentCount: number },
): Loft {
  const columnCoordinates = listFractions(segmentCount);
  const rings = profile.map(([lengthFraction, radiusFraction]) =>
    columnCoordinates.map((v): Vector3 => [
      origin[0] + lengthFraction * length,
      origin[1] + radiusFraction * radius * Math.sin(2 * Math.PI * v),
      origin[2] + radiusFraction * radius * Math.cos(2 * Math.PI * v),
    ]),
  );
  return {
    rings,
    ringCoordinates: listFractions(profile.length - 1),
    columnCoordinates,
    axis: [1, 0, 0],
  };
}

export function mirrorVector([x, y, z]: Vector3): Vector3 {
  return [x, -y, z];
}

/** Returns the port counterpart of a starboard part. Columns are reversed to keep normals outward. */
export function mirrorPart(part: AircraftPart): AircraftPart {
  return {
    ...part,
    rings: part.rings.map((ring) => ring.map(mirrorVector).reverse()),
    columnCoordinates: [...part.columnCoordinates].reverse(),
    axis: mirrorVector(part.axis),
    anchor: mirrorVector(part.anchor),
    jointNormal: mirrorVector(part.jointNormal),
    children: part.children.map(mirrorPart),
  };
}
