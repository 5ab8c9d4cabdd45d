import type { GeoPoint, RouteVertex, TrackPoint } from "@/core/geo/geo-point";
import { getDistanceKm } from "@/core/geo/great-circle";
import { findSignificantIndices } from "@/core/geo/simplify-track";
import { runStepsSync, type Steps } from "@/core/steps";

const AIRPORT_RADIUS_KM = 10;
/** A segment longer than this is a gap in reception. */
const GAP_KM = 200;

export function isAtAirport(point: GeoPoint, airport: GeoPoint): boolean {
  return getDistanceKm(point, airport) <= AIRPORT_RADIUS_KM;
}

function toVertex({ lat, lon }: GeoPoint, isBridged: boolean): RouteVertex {
  return { lat, lon, altM: null, t: null, isBridged };
}

export function buildGreatCircleRoute(departure: GeoPoint, arrival: GeoPoint): RouteVertex[] {
  return [toVertex(departure, false), toVertex(arrival, false)];
}

/** The observed points as vertices, with the gaps between them marked. */
function markTrackGaps(track: readonly TrackPoint[]): RouteVertex[] {
  return track.map(({ lat, lon, altM, t }, index) => ({
    lat,
    lon,
    altM,
    t,
    isBridged: index > 0 && getDistanceKm(track[index - 1], track[index]) > GAP_KM,
  }));
}

/** The route of a non-empty `track`, extended to each airport that it does not reach. */
export function buildTrackedRoute(
  track: readonly TrackPoint[],
  departure: GeoPoint,
  arrival: GeoPoint,
): RouteVertex[] {
  const vertices = markTrackGaps(track);
  if (!isAtAirport(track[0], departure)) {
    vertices[0].isBridged = true;
    vertices.unshift(toVertex(departure, false));
  }
  if (!isAtAirport(track[track.length - 1], arrival)) {
    vertices.push(toVertex(arrival, true));
  }
  return vertices;
}

/** For drawing only. Keeps both ends of every bridged segment. */
export function* simplifyRouteInSteps(
  vertices: readonly RouteVertex[],
  maxCount: number,
): Steps<RouteVertex[]> {
  if (vertices.length <= 2) return [...vertices];
  const gapIndices: number[] = [];
  vertices.forEach((vertex, index) => {
    if (vertex.isBridged) gapIndices.push(index - 1, index);
  });
  const indices = yield* findSignificantIndices(vertices, maxCount, gapIndices);
  return indices.map((index) => vertices[index]);
}

export function simplifyRoute(vertices: readonly RouteVertex[], maxCount: number): RouteVertex[] {
  return runStepsSync(simplifyRouteInSteps(vertices, maxCount));
}
