import { PointMode, type SkCanvas, type SkPoint } from "@shopify/react-native-skia";

import { clamp, mix, smoothstep } from "@/core/films/timeline/easing";
import { FILM_HEIGHT_PX } from "@/core/films/timeline/film-input";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline, LegPath } from "@/core/films/timeline/film-timeline";
import { getPathPosition, raisePosition } from "@/core/films/timeline/leg-path";
import { getAngle } from "@/core/films/timeline/sphere";
import { projectPosition, type Projection } from "@/core/geo/camera";
import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { getDotProduct, getVectorLength } from "@/core/geo/vector";
import { getVisibleRuns, traceRouteLines } from "@/render/globe/draw-route-lines";
import type { RouteLine } from "@/render/globe/route-line";

import type { FilmResources } from "./film-resources";
import {
  addRibbon,
  createRibbonMesh,
  drawRibbonMesh,
  type RibbonMesh,
  type RibbonPoint,
} from "./ribbon";

const CORE_HALF_WIDTH_PX = 7;
const GLOW_HALF_WIDTH_PX = 38;
/** A ribbon folds over itself where its points are much closer together than it is wide. */
const CORE_SPACING_PX = 3;
const GLOW_SPACING_PX = 34;
const BRIDGE_GLOW_OPACITY = 0.6;
const DOT_SPACING_PER_ALTITUDE = 0.024;

/** The part of `line` that the aircraft has flown, ending at the aircraft. */
function cutRouteLine(line: RouteLine, path: LegPath, progress: number): RouteLine {
  const nextIndex = path.trail.findIndex((vertex) => vertex.progress >= progress);
  if (nextIndex < 0 || progress === 1) return line;
  return {
    positions: [...line.positions.slice(0, nextIndex * 3), ...getPathPosition(path, progress)],
    isBridged: line.isBridged.slice(0, nextIndex + 1),
  };
}

/** Narrows toward the horizon while the camera is low. `closeness` is 1 then and 0 on the whole Earth. */
function toRibbonPoints(
  run: readonly SkPoint[],
  halfWidth: number,
  spacingPx: number,
  closeness: number,
): RibbonPoint[] {
  const points: RibbonPoint[] = [];
  let previous = run[0];
  run.forEach((point, index) => {
    const isEnd = index === 0 || index === run.length - 1;
    if (!isEnd && Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) < spacingPx)
      return;
    previous = point;
    const perspective = clamp((point.y - 260) / (FILM_HEIGHT_PX / 2), 0.35, 1.7);
    points.push({
      x: point.x,
      y: point.y,
      halfWidth: halfWidth * mix(0.68, perspective, closeness),
      opacity: 1,
    });
  });
  return points;
}

function addGlow(
  mesh: RibbonMesh,
  run: readonly SkPoint[],
  closeness: number,
  opacity: number,
): void {
  const points = toRibbonPoints(run, GLOW_HALF_WIDTH_PX, GLOW_SPACING_PX, closeness);
  points.forEach((point, index) => {
    point.opacity = index === 0 || index === points.length - 1 ? 0 : opacity;
  });
  addRibbon(mesh, points);
}

/** Dots fixed along the rest of the current leg. */
function listDotsAhead(projection: Projection, path: LegPath, progress: number): SkPoint[] {
  const { samples } = path;
  const sampleKm = getAngle(samples[0].ground, samples[1].ground) * EARTH_RADIUS_KM;
  const stride = Math.max(
    1,
    Math.round((path.cruiseCameraAltitudeKm * DOT_SPACING_PER_ALTITUDE) / sampleKm),
  );
  const minGroundCosine = mix(1, getVectorLength(projection.position), 0.62);
  const dots: SkPoint[] = [];
  for (let index = samples.length - 1; index > progress * (samples.length - 1); index -= stride) {
    const position = raisePosition(
      samples[index].ground,
      path.peakHeightKm,
      index / (samples.length - 1),
    );
    const point = projectPosition(projection, position);
    // Past the horizon the raised path would stand in the sky as a hook.
    const isOverGround =
      getDotProduct(samples[index].ground, projection.position) > minGroundCosine;
    if (point.isVisible && isOverGround) dots.push(point);
  }
  return dots;
}

/** The flown part of every leg as a glowing line, and the rest of the current leg as dots. */
export function drawTrails(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
): void {
  const { projection, legIndex, progress } = scene;
  const { paints, routeLines } = resources;
  const { path } = timeline.legs[legIndex];
  const lines = [
    ...routeLines.slice(0, legIndex),
    cutRouteLine(routeLines[legIndex], path, progress),
  ];
  const closeness = 1 - smoothstep(0.6, 2, getVectorLength(projection.position) - 1);

  if (!timeline.isWide) {
    paints.dotsAhead.setAlphaf(
      0.75 *
        smoothstep(0, 0.4, scene.timeSec - (legIndex > 0 ? timeline.legs[legIndex].startSec : 0)),
    );
    const dots = listDotsAhead(projection, path, progress);
    if (dots.length > 0) canvas.drawPoints(PointMode.Points, dots, paints.dotsAhead);
  }

  const bridgedLines = lines.filter((line) => line.isBridged.includes(true));
  const [glow, core] = [createRibbonMesh(), createRibbonMesh()];
  for (const run of lines.flatMap((line) => getVisibleRuns(projection, line, false))) {
    addGlow(glow, run, closeness, 1);
    addRibbon(core, toRibbonPoints(run, CORE_HALF_WIDTH_PX, CORE_SPACING_PX, closeness));
  }
  for (const run of bridgedLines.flatMap((line) => getVisibleRuns(projection, line, true))) {
    addGlow(glow, run, closeness, BRIDGE_GLOW_OPACITY);
  }
  drawRibbonMesh(canvas, glow, paints.trailGlow);
  drawRibbonMesh(canvas, core, paints.trailCore);

  if (bridgedLines.length === 0) return;
  const bridgedPath = traceRouteLines(projection, bridgedLines, true);
  canvas.drawPath(bridgedPath, paints.bridge);
  bridgedPath.dispose();
}
