import { z } from "zod";

import { normalizeFlightNumber } from "./flight-number.ts";

export interface FlightQuery {
  /** In the form that `normalizeFlightNumber` returns. */
  flightNumber: string;
  /** `YYYY-MM-DD` at the departure airport. */
  date: string;
}

const LOOKUP_ID_PATTERN = /^([A-Z\d]{3,7})_([\d-]{10})_[A-Z\d]{3,4}(?:_\d{1,2})?$/;

/** PostgreSQL and the providers reject years such as 0000 that ISO 8601 allows. */
export const flightDateSchema = z.iso.date().refine((date) => date >= "1900-01-01", {
  error: "Expected a date from 1900-01-01",
});

/**
 * `occurrenceIndex` is 0 for the first departure from that airport on that date. It separates the
 * legs of a circular route, which leaves one airport twice under one number.
 */
export function formatLookupId(
  query: FlightQuery,
  departureCode: string,
  occurrenceIndex: number,
): string {
  const suffix = occurrenceIndex === 0 ? "" : `_${occurrenceIndex + 1}`;
  return `${query.flightNumber}_${query.date}_${departureCode}${suffix}`;
}

/** Returns the query whose result contains the leg, or null when `lookupId` is malformed. */
export function parseLookupId(lookupId: string): FlightQuery | null {
  const match = LOOKUP_ID_PATTERN.exec(lookupId);
  if (!match) return null;
  const [, flightNumber, date] = match;
  const isValid =
    normalizeFlightNumber(flightNumber) === flightNumber &&
    flightDateSchema.safeParse(date).success;
  return isValid ? { flightNumber, date } : null;
}
