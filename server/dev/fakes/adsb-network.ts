import { ApiError } from "../../src/core/errors.ts";
import { DAY_MS, formatDate, MINUTE_MS } from "../../src/core/time.ts";
import type { TimeRange, TracePoint } from "../../src/core/types.ts";
import type { AdsbNetwork } from "../../src/dependencies.ts";
import { findCannedLegByHex } from "./canned-flights.ts";
import { getFlownRange, simulateTrace } from "./simulate-flight.ts";

function getTrace(aircraftHex: string, range: TimeRange): TracePoint[] {
  const leg = findCannedLegByHex(aircraftHex);
  if (!leg) return [];
  return [-2, -1, 0, 1]
    .map((dayOffset) => formatDate(range.startMs + dayOffset * DAY_MS, "UTC"))
    .filter((date) => {
      const { startMs, endMs } = getFlownRange(leg, date);
      return startMs <= range.endMs && endMs >= range.startMs;
    })
    .flatMap((date) => simulateTrace(leg, date))
    .filter(({ timeMs }) => timeMs >= range.startMs && timeMs <= range.endMs);
}

export function createFakeAdsbNetwork(getNow: () => number): AdsbNetwork {
  return {
    attribution: {
      id: "sample-paths",
      text: "Sample flight paths",
      url: "https://example.com/paths",
      license: "CC0 1.0",
    },
    async fetchTrace(aircraftHex, range) {
      if (findCannedLegByHex(aircraftHex)?.scenario === "path_failure") {
        throw new ApiError("upstream_failed", "The ADS-B archive gave no usable response");
      }
      return getTrace(aircraftHex, range);
    },
    async fetchPositions(aircraftHexes) {
      const lastMinute = { startMs: getNow() - MINUTE_MS, endMs: getNow() };
      return new Map(
        aircraftHexes.flatMap((hex) => getTrace(hex, lastMinute).map((point) => [hex, point])),
      );
    },
  };
}
