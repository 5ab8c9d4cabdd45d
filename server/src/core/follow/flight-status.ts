import type { FlightPhase, FollowStatus } from "../../schemas/follow.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { AIRPORT_RADIUS_KM } from "../airports.ts";
import { type GeoPoint, getDistanceKm, interpolateGreatCircle } from "../geo.ts";
import {
  CRUISE_SPEED_KM_PER_MS,
  getExpectedArrivalMs,
  getExpectedDepartureMs,
  hasReportedLanding,
} from "../leg-times.ts";
import { formatInstant, MINUTE_MS } from "../time.ts";
import type { FollowedPosition, LivePosition } from "../types.ts";

export const LIVE_MAX_AGE_MS = 15 * MINUTE_MS;
/** Following begins this long before departure and ends this long after arrival. */
export const FOLLOW_MARGIN_MS = 30 * MINUTE_MS;
/** An aircraft that is still received has not landed, however close it is. */
const MIN_APPROACH_DURATION_MS = 5 * MINUTE_MS;

export interface FlightState {
  leg: Leg;
  lastPosition: FollowedPosition | null;
}

export function isParkedAt(position: LivePosition | null, airport: GeoPoint): boolean {
  return !!position?.isOnGround && getDistanceKm(position, airport) <= AIRPORT_RADIUS_KM;
}

export function isParkedAtDestination({ leg, lastPosition }: FlightState): boolean {
  return (
    isParkedAt(lastPosition, leg.arrivalAirport) && !isParkedAt(lastPosition, leg.departureAirport)
  );
}

/** The position at which the aircraft has landed, if that is not at `arrivalAirport`. */
export function findUnplannedLanding(state: FlightState): FollowedPosition | null {
  const { leg, lastPosition } = state;
  if (!lastPosition?.isOnGround || isParkedAtDestination(state)) return null;
  const isAwayFromOrigin = !isParkedAt(lastPosition, leg.departureAirport);
  // Either sign alone can mislead: the provider may name a parked aircraft that it has replaced,
  // and a late inbound leg also flies to the origin. A reported diversion confirms each of them.
  const hasLanded =
    leg.status === "diverted"
      ? isAwayFromOrigin || lastPosition.wasAirborne
      : isAwayFromOrigin && lastPosition.wasAirborne;
  return hasLanded ? lastPosition : null;
}

export function hasObservedLanding(state: FlightState): boolean {
  return isParkedAtDestination(state) || findUnplannedLanding(state) !== null;
}

/** `arrivalAirport` is then still the planned airport, where the flight will not land. */
export function isDestinationUnknown(leg: Leg): boolean {
  return leg.status === "diverted" && leg.scheduledArrivalAirport === null;
}

export function getFollowStartMs(leg: Leg): number {
  return Date.parse(leg.schedDep) - FOLLOW_MARGIN_MS;
}

function getArrivalMs(state: FlightState): number {
  const { leg, lastPosition } = state;
  const expectedMs = getExpectedArrivalMs(leg);
  if (!lastPosition || hasReportedLanding(leg)) return expectedMs;
  if (hasObservedLanding(state)) return lastPosition.timeMs;
  // A tailwind can beat the cruise speed by half, so only a later time than that is corrected.
  const distanceKm = getDistanceKm(lastPosition, leg.arrivalAirport);
  const earliestMs =
    lastPosition.timeMs + MIN_APPROACH_DURATION_MS + distanceKm / (CRUISE_SPEED_KM_PER_MS * 1.5);
  return earliestMs > expectedMs ? Math.ceil(earliestMs / MINUTE_MS) * MINUTE_MS : expectedMs;
}

function getPhase(state: FlightState, arrivalMs: number, nowMs: number): FlightPhase {
  const { leg, lastPosition } = state;
  if (leg.status === "cancelled") return "cancelled";
  if (hasReportedLanding(leg) || hasObservedLanding(state) || nowMs >= arrivalMs) return "landed";
  if (lastPosition && !lastPosition.isOnGround) return "airborne";
  if (isParkedAt(lastPosition, leg.departureAirport) && isLive(lastPosition, nowMs)) {
    return "scheduled";
  }
  return nowMs >= getExpectedDepartureMs(leg) ? "airborne" : "scheduled";
}

function isLive(position: LivePosition | null, nowMs: number): position is LivePosition {
  return position !== null && nowMs - position.timeMs < LIVE_MAX_AGE_MS;
}

/** Moves from the last known point toward the arrival airport by elapsed over total time. */
function estimatePoint(
  state: FlightState,
  phase: FlightPhase,
  arrivalMs: number,
  nowMs: number,
): GeoPoint {
  const { leg, lastPosition } = state;
  if (phase === "scheduled" || phase === "cancelled") return leg.departureAirport;
  if (lastPosition && isDestinationUnknown(leg)) return lastPosition;
  if (phase === "landed") return findUnplannedLanding(state) ?? leg.arrivalAirport;
  const departure = { ...leg.departureAirport, timeMs: getExpectedDepartureMs(leg) };
  const origin = lastPosition?.isOnGround === false ? lastPosition : departure;
  const fraction = (nowMs - origin.timeMs) / (arrivalMs - origin.timeMs);
  return interpolateGreatCircle(origin, leg.arrivalAirport, fraction);
}

function getPosition(
  state: FlightState,
  phase: FlightPhase,
  arrivalMs: number,
  nowMs: number,
): Pick<FollowStatus, "lat" | "lon" | "source" | "at"> {
  const { lastPosition } = state;
  const isCurrent = phase !== "cancelled" && (phase !== "landed" || hasObservedLanding(state));
  if (isCurrent && isLive(lastPosition, nowMs)) {
    const { lat, lon, timeMs } = lastPosition;
    return { lat, lon, source: "live", at: formatInstant(timeMs) };
  }
  const { lat, lon } = estimatePoint(state, phase, arrivalMs, nowMs);
  return { lat, lon, source: "estimate", at: formatInstant(nowMs) };
}

export function getFlightStatus(state: FlightState, nowMs: number): FollowStatus {
  const arrivalMs = getArrivalMs(state);
  const phase = getPhase(state, arrivalMs, nowMs);
  const isUnderway = phase === "scheduled" || phase === "airborne";
  return {
    ...getPosition(state, phase, arrivalMs, nowMs),
    remainingMin: isUnderway ? Math.ceil((arrivalMs - nowMs) / MINUTE_MS) : 0,
    phase,
    departureAt: formatInstant(getExpectedDepartureMs(state.leg)),
    arrivalAt: formatInstant(arrivalMs),
  };
}

export function hasFlightEnded(status: FollowStatus, nowMs: number): boolean {
  return status.phase === "cancelled" || nowMs >= Date.parse(status.arrivalAt) + FOLLOW_MARGIN_MS;
}
