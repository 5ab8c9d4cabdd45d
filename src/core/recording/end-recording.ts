import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { deleteRecordingRecord, updateRecording } from "@/db/queries/recordings";
import { runInTransaction } from "@/db/queries/transaction";

import { hasLanded } from "./landing";
import { getLatestPoint, type Recording } from "./read-recordings";
import { getTimeLimit } from "./store-fixes";

export interface RecordingEnd {
  stopReason: Recording["stopReason"];
  /** Epoch milliseconds. */
  endTime: number;
}

export function findLanding(recording: Recording): RecordingEnd | null {
  const latestPoint = getLatestPoint(recording);
  if (!latestPoint || !recording.landingState || !hasLanded(recording.landingState)) return null;
  return { stopReason: "landing", endTime: latestPoint.t };
}

/** Why and when a running recording has ended by itself, or null if it goes on. */
export function findAutomaticEnd(recording: Recording, now: number): RecordingEnd | null {
  const landing = findLanding(recording);
  if (landing || now < getTimeLimit(recording)) return landing;
  // The last point, because a device whose battery died recorded nothing after it.
  const endTime = getLatestPoint(recording)?.t ?? Date.parse(recording.startedAt);
  return { stopReason: "timeLimit", endTime };
}

/** The caller refreshes the flight's route afterwards. */
export function markRecordingEnded(
  database: Database,
  recording: Recording,
  { stopReason, endTime }: RecordingEnd,
): void {
  updateRecording(database, recording.id, {
    state: recording.pointCount >= 2 ? "stopped" : "failed",
    stopReason,
    endedAt: toIsoInstant(Math.min(endTime, getTimeLimit(recording))),
  });
}

export function endRecording(database: Database, recording: Recording, end: RecordingEnd): void {
  runInTransaction(database, (transaction) => {
    markRecordingEnded(transaction, recording, end);
    refreshFlightRoute(transaction, recording.flightId);
  });
}

/** Removes the recording and its points. The flight falls back to its next route source. */
export function deleteRecording(database: Database, recording: Recording): void {
  runInTransaction(database, (transaction) => {
    deleteRecordingRecord(transaction, recording);
    refreshFlightRoute(transaction, recording.flightId);
  });
}
