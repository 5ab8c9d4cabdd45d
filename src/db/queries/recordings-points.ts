import { and, between, eq, gt, inArray, sql, type SQL } from "drizzle-orm";

import type { RecordedPoint } from "@/core/recording/fix-filter";
import type { Database } from "@/db/database";
import { routePoints } from "@/db/schema/recordings";

import { splitIntoBatches } from "./batches";
import { decodeRows } from "./decode-rows";
import type { Recording } from "./recordings";

const { lat, lon, altM, t, recordingId: recordingIdColumn } = routePoints;
const POINT_COLUMNS = { lat, lon, altM, t };
const NO_LIMIT = -1;

function selectPoints(
  database: Database,
  recordingId: string,
  condition?: SQL,
  limit: number = NO_LIMIT,
): RecordedPoint[] {
  const valueRows = database
    .select(POINT_COLUMNS)
    .from(routePoints)
    .where(and(eq(recordingIdColumn, recordingId), condition))
    .orderBy(t)
    .limit(limit)
    .values();
  // `t` is null only in public paths.
  return decodeRows(POINT_COLUMNS, valueRows) as RecordedPoint[];
}

/** A subquery that seeks one time in the index. */
function seekTime(recordingId: string, aggregate: SQL, condition: SQL): SQL {
  return sql`(select ${aggregate} from ${routePoints} where ${recordingIdColumn} = ${recordingId} and ${condition})`;
}

/** Every point in ascending time, `pageSize` at a time. */
export function* selectPointPages(
  database: Database,
  recordingId: string,
  pageSize: number,
): Generator<RecordedPoint[]> {
  let page = selectPoints(database, recordingId, undefined, pageSize);
  yield page;
  while (page.length === pageSize) {
    page = selectPoints(database, recordingId, gt(t, page[pageSize - 1].t), pageSize);
    yield page;
  }
}

/** The points from `startTime` to `endTime`, with the nearest one on each side. */
export function selectPointsAround(
  database: Database,
  recordingId: string,
  startTime: number,
  endTime: number,
): RecordedPoint[] {
  const timeBefore = seekTime(recordingId, sql`max(${t})`, sql`${t} < ${startTime}`);
  const timeAfter = seekTime(recordingId, sql`min(${t})`, sql`${t} > ${endTime}`);
  return selectPoints(
    database,
    recordingId,
    between(t, sql`coalesce(${timeBefore}, ${startTime})`, sql`coalesce(${timeAfter}, ${endTime})`),
  );
}

/** Points at least `intervalMs` apart. Seeks each in the index and reads no row between them. */
export function selectSampledPoints(
  database: Database,
  recordingId: string,
  intervalMs: number,
): RecordedPoint[] {
  const firstTime = seekTime(recordingId, sql`min(${t})`, sql`${t} is not null`);
  const nextTime = seekTime(recordingId, sql`min(${t})`, sql`${t} >= sample.time + ${intervalMs}`);
  const sampledTimes = sql`(
    with recursive sample(time) as (
      select ${firstTime} union all select ${nextTime} from sample where time is not null
    )
    select time from sample
  )`;
  return selectPoints(database, recordingId, inArray(t, sampledTimes));
}

export function insertRecordedPoints(
  database: Database,
  recording: Recording,
  points: readonly RecordedPoint[],
): void {
  const rows = points.map((point, index) => ({
    ...point,
    flightId: recording.flightId,
    recordingId: recording.id,
    seq: recording.pointCount + index,
    source: "gps" as const,
  }));
  for (const batch of splitIntoBatches(rows)) database.insert(routePoints).values(batch).run();
}

export function deleteRecordedPoint(database: Database, recordingId: string, time: number): void {
  database
    .delete(routePoints)
    .where(and(eq(recordingIdColumn, recordingId), eq(t, time)))
    .run();
}
