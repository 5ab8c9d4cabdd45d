import { selectReferencedFilePaths } from "@/db/queries/storage";
import type { Services } from "@/services/services";

export const FILMS_DIRECTORY = "films";
export const PHOTOS_DIRECTORY = "photos";
/** Files that are being written or shared. Emptied at launch. */
export const TEMPORARY_DIRECTORY = "temporary";

/**
 * Removes the film and photo files that no row references. A writer must therefore move its file
 * out of the temporary directory and insert its row with no `await` between the two.
 */
export function removeUnreferencedFiles({
  database,
  fileStore,
}: Pick<Services, "database" | "fileStore">): void {
  const referencedPaths = new Set(selectReferencedFilePaths(database));
  for (const directory of [FILMS_DIRECTORY, PHOTOS_DIRECTORY]) {
    for (const path of fileStore.listFiles(directory)) {
      if (!referencedPaths.has(path)) fileStore.remove(path);
    }
  }
}
