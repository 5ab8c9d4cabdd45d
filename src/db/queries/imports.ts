import type { Airport } from "@/core/airports/airport";
import type { Database } from "@/db/database";
import { airports, flights } from "@/db/schema/flights";

import type { FlightRecord } from "./flights";
import { encodeJsonRows, insertJsonRows } from "./json-rows";

export function encodeFlightPage(records: readonly FlightRecord[]): Uint8Array {
  return encodeJsonRows(flights, records);
}

/** Inserts all `flightPages`, with those of `usedAirports` that are not stored yet, or nothing. */
export function insertImportedFlights(
  database: Database,
  flightPages: readonly Uint8Array[],
  usedAirports: readonly Airport[],
): void {
  database.transaction((transaction) => {
    insertJsonRows(transaction, airports, encodeJsonRows(airports, usedAirports));
    for (const page of flightPages) insertJsonRows(transaction, flights, page);
  });
}
