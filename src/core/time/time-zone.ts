import { Zone } from "luxon";

import { AppError } from "@/core/app-error";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./durations";

/**
 * The polyfill parses every pattern of a calendar for its first formatter, and this calendar has
 * half as many as the default. Its own hour cycle needs no search among them.
 */
const FORMAT_OPTIONS = {
  calendar: "iso8601",
  hourCycle: "h23",
  dateStyle: "short",
  timeStyle: "medium",
} as const;
/** Matches the day and the time of "2011-03-13 16:06:40". */
const FORMATTED_PATTERN = /-(\d+)\D+(\d+):(\d+):(\d+)$/;
/** No zone has kept an offset for under 6.9 days, so equal offsets at both ends hold throughout. */
const PERIOD_MS = 6 * DAY_MS;

/**
 * An IANA zone for Luxon that is fast on the Intl polyfill. Luxon's own passes field options, which
 * cost about 5 ms per formatter when interpreted, and formats a date for every offset.
 */
class PolyfillZone extends Zone {
  private readonly formatter: Intl.DateTimeFormat;
  private readonly offsetMinByPeriodIndex = new Map<number, number>();

  constructor(private readonly timeZone: string) {
    super();
    this.formatter = new Intl.DateTimeFormat("en-US", { ...FORMAT_OPTIONS, timeZone });
  }

  override get type(): string {
    return "polyfill";
  }

  override get name(): string {
    return this.timeZone;
  }

  override get isValid(): true {
    return true;
  }

  override get isUniversal(): boolean {
    return false;
  }

  override equals(other: Zone): boolean {
    return other === this;
  }

  /** Minutes ahead of UTC. Only a period in which the clocks change needs the exact instant. */
  override offset(epochMs: number): number {
    const periodIndex = Math.floor(epochMs / PERIOD_MS);
    const startOffsetMin = this.getPeriodStartOffsetMin(periodIndex);
    const isConstant = startOffsetMin === this.getPeriodStartOffsetMin(periodIndex + 1);
    return isConstant ? startOffsetMin : this.readOffsetMin(epochMs);
  }

  private getPeriodStartOffsetMin(periodIndex: number): number {
    const offsetMin =
      this.offsetMinByPeriodIndex.get(periodIndex) ?? this.readOffsetMin(periodIndex * PERIOD_MS);
    this.offsetMinByPeriodIndex.set(periodIndex, offsetMin);
    return offsetMin;
  }

  private readOffsetMin(epochMs: number): number {
    const formatted = this.formatter.format(epochMs);
    const match = FORMATTED_PATTERN.exec(formatted);
    if (!match) throw new Error(`Unexpected DateTimeFormat output=${formatted}`);
    const [, day, hour, minute, second] = match;
    const utc = new Date(epochMs);
    const clockDifferenceMs =
      (Number(hour) - utc.getUTCHours()) * HOUR_MS +
      (Number(minute) - utc.getUTCMinutes()) * MINUTE_MS +
      (Number(second) - utc.getUTCSeconds()) * SECOND_MS;
    if (Number(day) === utc.getUTCDate()) return clockDifferenceMs / MINUTE_MS;
    return (clockDifferenceMs + (clockDifferenceMs > 0 ? -DAY_MS : DAY_MS)) / MINUTE_MS;
  }
}

const zones = new Map<string, Zone>();

function findZone(timeZone: string): Zone | undefined {
  try {
    if (!zones.has(timeZone)) zones.set(timeZone, new PolyfillZone(timeZone));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return zones.get(timeZone);
}

export function isTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== undefined;
}

/** Throws `invalid_local_time` for an unknown `timeZone`. */
export function getZone(timeZone: string): Zone {
  const zone = findZone(timeZone);
  if (!zone) throw new AppError("invalid_local_time", `Unknown timeZone=${timeZone}`);
  return zone;
}
