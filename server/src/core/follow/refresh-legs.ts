import pMap from "p-map";

import { selectClientsOfLeg } from "../../db/queries/follows.ts";
import type { FollowedLeg, StoredLeg } from "../../db/schema.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getExpectedDepartureMs, hasReportedLanding } from "../leg-times.ts";
import type { LegFinder } from "../lookup/leg-finder.ts";
import { DAY_MS } from "../time.ts";
import type { LivePosition, TrackedLeg } from "../types.ts";
import {
  getFollowStartMs,
  hasObservedLanding,
  isParkedAt,
  isParkedAtDestination,
} from "./flight-status.ts";
import { dropExpiredData, getNextRefreshMs } from "./refresh-times.ts";

/** Bounds a cycle at the provider's lowest rate of one call a second. The stalest legs go first. */
const MAX_REFRESH_COUNT = 40;
/** Leaves room in the provider's queue for people who are waiting for a lookup. */
const REFRESH_CONCURRENCY = 2;
/** An aircraft reported earlier than this before the flight could outlast the 7-day limit. */
const AIRCRAFT_CARRYOVER_MS = 3 * DAY_MS;

/** The airport operator's legs, and some of the provider's, identify no aircraft. */
function keepKnownAircraft(leg: TrackedLeg, previous: StoredLeg): TrackedLeg {
  const isRecent = previous.fetchedAt.getTime() >= getFollowStartMs(leg) - AIRCRAFT_CARRYOVER_MS;
  if (leg.aircraftHex || !previous.leg || !isRecent) return leg;
  return { ...leg, aircraftHex: previous.leg.aircraftHex, callsign: previous.leg.callsign };
}

function isRefreshDue(storedLeg: StoredLeg, nowMs: number): boolean {
  if (storedLeg.leg && hasReportedLanding(storedLeg.leg)) return false;
  return getNextRefreshMs(storedLeg) <= nowMs;
}

/**
 * Takes delays, cancellations and aircraft changes from the provider. A failure keeps the old data
 * until it expires.
 */
export async function refreshSchedules(
  { database, logger, getNow }: Dependencies,
  legFinder: LegFinder,
  storedLegs: StoredLeg[],
): Promise<StoredLeg[]> {
  const nowMs = getNow();
  const dueLegs = new Set(
    storedLegs
      .filter((row) => isRefreshDue(row, nowMs))
      .toSorted((a, b) => a.refreshedAt.getTime() - b.refreshedAt.getTime())
      .slice(0, MAX_REFRESH_COUNT),
  );

  async function refreshSchedule(storedLeg: StoredLeg): Promise<StoredLeg> {
    if (!dueLegs.has(storedLeg)) return storedLeg;
    const { lookupId } = storedLeg;
    const now = new Date(nowMs);
    try {
      const followers = await selectClientsOfLeg(database, lookupId);
      const { leg } = await legFinder.getLeg(lookupId, followers);
      return {
        ...storedLeg,
        leg: keepKnownAircraft(leg, storedLeg),
        fetchedAt: now,
        refreshedAt: now,
      };
    } catch (error) {
      logger.warn({ err: error }, "Could not refresh a followed leg");
      return { ...storedLeg, refreshedAt: now };
    }
  }
  const refreshedLegs = await pMap(storedLegs, refreshSchedule, {
    concurrency: REFRESH_CONCURRENCY,
  });
  return refreshedLegs.map((row) => dropExpiredData(row, nowMs));
}

/** An aircraft that has landed at another airport is still polled, because it may continue. */
function isTrackable(followedLeg: FollowedLeg, nowMs: number): boolean {
  const { leg } = followedLeg;
  const hasArrived = hasReportedLanding(leg) || isParkedAtDestination(followedLeg);
  return nowMs >= getFollowStartMs(leg) && leg.status !== "cancelled" && !hasArrived;
}

/** The aircraft also flies the legs before and after this one, at times with the same callsign. */
function isPositionOfLeg(position: LivePosition, { leg, lastPosition }: FollowedLeg): boolean {
  if (position.timeMs <= (lastPosition?.timeMs ?? 0)) return false;
  const hasDeparted = leg.status === "airborne" || leg.status === "diverted";
  if (position.callsign === null || leg.callsign === null) return hasDeparted;
  if (position.callsign !== leg.callsign) return false;
  if (hasDeparted || lastPosition || isParkedAt(position, leg.departureAirport)) return true;
  return !position.isOnGround && position.timeMs >= getExpectedDepartureMs(leg);
}

/** Polls all aircraft together. Without a response, positions age into estimates. */
export async function refreshPositions(
  { adsbNetwork, logger, getNow }: Dependencies,
  followedLegs: FollowedLeg[],
): Promise<FollowedLeg[]> {
  const trackableLegs = new Set(followedLegs.filter((row) => isTrackable(row, getNow())));
  const aircraftHexes = new Set([...trackableLegs].flatMap(({ leg }) => leg.aircraftHex ?? []));
  let positions: Map<string, LivePosition>;
  try {
    positions = await adsbNetwork.fetchPositions([...aircraftHexes]);
  } catch (error) {
    logger.warn({ err: error }, "Could not fetch live positions");
    return followedLegs;
  }

  return followedLegs.map((followedLeg) => {
    const position = positions.get(followedLeg.leg.aircraftHex ?? "");
    if (!position || !trackableLegs.has(followedLeg) || !isPositionOfLeg(position, followedLeg)) {
      return followedLeg;
    }
    // The first position on the ground is the time of the landing.
    if (position.isOnGround && hasObservedLanding(followedLeg)) return followedLeg;
    // A wrong upstream clock must not keep a position live or postpone the arrival.
    const timeMs = Math.min(position.timeMs, getNow());
    const previous = followedLeg.lastPosition;
    const wasAirborne = previous !== null && (previous.wasAirborne || !previous.isOnGround);
    return { ...followedLeg, lastPosition: { ...position, timeMs, wasAirborne } };
  });
}
