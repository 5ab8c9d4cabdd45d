import type { FilmRenderer } from "@/services/film-renderer";

import type { FilmExport } from "./export-film";
import { loadFilm } from "./load-film";

export type FilmExporter = (filmExport: Omit<FilmExport, "encoder">) => Promise<void>;

/** Each render loads its own resources, so that it does not depend on a screen staying mounted. */
export function createFilmRenderer(exportVideo: FilmExporter): FilmRenderer {
  return {
    async render({ flights, options, readPhoto, ...output }) {
      const film = await loadFilm(flights, options, readPhoto);
      try {
        await exportVideo({ film, ...output });
        return { posterTimeSec: film.timeline.posterTimeSec };
      } finally {
        film.dispose();
      }
    },
  };
}
