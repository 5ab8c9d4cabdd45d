import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import { easeOut, smoothstep } from "@/core/films/timeline/easing";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";

import { drawFiguresScrim } from "./draw-scrims";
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

function getClosingElapsedSec(timeline: FilmTimeline, timeSec: number): number {
  return timeSec - timeline.pullBack.startSec - 0.5;
}

export function getFiguresScrimOpacity(timeline: FilmTimeline, timeSec: number): number {
  return smoothstep(-0.2, 0.5, getClosingElapsedSec(timeline, timeSec));
}

export function drawClosing(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  timeSec: number,
): void {
  const elapsedSec = getClosingElapsedSec(timeline, timeSec);
  const { scrim, sprite } = resources.paints;
  drawFiguresScrim(canvas, scrim, getFiguresScrimOpacity(timeline, timeSec));
  drawParts(canvas, sprite, resources.closingCard, { elapsedSec, staggerSec: 0.05, opacity: 1 });
}
