import { DateTime } from "luxon";

import type { FlightActivityProps, FollowStatus } from "../../schemas/follow.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { getAirportCode } from "../airports.ts";
import { DAY_MS, formatDate, MINUTE_MS } from "../time.ts";
import { describePosition } from "./describe-position.ts";
import { isDestinationUnknown } from "./flight-status.ts";

function getPositionText(leg: Leg, status: FollowStatus): string {
  if (status.phase === "airborne" || isDestinationUnknown(leg)) return describePosition(status);
  const airport = status.phase === "landed" ? leg.arrivalAirport : leg.departureAirport;
  return `in ${airport.city ?? airport.name}`;
}

export function createActivityProps(leg: Leg, status: FollowStatus): FlightActivityProps {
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
