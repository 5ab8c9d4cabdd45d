import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import { easeOut, smoothstep } from "@/core/films/timeline/easing";
import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { projectPosition } from "@/core/geo/camera";
import { addVectors } from "@/core/geo/vector";

import { CLOSING_SCRIM_TOP, HEADER_SCRIM_BOTTOM, type FilmPaints } from "./film-paints";
import type { FilmResources } from "./film-resources";
import { drawSprite } from "./sprite";
import type { TitlePart } from "./title-sprites";

const FADE_FROM_BLACK_SEC = 0.5;
const RISE_PX = 30;
const RISE_SEC = 0.7;

/** Each part rises into place `staggerSec` after the one before. */
function drawParts(
  canvas: SkCanvas,
  paint: SkPaint,
  parts: readonly TitlePart[],
  { elapsedSec, staggerSec, opacity }: { elapsedSec: number; staggerSec: number; opacity: number },
): void {
  parts.forEach(({ sprite, x, y }, index) => {
    const arrival = easeOut(0, RISE_SEC, elapsedSec - index * staggerSec);
    drawSprite(canvas, paint, sprite, x, y + RISE_PX * (1 - arrival), arrival * opacity);
  });
}

/** The text at the top stands on the black of space, which needs a scrim only when the sun is there. */
export function drawHeaderScrim(
  canvas: SkCanvas,
  { headerScrim }: FilmPaints,
  { projection, sunDirection }: FilmScene,
): void {
  const { x, y, depth } = projectPosition(
    projection,
    addVectors(projection.position, sunDirection),
  );
  const outsidePx = Math.max(-x, x - FILM_WIDTH_PX, -y, y - HEADER_SCRIM_BOTTOM);
  const opacity = depth > 0 ? smoothstep(120, 0, outsidePx) : 0;
  if (opacity === 0) return;
  headerScrim.setAlphaf(opacity);
  canvas.drawRect({ x: 0, y: 0, width: FILM_WIDTH_PX, height: HEADER_SCRIM_BOTTOM }, headerScrim);
}

export function drawOpening(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  timeSec: number,
): void {
  const { endSec } = timeline.openingTitle;
  if (timeSec >= endSec) return;
  const opacity = 1 - smoothstep(endSec - 0.35, endSec, timeSec);
  drawParts(canvas, resources.paints.sprite, resources.openingTitle, {
    elapsedSec: timeSec - 0.1,
    staggerSec: 0.14,
    opacity,
  });

  if (timeSec >= FADE_FROM_BLACK_SEC) return;
  const darkness = Float32Array.of(0, 0, 0, 1 - easeOut(0, FADE_FROM_BLACK_SEC, timeSec));
  canvas.drawColor(darkness);
}

export function drawClosing(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  timeSec: number,
): void {
  const elapsedSec = timeSec - timeline.pullBack.startSec - 0.5;
  if (elapsedSec <= -0.2) return;
  const { closingScrim, sprite } = resources.paints;
  closingScrim.setAlphaf(smoothstep(-0.2, 0.5, elapsedSec));
  canvas.drawRect(
    {
      x: 0,
      y: CLOSING_SCRIM_TOP,
      width: FILM_WIDTH_PX,
      height: FILM_HEIGHT_PX - CLOSING_SCRIM_TOP,
    },
    closingScrim,
  );
  drawParts(canvas, sprite, resources.closingCard, { elapsedSec, staggerSec: 0.05, opacity: 1 });
}
