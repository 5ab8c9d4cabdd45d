import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";

/** Bytes cross the page boundary as base64. */
export interface FilmJob {
  flights: FilmFlight[];
  options: FilmOptions;
  /** By photo id. */
  photoFiles: Record<string, string>;
  scale: number;
}

/** What page.ts puts on `globalThis.filmPage`. */
export interface FilmPage {
  /** Returns the ids of the photos that were skipped. */
  load(job: FilmJob): Promise<string[]>;
  /** Returns a PNG file. */
  renderStill(timeSec: number): Promise<string>;
  /** Returns an MP4 file. */
  renderVideo(): Promise<string>;
}

declare global {
  var filmPage: FilmPage;
  var reportFilmProgress: (fraction: number) => void;
}
