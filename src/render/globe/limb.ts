import type { SkPoint } from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { getDotProduct, getVectorLength } from "@/core/geo/vector";

const SEGMENT_COUNT = 64;
/** A direction behind the camera is given this depth, which puts it far outside the viewport. */
const MIN_DEPTH = 0.05;

/**
 * A polygon around (`fit` "outside") or within ("inside") the outline of the sphere of `radius`
 * Earth radii. The shaders run only inside such polygons.
 */
export function getLimbPolygon(
  projection: Projection,
  radius: number,
  fit: "inside" | "outside",
): SkPoint[] {
  "worklet";
  const { position, centerX, centerY, focalLength } = projection;
  const distance = getVectorLength(position);
  const nadirUp = -getDotProduct(position, projection.up) / distance;
  const nadirForward = -getDotProduct(position, projection.forward) / distance;
  const axial = Math.sqrt(Math.max(0, distance * distance - radius * radius)) / distance;
  const radial = radius / distance / (fit === "outside" ? Math.cos(Math.PI / SEGMENT_COUNT) : 1);

  const points: SkPoint[] = [];
  for (let index = 0; index <= SEGMENT_COUNT; index++) {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    const vertical = radial * Math.cos(angle);
    const scale = focalLength / Math.max(MIN_DEPTH, axial * nadirForward - vertical * nadirUp);
    points.push({
      x: centerX + radial * Math.sin(angle) * scale,
      y: centerY - (axial * nadirUp + vertical * nadirForward) * scale,
    });
  }
  return points;
}
