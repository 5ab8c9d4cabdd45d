import { AppError } from "@/core/app-error";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./durations";

interface Zone {
  formatter: Intl.DateTimeFormat;
  offsetMsByDayIndex: Map<number, number>;
}

/** Matches "3/13/11, 4:06:40 PM". */
const FORMATTED_PATTERN = /\/(\d+)\/\d+\D+(\d+):(\d+):(\d+)\s([AP])M/;
/** No zone has been farther from UTC since 1900. */
const MAX_OFFSET_MS = 14 * HOUR_MS;

const zones = new Map<string, Zone>();

function findZone(timeZone: string): Zone | undefined {
  if (zones.has(timeZone)) return zones.get(timeZone);
  try {
    // Styles select a ready pattern. Field options or an hour cycle, which Luxon passes, make the
    // Intl polyfill search its patterns, and that costs about 5 ms per formatter when interpreted.
    const options = { timeZone, dateStyle: "short", timeStyle: "medium" } as const;
    const formatter = new Intl.DateTimeFormat("en-US", options);
    zones.set(timeZone, { formatter, offsetMsByDayIndex: new Map() });
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return zones.get(timeZone);
}

function getZone(timeZone: string): Zone {
  const zone = findZone(timeZone);
  if (!zone) throw new AppError("invalid_local_time", `Unknown timeZone=${timeZone}`);
  return zone;
}

export function isTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== undefined;
}

/** The wall clock in `timeZone` minus UTC, at `epochMs`. */
export function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  const formatted = getZone(timeZone).formatter.format(epochMs);
  const match = FORMATTED_PATTERN.exec(formatted);
  if (!match) throw new Error(`Unexpected DateTimeFormat output=${formatted}`);
  const [, day, hour, minute, second, dayPeriod] = match;
  const utc = new Date(epochMs);
  const differenceMs =
    ((Number(hour) % 12) + (dayPeriod === "P" ? 12 : 0) - utc.getUTCHours()) * HOUR_MS +
    (Number(minute) - utc.getUTCMinutes()) * MINUTE_MS +
    (Number(second) - utc.getUTCSeconds()) * SECOND_MS;
  if (Number(day) === utc.getUTCDate()) return differenceMs;
  return differenceMs > 0 ? differenceMs - DAY_MS : differenceMs + DAY_MS;
}

function getMidnightOffsetMs(dayIndex: number, timeZone: string): number {
  const { offsetMsByDayIndex } = getZone(timeZone);
  const offsetMs = offsetMsByDayIndex.get(dayIndex) ?? getZoneOffsetMs(dayIndex * DAY_MS, timeZone);
  offsetMsByDayIndex.set(dayIndex, offsetMs);
  return offsetMs;
}

/** The offsets that can apply to a wall clock reading: one, or those before and after a change. */
export function getSurroundingOffsetsMs(wallClockMs: number, timeZone: string): number[] {
  const before = getMidnightOffsetMs(Math.floor((wallClockMs - MAX_OFFSET_MS) / DAY_MS), timeZone);
  const after = getMidnightOffsetMs(Math.ceil((wallClockMs + MAX_OFFSET_MS) / DAY_MS), timeZone);
  return before === after ? [before] : [before, after];
}
