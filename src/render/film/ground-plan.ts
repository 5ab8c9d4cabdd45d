import { mix } from "@/core/films/timeline/easing";
import { FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { CLOSING_FIGURES_TOP, scaleBox } from "@/core/films/timeline/film-layout";
import { getFilmScene, type FilmScene } from "@/core/films/timeline/film-scene";
import { createSeries, smoothSeries } from "@/core/films/timeline/series";
import { listGroundSpans, type GroundSpan } from "@/render/reduced-earth/ground-spans";
import type { HalvingLoss } from "@/render/reduced-earth/halving-loss";
import { probeGround, type GroundProbe } from "@/render/reduced-earth/probe-ground";
import type { RenderTarget } from "@/render/reduced-earth/render-target";
import { selectShadingRates, type ShadingRate } from "@/render/reduced-earth/shading-rate";
import { TILE_COLUMN_COUNT } from "@/render/reduced-earth/tile-grid";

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
/** A few rows stand for a whole tile and for half a second of motion, so the tiles above and below count too. */
const SMOOTHING_SIGMA_TILES = 0.8;

function smoothColumn(losses: readonly HalvingLoss[]): HalvingLoss[] {
  const columnLosses = smoothSeries(
    losses.map((loss) => loss.columnLoss),
    SMOOTHING_SIGMA_TILES,
  );
  const rowLosses = smoothSeries(
    losses.map((loss) => loss.rowLoss),
    SMOOTHING_SIGMA_TILES,
  );
  return columnLosses.map((columnLoss, index) => ({ columnLoss, rowLoss: rowLosses[index] }));
}

function smoothLosses(losses: readonly HalvingLoss[]): HalvingLoss[] {
  const rowCount = losses.length / TILE_COLUMN_COUNT;
  return createSeries(TILE_COLUMN_COUNT, (columnIndex) =>
    smoothColumn(losses.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount)),
  ).flat();
}

function createProbe(
  { timeline, resources }: LoadedFilm,
  timeSec: number,
  pixelRatio: number,
): GroundProbe {
  // A probe counts from the time of the one before, when the scrim is thinner.
  const scrimAlpha =
    FIGURES_SCRIM_ALPHA * getFiguresScrimOpacity(timeline, timeSec - 1 / PROBES_PER_SECOND);
  return {
    view: getEarthView(resources, getFilmScene(timeline, timeSec), pixelRatio),
    getContrast: (y) => (y > CLOSING_FIGURES_TOP ? 1 - scrimAlpha : 1),
  };
}

/** Measures the detail of the ground throughout the film. It draws on `target`. */
export function planGround(target: RenderTarget, film: LoadedFilm): GroundPlan {
  const { timeline, resources } = film;
  const pixelRatio = target.width / FILM_WIDTH_PX;
  const probes = createSeries(timeline.lengthSec * PROBES_PER_SECOND + 1, (index) =>
    createProbe(film, index / PROBES_PER_SECOND, pixelRatio),
  );
  const lossesByProbe = probeGround(target, resources.earth, probes).map(smoothLosses);

  function listRates(timeSec: number): ShadingRate[] {
    const position = timeSec * PROBES_PER_SECOND;
    const probeIndex = Math.min(Math.floor(position), probes.length - 2);
    const losses = lossesByProbe[probeIndex].map((earlier, tileIndex) => {
      const later = lossesByProbe[probeIndex + 1][tileIndex];
      return {
        columnLoss: mix(earlier.columnLoss, later.columnLoss, position - probeIndex),
        rowLoss: mix(earlier.rowLoss, later.rowLoss, position - probeIndex),
      };
    });
    return selectShadingRates(losses);
  }

  return {
    listSpans(scene) {
      const photo = findVisiblePhoto(timeline, resources, scene);
      const hiddenBox = photo && getOpaqueBox(photo);
      return listGroundSpans(
        getEarthView(resources, scene, pixelRatio),
        target,
        listRates(scene.timeSec),
        hiddenBox && scaleBox(hiddenBox, pixelRatio),
      );
    },
  };
}
