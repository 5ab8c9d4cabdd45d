import { AppError, getErrorCode } from "@/core/app-error";
import { findFlight } from "@/core/flights/read-flights";
import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import {
  insertRecording,
  isDeletedWatchRecording,
  selectRecording,
  selectRunningRecordings,
} from "@/db/queries/recordings";
import { runInTransaction } from "@/db/queries/transaction";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";
import { WATCH_INBOX_DIRECTORY } from "@/services/watch-link";

import {
  findAutomaticEnd,
  findLanding,
  markRecordingEnded,
  type RecordingEnd,
} from "./end-recording";
import { findActiveRecording, type Recording } from "./read-recordings";
import { storeFixes } from "./store-fixes";
import { MAX_CHUNK_BYTES, parseWatchChunk, type WatchChunk } from "./watch-chunk";

function readChunk(fileStore: FileStore, path: string): WatchChunk {
  const reader = fileStore.openReader(path);
  try {
    if (reader.size > MAX_CHUNK_BYTES) {
      const message = `Watch chunk of byteCount=${reader.size} exceeds ${MAX_CHUNK_BYTES}`;
      throw new AppError("watch_chunk_invalid", message);
    }
    return parseWatchChunk(reader.read(0, reader.size));
  } finally {
    reader.close();
  }
}

function getOrCreateRecording(database: Database, chunk: WatchChunk): Recording {
  const { recordingId: id, flightId } = chunk;
  const recording =
    selectRecording(database, id) ??
    insertRecording(database, {
      id,
      flightId,
      device: "watch",
      startedAt: toIsoInstant(chunk.startedAt),
    });
  if (recording.device !== "watch" || recording.flightId !== flightId) {
    const message = `recordingId=${id} is not a watch recording of flightId=${flightId}`;
    throw new AppError("watch_chunk_invalid", message);
  }
  return recording;
}

function findEnd(recording: Recording, chunk: WatchChunk): RecordingEnd | null {
  const { stopReason, endedAt } = recording;
  if (endedAt !== null) return { stopReason, endTime: Date.parse(endedAt) };
  const reportedEnd = chunk.endedAt === null ? null : { stopReason, endTime: chunk.endedAt };
  return findLanding(recording) ?? reportedEnd;
}

/** Returns false for a chunk whose flight or recording the user has deleted. */
function importChunk(database: Database, chunk: WatchChunk): boolean {
  if (!findFlight(database, chunk.flightId)) return false;
  if (isDeletedWatchRecording(database, chunk.recordingId)) return false;
  runInTransaction(database, (transaction) => {
    const recording = storeFixes(
      transaction,
      getOrCreateRecording(transaction, chunk),
      chunk.fixes,
    );
    const end = findEnd(recording, chunk);
    if (end) markRecordingEnded(transaction, recording, end);
  });
  return true;
}

/** A watch whose battery ran out sends no last chunk. Returns whether any recording had expired. */
function endExpiredRecordings(database: Database, now: number): boolean {
  let hasExpired = false;
  for (const recording of selectRunningRecordings(database, "watch")) {
    const end = findAutomaticEnd(recording, now);
    if (!end) continue;
    markRecordingEnded(database, recording, end);
    hasExpired = true;
  }
  return hasExpired;
}

/**
 * Imports and removes every chunk that has arrived. Chunks may repeat and come in any order.
 * Returns whether the database may have changed. Throws `watch_chunk_invalid` afterwards if a chunk
 * was malformed. Any other failure keeps the files for the next attempt.
 */
export function importWatchChunks({
  database,
  fileStore,
  clock,
}: Pick<Services, "database" | "fileStore" | "clock">): boolean {
  const paths = fileStore.listFiles(WATCH_INBOX_DIRECTORY).sort();
  const changedFlightIds = new Set<string>();
  let invalidChunkError: unknown = null;
  for (const path of paths) {
    try {
      const chunk = readChunk(fileStore, path);
      if (importChunk(database, chunk)) changedFlightIds.add(chunk.flightId);
    } catch (error) {
      if (getErrorCode(error) !== "watch_chunk_invalid") throw error;
      invalidChunkError = error;
    }
  }

  const hasExpired = endExpiredRecordings(database, clock.now());

  // The phone's running recording refreshes its flight when it ends.
  const activeFlightId = findActiveRecording(database)?.flightId;
  for (const flightId of changedFlightIds) {
    if (flightId !== activeFlightId) refreshFlightRoute(database, flightId);
  }
  for (const path of paths) fileStore.remove(path);
  if (invalidChunkError) throw invalidChunkError;
  return hasExpired || changedFlightIds.size > 0;
}
