import { isAtAirport } from "@/core/flights/route";
import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm } from "@/core/geo/great-circle";
import { FLYING_SPEED_MPS } from "@/core/recording/landing";
import { findActiveRecording, getLatestPoint } from "@/core/recording/read-recordings";
import { HOUR_MS, MINUTE_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import type { FollowStatus } from "@/services/push-channel";
import type { Services } from "@/services/services";

import { getPhaseByTime } from "./flight-position";
import type { FollowView } from "./follow-view";
import { findFollowView, saveFollowStatus } from "./follows";

/** With a strong tailwind. Only an arrival time that even this speed cannot meet is corrected. */
const MAX_GROUND_SPEED_KM_PER_MS = 1200 / HOUR_MS;
const MIN_APPROACH_DURATION_MS = 5 * MINUTE_MS;

interface Fix extends GeoPoint {
  t: number;
  isFlying: boolean;
}

function getObservedPhase({ flight, times }: FollowView, fix: Fix): FollowStatus["phase"] {
  if (fix.isFlying) return "airborne";
  const isAtDeparture = isAtAirport(fix, flight.departureAirport);
  const isAtArrival = isAtAirport(fix, flight.arrivalAirport);
  if (isAtDeparture === isAtArrival || fix.t < times.departureAtMs) {
    return getPhaseByTime(times, fix.t);
  }
  return isAtArrival ? "landed" : "scheduled";
}

function getObservedArrivalMs(view: FollowView, fix: Fix, phase: FollowStatus["phase"]): number {
  const { arrivalAtMs } = view.times;
  if (phase === "landed") return Math.min(arrivalAtMs, fix.t);
  if (!fix.isFlying) return arrivalAtMs;
  const cruiseMs = getDistanceKm(fix, view.flight.arrivalAirport) / MAX_GROUND_SPEED_KM_PER_MS;
  const earliestMs = fix.t + cruiseMs + MIN_APPROACH_DURATION_MS;
  return Math.max(arrivalAtMs, Math.ceil(earliestMs / MINUTE_MS) * MINUTE_MS);
}

/** Stores the newest point of the running recording as its flight's status. It is never sent. */
export function saveOwnPosition(services: Pick<Services, "database" | "clock">): void {
  const recording = findActiveRecording(services.database);
  const point = recording && getLatestPoint(recording);
  const view = recording && findFollowView(services, recording.flightId);
  if (!point || !view || point.t < view.times.startAtMs) return;
  const { lastStatus } = view.follow;
  if (lastStatus?.source === "live" && Date.parse(lastStatus.at) >= point.t) return;

  const fix = { ...point, isFlying: (recording.lastFix?.speedMps ?? 0) >= FLYING_SPEED_MPS };
  const phase = getObservedPhase(view, fix);
  const arrivalAtMs = getObservedArrivalMs(view, fix, phase);
  const status: FollowStatus = {
    lat: fix.lat,
    lon: fix.lon,
    source: "live",
    at: toIsoInstant(fix.t),
    phase,
    departureAt: toIsoInstant(view.times.departureAtMs),
    arrivalAt: toIsoInstant(arrivalAtMs),
    remainingMin: Math.max(0, Math.ceil((arrivalAtMs - fix.t) / MINUTE_MS)),
  };
  saveFollowStatus(services.database, { flightId: view.flight.id, status });
}
