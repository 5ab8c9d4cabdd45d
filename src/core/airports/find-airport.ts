import type { Airport } from "./airport";
import { findAirportRow, getAirportStatus, loadAirportTable, toAirport } from "./airport-table";

export interface AirportCodes {
  iata?: string | null;
  icao?: string | null;
}

function normalizeCode(code: string | null | undefined): string {
  return (code ?? "").trim().toUpperCase();
}

/** A year or a month is taken at its midpoint, which gives the more likely side of a cutoff. */
function toFullDate(date: string): string {
  if (date.length === "YYYY".length) return `${date}-07-01`;
  return date.length === "YYYY-MM".length ? `${date}-15` : date;
}

function findPreviousAirport(code: string, date: string | undefined): Airport | null {
  if (!date) return null;
  const reassignment = loadAirportTable().reassignments.find(
    (candidate) => candidate.code === code && toFullDate(date) < candidate.untilDate,
  );
  return reassignment ? findAirportById(reassignment.previousAirportId) : null;
}

export function findAirportById(id: string): Airport | null {
  const row = findAirportRow(id);
  return row ? toAirport(row) : null;
}

/**
 * The airport that a current or former IATA or ICAO code meant on `date` (YYYY, YYYY-MM or
 * YYYY-MM-DD), or means today when there is no `date`.
 */
export function findAirportByCode(code: string, date?: string): Airport | null {
  const normalizedCode = normalizeCode(code);
  const previousAirport = findPreviousAirport(normalizedCode, date);
  if (previousAirport) return previousAirport;
  const { rows, rowIndexByCode } = loadAirportTable();
  const rowIndex = rowIndexByCode[normalizedCode];
  return rowIndex === undefined ? null : toAirport(rows[rowIndex]);
}

/** Where the two codes name different airports the ICAO code wins, because it moves less often. */
export function findAirportByCodes(codes: AirportCodes, date?: string): Airport | null {
  const iata = normalizeCode(codes.iata);
  const icao = normalizeCode(codes.icao);
  // Exports give today's ICAO code even for a flight from before the IATA code moved.
  const previousAirport = findPreviousAirport(iata, date);
  if (previousAirport) return previousAirport;
  const iataAirport = findAirportByCode(iata);
  if (iataAirport?.icao === icao) return iataAirport;
  return findAirportByCode(icao, date) ?? iataAirport;
}

export function isAirportClosed(airport: Pick<Airport, "id">): boolean {
  const row = findAirportRow(airport.id);
  return row !== undefined && getAirportStatus(row) === "closed";
}
