import "@/lib/i18n";
import { exportFilm } from "@/render/film/export-film";
import { createFrameSurface, type FrameSurface } from "@/render/film/frame-surface";
import { loadFilm, type LoadedFilm } from "@/render/film/load-film";

import { createMemoryFileStore } from "../fakes/file-store";
import { createWebCodecsVideoEncoder } from "../fakes/video-encoder";

const VIDEO_PATH = "film.mp4";

let film: LoadedFilm;
let scale = 1;
let stillSurface: FrameSurface | null = null;

async function decodeBase64(base64: string): Promise<Uint8Array> {
  const response = await fetch(`data:application/octet-stream;base64,${base64}`);
  return new Uint8Array(await response.arrayBuffer());
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener("load", () => resolve(String(reader.result).split(",")[1]));
    reader.readAsDataURL(blob);
  });
}

globalThis.filmPage = {
  async load(job) {
    scale = job.scale;
    film = await loadFilm(job.flights, job.options, (photoId) =>
      decodeBase64(job.photoFiles[photoId]),
    );
    return film.skippedPhotoIds;
  },

  async renderStill(timeSec) {
    stillSurface ??= createFrameSurface(film, scale);
    const { width, height } = stillSurface;
    const pixels = new Uint8ClampedArray(stillSurface.renderFrame(timeSec));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.putImageData(new ImageData(pixels, width, height), 0, 0);
    return encodeBase64(await canvas.convertToBlob());
  },

  async renderVideo() {
    const fileStore = createMemoryFileStore();
    const encoder = createWebCodecsVideoEncoder(fileStore);
    await exportFilm({
      film,
      encoder,
      path: VIDEO_PATH,
      scale,
      onProgress: globalThis.reportFilmProgress,
    });
    return encodeBase64(new Blob([(await fileStore.readBytes(VIDEO_PATH)) as BlobPart]));
  },
};
