import type { Airport } from "./airport";

export type AirportStatus = "scheduled" | "unscheduled" | "closed";

/** A code that belonged to another airport until `untilDate` (exclusive, YYYY-MM-DD). */
export interface CodeReassignment {
  code: string;
  untilDate: string;
  previousAirportId: string;
}

export type AirportRow = [
  id: string,
  iata: string | null,
  icao: string | null,
  name: string,
  city: string,
  country: string,
  lat: number,
  lon: number,
  tz: string,
  status: AirportStatus,
];

export interface AirportTable {
  /** Largest airport first. */
  rows: AirportRow[];
  /** For each row, its folded codes, cities and names, in the form "| fra | eddf | frankfurt |". */
  searchTexts: string[];
  /** Current and former IATA and ICAO codes. */
  rowIndexByCode: Record<string, number | undefined>;
  reassignments: CodeReassignment[];
}

/** `require` defers evaluating the table until its first use, which keeps it out of the launch. */
export function loadAirportTable(): AirportTable {
  return require("../../../assets/geodata/airports.json");
}

export function toAirport(row: AirportRow): Airport {
  const [id, iata, icao, name, city, country, lat, lon, tz] = row;
  return { id, iata, icao, name, city, country, lat, lon, tz };
}

export function getAirportStatus(row: AirportRow): AirportStatus {
  return row[9];
}

export function findAirportRow(id: string): AirportRow | undefined {
  return loadAirportTable().rows.find((row) => row[0] === id);
}
