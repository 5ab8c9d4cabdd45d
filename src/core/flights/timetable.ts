import { getDayDifference, toLocalTime } from "@/core/time/local-time";

import type { FlightInput } from "./flight";

/** An airport's wall clock, and its day relative to the flight's date. */
export interface TimetableTime {
  time: string;
  dayOffset: number;
}

export interface TimetableEntry {
  /** The actual time if known, otherwise the scheduled one. */
  current: TimetableTime | null;
  /** The scheduled time, where the actual one differs. */
  superseded: TimetableTime | null;
}

export type TimetableFlight = Omit<
  FlightInput,
  "flightNumber" | "airline" | "aircraftType" | "lookupId"
>;

export function getTimetable(flight: TimetableFlight): {
  departure: TimetableEntry;
  arrival: TimetableEntry;
} {
  function getTime(instant: string | null, timeZone: string): TimetableTime | null {
    if (instant === null) return null;
    const { date, time } = toLocalTime(instant, timeZone);
    return { time, dayOffset: getDayDifference(flight.date, date) };
  }
  function getEntry(scheduled: TimetableTime | null, actual: TimetableTime | null): TimetableEntry {
    const isSuperseded = actual !== null && actual.time !== scheduled?.time;
    return { current: actual ?? scheduled, superseded: isSuperseded ? scheduled : null };
  }
  const departureZone = flight.departureAirport.tz;
  const arrivalZone = flight.arrivalAirport.tz;
  const scheduledArrival = getTime(
    flight.schedArr,
    flight.plannedArrivalAirport?.tz ?? arrivalZone,
  );
  const actualArrival = getTime(flight.actualArr, arrivalZone);
  return {
    departure: getEntry(
      getTime(flight.schedDep, departureZone),
      getTime(flight.actualDep, departureZone),
    ),
    // The scheduled arrival of a diverted flight belongs to another airport.
    arrival: flight.plannedArrivalAirport
      ? { current: actualArrival, superseded: scheduledArrival }
      : getEntry(scheduledArrival, actualArrival),
  };
}
