import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";
import type { Settings } from "@/core/settings/settings";
import type { FollowRecord } from "@/db/queries/follows";

import { getFlightPosition, type FlightPosition } from "./flight-position";
import { FOLLOW_MARGIN_MS, getFollowTimes, type FollowTimes } from "./follow-times";

export type Follow = Pick<FollowRecord, "state" | "startError" | "lastStatus" | "serverFollow">;

export interface FollowInput {
  flight: Flight;
  route: readonly GeoPoint[];
  settings: Pick<Settings, "lockScreenEnabled">;
  follow: Follow;
}

export interface FollowView {
  flight: Flight;
  follow: Follow;
  times: FollowTimes;
  position: FlightPosition;
  /** Elapsed over total flight time, from 0 to 1. */
  progress: number;
  remainingMs: number;
  /** The setting is on, and the user has not stopped this flight. */
  isEnabled: boolean;
  /** Until 30 minutes before departure. */
  isPending: boolean;
  /** From 30 minutes before departure. */
  isInWindow: boolean;
  /** From 30 minutes before departure until arrival. */
  canStart: boolean;
  /** The flight belongs on the Lock Screen now. */
  isShown: boolean;
}

/** What to show of a flight at `nowMs`. Null if it has no times, or following it is over. */
export function deriveFollowView(input: FollowInput, nowMs: number): FollowView | null {
  const { flight, route, settings, follow } = input;
  const times = getFollowTimes(flight, follow.lastStatus);
  if (!times || nowMs >= times.endAtMs) return null;
  const { startAtMs, departureAtMs, arrivalAtMs } = times;
  const position = getFlightPosition({ flight, route, times, status: follow.lastStatus }, nowMs);

  const isEnabled = settings.lockScreenEnabled && follow.state !== "stopped";
  const isUnfinished = position.phase === "scheduled" || position.phase === "airborne";
  // The server knows of a landing or a cancellation that never reached the phone.
  const hasEndedOnServer = isUnfinished && follow.serverFollow?.refusal === "flight_ended";
  const isInWindow = nowMs >= startAtMs && !hasEndedOnServer;
  const canStart = isInWindow && isUnfinished;
  const startsAutomatically = canStart && nowMs <= departureAtMs + FOLLOW_MARGIN_MS;
  const remainingMs = Math.max(0, arrivalAtMs - nowMs);
  return {
    flight,
    follow,
    times,
    position,
    progress: nowMs <= departureAtMs ? 0 : 1 - remainingMs / (arrivalAtMs - departureAtMs),
    remainingMs,
    isEnabled,
    isPending: nowMs < startAtMs && isUnfinished && !hasEndedOnServer,
    isInWindow,
    canStart,
    isShown: isEnabled && isInWindow && (follow.state === "active" || startsAutomatically),
  };
}

/** Hides each leg that has landed once another one is ready to replace it. */
export function replaceLandedLegs(views: FollowView[]): FollowView[] {
  const hasNextLeg = views.some((view) => view.isShown && view.canStart);
  return views.map((view) =>
    hasNextLeg && view.position.phase === "landed" ? { ...view, isShown: false } : view,
  );
}
