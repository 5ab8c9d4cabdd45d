import { and, eq } from "drizzle-orm";

import type { Database } from "@/db/database";
import { deletedWatchRecordings, recordings } from "@/db/schema/recordings";

export type Recording = typeof recordings.$inferSelect;

export function selectRecording(database: Database, recordingId: string): Recording | undefined {
  return database.select().from(recordings).where(eq(recordings.id, recordingId)).get();
}

export function selectRunningRecordings(
  database: Database,
  device: Recording["device"],
): Recording[] {
  return database
    .select()
    .from(recordings)
    .where(and(eq(recordings.state, "recording"), eq(recordings.device, device)))
    .all();
}

/** Oldest first. */
export function selectFlightRecordings(database: Database, flightId: string): Recording[] {
  return database
    .select()
    .from(recordings)
    .where(eq(recordings.flightId, flightId))
    .orderBy(recordings.startedAt)
    .all();
}

export function insertRecording(
  database: Database,
  values: Pick<Recording, "id" | "flightId" | "device" | "startedAt">,
): Recording {
  return database
    .insert(recordings)
    .values({ ...values, state: "recording" })
    .returning()
    .all()[0];
}

export function updateRecording(
  database: Database,
  recordingId: string,
  changes: Partial<Recording>,
): void {
  database.update(recordings).set(changes).where(eq(recordings.id, recordingId)).run();
}

/** Its points follow by cascade. */
export function deleteRecordingRow(database: Database, recordingId: string): void {
  database.delete(recordings).where(eq(recordings.id, recordingId)).run();
}

/** For a deletion by the user: a watch recording cannot come back with a later chunk. */
export function deleteRecordingRecord(database: Database, recording: Recording): void {
  const { id, flightId, device } = recording;
  database.transaction((transaction) => {
    deleteRecordingRow(transaction, id);
    if (device !== "watch") return;
    transaction.insert(deletedWatchRecordings).values({ id, flightId }).onConflictDoNothing().run();
  });
}

export function isDeletedWatchRecording(database: Database, recordingId: string): boolean {
  const query = database.select().from(deletedWatchRecordings);
  return query.where(eq(deletedWatchRecordings.id, recordingId)).all().length > 0;
}
