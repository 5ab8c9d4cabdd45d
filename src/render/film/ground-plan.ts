import { mix } from "@/core/films/timeline/easing";
import { FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { CLOSING_FIGURES_TOP, scaleBox } from "@/core/films/timeline/film-layout";
import { getFilmScene, type FilmScene } from "@/core/films/timeline/film-scene";
import { createSeries, smoothSeries } from "@/core/films/timeline/series";
import { selectColumnFraction } from "@/render/reduced-earth/column-fraction";
import {
  BAND_HEIGHT_PX,
  listGroundSpans,
  type GroundSpan,
} from "@/render/reduced-earth/ground-spans";
import { probeGround } from "@/render/reduced-earth/probe-ground";
import type { RenderTarget } from "@/render/reduced-earth/render-target";

import { getEarthView } from "./draw-film-frame";
import { FIGURES_SCRIM_ALPHA } from "./draw-scrims";
import { getFiguresScrimOpacity } from "./draw-titles";
import type { LoadedFilm } from "./load-film";
import { findVisiblePhoto, getOpaqueBox } from "./photo-cards";

/** Which parts of the ground an export shades, and how finely. */
export interface GroundPlan {
  listSpans(scene: FilmScene): GroundSpan[];
}

const PROBES_PER_SECOND = 2;
/** One row stands for a whole band and for half a second of motion, so its neighbours count too. */
const SMOOTHING_SIGMA_BANDS = 1;

/** Measures the detail of the ground throughout the film. It draws on `target`. */
export function planGround(target: RenderTarget, { timeline, resources }: LoadedFilm): GroundPlan {
  const pixelRatio = target.width / FILM_WIDTH_PX;
  const views = createSeries(timeline.lengthSec * PROBES_PER_SECOND + 1, (index) =>
    getEarthView(resources, getFilmScene(timeline, index / PROBES_PER_SECOND), pixelRatio),
  );
  const probes = probeGround(target, resources.earth, views).map((losses) =>
    smoothSeries(losses, SMOOTHING_SIGMA_BANDS),
  );

  function listColumnFractions(timeSec: number): number[] {
    const position = timeSec * PROBES_PER_SECOND;
    const probeIndex = Math.min(Math.floor(position), probes.length - 2);
    const scrimTop = CLOSING_FIGURES_TOP * pixelRatio;
    // The loss is a square of contrast, which the scrim lowers.
    const scrimFactor = (1 - FIGURES_SCRIM_ALPHA * getFiguresScrimOpacity(timeline, timeSec)) ** 2;
    return probes[probeIndex].map((earlierLoss, bandIndex) => {
      const loss = mix(earlierLoss, probes[probeIndex + 1][bandIndex], position - probeIndex);
      const isUnderScrim = bandIndex * BAND_HEIGHT_PX > scrimTop;
      return selectColumnFraction(isUnderScrim ? loss * scrimFactor : loss);
    });
  }

  return {
    listSpans(scene) {
      const photo = findVisiblePhoto(timeline, resources, scene);
      const hiddenBox = photo && getOpaqueBox(photo);
      return listGroundSpans(
        getEarthView(resources, scene, pixelRatio),
        target,
        listColumnFractions(scene.timeSec),
        hiddenBox && scaleBox(hiddenBox, pixelRatio),
      );
    },
  };
}
