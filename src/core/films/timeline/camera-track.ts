import { EARTH_RADIUS_KM, getDistanceKm, RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import type { Vector3 } from "@/core/geo/vector";

import { buildCameraHeadings } from "./camera-heading";
import { getSpanOpacity, mix, smoothstep } from "./easing";
import { MAX_CAMERA_ALTITUDE_KM } from "./film-camera";
import { findLegIndex, getLegProgress } from "./film-schedule";
import { KEYFRAME_RATE, type CameraKeyframe, type FilmPlan, type TimeSpan } from "./film-timeline";
import { samplePath } from "./leg-path";
import { findOverviewCamera } from "./overview-camera";
import {
  createSeries,
  dilateSeries,
  raiseToMaxSlope,
  smoothSeries,
  smoothUnitVectors,
} from "./series";
import { getAngle, limitAngularSpeed, slerp } from "./sphere";

const MIN_ALTITUDE_KM = 95;
/** The altitude is at least the distance that the target covers in this time. */
const ALTITUDE_PER_SPEED_SEC = 2;
/** The altitude is at least this many times the aircraft's distance from the target. */
const ALTITUDE_PER_OFFSET = 7;
/** Across a gap, the altitude is this many times its length, so that both airports are in view. */
const ALTITUDE_PER_GAP = 3.6;
/** In natural logarithms of the altitude. */
const MAX_ZOOM_PER_SEC = 1.3;
const MAX_PULL_BACK_RATIO = 16;
const MAX_TARGET_DEG_PER_SEC = 130;
/** The camera keeps rising slowly behind the closing card, by this factor in all. */
const CLOSING_DRIFT = 1.04;

/** The point under the aircraft; between two legs, a point that moves to the next departure. */
function getFocus({ legs }: FilmPlan, timeSec: number): Vector3 {
  const legIndex = findLegIndex(legs, timeSec);
  const leg = legs[legIndex];
  const nextLeg = legs.at(legIndex + 1);
  const { ground } = samplePath(leg.path, getLegProgress(leg, timeSec));
  if (!nextLeg || timeSec <= leg.endSec) return ground;
  return slerp(
    ground,
    nextLeg.path.samples[0].ground,
    smoothstep(leg.endSec, nextLeg.startSec, timeSec),
  );
}

/** Climbs with the aircraft. The shorter the leg on screen, the less the camera descends at its ends. */
function getPreferredAltitudeKm({ legs, isWide }: FilmPlan, timeSec: number): number {
  const legIndex = findLegIndex(legs, timeSec);
  const leg = legs[legIndex];
  const nextLeg = legs.at(legIndex + 1);
  const cruiseKm = leg.path.cruiseCameraAltitudeKm;
  if (isWide) return cruiseKm * 2.2;
  if (nextLeg && timeSec > leg.endSec) {
    const gapKm = getDistanceKm(leg.flight.arrivalAirport, nextLeg.flight.departureAirport);
    return Math.max(cruiseKm, gapKm * ALTITUDE_PER_GAP);
  }
  const durationSec = leg.endSec - leg.startSec;
  const groundFactor = mix(
    0.85,
    0.42,
    smoothstep(2.5, 9, durationSec) * smoothstep(0, 400, cruiseKm),
  );
  const climb = getSpanOpacity(leg, timeSec, Math.min(3.6, durationSec / 2));
  return Math.max(MIN_ALTITUDE_KM, cruiseKm * groundFactor ** (1 - climb));
}

function buildTargets(plan: FilmPlan, focuses: readonly Vector3[]): Vector3[] {
  const isSingleCircuit = plan.legs.length === 1 && plan.legs[0].path.isCircuit;
  const sigma = (plan.isWide ? 0.45 : isSingleCircuit ? 0.9 : 0.25) * KEYFRAME_RATE;
  const maxAngle = (MAX_TARGET_DEG_PER_SEC * RADIANS_PER_DEGREE) / KEYFRAME_RATE;
  return smoothUnitVectors(
    limitAngularSpeed(smoothUnitVectors(focuses, sigma * 0.7), maxAngle),
    sigma * 0.7,
  );
}

/** High enough at every moment to keep the aircraft in frame and limit the ground speed on screen. */
function buildAltitudes(
  plan: FilmPlan,
  focuses: readonly Vector3[],
  targets: readonly Vector3[],
  overviewKm: number,
): number[] {
  const requiredKm = targets.map((target, index) => {
    const speed = getAngle(target, targets[index + 1] ?? target) * KEYFRAME_RATE;
    const offset = getAngle(target, focuses[index]);
    const closingKm =
      index / KEYFRAME_RATE < plan.pullBack.startSec ? 0 : overviewKm / MAX_PULL_BACK_RATIO;
    return Math.max(
      closingKm,
      Math.max(speed * ALTITUDE_PER_SPEED_SEC, offset * ALTITUDE_PER_OFFSET) * EARTH_RADIUS_KM,
    );
  });
  const radius = Math.round((plan.isWide ? 0.9 : 0.4) * KEYFRAME_RATE);
  const logAltitudes = dilateSeries(requiredKm, radius).map((altitudeKm, index) => {
    const preferredKm = getPreferredAltitudeKm(plan, index / KEYFRAME_RATE);
    return Math.log(Math.min(MAX_CAMERA_ALTITUDE_KM, Math.max(altitudeKm, preferredKm)));
  });
  return smoothSeries(
    raiseToMaxSlope(logAltitudes, MAX_ZOOM_PER_SEC / KEYFRAME_RATE),
    radius * 0.8,
  ).map(Math.exp);
}

/** 1 while a photo is on screen and through short pauses between photos, and 0 otherwise. */
function buildPhotoWeights(keyframeCount: number, photoSpans: readonly TimeSpan[]): number[] {
  const weights = createSeries(keyframeCount, (index) => {
    const timeSec = index / KEYFRAME_RATE;
    const isAfterPhoto = photoSpans.some(({ startSec, endSec }, spanIndex) => {
      const nextStartSec = photoSpans.at(spanIndex + 1)?.startSec ?? Infinity;
      return (
        timeSec > startSec - 0.7 &&
        timeSec < (nextStartSec - endSec < 3.5 ? nextStartSec : endSec + 0.6)
      );
    });
    return Number(isAfterPhoto);
  });
  return smoothSeries(weights, 0.45 * KEYFRAME_RATE);
}

/** Blends into the overview. The target moves in step with the altitude, which limits the ground speed on screen. */
function pullBackCamera(
  camera: Omit<CameraKeyframe, "ahead">,
  overview: CameraKeyframe,
  { pullBack, lengthSec }: FilmPlan,
  timeSec: number,
): Omit<CameraKeyframe, "ahead"> {
  const weight = smoothstep(pullBack.startSec, pullBack.endSec, timeSec);
  if (weight === 0) return camera;
  const ratio = overview.altitudeKm / camera.altitudeKm;
  const travel = Math.abs(ratio - 1) < 0.01 ? weight : (ratio ** weight - 1) / (ratio - 1);
  const drift = CLOSING_DRIFT ** ((timeSec - pullBack.startSec) / (lengthSec - pullBack.startSec));
  return {
    target: slerp(camera.target, overview.target, travel),
    altitudeKm: camera.altitudeKm * ratio ** weight * drift,
    targetY: mix(camera.targetY, overview.targetY, weight),
    horizonY: mix(camera.horizonY, overview.horizonY, weight),
  };
}

/** The camera at every keyframe. It makes room above the aircraft during `photoSpans`. */
export function buildCameraTrack(
  plan: FilmPlan,
  photoSpans: readonly TimeSpan[],
): CameraKeyframe[] {
  const keyframeCount = plan.lengthSec * KEYFRAME_RATE + 1;
  const focuses = createSeries(keyframeCount, (index) => getFocus(plan, index / KEYFRAME_RATE));
  const targets = buildTargets(plan, focuses);
  const photoWeights = buildPhotoWeights(keyframeCount, photoSpans);
  const overview = findOverviewCamera(plan.legs);
  const titleEndSec = plan.openingTitle.endSec;

  const cameras = buildAltitudes(plan, focuses, targets, overview.altitudeKm).map(
    (altitudeKm, index) => {
      const timeSec = index / KEYFRAME_RATE;
      const titleShift = 130 * (1 - smoothstep(titleEndSec - 1.2, titleEndSec + 1, timeSec));
      const wideWeight = smoothstep(3000, MAX_CAMERA_ALTITUDE_KM, altitudeKm);
      const targetY = mix(plan.isWide ? 1130 : 1230, 1040, wideWeight) + titleShift / 2;
      const camera = {
        target: targets[index],
        altitudeKm,
        targetY: mix(targetY, 1430, photoWeights[index]),
        horizonY: 560 + titleShift + 90 * photoWeights[index],
      };
      return pullBackCamera(camera, overview, plan, timeSec);
    },
  );
  const headings = buildCameraHeadings(
    plan,
    cameras.map((camera) => camera.target),
    overview.ahead,
  );
  return cameras.map((camera, index) => ({ ...camera, ahead: headings[index] }));
}
