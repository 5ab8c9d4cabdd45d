import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";

export interface FilmRenderJob {
  flights: readonly FilmFlight[];
  options: FilmOptions;
  readPhoto: (photoId: string) => Promise<Uint8Array>;
  /** The MP4 file to write, relative to the file store's root. */
  path: string;
  signal: AbortSignal;
  /** Called after each frame with the fraction of the frames that are done. */
  onProgress: (fraction: number) => void;
}

/** Draws a film on the GPU and encodes it. */
export interface FilmRenderer {
  /** Rejects after an abort or an error. `posterTimeSec` is a moment that suits a thumbnail. */
  render(job: FilmRenderJob): Promise<{ posterTimeSec: number }>;
}
