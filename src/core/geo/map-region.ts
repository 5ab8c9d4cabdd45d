import type { GeoPoint } from "./geo-point";
import { interpolateGreatCircle } from "./great-circle";

const MARGIN_FACTOR = 1.4;
const MIN_SPAN_DEG = 1;

interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** The part of a flat map that shows `route`, also across the antimeridian. */
export function getMapRegion(route: readonly GeoPoint[]): MapRegion {
  // Midpoints, because a long great circle bends away from its ends.
  const points = route.flatMap((point, index) =>
    index === 0 ? [point] : [interpolateGreatCircle(route[index - 1], point, 0.5), point],
  );
  const lats = points.map((point) => point.lat);
  let unwrappedLon = points[0].lon;
  const lons = points.map((point) => (unwrappedLon += wrapLongitude(point.lon - unwrappedLon)));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: Math.min(170, Math.max(MIN_SPAN_DEG, (north - south) * MARGIN_FACTOR)),
    longitudeDelta: Math.min(350, Math.max(MIN_SPAN_DEG, (east - west) * MARGIN_FACTOR)),
  };
}
