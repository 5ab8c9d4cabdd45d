import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { toGeoPoint, type Vector3 } from "@/core/geo/vector";
import { findSeaAt, type Sea } from "@/core/places/seas";

import type { PathSample } from "./film-timeline";
import { createSeries } from "./series";
import { getTangent, moveAlong, turnTangent } from "./sphere";

/** Distances from the route, and the radius that a name covers, per unit of camera altitude. */
const OFFSETS_PER_ALTITUDE = [0.16, 0.24, 0.34];
const NAME_RADIUS_PER_ALTITUDE = 0.09;
const BEARING_COUNT = 8;
const MAX_POSITION_COUNT = 12;

function createRing(center: Vector3, direction: Vector3, angle: number): Vector3[] {
  return createSeries(BEARING_COUNT, (index) =>
    moveAlong(
      center,
      turnTangent(center, direction, (2 * Math.PI * (index + 0.5)) / BEARING_COUNT),
      angle,
    ),
  );
}

/** Points of `sea` around `sample` at which its name could stand, those in open water first. */
export function getSeaPositions(sea: Sea, sample: PathSample, cameraAltitudeKm: number): Vector3[] {
  const altitude = cameraAltitudeKm / EARTH_RADIUS_KM;
  const isInSea = (position: Vector3): boolean => findSeaAt(toGeoPoint(position)) === sea;
  return OFFSETS_PER_ALTITUDE.flatMap((offset) =>
    createRing(sample.ground, sample.direction, offset * altitude),
  )
    .filter(isInSea)
    .map((position) => {
      const ring = createRing(
        position,
        getTangent(position, sample.direction),
        NAME_RADIUS_PER_ALTITUDE * altitude,
      );
      return { position, waterCount: ring.filter(isInSea).length };
    })
    .sort((a, b) => b.waterCount - a.waterCount)
    .slice(0, MAX_POSITION_COUNT)
    .map(({ position }) => position);
}
