import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkPoint,
  type SkShader,
  type VertexMode,
} from "@shopify/react-native-skia";

/** `shader` is evaluated at `shaderPoints`, one per point of `points`. */
export function fillTriangles(
  canvas: SkCanvas,
  mode: VertexMode,
  points: SkPoint[],
  shader: SkShader,
  blendMode: BlendMode,
  shaderPoints: SkPoint[] = points,
): void {
  "worklet";
  if (points.length === 0) return;
  const vertices = Skia.MakeVertices(mode, points, shaderPoints);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(blendMode);
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  paint.dispose();
  vertices.dispose();
}
