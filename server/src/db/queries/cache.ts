import { and, eq, gt, lte, sql } from "drizzle-orm";

import type { FlightQuery } from "../../core/lookup-id.ts";
import type { LookupResult } from "../../core/types.ts";
import type { PathPoint } from "../../schemas/path.ts";
import type { Database } from "../client.ts";
import { cachedLookups, cachedPaths } from "../schema.ts";

/** Builds the statement once: this is the server's most frequent query. */
export function prepareCachedLookupSelect(
  database: Database,
): (query: FlightQuery, now: Date) => Promise<LookupResult | undefined> {
  const statement = database
    .select({ result: cachedLookups.result })
    .from(cachedLookups)
    .where(
      and(
        eq(cachedLookups.flightNumber, sql.placeholder("flightNumber")),
        eq(cachedLookups.date, sql.placeholder("date")),
        gt(cachedLookups.expiresAt, sql.placeholder("now")),
      ),
    )
    .prepare("select_cached_lookup");
  return async (query, now) => (await statement.execute({ ...query, now })).at(0)?.result;
}

export async function upsertCachedLookup(
  database: Database,
  row: typeof cachedLookups.$inferInsert,
): Promise<void> {
  await database
    .insert(cachedLookups)
    .values(row)
    .onConflictDoUpdate({ target: [cachedLookups.flightNumber, cachedLookups.date], set: row });
}

export async function selectCachedPath(
  database: Database,
  lookupId: string,
  now: Date,
): Promise<PathPoint[] | undefined> {
  const rows = await database
    .select({ points: cachedPaths.points })
    .from(cachedPaths)
    .where(and(eq(cachedPaths.lookupId, lookupId), gt(cachedPaths.expiresAt, now)));
  return rows.at(0)?.points;
}

export async function upsertCachedPath(
  database: Database,
  row: typeof cachedPaths.$inferInsert,
): Promise<void> {
  await database
    .insert(cachedPaths)
    .values(row)
    .onConflictDoUpdate({ target: cachedPaths.lookupId, set: row });
}

export async function deleteExpiredCacheRows(database: Database, now: Date): Promise<void> {
  await database.delete(cachedLookups).where(lte(cachedLookups.expiresAt, now));
  await database.delete(cachedPaths).where(lte(cachedPaths.expiresAt, now));
}
