import { DateTime, FixedOffsetZone } from "luxon";

import { AppError } from "@/core/app-error";

import { DAY_MS, MINUTE_MS } from "./durations";
import { getZone } from "./time-zone";

const DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const UTC_OPTIONS = { zone: FixedOffsetZone.utcInstance, locale: "en-US" };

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

/**
 * Whether `date` is a day of the calendar, as YYYY-MM-DD. `Date.parse` also accepts 30 February, and
 * on Hermes month 13.
 */
export function isCalendarDate(date: string): boolean {
  const match = DATE_PATTERN.exec(date);
  if (!match) return false;
  const monthIndex = Number(match[2]) - 1;
  const epochMs = Date.UTC(Number(match[1]), monthIndex, Number(match[3]));
  return new Date(epochMs).getUTCMonth() === monthIndex;
}

/** `time` may have seconds. Throws `invalid_local_time`. */
export function resolveLocalTime({ date, time }: LocalTime, timeZone: string): ResolvedLocalTime {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  if (Number.isNaN(wallClockMs) || !isCalendarDate(date)) {
    throw new AppError("invalid_local_time", `Invalid date=${date} or time=${time}`);
  }
  const zone = getZone(timeZone);
  // Away from a clock change there is one offset, and a DateTime would slow imports down.
  const offsetMin = zone.offset(wallClockMs - DAY_MS);
  if (offsetMin === zone.offset(wallClockMs + DAY_MS)) {
    return { instants: [wallClockMs - offsetMin * MINUTE_MS], shiftedTime: null };
  }
  const dateTime = DateTime.fromMillis(wallClockMs, UTC_OPTIONS).setZone(zone, {
    keepLocalTime: true,
  });
  const resolvedMs = dateTime.toMillis() + dateTime.offset * MINUTE_MS;
  return {
    instants: dateTime
      .getPossibleOffsets()
      .map((candidate) => candidate.toMillis())
      .sort((a, b) => a - b),
    shiftedTime: resolvedMs === wallClockMs ? null : splitWallClock(resolvedMs).time,
  };
}

/** The wall clock in `timeZone` at `instant` (ISO 8601 or epoch milliseconds). */
export function toLocalTime(instant: string | number, timeZone: string): LocalTime {
  const epochMs = new Date(instant).getTime();
  return splitWallClock(epochMs + getZone(timeZone).offset(epochMs) * MINUTE_MS);
}

/** The device's own wall clock. Read from `Date`, because the Intl polyfill's default zone is UTC. */
export function toDeviceLocalTime(epochMs: number): LocalTime {
  return splitWallClock(epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS);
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
