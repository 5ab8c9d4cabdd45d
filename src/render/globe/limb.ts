import type { SkPoint } from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { getDotProduct, getVectorLength } from "@/core/geo/vector";

import type { EarthView } from "./earth-view";

const SEGMENT_COUNT = 64;
const LIMB_OVERLAP_PX = 3;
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

/** How far the sky and the ground overlap on each side of the antialiased limb, in Earth radii. */
export function getLimbOverlap({ projection, pixelRatio = 1 }: EarthView): number {
  "worklet";
  const limbRange = Math.sqrt(getDotProduct(projection.position, projection.position) - 1);
  return (LIMB_OVERLAP_PX * limbRange) / (projection.focalLength * pixelRatio);
}

/**
 * Returns a function that gives half the greatest width of the outline of the sphere of `radius` Earth
 * radii between the rows `top` and `bottom`, or 0 if the outline is not there.
 */
export function createLimbWidthFunction(
  projection: Projection,
  radius: number,
): (top: number, bottom: number) => number {
  const { position, centerY, focalLength } = projection;
  const limbRangeSquared = getDotProduct(position, position) - radius * radius;
  const nadirUp = -getDotProduct(position, projection.up);
  const nadirForward = -getDotProduct(position, projection.forward);
  // An ellipse is widest at this slope, and a hyperbola widens downward.
  const curvature = limbRangeSquared - nadirUp * nadirUp;
  const widestSlope = curvature > 0 ? (nadirUp * nadirForward) / curvature : -Infinity;
  return (top, bottom) => {
    const slope = Math.max(
      (centerY - bottom) / focalLength,
      Math.min((centerY - top) / focalLength, widestSlope),
    );
    const approach = nadirForward + slope * nadirUp;
    const halfWidthSquared = (approach * approach) / limbRangeSquared - 1 - slope * slope;
    return approach > 0 && halfWidthSquared > 0 ? focalLength * Math.sqrt(halfWidthSquared) : 0;
  };
}
