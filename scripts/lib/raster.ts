import type { Position } from "geojson";

import type { Ring } from "./natural-earth";

// Every raster here is equirectangular, starts at 90° N 180° W, and is half as high as it is wide.

function toPixelPosition([lon, lat]: Position, width: number): [number, number] {
  return [((lon + 180) / 360) * width, ((90 - lat) / 360) * width];
}

function* getEdges(rings: Ring[]): Generator<[Position, Position]> {
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) yield [ring[index - 1], ring[index]];
  }
}

/** Sets each cell whose centre is inside `rings`, by the even-odd rule, to `value`. */
export function fillRings(cells: Uint16Array, width: number, rings: Ring[], value: number): void {
  const crossingsByRow: number[][] = Array.from({ length: width / 2 }, () => []);
  for (const [from, to] of getEdges(rings)) {
    const [fromX, fromY] = toPixelPosition(from, width);
    const [toX, toY] = toPixelPosition(to, width);
    const endRow = Math.round(Math.max(fromY, toY));
    for (let row = Math.round(Math.min(fromY, toY)); row < endRow; row++) {
      crossingsByRow[row].push(fromX + ((row + 0.5 - fromY) / (toY - fromY)) * (toX - fromX));
    }
  }
  crossingsByRow.forEach((crossings, row) => {
    const offsets = crossings.sort((a, b) => a - b).map((x) => row * width + Math.round(x));
    for (let index = 0; index < offsets.length; index += 2) {
      cells.fill(value, offsets[index], offsets[index + 1]);
    }
  });
}

/** True for an edge that only closes a polygon along the antimeridian or the South Pole. */
function isMapBorder(from: Position, to: Position): boolean {
  return [from, to].every(([lon, lat]) => Math.abs(lon) > 179.999 || lat < -89.99);
}

/** Each cell's distance to the nearest edge in cells, up to `maxDistance`; positive inside. */
export function createDistanceField(
  rings: Ring[],
  width: number,
  maxDistance: number,
): Float32Array {
  const height = width / 2;
  const distances = new Float32Array(width * height).fill(maxDistance);
  for (const [from, to] of getEdges(rings)) {
    if (isMapBorder(from, to)) continue;
    const [fromX, fromY] = toPixelPosition(from, width);
    const [toX, toY] = toPixelPosition(to, width);
    const [edgeX, edgeY] = [toX - fromX, toY - fromY];
    const squaredLength = edgeX ** 2 + edgeY ** 2;
    if (squaredLength === 0) continue;
    const top = Math.max(0, Math.floor(Math.min(fromY, toY) - maxDistance));
    const bottom = Math.min(height, Math.max(fromY, toY) + maxDistance);
    const left = Math.floor(Math.min(fromX, toX) - maxDistance);
    const right = Math.max(fromX, toX) + maxDistance;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const deltaX = x + 0.5 - fromX;
        const deltaY = y + 0.5 - fromY;
        const along = Math.max(0, Math.min(1, (deltaX * edgeX + deltaY * edgeY) / squaredLength));
        const distance = Math.sqrt((deltaX - along * edgeX) ** 2 + (deltaY - along * edgeY) ** 2);
        const index = y * width + ((x + width) % width);
        distances[index] = Math.min(distances[index], distance);
      }
    }
  }
  const insideMask = new Uint16Array(distances.length);
  fillRings(insideMask, width, rings, 1);
  return distances.map((distance, index) => (insideMask[index] ? distance : -distance));
}
