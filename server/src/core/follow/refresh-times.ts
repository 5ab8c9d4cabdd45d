import type { FollowedLeg, StoredLeg } from "../../db/schema.ts";
import { parseLookupId } from "../lookup-id.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time.ts";
import type { TimeRange } from "../types.ts";
import { getFlightStatus, getFollowStartMs } from "./flight-status.ts";

const DISTANT_REFRESH_INTERVAL_MS = 5 * DAY_MS;
const DISTANT_RETRY_INTERVAL_MS = 6 * HOUR_MS;
/** Leaves half a day of margin under the provider's 7-day limit on storing its data. */
const MAX_DATA_AGE_MS = 6.5 * DAY_MS;

export function hasData(storedLeg: StoredLeg): storedLeg is FollowedLeg {
  return storedLeg.leg !== null;
}

export function getDataExpiryMs({ fetchedAt }: StoredLeg): number {
  return fetchedAt.getTime() + MAX_DATA_AGE_MS;
}

export function dropExpiredData(storedLeg: StoredLeg, nowMs: number): StoredLeg {
  const isExpired = nowMs >= getDataExpiryMs(storedLeg);
  return isExpired ? { ...storedLeg, leg: null, lastPosition: null } : storedLeg;
}

/** Covers the local date of `lookupId` from UTC+14 to UTC−12, and the hour before it. */
export function getDepartureRange(lookupId: string): TimeRange {
  const query = parseLookupId(lookupId);
  if (!query) throw new Error("A followed leg has a malformed lookupId");
  const dateMs = Date.parse(query.date);
  return { startMs: dateMs - 15 * HOUR_MS, endMs: dateMs + 36 * HOUR_MS };
}

/** Each refresh is a paid call, so it is frequent only near departure and arrival. */
export function getNextRefreshMs(storedLeg: StoredLeg): number {
  const refreshedAtMs = storedLeg.refreshedAt.getTime();
  if (!hasData(storedLeg)) {
    const { startMs } = getDepartureRange(storedLeg.lookupId);
    if (refreshedAtMs >= startMs) return refreshedAtMs + HOUR_MS;
    return Math.min(refreshedAtMs + DAY_MS, startMs);
  }

  const followStartMs = getFollowStartMs(storedLeg.leg);
  if (refreshedAtMs < followStartMs - DAY_MS) {
    const dueMs = Math.max(
      storedLeg.fetchedAt.getTime() + DISTANT_REFRESH_INTERVAL_MS,
      refreshedAtMs + DISTANT_RETRY_INTERVAL_MS,
    );
    return Math.min(dueMs, followStartMs - DAY_MS);
  }
  if (refreshedAtMs < followStartMs) return followStartMs;
  const { phase, remainingMin } = getFlightStatus(storedLeg, refreshedAtMs);
  const isCruising = storedLeg.leg.actualDep && phase === "airborne" && remainingMin > 90;
  return refreshedAtMs + (isCruising ? HOUR_MS : 10 * MINUTE_MS);
}
