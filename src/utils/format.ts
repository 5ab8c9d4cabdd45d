import { t } from "@lingui/core/macro";
import { DateTime } from "luxon";

import type { Units } from "@/core/settings/settings";

const KM_PER_MILE = 1.609344;
const FEET_PER_METRE = 3.28084;
const INTEGER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function convertDistance(distanceKm: number, units: Units): number {
  return units === "mi" ? distanceKm / KM_PER_MILE : distanceKm;
}

/** "6,189 km"; one decimal below 10. */
export function formatDistance(distanceKm: number, units: Units): string {
  const value = convertDistance(distanceKm, units);
  return `${value > 0 && value < 10 ? value.toFixed(1) : formatInteger(value)} ${units}`;
}

/** "35 m" or "115 ft". */
export function formatShortLength(lengthM: number, units: Units): string {
  return units === "mi"
    ? `${formatInteger(lengthM * FEET_PER_METRE)} ft`
    : `${formatInteger(lengthM)} m`;
}

/** "8h 50m", "3h" or "45m". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return t`${minutes}m`;
  return minutes === 0 ? t`${hours}h` : t`${hours}h ${minutes}m`;
}

/** "2 Mar 2025" for YYYY-MM-DD, "Mar 2025" for YYYY-MM, and YYYY as it is. */
export function formatDate(date: string, options: { hasWeekday?: boolean } = {}): string {
  if (date.length === 4) return date;
  const dayPattern = options.hasWeekday ? "ccc, d LLL yyyy" : "d LLL yyyy";
  const dateTime = DateTime.fromISO(date, { zone: "utc", locale: "en-US" });
  return dateTime.toFormat(date.length === 7 ? "LLL yyyy" : dayPattern);
}

/** HH:MM as "14:05" or "2:05 PM". */
export function formatClockTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  return DateTime.fromISO(time, { zone: "utc", locale: "en-US" }).toFormat("h:mm a");
}

/** "+1", "−1", or "" for the same day. */
export function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return "";
  return dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`;
}
