import type { Airport } from "@/core/airports/airport";
import { getDurationMin } from "@/core/flights/flight";
import { LONGEST_PLAUSIBLE_DURATION_MIN } from "@/core/flights/schedule";
import { resolveLocalTime, toIsoInstant } from "@/core/time/local-time";

import { readDateTime, type DateTimeCell } from "./date-cells";
import type { LogEntry } from "./log-format";
import type { LogRow } from "./log-row";

/** For each time, the columns that can hold it, best first. */
export type TimeColumns = Record<
  "schedDep" | "schedArr" | "actualDep" | "actualArr",
  readonly string[]
>;

interface TimetableLayout {
  timeColumns: TimeColumns;
  diversionColumn: string;
  readAirport(row: LogRow, column: string, date: string): Airport;
}

type Timetable = Omit<LogEntry, "flightNumber" | "airline" | "aircraftType">;

function readTime(row: LogRow, columns: readonly string[]): DateTimeCell | null {
  const column = columns.find((name) => row.getCell(name) !== "");
  return column ? readDateTime(row, column) : null;
}

/** Of a local time that occurs twice, takes the first occurrence that is later than `after`. */
export function resolveInstant(
  cell: DateTimeCell | null,
  airport: Airport,
  after: string | null = null,
): string | null {
  if (!cell?.time) return null;
  const { date, time, utcOffset } = cell;
  if (utcOffset) return toIsoInstant(Date.parse(`${date}T${time}${utcOffset}`));
  const instants = resolveLocalTime({ date, time }, airport.tz).instants.map(toIsoInstant);
  return instants.find((instant) => after === null || instant > after) ?? instants[0];
}

function keepIfAfter(arrival: string | null, departure: string | null): string | null {
  return arrival !== null && departure !== null && arrival <= departure ? null : arrival;
}

/** Reads a row that gives each of its times with a date, and may name a diversion. */
export function readTimetable(row: LogRow, layout: TimetableLayout): Timetable {
  const { timeColumns, diversionColumn, readAirport } = layout;
  const scheduledDeparture = readTime(row, timeColumns.schedDep);
  // A spreadsheet rewrites the Date column in its own order, but leaves ISO times alone.
  const { date } =
    scheduledDeparture?.utcOffset === null ? scheduledDeparture : readDateTime(row, "Date");
  const departureAirport = readAirport(row, "From", date);
  const destination = readAirport(row, "To", date);
  const arrivalAirport = row.getCell(diversionColumn)
    ? readAirport(row, diversionColumn, date)
    : destination;

  const schedDep = resolveInstant(scheduledDeparture, departureAirport);
  const actualDep = resolveInstant(readTime(row, timeColumns.actualDep), departureAirport);
  const schedArr = resolveInstant(readTime(row, timeColumns.schedArr), destination, schedDep);
  const actualArr = resolveInstant(readTime(row, timeColumns.actualArr), arrivalAirport, actualDep);
  const times = {
    schedDep,
    actualDep,
    schedArr: keepIfAfter(schedArr, schedDep),
    actualArr: keepIfAfter(actualArr, actualDep),
  };
  return {
    ...times,
    date,
    departureAirport,
    arrivalAirport,
    plannedArrivalAirport: arrivalAirport.id === destination.id ? null : destination,
    hasTimeConflict:
      times.schedArr !== schedArr ||
      times.actualArr !== actualArr ||
      (getDurationMin(times) ?? 0) > LONGEST_PLAUSIBLE_DURATION_MIN,
  };
}
