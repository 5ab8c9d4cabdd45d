import { AppError } from "@/core/app-error";
import { DAY_MS, SECOND_MS } from "@/core/time/durations";
import { isCalendarDate, toIsoInstant } from "@/core/time/local-time";

import { SkippedRowError } from "./log-format";
import type { DateOrder, LogRow } from "./log-row";

export interface DateTimeCell {
  /** YYYY-MM-DD, or YYYY-MM or YYYY. */
  date: string;
  /** HH:MM:SS. */
  time: string | null;
  /** Z or ±HH:MM. Null means the airport's own clock. */
  utcOffset: string | null;
}

const DATE_TIME_PATTERN = /^(.+?)(?:[T ](\d{1,2}:\d\d.*?)(Z|[+-][01]\d:[0-5]\d)?)?$/i;
const CLOCK_PATTERN = /^(\d{1,6}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?(?: ?([AP])M)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d{1,2})(?:[-/.](\d{1,2}))?)?$/;
const DOTTED_PATTERN = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})$/;
const EITHER_ORDER_PATTERN = /^(\d{1,2})(?:\/|-(?=\d+-\d{4}))(\d{1,2})[-/](\d{4}|\d{2})\b/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d{1,2})[ -]([a-z]{3})[a-z]*[ -](\d{4}|\d{2})$/i;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]* (\d{1,2}),? (\d{4})$/i;
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
/** A spreadsheet's count of days, with the time as its fraction. Five digits start in 1927. */
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 45;

/** The order that the unambiguous dates among `cells` agree on. */
export function inferDateOrder(cells: readonly string[]): DateOrder {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const match = EITHER_ORDER_PATTERN.exec(cell);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12 !== second > 12) orders.add(first > 12 ? "dayFirst" : "monthFirst");
  }
  return orders.size === 1 ? [...orders][0] : null;
}

function joinDate(year: string, month?: string, day?: string): string | null {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  let date = year.length === 2 ? century + year : year;
  if (month) date += `-${month.padStart(2, "0")}`;
  if (day) date += `-${day.padStart(2, "0")}`;
  return /^(19|20)/.test(date) && isCalendarDate(`${date}-01-01`.slice(0, 10)) ? date : null;
}

function getMonthNumber(name: string): string {
  return String(MONTH_NAMES.indexOf(name.toLowerCase()) + 1);
}

function parseDate(text: string, row: LogRow): string | null {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return joinDate(match[1], match[2], match[3]);
  match = DOTTED_PATTERN.exec(text);
  if (match) return joinDate(match[3], match[2], match[1]);
  match = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (match) return joinDate(match[3], getMonthNumber(match[2]), match[1]);
  match = MONTH_NAME_AND_DAY_PATTERN.exec(text);
  if (match) return joinDate(match[3], getMonthNumber(match[1]), match[2]);
  match = EITHER_ORDER_PATTERN.exec(text);
  if (match?.[0] !== text) return null;

  const dayFirst = joinDate(match[3], match[2], match[1]);
  const monthFirst = joinDate(match[3], match[1], match[2]);
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  if (row.dateOrder) return row.dateOrder === "dayFirst" ? dayFirst : monthFirst;
  throw new AppError("import_ambiguous_date", `Ambiguous date=${text} on line=${row.line}`, {
    details: { line: row.line, value: text },
  });
}

/** Returns HH:MM:SS, where the hours may exceed 23. */
function parseClock(text: string, column: string): string {
  const match = CLOCK_PATTERN.exec(text);
  if (!match) throw new SkippedRowError("invalid_value", column);
  const [, hourText, minute, second = "00", dayPeriod] = match;
  const hour = dayPeriod
    ? (Number(hourText) % 12) + (dayPeriod.toUpperCase() === "P" ? 12 : 0)
    : Number(hourText);
  return `${String(hour).padStart(2, "0")}:${minute}:${second}`;
}

function parseTimeOfDay(text: string, column: string): string {
  const time = parseClock(text, column);
  if (time.length > "HH:MM:SS".length || time > "24:00:00")
    throw new SkippedRowError("invalid_value", column);
  return time;
}

function expandSerialDate(text: string): string {
  if (!SERIAL_DATE_PATTERN.test(text)) return text;
  const dayCount = Number(text.replace(",", "."));
  const elapsedMs = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  return toIsoInstant(SERIAL_EPOCH_MS + elapsedMs).slice(0, Number.isInteger(dayCount) ? 10 : 19);
}

export function readDateTime(row: LogRow, column: string): DateTimeCell {
  const text = expandSerialDate(row.getCell(column));
  const [, dateText, timeText, utcOffset] = DATE_TIME_PATTERN.exec(text) ?? [];
  const date = dateText ? parseDate(dateText, row) : null;
  if (date === null) throw new SkippedRowError("invalid_date", column);
  const time = timeText && isCalendarDate(date) ? parseTimeOfDay(timeText, column) : null;
  return { date, time, utcOffset: utcOffset?.toUpperCase() ?? null };
}

/** Returns HH:MM:SS, or null for an empty cell. */
export function readTimeOfDay(row: LogRow, column: string): string | null {
  const text = row.getCell(column);
  return text === "" ? null : parseTimeOfDay(text, column);
}

/** Reads H:MM or H:MM:SS. An empty cell and zero both mean unknown. */
export function readDurationMin(row: LogRow, column: string): number | null {
  const text = row.getCell(column);
  if (text === "") return null;
  const [hours, minutes] = parseClock(text, column).split(":").map(Number);
  return hours * 60 + minutes || null;
}
