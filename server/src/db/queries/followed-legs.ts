import { and, eq, exists, inArray, lt, lte, not, type SQL } from "drizzle-orm";

import type { Database } from "../client.ts";
import { followedLegs, follows, type StoredLeg } from "../schema.ts";

function hasFollows(database: Database): SQL {
  return exists(database.select().from(follows).where(eq(follows.lookupId, followedLegs.lookupId)));
}

export async function selectFollowedLeg(
  database: Database,
  lookupId: string,
): Promise<StoredLeg | undefined> {
  const rows = await database
    .select()
    .from(followedLegs)
    .where(eq(followedLegs.lookupId, lookupId));
  return rows.at(0);
}

/** Leases every due leg in one statement, so that concurrent cycles never get the same one. */
export function claimDueLegs(database: Database, now: Date, leaseEnd: Date): Promise<StoredLeg[]> {
  const dueLookupIds = database
    .select({ lookupId: followedLegs.lookupId })
    .from(followedLegs)
    .where(and(lte(followedLegs.nextCycleAt, now), hasFollows(database)))
    .for("no key update", { skipLocked: true });
  return database
    .update(followedLegs)
    .set({ nextCycleAt: leaseEnd })
    .where(inArray(followedLegs.lookupId, dueLookupIds))
    .returning();
}

export async function releaseLeg(
  database: Database,
  { lookupId, leg, lastPosition, fetchedAt, refreshedAt }: StoredLeg,
  nextCycleAt: Date,
): Promise<void> {
  await database
    .update(followedLegs)
    .set({ leg, lastPosition, fetchedAt, refreshedAt, nextCycleAt })
    .where(eq(followedLegs.lookupId, lookupId));
}

export async function deleteUnfollowedLegs(
  database: Database,
  followedBefore: Date,
): Promise<void> {
  await database
    .delete(followedLegs)
    .where(and(lt(followedLegs.lastFollowedAt, followedBefore), not(hasFollows(database))));
}
