import { inferArrivalDayOffset, type ScheduleInput } from "@/core/flights/schedule";
import { MINUTE_MS } from "@/core/time/durations";
import { addDays, isCalendarDate, resolveLocalTime, toIsoInstant } from "@/core/time/local-time";

import { readDateTime, readDurationMin, readTimeOfDay } from "../date-cells";
import { buildFlightNumber, readAirport, splitNameAndCodes } from "../flight-cells";
import type { LogEntry, LogFormat } from "../log-format";
import type { LogRow } from "../log-row";

type Times = Pick<LogEntry, "schedDep" | "schedArr" | "hasTimeConflict">;

/** The export writes this for an unknown time too. */
const MIDNIGHT = "00:00:00";
const DURATION_TOLERANCE_MIN = 5;
const NO_TIMES: Times = { schedDep: null, schedArr: null, hasTimeConflict: false };

/** The export has no arrival date: takes the day that comes closest to `durationMin`. */
function resolveTimes(input: ScheduleInput, durationMin: number | null): Times {
  const { date, departureTime, arrivalTime, departureAirport, arrivalAirport } = input;
  if (!isCalendarDate(date) || (departureTime === MIDNIGHT && arrivalTime === MIDNIGHT)) {
    return NO_TIMES;
  }
  const arrivalDate = addDays(date, inferArrivalDayOffset(input, durationMin ?? undefined));
  const departures = resolveLocalTime({ date, time: departureTime }, departureAirport.tz).instants;
  const arrivals = resolveLocalTime(
    { date: arrivalDate, time: arrivalTime },
    arrivalAirport.tz,
  ).instants;

  // The duration also tells the two occurrences of a time apart when the clocks go back.
  const candidates = departures.flatMap((departure) =>
    arrivals.map((arrival) => ({ departure, arrival })),
  );
  const confirmed = candidates.find(
    ({ departure, arrival }) =>
      durationMin !== null &&
      Math.abs((arrival - departure) / MINUTE_MS - durationMin) <= DURATION_TOLERANCE_MIN,
  );
  const { departure, arrival } = confirmed ?? candidates[0];
  const schedDep = toIsoInstant(departure);
  const schedArr = toIsoInstant(arrival);
  if (!confirmed && departureTime === MIDNIGHT) return NO_TIMES;
  if (!confirmed && arrivalTime === MIDNIGHT) return { ...NO_TIMES, schedDep };
  if (arrival <= departure) return { schedDep, schedArr: null, hasTimeConflict: true };
  return { schedDep, schedArr, hasTimeConflict: durationMin !== null && !confirmed };
}

function readEntry(row: LogRow): LogEntry {
  const { date } = readDateTime(row, "Date");
  const leg = {
    date,
    departureAirport: readAirport(row, "From", date),
    arrivalAirport: readAirport(row, "To", date),
  };
  const departureTime = readTimeOfDay(row, "Dep time") ?? MIDNIGHT;
  const arrivalTime = readTimeOfDay(row, "Arr time") ?? MIDNIGHT;
  const durationMin = readDurationMin(row, "Duration");
  const airline = splitNameAndCodes(row.getCell("Airline"));
  const aircraft = splitNameAndCodes(row.getCell("Aircraft"));
  return {
    ...leg,
    ...resolveTimes({ ...leg, departureTime, arrivalTime }, durationMin),
    durationMin,
    plannedArrivalAirport: null,
    actualDep: null,
    actualArr: null,
    flightNumber: buildFlightNumber(row.getCell("Flight number"), airline.codes.find(Boolean)),
    airline: airline.name,
    aircraftType: aircraft.name ?? (aircraft.codes[0] || null),
  };
}

export const FLIGHTRADAR_FORMAT: LogFormat = {
  name: "myFlightradar24",
  columns: [
    "Date",
    "Flight number",
    "From",
    "To",
    "Dep time",
    "Arr time",
    "Duration",
    "Airline",
    "Aircraft",
  ],
  dateColumns: ["Date"],
  readEntry,
};
