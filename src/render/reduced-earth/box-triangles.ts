import type { SkPoint } from "@shopify/react-native-skia";

/** The corners of the two triangles that fill a rectangle. */
export function getBoxTriangles(
  left: number,
  top: number,
  right: number,
  bottom: number,
): SkPoint[] {
  const topRight = { x: right, y: top };
  const bottomLeft = { x: left, y: bottom };
  return [{ x: left, y: top }, topRight, bottomLeft, bottomLeft, topRight, { x: right, y: bottom }];
}
