import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";
import { addVectors, scaleVector, type Vector3 } from "@/core/geo/vector";

import {
  type AircraftPart,
  type AirfoilSection,
  getSlope,
  loftAirfoil,
  mirrorPart,
} from "./aircraft-part";
import { getFuselageTop, trimRootToFuselage } from "./fuselage-geometry";

const SECTION_FRACTIONS = [0, 0.14, 0.4, 0.68, 0.96, 1];

/** `extent` leads from the root's leading edge to the tip's. The last section is narrowed to round the tip. */
function listTaperedSections(
  root: Vector3,
  extent: Vector3,
  chords: [number, number],
  cant: number,
): AirfoilSection[] {
  return SECTION_FRACTIONS.map((fraction) => {
    const chord = chords[0] + (chords[1] - chords[0]) * fraction;
    const inset = fraction === 1 ? 0.16 * chord : 0;
    return {
      leadingEdge: addVectors(addVectors(root, scaleVector(extent, fraction)), [inset, 0, 0]),
      chord: chord - inset,
      thicknessRatio: fraction === 1 ? 0.01 : 0.1,
      cant,
      u: fraction,
    };
  });
}

function listFinSections(proportions: AircraftProportions): AirfoilSection[] {
  const { length, tail } = proportions;
  const rootChord = (tail.isTTail ? 1.05 : 0.92) * tail.finHeight;
  const tipChord = (tail.isTTail ? 0.6 : 0.33) * rootChord;
  const sweepLength = tail.finHeight * getSlope(tail.isTTail ? 36 : 43);
  const station = length * (tail.isTTail ? 0.99 : 0.988) - sweepLength - tipChord;
  const root: Vector3 = [station, 0, getFuselageTop(proportions, station + rootChord / 2)];
  const [base, ...upperSections] = listTaperedSections(
    root,
    [sweepLength, 0, tail.finHeight],
    [rootChord, tipChord],
    90,
  );
  const filletLength = 0.22 * rootChord;
  const leadingEdge = addVectors(root, [-filletLength, 0, 0]);
  return [
    { ...base, leadingEdge, chord: rootChord + filletLength, thicknessRatio: 0.08 },
    ...upperSections,
  ];
}

function buildStarboardTailplane(
  proportions: AircraftProportions,
  finTip: AirfoilSection,
): AircraftPart {
  const { length, fuselage, wing, tail } = proportions;
  const halfSpan = tail.span / 2;
  const rootChord = tail.isTTail ? finTip.chord : 0.62 * halfSpan;
  const tipChord = (tail.isTTail ? 0.52 : 0.3) * rootChord;
  const sweepLength = halfSpan * getSlope(wing.sweep + 5);
  const root: Vector3 = tail.isTTail
    ? addVectors(finTip.leadingEdge, [-0.1 * rootChord, 0, 0])
    : [length * 0.995 - sweepLength - tipChord, 0, 0.22 * fuselage.height];
  const extent: Vector3 = [sweepLength, halfSpan, tail.isTTail ? 0 : halfSpan * getSlope(6)];
  const sections = listTaperedSections(root, extent, [rootChord, tipChord], 0);
  const loft = loftAirfoil([sections[0], ...sections.slice(2)], [0, 1, 0]);
  return {
    ...(tail.isTTail ? loft : trimRootToFuselage(proportions, loft)),
    material: "tailplane",
    anchor: [length, 1, 0],
    jointNormal: tail.isTTail ? [0, 0, 1] : [0.15, 1, 0.1],
    children: [],
  };
}

/** Returns the parts of the tail that attach to the fuselage. */
export function buildTail(proportions: AircraftProportions): AircraftPart[] {
  const finSections = listFinSections(proportions);
  const tailplane = buildStarboardTailplane(proportions, finSections[finSections.length - 1]);
  const tailplanes = [tailplane, mirrorPart(tailplane)];
  const loft = loftAirfoil(finSections, [0, 0, 1]);
  const root = loft.rings[0].map(([x, y]): Vector3 => [
    x,
    y,
    0.96 * getFuselageTop(proportions, x),
  ]);
  const fin: AircraftPart = {
    ...loft,
    rings: [root, ...loft.rings.slice(1)],
    material: "fin",
    anchor: [proportions.length, 0, 0],
    jointNormal: [0.05, 0, 1],
    children: [],
  };
  return proportions.tail.isTTail ? [{ ...fin, children: tailplanes }] : [fin, ...tailplanes];
}
