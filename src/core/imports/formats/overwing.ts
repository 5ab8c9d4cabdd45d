import { getAirportCode, type Airport } from "@/core/airports/airport";
import { findAirportByCode, findAirportById } from "@/core/airports/find-airport";
import { removeFormulaGuards } from "@/core/exports/formula-guard";

import { readDurationMin } from "../date-cells";
import { buildFlightNumber, readAirport } from "../flight-cells";
import type { LogEntry, LogFormat } from "../log-format";
import type { LogRow } from "../log-row";
import { readTimetable, type TimeColumns } from "../timetable-cells";

export const OVERWING_COLUMNS = [
  "Date",
  "Flight number",
  "Airline",
  "From",
  "To",
  "Diverted to",
  "Scheduled departure",
  "Scheduled arrival",
  "Actual departure",
  "Actual arrival",
  "Duration",
  "Distance (km)",
  "Aircraft",
  "From ID",
  "To ID",
  "Diverted to ID",
] as const;

const TIME_COLUMNS: TimeColumns = {
  schedDep: ["Scheduled departure"],
  schedArr: ["Scheduled arrival"],
  actualDep: ["Actual departure"],
  actualArr: ["Actual arrival"],
};

/** The id tells apart airports that have shared a code. A code that was edited overrides it. */
function readIdentifiedAirport(row: LogRow, column: string, date: string): Airport {
  const code = row.getCell(column).toUpperCase();
  const id = row.getCell(`${column} ID`);
  // A lookup by code is indexed, and one by id is not.
  const airportByCode = findAirportByCode(code, date);
  const airport = airportByCode?.id === id ? airportByCode : findAirportById(id);
  return airport && getAirportCode(airport) === code ? airport : readAirport(row, column, date);
}

function readText(row: LogRow, column: string): string {
  return removeFormulaGuards(row.getCell(column));
}

function readEntry(row: LogRow): LogEntry {
  return {
    ...readTimetable(row, {
      timeColumns: TIME_COLUMNS,
      diversionColumn: "Diverted to",
      readAirport: readIdentifiedAirport,
    }),
    durationMin: readDurationMin(row, "Duration"),
    flightNumber: buildFlightNumber(readText(row, "Flight number")),
    airline: readText(row, "Airline") || null,
    aircraftType: readText(row, "Aircraft") || null,
  };
}

export const OVERWING_FORMAT: LogFormat = {
  name: "Overwing",
  columns: OVERWING_COLUMNS,
  dateColumns: ["Date", ...Object.values(TIME_COLUMNS).flat()],
  readEntry,
};
