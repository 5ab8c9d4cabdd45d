import type { Airport } from "@/core/airports/airport";
import { AppError } from "@/core/app-error";
import type { RouteVertex } from "@/core/geo/geo-point";
import type { Database } from "@/db/database";
import { selectAirports, selectAllAirports } from "@/db/queries/airports";
import { selectFlightRoute } from "@/db/queries/flight-routes";
import {
  selectAllFlights,
  selectFlight,
  selectFlightThumbnails,
  type FlightRecord,
} from "@/db/queries/flights";

import type { Flight, RouteSource } from "./flight";
import { buildGreatCircleRoute } from "./route";

export interface FlightRoute {
  /** What the vertices come from. Differs from the flight's `routeSource` for a very short track. */
  source: RouteSource;
  vertices: RouteVertex[];
}

function attachAirports(records: FlightRecord[], airports: Airport[]): Flight[] {
  const airportsById = Object.fromEntries(airports.map((airport) => [airport.id, airport]));
  return records.map((record) =>
    Object.assign(record, {
      departureAirport: airportsById[record.depAirportId],
      arrivalAirport: airportsById[record.arrAirportId],
      plannedArrivalAirport:
        record.plannedArrAirportId === null ? null : airportsById[record.plannedArrAirportId],
    }),
  );
}

/** Newest first. Reads no route points. */
export function listFlights(database: Database): Flight[] {
  return attachAirports(selectAllFlights(database), selectAllAirports(database));
}

export function findFlight(database: Database, flightId: string): Flight | null {
  const record = selectFlight(database, flightId);
  if (!record) return null;
  const airportIds = [record.depAirportId, record.arrAirportId, record.plannedArrAirportId];
  const airports = selectAirports(
    database,
    airportIds.filter((id) => id !== null),
  );
  return attachAirports([record], airports)[0];
}

/** Throws `flight_not_found`. */
export function getFlight(database: Database, flightId: string): Flight {
  const flight = findFlight(database, flightId);
  if (!flight) throw new AppError("flight_not_found", `No flight has id=${flightId}`);
  return flight;
}

/** The simplified route for one flight's globe and films. Reads no route points. */
export function getFlightRoute(database: Database, flight: Flight): FlightRoute {
  const storedRoute = selectFlightRoute(database, flight.id);
  if (storedRoute) return { source: storedRoute.source, vertices: storedRoute.vertices };
  return {
    source: flight.depAirportId === flight.arrAirportId ? "none" : "greatCircle",
    vertices: buildGreatCircleRoute(flight.departureAirport, flight.arrivalAirport),
  };
}

/** The coarse route for globes that show many flights. */
export function getRouteOutline(flight: Flight): RouteVertex[] {
  return (
    flight.routeOutline ?? buildGreatCircleRoute(flight.departureAirport, flight.arrivalAirport)
  );
}

/** The file path of each flight's newest film thumbnail, by flight id. */
export function getFlightThumbnails(database: Database): Record<string, string | null> {
  return Object.fromEntries(
    selectFlightThumbnails(database).map((row) => [row.flightId, row.thumbnailUri]),
  );
}
