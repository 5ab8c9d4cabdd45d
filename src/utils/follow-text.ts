import { t } from "@lingui/core/macro";

import type { FlightActivityProps } from "@/services/lock-screen";

import { formatDuration } from "./format";

export function formatDelay(delayMin: number): string {
  const delay = formatDuration(delayMin);
  return t`${delay} late`;
}

export function formatPositionSource(source: FlightActivityProps["source"]): string {
  return source === "live" ? t`Live` : t`Estimated`;
}

/** What became of a flight that is no longer under way, or null while it is. */
export function formatFlightOutcome({
  phase,
  source,
}: Pick<FlightActivityProps, "phase" | "source">): string | null {
  if (phase === "cancelled") return t`Cancelled`;
  if (phase !== "landed") return null;
  return source === "live" ? t`Landed` : t`Due to have landed`;
}
