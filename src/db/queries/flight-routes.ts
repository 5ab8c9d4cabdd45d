import { eq } from "drizzle-orm";

import type { Database } from "@/db/database";
import { flightRoutes } from "@/db/schema/flights";

export type FlightRouteRecord = typeof flightRoutes.$inferSelect;

export function selectFlightRoute(
  database: Database,
  flightId: string,
): FlightRouteRecord | undefined {
  return database.select().from(flightRoutes).where(eq(flightRoutes.flightId, flightId)).get();
}

export function upsertFlightRoute(database: Database, record: FlightRouteRecord): void {
  database
    .insert(flightRoutes)
    .values(record)
    .onConflictDoUpdate({ target: flightRoutes.flightId, set: record })
    .run();
}

export function deleteFlightRoute(database: Database, flightId: string): void {
  database.delete(flightRoutes).where(eq(flightRoutes.flightId, flightId)).run();
}
