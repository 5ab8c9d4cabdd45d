import Papa from "papaparse";

import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { Flight } from "@/core/flights/flight";
import { OVERWING_COLUMNS } from "@/core/imports/formats/overwing";
import { resolveLocalTime, toIsoInstant, toLocalTime } from "@/core/time/local-time";

import { addFormulaGuards } from "./formula-guard";

type CsvRow = Record<(typeof OVERWING_COLUMNS)[number], string>;

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** The airport's local time, or UTC for the rare time that a local one would not give back. */
function formatTime(instant: string | null, airport: Airport): string {
  if (instant === null) return "";
  const epochMs = Date.parse(instant);
  const { date, time } = toLocalTime(epochMs, airport.tz);
  const seconds = toIsoInstant(epochMs).slice(16, 19);
  const local = { date, time: seconds === ":00" ? time : time + seconds };
  const [firstOccurrence] = resolveLocalTime(local, airport.tz).instants;
  return firstOccurrence === epochMs ? `${local.date}T${local.time}` : instant;
}

function formatHoursAndMinutes(durationMin: number | null): string {
  if (durationMin === null) return "";
  return `${Math.floor(durationMin / 60)}:${String(durationMin % 60).padStart(2, "0")}`;
}

function toCsvRow(flight: Flight): CsvRow {
  const { departureAirport, arrivalAirport, plannedArrivalAirport } = flight;
  const destination = plannedArrivalAirport ?? arrivalAirport;
  return {
    Date: flight.date,
    "Flight number": flight.flightNumber ?? "",
    Airline: flight.airline ?? "",
    From: getAirportCode(departureAirport),
    To: getAirportCode(destination),
    "Diverted to": plannedArrivalAirport ? getAirportCode(arrivalAirport) : "",
    "Scheduled departure": formatTime(flight.schedDep, departureAirport),
    "Scheduled arrival": formatTime(flight.schedArr, destination),
    "Actual departure": formatTime(flight.actualDep, departureAirport),
    "Actual arrival": formatTime(flight.actualArr, arrivalAirport),
    Duration: formatHoursAndMinutes(flight.durationMin),
    "Distance (km)": String(Math.round(flight.distanceKm)),
    Aircraft: flight.aircraftType ?? "",
    "From ID": departureAirport.id,
    "To ID": destination.id,
    "Diverted to ID": plannedArrivalAirport ? arrivalAirport.id : "",
  };
}

/** A file that `parseFlightLog` reads back, and in which no cell is a spreadsheet formula. */
export function formatFlightsCsv(flights: readonly Flight[]): string {
  const rows = flights
    .map(toCsvRow)
    .map((row) => OVERWING_COLUMNS.map((column) => addFormulaGuards(row[column])));
  return `${BYTE_ORDER_MARK}${Papa.unparse([OVERWING_COLUMNS, ...rows])}\r\n`;
}
