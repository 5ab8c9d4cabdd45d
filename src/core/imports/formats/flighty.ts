import { findAirline } from "@/core/airlines/find-airline";

import { buildFlightNumber, readAirport } from "../flight-cells";
import { SkippedRowError, type LogEntry, type LogFormat } from "../log-format";
import type { LogRow } from "../log-row";
import { readTimetable, type TimeColumns } from "../timetable-cells";

const TIME_COLUMNS: TimeColumns = {
  schedDep: ["Gate Departure (Scheduled)", "Take off (Scheduled)"],
  actualDep: ["Gate Departure (Actual)", "Take off (Actual)"],
  schedArr: ["Gate Arrival (Scheduled)", "Landing (Scheduled)"],
  actualArr: ["Gate Arrival (Actual)", "Landing (Actual)"],
};
const DATE_COLUMNS = ["Date", ...Object.values(TIME_COLUMNS).flat()];

// A spreadsheet saves booleans in its own language.
const TRUE_PATTERN = /^(true|yes|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const FALSE_PATTERN = /^(|false|no|0|falsch|faux|falso|onwaar)$/i;
const PUNCTUATED_CODE_PATTERN = /^[\p{P} ]*([a-z\d]{2,3})[\p{P} ]*$/iu;

function readEntry(row: LogRow): LogEntry {
  const canceledText = row.getCell("Canceled");
  if (!FALSE_PATTERN.test(canceledText)) {
    const reason = TRUE_PATTERN.test(canceledText) ? "cancelled" : "invalid_value";
    throw new SkippedRowError(reason, "Canceled");
  }
  const airlineCode = row.getCell("Airline").replace(PUNCTUATED_CODE_PATTERN, "$1");
  const airline = findAirline(airlineCode);
  return {
    ...readTimetable(row, {
      timeColumns: TIME_COLUMNS,
      diversionColumn: "Diverted To",
      readAirport,
    }),
    flightNumber: buildFlightNumber(row.getCell("Flight"), airline?.iata ?? airlineCode),
    airline: airline?.name ?? (airlineCode || null),
    aircraftType: row.getCell("Aircraft Type Name") || null,
  };
}

export const FLIGHTY_FORMAT: LogFormat = {
  name: "Flighty",
  columns: [
    ...DATE_COLUMNS,
    "Airline",
    "Flight",
    "From",
    "To",
    "Canceled",
    "Diverted To",
    "Aircraft Type Name",
  ],
  dateColumns: DATE_COLUMNS,
  readEntry,
};
