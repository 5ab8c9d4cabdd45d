import { sql } from "drizzle-orm";

import type { Database } from "@/db/database";
import { attributions } from "@/db/schema/attributions";
import { films, photos } from "@/db/schema/films";
import { airports, flights } from "@/db/schema/flights";
import { settings } from "@/db/schema/settings";

export function selectReferencedFilePaths(database: Database): string[] {
  const filmRows = database.select().from(films).all();
  const photoRows = database.select({ localUri: photos.localUri }).from(photos).all();
  return [
    ...filmRows.flatMap((film) => [film.localUri, film.thumbnailUri]),
    ...photoRows.map((photo) => photo.localUri),
  ].filter((path) => path !== null);
}

/** Empties every table except `entitlement`. The tables that are not named follow by cascade. */
export function deleteUserRows(database: Database): void {
  database.transaction((transaction) => {
    for (const table of [films, flights, airports, attributions, settings]) {
      transaction.delete(table).run();
    }
  });
}

/** Rewrites the database file and its write-ahead log, so that deleted rows cannot be read back. */
export function compactDatabase(database: Database): void {
  database.run(sql`VACUUM`);
  database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
