import type { components } from "@/api/schema";
import type { Airport } from "@/core/airports/airport";
import { findAirportByCodes } from "@/core/airports/find-airport";
import { AppError } from "@/core/app-error";
import type { FlightInput } from "@/core/flights/flight";
import { getDistanceKm } from "@/core/geo/great-circle";
import { isTimeZone } from "@/core/time/time-zone";

type ApiSchemas = components["schemas"];

/** A bundled airport farther away than this is another airport that once had the same code. */
const SAME_AIRPORT_RADIUS_KM = 25;

export type LegStatus = ApiSchemas["LegStatus"];

/** One leg that a lookup found, ready to be saved. */
export interface Leg extends FlightInput {
  lookupId: string;
  status: LegStatus;
}

function resolveAirport(airport: ApiSchemas["Airport"], date: string): Airport {
  const bundled = findAirportByCodes(airport, date);
  if (bundled && getDistanceKm(bundled, airport) <= SAME_AIRPORT_RADIUS_KM) return bundled;
  if (!isTimeZone(airport.tz)) {
    throw new AppError("lookup_unavailable", `The server sent an unknown tz=${airport.tz}`);
  }
  return {
    ...airport,
    id: `lookup-${airport.icao ?? airport.iata}`,
    city: airport.city ?? airport.name,
    country: airport.country ?? "",
  };
}

export function toLeg(leg: ApiSchemas["Leg"]): Leg {
  const { lookupId, status, flightNumber, airline, date, aircraftType } = leg;
  const { schedDep, schedArr, actualDep, actualArr, scheduledArrivalAirport } = leg;
  return {
    lookupId,
    status,
    flightNumber,
    airline,
    date,
    aircraftType,
    schedDep,
    schedArr,
    actualDep,
    actualArr,
    departureAirport: resolveAirport(leg.departureAirport, date),
    arrivalAirport: resolveAirport(leg.arrivalAirport, date),
    plannedArrivalAirport: scheduledArrivalAirport && resolveAirport(scheduledArrivalAirport, date),
  };
}
