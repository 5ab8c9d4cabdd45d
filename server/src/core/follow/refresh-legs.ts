import pMap from "p-map";

import type { FollowedLeg } from "../../db/schema.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getExpectedDepartureMs, hasReportedLanding } from "../leg-times.ts";
import type { LegFinder } from "../lookup/leg-finder.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time.ts";
import type { LivePosition } from "../types.ts";
import {
  getFlightStatus,
  getFollowStartMs,
  hasObservedLanding,
  isParkedAt,
} from "./flight-status.ts";

/** Bounds a cycle at the provider's lowest rate of one call a second. The stalest legs go first. */
const MAX_REFRESH_COUNT = 40;
/** Leaves room in the provider's queue for people who are waiting for a lookup. */
const REFRESH_CONCURRENCY = 2;

/** Each refresh is a paid call, so it is frequent only near departure and arrival. */
export function getNextRefreshMs(followedLeg: FollowedLeg): number {
  const refreshedAtMs = followedLeg.refreshedAt.getTime();
  const followStartMs = getFollowStartMs(followedLeg.leg);
  // Stored provider data must stay under 7 days old.
  if (refreshedAtMs < followStartMs - DAY_MS) {
    return Math.min(refreshedAtMs + 5 * DAY_MS, followStartMs - DAY_MS);
  }
  if (refreshedAtMs < followStartMs) return followStartMs;
  const { phase, remainingMin } = getFlightStatus(followedLeg, refreshedAtMs);
  const isCruising = followedLeg.leg.actualDep && phase === "airborne" && remainingMin > 90;
  return refreshedAtMs + (isCruising ? HOUR_MS : 10 * MINUTE_MS);
}

/** Takes delays, cancellations and aircraft changes from the provider. A failure keeps old data. */
export async function refreshSchedules(
  { logger, getNow }: Dependencies,
  legFinder: LegFinder,
  followedLegs: FollowedLeg[],
): Promise<FollowedLeg[]> {
  const nowMs = getNow();
  const dueLegs = new Set(
    followedLegs
      .filter((row) => !hasReportedLanding(row.leg) && getNextRefreshMs(row) <= nowMs)
      .toSorted((a, b) => a.refreshedAt.getTime() - b.refreshedAt.getTime())
      .slice(0, MAX_REFRESH_COUNT),
  );

  async function refreshSchedule(followedLeg: FollowedLeg): Promise<FollowedLeg> {
    if (!dueLegs.has(followedLeg)) return followedLeg;
    const refreshedAt = new Date(nowMs);
    try {
      const { leg } = await legFinder.getLeg(followedLeg.lookupId);
      // The airport operator's legs, and some of the provider's, identify no aircraft.
      const { aircraftHex, callsign } = leg.aircraftHex ? leg : followedLeg.leg;
      return { ...followedLeg, leg: { ...leg, aircraftHex, callsign }, refreshedAt };
    } catch (error) {
      logger.warn({ err: error }, "Could not refresh a followed leg");
      return { ...followedLeg, refreshedAt };
    }
  }
  return pMap(followedLegs, refreshSchedule, { concurrency: REFRESH_CONCURRENCY });
}

function isTrackable(followedLeg: FollowedLeg, nowMs: number): boolean {
  const { leg } = followedLeg;
  const hasLanded = hasReportedLanding(leg) || hasObservedLanding(followedLeg);
  return nowMs >= getFollowStartMs(leg) && leg.status !== "cancelled" && !hasLanded;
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
    // A wrong upstream clock must not keep a position live or postpone the arrival.
    const timeMs = Math.min(position.timeMs, getNow());
    return { ...followedLeg, lastPosition: { ...position, timeMs } };
  });
}
