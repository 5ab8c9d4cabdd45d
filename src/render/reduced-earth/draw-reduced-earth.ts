import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkPoint,
  type SkShader,
} from "@shopify/react-native-skia";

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

/** A span is squeezed toward the centres of the surface's first column and of its own first row. */
function getSqueezedTriangles({ left, top, right, bottom, rate }: GroundSpan): SkPoint[] {
  const offsetX = (1 - rate.columns) / 2;
  const squeezedTop = top + (1 - rate.rows) / 2;
  return getBoxTriangles(
    left * rate.columns + offsetX,
    squeezedTop,
    right * rate.columns + offsetX,
    squeezedTop + (bottom - top) * rate.rows,
  );
}

/** Adds the pixels that the stretching filter reads beyond the span. */
function padSpan({ left, top, right, bottom, rate }: GroundSpan): GroundSpan {
  const paddingX = 1 / rate.columns;
  const paddingY = rate.rows < 1 ? 1 / rate.rows : 0;
  return { left: left - paddingX, top, right: right + paddingX, bottom: bottom + paddingY, rate };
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
    paddedSpans.flatMap(getSqueezedTriangles),
    ground,
    BlendMode.Src,
    paddedSpans.flatMap((span) => getViewportTriangles(span, view)),
  );
  // Every copy has the same size, so that Skia reuses one texture.
  const width = Math.ceil(target.width * MAX_REDUCED_COLUMNS) + 1;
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
    stretchedSpans.flatMap(getSqueezedTriangles),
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
