import { listFlights } from "@/core/flights/read-flights";
import { buildFlightRecord, getInputAirports } from "@/core/flights/save-flight";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { insertImportedFlights } from "@/db/queries/imports";
import type { Services } from "@/services/services";

import { findDuplicates } from "./match-flights";
import type { FlightLog, LoggedFlight } from "./parse-flight-log";

export interface ImportPreview {
  newFlights: LoggedFlight[];
  duplicateFlights: LoggedFlight[];
}

export function previewImport(database: Database, { flights }: FlightLog): ImportPreview {
  const duplicates = findDuplicates(flights, listFlights(database));
  return {
    newFlights: flights.filter((flight) => !duplicates.has(flight)),
    duplicateFlights: flights.filter((flight) => duplicates.has(flight)),
  };
}

/** Saves the flights of `log` that are not stored yet, all or none. Returns their count. */
export function importFlights(
  { database, clock, createId }: Pick<Services, "database" | "clock" | "createId">,
  log: FlightLog,
): number {
  const { newFlights } = previewImport(database, log);
  const createdAt = toIsoInstant(clock.now());
  const records = newFlights.map((flight) => buildFlightRecord(flight, createId(), createdAt));
  const airportsById = new Map(
    newFlights.flatMap(getInputAirports).map((airport) => [airport.id, airport]),
  );
  insertImportedFlights(database, records, [...airportsById.values()]);
  return records.length;
}
