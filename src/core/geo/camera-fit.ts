import { getLocalAxes, type GlobeCamera, type Viewport } from "./camera";
import type { GeoPoint } from "./geo-point";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./great-circle";
import {
  addVectors,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  scaleVector,
  toGeoPoint,
  toUnitVector,
  type Vector3,
} from "./vector";

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface FitOptions {
  fovDeg: number;
  minRangeKm: number;
  /** Margins of the viewport, in its units, that the points stay out of. */
  insets: Insets;
}

const CENTERING_STEP_COUNT = 60;
/** The camera backs off until each point is this far above the limb (sine of its elevation). */
const MIN_ELEVATION_SINE = 0.12;

/** Approximates the centre of the smallest circle around `points` (Bădoiu and Clarkson). */
export function getEnclosingCenter(points: readonly GeoPoint[]): GeoPoint {
  const vectors = points.map(toUnitVector);
  // The mean decides between the two circles that fit points on opposite sides of the Earth.
  const sum = vectors.reduce(addVectors);
  let center: Vector3 = getVectorLength(sum) > 1e-6 ? normalizeVector(sum) : vectors[0];
  for (let step = 0; step < CENTERING_STEP_COUNT; step++) {
    const farthest = vectors.reduce((a, b) =>
      getDotProduct(a, center) <= getDotProduct(b, center) ? a : b,
    );
    center = normalizeVector(addVectors(scaleVector(center, step + 6), farthest));
  }
  return toGeoPoint(center);
}

/** Tangents of the half angles that the area inside the insets subtends. */
function getHalfExtents(viewport: Viewport, { fovDeg, insets }: FitOptions): [number, number] {
  const scale = Math.tan((fovDeg * RADIANS_PER_DEGREE) / 2) / viewport.height;
  return [
    Math.max(1, viewport.width - 2 * Math.max(insets.left, insets.right)) * scale,
    Math.max(1, viewport.height - insets.top - insets.bottom) * scale,
  ];
}

/** A camera above `target`, north up, that shows the whole Earth inside the insets. */
export function getWholeGlobeCamera(
  target: GeoPoint,
  viewport: Viewport,
  options: FitOptions,
): GlobeCamera {
  const distance = Math.hypot(1, 1 / Math.min(...getHalfExtents(viewport, options)));
  return {
    target,
    rangeKm: (distance - 1) * EARTH_RADIUS_KM,
    headingDeg: 0,
    tiltDeg: 0,
    fovDeg: options.fovDeg,
    offsetY: (options.insets.top - options.insets.bottom) / 2 / viewport.height,
  };
}

/**
 * The closest camera, north up and looking straight down, that shows all `points` inside the
 * insets. Points that no hemisphere holds give the whole Earth. `points` must not be empty.
 */
export function getFittingCamera(
  points: readonly GeoPoint[],
  viewport: Viewport,
  options: FitOptions,
): GlobeCamera {
  const camera = getWholeGlobeCamera(getEnclosingCenter(points), viewport, options);
  const [halfWidth, halfHeight] = getHalfExtents(viewport, options);
  const { east, north, up } = getLocalAxes(camera.target);
  const limbMargin = Math.asin(MIN_ELEVATION_SINE);

  let distance = 1;
  for (const vector of points.map(toUnitVector)) {
    const height = getDotProduct(vector, up);
    const horizonAngle = Math.min(Math.PI / 2, Math.acos(Math.min(1, height)) + limbMargin);
    distance = Math.max(
      distance,
      height + Math.abs(getDotProduct(vector, east)) / halfWidth,
      height + Math.abs(getDotProduct(vector, north)) / halfHeight,
      Math.cos(limbMargin) / Math.cos(horizonAngle),
    );
  }
  const rangeKm = Math.min(camera.rangeKm, (distance - 1) * EARTH_RADIUS_KM);
  return { ...camera, rangeKm: Math.max(options.minRangeKm, rangeKm) };
}
