import {
  BlendMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPaint,
} from "@shopify/react-native-skia";

import { smoothstep } from "@/core/films/timeline/easing";
import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { CLOSING_FIGURES_TOP, COUNTERS_BOTTOM } from "@/core/films/timeline/film-layout";
import type { FilmScene } from "@/core/films/timeline/film-scene";
import { projectPosition } from "@/core/geo/camera";
import { addVectors } from "@/core/geo/vector";

import { FILM_COLORS } from "./film-colors";

interface Scrim {
  color: string;
  blendMode: BlendMode;
  /** From top to bottom. */
  stops: readonly [y: number, alpha: number][];
}

const SUN_SCRIM_BOTTOM = COUNTERS_BOTTOM + 40;

/** Multiplying turns the sun orange, where a black veil would turn it grey. */
const SUN_SCRIM: Scrim = {
  color: FILM_COLORS.sunFilter,
  blendMode: BlendMode.Multiply,
  stops: [
    [0, 1],
    [SUN_SCRIM_BOTTOM - 90, 1],
    [SUN_SCRIM_BOTTOM, 0],
  ],
};

/** The scrim's alpha at the top of the closing figures. It is higher below. */
export const FIGURES_SCRIM_ALPHA = 0.74;

const FIGURES_SCRIM: Scrim = {
  color: FILM_COLORS.background,
  blendMode: BlendMode.SrcOver,
  stops: [
    [CLOSING_FIGURES_TOP - 190, 0],
    [CLOSING_FIGURES_TOP - 130, 0.08],
    [CLOSING_FIGURES_TOP - 60, 0.4],
    [CLOSING_FIGURES_TOP + 10, FIGURES_SCRIM_ALPHA],
    [CLOSING_FIGURES_TOP + 120, 0.82],
    [FILM_HEIGHT_PX, 0.82],
  ],
};

/** Vertex colours cost less per pixel than a gradient shader. */
function drawScrim(
  canvas: SkCanvas,
  paint: SkPaint,
  { color, blendMode, stops }: Scrim,
  opacity: number,
): void {
  if (opacity === 0) return;
  const [red, green, blue] = Skia.Color(color);
  const positions = stops.flatMap(([y]) => [
    { x: 0, y },
    { x: FILM_WIDTH_PX, y },
  ]);
  const colors = positions.map((_, index) =>
    Float32Array.of(red, green, blue, stops[index >> 1][1] * opacity),
  );
  const vertices = Skia.MakeVertices(VertexMode.TriangleStrip, positions, positions, colors);
  paint.setBlendMode(blendMode);
  canvas.drawVertices(vertices, BlendMode.Dst, paint);
  vertices.dispose();
}

/** The text at the top stands on the black of space, which needs a scrim only when the sun is there. */
export function drawSunScrim(
  canvas: SkCanvas,
  paint: SkPaint,
  { projection, sunDirection }: FilmScene,
): void {
  const { x, y, depth } = projectPosition(
    projection,
    addVectors(projection.position, sunDirection),
  );
  const outsidePx = Math.max(-x, x - FILM_WIDTH_PX, -y, y - SUN_SCRIM_BOTTOM);
  drawScrim(canvas, paint, SUN_SCRIM, depth > 0 ? smoothstep(120, 0, outsidePx) : 0);
}

/** Darkens the ground under the closing figures. */
export function drawFiguresScrim(canvas: SkCanvas, paint: SkPaint, opacity: number): void {
  drawScrim(canvas, paint, FIGURES_SCRIM, opacity);
}
