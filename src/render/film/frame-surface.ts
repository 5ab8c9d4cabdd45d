import {
  AlphaType,
  ColorType,
  Skia,
  type ImageInfo,
  type SkCanvas,
} from "@shopify/react-native-skia";

import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { getFilmScene } from "@/core/films/timeline/film-scene";
import { drawReducedEarth } from "@/render/reduced-earth/draw-reduced-earth";
import { toRenderTarget } from "@/render/reduced-earth/render-target";

import { drawFilmOverlays, getEarthView } from "./draw-film-frame";
import { planGround, type GroundPlan } from "./ground-plan";
import type { LoadedFilm } from "./load-film";

/** An offscreen surface and its readback buffer, both reused for every frame of one film. */
export interface FrameSurface {
  width: number;
  height: number;
  /** The frame at `timeSec` as RGBA. The next call overwrites it. */
  renderFrame(timeSec: number): Uint8Array;
  dispose(): void;
}

/** Native Skia fills `destination` instead of allocating 8 MB per call. Its typings omit the parameter. */
interface ReadbackCanvas extends SkCanvas {
  readPixels(x: number, y: number, format: ImageInfo, destination?: Uint8Array): Uint8Array | null;
}

export function createFrameSurface(film: LoadedFilm, scale: number = 1): FrameSurface {
  // H.264 needs even dimensions.
  const width = 2 * Math.round((FILM_WIDTH_PX * scale) / 2);
  const height = 2 * Math.round((FILM_HEIGHT_PX * scale) / 2);
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}x${height} offscreen surface.`);
  const target = toRenderTarget(surface);
  const canvas = target.canvas as ReadbackCanvas;
  // The colour type is explicit because iOS surfaces are BGRA.
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const buffer = new Uint8Array(width * height * 4);
  const { timeline, resources } = film;
  const pixelRatio = width / FILM_WIDTH_PX;
  let groundPlan: GroundPlan | null = null;
  return {
    width,
    height,
    renderFrame(timeSec) {
      groundPlan ??= planGround(target, film);
      const scene = getFilmScene(timeline, timeSec);
      const view = getEarthView(resources, scene, pixelRatio);
      drawReducedEarth(target, resources.earth, view, groundPlan.listSpans(scene));
      canvas.save();
      canvas.scale(pixelRatio, pixelRatio);
      drawFilmOverlays(canvas, timeline, resources, scene, pixelRatio);
      canvas.restore();
      surface.flush();
      const pixels = canvas.readPixels(0, 0, format, buffer);
      if (!pixels) throw new Error(`Could not read back the frame at timeSec=${timeSec}.`);
      return pixels;
    },
    dispose: () => surface.dispose(),
  };
}
