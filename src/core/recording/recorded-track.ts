import { getPathLengthKm } from "@/core/geo/great-circle";
import { pauseAfterPoints, POINTS_PER_STEP, runStepsSync, type Steps } from "@/core/steps";
import { SECOND_MS } from "@/core/time/durations";
import type { Database } from "@/db/database";
import { selectPointPages } from "@/db/queries/recordings-points";

import type { RecordedPoint } from "./fix-filter";
import { listRecordings, type Recording } from "./read-recordings";

/** Interleaving two receivers would inflate the distance by the offset between them. */
const MERGE_CLEARANCE_MS = 5 * SECOND_MS;

/** A recording that can be a flight's route, with the watch recordings that merge into it. */
export interface RecordingGroup {
  recording: Recording;
  watchRecordings: Recording[];
}

export interface RecordedTrack {
  recordingId: string;
  points: RecordedPoint[];
  lengthKm: number;
}

function getEndTime({ endedAt, lastFix, startedAt }: Recording): number {
  return endedAt ? Date.parse(endedAt) : (lastFix?.t ?? Date.parse(startedAt));
}

function areOverlapping(a: Recording, b: Recording): boolean {
  return Date.parse(a.startedAt) <= getEndTime(b) && Date.parse(b.startedAt) <= getEndTime(a);
}

/** Leaves out the phone's running recording, which is not part of the route until it ends. */
export function groupRecordings(recordings: readonly Recording[]): RecordingGroup[] {
  const watchRecordings = recordings.filter(({ device }) => device === "watch");
  const phoneGroups = recordings
    .filter(({ device, state }) => device === "phone" && state !== "recording")
    .map((recording) => ({
      recording,
      watchRecordings: watchRecordings.filter((other) => areOverlapping(recording, other)),
    }));
  const watchGroups = watchRecordings
    .filter((recording) => !phoneGroups.some((group) => group.watchRecordings.includes(recording)))
    .map((recording) => ({ recording, watchRecordings: [] }));
  return [...phoneGroups, ...watchGroups];
}

/** Adds each watch point that has no point of `track` within 5 s. Both are in ascending time. */
function mergeWatchPoints(track: RecordedPoint[], watchPoints: RecordedPoint[]): RecordedPoint[] {
  let index = 0;
  const gapPoints = watchPoints.filter(({ t }) => {
    while (index < track.length && track[index].t < t - MERGE_CLEARANCE_MS) index++;
    return index === track.length || track[index].t > t + MERGE_CLEARANCE_MS;
  });
  return track.concat(gapPoints).sort((a, b) => a.t - b.t);
}

function* readPoints(database: Database, recordingId: string): Steps<RecordedPoint[]> {
  const points: RecordedPoint[] = [];
  for (const page of selectPointPages(database, recordingId, POINTS_PER_STEP)) {
    points.push(...page);
    yield* pauseAfterPoints(page.length);
  }
  return points;
}

/** The track of each group of a flight's `recordings`, longest first. Reads all their points. */
export function* readRecordedTracks(
  database: Database,
  recordings: readonly Recording[],
): Steps<RecordedTrack[]> {
  const tracks: RecordedTrack[] = [];
  for (const { recording, watchRecordings } of groupRecordings(recordings)) {
    let points = yield* readPoints(database, recording.id);
    for (const { id } of watchRecordings) {
      points = mergeWatchPoints(points, yield* readPoints(database, id));
    }
    tracks.push({ recordingId: recording.id, points, lengthKm: getPathLengthKm(points) });
    yield* pauseAfterPoints(points.length);
  }
  return tracks.sort((a, b) => b.lengthKm - a.lengthKm || b.points.length - a.points.length);
}

/** Every point of the flight's longest recorded track; none if it has no recording. */
export function readLongestTrack(database: Database, flightId: string): RecordedPoint[] {
  const tracks = runStepsSync(readRecordedTracks(database, listRecordings(database, flightId)));
  return tracks.at(0)?.points ?? [];
}
