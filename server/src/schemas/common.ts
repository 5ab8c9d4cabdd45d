import { z } from "zod";

import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from "../core/errors.ts";
import { parseLookupId } from "../core/lookup-id.ts";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const instantSchema = z.iso.datetime();

export const installIdSchema = z.guid({ error: "Expected a UUID in the X-Install-Id header" });

export const lookupIdSchema = z
  .string()
  .refine((lookupId) => parseLookupId(lookupId) !== null, {
    error: "Expected a lookupId from GET /lookup",
  })
  .meta({ example: "LH400_2025-03-02_FRA" });

export const attributionSchema = z
  .object({
    id: z.string().describe("Stable key of the data source."),
    text: z.string().describe("The credit line to show."),
    url: z.url(),
    license: z.string().nullable(),
  })
  .meta({ id: "Attribution" });

export const errorCodeSchema = z
  .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: "ErrorCode" });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string().describe("For developers, not users.") })
  .meta({ id: "ErrorResponse" });

export const healthResponseSchema = z
  .object({ status: z.literal("ok") })
  .meta({ id: "HealthResponse" });

export type Attribution = z.infer<typeof attributionSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
