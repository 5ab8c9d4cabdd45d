import type { Database } from "@/db/database";
import { failRenderingFilms } from "@/db/queries/films";

/** A film that is still `rendering` at launch was interrupted by the end of the process. */
export function failInterruptedRenders(database: Database): void {
  failRenderingFilms(database);
}
