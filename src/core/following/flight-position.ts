import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";
import {
  getBearingDeg,
  getDistanceKm,
  getPathLengthKm,
  interpolateGreatCircle,
} from "@/core/geo/great-circle";
import { MINUTE_MS } from "@/core/time/durations";
import type { FollowStatus } from "@/services/push-channel";

import type { FollowTimes } from "./follow-times";

export const LIVE_MAX_AGE_MS = 15 * MINUTE_MS;

export interface FlightPosition extends GeoPoint, Pick<FollowStatus, "phase" | "source"> {
  headingDeg: number;
  /** Epoch milliseconds at which it was observed or estimated. */
  atMs: number;
}

interface PositionInput {
  flight: Flight;
  route: readonly GeoPoint[];
  times: FollowTimes;
  status: FollowStatus | null;
}

export function getPhaseByTime(times: FollowTimes, nowMs: number): FollowStatus["phase"] {
  if (nowMs >= times.arrivalAtMs) return "landed";
  return nowMs >= times.departureAtMs ? "airborne" : "scheduled";
}

/** The point at `fraction` of the length of `path`, and the end of the segment that holds it. */
function interpolatePath(path: readonly GeoPoint[], fraction: number): [GeoPoint, GeoPoint] {
  let remainingKm = getPathLengthKm(path) * fraction;
  for (let index = 1; index < path.length; index++) {
    const segmentKm = getDistanceKm(path[index - 1], path[index]);
    if (remainingKm < segmentKm) {
      const point = interpolateGreatCircle(path[index - 1], path[index], remainingKm / segmentKm);
      return [point, path[index]];
    }
    remainingKm -= segmentKm;
  }
  return [path[path.length - 1], path[path.length - 1]];
}

/** Continues from the last airborne status if there is one, so that the aircraft never jumps back. */
function estimateAirbornePoint(input: PositionInput, nowMs: number): [GeoPoint, GeoPoint] {
  const { flight, route, times, status } = input;
  const [path, fromMs] =
    status?.phase === "airborne"
      ? [[status, flight.arrivalAirport], Date.parse(status.at)]
      : [route, times.departureAtMs];
  return interpolatePath(path, Math.max(0, (nowMs - fromMs) / (times.arrivalAtMs - fromMs)));
}

function isLive(status: FollowStatus, times: FollowTimes, nowMs: number): boolean {
  const isOvertaken = status.phase !== "landed" && nowMs >= times.arrivalAtMs;
  return (
    status.source === "live" && nowMs - Date.parse(status.at) < LIVE_MAX_AGE_MS && !isOvertaken
  );
}

/** The observed position while it is under 15 minutes old, and otherwise an estimate for `nowMs`. */
export function getFlightPosition(input: PositionInput, nowMs: number): FlightPosition {
  const { flight, times, status } = input;
  if (status && isLive(status, times, nowMs)) {
    const { lat, lon, phase } = status;
    const headingDeg = getBearingDeg(status, flight.arrivalAirport);
    // A phone whose clock is behind the server's must not show a position from the future.
    const atMs = Math.min(Date.parse(status.at), nowMs);
    return { lat, lon, headingDeg, phase, source: "live", atMs };
  }
  const phase = status?.phase === "cancelled" ? "cancelled" : getPhaseByTime(times, nowMs);
  // A diverted flight has landed elsewhere than at `arrivalAirport`.
  const landingPoint = status?.phase === "landed" ? status : flight.arrivalAirport;
  const groundPoint = phase === "landed" ? landingPoint : flight.departureAirport;
  const [point, nextPoint] =
    phase === "airborne"
      ? estimateAirbornePoint(input, nowMs)
      : [groundPoint, flight.arrivalAirport];
  const headingDeg = getBearingDeg(point, nextPoint);
  return { lat: point.lat, lon: point.lon, headingDeg, phase, source: "estimate", atMs: nowMs };
}
