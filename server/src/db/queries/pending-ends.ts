import { eq, inArray, lte } from "drizzle-orm";

import type { Database } from "../client.ts";
import { type PendingEnd, pendingEnds } from "../schema.ts";

/** Does nothing when an end is already pending for the token. */
export async function insertPendingEnd(
  database: Database,
  pendingEnd: typeof pendingEnds.$inferInsert,
): Promise<void> {
  await database.insert(pendingEnds).values(pendingEnd).onConflictDoNothing();
}

/** Leases every due end in one statement, so that concurrent cycles never get the same one. */
export function claimDueEnds(database: Database, now: Date, leaseEnd: Date): Promise<PendingEnd[]> {
  const dueTokens = database
    .select({ token: pendingEnds.token })
    .from(pendingEnds)
    .where(lte(pendingEnds.dueAt, now))
    .for("update", { skipLocked: true });
  return database
    .update(pendingEnds)
    .set({ dueAt: leaseEnd })
    .where(inArray(pendingEnds.token, dueTokens))
    .returning();
}

export async function updatePendingEnd(
  database: Database,
  token: string,
  changes: Pick<PendingEnd, "failureCount" | "dueAt">,
): Promise<void> {
  await database.update(pendingEnds).set(changes).where(eq(pendingEnds.token, token));
}

export async function deletePendingEnd(database: Database, token: string): Promise<void> {
  await database.delete(pendingEnds).where(eq(pendingEnds.token, token));
}
