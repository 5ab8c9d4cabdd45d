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
import type { Earth } from "@/render/globe/load-earth";

import { getBoxTriangles } from "./box-triangles";
import { MAX_STRETCHED_FRACTION } from "./column-fraction";
import type { GroundSpan } from "./ground-spans";
import { createSpecializedGroundShader } from "./ground-variants";
import type { RenderTarget } from "./render-target";

/** The stretching filter reads this many shaded columns past each side of a span. */
const FILTER_REACH = 1;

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

/** A span is squeezed toward the centre of the first column, which keeps that column in place. */
function getSqueezedTriangles({ left, top, right, bottom, columnFraction }: GroundSpan): SkPoint[] {
  const offset = (1 - columnFraction) / 2;
  return getBoxTriangles(
    left * columnFraction + offset,
    top,
    right * columnFraction + offset,
    bottom,
  );
}

function padSpan(span: GroundSpan): GroundSpan {
  const padding = FILTER_REACH / span.columnFraction;
  return { ...span, left: span.left - padding, right: span.right + padding };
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
  const width = Math.ceil(target.width * MAX_STRETCHED_FRACTION) + FILTER_REACH;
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

/**
 * Fills `target` as `drawEarth` would, but shades the ground only in `spans`, and only in each span's
 * fraction of the columns. All rows are kept, because a tilted camera compresses the imagery
 * vertically.
 */
export function drawReducedEarth(
  target: RenderTarget,
  earth: Earth,
  view: EarthView,
  spans: readonly GroundSpan[],
): void {
  const { pixelRatio = 1 } = view;
  const { canvas } = target;
  const stretchedSpans = spans.filter((span) => span.columnFraction < 1);
  const directSpans = spans.filter((span) => span.columnFraction === 1);
  const ground = createSpecializedGroundShader(earth, view);
  const squeezedGround = shadeSqueezedSpans(target, ground, view, stretchedSpans);

  canvas.save();
  canvas.scale(pixelRatio, pixelRatio);
  drawSky(canvas, earth, view);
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
