import { normalizeVector, type Vector3 } from "@/core/geo/vector";

import { buildCameraTrack } from "./camera-track";
import { clamp, interpolateStops, mix, smoothstep } from "./easing";
import { MAX_CAMERA_ALTITUDE_KM } from "./film-camera";
import { KEYFRAME_RATE, type FilmPlan, type Keyframe, type TimeSpan } from "./film-timeline";
import { buildSunTrack } from "./sun-track";

const WIDE_AIRCRAFT_LENGTH_PX = 190;
const JOURNEY_AIRCRAFT_LENGTH_PX = 340;
/** Pixels by the camera's cruise altitude in km: a large aircraft would hide most of a short route. */
const AIRCRAFT_LENGTH_STOPS = [
  [100, 210],
  [200, 320],
  [1800, 450],
] as const;

function getAircraftLengthPx(
  { legs, isWide, pullBack }: FilmPlan,
  altitudeKm: number,
  timeSec: number,
): number {
  if (isWide) return WIDE_AIRCRAFT_LENGTH_PX;
  const nearPx =
    legs.length > 1
      ? JOURNEY_AIRCRAFT_LENGTH_PX
      : interpolateStops(AIRCRAFT_LENGTH_STOPS, legs[0].path.cruiseCameraAltitudeKm);
  const cruisePx = mix(
    nearPx,
    WIDE_AIRCRAFT_LENGTH_PX,
    smoothstep(4000, MAX_CAMERA_ALTITUDE_KM, altitudeKm),
  );
  const takeOff = mix(0.82, 1, smoothstep(0, 3, timeSec));
  const landing = mix(
    1,
    0.66,
    smoothstep(pullBack.startSec - 2.6, pullBack.startSec + 0.4, timeSec),
  );
  return cruisePx * takeOff * landing;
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
