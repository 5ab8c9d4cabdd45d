import type { GeoPoint } from "./geo-point";
import {
  addVectors,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  scaleVector,
  toGeoPoint,
  toUnitVector,
  type Vector3,
} from "./vector";

const CENTERING_STEP_COUNT = 60;

/** Approximates the centre of the smallest circle around `points` (Bădoiu and Clarkson). */
export function getEnclosingCenter(points: readonly GeoPoint[]): GeoPoint {
  const vectors = points.map(toUnitVector);
  // The mean decides between the two circles that fit points on opposite sides of the Earth.
  const sum = vectors.reduce(addVectors);
  let center: Vector3 = getVectorLength(sum) > 1e-6 ? normalizeVector(sum) : vectors[0];
  for (let step = 0; step < CENTERING_STEP_COUNT; step++) {
    const farthest = vectors.reduce((a, b) =>
      getDotProduct(a, center) <= getDotProduct(b, center) ? a : b,
    );
    center = normalizeVector(addVectors(scaleVector(center, step + 6), farthest));
  }
  return toGeoPoint(center);
}
