import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";
import { addVectors, type Vector3 } from "@/core/geo/vector";

import { type AircraftPart, type Loft, loftAirfoil, loftRevolution } from "./aircraft-part";
import { getUnderwingJoint, getWingSection } from "./wing-geometry";

/** Fan face, intake lip, cowl, bypass nozzle, core and exhaust plug. The livery paints these by index. */
export const NACELLE_PROFILE = [
  [0.02, 0],
  [0.02, 0.76],
  [0, 0.85],
  [0.06, 0.95],
  [0.3, 1],
  [0.66, 0.84],
  [0.665, 0.6],
  [0.87, 0.38],
  [1, 0],
] as const;

const COWLING_PROFILE = [
  [0, 0],
  [0.04, 0.3],
  [0.12, 0.48],
  [0.19, 0.88],
  [0.42, 1],
  [0.75, 0.8],
  [1, 0],
] as const;

const PROPELLER_PROFILE = [
  [0, 0],
  [0.5, 1],
  [1, 0],
] as const;

const PROPELLER_DIAMETER_RATIO = 3.4;

interface EnginePlacement {
  origin: Vector3;
  length: number;
  radius: number;
}

function getEnginePlacement(proportions: AircraftProportions, y: number): EnginePlacement {
  const { type, diameter } = proportions.engines;
  const radius = diameter / 2;
  if (type === "rear") {
    return {
      origin: [0.735 * proportions.length, y, 0.22 * proportions.fuselage.height],
      length: 2.8 * diameter,
      radius,
    };
  }
  const length = type === "turboprop" ? 4.2 * diameter : 1.2 * diameter + 2.3;
  const offset: Vector3 =
    type === "turboprop" ? [-0.55 * length, 0, -0.8 * radius] : [-0.76 * length, 0, -1.04 * radius];
  return { origin: addVectors(getWingSection(proportions, y).leadingEdge, offset), length, radius };
}

export function listStarboardExhausts(proportions: AircraftProportions): Vector3[] {
  return proportions.engines.offsets.map((y) => {
    const { origin, length } = getEnginePlacement(proportions, y);
    return addVectors(origin, [length, 0, 0]);
  });
}

function loftNacelle(placement: EnginePlacement): Loft {
  return loftRevolution(NACELLE_PROFILE, { ...placement, segmentCount: 12 });
}

function loftPylon(
  start: Vector3,
  end: Vector3,
  chords: [number, number],
  cant: number,
  axis: Vector3,
): Loft {
  const sections = [start, end].map((leadingEdge, u) => ({
    leadingEdge,
    chord: chords[u],
    thicknessRatio: 0.09,
    cant,
    u,
  }));
  return loftAirfoil(sections, axis);
}

function buildUnderwingEngine(proportions: AircraftProportions, y: number): AircraftPart {
  const placement = getEnginePlacement(proportions, y);
  const { origin, length, radius } = placement;
  const section = getWingSection(proportions, y);
  const start = addVectors(origin, [0.26 * length, 0, 0.93 * radius]);
  const end = addVectors(section.leadingEdge, [-0.12 * length, 0, 0.1 * radius]);
  const pylon: AircraftPart = {
    ...loftPylon(start, end, [0.95 * length, 0.5 * length], 90, [0, 0, 1]),
    material: "fairing",
    anchor: start,
    jointNormal: [0, 0, 1],
    children: [],
  };
  return {
    ...loftNacelle(placement),
    ...getUnderwingJoint(section),
    material: "nacelle",
    children: [pylon],
  };
}

function buildRearEngine(proportions: AircraftProportions, y: number): AircraftPart {
  const placement = getEnginePlacement(proportions, y);
  const { origin, length, radius } = placement;
  const joint = { anchor: origin, jointNormal: [0, 1, 0.2] as const };
  const start: Vector3 = [origin[0] + 0.15 * length, 0.42 * proportions.fuselage.width, origin[2]];
  const end = addVectors(origin, [0.2 * length, -0.8 * radius, 0]);
  return {
    ...loftPylon(start, end, [0.7 * length, 0.55 * length], 0, [0, 1, 0]),
    ...joint,
    material: "fairing",
    children: [{ ...loftNacelle(placement), ...joint, material: "nacelle", children: [] }],
  };
}

function buildTurboprop(proportions: AircraftProportions, y: number): AircraftPart {
  const placement = getEnginePlacement(proportions, y);
  const origin = addVectors(placement.origin, [0.07 * placement.length, 0, 0]);
  const radius = PROPELLER_DIAMETER_RATIO * placement.radius;
  const propeller: AircraftPart = {
    ...loftRevolution(PROPELLER_PROFILE, {
      origin,
      length: 0.06 * radius,
      radius,
      segmentCount: 24,
    }),
    material: "propeller",
    anchor: origin,
    jointNormal: [-1, 0, 0],
    children: [],
  };
  return {
    ...loftRevolution(COWLING_PROFILE, { ...placement, segmentCount: 10 }),
    ...getUnderwingJoint(getWingSection(proportions, y)),
    material: "cowling",
    children: [propeller],
  };
}

const ENGINE_BUILDERS = {
  underwing: buildUnderwingEngine,
  rear: buildRearEngine,
  turboprop: buildTurboprop,
};

export function buildStarboardEngines(proportions: AircraftProportions): AircraftPart[] {
  return proportions.engines.offsets.map((y) =>
    ENGINE_BUILDERS[proportions.engines.type](proportions, y),
  );
}
