import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkPoint,
  type SkShader,
} from "@shopify/react-native-skia";

import type { Viewport } from "@/core/geo/camera";
import { drawSky } from "@/render/globe/draw-earth";
import type { EarthView } from "@/render/globe/earth-view";
import { fillTriangles } from "@/render/globe/fill-triangles";
import { createGroundShader } from "@/render/globe/ground-shader";
import type { Earth } from "@/render/globe/load-earth";

import { getBoxTriangles } from "./box-triangles";
import type { GroundSpan } from "./ground-spans";
import type { RenderTarget } from "./render-target";
import { FULL_RATE, MAX_REDUCED_COLUMNS } from "./shading-rate";
import { specializeEarth } from "./specialize-earth";
import { getTileWidth, TILE_COLUMN_COUNT } from "./tile-grid";

/** Holds the padding of `padSpan`. */
const SLOT_MARGIN_PX = 2;

function getDeviceTriangles({ left, top, right, bottom }: GroundSpan): SkPoint[] {
  return getBoxTriangles(left, top, right, bottom);
}

function getViewportTriangles(span: GroundSpan, { pixelRatio = 1 }: EarthView): SkPoint[] {
  const { left, top, right, bottom } = span;
  return getBoxTriangles(
    left / pixelRatio,
    top / pixelRatio,
    right / pixelRatio,
    bottom / pixelRatio,
  );
}

/** The width that each column of tiles has for its squeezed spans. */
function getSlotWidth(size: Viewport): number {
  return Math.ceil(getTileWidth(size) * MAX_REDUCED_COLUMNS) + 2 * SLOT_MARGIN_PX;
}

/** The centres of the tile's first column and of the span's first row stay on the centres of pixels. */
function getSqueezedTriangles(span: GroundSpan, size: Viewport): SkPoint[] {
  const { left, top, right, bottom, columnIndex, rate } = span;
  const tileOrigin = columnIndex * getTileWidth(size) + 0.5;
  const slotOrigin = columnIndex * getSlotWidth(size) + SLOT_MARGIN_PX + 0.5;
  const squeezedTop = top + (1 - rate.rows) / 2;
  return getBoxTriangles(
    slotOrigin + (left - tileOrigin) * rate.columns,
    squeezedTop,
    slotOrigin + (right - tileOrigin) * rate.columns,
    squeezedTop + (bottom - top) * rate.rows,
  );
}

/** Adds the pixels that the stretching filter reads beyond the span. */
function padSpan(span: GroundSpan): GroundSpan {
  const { left, right, bottom, rate } = span;
  const paddingX = 1 / rate.columns;
  const paddingY = rate.rows < 1 ? 1 / rate.rows : 0;
  return { ...span, left: left - paddingX, right: right + paddingX, bottom: bottom + paddingY };
}

/**
 * Shades the squeezed `spans` into the left of `target`, and returns a shader of a copy of that part.
 * A second surface would not do: in CanvasKit each has a GPU context of its own.
 */
function shadeSqueezedSpans(
  target: RenderTarget,
  ground: SkShader,
  view: EarthView,
  spans: readonly GroundSpan[],
): SkShader {
  const paddedSpans = spans.map(padSpan);
  fillTriangles(
    target.canvas,
    VertexMode.Triangles,
    paddedSpans.flatMap((span) => getSqueezedTriangles(span, target)),
    ground,
    BlendMode.Src,
    paddedSpans.flatMap((span) => getViewportTriangles(span, view)),
  );
  // Every copy has the same size, so that Skia reuses one texture.
  const width = TILE_COLUMN_COUNT * getSlotWidth(target);
  const image = target.surface.makeImageSnapshot({ x: 0, y: 0, width, height: target.height });
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  image.dispose();
  return shader;
}

/** Fills `target` as `drawEarth` would, but shades the ground only in `spans`, each at its own rate. */
export function drawReducedEarth(
  target: RenderTarget,
  earth: Earth,
  view: EarthView,
  spans: readonly GroundSpan[],
): void {
  const { pixelRatio = 1 } = view;
  const { canvas } = target;
  const stretchedSpans = spans.filter((span) => span.rate !== FULL_RATE);
  const directSpans = spans.filter((span) => span.rate === FULL_RATE);
  const specializedEarth = specializeEarth(earth, view);
  const ground = createGroundShader(specializedEarth, view);
  const squeezedGround = shadeSqueezedSpans(target, ground, view, stretchedSpans);

  canvas.save();
  canvas.scale(pixelRatio, pixelRatio);
  drawSky(canvas, specializedEarth, view);
  canvas.restore();
  fillTriangles(
    canvas,
    VertexMode.Triangles,
    stretchedSpans.flatMap(getDeviceTriangles),
    squeezedGround,
    BlendMode.SrcOver,
    stretchedSpans.flatMap((span) => getSqueezedTriangles(span, target)),
  );
  fillTriangles(
    canvas,
    VertexMode.Triangles,
    directSpans.flatMap(getDeviceTriangles),
    ground,
    BlendMode.SrcOver,
    directSpans.flatMap((span) => getViewportTriangles(span, view)),
  );
  squeezedGround.dispose();
  ground.dispose();
}
