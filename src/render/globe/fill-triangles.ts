import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkPoint,
  type SkShader,
  type VertexMode,
} from "@shopify/react-native-skia";

/** Disposes of `shader`. */
export function fillTriangles(
  canvas: SkCanvas,
  mode: VertexMode,
  points: SkPoint[],
  shader: SkShader,
  blendMode: BlendMode,
): void {
  "worklet";
  const vertices = Skia.MakeVertices(mode, points, points);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(blendMode);
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  for (const object of [paint, vertices, shader]) object.dispose();
}
