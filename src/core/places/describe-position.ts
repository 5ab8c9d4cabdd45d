import type { GeoPoint } from "@/core/geo/geo-point";

import { getGridValue } from "./world-grid";

export interface PositionName {
  /** A position is "near" a city, and "over" a sea or region. */
  kind: "city" | "sea" | "region";
  /** Includes its article: "the Labrador Sea", "Hudson Bay". */
  name: string;
}

/** Names any point on Earth. The server reads a copy of the same grid, so the two always agree. */
export function describePosition(point: GeoPoint): PositionName {
  return getGridValue<PositionName>(require("../../../assets/geodata/position-names.json"), point);
}
