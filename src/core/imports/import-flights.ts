import type { Airport } from "@/core/airports/airport";
import { listFlights } from "@/core/flights/read-flights";
import { buildFlightRecord, getInputAirports } from "@/core/flights/save-flight";
import type { Steps } from "@/core/steps";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { splitIntoBatches } from "@/db/queries/batches";
import { encodeFlightPage, insertImportedFlights } from "@/db/queries/imports";
import type { Services } from "@/services/services";

import { findDuplicates } from "./match-flights";
import type { FlightLog, LoggedFlight } from "./parse-flight-log";

export interface ImportPreview {
  newFlights: LoggedFlight[];
  duplicateFlights: LoggedFlight[];
}

export function* previewImport(database: Database, { flights }: FlightLog): Steps<ImportPreview> {
  const storedFlights = listFlights(database);
  yield;
  const duplicates = findDuplicates(flights, storedFlights);
  return {
    newFlights: flights.filter((flight) => !duplicates.has(flight)),
    duplicateFlights: flights.filter((flight) => duplicates.has(flight)),
  };
}

/**
 * Saves the flights of `log` that are not stored yet, and returns their count. Only the last step
 * writes, in one transaction, so a failure or a cancellation leaves nothing behind.
 */
export function* importFlights(
  { database, clock, createId }: Pick<Services, "database" | "clock" | "createId">,
  log: FlightLog,
): Steps<number> {
  const { newFlights } = yield* previewImport(database, log);
  const createdAt = toIsoInstant(clock.now());
  const airportsById = new Map<string, Airport>();
  const pages: Uint8Array[] = [];
  const batches = splitIntoBatches(newFlights);
  for (const batch of batches) {
    yield pages.length / batches.length;
    pages.push(
      encodeFlightPage(batch.map((flight) => buildFlightRecord(flight, createId(), createdAt))),
    );
    for (const airport of batch.flatMap(getInputAirports)) airportsById.set(airport.id, airport);
  }
  yield;
  insertImportedFlights(database, pages, [...airportsById.values()]);
  return newFlights.length;
}
