import type { SkCanvas, SkFont } from "@shopify/react-native-skia";

import { getAirportCode } from "@/core/airports/airport";
import { getSpanOpacity, mix } from "@/core/films/timeline/easing";
import { getFilmCounters } from "@/core/films/timeline/film-counters";
import { FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { convertDistance, formatInteger } from "@/utils/format";

import type { FilmResources } from "./film-resources";
import { formatRunningDuration, splitFigure } from "./film-text";
import { drawSprite, type Sprite } from "./sprite";

const LEFT = 84;
const RIGHT = FILM_WIDTH_PX - LEFT;
const BAR_Y = 266;
const CAPTION_Y = 350;
const FIGURE_BASELINE = 444;
const BAR_GAP_PX = 28;
const FADE_SEC = 0.35;

function measureText(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** The current leg's two codes, with the aircraft's progress between them. */
function drawProgressBar(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
  opacity: number,
): void {
  const { paints, counters } = resources;
  const { departureAirport, arrivalAirport } = timeline.legs[scene.legIndex].flight;
  const [from, to] = [getAirportCode(departureAirport), getAirportCode(arrivalAirport)];
  const font = counters.fonts.code;
  const toLeft = RIGHT - measureText(font, to);
  canvas.drawText(from, LEFT, BAR_Y + 18, paints.text, font);
  canvas.drawText(to, toLeft, BAR_Y + 18, paints.text, font);

  const startX = LEFT + measureText(font, from) + BAR_GAP_PX;
  const endX = toLeft - BAR_GAP_PX;
  const { icon } = counters.sprites;
  const reach = icon.width / 2 + 10;
  const iconX = mix(startX + icon.width / 2, endX - icon.width / 2, scene.progress);
  paints.barFlown.setAlphaf(opacity);
  paints.barRemaining.setAlphaf(opacity * 0.28);
  if (iconX - reach > startX) canvas.drawLine(startX, BAR_Y, iconX - reach, BAR_Y, paints.barFlown);
  if (iconX + reach < endX) canvas.drawLine(iconX + reach, BAR_Y, endX, BAR_Y, paints.barRemaining);
  drawSprite(canvas, paints.sprite, icon, iconX, BAR_Y, opacity);
}

/** `alignment` runs from 0, against the left margin, to 1, against the right one. */
function drawFigure(
  canvas: SkCanvas,
  { paints, counters }: FilmResources,
  figure: { caption: Sprite; value: string; alignment: number },
  opacity: number,
): void {
  const { caption, alignment } = figure;
  const captionX = mix(LEFT + caption.width / 2, RIGHT - caption.width / 2, alignment);
  drawSprite(canvas, paints.sprite, caption, captionX, CAPTION_Y, opacity);

  const runs = splitFigure(figure.value).map(({ text, kind }) => {
    const font = counters.fonts[kind];
    return {
      text,
      font,
      paint: kind === "unit" ? paints.mutedText : paints.text,
      width: measureText(font, text),
    };
  });
  let x = mix(LEFT, RIGHT - runs.reduce((sum, run) => sum + run.width, 0), alignment);
  for (const { text, font, paint, width } of runs) {
    canvas.drawText(text, x, FIGURE_BASELINE, paint, font);
    x += width;
  }
}

/** The progress, distance and flight time, between the opening title and the closing card. */
export function drawCounters(
  canvas: SkCanvas,
  timeline: FilmTimeline,
  resources: FilmResources,
  scene: FilmScene,
): void {
  const span = {
    startSec: timeline.openingTitle.endSec,
    endSec: timeline.pullBack.startSec + 0.55,
  };
  const opacity = getSpanOpacity(span, scene.timeSec, FADE_SEC);
  if (opacity === 0) return;
  resources.paints.text.setAlphaf(opacity);
  resources.paints.mutedText.setAlphaf(opacity);
  drawProgressBar(canvas, timeline, resources, scene, opacity);

  const { sprites } = resources.counters;
  const { distanceKm, durationMin } = getFilmCounters(
    timeline.legs,
    scene.legIndex,
    scene.progress,
  );
  if (distanceKm !== null) {
    const value = `${formatInteger(convertDistance(distanceKm, timeline.units))} ${timeline.units}`;
    const alignment = durationMin === null ? 0.5 : 0;
    drawFigure(canvas, resources, { caption: sprites.distanceCaption, value, alignment }, opacity);
  }
  if (durationMin !== null) {
    const value = formatRunningDuration(durationMin);
    const alignment = distanceKm === null ? 0.5 : 1;
    drawFigure(canvas, resources, { caption: sprites.durationCaption, value, alignment }, opacity);
  }
}
