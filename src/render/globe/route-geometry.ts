import { getFittingOrbit, type Orbit, type OrbitLayout } from "@/core/geo/camera-orbit";
import type { GeoPoint, RouteVertex } from "@/core/geo/geo-point";
import { addVectors, toGeoPoint, toUnitVector } from "@/core/geo/vector";

import { createRouteLine, type RouteLine } from "./route-line";

export type GlobeFraming = "globe" | "routes";
export type Route = readonly RouteVertex[];

export interface RouteGeometry {
  /** Without repeats: a flight and its return are one route. */
  routes: Route[];
  endpoints: GeoPoint[];
  /** Null when there are too many routes to project on every frame: draw a route texture. */
  lines: RouteLine[] | null;
}

const MAX_LINE_COUNT = 32;
const SAMPLES_PER_LINE = 24;
/** A whole globe turned further toward a pole is hard to recognise. */
const MAX_GLOBE_LAT = 50;
const EMPTY_ORBIT: Orbit = { lat: 24, lon: 5, zoom: 0 };

function getPointKey(point: GeoPoint): string {
  return `${point.lat},${point.lon}`;
}

export function createRouteGeometry(
  allRoutes: readonly Route[],
  framing: GlobeFraming,
): RouteGeometry {
  const routeByKey = new Map<string | Route, Route>();
  const endpointByKey = new Map<string, GeoPoint>();
  for (const route of allRoutes) {
    if (route.length === 0) continue;
    const first = route[0];
    const last = route[route.length - 1];
    const firstKey = getPointKey(first);
    const lastKey = getPointKey(last);
    endpointByKey.set(firstKey, first).set(lastKey, last);
    const pairKey = firstKey < lastKey ? `${firstKey};${lastKey}` : `${lastKey};${firstKey}`;
    routeByKey.set(route.length > 2 ? route : pairKey, route);
  }
  const routes = [...routeByKey.values()];
  const needsTexture = framing === "globe" && routes.length > MAX_LINE_COUNT;
  return {
    routes,
    endpoints: [...endpointByKey.values()],
    lines: needsTexture ? null : routes.map(createRouteLine),
  };
}

function sampleLine({ positions }: RouteLine): GeoPoint[] {
  const lastIndex = positions.length / 3 - 1;
  return Array.from({ length: SAMPLES_PER_LINE + 1 }, (_, sample) => {
    const offset = 3 * Math.round((lastIndex * sample) / SAMPLES_PER_LINE);
    return toGeoPoint([positions[offset], positions[offset + 1], positions[offset + 2]]);
  });
}

/** The view that shows the routes and `otherPoints`. */
export function getFramingOrbit(
  geometry: RouteGeometry,
  otherPoints: readonly GeoPoint[],
  framing: GlobeFraming,
  layout: OrbitLayout,
): Orbit {
  const routePoints = geometry.lines?.flatMap(sampleLine) ?? geometry.routes.flat();
  const points = [...routePoints, ...otherPoints];
  if (points.length === 0) return EMPTY_ORBIT;
  if (framing === "routes") return getFittingOrbit(points, layout);
  // The mean faces where most flights are; the enclosing centre would follow one outlier.
  const { lat, lon } = toGeoPoint(points.map(toUnitVector).reduce(addVectors));
  return { lat: Math.max(-MAX_GLOBE_LAT, Math.min(MAX_GLOBE_LAT, lat * 0.85)), lon, zoom: 0 };
}
