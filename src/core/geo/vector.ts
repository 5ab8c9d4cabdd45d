import type { GeoPoint } from "./geo-point";
import { RADIANS_PER_DEGREE } from "./great-circle";

/** Earth-fixed axes: x through 0°N 0°E, y through 0°N 90°E, z through the North Pole. */
export type Vector3 = readonly [number, number, number];

export function toUnitVector(point: GeoPoint): Vector3 {
  "worklet";
  const lat = point.lat * RADIANS_PER_DEGREE;
  const lon = point.lon * RADIANS_PER_DEGREE;
  return [Math.cos(lat) * Math.cos(lon), Math.cos(lat) * Math.sin(lon), Math.sin(lat)];
}

export function toGeoPoint(vector: Vector3): GeoPoint {
  "worklet";
  return {
    lat: Math.atan2(vector[2], Math.hypot(vector[0], vector[1])) / RADIANS_PER_DEGREE,
    lon: Math.atan2(vector[1], vector[0]) / RADIANS_PER_DEGREE,
  };
}

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  "worklet";
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  "worklet";
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  "worklet";
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  "worklet";
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  "worklet";
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getVectorLength(vector: Vector3): number {
  "worklet";
  return Math.sqrt(getDotProduct(vector, vector));
}

/** Returns the zero vector unchanged. */
export function normalizeVector(vector: Vector3): Vector3 {
  "worklet";
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  const length = Math.sqrt(x * x + y * y + z * z);
  if (length === 0) return vector;
  const factor = 1 / length;
  return [x * factor, y * factor, z * factor];
}
