import { DateTime } from "luxon";

import type { FlightActivityProps, FollowStatus } from "../../schemas/follow.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { findAirportAt, getAirportCode } from "../airports.ts";
import { DAY_MS, formatDate, MINUTE_MS } from "../time.ts";
import { describePosition } from "./describe-position.ts";
import { findUnplannedLanding, type FlightState, isDestinationUnknown } from "./flight-status.ts";

/** The leg as a diversion to where the aircraft is on the ground, if that is another airport. */
function getFlownLeg(state: FlightState): Leg {
  const { leg } = state;
  const landing = findUnplannedLanding(state);
  if (!landing) return leg;
  const airport = findAirportAt(landing);
  return {
    ...leg,
    status: "diverted",
    arrivalAirport: airport ?? leg.arrivalAirport,
    scheduledArrivalAirport: airport ? leg.arrivalAirport : null,
  };
}

function getPositionText(leg: Leg, status: FollowStatus): string {
  if (status.phase === "airborne" || isDestinationUnknown(leg)) return describePosition(status);
  const airport = status.phase === "landed" ? leg.arrivalAirport : leg.departureAirport;
  return `in ${airport.city ?? airport.name}`;
}

export function createActivityProps(state: FlightState, status: FollowStatus): FlightActivityProps {
  const leg = getFlownLeg(state);
  const departureAtMs = Date.parse(status.departureAt);
  const arrivalAtMs = Date.parse(status.arrivalAt);
  const departureZone = leg.departureAirport.tz;
  const arrivalZone = leg.arrivalAirport.tz;
  const departureDateMs = Date.parse(formatDate(departureAtMs, departureZone));
  const arrivalDateMs = Date.parse(formatDate(arrivalAtMs, arrivalZone));
  const delayMs = leg.schedArr ? arrivalAtMs - Date.parse(leg.schedArr) : 0;
  return {
    flightNumber: leg.flightNumber,
    departureCode: getAirportCode(leg.departureAirport),
    arrivalCode: getAirportCode(leg.arrivalAirport),
    departureTime: DateTime.fromMillis(departureAtMs, { zone: departureZone }).toFormat("HH:mm"),
    arrivalTime: DateTime.fromMillis(arrivalAtMs, { zone: arrivalZone }).toFormat("HH:mm"),
    arrivalDayOffset: (arrivalDateMs - departureDateMs) / DAY_MS,
    departureAtMs,
    arrivalAtMs,
    delayMin: Math.max(0, Math.round(delayMs / MINUTE_MS)),
    positionText: getPositionText(leg, status),
    positionAtMs: Date.parse(status.at),
    source: status.source,
    phase: status.phase,
  };
}
