import { geoDistance, geoInterpolate } from "d3-geo";

export interface GeoPoint {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

export function getDistanceKm(from: GeoPoint, to: GeoPoint): number {
  return geoDistance([from.lon, from.lat], [to.lon, to.lat]) * EARTH_RADIUS_KM;
}

export function getPathLengthKm(points: readonly GeoPoint[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceKm(points[index], point), 0);
}

/** The point at `fraction` (0 to 1) of the great circle between `from` and `to`. */
export function interpolateGreatCircle(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  const [lon, lat] = geoInterpolate([from.lon, from.lat], [to.lon, to.lat])(fraction);
  return { lat, lon };
}
