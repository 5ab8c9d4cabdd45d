import type { GeoPoint } from "@/core/geo/geo-point";

import { getGridValue } from "./world-grid";

/** An ocean, sea, gulf, bay or strait. */
export interface Sea {
  name: string;
  areaKm2: number;
}

/** The smallest named sea at `point`, or null over land. A sea is always the same object. */
export function findSeaAt(point: GeoPoint): Sea | null {
  return getGridValue<Sea | null>(require("../../../assets/geodata/seas.json"), point);
}
