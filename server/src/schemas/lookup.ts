import { z } from "zod";

import { normalizeFlightNumber } from "../core/flight-number.ts";
import { flightDateSchema } from "../core/lookup-id.ts";
import {
  attributionSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  lookupIdSchema,
} from "./common.ts";

export const lookupQuerySchema = z.strictObject({
  flight: z
    .string()
    .max(20)
    .transform(normalizeFlightNumber)
    .pipe(z.string({ error: "Expected an airline code followed by 1 to 4 digits" }))
    .meta({
      description: "Case, spaces, hyphens and leading zeros are ignored.",
      example: "LH400",
    }),
  date: flightDateSchema.describe("The departure airport's local date."),
});

export const airportSchema = z
  .object({
    iata: z.string().nullable(),
    icao: z.string().nullable(),
    name: z.string(),
    city: z.string().nullable(),
    country: z.string().nullable().describe("ISO 3166-1 alpha-2 code."),
    lat: latitudeSchema,
    lon: longitudeSchema,
    tz: z.string().describe("IANA time zone."),
  })
  .meta({ id: "Airport", description: "At least one of `iata` and `icao` is set." });

export const legStatusSchema = z
  .enum(["scheduled", "airborne", "landed", "diverted", "cancelled", "unknown"])
  .meta({ id: "LegStatus" });

export const legSchema = z
  .object({
    lookupId: lookupIdSchema,
    flightNumber: z.string(),
    date: z.iso.date().describe("The departure airport's local date."),
    status: legStatusSchema,
    airline: z.string().nullable(),
    aircraftType: z.string().nullable().describe("Free text, such as `Boeing 747-8`."),
    departureAirport: airportSchema,
    arrivalAirport: airportSchema,
    scheduledArrivalAirport: z
      .union([airportSchema, z.null()])
      .describe("Set when `arrivalAirport` is a diversion airport. `schedArr` refers to this one."),
    schedDep: instantSchema,
    schedArr: instantSchema.nullable().describe("Null when no source has an arrival time."),
    estimatedDep: instantSchema.nullable().describe("Null once `actualDep` is known."),
    estimatedArr: instantSchema.nullable().describe("Null once `actualArr` is known."),
    actualDep: instantSchema.nullable(),
    actualArr: instantSchema.nullable(),
  })
  .meta({ id: "Leg" });

export const lookupResponseSchema = z
  .object({
    legs: z.array(legSchema).describe("In order of departure. Empty when nothing matches."),
    attributions: z.array(attributionSchema),
  })
  .meta({ id: "LookupResponse" });

export type Airport = z.infer<typeof airportSchema>;
export type LegStatus = z.infer<typeof legStatusSchema>;
export type Leg = z.infer<typeof legSchema>;
export type LookupResponse = z.infer<typeof lookupResponseSchema>;
