import type { GeoPoint } from "@/core/geo/geo-point";

/** A value for every cell of an equirectangular grid that starts at 90° N 180° W. */
export interface WorldGrid<Value> {
  cellsPerDegree: number;
  values: Value[];
  /** Run-length encoded: pairs of an exclusive end column and an index into `values`. */
  rows: number[][];
}

export function getGridValue<Value>(grid: WorldGrid<Value>, point: GeoPoint): Value {
  const rowIndex = Math.floor((90 - point.lat) * grid.cellsPerDegree);
  const row = grid.rows[Math.min(rowIndex, grid.rows.length - 1)];
  const column = Math.floor(((point.lon + 540) % 360) * grid.cellsPerDegree);
  let offset = 0;
  while (row[offset] <= column) offset += 2;
  return grid.values[row[offset + 1]];
}
