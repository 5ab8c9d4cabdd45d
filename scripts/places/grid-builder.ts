import type { GeoPoint } from "@/core/geo/geo-point";
import type { WorldGrid } from "@/core/places/world-grid";

import type { Ring } from "../lib/natural-earth";
import { fillRings } from "../lib/raster";

/** A `WorldGrid` before encoding. Each cell is an index into `values`, where index 0 is null. */
export interface GridBuilder<Value> {
  cellsPerDegree: number;
  width: number;
  cells: Uint16Array;
  values: (Value | null)[];
}

export function createGridBuilder<Value>(cellsPerDegree: number): GridBuilder<Value> {
  const width = 360 * cellsPerDegree;
  return { cellsPerDegree, width, cells: new Uint16Array((width * width) / 2), values: [null] };
}

export function fillArea<Value>(
  grid: GridBuilder<Value>,
  rings: Ring[],
  value: Value | null,
): void {
  if (!grid.values.includes(value)) grid.values.push(value);
  fillRings(grid.cells, grid.width, rings, grid.values.indexOf(value));
}

export function getCellCenter(grid: GridBuilder<unknown>, cellIndex: number): GeoPoint {
  return {
    lat: 90 - (Math.floor(cellIndex / grid.width) + 0.5) / grid.cellsPerDegree,
    lon: ((cellIndex % grid.width) + 0.5) / grid.cellsPerDegree - 180,
  };
}

/** Grows the filled cells outward until no cell is null. */
export function fillGaps({ cells, width }: GridBuilder<unknown>): void {
  while (cells.includes(0)) {
    const previous = cells.slice();
    previous.forEach((value, index) => {
      if (value !== 0) return;
      const neighbors = [index - 1, index + 1, index - width, index + width];
      cells[index] = neighbors.map((neighbor) => previous[neighbor]).find(Boolean) ?? 0;
    });
  }
}

/** Run-length encodes the cells, and drops the values that no cell uses. */
export function encodeGrid<Value>(grid: GridBuilder<Value>): WorldGrid<Value | null> {
  const { cellsPerDegree, width, cells } = grid;
  const usedIndexes = [...new Set(cells)];
  const encodedIndexes = new Map(usedIndexes.map((valueIndex, index) => [valueIndex, index]));
  const rows = Array.from({ length: width / 2 }, (_, rowIndex) => {
    const row = [...cells.subarray(rowIndex * width, (rowIndex + 1) * width)];
    return row.flatMap((valueIndex, column) =>
      row[column + 1] === valueIndex ? [] : [column + 1, encodedIndexes.get(valueIndex)!],
    );
  });
  return { cellsPerDegree, values: usedIndexes.map((index) => grid.values[index]), rows };
}
