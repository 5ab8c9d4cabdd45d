import type { GeoPoint } from "./geo-point";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./great-circle";
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  scaleVector,
  subtractVectors,
  toUnitVector,
  type Vector3,
} from "./vector";

/** A perspective camera that looks at a point on the ground. */
export interface GlobeCamera {
  target: GeoPoint;
  /** Distance from the camera to `target`. Equals the altitude when `tiltDeg` is 0. */
  rangeKm: number;
  /** The compass direction that points up the screen at `target`. */
  headingDeg: number;
  /** 0 looks straight down; 90 looks along the ground. */
  tiltDeg: number;
  /** Vertical field of view over the whole viewport. */
  fovDeg: number;
  /** Moves `target` down from the viewport's centre by this fraction of its height. */
  offsetY: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** A camera resolved for a viewport. Vectors are Earth-fixed, and lengths are in Earth radii. */
export interface Projection extends Viewport {
  target: Vector3;
  position: Vector3;
  right: Vector3;
  up: Vector3;
  forward: Vector3;
  /** An object of size s at depth d covers `s * focalLength / d` viewport units. */
  focalLength: number;
  centerX: number;
  centerY: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
  /** Distance along the view axis, in Earth radii. */
  depth: number;
  /** False behind the Earth or the camera. A visible point can lie outside the viewport. */
  isVisible: boolean;
}

export interface LocalAxes {
  east: Vector3;
  north: Vector3;
  up: Vector3;
}

const MIN_DEPTH = 1e-4;
/** Keeps rounding from hiding a point that lies exactly on the ground. */
const OCCLUSION_TOLERANCE = 1e-7;

export function getLocalAxes(point: GeoPoint): LocalAxes {
  "worklet";
  const lon = point.lon * RADIANS_PER_DEGREE;
  const up = toUnitVector(point);
  const east: Vector3 = [-Math.sin(lon), Math.cos(lon), 0];
  return { east, north: getCrossProduct(up, east), up };
}

/** The unit vector along the ground at `point` toward the compass direction `headingDeg`. */
export function getHeadingVector(point: GeoPoint, headingDeg: number): Vector3 {
  "worklet";
  const { east, north } = getLocalAxes(point);
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return addVectors(scaleVector(north, Math.cos(heading)), scaleVector(east, Math.sin(heading)));
}

/** The Earth-fixed position, in Earth radii, of `point` at `altitudeKm`. */
function toPosition(point: GeoPoint, altitudeKm: number): Vector3 {
  "worklet";
  return scaleVector(toUnitVector(point), 1 + altitudeKm / EARTH_RADIUS_KM);
}

export function createProjection(camera: GlobeCamera, viewport: Viewport): Projection {
  "worklet";
  const target = toUnitVector(camera.target);
  const ahead = getHeadingVector(camera.target, camera.headingDeg);
  const tiltSine = Math.sin(camera.tiltDeg * RADIANS_PER_DEGREE);
  const tiltCosine = Math.cos(camera.tiltDeg * RADIANS_PER_DEGREE);
  const forward = subtractVectors(scaleVector(ahead, tiltSine), scaleVector(target, tiltCosine));
  const up = addVectors(scaleVector(ahead, tiltCosine), scaleVector(target, tiltSine));
  return {
    width: viewport.width,
    height: viewport.height,
    target,
    position: subtractVectors(target, scaleVector(forward, camera.rangeKm / EARTH_RADIUS_KM)),
    right: getCrossProduct(forward, up),
    up,
    forward,
    focalLength: viewport.height / 2 / Math.tan((camera.fovDeg * RADIANS_PER_DEGREE) / 2),
    centerX: viewport.width / 2,
    centerY: viewport.height * (0.5 + camera.offsetY),
  };
}

/** Projects an Earth-fixed position, given in Earth radii. */
export function projectPosition(projection: Projection, position: Vector3): ScreenPoint {
  "worklet";
  // Scalar arithmetic, because this runs for every route vertex of every frame.
  const { position: eye, right, up, forward } = projection;
  const x = position[0] - eye[0];
  const y = position[1] - eye[1];
  const z = position[2] - eye[2];
  const depth = x * forward[0] + y * forward[1] + z * forward[2];
  const scale = projection.focalLength / (depth > MIN_DEPTH ? depth : MIN_DEPTH);

  const lengthSquared = x * x + y * y + z * z;
  const approach = -(x * eye[0] + y * eye[1] + z * eye[2]);
  const eyeSquared = eye[0] * eye[0] + eye[1] * eye[1] + eye[2] * eye[2];
  const isOccluded =
    approach > 0 &&
    approach < lengthSquared &&
    eyeSquared - (approach * approach) / lengthSquared < 1 - OCCLUSION_TOLERANCE;

  return {
    x: projection.centerX + (x * right[0] + y * right[1] + z * right[2]) * scale,
    y: projection.centerY - (x * up[0] + y * up[1] + z * up[2]) * scale,
    depth,
    isVisible: depth > MIN_DEPTH && !isOccluded,
  };
}

export function projectPoint(projection: Projection, point: GeoPoint, altitudeKm = 0): ScreenPoint {
  "worklet";
  return projectPosition(projection, toPosition(point, altitudeKm));
}

/** Sine of the camera's elevation seen from `point`: 1 overhead, 0 on the limb, negative behind. */
export function getCameraElevationSine(projection: Projection, point: GeoPoint): number {
  "worklet";
  const normal = toUnitVector(point);
  const toCamera = subtractVectors(projection.position, normal);
  return getDotProduct(normal, toCamera) / Math.sqrt(getDotProduct(toCamera, toCamera));
}
