import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkPoint,
  type SkShader,
  type SkSurface,
} from "@shopify/react-native-skia";

import { fillTriangles } from "./fill-triangles";

/** Every copy has this fraction of the width, so that Skia reuses one texture. */
export const MAX_COLUMN_FRACTION = 0.6;

interface ReducedGround {
  /** It is disposed of. */
  shader: SkShader;
  /** Must reach a few pixels past the area that the result will fill. */
  outline: SkPoint[];
  /** The fraction of the columns to shade, up to MAX_COLUMN_FRACTION. */
  columnFraction: number;
  pixelRatio: number;
}

/**
 * Shades fewer columns of the ground, and returns a shader that stretches them over the viewport.
 * All rows are kept, because a tilted camera compresses the imagery vertically.
 *
 * It overwrites the left part of `surface` and copies that. A second surface would not do: in
 * CanvasKit each has a GPU context of its own.
 */
export function shadeReducedGround(
  surface: SkSurface,
  { shader, outline, columnFraction, pixelRatio }: ReducedGround,
): SkShader {
  "worklet";
  const width = Math.ceil(surface.width() * MAX_COLUMN_FRACTION);
  // One more column, which the filter reads at the right edge.
  const shadedWidth = Math.ceil(surface.width() * columnFraction) + 1;
  const height = surface.height();
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(
    { x: 0, y: 0, width: shadedWidth / pixelRatio, height: height / pixelRatio },
    ClipOp.Intersect,
    false,
  );
  canvas.scale(columnFraction, 1);
  fillTriangles(canvas, VertexMode.TriangleFan, outline, shader, BlendMode.Src);
  canvas.restore();

  const image = surface.makeImageSnapshot({ x: 0, y: 0, width, height });
  const matrix = Skia.Matrix([
    1 / (columnFraction * pixelRatio),
    0,
    0,
    0,
    1 / pixelRatio,
    0,
    0,
    0,
    1,
  ]);
  const stretchedShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  image.dispose();
  return stretchedShader;
}
