import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import { z } from "zod";

import { SECOND_MS } from "../core/time.ts";
import type { LivePosition, TracePoint } from "../core/types.ts";
import { latitudeSchema, longitudeSchema } from "../schemas/common.ts";

const METERS_PER_FOOT = 0.3048;
const NEW_LEG_FLAG = 2;
const MAX_TAXI_SPEED_KNOTS = 40;
/** Above the highest airport. */
const MAX_TAXI_ALTITUDE_FEET = 16_000;
const MAX_TIME_MS = Date.parse("2200-01-01");
const MAX_POSITION_AGE_SEC = 86_400;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const MAX_TRACE_SIZE_BYTES = 32 * 1024 * 1024;

const altitudeSchema = z.union([z.number(), z.literal("ground")]).nullish();
const callsignSchema = z.string().trim().optional();

const traceFileSchema = z.object({
  timestamp: z.number(),
  trace: z.array(
    z
      .tuple([
        z.number(), // Seconds after `timestamp`
        latitudeSchema,
        longitudeSchema,
        altitudeSchema, // Feet
        z.number().nullable(), // Ground speed in knots
        z.unknown(), // Track
        z.int(), // Bit flags
        z.unknown(), // Vertical rate
        z.object({ flight: callsignSchema }).nullable(),
      ])
      .rest(z.unknown()),
  ),
});

const liveResponseSchema = z.object({
  now: z.number().min(0).max(MAX_TIME_MS),
  ac: z.array(
    z.object({
      hex: z.string(),
      flight: callsignSchema,
      lat: latitudeSchema.optional(),
      lon: longitudeSchema.optional(),
      alt_baro: altitudeSchema,
      gs: z.number().nullish(),
      seen_pos: z.number().min(0).max(MAX_POSITION_AGE_SEC).optional(),
    }),
  ),
});

/** Some transponders report an altitude while they taxi. */
function isOnGround(altitude: z.infer<typeof altitudeSchema>, speedKnots?: number | null): boolean {
  return altitude === "ground" || (speedKnots ?? Infinity) < MAX_TAXI_SPEED_KNOTS;
}

/** Trace files are gzip, but fetch has already decompressed those sent with Content-Encoding. */
export async function parseTraceFile(bytes: Buffer): Promise<TracePoint[]> {
  const json = bytes.subarray(0, 2).equals(GZIP_SIGNATURE)
    ? await promisify(gunzip)(bytes, { maxOutputLength: MAX_TRACE_SIZE_BYTES })
    : bytes;
  const { timestamp, trace } = traceFileSchema.parse(JSON.parse(json.toString()));
  return trace.map(([offsetSec, lat, lon, altitudeFeet, speedKnots, , flags, , details]) => ({
    timeMs: Math.round((timestamp + offsetSec) * SECOND_MS),
    lat,
    lon,
    altM: typeof altitudeFeet === "number" ? Math.round(altitudeFeet * METERS_PER_FOOT) : null,
    isOnGround: isOnGround(altitudeFeet, speedKnots),
    hasNewLegFlag: (flags & NEW_LEG_FLAG) !== 0,
    callsign: details?.flight || null,
  }));
}

export function parseLivePositions(bytes: Buffer): [string, LivePosition][] {
  const { now, ac } = liveResponseSchema.parse(JSON.parse(bytes.toString()));
  return ac.flatMap(
    ({ hex, flight, lat, lon, alt_baro, gs, seen_pos }): [string, LivePosition][] => {
      if (lat === undefined || lon === undefined || seen_pos === undefined) return [];
      const timeMs = Math.round(now - seen_pos * SECOND_MS);
      // A jammed receiver reports a speed near 0 in cruise, which must not end a follow.
      const isAboveAirports = typeof alt_baro === "number" && alt_baro > MAX_TAXI_ALTITUDE_FEET;
      const isLanded = !isAboveAirports && isOnGround(alt_baro, gs);
      return [[hex, { lat, lon, timeMs, isOnGround: isLanded, callsign: flight || null }]];
    },
  );
}
