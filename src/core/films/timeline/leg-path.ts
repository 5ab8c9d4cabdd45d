import type { RouteVertex } from "@/core/geo/geo-point";
import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import {
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  toUnitVector,
  type Vector3,
} from "@/core/geo/vector";

import { clamp, mix } from "./easing";
import type { LegPath, PathSample, ScheduledLeg, TrailVertex } from "./film-timeline";
import {
  createCircuitRoute,
  getKnownRoute,
  getRouteTimes,
  limitVertexCount,
  MAX_VERTEX_COUNT,
} from "./leg-route";
import {
  createSeries,
  findSeriesIndex,
  sampleSeries,
  smoothSeries,
  smoothUnitVectors,
} from "./series";
import {
  accumulateAngles,
  getAngle,
  getTangent,
  getTurnAngle,
  mixVectors,
  slerp,
  turnTangent,
} from "./sphere";

const MIN_CRUISE_CAMERA_ALTITUDE_KM = 100;
/** Bends of the route below this fraction of the camera's altitude do not steer the aircraft. */
const SMOOTHING_PER_ALTITUDE = 0.04;

/** The points at `count` equal steps along `points`, and their fractional indices into it. */
function resample(
  points: readonly Vector3[],
  count: number,
): { points: Vector3[]; indices: number[] } {
  const angles = accumulateAngles(points);
  const totalAngle = angles[angles.length - 1];
  const indices = createSeries(count, (step) =>
    findSeriesIndex(angles, (totalAngle * step) / (count - 1)),
  );
  return {
    indices,
    points: indices.map((index) => {
      const lowIndex = Math.min(Math.floor(index), points.length - 2);
      return slerp(points[lowIndex], points[lowIndex + 1], index - lowIndex);
    }),
  };
}

/** Removes noise and holding patterns from the path, then spreads its turns over several samples. */
function createSamples(route: readonly Vector3[], count: number, sigma: number): PathSample[] {
  const smoothed = smoothUnitVectors(resample(route, count).points, sigma, "pin");
  const { points, indices } = resample(smoothed, count);
  const tangents = points.map((point, index) =>
    getTangent(point, subtractVectors(points[index + 1] ?? point, points[index - 1] ?? point)),
  );
  const courses = [0];
  for (let index = 1; index < count; index++) {
    courses.push(
      courses[index - 1] + getTurnAngle(points[index], tangents[index - 1], tangents[index]),
    );
  }
  const headings = smoothSeries(courses, count / 48, "pin");
  const bankedHeadings = smoothSeries(headings, count / 32, "pin");
  return points.map((ground, index) => {
    const stepIndex = Math.min(index, count - 2);
    return {
      ground,
      direction: turnTangent(ground, tangents[index], headings[index] - courses[index]),
      turnRate: (bankedHeadings[stepIndex + 1] - bankedHeadings[stepIndex]) * (count - 1),
      routeFraction: indices[index] / (count - 1),
    };
  });
}

/** Raises the unit vector `ground` to the height of a path with `peakHeightKm` at `progress`. */
export function raisePosition(ground: Vector3, peakHeightKm: number, progress: number): Vector3 {
  return scaleVector(ground, 1 + (4 * progress * (1 - progress) * peakHeightKm) / EARTH_RADIUS_KM);
}

function createTrail(
  route: readonly RouteVertex[],
  vertexFractions: readonly number[],
  { samples, peakHeightKm }: Pick<LegPath, "samples" | "peakHeightKm">,
): TrailVertex[] {
  const sampleFractions = samples.map((sample) => sample.routeFraction);
  const trail: TrailVertex[] = [];
  route.forEach((vertex, index) => {
    const fromIndex = Math.max(0, index - 1);
    const [from, to] = [toUnitVector(route[fromIndex]), toUnitVector(vertex)];
    const spanFraction = vertexFractions[index] - vertexFractions[fromIndex];
    const stepCount = Math.max(1, Math.ceil((spanFraction * samples.length) / 2));
    for (let step = 1; step <= stepCount; step++) {
      const fraction = vertexFractions[fromIndex] + (spanFraction * step) / stepCount;
      const progress = findSeriesIndex(sampleFractions, fraction) / (samples.length - 1);
      const position = raisePosition(slerp(from, to, step / stepCount), peakHeightKm, progress);
      trail.push({ position, progress, isBridged: vertex.isBridged });
    }
  });
  return trail;
}

export function buildLegPath(leg: ScheduledLeg, legCount: number): LegPath {
  const knownRoute = getKnownRoute(leg.flight);
  const route = knownRoute
    ? limitVertexCount(knownRoute, Math.ceil(MAX_VERTEX_COUNT / legCount))
    : createCircuitRoute(leg.flight.departureAirport);
  const points = route.map(toUnitVector);
  const angles = accumulateAngles(points);
  const totalAngle = angles[angles.length - 1];
  const vertexFractions = angles.map((angle) => angle / totalAngle);
  const lengthKm = totalAngle * EARTH_RADIUS_KM;
  const extentKm = Math.max(...points.map((point) => getAngle(points[0], point))) * EARTH_RADIUS_KM;

  // A leg with more time on screen moves more slowly, so the camera can stay closer to the ground.
  const paceFactor = clamp((12 / (leg.endSec - leg.startSec)) ** 0.15, 0.8, 1.25);
  const cruiseCameraAltitudeKm = Math.max(
    MIN_CRUISE_CAMERA_ALTITUDE_KM,
    Math.min(22 * extentKm ** 0.53, 1.15 * extentKm + 40) * paceFactor,
  );
  const sampleCount = legCount > 5 ? 48 : 160;
  const smoothingFraction = Math.min(
    0.04,
    (SMOOTHING_PER_ALTITUDE * cruiseCameraAltitudeKm) / lengthKm,
  );
  const samples = createSamples(points, sampleCount, smoothingFraction * sampleCount);
  const peakHeightKm = Math.min(0.07 * extentKm, 0.11 * cruiseCameraAltitudeKm);
  const sampleFractions = samples.map((sample) => sample.routeFraction);
  return {
    knownRoute,
    samples,
    sampleTimes: getRouteTimes(leg.flight, route, vertexFractions, sampleFractions),
    trail: createTrail(route, vertexFractions, { samples, peakHeightKm }),
    peakHeightKm,
    cruiseCameraAltitudeKm,
    isCircuit: getAngle(points[0], points[points.length - 1]) < totalAngle / 2,
  };
}

export function samplePath({ samples }: LegPath, progress: number): PathSample {
  const index = progress * (samples.length - 1);
  const lowIndex = clamp(Math.floor(index), 0, samples.length - 2);
  const from = samples[lowIndex];
  const to = samples[lowIndex + 1];
  const fraction = index - lowIndex;
  return {
    ground: normalizeVector(mixVectors(from.ground, to.ground, fraction)),
    direction: normalizeVector(mixVectors(from.direction, to.direction, fraction)),
    turnRate: mix(from.turnRate, to.turnRate, fraction),
    routeFraction: mix(from.routeFraction, to.routeFraction, fraction),
  };
}

/** The aircraft's position at `progress`, in Earth radii. */
export function getPathPosition(path: LegPath, progress: number): Vector3 {
  return raisePosition(samplePath(path, progress).ground, path.peakHeightKm, progress);
}

/** Epoch milliseconds at `progress`, or null for a flight without times. */
export function getPathTime({ sampleTimes }: LegPath, progress: number): number | null {
  return sampleTimes && sampleSeries(sampleTimes, progress * (sampleTimes.length - 1));
}

/** The progress at which the path comes closest to the unit vector `point`. */
export function findClosestProgress({ samples }: LegPath, point: Vector3): number {
  const cosines = samples.map((sample) => getDotProduct(sample.ground, point));
  return cosines.indexOf(Math.max(...cosines)) / (samples.length - 1);
}
