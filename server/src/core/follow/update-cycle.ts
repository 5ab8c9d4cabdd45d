import pMap from "p-map";

import { claimDueLegs, releaseLeg } from "../../db/queries/followed-legs.ts";
import {
  deleteFollowsOfLeg,
  selectFollowsOfLeg,
  selectLegsOfFollowers,
} from "../../db/queries/follows.ts";
import type { FollowedLeg, StoredLeg } from "../../db/schema.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { createLegFinder } from "../lookup/leg-finder.ts";
import { MINUTE_MS, SECOND_MS } from "../time.ts";
import { createActivityProps } from "./activity-props.ts";
import { getFlightStatus, getFollowStartMs, hasFlightEnded } from "./flight-status.ts";
import { deliverDueEnds } from "./pending-ends.ts";
import { endActivity, pushActivity } from "./push-activity.ts";
import { refreshPositions, refreshSchedules } from "./refresh-legs.ts";
import { getDataExpiryMs, getDepartureRange, getNextRefreshMs, hasData } from "./refresh-times.ts";

/** Longer than any cycle. After a crash, another instance takes the legs over when it ends. */
const LEASE_DURATION_MS = 5 * MINUTE_MS;
/** Cycles begin about a minute apart, and a leg must be due again at the next one. */
const MIN_CYCLE_INTERVAL_MS = 20 * SECOND_MS;
/** Refreshes stop at this share of the daily budget. The rest is kept for lookups. */
const REFRESH_BUDGET_FRACTION = 0.7;
const LEG_CONCURRENCY = 8;
const FOLLOW_CONCURRENCY = 25;

/** The installs whose next flight is ready to replace `leg` on the Lock Screen. */
async function findConnectingInstallIds(
  { database, getNow }: Dependencies,
  leg: Leg,
): Promise<Set<string>> {
  const rows = (await selectLegsOfFollowers(database, leg.lookupId)).filter(
    ({ leg: nextLeg }) =>
      nextLeg !== null &&
      nextLeg.schedDep > leg.schedDep &&
      nextLeg.status !== "cancelled" &&
      getFollowStartMs(nextLeg) <= getNow(),
  );
  return new Set(rows.map((row) => row.installId));
}

async function notifyFollowers(
  dependencies: Dependencies,
  followedLeg: FollowedLeg,
): Promise<void> {
  const { leg, lookupId } = followedLeg;
  const nowMs = dependencies.getNow();
  const status = getFlightStatus(followedLeg, nowMs);
  const props = createActivityProps(followedLeg, status);
  const context = { props, followStartMs: getFollowStartMs(leg), nowMs };
  const hasEnded = hasFlightEnded(status, nowMs);
  const connectingInstallIds =
    status.phase === "landed" ? await findConnectingInstallIds(dependencies, leg) : new Set();

  await pMap(
    await selectFollowsOfLeg(dependencies.database, lookupId),
    (follow) =>
      hasEnded || connectingInstallIds.has(follow.installId)
        ? endActivity(dependencies, follow, context)
        : pushActivity(dependencies, follow, context),
    { concurrency: FOLLOW_CONCURRENCY },
  );
}

async function updateLeg(dependencies: Dependencies, followedLeg: FollowedLeg): Promise<void> {
  await notifyFollowers(dependencies, followedLeg);
  const dueMs = Math.min(
    getFollowStartMs(followedLeg.leg),
    getNextRefreshMs(followedLeg),
    getDataExpiryMs(followedLeg),
  );
  const nextCycleMs = Math.max(dueMs, dependencies.getNow() + MIN_CYCLE_INTERVAL_MS);
  await releaseLeg(dependencies.database, followedLeg, new Date(nextCycleMs));
}

/** A leg whose data has expired keeps its follows, in case a refresh succeeds before departure. */
async function updateLegWithoutData(
  { database, getNow }: Dependencies,
  storedLeg: StoredLeg,
): Promise<void> {
  const { lookupId } = storedLeg;
  if (getNow() >= getDepartureRange(lookupId).endMs) await deleteFollowsOfLeg(database, lookupId);
  await releaseLeg(database, storedLeg, new Date(getNextRefreshMs(storedLeg)));
}

/** Returns the function that runs one update cycle over all followed legs that are due. */
export function createFollowUpdater(dependencies: Dependencies): () => Promise<void> {
  const { database, logger, settings, getNow } = dependencies;
  const refreshCallLimit = Math.ceil(settings.dailyProviderCallLimit * REFRESH_BUDGET_FRACTION);
  const legFinder = createLegFinder(dependencies, refreshCallLimit);

  return async () => {
    const leaseEnd = new Date(getNow() + LEASE_DURATION_MS);
    const claimedLegs = await claimDueLegs(database, new Date(getNow()), leaseEnd);
    const refreshedLegs = await refreshSchedules(dependencies, legFinder, claimedLegs);
    const trackedLegs = await refreshPositions(dependencies, refreshedLegs.filter(hasData));
    const legsWithoutData = refreshedLegs.filter((row) => !hasData(row));
    await pMap(
      [...trackedLegs, ...legsWithoutData],
      async (row) => {
        try {
          if (hasData(row)) await updateLeg(dependencies, row);
          else await updateLegWithoutData(dependencies, row);
        } catch (error) {
          logger.error({ err: error }, "Could not update a followed leg");
        }
      },
      { concurrency: LEG_CONCURRENCY },
    );
    await deliverDueEnds(dependencies, new Date(getNow() + LEASE_DURATION_MS));
  };
}
