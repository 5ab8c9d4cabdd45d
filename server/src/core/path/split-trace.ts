import { getDistanceKm } from "../geo.ts";
import { MINUTE_MS } from "../time.ts";
import type { TracePoint } from "../types.ts";

const MIN_STOP_DURATION_MS = 8 * MINUTE_MS;
const MIN_FLIGHT_SPEED_MPS = 50;
const MIN_CRUISE_SPEED_MPS = 170;

/** Splits wherever no airborne position was received for long enough to land and take off. */
function splitAtGaps(points: TracePoint[]): TracePoint[][] {
  const runs: TracePoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.timeMs - points[index - 1].timeMs >= MIN_STOP_DURATION_MS) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
  });
  return runs;
}

/** A gap's duration says nothing, because an ocean crossing has no reception for hours. */
function hasStopBetween(before: TracePoint[], after: TracePoint[]): boolean {
  const last = before[before.length - 1];
  const [first] = after;
  const speedMps = (getDistanceKm(last, first) * 1e6) / (first.timeMs - last.timeMs);

  const callsignBefore = before.findLast((point) => point.callsign)?.callsign;
  const callsignAfter = after.find((point) => point.callsign)?.callsign;
  const hasNewCallsign = callsignBefore && callsignAfter && callsignBefore !== callsignAfter;
  const suggestsNewLeg = first.hasNewLegFlag || hasNewCallsign;
  return speedMps < (suggestsNewLeg ? MIN_CRUISE_SPEED_MPS : MIN_FLIGHT_SPEED_MPS);
}

/** Splits airborne points, in time order, into one segment per flight. */
export function splitTrace(airbornePoints: TracePoint[]): TracePoint[][] {
  const segments: TracePoint[][] = [];
  for (const run of splitAtGaps(airbornePoints)) {
    const segment = segments.at(-1);
    if (!segment || hasStopBetween(segment, run)) segments.push(run);
    else segments[segments.length - 1] = segment.concat(run);
  }
  return segments;
}
