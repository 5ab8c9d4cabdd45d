import { IANAZone } from "luxon";
import { z } from "zod";

import { findAirport } from "../core/airports.ts";
import { normalizeFlightNumber } from "../core/flight-number.ts";
import type { ReportedLeg } from "../core/types.ts";
import { latitudeSchema, longitudeSchema } from "../schemas/common.ts";
import type { Airport, LegStatus } from "../schemas/lookup.ts";

const LEG_STATUSES = new Map<string, LegStatus>([
  ["Expected", "scheduled"],
  ["CheckIn", "scheduled"],
  ["Boarding", "scheduled"],
  ["GateClosed", "scheduled"],
  ["Delayed", "scheduled"],
  ["Departed", "airborne"],
  ["EnRoute", "airborne"],
  ["Approaching", "airborne"],
  ["Arrived", "landed"],
  ["Diverted", "diverted"],
  ["Canceled", "cancelled"],
]);

/** `{ utc: "2026-08-24 11:30Z" }` */
const timeSchema = z
  .object({ utc: z.string().regex(/^\d{4}-\d\d-\d\d[ T]\d\d:\d\d(:\d\d)?Z$/) })
  .transform(({ utc }) => new Date(utc.replace(" ", "T")))
  .pipe(z.date())
  .transform((date) => date.toISOString())
  .nullish();

/** An absent or malformed value is not worth failing the lookup for. */
function createOptionalSchema(pattern: RegExp): z.ZodType<string | null> {
  return z.string().regex(pattern).nullable().catch(null);
}

const textSchema = createOptionalSchema(/^.{1,100}$/);

const airportSchema = z.object({
  iata: createOptionalSchema(/^[A-Z\d]{3}$/),
  icao: createOptionalSchema(/^[A-Z\d]{4}$/),
  name: textSchema,
  municipalityName: textSchema,
  countryCode: createOptionalSchema(/^[A-Za-z]{2}$/),
  timeZone: textSchema,
  location: z.object({ lat: latitudeSchema, lon: longitudeSchema }).nullish(),
});

const movementSchema = z.object({
  airport: airportSchema,
  scheduledTime: timeSchema,
  revisedTime: timeSchema,
  runwayTime: timeSchema,
  predictedTime: timeSchema,
});

const rowSchema = z.object({
  number: z.string(),
  status: z.string(),
  callSign: textSchema,
  departure: movementSchema,
  arrival: movementSchema,
  aircraft: z.object({ modeS: createOptionalSchema(/^[\da-f]{6}$/i), model: textSchema }).nullish(),
  airline: z.object({ name: textSchema }).nullish(),
});

/** Fills omitted fields from the airport table. Returns null when the airport stays unknown. */
function toAirport(reported: z.infer<typeof airportSchema>): Airport | null {
  const known = findAirport(reported.icao) ?? findAirport(reported.iata);
  const location = reported.location ?? known;
  const name = reported.name ?? known?.name;
  const tz = [reported.timeZone, known?.tz].find((zone) => zone && IANAZone.isValidZone(zone));
  if (!(reported.iata ?? reported.icao) || !location || !name || !tz) return null;
  return {
    iata: reported.iata ?? known?.iata ?? null,
    icao: reported.icao ?? known?.icao ?? null,
    name,
    city: reported.municipalityName ?? known?.city ?? null,
    country: reported.countryCode?.toUpperCase() ?? known?.country ?? null,
    lat: location.lat,
    lon: location.lon,
    tz,
  };
}

/** For a row with no timetable arrival: the revised one, less the delay at departure. */
function inferScheduledArrival(
  schedDep: string,
  revisedDep: string | null,
  revisedArr: string | null,
): string | null {
  if (revisedArr === null) return null;
  const delayMs = Date.parse(revisedDep ?? schedDep) - Date.parse(schedDep);
  return new Date(Date.parse(revisedArr) - delayMs).toISOString();
}

/** No field means "actual": the status decides whether a revised time has happened. */
function toLeg(row: z.infer<typeof rowSchema>, queriedNumber: string): ReportedLeg | null {
  const departureAirport = toAirport(row.departure.airport);
  const arrivalAirport = toAirport(row.arrival.airport);
  const revisedDep = row.departure.revisedTime ?? row.departure.runwayTime ?? null;
  const revisedArr = row.arrival.revisedTime ?? row.arrival.runwayTime ?? null;
  const schedDep = row.departure.scheduledTime ?? revisedDep;
  if (!departureAirport || !arrivalAirport || !schedDep) return null;

  const status = LEG_STATUSES.get(row.status) ?? "unknown";
  const hasArrived = status === "landed";
  const hasDeparted = hasArrived || status === "airborne" || status === "diverted";
  return {
    flightNumber: normalizeFlightNumber(row.number) ?? queriedNumber,
    status,
    airline: row.airline?.name ?? null,
    aircraftType: row.aircraft?.model ?? null,
    departureAirport,
    arrivalAirport,
    schedDep,
    schedArr:
      row.arrival.scheduledTime ??
      inferScheduledArrival(schedDep, revisedDep, revisedArr) ??
      row.arrival.predictedTime ??
      null,
    estimatedDep: hasDeparted ? null : revisedDep,
    estimatedArr: hasArrived ? null : revisedArr,
    actualDep: hasDeparted ? revisedDep : null,
    actualArr: hasArrived ? revisedArr : null,
    aircraftHex: row.aircraft?.modeS?.toLowerCase() ?? null,
    callsign: row.callSign,
  };
}

/** Omits rows without a departure time or with an unknown airport. Throws on any other shape. */
export function parseLegs(bytes: Buffer, queriedNumber: string): ReportedLeg[] {
  const rows = z.array(rowSchema).parse(JSON.parse(bytes.toString()));
  return rows.flatMap((row) => toLeg(row, queriedNumber) ?? []);
}
