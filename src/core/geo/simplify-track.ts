import { pauseAfterPoints, type Steps } from "@/core/steps";

import type { GeoPoint } from "./geo-point";
import { EARTH_RADIUS_KM } from "./great-circle";
import { toUnitVector, type Vector3 } from "./vector";

const TOLERANCE_KM = 0.01;
const COMPARISONS_PER_STEP = 50_000;

interface Deviation {
  index: number;
  distanceKm: number;
}

/** The point between `startIndex` and `endIndex` that lies farthest from their chord. */
function findLargestDeviation(vectors: Vector3[], startIndex: number, endIndex: number): Deviation {
  const startX = vectors[startIndex][0];
  const startY = vectors[startIndex][1];
  const startZ = vectors[startIndex][2];
  const chordX = vectors[endIndex][0] - startX;
  const chordY = vectors[endIndex][1] - startY;
  const chordZ = vectors[endIndex][2] - startZ;
  const chordSquared = chordX * chordX + chordY * chordY + chordZ * chordZ;
  let largestSquared = 0;
  let largestIndex = startIndex;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vector = vectors[index];
    const x = vector[0] - startX;
    const y = vector[1] - startY;
    const z = vector[2] - startZ;
    const projection =
      chordSquared === 0 ? 0 : (x * chordX + y * chordY + z * chordZ) / chordSquared;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const offsetX = x - fraction * chordX;
    const offsetY = y - fraction * chordY;
    const offsetZ = z - fraction * chordZ;
    const distanceSquared = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
    if (distanceSquared > largestSquared) {
      largestSquared = distanceSquared;
      largestIndex = index;
    }
  }
  return { index: largestIndex, distanceKm: Math.sqrt(largestSquared) * EARTH_RADIUS_KM };
}

/**
 * Douglas-Peucker in three dimensions, so the poles and the antimeridian are not special. Returns
 * the indices of at most `maxCount` points, ascending. The ends and `requiredIndices` rank first.
 */
export function* findSignificantIndices(
  points: readonly GeoPoint[],
  maxCount: number,
  requiredIndices: readonly number[] = [],
): Steps<number[]> {
  const vectors = points.map(toUnitVector);
  yield* pauseAfterPoints(points.length);
  let comparisonCount = 0;
  const ranked: Deviation[] = [];
  const ranges = [{ startIndex: 0, endIndex: points.length - 1, parentKm: Infinity }];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const { startIndex, endIndex } = range;
    if (endIndex - startIndex < 2) continue;
    const { index, distanceKm } = findLargestDeviation(vectors, startIndex, endIndex);
    comparisonCount += endIndex - startIndex;
    if (comparisonCount >= COMPARISONS_PER_STEP) {
      comparisonCount = 0;
      yield;
    }
    if (distanceKm < TOLERANCE_KM) continue;
    const parentKm = Math.min(distanceKm, range.parentKm);
    ranked.push({ index, distanceKm: parentKm });
    ranges.push(
      { startIndex, endIndex: index, parentKm },
      { startIndex: index, endIndex, parentKm },
    );
  }
  ranked.sort((a, b) => b.distanceKm - a.distanceKm);
  const indices = new Set([
    0,
    points.length - 1,
    ...requiredIndices,
    ...ranked.map(({ index }) => index),
  ]);
  return [...indices].slice(0, maxCount).sort((a, b) => a - b);
}
