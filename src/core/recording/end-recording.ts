import { getFlight } from "@/core/flights/read-flights";
import {
  deriveFlightRoute,
  refreshFlightRoute,
  saveFlightRoute,
} from "@/core/flights/refresh-route";
import { runSteps } from "@/core/steps";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { deleteRecordingRecord, selectRecording, updateRecording } from "@/db/queries/recordings";
import { runInTransaction } from "@/db/queries/transaction";

import { hasLanded } from "./landing";
import { getLatestPoint, listRecordings, type Recording } from "./read-recordings";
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

function getEndChanges(
  recording: Recording,
  { stopReason, endTime }: RecordingEnd,
): Pick<Recording, "state" | "stopReason" | "endedAt"> {
  return {
    state: recording.pointCount >= 2 ? "stopped" : "failed",
    stopReason,
    endedAt: toIsoInstant(Math.min(endTime, getTimeLimit(recording))),
  };
}

/** The caller refreshes the flight's route afterwards. */
export function markRecordingEnded(
  database: Database,
  recording: Recording,
  end: RecordingEnd,
): void {
  updateRecording(database, recording.id, getEndChanges(recording, end));
}

/** Uses no timer, so it also completes in a background task. */
export function endRecording(database: Database, recording: Recording, end: RecordingEnd): void {
  runInTransaction(database, (transaction) => {
    markRecordingEnded(transaction, recording, end);
    refreshFlightRoute(transaction, recording.flightId);
  });
}

/**
 * Like `endRecording`, but the screen responds while the route is derived. The recording runs until
 * its end and the route are saved together.
 */
export async function endRecordingInSteps(
  database: Database,
  recording: Recording,
  end: RecordingEnd,
): Promise<void> {
  const { id, flightId } = recording;
  const readInputs = () =>
    [getFlight(database, flightId), listRecordings(database, flightId)] as const;
  const [flight, recordings] = readInputs();
  const endedRecordings = recordings.map((other) =>
    other.id === id ? { ...other, ...getEndChanges(other, end) } : other,
  );
  const route = await runSteps(deriveFlightRoute(database, flight, endedRecordings));

  const currentRecording = selectRecording(database, id);
  if (currentRecording?.state !== "recording") return;
  // A watch chunk or an edit during the pauses makes the route obsolete.
  if (JSON.stringify(readInputs()) !== JSON.stringify([flight, recordings])) {
    endRecording(database, currentRecording, end);
    return;
  }
  runInTransaction(database, (transaction) => {
    markRecordingEnded(transaction, currentRecording, end);
    saveFlightRoute(transaction, flightId, route);
  });
}

/** Removes the recording and its points. The flight falls back to its next route source. */
export function deleteRecording(database: Database, recording: Recording): void {
  runInTransaction(database, (transaction) => {
    deleteRecordingRecord(transaction, recording);
    refreshFlightRoute(transaction, recording.flightId);
  });
}
