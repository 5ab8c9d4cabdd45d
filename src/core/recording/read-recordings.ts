import { SECOND_MS } from "@/core/time/durations";
import type { Database } from "@/db/database";
import {
  selectFlightRecordings,
  selectRunningRecordings,
  type Recording as RecordingRecord,
} from "@/db/queries/recordings";
import { selectSampledPoints } from "@/db/queries/recordings-points";

import type { RecordedPoint } from "./fix-filter";

export type Recording = RecordingRecord;

const PREVIEW_POINT_COUNT = 300;
const MIN_PREVIEW_INTERVAL_MS = 5 * SECOND_MS;

/** The recording that the phone is making. There is at most one. */
export function findActiveRecording(database: Database): Recording | null {
  return selectRunningRecordings(database, "phone").at(0) ?? null;
}

/** Oldest first. Reads no route points. */
export function listRecordings(database: Database, flightId: string): Recording[] {
  return selectFlightRecordings(database, flightId);
}

export function getLatestPoint(recording: Recording): RecordedPoint | null {
  return recording.filterState?.reference ?? null;
}

/** A few hundred points of the track and its newest, at the same cost however long it is. */
export function getTrackPreview(database: Database, recording: Recording): RecordedPoint[] {
  const latestPoint = getLatestPoint(recording);
  if (!latestPoint) return [];
  const durationMs = latestPoint.t - Date.parse(recording.startedAt);
  const intervalMs = Math.max(MIN_PREVIEW_INTERVAL_MS, durationMs / PREVIEW_POINT_COUNT);
  const samples = selectSampledPoints(database, recording.id, Math.round(intervalMs));
  return [...samples.filter((point) => point.t < latestPoint.t), latestPoint];
}
