import type { Flight } from "@/core/flights/flight";
import {
  findFlight,
  getFlightRoute,
  getFlightThumbnails,
  listFlights,
  type FlightRoute,
} from "@/core/flights/read-flights";

import { useLocalQuery } from "./use-local-query";

/** Every flight, newest first. */
export function useFlights(): Flight[] {
  return useLocalQuery(["flights"], ({ database }) => listFlights(database));
}

export function useFlight(flightId: string): Flight | null {
  return useLocalQuery(["flight", flightId], ({ database }) => findFlight(database, flightId));
}

export function useFlightRoute(flight: Flight): FlightRoute {
  return useLocalQuery(
    ["flight-route", flight.id, flight.depAirportId, flight.arrAirportId],
    ({ database }) => getFlightRoute(database, flight),
  );
}

export function useFlightThumbnails(): Record<string, string | null> {
  return useLocalQuery(["flight-thumbnails"], ({ database }) => getFlightThumbnails(database));
}
