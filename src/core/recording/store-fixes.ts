import { DAY_MS, SECOND_MS } from "@/core/time/durations";
import type { Database } from "@/db/database";
import { updateRecording } from "@/db/queries/recordings";
import {
  deleteRecordedPoint,
  insertRecordedPoints,
  selectPointsAround,
} from "@/db/queries/recordings-points";
import { runInTransaction } from "@/db/queries/transaction";
import type { LocationFix } from "@/services/location-provider";

import {
  filterLatePoints,
  filterPoints,
  INITIAL_FILTER_STATE,
  isAccurateFix,
  isValidFix,
  type RecordedPoint,
} from "./fix-filter";
import { advanceLanding, INITIAL_LANDING_STATE } from "./landing";
import type { Recording } from "./read-recordings";

/** A receiver first reports its cached position, which may be from hours ago. */
const MAX_FIRST_FIX_AGE_MS = 30 * SECOND_MS;

/** The instant after which a recording ends at the latest, in epoch milliseconds. */
export function getTimeLimit(recording: Pick<Recording, "startedAt">): number {
  return Date.parse(recording.startedAt) + DAY_MS;
}

function selectFixesInPeriod(recording: Recording, fixes: readonly LocationFix[]): LocationFix[] {
  const startTime = Date.parse(recording.startedAt) - MAX_FIRST_FIX_AGE_MS;
  const endTime = recording.endedAt ? Date.parse(recording.endedAt) : getTimeLimit(recording);
  return fixes
    .filter((fix) => isValidFix(fix) && fix.t >= startTime && fix.t <= endTime)
    .sort((a, b) => a.t - b.t);
}

function chooseLatePoints(
  database: Database,
  recording: Recording,
  points: readonly RecordedPoint[],
): RecordedPoint[] {
  const referenceTime = recording.filterState?.reference?.t ?? -Infinity;
  const latePoints = points.filter((point) => point.t < referenceTime);
  if (latePoints.length === 0) return [];
  const endTime = latePoints[latePoints.length - 1].t;
  const storedPoints = selectPointsAround(database, recording.id, latePoints[0].t, endTime);
  return filterLatePoints(storedPoints, latePoints);
}

/**
 * Filters `fixes`, which may repeat or be out of order, and stores the result in one transaction.
 * `recording` must be the current row. Returns the updated row.
 */
export function storeFixes(
  database: Database,
  recording: Recording,
  fixes: readonly LocationFix[],
): Recording {
  const validFixes = selectFixesInPeriod(recording, fixes);
  const newestFix = validFixes.at(-1);
  if (!newestFix) return recording;

  const points = validFixes
    .filter(isAccurateFix)
    .map(({ lat, lon, altM, t }) => ({ lat, lon, altM, t }));
  const { state, keptPoints, outliers } = filterPoints(
    recording.filterState ?? INITIAL_FILTER_STATE,
    points,
  );
  const newPoints = [...chooseLatePoints(database, recording, points), ...keptPoints];
  const changes = {
    pointCount: recording.pointCount + newPoints.length - outliers.length,
    lastFix: recording.lastFix && recording.lastFix.t > newestFix.t ? recording.lastFix : newestFix,
    filterState: state,
    landingState: keptPoints.reduce(
      advanceLanding,
      recording.landingState ?? INITIAL_LANDING_STATE,
    ),
  };
  runInTransaction(database, (transaction) => {
    insertRecordedPoints(transaction, recording, newPoints);
    for (const outlier of outliers) deleteRecordedPoint(transaction, recording.id, outlier.t);
    updateRecording(transaction, recording.id, changes);
  });
  return { ...recording, ...changes };
}
