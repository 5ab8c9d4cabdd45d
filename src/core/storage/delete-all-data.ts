import { compactDatabase, deleteUserRows } from "@/db/queries/storage";
import type { Services } from "@/services/services";
import { WATCH_INBOX_DIRECTORY } from "@/services/watch-link";

import { FILMS_DIRECTORY, PHOTOS_DIRECTORY, TEMPORARY_DIRECTORY } from "./app-files";

/** Wipes the database and the files. Only the count of used registrations stays. */
export function deleteAllData({
  database,
  fileStore,
}: Pick<Services, "database" | "fileStore">): void {
  deleteUserRows(database);
  for (const directory of [
    FILMS_DIRECTORY,
    PHOTOS_DIRECTORY,
    TEMPORARY_DIRECTORY,
    WATCH_INBOX_DIRECTORY,
  ]) {
    fileStore.remove(directory);
  }
  compactDatabase(database);
}
