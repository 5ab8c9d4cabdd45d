import type { SkCanvas, SkSurface } from "@shopify/react-native-skia";

import { getFilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { drawEarth } from "@/render/globe/draw-earth";

import { drawAirports } from "./draw-airports";
import { drawCounters } from "./draw-counters";
import { drawFilmAircraft } from "./draw-film-aircraft";
import { drawLabelLeaders, drawLabelTexts, listVisibleLabels } from "./draw-labels";
import { drawSunScrim } from "./draw-scrims";
import { drawClosing, drawOpening } from "./draw-titles";
import { drawTrails } from "./draw-trail";
import type { FilmResources } from "./film-resources";
import { drawPhotoCard, drawPhotoLeader, findVisiblePhoto } from "./photo-cards";

/**
 * Draws the film at `timeSec` in 1080×1920 coordinates. The picture depends on nothing else.
 * `pixelRatio` is the device pixels per film pixel of a scaled canvas, which antialiasing needs.
 * `surface` is the canvas's surface in an export, which lets the Earth be shaded faster.
 */
export function drawFilmFrame(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  timeSec: number,
  pixelRatio: number = 1,
  surface?: SkSurface,
): void {
  const scene = getFilmScene(timeline, timeSec);
  const { projection, sunDirection } = scene;
  const { earth, landMasks, paints } = resources;
  const labels = listVisibleLabels(timeline, resources, scene);
  const photo = findVisiblePhoto(timeline, resources, scene);

  drawEarth(canvas, earth, { projection, sunDirection, landMasks, pixelRatio, surface });
  drawSunScrim(canvas, paints.scrim, scene);
  drawTrails(canvas, timeline, resources, scene);
  drawLabelLeaders(canvas, paints, labels);
  drawAirports(canvas, timeline, paints, scene);
  if (photo) drawPhotoLeader(canvas, paints, photo);

  drawClosing(canvas, timeline, resources, timeSec);
  drawLabelTexts(canvas, paints, labels);
  drawFilmAircraft(canvas, timeline, resources, scene, pixelRatio);
  if (photo) drawPhotoCard(canvas, paints, photo);
  drawCounters(canvas, timeline, resources, scene);
  drawOpening(canvas, timeline, resources, timeSec);
}
