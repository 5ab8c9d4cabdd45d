import { simplifyRoute } from "@/core/flights/route";
import type { GeoPoint, RouteVertex } from "@/core/geo/geo-point";
import { getDestinationPoint, getPathLengthKm } from "@/core/geo/great-circle";
import { MINUTE_MS } from "@/core/time/durations";

import type { FilmFlight } from "./film-input";
import { createSeries, findSeriesIndex, sampleSeries } from "./series";

/** Also the limit for all legs of a film together, because every vertex is projected in every frame. */
export const MAX_VERTEX_COUNT = 400;

const MIN_ROUTE_KM = 1;
const CIRCUIT_RADIUS_KM = 110;
const CIRCUIT_VERTEX_COUNT = 49;

/** The flight's route with at most `MAX_VERTEX_COUNT` vertices, or null if it is shorter than `MIN_ROUTE_KM`. */
export function getKnownRoute({ route }: FilmFlight): RouteVertex[] | null {
  const vertices = limitVertexCount(route, MAX_VERTEX_COUNT);
  return getPathLengthKm(vertices) >= MIN_ROUTE_KM ? vertices : null;
}

export function limitVertexCount(route: readonly RouteVertex[], maxCount: number): RouteVertex[] {
  return route.length > maxCount ? simplifyRoute(route, maxCount) : [...route];
}

/** A symbolic route from `airport` back to it, dashed like every segment that was not observed. */
export function createCircuitRoute(airport: GeoPoint): RouteVertex[] {
  const center = getDestinationPoint(airport, 0, CIRCUIT_RADIUS_KM);
  return createSeries(CIRCUIT_VERTEX_COUNT, (index) => ({
    ...getDestinationPoint(
      center,
      180 + (360 * index) / (CIRCUIT_VERTEX_COUNT - 1),
      CIRCUIT_RADIUS_KM,
    ),
    altM: null,
    t: null,
    isBridged: true,
  }));
}

/**
 * The epoch milliseconds at each of `routeFractions`, from the track's timestamps where it has them
 * and otherwise from the flight's times. `vertexFractions` locates the vertices of `route`.
 */
export function getRouteTimes(
  flight: FilmFlight,
  route: readonly RouteVertex[],
  vertexFractions: readonly number[],
  routeFractions: readonly number[],
): number[] | null {
  const fractions: number[] = [];
  const times: number[] = [];
  route.forEach((vertex, index) => {
    const scheduled =
      index === 0 ? flight.departureTime : index === route.length - 1 ? flight.arrivalTime : null;
    const time = vertex.t ?? scheduled;
    if (time === null) return;
    fractions.push(vertexFractions[index]);
    times.push(Math.max(time, times.at(-1) ?? time));
  });
  if (times.length === 1 && flight.departureTime !== null) {
    fractions.push(1);
    times.push(times[0] + (flight.durationMin ?? 0) * MINUTE_MS);
  }
  if (times.length < 2) return null;
  return routeFractions.map((fraction) =>
    sampleSeries(times, findSeriesIndex(fractions, fraction)),
  );
}
