import type { Airport } from "@/core/airports/airport";
import { toDeviceLocalTime, toIsoInstant } from "@/core/time/local-time";
import type { FlightRecord } from "@/db/queries/flights";

export type RouteSource = FlightRecord["routeSource"];

export interface Flight extends FlightRecord {
  departureAirport: Airport;
  /** Where the flight landed, also when it was diverted. */
  arrivalAirport: Airport;
  /** The scheduled destination of a diverted flight. */
  plannedArrivalAirport: Airport | null;
}

/** What a form, a lookup or an import knows about a flight. */
export interface FlightInput extends Pick<
  Flight,
  | "flightNumber"
  | "airline"
  | "date"
  | "departureAirport"
  | "arrivalAirport"
  | "plannedArrivalAirport"
  | "schedDep"
  | "schedArr"
  | "actualDep"
  | "actualArr"
  | "aircraftType"
  | "lookupId"
> {
  /** Used only when the times give no duration. */
  durationMin?: number | null;
}

export type FlightTimes = Pick<Flight, "schedDep" | "schedArr" | "actualDep" | "actualArr">;
export type FlightPhase = "upcoming" | "inProgress" | "past";

export function getDepartureInstant(flight: FlightTimes): string | null {
  return flight.actualDep ?? flight.schedDep;
}

/** Until the actual arrival is known, a flight that left late also arrives late. */
export function getArrivalInstant(flight: FlightTimes): string | null {
  const { schedDep, schedArr, actualDep, actualArr } = flight;
  if (actualArr || !schedDep || !schedArr || !actualDep) return actualArr ?? schedArr;
  return toIsoInstant(Date.parse(schedArr) + Date.parse(actualDep) - Date.parse(schedDep));
}

function getMinutesBetween(departure: string | null, arrival: string | null): number | null {
  if (departure === null || arrival === null) return null;
  const minuteCount = Math.round((Date.parse(arrival) - Date.parse(departure)) / 60_000);
  return minuteCount > 0 ? minuteCount : null;
}

/** From the actual times if both are known, otherwise from the scheduled ones. */
export function getDurationMin(flight: FlightTimes): number | null {
  return (
    getMinutesBetween(flight.actualDep, flight.actualArr) ??
    getMinutesBetween(flight.schedDep, flight.schedArr) ??
    getMinutesBetween(getDepartureInstant(flight), getArrivalInstant(flight))
  );
}

export function getFlightPhase(
  flight: FlightTimes & Pick<Flight, "date">,
  now: number,
): FlightPhase {
  const departure = getDepartureInstant(flight);
  if (departure === null) return flight.date > toDeviceLocalTime(now).date ? "upcoming" : "past";
  if (Date.parse(departure) > now) return "upcoming";
  const arrival = getArrivalInstant(flight);
  return arrival !== null && Date.parse(arrival) > now ? "inProgress" : "past";
}

export function getFlightYear(flight: Pick<Flight, "date">): string {
  return flight.date.slice(0, 4);
}
