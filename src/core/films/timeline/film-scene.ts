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
import { createFilmProjection } from "./film-camera";
import type { Box } from "./film-layout";
import { findLegIndex, getCruiseRate, getLegProgress } from "./film-schedule";
import type { FilmLeg, FilmMotion, Keyframe } from "./film-timeline";
import { sampleKeyframes } from "./keyframes";
import { raisePosition, samplePath } from "./leg-path";
import { getTangent, moveAlong } from "./sphere";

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

/** The state of the film at one moment. */
export interface FilmScene {
  timeSec: number;
  projection: Projection;
  sunDirection: Vector3;
  legIndex: number;
  /** Of the leg at `legIndex`, from 0 to 1. */
  progress: number;
  aircraft: SceneAircraft;
}

const MAX_BANK = 0.55;
const MAX_PITCH = 0.2;
const SWAY_BANK = 0.11;

/** The aircraft shrinks away at a stop, where its model and heading can change, and at the end. */
function getAircraftScale(
  { legs, pullBack }: FilmMotion,
  legIndex: number,
  timeSec: number,
): number {
  const { startSec, endSec } = legs[legIndex];
  const changeSec = Math.min(0.4, (endSec - startSec) * 0.2);
  const arrival = legIndex === 0 ? 1 : smoothstep(startSec, startSec + changeSec, timeSec);
  const isLast = legIndex === legs.length - 1;
  const removalSec = isLast ? pullBack.startSec + 0.7 : endSec;
  return arrival * (1 - smoothstep(removalSec - (isLast ? 0.7 : changeSec), removalSec, timeSec));
}

function getAircraft(
  leg: FilmLeg,
  keyframe: Keyframe,
  projection: Projection,
  timeSec: number,
): SceneAircraft {
  const progress = getLegProgress(leg, timeSec);
  const { ground, direction, turnRate } = samplePath(leg.path, progress);
  const position = raisePosition(ground, leg.path.peakHeightKm, progress);
  const rampSec = Math.min(2, (leg.endSec - leg.startSec) / 2);
  const airborne = getSpanOpacity(leg, timeSec, rampSec);

  // The nose rises most in the middle of the climb, and drops half as much in the descent.
  const pitch = 4 * airborne * (1 - airborne) * MAX_PITCH * (progress < 0.5 ? 1 : -0.5);
  const turnBank = MAX_BANK * Math.tanh(turnRate * getCruiseRate(leg) * 1.6);
  const bank = airborne * (turnBank + SWAY_BANK * Math.sin(timeSec * 0.8));
  const forward = moveAlong(direction, ground, pitch);
  const levelUp = getTangent(forward, ground);
  const up = moveAlong(levelUp, getCrossProduct(forward, levelUp), bank);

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
  return {
    center: projectPosition(projection, position),
    groundPoint: projectPosition(projection, ground),
    lengthPx: keyframe.aircraftLengthPx,
    forward: toViewSpace(forward),
    up: toViewSpace(up),
    sunDirection: toViewSpace(keyframe.sunDirection),
    daylight: smoothstep(-0.15, 0.1, getDotProduct(keyframe.sunDirection, ground)),
    airborne,
  };
}

export function getFilmScene(motion: FilmMotion, timeSec: number): FilmScene {
  const keyframe = sampleKeyframes(motion.keyframes, timeSec);
  const projection = createFilmProjection(keyframe);
  const legIndex = findLegIndex(motion.legs, timeSec);
  const leg = motion.legs[legIndex];
  const aircraft = getAircraft(leg, keyframe, projection, timeSec);
  // On the whole Earth the aircraft can pass behind the limb, and shrinks as it does.
  const limbScale = smoothstep(-0.1, 0.15, aircraft.up[2] + (motion.isWide ? 0 : 1));
  aircraft.lengthPx *= getAircraftScale(motion, legIndex, timeSec) * limbScale;
  return {
    timeSec,
    projection,
    sunDirection: keyframe.sunDirection,
    legIndex,
    progress: getLegProgress(leg, timeSec),
    aircraft,
  };
}

/** Bounds the nose, the fin and the wingtips of every model. */
export function getAircraftBox({ center, lengthPx, forward, up }: SceneAircraft): Box {
  const wing = scaleVector(getCrossProduct(forward, up), 0.55);
  const [halfWidth, halfHeight] = [0, 1].map((axis) => {
    const fuselage = Math.abs(forward[axis]) * 0.5 + Math.abs(up[axis]) * 0.12;
    return lengthPx * Math.max(fuselage, Math.abs(wing[axis]) + Math.abs(forward[axis]) * 0.15);
  });
  return {
    left: center.x - halfWidth,
    top: center.y - halfHeight,
    right: center.x + halfWidth,
    bottom: center.y + halfHeight,
  };
}
