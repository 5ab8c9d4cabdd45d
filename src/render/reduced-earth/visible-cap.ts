import { getAngle, getTangent } from "@/core/films/timeline/sphere";
import type { Projection } from "@/core/geo/camera";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import {
  addVectors,
  getVectorLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from "@/core/geo/vector";

/** The ground within `radius` radians of the unit vector `center`. */
export interface GroundCap {
  center: Vector3;
  radius: number;
}

/** The corners of the viewport and the middles of its edges, as fractions of its size. */
const OUTLINE_POINTS = [
  { x: 0, y: 0 },
  { x: 0.5, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 0.5 },
  { x: 1, y: 1 },
  { x: 0.5, y: 1 },
  { x: 0, y: 1 },
  { x: 0, y: 0.5 },
];
/** For the ground between the outline's points. */
const RADIUS_MARGIN = 3 * RADIANS_PER_DEGREE;

/** The ground at the viewport's (`x`, `y`), or the horizon below that point if it is sky. */
function getGroundPoint(projection: Projection, x: number, y: number): Vector3 {
  const { position, forward, right, up, centerX, centerY, focalLength } = projection;
  const offset = addVectors(scaleVector(right, x - centerX), scaleVector(up, centerY - y));
  const ray = normalizeVector(addVectors(scaleVector(forward, focalLength), offset));
  const distance = getVectorLength(position);
  const zenith = scaleVector(position, 1 / distance);
  const nadirAngle = Math.min(Math.PI - getAngle(ray, zenith), Math.asin(1 / distance));
  const groundAngle = Math.asin(Math.min(1, distance * Math.sin(nadirAngle))) - nadirAngle;
  return addVectors(
    scaleVector(zenith, Math.cos(groundAngle)),
    scaleVector(getTangent(zenith, ray), Math.sin(groundAngle)),
  );
}

/** A cap that holds all the ground in the viewport. */
export function getVisibleCap(projection: Projection): GroundCap {
  const points = OUTLINE_POINTS.map(({ x, y }) =>
    getGroundPoint(projection, x * projection.width, y * projection.height),
  );
  const center = normalizeVector(points.reduce(addVectors));
  const radius = Math.max(...points.map((point) => getAngle(center, point)));
  return { center, radius: radius + RADIUS_MARGIN };
}
