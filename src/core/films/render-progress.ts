import { SECOND_MS } from "@/core/time/durations";
import type { Clock } from "@/services/services";

export interface RenderProgress {
  /** A whole number from 0 to 100. */
  percent: number;
  /** Null until enough frames are done for an estimate. */
  remainingSec: number | null;
}

export const INITIAL_RENDER_PROGRESS: RenderProgress = { percent: 0, remainingSec: null };

const MIN_MEASURED_FRACTION = 0.04;

/** Turns the fraction of finished frames into at most one report per percent. */
export function createProgressReporter(
  clock: Clock,
  onProgress: (progress: RenderProgress) => void,
): (fraction: number) => void {
  // The speed is measured from the first frame, because loading and texture uploads precede it.
  let firstFrame: { timeMs: number; fraction: number } | null = null;
  let reportedPercent = 0;
  return (fraction) => {
    firstFrame ??= { timeMs: clock.now(), fraction };
    const percent = Math.floor(fraction * 100);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    const measuredFraction = fraction - firstFrame.fraction;
    const elapsedSec = (clock.now() - firstFrame.timeMs) / SECOND_MS;
    const remainingSec =
      measuredFraction < MIN_MEASURED_FRACTION
        ? null
        : Math.round((elapsedSec / measuredFraction) * (1 - fraction));
    onProgress({ percent, remainingSec });
  };
}
