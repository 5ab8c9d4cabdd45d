import { z } from "zod";

import { AppError } from "@/core/app-error";

/** The watch puts at most 500 fixes in a chunk. */
const MAX_FIX_COUNT = 2000;
export const MAX_CHUNK_BYTES = 500_000;

const idSchema = z.string().min(1).max(64);
const timeSchema = z.int().min(0).max(Date.UTC(2200, 0));
// Swift's JSONEncoder omits a nil property.
const optionalNumberSchema = z.number().nullable().default(null);

/** Mirrors `Chunk` in targets/watch/Models.swift. */
const watchChunkSchema = z
  .object({
    version: z.literal(1),
    recordingId: idSchema,
    flightId: idSchema,
    startedAt: timeSchema,
    endedAt: timeSchema.nullable().default(null),
    fixes: z
      .array(
        z.object({
          t: timeSchema,
          lat: z.number(),
          lon: z.number(),
          altM: optionalNumberSchema,
          accuracyM: optionalNumberSchema,
          speedMps: optionalNumberSchema,
        }),
      )
      .max(MAX_FIX_COUNT),
  })
  .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
    error: "endedAt precedes startedAt",
  });

export type WatchChunk = z.output<typeof watchChunkSchema>;

/** Throws `watch_chunk_invalid`. */
export function parseWatchChunk(bytes: Uint8Array): WatchChunk {
  try {
    return watchChunkSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    const message = `Malformed watch chunk of byteCount=${bytes.length}`;
    throw new AppError("watch_chunk_invalid", message, { cause });
  }
}
