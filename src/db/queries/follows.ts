import { and, eq, gte, isNotNull } from "drizzle-orm";

import type { Database } from "@/db/database";
import { flights } from "@/db/schema/flights";
import { liveFollows } from "@/db/schema/follows";

export type FollowRecord = typeof liveFollows.$inferSelect;

export function selectFollow(database: Database, flightId: string): FollowRecord | undefined {
  return database.select().from(liveFollows).where(eq(liveFollows.flightId, flightId)).get();
}

/** Does nothing if the flight was deleted, which can happen while a request is pending. */
export function upsertFollow(
  database: Database,
  flightId: string,
  changes: Partial<FollowRecord>,
): void {
  const flight = database
    .select({ id: flights.id })
    .from(flights)
    .where(eq(flights.id, flightId))
    .get();
  if (!flight) return;
  database
    .insert(liveFollows)
    .values({ flightId, ...changes })
    .onConflictDoUpdate({ target: liveFollows.flightId, set: changes })
    .run();
}

/** Lets a follow that the user stopped start by itself again. */
export function clearFollowStop(database: Database, flightId: string): void {
  database
    .update(liveFollows)
    .set({ state: "waiting" })
    .where(and(eq(liveFollows.flightId, flightId), eq(liveFollows.state, "stopped")))
    .run();
}

/** The first `maxCount` flights with a departure time on or after `date`, earliest first. */
export function selectScheduledFlightIds(
  database: Database,
  date: string,
  maxCount: number,
): string[] {
  return database
    .select({ id: flights.id })
    .from(flights)
    .where(and(gte(flights.date, date), isNotNull(flights.schedDep)))
    .orderBy(flights.schedDep)
    .limit(maxCount)
    .all()
    .map((row) => row.id);
}
