import { normalizeVector, type Vector3 } from "@/core/geo/vector";

import { buildCameraTrack } from "./camera-track";
import { clamp, getSpanOpacity, mix, smoothstep } from "./easing";
import { MAX_CAMERA_ALTITUDE_KM } from "./film-camera";
import { KEYFRAME_RATE, type FilmPlan, type Keyframe, type TimeSpan } from "./film-timeline";
import { buildSunTrack } from "./sun-track";

function getAircraftLengthPx(
  { legs, isWide, pullBack }: FilmPlan,
  altitudeKm: number,
  timeSec: number,
): number {
  if (isWide) return 150;
  const isSingleCircuit = legs.length === 1 && legs[0].path.isCircuit;
  const cruisePx = mix(
    isSingleCircuit ? 290 : 400,
    170,
    smoothstep(3000, MAX_CAMERA_ALTITUDE_KM, altitudeKm),
  );
  const airborne = getSpanOpacity(
    { startSec: -1.5, endSec: pullBack.startSec + 0.6 },
    timeSec,
    3.4,
  );
  return cruisePx * mix(0.62, 1, airborne);
}

export function buildKeyframes(plan: FilmPlan, photoSpans: readonly TimeSpan[]): Keyframe[] {
  const cameras = buildCameraTrack(plan, photoSpans);
  const sunDirections = buildSunTrack(plan, cameras);
  return cameras.map((camera, index) => ({
    ...camera,
    sunDirection: sunDirections[index],
    aircraftLengthPx: getAircraftLengthPx(plan, camera.altitudeKm, index / KEYFRAME_RATE),
  }));
}

/** Interpolates with a cubic B-spline, whose continuous acceleration keeps keyframes from showing. */
export function sampleKeyframes(keyframes: readonly Keyframe[], timeSec: number): Keyframe {
  const lastIndex = keyframes.length - 1;
  const position = clamp(timeSec * KEYFRAME_RATE, 0, lastIndex);
  const index = Math.floor(position);
  const a = keyframes[Math.max(0, index - 1)];
  const b = keyframes[index];
  const c = keyframes[Math.min(lastIndex, index + 1)];
  const d = keyframes[Math.min(lastIndex, index + 2)];

  const t = position - index;
  const weightA = (1 - t) ** 3 / 6;
  const weightB = (3 * t ** 3 - 6 * t * t + 4) / 6;
  const weightD = t ** 3 / 6;
  const weightC = 1 - weightA - weightB - weightD;
  function blend(valueA: number, valueB: number, valueC: number, valueD: number): number {
    return valueA * weightA + valueB * weightB + valueC * weightC + valueD * weightD;
  }
  function blendNumber(key: "altitudeKm" | "targetY" | "horizonY" | "aircraftLengthPx"): number {
    return blend(a[key], b[key], c[key], d[key]);
  }
  function blendVector(key: "target" | "ahead" | "sunDirection"): Vector3 {
    return normalizeVector([
      blend(a[key][0], b[key][0], c[key][0], d[key][0]),
      blend(a[key][1], b[key][1], c[key][1], d[key][1]),
      blend(a[key][2], b[key][2], c[key][2], d[key][2]),
    ]);
  }
  return {
    target: blendVector("target"),
    ahead: blendVector("ahead"),
    sunDirection: blendVector("sunDirection"),
    altitudeKm: blendNumber("altitudeKm"),
    targetY: blendNumber("targetY"),
    horizonY: blendNumber("horizonY"),
    aircraftLengthPx: blendNumber("aircraftLengthPx"),
  };
}
