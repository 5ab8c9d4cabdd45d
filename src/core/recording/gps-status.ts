import { MINUTE_MS, SECOND_MS } from "@/core/time/durations";
import type { LocationFix } from "@/services/location-provider";

import { isAccurateFix } from "./fix-filter";
import { getLatestPoint, type Recording } from "./read-recordings";

/** Twice the interval at which the system delivers batches in the background. */
const MAX_CURRENT_FIX_AGE_MS = 30 * SECOND_MS;
const SIGNAL_HINT_DELAY_MS = 10 * MINUTE_MS;

export type GpsState = "searching" | "fixing" | "weak";

export interface GpsStatus {
  state: GpsState;
  /** The last fix, unless it is too old or too inaccurate to describe the present. */
  currentFix: LocationFix | null;
  /** True after 10 min without a usable fix. */
  needsSignalHint: boolean;
}

export function getGpsStatus(recording: Recording, now: number): GpsStatus {
  const { lastFix } = recording;
  const isRecent = lastFix !== null && now - lastFix.t <= MAX_CURRENT_FIX_AGE_MS;
  if (isRecent && isAccurateFix(lastFix)) {
    return { state: "fixing", currentFix: lastFix, needsSignalHint: false };
  }
  const lastUsableTime = getLatestPoint(recording)?.t ?? Date.parse(recording.startedAt);
  const needsSignalHint = now - lastUsableTime >= SIGNAL_HINT_DELAY_MS;
  const state = isRecent || needsSignalHint ? "weak" : "searching";
  return { state, currentFix: null, needsSignalHint };
}
