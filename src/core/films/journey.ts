import { getDepartureInstant, getFlightPhase, type Flight } from "@/core/flights/flight";

import { MAX_FILM_FLIGHT_COUNT, type FilmLengthSec } from "./timeline/film-input";

export const MIN_JOURNEY_FLIGHT_COUNT = 2;

export function listPastFlights(flights: readonly Flight[], now: number): Flight[] {
  return flights.filter((flight) => getFlightPhase(flight, now) === "past");
}

/** An instant where there is one, because local dates run backwards across the date line. */
function getSortTime(flight: Flight): number {
  return Date.parse(getDepartureInstant(flight) ?? flight.date);
}

/** Flights that cannot be told apart keep their order. */
export function sortChronologically(flights: readonly Flight[]): Flight[] {
  return [...flights].sort((a, b) => getSortTime(a) - getSortTime(b));
}

export function isChronological(legs: readonly Flight[]): boolean {
  return sortChronologically(legs).every((flight, index) => flight === legs[index]);
}

/** The flights of `flightIds` in that order, without unknown ids, up to the limit of a journey. */
export function findJourneyLegs(
  flights: readonly Flight[],
  flightIds: readonly string[],
): Flight[] {
  const flightsById = new Map(flights.map((flight) => [flight.id, flight]));
  return flightIds
    .map((flightId) => flightsById.get(flightId))
    .filter((flight) => flight !== undefined)
    .slice(0, MAX_FILM_FLIGHT_COUNT);
}

/** Removes `flight`, or adds it: by date, unless the user has changed the order, and then last. */
export function toggleJourneyLeg(legs: readonly Flight[], flight: Flight): readonly Flight[] {
  if (legs.some((leg) => leg.id === flight.id)) return legs.filter((leg) => leg.id !== flight.id);
  if (legs.length >= MAX_FILM_FLIGHT_COUNT) return legs;
  return isChronological(legs) ? sortChronologically([...legs, flight]) : [...legs, flight];
}

/** The shortest length that gives each flight enough time for the camera to follow it. */
export function getDefaultFilmLengthSec(flightCount: number): FilmLengthSec {
  if (flightCount <= 3) return 15;
  return flightCount <= 8 ? 30 : 60;
}
