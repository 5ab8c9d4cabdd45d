import type { FileStore } from "@/services/file-store";
import type { FilmServices } from "@/services/film-services";

/** The parts of the film services that produce picture and video files. */
export interface FilmMedia extends Pick<FilmServices, "filmRenderer" | "writeVideoThumbnail"> {
  /** The JPEG bytes of the sample photo at `index`. */
  drawPhoto(index: number): Promise<Uint8Array>;
}

const PLACEHOLDER_BYTES = Uint8Array.of(1, 2, 3, 4);
const PLACEHOLDER_FRAME_COUNT = 4;

/** Writes placeholder bytes, for the tests that run without a browser. */
export function createPlaceholderMedia(fileStore: FileStore): FilmMedia {
  return {
    drawPhoto: async () => PLACEHOLDER_BYTES,
    filmRenderer: {
      async render({ path, options, signal, onProgress }) {
        for (let frameCount = 1; frameCount <= PLACEHOLDER_FRAME_COUNT; frameCount++) {
          if (signal.aborted) throw new Error(`Rendering path=${path} was aborted`);
          fileStore.writeBytes(path, PLACEHOLDER_BYTES.slice(0, frameCount));
          onProgress(frameCount / PLACEHOLDER_FRAME_COUNT);
        }
        return { posterTimeSec: options.lengthSec / 2 };
      },
    },
    async writeVideoThumbnail({ videoPath, thumbnailPath }) {
      fileStore.writeBytes(thumbnailPath, await fileStore.readBytes(videoPath));
    },
  };
}
