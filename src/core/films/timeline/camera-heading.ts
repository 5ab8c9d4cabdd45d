import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { getCrossProduct, getDotProduct, normalizeVector, type Vector3 } from "@/core/geo/vector";

import { clamp, interpolateStops, mix, smoothstep } from "./easing";
import type { FilmLengthSec } from "./film-input";
import { findLegIndex } from "./film-schedule";
import { KEYFRAME_RATE, type FilmLeg, type FilmPlan } from "./film-timeline";
import { smoothSeries } from "./series";
import { getTangent, getTurnAngle, NORTH_POLE, turnTangent } from "./sphere";

/** The direction that should point up the screen when the camera looks at `target` at `timeSec`. */
type HeadingRule = (target: Vector3, timeSec: number) => Vector3;

const MAX_TURN_DEG_PER_SEC = 55;
const SMOOTHING_SEC = 0.45;
const JOURNEY_LEAN_DEG = 32;

/** Degrees between the camera's heading and the course, by the fraction of the leg's time. */
const ORBIT_STOPS: Record<FilmLengthSec, [number, number][]> = {
  15: [
    [0, 62],
    [0.4, 24],
    [0.7, 32],
    [1, 60],
  ],
  30: [
    [0, 62],
    [0.2, 24],
    [0.4, 20],
    [0.62, 118],
    [0.76, 128],
    [1, 60],
  ],
  60: [
    [0, 62],
    [0.1, 24],
    [0.22, 18],
    [0.36, -42],
    [0.46, -48],
    [0.66, 118],
    [0.78, 132],
    [0.92, 40],
    [1, 60],
  ],
};

/** Circles behind the aircraft, on the side from which north is closer to the top of the screen. */
function createChaseRule(
  { path: { samples }, startSec, endSec }: FilmLeg,
  lengthSec: FilmLengthSec,
): HeadingRule {
  // The course is that of the great circle between the airports, so no turn of a track spins the camera.
  const destination = samples[samples.length - 1].ground;
  const middle = samples[samples.length >> 1].ground;
  const axis = normalizeVector(getCrossProduct(middle, getTangent(middle, destination)));
  const side = axis[2] > 0 ? -1 : 1;
  return (target, timeSec) => {
    const orbitDeg = interpolateStops(
      ORBIT_STOPS[lengthSec],
      (timeSec - startSec) / (endSec - startSec),
    );
    const course = getTangent(target, getCrossProduct(axis, target));
    return turnTangent(target, course, side * orbitDeg * RADIANS_PER_DEGREE);
  };
}

/** Keeps north near the top, leaning toward the east or west in which the current leg goes. */
function createNorthUpRule({ legs, isWide }: FilmPlan): HeadingRule {
  return (target, timeSec) => {
    const { samples, isCircuit } = legs[findLegIndex(legs, timeSec)].path;
    const north = getTangent(target, NORTH_POLE);
    if (isWide) return north;
    const middle = samples[samples.length >> 1];
    const east = normalizeVector(getCrossProduct(NORTH_POLE, middle.ground));
    const lean = isCircuit ? Math.cos(timeSec / 4) : getDotProduct(middle.direction, east);
    return turnTangent(target, north, lean * JOURNEY_LEAN_DEG * RADIANS_PER_DEGREE);
  };
}

/** The `ahead` vector for each of `targets`. The last one is `finalAhead`. */
export function buildCameraHeadings(
  plan: FilmPlan,
  targets: readonly Vector3[],
  finalAhead: Vector3,
): Vector3[] {
  const { legs, pullBack } = plan;
  const isChase = legs.length === 1 && !legs[0].path.isCircuit;
  const getHeading = isChase ? createChaseRule(legs[0], plan.lengthSec) : createNorthUpRule(plan);

  // Angles are measured from a direction that is carried along with the target, not from north,
  // which flips at the poles.
  const references: Vector3[] = [];
  const angles: number[] = [];
  function unwrapAngle(index: number, heading: Vector3, previousAngle: number): number {
    const previous = turnTangent(targets[index], references[index], previousAngle);
    return previousAngle + getTurnAngle(targets[index], previous, heading);
  }
  targets.forEach((target, index) => {
    references.push(getTangent(target, references[index - 1] ?? NORTH_POLE));
    const timeSec = index / KEYFRAME_RATE;
    const previousAngle = angles[index - 1] ?? 0;
    const isFlying = timeSec <= pullBack.startSec;
    angles.push(
      isFlying ? unwrapAngle(index, getHeading(target, timeSec), previousAngle) : previousAngle,
    );
  });

  const lastIndex = targets.length - 1;
  const finalAngle = unwrapAngle(lastIndex, finalAhead, angles[lastIndex]);
  const maxStep = (MAX_TURN_DEG_PER_SEC * RADIANS_PER_DEGREE) / KEYFRAME_RATE;
  let nextAngle = finalAngle;
  for (let index = lastIndex; index >= 0; index--) {
    const weight = smoothstep(
      pullBack.startSec - 2,
      pullBack.endSec - SMOOTHING_SEC,
      index / KEYFRAME_RATE,
    );
    nextAngle = clamp(
      mix(angles[index], finalAngle, weight),
      nextAngle - maxStep,
      nextAngle + maxStep,
    );
    angles[index] = nextAngle;
  }
  return smoothSeries(angles, SMOOTHING_SEC * KEYFRAME_RATE).map((angle, index) =>
    turnTangent(targets[index], references[index], angle),
  );
}
