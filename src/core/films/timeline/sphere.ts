import { getCrossProduct, getDotProduct, normalizeVector, type Vector3 } from "@/core/geo/vector";

// Components are written out, because an interpreter pays for every call and intermediate array.

export const NORTH_POLE: Vector3 = [0, 0, 1];

export function mixVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** Radians between two unit vectors. */
export function getAngle(a: Vector3, b: Vector3): number {
  return 2 * Math.asin(Math.min(1, Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]) / 2));
}

/** The unit vector along the ground at `up` toward `vector`; an arbitrary one if they are parallel. */
export function getTangent(up: Vector3, vector: Vector3): Vector3 {
  const height = getDotProduct(vector, up);
  const tangent: Vector3 = [
    vector[0] - up[0] * height,
    vector[1] - up[1] * height,
    vector[2] - up[2] * height,
  ];
  if (getDotProduct(tangent, tangent) > 1e-24) return normalizeVector(tangent);
  return normalizeVector(getCrossProduct(up, Math.abs(up[2]) < 0.9 ? NORTH_POLE : [1, 0, 0]));
}

/** The point `angle` radians from `from` along the great circle in the direction of `tangent`. */
export function moveAlong(from: Vector3, tangent: Vector3, angle: number): Vector3 {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [
    from[0] * cosine + tangent[0] * sine,
    from[1] * cosine + tangent[1] * sine,
    from[2] * cosine + tangent[2] * sine,
  ];
}

export function slerp(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return moveAlong(from, getTangent(from, to), getAngle(from, to) * fraction);
}

/** Turns `tangent` clockwise, seen from above `up`. */
export function turnTangent(up: Vector3, tangent: Vector3, angle: number): Vector3 {
  return moveAlong(tangent, getCrossProduct(tangent, up), angle);
}

/** The clockwise angle from tangent `from` to tangent `to`, seen from above `up`, in (-π, π]. */
export function getTurnAngle(up: Vector3, from: Vector3, to: Vector3): number {
  return Math.atan2(getDotProduct(getCrossProduct(to, from), up), getDotProduct(from, to));
}

/** Cumulative radians along `points`, starting at 0. */
export function accumulateAngles(points: readonly Vector3[]): number[] {
  const angles = [0];
  for (let index = 1; index < points.length; index++) {
    angles.push(angles[index - 1] + getAngle(points[index - 1], points[index]));
  }
  return angles;
}

/** Follows `points`, moving at most `maxAngle` radians per sample. */
export function limitAngularSpeed(points: readonly Vector3[], maxAngle: number): Vector3[] {
  let current = points[0];
  return points.map((point) => {
    const isReachable = getAngle(current, point) <= maxAngle;
    current = isReachable ? point : moveAlong(current, getTangent(current, point), maxAngle);
    return current;
  });
}
