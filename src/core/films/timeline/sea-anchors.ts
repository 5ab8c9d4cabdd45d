import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { scaleVector, subtractVectors, toGeoPoint, type Vector3 } from "@/core/geo/vector";
import { findSeaAt, type Sea } from "@/core/places/seas";

import { getLegProgress } from "./film-schedule";
import type { FilmLeg, LabelAnchor, TimeSpan } from "./film-timeline";
import { getAnchorPosition } from "./label-geometry";
import { samplePath } from "./leg-path";
import { createSeries } from "./series";
import { getTangent, moveAlong, turnTangent } from "./sphere";

/** Distances from the aircraft, and the radius that a name covers, per unit of camera altitude. */
const OFFSETS_PER_ALTITUDE = [0.2, 0.32];
const NAME_RADIUS_PER_ALTITUDE = 0.08;
/** The fractions of the aircraft's velocity at which a name may follow it, best first. */
const DRIFT_FRACTIONS = [0.75, 0.45, 0.2];
const BEARING_COUNT = 10;

function createRing(center: Vector3, direction: Vector3, angle: number, count: number): Vector3[] {
  return createSeries(count, (index) =>
    moveAlong(center, turnTangent(center, direction, (2 * Math.PI * (index + 0.5)) / count), angle),
  );
}

/**
 * Points of `sea` around the aircraft at which its name could stand during `span`, those in open
 * water first. Where the sea is wide enough, the name drifts along so that it can be read at speed.
 */
export function getSeaAnchors(sea: Sea, leg: FilmLeg, span: TimeSpan): LabelAnchor[] {
  const referenceSec = (span.startSec + span.endSec) / 2;
  const [before, { ground, direction }, after] = [-0.5, 0, 0.5].map((offsetSec) =>
    samplePath(leg.path, getLegProgress(leg, referenceSec + offsetSec)),
  );
  const velocity = subtractVectors(after.ground, before.ground);
  const altitude = leg.path.cruiseCameraAltitudeKm / EARTH_RADIUS_KM;
  const isInSea = (position: Vector3): boolean => findSeaAt(toGeoPoint(position)) === sea;

  function createAnchor(position: Vector3): LabelAnchor {
    const drifting = DRIFT_FRACTIONS.map((fraction) => ({
      position,
      drift: { velocity: scaleVector(velocity, fraction), referenceSec },
    })).find((anchor) =>
      [span.startSec, span.endSec].every((timeSec) => isInSea(getAnchorPosition(anchor, timeSec))),
    );
    return drifting ?? { position, drift: null };
  }

  return OFFSETS_PER_ALTITUDE.flatMap((offset) =>
    createRing(ground, direction, offset * altitude, BEARING_COUNT),
  )
    .filter(isInSea)
    .map((position) => {
      const ring = createRing(
        position,
        getTangent(position, direction),
        NAME_RADIUS_PER_ALTITUDE * altitude,
        4,
      );
      return { position, waterCount: ring.filter(isInSea).length };
    })
    .filter(({ waterCount }) => waterCount >= 2)
    .sort((a, b) => b.waterCount - a.waterCount)
    .map(({ position }) => createAnchor(position));
}
