import type { Airport } from "@/core/airports/airport";
import { getDistanceKm } from "@/core/geo/great-circle";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { insertAirports } from "@/db/queries/airports";
import {
  insertFlight,
  selectFlightsByRoute,
  updateFlightRecord,
  type FlightRecord,
} from "@/db/queries/flights";
import { clearFollowStop } from "@/db/queries/follows";
import { deletePublicPath, hasPublicPath } from "@/db/queries/public-paths";
import { runInTransaction } from "@/db/queries/transaction";
import type { Services } from "@/services/services";

import { getDurationMin, type Flight, type FlightInput } from "./flight";
import { getFlight } from "./read-flights";
import { refreshFlightRoute } from "./refresh-route";

export function getInputAirports(input: FlightInput): Airport[] {
  return [input.departureAirport, input.arrivalAirport, input.plannedArrivalAirport].filter(
    (airport) => airport !== null,
  );
}

/** The row of a new flight, with a great-circle route. */
export function buildFlightRecord(input: FlightInput, id: string, createdAt: string): FlightRecord {
  const { departureAirport, arrivalAirport } = input;
  return {
    id,
    createdAt,
    flightNumber: input.flightNumber,
    airline: input.airline,
    date: input.date,
    depAirportId: departureAirport.id,
    arrAirportId: arrivalAirport.id,
    plannedArrAirportId: input.plannedArrivalAirport?.id ?? null,
    depIcao: departureAirport.icao,
    arrIcao: arrivalAirport.icao,
    schedDep: input.schedDep,
    schedArr: input.schedArr,
    actualDep: input.actualDep,
    actualArr: input.actualArr,
    aircraftType: input.aircraftType,
    aircraftModelId: null,
    routeSource: departureAirport.id === arrivalAirport.id ? "none" : "greatCircle",
    routeOutline: null,
    distanceKm: getDistanceKm(departureAirport, arrivalAirport),
    durationMin: getDurationMin(input) ?? input.durationMin ?? null,
    lookupId: input.lookupId,
    hasUsedRegistration: false,
  };
}

/** Returns the new flight's id. */
export function createFlight(
  { database, clock, createId }: Pick<Services, "database" | "clock" | "createId">,
  input: FlightInput,
): string {
  const record = buildFlightRecord(input, createId(), toIsoInstant(clock.now()));
  runInTransaction(database, (transaction) => {
    insertAirports(transaction, getInputAirports(input));
    insertFlight(transaction, record);
  });
  return record.id;
}

/** Whether another flight has the same number, date and airports. */
export function hasDuplicateFlight(
  database: Database,
  input: FlightInput,
  excludedFlightId?: string,
): boolean {
  return selectFlightsByRoute(database, {
    date: input.date,
    depAirportId: input.departureAirport.id,
    arrAirportId: input.arrivalAirport.id,
  }).some((record) => record.id !== excludedFlightId && record.flightNumber === input.flightNumber);
}

export function isSameLeg(
  flight: Flight,
  input: Pick<FlightInput, "date" | "departureAirport" | "arrivalAirport">,
): boolean {
  return (
    flight.date === input.date &&
    flight.depAirportId === input.departureAirport.id &&
    flight.arrAirportId === input.arrivalAirport.id
  );
}

export function willDropPublicPath(
  database: Database,
  flight: Flight,
  input: FlightInput,
): boolean {
  return !isSameLeg(flight, input) && hasPublicPath(database, flight.id);
}

/** Drops the public path if the date or an airport changed. Recordings always stay. */
export function updateFlight(database: Database, flightId: string, input: FlightInput): void {
  const flight = getFlight(database, flightId);
  const { routeSource, routeOutline, distanceKm, ...changes } = buildFlightRecord(
    input,
    flight.id,
    flight.createdAt,
  );
  runInTransaction(database, (transaction) => {
    insertAirports(transaction, getInputAirports(input));
    updateFlightRecord(transaction, flightId, {
      ...changes,
      hasUsedRegistration: flight.hasUsedRegistration,
      // A new aircraft type selects its own model again.
      aircraftModelId: flight.aircraftType === input.aircraftType ? flight.aircraftModelId : null,
    });
    if (flight.date !== input.date) clearFollowStop(transaction, flightId);
    if (isSameLeg(flight, input)) return;
    deletePublicPath(transaction, flightId);
    refreshFlightRoute(transaction, flightId);
  });
}
