import { MINUTE_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";

import { readDateTime, readDurationMin } from "../date-cells";
import { buildFlightNumber, readAirport } from "../flight-cells";
import type { LogEntry, LogFormat } from "../log-format";
import type { LogRow } from "../log-row";
import { resolveInstant } from "../timetable-cells";

function readEntry(row: LogRow): LogEntry {
  const departure = readDateTime(row, "Date");
  const { date } = departure;
  const departureAirport = readAirport(row, "From", date);
  const durationMin = readDurationMin(row, "Duration");
  const schedDep = resolveInstant(departure, departureAirport);
  return {
    date,
    departureAirport,
    arrivalAirport: readAirport(row, "To", date),
    plannedArrivalAirport: null,
    schedDep,
    schedArr:
      schedDep && durationMin ? toIsoInstant(Date.parse(schedDep) + durationMin * MINUTE_MS) : null,
    actualDep: null,
    actualArr: null,
    durationMin,
    hasTimeConflict: false,
    flightNumber: buildFlightNumber(row.getCell("Flight_Number")),
    airline: row.getCell("Airline") || null,
    aircraftType: row.getCell("Plane") || null,
  };
}

export const OPENFLIGHTS_FORMAT: LogFormat = {
  name: "OpenFlights",
  columns: ["Date", "From", "To", "Flight_Number", "Airline", "Distance", "Duration", "Plane"],
  dateColumns: ["Date"],
  readEntry,
};
