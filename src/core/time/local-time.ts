import { DateTime } from "luxon";

import { AppError } from "@/core/app-error";

import { DAY_MS } from "./durations";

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

export function resolveLocalTime({ date, time }: LocalTime, timeZone: string): ResolvedLocalTime {
  const dateTime = DateTime.fromISO(`${date}T${time}`, { zone: timeZone, locale: "en-US" });
  if (!dateTime.isValid) {
    throw new AppError(
      "invalid_local_time",
      `Invalid date=${date}, time=${time} or timeZone=${timeZone}: ${dateTime.invalidReason}`,
    );
  }
  const resolvedTime = dateTime.toFormat("HH:mm");
  return {
    instants: dateTime
      .getPossibleOffsets()
      .map((candidate) => candidate.toMillis())
      .sort((a, b) => a - b),
    shiftedTime: time.startsWith(resolvedTime) ? null : resolvedTime,
  };
}

/** The wall clock in `timeZone` at `instant` (ISO 8601 or epoch milliseconds). */
export function toLocalTime(instant: string | number, timeZone: string): LocalTime {
  const dateTime = DateTime.fromMillis(new Date(instant).getTime(), {
    zone: timeZone,
    locale: "en-US",
  });
  return { date: dateTime.toFormat("yyyy-MM-dd"), time: dateTime.toFormat("HH:mm") };
}

/** The device's own wall clock. Read from `Date`, because the Intl polyfill's default zone is UTC. */
export function toDeviceLocalTime(epochMs: number): LocalTime {
  const offsetMin = -new Date(epochMs).getTimezoneOffset();
  const isoText = new Date(epochMs + offsetMin * 60_000).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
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
