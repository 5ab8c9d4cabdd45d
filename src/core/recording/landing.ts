import { MINUTE_MS, SECOND_MS } from "@/core/time/durations";

import { getSpeedMps, MAX_SPEED_MPS, type RecordedPoint } from "./fix-filter";

export const FLYING_SPEED_MPS = 50;
const FLYING_DURATION_MS = 5 * MINUTE_MS;
const GROUND_SPEED_MPS = 15;
const GROUND_DURATION_MS = 15 * MINUTE_MS;
/**
 * Speed is measured between points this far apart, where position noise no longer matters. The
 * receiver's own speed is not used, because Android reports an unknown speed as 0.
 */
const MIN_INTERVAL_MS = 30 * SECOND_MS;
/** A longer interval is a gap in reception. */
const MAX_INTERVAL_MS = 2 * MINUTE_MS;

export interface LandingState {
  /** The start of the interval that is being measured. */
  anchor: RecordedPoint | null;
  flyingMs: number;
  groundMs: number;
}

export const INITIAL_LANDING_STATE: LandingState = { anchor: null, flyingMs: 0, groundMs: 0 };

/** `point` must be newer than every point passed before. */
export function advanceLanding(state: LandingState, point: RecordedPoint): LandingState {
  if (!state.anchor) return { ...state, anchor: point };
  const intervalMs = point.t - state.anchor.t;
  if (intervalMs < MIN_INTERVAL_MS) return state;
  const speedMps = getSpeedMps(state.anchor, point);

  if (state.flyingMs < FLYING_DURATION_MS) {
    const isFlying = speedMps > FLYING_SPEED_MPS && speedMps <= MAX_SPEED_MPS;
    // Capped, so that one misplaced fix after a gap at the gate is not taken for a flight.
    const flyingMs = isFlying ? state.flyingMs + Math.min(intervalMs, MAX_INTERVAL_MS) : 0;
    return { anchor: point, flyingMs, groundMs: 0 };
  }
  const observedMs = intervalMs > MAX_INTERVAL_MS ? 0 : intervalMs;
  const groundMs = speedMps < GROUND_SPEED_MPS ? state.groundMs + observedMs : 0;
  return { ...state, anchor: point, groundMs };
}

export function hasLanded(state: LandingState): boolean {
  return state.groundMs >= GROUND_DURATION_MS;
}
