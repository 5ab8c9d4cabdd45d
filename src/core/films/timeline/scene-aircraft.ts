import { projectPosition, type Projection, type ScreenPoint } from "@/core/geo/camera";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from "@/core/geo/vector";

import { getSpanOpacity, smoothstep } from "./easing";
import { translateBox, type Box } from "./film-layout";
import { findLegIndex, getCruiseRate, getLegProgress } from "./film-schedule";
import type { FilmLeg, FilmMotion, Keyframe } from "./film-timeline";
import { raisePosition, samplePath } from "./leg-path";
import { getTangent, getTurnAngle, moveAlong, turnTangent } from "./sphere";

/** Directions are in view space: x to the right, y up and z toward the viewer. */
export interface SceneAircraft {
  center: ScreenPoint;
  /** The point on the ground below the aircraft. */
  groundPoint: ScreenPoint;
  /** 0 while no aircraft is shown. */
  lengthPx: number;
  forward: Vector3;
  up: Vector3;
  sunDirection: Vector3;
  /** 0 at night and 1 by day. */
  daylight: number;
  /** 0 on the ground and 1 in cruise. */
  airborne: number;
}

const MAX_BANK = 0.28;
const MAX_PITCH = 0.2;
const VIEW_ELEVATION_SINE = 0.64;
const SWAY_BANK = 0.11;
/** Ahead of and beside the centre, in aircraft lengths. */
const AIRCRAFT_PART_OFFSETS = [
  { ahead: 0.42, aside: 0 },
  { ahead: 0.2, aside: 0 },
  { ahead: 0, aside: 0 },
  { ahead: -0.2, aside: 0 },
  { ahead: -0.42, aside: 0.08 },
  { ahead: -0.42, aside: -0.08 },
  { ahead: 0.02, aside: 0.22 },
  { ahead: 0.02, aside: -0.22 },
  { ahead: -0.1, aside: 0.43 },
  { ahead: -0.1, aside: -0.43 },
];

/** Whether the aircraft of `previous` turns round on the ground and flies on as that of `next`. */
function isTurnaround(
  { isWide }: FilmMotion,
  previous: FilmLeg | undefined,
  next: FilmLeg | undefined,
): boolean {
  if (!previous || !next || previous.flight.arrivalAirport.id !== next.flight.departureAirport.id)
    return false;
  return isWide || previous.flight.aircraftModelId === next.flight.aircraftModelId;
}

function getChangeSec({ startSec, endSec }: FilmLeg): number {
  return Math.min(0.45, (endSec - startSec) * 0.3);
}

/** The aircraft shrinks away before a gap, before a change of model and at the end. */
function getAircraftScale(motion: FilmMotion, legIndex: number, timeSec: number): number {
  const previous = motion.legs[legIndex - 1];
  const leg = motion.legs[legIndex];
  const next = motion.legs[legIndex + 1];
  const changeSec = getChangeSec(leg);
  const isPresentAtStart = !previous || isTurnaround(motion, previous, leg);
  const startScale = isPresentAtStart ? 1 : smoothstep(0, changeSec, timeSec - leg.startSec);
  if (!next) return startScale * smoothstep(0.7, 0, timeSec - leg.endSec);
  return (
    startScale *
    (isTurnaround(motion, leg, next) ? 1 : smoothstep(0, changeSec, leg.endSec - timeSec))
  );
}

/** Radians to add to the heading near a turnaround. The legs on either side each make half the turn. */
function getPivotAngle(motion: FilmMotion, legIndex: number, timeSec: number): number {
  const isFirstHalf = getLegProgress(motion.legs[legIndex], timeSec) < 0.5;
  const nextIndex = isFirstHalf ? legIndex : legIndex + 1;
  const previous = motion.legs[nextIndex - 1];
  const next = motion.legs[nextIndex];
  if (!isTurnaround(motion, previous, next)) return 0;
  const { ground, direction } = next.path.samples[0];
  const turn = getTurnAngle(ground, samplePath(previous.path, 1).direction, direction);
  const changeSec = Math.min(getChangeSec(previous), getChangeSec(next));
  return turn * (smoothstep(-changeSec, changeSec, timeSec - next.startSec) - Number(isFirstHalf));
}

/**
 * A low camera would see the wings edge-on, and a high one only the roof. This tips the aircraft toward
 * a three-quarter view and keeps its course on screen.
 */
function tipToThreeQuarterView(forward: Vector3, up: Vector3): { forward: Vector3; up: Vector3 } {
  const tippedUp = normalizeVector([up[0], up[1], VIEW_ELEVATION_SINE]);
  const forwardZ = -(forward[0] * tippedUp[0] + forward[1] * tippedUp[1]) / tippedUp[2];
  return { forward: normalizeVector([forward[0], forward[1], forwardZ]), up: tippedUp };
}

export function getSceneAircraft(
  motion: FilmMotion,
  keyframe: Keyframe,
  projection: Projection,
  timeSec: number,
): SceneAircraft {
  const legIndex = findLegIndex(motion.legs, timeSec);
  const leg = motion.legs[legIndex];
  const progress = getLegProgress(leg, timeSec);
  const { ground, direction, turnRate } = samplePath(leg.path, progress);
  const position = raisePosition(ground, leg.path.peakHeightKm, progress);
  const rampSec = Math.min(2, (leg.endSec - leg.startSec) / 2);
  const airborne = getSpanOpacity(leg, timeSec, rampSec);

  // The nose rises most in the middle of the climb, and drops half as much in the descent.
  const pitch = 4 * airborne * (1 - airborne) * MAX_PITCH * (progress < 0.5 ? 1 : -0.5);
  const turnBank = MAX_BANK * Math.tanh(turnRate * getCruiseRate(leg) * 1.6);
  const bank = airborne * (turnBank + SWAY_BANK * Math.sin(timeSec * 0.8));
  // The model is drawn without perspective, so its view axis is the ray through the aircraft.
  const viewZ = normalizeVector(subtractVectors(projection.position, position));
  const viewX = getTangent(viewZ, projection.right);
  const viewY = getCrossProduct(viewZ, viewX);
  function toViewSpace(vector: Vector3): Vector3 {
    return [
      getDotProduct(vector, viewX),
      getDotProduct(vector, viewY),
      getDotProduct(vector, viewZ),
    ];
  }
  const heading = turnTangent(ground, direction, getPivotAngle(motion, legIndex, timeSec));
  const level = tipToThreeQuarterView(toViewSpace(heading), toViewSpace(ground));
  const forward = moveAlong(level.forward, level.up, motion.isWide ? 0 : pitch);
  const pitchedUp = getTangent(forward, level.up);
  // On the whole Earth the aircraft can pass behind the limb, and shrinks as it does.
  const limbScale = smoothstep(-0.1, 0.15, getDotProduct(ground, viewZ));
  return {
    center: projectPosition(projection, position),
    groundPoint: projectPosition(projection, ground),
    lengthPx: keyframe.aircraftLengthPx * getAircraftScale(motion, legIndex, timeSec) * limbScale,
    forward,
    up: moveAlong(pitchedUp, getCrossProduct(forward, pitchedUp), bank),
    sunDirection: toViewSpace(keyframe.sunDirection),
    daylight: smoothstep(-0.15, 0.1, getDotProduct(keyframe.sunDirection, ground)),
    airborne,
  };
}

/** Bounds the nose, the fin and the wingtips of every model. */
export function getAircraftBox({ center, lengthPx, forward, up }: SceneAircraft): Box {
  const wing = scaleVector(getCrossProduct(forward, up), 0.55);
  function getHalfExtentPx(axis: number): number {
    const fuselage = Math.abs(forward[axis]) * 0.5 + Math.abs(up[axis]) * 0.12;
    return lengthPx * Math.max(fuselage, Math.abs(wing[axis]) + Math.abs(forward[axis]) * 0.15);
  }
  const halfWidth = getHalfExtentPx(0);
  const halfHeight = getHalfExtentPx(1);
  return {
    left: center.x - halfWidth,
    top: center.y - halfHeight,
    right: center.x + halfWidth,
    bottom: center.y + halfHeight,
  };
}

/** Squares along the fuselage and the wings, which leave the corners of `getAircraftBox` free. */
export function listAircraftPartBoxes({ center, lengthPx, forward, up }: SceneAircraft): Box[] {
  const wing = getCrossProduct(forward, up);
  const radius = lengthPx * 0.11;
  const square = { left: -radius, top: -radius, right: radius, bottom: radius };
  return AIRCRAFT_PART_OFFSETS.map(({ ahead, aside }) =>
    translateBox(
      square,
      center.x + lengthPx * (forward[0] * ahead + wing[0] * aside),
      center.y - lengthPx * (forward[1] * ahead + wing[1] * aside),
    ),
  );
}
