import { simplifyRoute } from "@/core/flights/route";
import type { RouteVertex } from "@/core/geo/geo-point";
import { getDestinationPoint, getPathLengthKm } from "@/core/geo/great-circle";
import { MINUTE_MS } from "@/core/time/durations";

import type { FilmFlight } from "./film-input";
import { createSeries, findSeriesIndex, sampleSeries } from "./series";

const MIN_ROUTE_KM = 1;
const CIRCUIT_RADIUS_KM = 110;
const CIRCUIT_VERTEX_COUNT = 49;

export function hasKnownRoute(flight: FilmFlight): boolean {
  return getPathLengthKm(flight.route) >= MIN_ROUTE_KM;
}

/**
 * The route to draw, with at most `maxCount` vertices. A flight without one gets a circuit from its
 * airport, dashed like every segment that was not observed.
 */
export function getLegRoute(flight: FilmFlight, maxCount: number): RouteVertex[] {
  if (hasKnownRoute(flight)) {
    return flight.route.length > maxCount
      ? simplifyRoute(flight.route, maxCount)
      : [...flight.route];
  }
  const center = getDestinationPoint(flight.departureAirport, 0, CIRCUIT_RADIUS_KM);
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
