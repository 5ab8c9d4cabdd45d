import { getArrivalInstant, type Flight } from "@/core/flights/flight";
import { HOUR_MS, MINUTE_MS } from "@/core/time/durations";
import type { FollowStatus } from "@/services/push-channel";

/** Following begins this long before departure and ends this long after arrival. */
export const FOLLOW_MARGIN_MS = 30 * MINUTE_MS;
/** iOS ends an activity after 8 hours. The server renews at the same instants. */
const RENEWAL_INTERVAL_MS = 7.75 * HOUR_MS;

/** Epoch milliseconds. Departure and arrival include every known delay. */
export interface FollowTimes {
  startAtMs: number;
  departureAtMs: number;
  arrivalAtMs: number;
  endAtMs: number;
}

/** Null for a flight whose departure or arrival time is unknown. */
export function getFollowTimes(flight: Flight, status: FollowStatus | null): FollowTimes | null {
  const arrival = flight.actualArr ?? status?.arrivalAt ?? getArrivalInstant(flight);
  if (flight.schedDep === null || arrival === null) return null;
  const scheduledAtMs = Date.parse(flight.schedDep);
  const departureAtMs = Date.parse(flight.actualDep ?? status?.departureAt ?? flight.schedDep);
  const arrivalAtMs = Date.parse(arrival);
  const outcomeAtMs = status?.phase === "cancelled" ? Date.parse(status.at) : arrivalAtMs;
  return {
    startAtMs: scheduledAtMs - FOLLOW_MARGIN_MS,
    departureAtMs,
    arrivalAtMs,
    endAtMs: outcomeAtMs + FOLLOW_MARGIN_MS,
  };
}

/** The instants before arrival at which an activity that started at `startedAtMs` is replaced. */
export function listRenewalTimes(times: FollowTimes, startedAtMs: number): number[] {
  const { startAtMs, arrivalAtMs } = times;
  const renewalTimes: number[] = [];
  for (let timeMs = startAtMs + RENEWAL_INTERVAL_MS; timeMs < arrivalAtMs;) {
    if (timeMs > startedAtMs) renewalTimes.push(timeMs);
    timeMs += RENEWAL_INTERVAL_MS;
  }
  return renewalTimes;
}
