import type { Projection } from "@/core/geo/camera";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { addVectors, scaleVector, type Vector3 } from "@/core/geo/vector";

import type { ActiveLandMask } from "./land-mask";

function getCameraLongitude(projection: Projection): number {
  "worklet";
  return Math.atan2(projection.position[1], projection.position[0]);
}

/** The uniforms that both shaders start with, in axes turned to the camera's meridian. */
export function getViewUniforms(
  projection: Projection,
  sunDirection: Vector3,
  pixelRatio: number,
): number[] {
  "worklet";
  const { position, forward, right, up, focalLength, centerX, centerY } = projection;
  const rayStepX = scaleVector(right, 1 / focalLength);
  const rayStepY = scaleVector(up, -1 / focalLength);
  const rayOrigin = addVectors(
    forward,
    addVectors(scaleVector(rayStepX, -centerX), scaleVector(rayStepY, -centerY)),
  );

  const longitude = getCameraLongitude(projection);
  const [sine, cosine] = [Math.sin(longitude), Math.cos(longitude)];
  const uniforms: number[] = [];
  for (const [x, y, z] of [position, rayOrigin, rayStepX, rayStepY, sunDirection]) {
    uniforms.push(x * cosine + y * sine, y * cosine - x * sine, z);
  }
  uniforms.push(1 / (focalLength * pixelRatio), pixelRatio);
  return uniforms;
}

function getMaskUniforms(activeMask: ActiveLandMask | null, cameraLongitude: number): number[] {
  "worklet";
  if (!activeMask) return [0, 0, 0, 0, 0, 1];
  const { center, lonSpanDeg, latSpanDeg, sizePx } = activeMask.mask;
  const lonOffset = center.lon * RADIANS_PER_DEGREE - cameraLongitude;
  return [
    activeMask.strength,
    Math.atan2(Math.sin(lonOffset), Math.cos(lonOffset)),
    -center.lat * RADIANS_PER_DEGREE,
    1 / (lonSpanDeg * RADIANS_PER_DEGREE),
    1 / (latSpanDeg * RADIANS_PER_DEGREE),
    (latSpanDeg * RADIANS_PER_DEGREE) / sizePx,
  ];
}

/** The uniforms that follow the view's in the ground shader. */
export function getGroundUniforms(
  projection: Projection,
  activeMask: ActiveLandMask | null,
  routeOpacity: number,
): number[] {
  "worklet";
  const longitude = getCameraLongitude(projection);
  return [0.5 + longitude / (2 * Math.PI), ...getMaskUniforms(activeMask, longitude), routeOpacity];
}
