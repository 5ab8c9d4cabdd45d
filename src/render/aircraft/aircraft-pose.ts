import type { SkPoint } from "@shopify/react-native-skia";

import type { AircraftModelId } from "@/core/aircraft/aircraft-model";
import { AIRCRAFT_PROPORTIONS } from "@/core/aircraft/aircraft-proportions";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  type Vector3,
} from "@/core/geo/vector";

import { mirrorVector } from "./aircraft-part";
import { listStarboardExhausts } from "./engine-geometry";

/** Directions are in view space: x right, y up, z toward the viewer. The projection is orthographic. */
export interface AircraftPose {
  modelId: AircraftModelId;
  center: SkPoint;
  /** Nose to tail, without foreshortening. */
  lengthPx: number;
  forward: Vector3;
  up: Vector3;
}

function getModelAxes(pose: AircraftPose): [Vector3, Vector3, Vector3] {
  const aft = scaleVector(normalizeVector(pose.forward), -1);
  const starboard = normalizeVector(getCrossProduct(pose.up, aft));
  return [aft, starboard, getCrossProduct(aft, starboard)];
}

export function toModelDirection(pose: AircraftPose, direction: Vector3): Vector3 {
  const [aft, starboard, up] = getModelAxes(pose);
  return normalizeVector([
    getDotProduct(direction, aft),
    getDotProduct(direction, starboard),
    getDotProduct(direction, up),
  ]);
}

/** Maps model-space `positions` to canvas coordinates. */
export function projectPositions(pose: AircraftPose, positions: Vector3[]): SkPoint[] {
  const { length } = AIRCRAFT_PROPORTIONS[pose.modelId];
  const [[aftX, aftY], [starboardX, starboardY], [upX, upY]] = getModelAxes(pose).map((axis) =>
    scaleVector(axis, pose.lengthPx / length),
  );
  const noseX = pose.center.x - (aftX * length) / 2;
  const noseY = pose.center.y + (aftY * length) / 2;
  return positions.map((position) => ({
    x: noseX + position[0] * aftX + position[1] * starboardX + position[2] * upX,
    y: noseY - position[0] * aftY - position[1] * starboardY - position[2] * upY,
  }));
}

/** The canvas position of each engine's exhaust. */
export function getEnginePositions(pose: AircraftPose): SkPoint[] {
  const exhausts = listStarboardExhausts(AIRCRAFT_PROPORTIONS[pose.modelId]);
  return projectPositions(pose, [...exhausts, ...exhausts.map(mirrorVector)]);
}

export function getTailPosition(pose: AircraftPose): SkPoint {
  const { length, fuselage } = AIRCRAFT_PROPORTIONS[pose.modelId];
  return projectPositions(pose, [[length, 0, 0.28 * fuselage.height]])[0];
}
