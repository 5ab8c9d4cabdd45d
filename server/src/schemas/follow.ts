import { z } from "zod";

import { instantSchema, latitudeSchema, longitudeSchema, lookupIdSchema } from "./common.ts";

const flightIdSchema = z.guid().describe("The app's own id of the flight.");

export const followParamsSchema = z.object({ flightId: flightIdSchema });

export const followRequestSchema = z
  .strictObject({
    flightId: flightIdSchema,
    lookupId: lookupIdSchema,
    pushToken: z
      .string()
      .regex(/^[\da-fA-F]{16,512}$/)
      .nullable()
      .describe("An ActivityKit token in hexadecimal. Null removes the token of `tokenType`."),
    tokenType: z
      .enum(["start", "update"])
      .default("update")
      .describe(
        "`start` is the push-to-start token. `update` is the token of a running activity, and " +
          "tells the server not to start one. A follow keeps one token of each type.",
      ),
  })
  .meta({ id: "FollowRequest" });

export const positionSourceSchema = z.enum(["live", "estimate"]).meta({ id: "PositionSource" });

export const flightPhaseSchema = z
  .enum(["scheduled", "airborne", "landed", "cancelled"])
  .meta({ id: "FlightPhase" });

export const followStatusSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    remainingMin: z.int().min(0).describe("Minutes from the response until `arrivalAt`."),
    source: positionSourceSchema,
    at: instantSchema.describe("When the position was observed or estimated."),
    phase: flightPhaseSchema,
    departureAt: instantSchema.describe("Actual, else estimated, else scheduled."),
    arrivalAt: instantSchema.describe("Actual, else estimated, else scheduled."),
  })
  .meta({ id: "FollowStatus" });

export const followResponseSchema = z
  .object({ flightId: flightIdSchema, lookupId: lookupIdSchema, status: followStatusSchema })
  .meta({ id: "FollowResponse" });

export const flightActivityPropsSchema = z
  .object({
    flightNumber: z.string().describe("Empty for a flight that has none."),
    departureCode: z.string(),
    arrivalCode: z.string(),
    departureTime: z.string().describe("`departureAtMs` as `HH:mm` at the departure airport."),
    arrivalTime: z.string().describe("`arrivalAtMs` as `HH:mm` at the arrival airport."),
    arrivalDayOffset: z.int().describe("Local arrival date minus local departure date, in days."),
    departureAtMs: z.int().describe("Epoch milliseconds: actual, else estimated, else scheduled."),
    arrivalAtMs: z.int().describe("Epoch milliseconds: actual, else estimated, else scheduled."),
    delayMin: z.int().min(0).describe("Minutes by which `arrivalAtMs` is later than scheduled."),
    positionText: z
      .string()
      .describe("Starts in lower case: `over the Labrador Sea`, `near Glasgow`, `in Frankfurt`."),
    positionAtMs: z.int().describe("Epoch milliseconds of the position."),
    source: positionSourceSchema,
    phase: flightPhaseSchema,
  })
  .meta({
    id: "FlightActivityProps",
    description:
      "Props of the Live Activity `FlightActivity`. Pushes carry them as a JSON string in " +
      "`aps.content-state.props`.",
  });

export type FollowRequest = z.infer<typeof followRequestSchema>;
export type FlightPhase = z.infer<typeof flightPhaseSchema>;
export type FollowStatus = z.infer<typeof followStatusSchema>;
export type FollowResponse = z.infer<typeof followResponseSchema>;
export type FlightActivityProps = z.infer<typeof flightActivityPropsSchema>;
