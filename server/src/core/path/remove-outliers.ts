import { getDistanceKm } from "../geo.ts";
import { SECOND_MS } from "../time.ts";
import type { TracePoint } from "../types.ts";

const MAX_SPEED_KM_PER_SEC = 0.5;
/** Receiver clocks differ by up to a second, which matters between near-simultaneous points. */
const TIMING_TOLERANCE_KM = 0.3;
const MIN_DISPLACEMENT_KM = 20;

function isReachable(from: TracePoint, to: TracePoint): boolean {
  const elapsedSec = (to.timeMs - from.timeMs) / SECOND_MS;
  return getDistanceKm(from, to) <= elapsedSec * MAX_SPEED_KM_PER_SEC + TIMING_TOLERANCE_KM;
}

/**
 * GNSS spoofing displaces whole runs of points that are consistent among themselves. A run is
 * displaced when it begins and ends with a jump, and its neighbours reach each other.
 */
function removeDisplacedRuns(points: TracePoint[]): TracePoint[] {
  const runs: TracePoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const isJump =
      !previous ||
      (getDistanceKm(previous, point) > MIN_DISPLACEMENT_KM && !isReachable(previous, point));
    if (isJump) runs.push([]);
    runs[runs.length - 1].push(point);
  });

  // The shortest goes first, because a true run between two displaced ones also fits the rule.
  for (;;) {
    let shortestIndex = -1;
    for (let index = 1; index < runs.length - 1; index++) {
      const previousRun = runs[index - 1];
      const isShorter = shortestIndex < 0 || runs[index].length < runs[shortestIndex].length;
      if (isShorter && isReachable(previousRun[previousRun.length - 1], runs[index + 1][0])) {
        shortestIndex = index;
      }
    }
    if (shortestIndex < 0) return runs.flat();
    runs.splice(shortestIndex - 1, 3, runs[shortestIndex - 1].concat(runs[shortestIndex + 1]));
  }
}

/** The longest subsequence in which each point is reachable from the one before it. */
function findLongestReachableChain(points: TracePoint[]): TracePoint[] {
  const chainLengths: number[] = [];
  const predecessors: number[] = [];
  const maxLengthsSoFar: number[] = [];
  points.forEach((point, index) => {
    let length = 1;
    let predecessor = -1;
    // On clean data the previous point ends the longest chain, so this loop runs once.
    for (let other = index - 1; other >= 0 && maxLengthsSoFar[other] >= length; other--) {
      if (chainLengths[other] >= length && isReachable(points[other], point)) {
        length = chainLengths[other] + 1;
        predecessor = other;
      }
    }
    chainLengths.push(length);
    predecessors.push(predecessor);
    maxLengthsSoFar.push(Math.max(length, maxLengthsSoFar[index - 1] ?? 0));
  });

  const chain: TracePoint[] = [];
  const lastIndex = chainLengths.lastIndexOf(maxLengthsSoFar[points.length - 1]);
  for (let index = lastIndex; index >= 0; index = predecessors[index]) chain.push(points[index]);
  return chain.toReversed();
}

/** Drops the points that imply a speed over 500 m/s. `points` are in time order. */
export function removeOutliers(points: TracePoint[]): TracePoint[] {
  return findLongestReachableChain(removeDisplacedRuns(points));
}
