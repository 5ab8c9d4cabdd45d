import { gzipSync } from "node:zlib";

import { type GeoPoint, interpolateGreatCircle } from "../../src/core/geo.ts";
import type { TracePoint } from "../../src/core/types.ts";

/** Points along a great circle, from the instant `start` to the instant `end`. */
export function createTrace(
  from: GeoPoint,
  to: GeoPoint,
  start: string,
  end: string,
  intervalSec = 30,
): TracePoint[] {
  const startMs = Date.parse(start);
  const intervalCount = (Date.parse(end) - startMs) / (intervalSec * 1000);
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    ...interpolateGreatCircle(from, to, index / intervalCount),
    timeMs: startMs + index * intervalSec * 1000,
    altM: 3048,
    isOnGround: false,
    hasNewLegFlag: false,
    callsign: null,
  }));
}

/** A trace file in readsb's format, at 10,000 feet. */
export function createTraceFile(points: TracePoint[]) {
  const timestamp = Math.floor(points[0].timeMs / 86_400_000) * 86_400;
  const trace = points.map(({ timeMs, lat, lon }) => {
    const offsetSec = timeMs / 1000 - timestamp;
    return [offsetSec, lat, lon, 10_000, 400, 270, 0, 0, null, "adsb_icao"];
  });
  return { icao: "3c4b21", timestamp, trace };
}

export function compressJson(value: unknown) {
  return gzipSync(JSON.stringify(value));
}
