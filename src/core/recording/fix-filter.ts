import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm } from "@/core/geo/great-circle";
import { SECOND_MS } from "@/core/time/durations";
import type { LocationFix } from "@/services/location-provider";

const MAX_ACCURACY_M = 100;
export const MAX_SPEED_MPS = 500;
const MIN_INTERVAL_MS = 5 * SECOND_MS;
const MIN_DISTANCE_KM = 0.2;
/** This many consecutive fixes that agree with each other outweigh the reference point. */
const AGREEING_FIX_COUNT = 3;

export interface RecordedPoint extends GeoPoint {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
}

/** What the filter remembers between batches. */
export interface FilterState {
  /** The newest kept point, against which the next fix is judged. */
  reference: RecordedPoint | null;
  /** The point kept before the reference. */
  previous: RecordedPoint | null;
  /** Consecutive fixes that agree with each other but not with the reference. */
  candidates: RecordedPoint[];
}

export interface FilterResult {
  state: FilterState;
  keptPoints: RecordedPoint[];
  /** Points kept earlier, by this call or a previous one, that proved to be outliers. */
  outliers: RecordedPoint[];
}

export const INITIAL_FILTER_STATE: FilterState = {
  reference: null,
  previous: null,
  candidates: [],
};

export function isValidFix({ lat, lon, accuracyM }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM !== null && accuracyM > 0;
}

export function isAccurateFix(fix: LocationFix): boolean {
  return isValidFix(fix) && fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function getSpeedMps(from: RecordedPoint, to: RecordedPoint): number {
  return (getDistanceKm(from, to) * 1000) / ((to.t - from.t) / SECOND_MS);
}

function isReachable(from: RecordedPoint, to: RecordedPoint): boolean {
  return getSpeedMps(from, to) <= MAX_SPEED_MPS;
}

function isSpaced(from: RecordedPoint, to: RecordedPoint): boolean {
  return to.t - from.t >= MIN_INTERVAL_MS || getDistanceKm(from, to) >= MIN_DISTANCE_KM;
}

function canFollow(from: RecordedPoint, to: RecordedPoint): boolean {
  return to.t > from.t && isSpaced(from, to) && isReachable(from, to);
}

/** Chooses the points to append to a track. `points` are accurate and in ascending time. */
export function filterPoints(state: FilterState, points: readonly RecordedPoint[]): FilterResult {
  let { reference, previous, candidates } = state;
  const keptPoints: RecordedPoint[] = [];
  const outliers: RecordedPoint[] = [];

  function keepPoint(point: RecordedPoint): void {
    keptPoints.push(point);
    previous = reference;
    reference = point;
  }

  function replaceReference([first, ...others]: RecordedPoint[]): void {
    // Left in the track, a lone bad point would add the distance to it and back.
    if (reference && (!previous || isReachable(previous, first))) {
      outliers.push(reference);
      reference = previous;
    }
    keepPoint(first);
    for (const point of others) if (reference && isSpaced(reference, point)) keepPoint(point);
  }

  for (const point of points) {
    const lastCandidate = candidates.at(-1);
    if (point.t <= ((lastCandidate ?? reference)?.t ?? -Infinity)) continue;
    if (!reference || isReachable(reference, point)) {
      if (!reference || isSpaced(reference, point)) keepPoint(point);
      candidates = [];
      continue;
    }
    candidates =
      lastCandidate && isReachable(lastCandidate, point) ? [...candidates, point] : [point];
    if (candidates.length === AGREEING_FIX_COUNT) {
      replaceReference(candidates);
      candidates = [];
    }
  }
  return { state: { reference, previous, candidates }, keptPoints, outliers };
}

/**
 * Chooses the `latePoints` that fit between their neighbours in `storedPoints`. Both are in
 * ascending time, and `storedPoints` ends no earlier than `latePoints`.
 */
export function filterLatePoints(
  storedPoints: readonly RecordedPoint[],
  latePoints: readonly RecordedPoint[],
): RecordedPoint[] {
  const keptPoints: RecordedPoint[] = [];
  let before: RecordedPoint | null = null;
  let nextIndex = 0;
  for (const point of latePoints) {
    while (storedPoints[nextIndex].t < point.t) before = storedPoints[nextIndex++];
    if ((!before || canFollow(before, point)) && canFollow(point, storedPoints[nextIndex])) {
      keptPoints.push(point);
      before = point;
    }
  }
  return keptPoints;
}
