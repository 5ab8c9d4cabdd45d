import { getAirportCode } from "@/core/airports/airport";
import { isAtAirport } from "@/core/flights/route";
import { describePosition } from "@/core/places/describe-position";
import { MINUTE_MS } from "@/core/time/durations";
import { getDayDifference, toLocalTime } from "@/core/time/local-time";
import type { ActivityContent } from "@/services/lock-screen";

import { LIVE_MAX_AGE_MS } from "./flight-position";
import type { FollowView } from "./follow-view";

/** An activity that starts after its stale date shows nothing. */
const MIN_FRESH_DURATION_MS = MINUTE_MS;

/** In the server's wording, because its pushes and the app's updates alternate on one activity. */
export function getPositionText({ flight, position }: FollowView): string {
  const airport = position.phase === "landed" ? flight.arrivalAirport : flight.departureAirport;
  if (position.phase !== "airborne" && isAtAirport(position, airport)) return `in ${airport.city}`;
  const { kind, name } = describePosition(position);
  return `${kind === "city" ? "near" : "over"} ${name}`;
}

export function getDelayMin({ flight, times }: FollowView): number {
  const delayMs = flight.schedArr ? times.arrivalAtMs - Date.parse(flight.schedArr) : 0;
  return Math.max(0, Math.round(delayMs / MINUTE_MS));
}

export function buildActivityContent(view: FollowView, nowMs: number): ActivityContent {
  const { flight, times, position } = view;
  const departure = toLocalTime(times.departureAtMs, flight.departureAirport.tz);
  const arrival = toLocalTime(times.arrivalAtMs, flight.arrivalAirport.tz);
  // The stale date is the layout's only redraw without an update, so it never misses the arrival.
  const redrawAtMs = view.canStart ? times.arrivalAtMs : Infinity;
  const staleAtMs = Math.min(position.atMs + LIVE_MAX_AGE_MS, redrawAtMs);
  return {
    flightId: flight.id,
    staleAtMs: Math.max(staleAtMs, nowMs + MIN_FRESH_DURATION_MS),
    props: {
      flightNumber: flight.flightNumber ?? "",
      departureCode: getAirportCode(flight.departureAirport),
      arrivalCode: getAirportCode(flight.arrivalAirport),
      departureTime: departure.time,
      arrivalTime: arrival.time,
      arrivalDayOffset: getDayDifference(departure.date, arrival.date),
      departureAtMs: times.departureAtMs,
      arrivalAtMs: times.arrivalAtMs,
      delayMin: getDelayMin(view),
      positionText: getPositionText(view),
      positionAtMs: position.atMs,
      source: position.source,
      phase: position.phase,
    },
  };
}
