import type { Database } from "@/db/database";
import { flights } from "@/db/schema/flights";

import { splitIntoBatches } from "./batches";
import type { FlightRecord } from "./flights";

export function insertFlights(database: Database, records: readonly FlightRecord[]): void {
  for (const batch of splitIntoBatches(records)) database.insert(flights).values(batch).run();
}
