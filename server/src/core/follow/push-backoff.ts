import type { PushOutcome } from "../../dependencies.ts";
import { MINUTE_MS } from "../time.ts";

/** Also Apple's advice for the wait after a 5xx response. */
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

export function isRetryable(outcome: PushOutcome): boolean {
  return outcome === "failed" || outcome === "service_unavailable";
}

/** `failureCount` is the number of consecutive failures before the one with `outcome`. */
export function getBackoffMs(outcome: PushOutcome, failureCount: number): number {
  if (outcome === "service_unavailable") return MAX_BACKOFF_MS;
  return Math.min(2 * MINUTE_MS * 2 ** failureCount, MAX_BACKOFF_MS);
}
