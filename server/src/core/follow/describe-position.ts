import { readDataFile } from "../data-files.ts";
import type { GeoPoint } from "../geo.ts";

/** A run-length encoded grid. Each row holds pairs of an exclusive end column and a value index. */
interface PositionNameGrid {
  cellsPerDegree: number;
  values: { kind: "city" | "sea" | "region"; name: string }[];
  rows: number[][];
}

const { cellsPerDegree, values, rows } = readDataFile<PositionNameGrid>("position-names.json");

/** "over the Labrador Sea" or "near Glasgow", from the same grid that the app bundles. */
export function describePosition({ lat, lon }: GeoPoint): string {
  const row = rows[Math.min(rows.length - 1, Math.floor((90 - lat) * cellsPerDegree))];
  const column = Math.floor(((lon + 180) % 360) * cellsPerDegree);
  const runOffset = row.findIndex((endColumn, offset) => offset % 2 === 0 && endColumn > column);
  const { kind, name } = values[row[runOffset + 1]];
  return `${kind === "city" ? "near" : "over"} ${name}`;
}
