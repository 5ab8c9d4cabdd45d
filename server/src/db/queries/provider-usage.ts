import { lt, sql } from "drizzle-orm";

import type { Database } from "../client.ts";
import { providerUsage } from "../schema.ts";

/** Counts one call, unless `utcDate` already has `maxCallCount`. Returns whether it counted. */
export async function reserveProviderCall(
  database: Database,
  utcDate: string,
  maxCallCount: number,
): Promise<boolean> {
  const rows = await database
    .insert(providerUsage)
    .values({ utcDate, callCount: 1 })
    .onConflictDoUpdate({
      target: providerUsage.utcDate,
      set: { callCount: sql`${providerUsage.callCount} + 1` },
      setWhere: lt(providerUsage.callCount, maxCallCount),
    })
    .returning();
  return rows.length > 0;
}
