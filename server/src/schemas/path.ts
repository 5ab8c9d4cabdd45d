import { z } from "zod";

import {
  attributionSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  lookupIdSchema,
} from "./common.ts";
import { legSchema } from "./lookup.ts";

export const MAX_PATH_POINT_COUNT = 2000;

export const pathParamsSchema = z.object({ lookupId: lookupIdSchema });

export const pathPointSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    altM: z.number().nullable().describe("Pressure altitude in metres."),
    t: instantSchema,
  })
  .meta({ id: "PathPoint" });

export const pathResponseSchema = z
  .object({
    points: z
      .array(pathPointSchema)
      .min(2)
      .max(MAX_PATH_POINT_COUNT)
      .describe("Observed positions in time order. Gaps and unobserved ends are not filled."),
    leg: legSchema,
    attributions: z.array(attributionSchema),
  })
  .meta({ id: "PathResponse" });

export type PathPoint = z.infer<typeof pathPointSchema>;
export type PathResponse = z.infer<typeof pathResponseSchema>;
