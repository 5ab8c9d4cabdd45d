import type { Leg } from "../schemas/lookup.ts";
import { getDistanceKm } from "./geo.ts";
import { HOUR_MS, MINUTE_MS } from "./time.ts";

export const CRUISE_SPEED_KM_PER_MS = 800 / HOUR_MS;
const TAXI_AND_CLIMB_MS = 30 * MINUTE_MS;

export function getExpectedDepartureMs(leg: Leg): number {
  return Date.parse(leg.actualDep ?? leg.estimatedDep ?? leg.schedDep);
}

function getScheduledDurationMs(leg: Leg): number {
  const durationMs = leg.schedArr ? Date.parse(leg.schedArr) - Date.parse(leg.schedDep) : 0;
  if (durationMs > 0 && !leg.scheduledArrivalAirport) return durationMs;
  const distanceKm = getDistanceKm(leg.departureAirport, leg.arrivalAirport);
  return Math.round(TAXI_AND_CLIMB_MS + distanceKm / CRUISE_SPEED_KM_PER_MS);
}

/** Always later than `getExpectedDepartureMs`. */
export function getExpectedArrivalMs(leg: Leg): number {
  const departureMs = getExpectedDepartureMs(leg);
  // Providers repeat the timetable as the estimate until they have a real one.
  const estimatedArr = leg.estimatedArr === leg.schedArr ? null : leg.estimatedArr;
  const reportedMs = Date.parse(leg.actualArr ?? estimatedArr ?? "");
  return reportedMs > departureMs ? reportedMs : departureMs + getScheduledDurationMs(leg);
}

export function hasReportedLanding(leg: Leg): boolean {
  return leg.status === "landed" || leg.actualArr !== null;
}
