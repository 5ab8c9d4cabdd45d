import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { getSunDirection } from "@/core/geo/sun";
import type { Vector3 } from "@/core/geo/vector";

import { findLegIndex, getLegProgress } from "./film-schedule";
import { KEYFRAME_RATE, type CameraKeyframe, type FilmPlan } from "./film-timeline";
import { getPathTime } from "./leg-path";
import { smoothUnitVectors } from "./series";
import { limitAngularSpeed, moveAlong, turnTangent } from "./sphere";

const MAX_SUN_DEG_PER_SEC = 170;
const SMOOTHING_SEC = 0.2;

/** An afternoon sun to the camera's left, which leaves a crescent of night on the whole Earth. */
function getDefaultSunDirection({ target, ahead }: CameraKeyframe): Vector3 {
  return moveAlong(
    target,
    turnTangent(target, ahead, -100 * RADIANS_PER_DEGREE),
    48 * RADIANS_PER_DEGREE,
  );
}

/**
 * The sun for each of `cameras`: where it really was, except for flights without times and in a wide
 * film, where days would pass as a flicker. It sweeps over the time between two legs.
 */
export function buildSunTrack(
  { legs, isWide }: FilmPlan,
  cameras: readonly CameraKeyframe[],
): Vector3[] {
  const directions = cameras.map((camera, index) => {
    const timeSec = index / KEYFRAME_RATE;
    const legIndex = findLegIndex(legs, timeSec);
    // In a gap the sun already moves to the next departure.
    const leg =
      timeSec > legs[legIndex].endSec ? (legs.at(legIndex + 1) ?? legs[legIndex]) : legs[legIndex];
    const epochMs = isWide ? null : getPathTime(leg.path, getLegProgress(leg, timeSec));
    return epochMs === null ? getDefaultSunDirection(camera) : getSunDirection(epochMs);
  });
  const maxAngle = (MAX_SUN_DEG_PER_SEC * RADIANS_PER_DEGREE) / KEYFRAME_RATE;
  return smoothUnitVectors(limitAngularSpeed(directions, maxAngle), SMOOTHING_SEC * KEYFRAME_RATE);
}
