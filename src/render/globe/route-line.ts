import type { RouteVertex } from "@/core/geo/geo-point";
import { getDistanceKm, getPathLengthKm, interpolateGreatCircle } from "@/core/geo/great-circle";
import { toUnitVector } from "@/core/geo/vector";

/** A route as straight segments that are short enough to look curved. */
export interface RouteLine {
  /** x, y and z of each vertex, in Earth radii. */
  positions: number[];
  /** For each vertex, whether the segment that ends there is drawn dashed. */
  isBridged: boolean[];
}

const MAX_SEGMENT_KM = 150;
/** A track is thinned to about this many vertices. */
const MAX_VERTEX_COUNT = 500;

export function createRouteLine(vertices: readonly RouteVertex[]): RouteLine {
  if (vertices.length === 0) return { positions: [], isBridged: [] };
  const minSegmentKm = getPathLengthKm(vertices) / MAX_VERTEX_COUNT;
  let previous = vertices[0];
  const line = { positions: [...toUnitVector(previous)], isBridged: [false] };

  for (let index = 1; index < vertices.length; index++) {
    const vertex = vertices[index];
    const distanceKm = getDistanceKm(previous, vertex);
    const isRunEnd = vertices[index + 1]?.isBridged !== vertex.isBridged;
    if (distanceKm < minSegmentKm && !isRunEnd) continue;

    const stepCount = Math.ceil(distanceKm / MAX_SEGMENT_KM);
    for (let step = 1; step <= stepCount; step++) {
      const point =
        step === stepCount ? vertex : interpolateGreatCircle(previous, vertex, step / stepCount);
      line.positions.push(...toUnitVector(point));
      line.isBridged.push(vertex.isBridged);
    }
    previous = vertex;
  }
  return line;
}
