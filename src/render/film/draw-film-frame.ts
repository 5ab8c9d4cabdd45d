import type { SkCanvas } from "@shopify/react-native-skia";

import { getFilmScene, type FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { drawEarth } from "@/render/globe/draw-earth";
import type { EarthView } from "@/render/globe/earth-view";

import { drawAirports } from "./draw-airports";
import { drawCounters } from "./draw-counters";
import { drawFilmAircraft } from "./draw-film-aircraft";
import { drawLabelLeaders, drawLabelTexts, listVisibleLabels } from "./draw-labels";
import { drawSunScrim } from "./draw-scrims";
import { drawClosing, drawOpening } from "./draw-titles";
import { drawTrails } from "./draw-trail";
import type { FilmResources } from "./film-resources";
import { drawPhotoCard, drawPhotoLeader, findVisiblePhoto } from "./photo-cards";

export function getEarthView(
  { landMasks }: FilmResources,
  { projection, sunDirection }: FilmScene,
  pixelRatio: number,
): EarthView {
  return { projection, sunDirection, landMasks, pixelRatio };
}

/** All of a frame but the Earth, in 1080×1920 coordinates. */
export function drawFilmOverlays(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
  pixelRatio: number,
): void {
  const { paints } = resources;
  const { timeSec } = scene;
  const labels = listVisibleLabels(timeline, resources, scene);
  const photo = findVisiblePhoto(timeline, resources, scene);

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

/**
 * Draws the film at `timeSec` in 1080×1920 coordinates. The picture depends on nothing else.
 * `pixelRatio` is the device pixels per film pixel of a scaled canvas, which antialiasing needs.
 */
export function drawFilmFrame(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  timeSec: number,
  pixelRatio: number = 1,
): void {
  const scene = getFilmScene(timeline, timeSec);
  drawEarth(canvas, resources.earth, getEarthView(resources, scene, pixelRatio));
  drawFilmOverlays(canvas, timeline, resources, scene, pixelRatio);
}
