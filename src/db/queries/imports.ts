import type { Airport } from "@/core/airports/airport";
import type { Database } from "@/db/database";
import { airports, flights } from "@/db/schema/flights";

import type { FlightRecord } from "./flights";
import { encodeJson, insertJsonRows } from "./json-rows";

/** Inserts all of `records`, with those of `usedAirports` that are not stored yet, or nothing. */
export function insertImportedFlights(
  database: Database,
  records: readonly FlightRecord[],
  usedAirports: readonly Airport[],
): void {
  database.transaction((transaction) => {
    insertJsonRows(transaction, airports, encodeJson(usedAirports));
    insertJsonRows(transaction, flights, encodeJson(records));
  });
}
