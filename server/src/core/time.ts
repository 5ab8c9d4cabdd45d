import { DateTime } from "luxon";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** `YYYY-MM-DD` in `timeZone`. */
export function formatDate(epochMs: number, timeZone: string): string {
  return DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat("yyyy-MM-dd");
}
