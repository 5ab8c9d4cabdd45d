import { deleteExpiredCacheRows } from "../db/queries/cache.ts";
import { deleteUnfollowedLegs } from "../db/queries/followed-legs.ts";
import { deleteClientUsageBefore } from "../db/queries/provider-usage.ts";
import type { Dependencies } from "../dependencies.ts";
import { formatDate, MINUTE_MS } from "./time.ts";

/** Protects a leg whose first follow is being saved during the purge. */
const FOLLOW_GRACE_MS = MINUTE_MS;

export async function purgeExpiredData({ database, getNow }: Dependencies): Promise<void> {
  await deleteExpiredCacheRows(database, new Date(getNow()));
  await deleteUnfollowedLegs(database, new Date(getNow() - FOLLOW_GRACE_MS));
  await deleteClientUsageBefore(database, formatDate(getNow(), "UTC"));
}
