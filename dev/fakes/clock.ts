import { MINUTE_MS } from "@/core/time/durations";
import type { Clock } from "@/services/services";

import { defineAction, getConditionValues, restoreConditionValues } from "./controls";

function getOffsetMs(): number {
  return Number(getConditionValues().clockOffsetMs ?? 0);
}

/** Runs at real speed from wherever it was last set. */
export const fakeClock: Clock = { now: () => Date.now() + getOffsetMs() };

export function setFakeClock(epochMs: number): void {
  restoreConditionValues({ ...getConditionValues(), clockOffsetMs: String(epochMs - Date.now()) });
}

defineAction({
  key: "advanceClock",
  label: "Advance the clock 15 min",
  run: (_services, minuteCount: number = 15) =>
    setFakeClock(fakeClock.now() + minuteCount * MINUTE_MS),
});

defineAction({
  key: "setClock",
  label: "Reset the clock",
  run: (_services, instant?: string) => setFakeClock(instant ? Date.parse(instant) : Date.now()),
});
