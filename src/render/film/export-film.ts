import { throwIfAborted, yieldToEventLoop } from "@/core/cancellation";
import { FILM_FRAME_RATE } from "@/core/films/timeline/film-input";
import type { VideoEncoder, VideoEncoderSession } from "@/services/video-encoder";

import { createFrameSurface, type FrameSurface } from "./frame-surface";
import type { LoadedFilm } from "./load-film";

/** Bits per second. */
export const FILM_BIT_RATE = 10_000_000;

export interface FilmExport {
  film: LoadedFilm;
  encoder: VideoEncoder;
  /** The MP4 file to write, relative to the file store's root. */
  path: string;
  signal?: AbortSignal;
  /** Called after each frame with the fraction of the frames that are done. */
  onProgress?: (fraction: number) => void;
  /** Of 1080×1920. */
  scale?: number;
}

async function encodeFrames(
  { film, signal, onProgress }: FilmExport,
  surface: FrameSurface,
  session: VideoEncoderSession,
): Promise<void> {
  const frameCount = film.timeline.lengthSec * FILM_FRAME_RATE;
  let pixels = surface.renderFrame(0);
  async function prepareFrame(frameIndex: number): Promise<void> {
    if (frameIndex < frameCount) pixels = surface.renderFrame(frameIndex / FILM_FRAME_RATE);
    await yieldToEventLoop();
  }

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    throwIfAborted(signal);
    // The encoder works on its own thread, so the next frame is drawn meanwhile.
    await Promise.all([session.appendFrame(pixels), prepareFrame(frameIndex + 1)]);
    onProgress?.((frameIndex + 1) / frameCount);
  }
  throwIfAborted(signal);
}

/** Renders and encodes every frame. After an abort or an error it leaves no file, and rejects. */
export async function exportFilm(filmExport: FilmExport): Promise<void> {
  const { film, encoder, path, signal, scale } = filmExport;
  throwIfAborted(signal);
  const surface = createFrameSurface(film, scale);
  let session: VideoEncoderSession | null = null;
  try {
    const { width, height } = surface;
    session = await encoder.open({
      path,
      width,
      height,
      frameRate: FILM_FRAME_RATE,
      bitRate: FILM_BIT_RATE,
    });
    await encodeFrames(filmExport, surface, session);
    await session.finish();
  } catch (error) {
    // A failure of the clean-up must not hide the error that caused it.
    await session?.cancel().catch(() => {});
    throw error;
  } finally {
    surface.dispose();
  }
}
