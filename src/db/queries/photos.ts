import { eq, sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { photos } from "@/db/schema/films";

export type PhotoRecord = typeof photos.$inferSelect;

export function insertPhoto(database: Database, record: PhotoRecord): void {
  database.insert(photos).values(record).run();
}

export function deletePhotoRecord(database: Database, photoId: string): void {
  database.delete(photos).where(eq(photos.id, photoId)).run();
}

export function selectPhoto(database: Database, photoId: string): PhotoRecord | undefined {
  return database.select().from(photos).where(eq(photos.id, photoId)).get();
}

/** By capture time. Photos without one come last, in the order of insertion. */
export function selectPhotosOfFlight(database: Database, flightId: string): PhotoRecord[] {
  return database
    .select()
    .from(photos)
    .where(eq(photos.flightId, flightId))
    .orderBy(sql`${photos.takenAt} NULLS LAST`, sql`rowid`)
    .all();
}
