import { migrateDatabase } from "@/db/migrate";
import { failRenderingFilms } from "@/db/queries/films";
import type { Services } from "@/services/services";

import { removeUnreferencedFiles, TEMPORARY_DIRECTORY } from "./app-files";

/** Runs at a foreground launch: migrates the database, then makes it and the files agree. */
export async function prepareStorage(
  services: Pick<Services, "database" | "fileStore">,
): Promise<void> {
  await migrateDatabase(services.database);
  // A film that is still `rendering` was interrupted by the end of the process.
  failRenderingFilms(services.database);
  services.fileStore.remove(TEMPORARY_DIRECTORY);
  removeUnreferencedFiles(services);
}
