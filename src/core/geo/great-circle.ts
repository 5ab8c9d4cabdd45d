import type { GeoPoint } from "./geo-point";

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function getDistanceKm(from: GeoPoint, to: GeoPoint): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getPathLengthKm(points: readonly GeoPoint[]): number {
  let lengthKm = 0;
  for (let index = 1; index < points.length; index++) {
    lengthKm += getDistanceKm(points[index - 1], points[index]);
  }
  return lengthKm;
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: GeoPoint, to: GeoPoint): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The point `distanceKm` from `from` along the great circle with initial bearing `bearingDeg`. */
export function getDestinationPoint(
  from: GeoPoint,
  bearingDeg: number,
  distanceKm: number,
): GeoPoint {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * latSine,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, latSine))) / RADIANS_PER_DEGREE,
    lon: ((from.lon + lonDelta / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

/** The point at `fraction` (0 to 1) of the great circle between `from` and `to`. */
export function interpolateGreatCircle(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  return getDestinationPoint(from, getBearingDeg(from, to), getDistanceKm(from, to) * fraction);
}
