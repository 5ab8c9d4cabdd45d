import {
  AlphaType,
  ColorType,
  Skia,
  type ImageInfo,
  type SkCanvas,
} from "@shopify/react-native-skia";

import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";

import { drawFilmFrame } from "./draw-film-frame";
import type { LoadedFilm } from "./load-film";

/** An offscreen surface and its readback buffer, both reused for every frame. */
export interface FrameSurface {
  width: number;
  height: number;
  /** The frame at `timeSec` as RGBA. The next call overwrites it. */
  renderFrame(film: LoadedFilm, timeSec: number): Uint8Array;
  dispose(): void;
}

/** Native Skia fills `destination` instead of allocating 8 MB per call. Its typings omit the parameter. */
interface ReadbackCanvas extends SkCanvas {
  readPixels(x: number, y: number, format: ImageInfo, destination?: Uint8Array): Uint8Array | null;
}

export function createFrameSurface(scale: number = 1): FrameSurface {
  // H.264 needs even dimensions.
  const width = 2 * Math.round((FILM_WIDTH_PX * scale) / 2);
  const height = 2 * Math.round((FILM_HEIGHT_PX * scale) / 2);
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}x${height} offscreen surface.`);
  const canvas = surface.getCanvas() as ReadbackCanvas;
  canvas.scale(width / FILM_WIDTH_PX, height / FILM_HEIGHT_PX);
  // The colour type is explicit because iOS surfaces are BGRA.
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const buffer = new Uint8Array(width * height * 4);
  return {
    width,
    height,
    renderFrame({ timeline, resources }, timeSec) {
      drawFilmFrame(canvas, timeline, resources, timeSec, scale, surface);
      surface.flush();
      const pixels = canvas.readPixels(0, 0, format, buffer);
      if (!pixels) throw new Error(`Could not read back the frame at timeSec=${timeSec}.`);
      return pixels;
    },
    dispose: () => surface.dispose(),
  };
}
