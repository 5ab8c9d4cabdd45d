import { and, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import type { Client, FollowKey } from "../../core/types.ts";
import { type Database, runExclusively } from "../client.ts";
import { type Follow, type FollowedLeg, followedLegs, follows, type StoredLeg } from "../schema.ts";

export type FollowChanges = Partial<Omit<Follow, keyof FollowKey | "lookupId">>;

function matchesKey({ installId, flightId }: FollowKey): SQL | undefined {
  return and(eq(follows.installId, installId), eq(follows.flightId, flightId));
}

export interface FollowUpsert {
  key: FollowKey;
  followedLeg: FollowedLeg;
  maxFollowCount: number;
  getChanges(existingFollow: Follow | undefined): FollowChanges;
}

/** Returns false, and writes nothing, when a new follow would exceed `maxFollowCount`. */
export function upsertFollow(database: Database, upsert: FollowUpsert): Promise<boolean> {
  const { key, followedLeg, maxFollowCount, getChanges } = upsert;
  return runExclusively(database, key.installId, async (transaction) => {
    const [existingFollow] = await transaction.select().from(follows).where(matchesKey(key));
    const followCount = await transaction.$count(follows, eq(follows.installId, key.installId));
    if (!existingFollow && followCount >= maxFollowCount) return false;

    const { lookupId, lastFollowedAt } = followedLeg;
    await transaction
      .insert(followedLegs)
      .values(followedLeg)
      .onConflictDoUpdate({ target: followedLegs.lookupId, set: { lastFollowedAt } });
    await transaction
      .update(followedLegs)
      .set(followedLeg)
      .where(and(eq(followedLegs.lookupId, lookupId), isNull(followedLegs.leg)));
    const changes = { lookupId, ...getChanges(existingFollow) };
    await transaction
      .insert(follows)
      .values({ ...key, ...changes })
      .onConflictDoUpdate({ target: [follows.installId, follows.flightId], set: changes });
    return true;
  });
}

export async function selectLegOfFollow(
  database: Database,
  key: FollowKey,
): Promise<StoredLeg | undefined> {
  const rows = await database
    .select({ followedLeg: followedLegs })
    .from(follows)
    .innerJoin(followedLegs, eq(followedLegs.lookupId, follows.lookupId))
    .where(matchesKey(key));
  return rows.at(0)?.followedLeg;
}

export function selectFollowsOfLeg(database: Database, lookupId: string): Promise<Follow[]> {
  return database.select().from(follows).where(eq(follows.lookupId, lookupId));
}

export function selectClientsOfLeg(database: Database, lookupId: string): Promise<Client[]> {
  return database
    .select({ installId: follows.installId, addressBucket: follows.addressBucket })
    .from(follows)
    .where(eq(follows.lookupId, lookupId));
}

/** Every leg that is followed by an install that also follows `lookupId`. */
export function selectLegsOfFollowers(
  database: Database,
  lookupId: string,
): Promise<{ installId: string; leg: StoredLeg["leg"] }[]> {
  const installIds = database
    .select({ installId: follows.installId })
    .from(follows)
    .where(eq(follows.lookupId, lookupId));
  return database
    .select({ installId: follows.installId, leg: followedLegs.leg })
    .from(follows)
    .innerJoin(followedLegs, eq(followedLegs.lookupId, follows.lookupId))
    .where(inArray(follows.installId, installIds));
}

export async function updateFollow(
  database: Database,
  key: FollowKey,
  changes: FollowChanges,
): Promise<void> {
  await database.update(follows).set(changes).where(matchesKey(key));
}

/** Keeps a token that the app has posted since `token` was read. */
export async function clearToken(database: Database, key: FollowKey, token: string): Promise<void> {
  await database
    .update(follows)
    .set({
      startToken: sql`nullif(${follows.startToken}, ${token})`,
      updateToken: sql`nullif(${follows.updateToken}, ${token})`,
    })
    .where(matchesKey(key));
}

export async function deleteFollowsOfLeg(database: Database, lookupId: string): Promise<void> {
  await database.delete(follows).where(eq(follows.lookupId, lookupId));
}

/** With `lookupId`, keeps a follow that the app has since moved to another leg. */
export async function deleteFollow(
  database: Database,
  key: FollowKey,
  lookupId?: string,
): Promise<void> {
  await database
    .delete(follows)
    .where(and(matchesKey(key), lookupId ? eq(follows.lookupId, lookupId) : undefined));
}
