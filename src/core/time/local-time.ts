import { AppError } from "@/core/app-error";

import { DAY_MS } from "./durations";
import { getSurroundingOffsetsMs, getZoneOffsetMs } from "./zone-offset";

/** A reading of a wall clock: YYYY-MM-DD and HH:MM. */
export interface LocalTime {
  date: string;
  time: string;
}

export interface ResolvedLocalTime {
  /** Epoch milliseconds, earliest first. Two when the clocks went back over this time. */
  instants: number[];
  /** The HH:MM used instead, when the clocks went forward over this time. */
  shiftedTime: string | null;
}

/** `wallClockMs` counts from 1970 as if the wall clock showed UTC. */
function splitWallClock(wallClockMs: number): LocalTime {
  const isoText = toIsoInstant(wallClockMs);
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Whether `date` is a day of the calendar, as YYYY-MM-DD. `Date.parse` also accepts 30 February. */
export function isCalendarDate(date: string): boolean {
  const epochMs = Date.parse(date);
  return !Number.isNaN(epochMs) && splitWallClock(epochMs).date === date;
}

/** `time` may have seconds. Throws `invalid_local_time`. */
export function resolveLocalTime({ date, time }: LocalTime, timeZone: string): ResolvedLocalTime {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  if (Number.isNaN(wallClockMs) || !isCalendarDate(date)) {
    throw new AppError("invalid_local_time", `Invalid date=${date} or time=${time}`);
  }
  const candidates = getSurroundingOffsetsMs(wallClockMs, timeZone).map(
    (offsetMs) => wallClockMs - offsetMs,
  );
  if (candidates.length === 1) return { instants: candidates, shiftedTime: null };

  const instants = candidates.filter(
    (instant) => instant + getZoneOffsetMs(instant, timeZone) === wallClockMs,
  );
  if (instants.length > 0) return { instants, shiftedTime: null };
  // The offset from before the gap moves the time forward by the gap's length.
  return { instants: [candidates[0]], shiftedTime: toLocalTime(candidates[0], timeZone).time };
}

/** The wall clock in `timeZone` at `instant` (ISO 8601 or epoch milliseconds). */
export function toLocalTime(instant: string | number, timeZone: string): LocalTime {
  const epochMs = new Date(instant).getTime();
  return splitWallClock(epochMs + getZoneOffsetMs(epochMs, timeZone));
}

/** The device's own wall clock. Read from `Date`, because the Intl polyfill's default zone is UTC. */
export function toDeviceLocalTime(epochMs: number): LocalTime {
  return splitWallClock(epochMs - new Date(epochMs).getTimezoneOffset() * 60_000);
}

export function toIsoInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return toIsoInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function getDayDifference(fromDate: string, toDate: string): number {
  return Math.round((Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS);
}
