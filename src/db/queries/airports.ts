import { inArray } from "drizzle-orm";

import type { Airport } from "@/core/airports/airport";
import type { Database } from "@/db/database";
import { airports } from "@/db/schema/flights";

/** Copies the airports that are not stored yet. */
export function insertAirports(database: Database, newAirports: readonly Airport[]): void {
  for (const airport of newAirports) {
    database.insert(airports).values(airport).onConflictDoNothing().run();
  }
}

export function selectAllAirports(database: Database): Airport[] {
  return database.select().from(airports).all();
}

export function selectAirports(database: Database, airportIds: string[]): Airport[] {
  return database.select().from(airports).where(inArray(airports.id, airportIds)).all();
}
