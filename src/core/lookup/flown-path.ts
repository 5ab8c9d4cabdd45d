import { getFlightPhase, type Flight } from "@/core/flights/flight";
import { normalizeFlightNumber } from "@/core/flights/flight-number";
import { findFlight, getFlight } from "@/core/flights/read-flights";
import { isSameLeg, updateFlight } from "@/core/flights/save-flight";
import { DAY_MS } from "@/core/time/durations";
import type { Database } from "@/db/database";
import { hasPublicPath } from "@/db/queries/public-paths";
import type { Services } from "@/services/services";

import { fetchLegs, fetchPath, type LookupQuery, type PathResult } from "./fetch-legs";
import type { Leg } from "./leg";

/** A flight that was never looked up is offered a path only while the archive is likely to have it. */
const ARCHIVE_AGE_MS = 30 * DAY_MS;

function getLookupQuery({ flightNumber, date }: Flight): LookupQuery | null {
  const normalized = normalizeFlightNumber(flightNumber ?? "");
  return normalized !== null && date.length === "YYYY-MM-DD".length
    ? { flightNumber: normalized, date }
    : null;
}

export function canRequestFlownPath(database: Database, flight: Flight, now: number): boolean {
  const isRecent = now - Date.parse(flight.date) < ARCHIVE_AGE_MS;
  return (
    getLookupQuery(flight) !== null &&
    (flight.lookupId !== null || isRecent) &&
    getFlightPhase(flight, now) !== "upcoming" &&
    !hasPublicPath(database, flight.id)
  );
}

function isLegOf(flight: Flight, leg: Leg): boolean {
  const arrivalIds = [leg.arrivalAirport.id, leg.plannedArrivalAirport?.id];
  return (
    leg.departureAirport.id === flight.depAirportId && arrivalIds.includes(flight.arrAirportId)
  );
}

/** The current row of `flight`. Null if it was deleted, or its number, date or airports changed. */
function findUnchangedFlight(database: Database, flight: Flight): Flight | null {
  const current = findFlight(database, flight.id);
  return current?.flightNumber === flight.flightNumber && isSameLeg(current, flight)
    ? current
    : null;
}

/** Refreshes the flight's actual times and diversion, then fetches its path without saving it. */
export async function requestFlownPath(
  services: Pick<Services, "apiClient" | "database">,
  flightId: string,
): Promise<PathResult> {
  const { database } = services;
  const requestedFlight = getFlight(database, flightId);
  const query = getLookupQuery(requestedFlight);
  const { legs } = query ? await fetchLegs(services, query) : { legs: [] };
  // The flight can be edited or deleted while either request is pending.
  const flight = findUnchangedFlight(database, requestedFlight);
  if (!flight) return { status: "notFound" };
  const leg = legs.find(
    (candidate) => candidate.date === flight.date && isLegOf(flight, candidate),
  );
  if (!leg) return { status: "notFound" };
  updateFlight(database, flightId, {
    ...leg,
    flightNumber: flight.flightNumber,
    airline: flight.airline ?? leg.airline,
    aircraftType: flight.aircraftType ?? leg.aircraftType,
    schedDep: flight.schedDep ?? leg.schedDep,
    schedArr: flight.schedArr ?? leg.schedArr,
    actualDep: leg.actualDep ?? flight.actualDep,
    actualArr: leg.actualArr ?? flight.actualArr,
    durationMin: flight.durationMin,
  });
  const refreshedFlight = getFlight(database, flightId);
  const path = await fetchPath(services, leg.lookupId);
  return findUnchangedFlight(database, refreshedFlight) ? path : { status: "notFound" };
}
