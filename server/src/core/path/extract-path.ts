import type { Leg } from "../../schemas/lookup.ts";
import { MAX_PATH_POINT_COUNT, type PathPoint } from "../../schemas/path.ts";
import { getDistanceKm, getPathLengthKm } from "../geo.ts";
import { getExpectedArrivalMs, getExpectedDepartureMs } from "../leg-times.ts";
import { formatInstant, HOUR_MS, MINUTE_MS } from "../time.ts";
import type { TimeRange, TracePoint } from "../types.ts";
import { removeOutliers } from "./remove-outliers.ts";
import { splitTrace } from "./split-trace.ts";

/** Recorded responses show a take-off 47 minutes before the reported departure. */
const TIME_MARGIN_MS = HOUR_MS;
const UNREPORTED_DELAY_MS = 3 * HOUR_MS;
const MAX_AIRPORT_DISTANCE_KM = 50;
const MIN_COVERED_FRACTION = 0.4;
const MIN_ROUND_TRIP_LENGTH_KM = 20;

export function getTraceRange(leg: Leg): TimeRange {
  return {
    startMs: getExpectedDepartureMs(leg) - TIME_MARGIN_MS,
    endMs: getExpectedArrivalMs(leg) + (leg.actualArr ? TIME_MARGIN_MS : UNREPORTED_DELAY_MS),
  };
}

/** Saving a path costs the user a registration, so a fragment of the flight does not qualify. */
function coversLeg(segment: TracePoint[], { departureAirport, arrivalAirport }: Leg): boolean {
  const [first] = segment;
  const last = segment[segment.length - 1];
  const startsAtAirport = getDistanceKm(first, departureAirport) <= MAX_AIRPORT_DISTANCE_KM;
  const endsAtAirport = getDistanceKm(last, arrivalAirport) <= MAX_AIRPORT_DISTANCE_KM;
  const airportDistanceKm = getDistanceKm(departureAirport, arrivalAirport);
  if (airportDistanceKm === 0) {
    return startsAtAirport && endsAtAirport && getPathLengthKm(segment) >= MIN_ROUND_TRIP_LENGTH_KM;
  }
  const progressKm = getDistanceKm(first, arrivalAirport) - getDistanceKm(last, arrivalAirport);
  return (
    (startsAtAirport || endsAtAirport) && progressKm >= airportDistanceKm * MIN_COVERED_FRACTION
  );
}

/** Lower is better. One kilometre from an airport weighs as much as one minute from its time. */
function getMismatch(segment: TracePoint[], leg: Leg): number {
  const [first] = segment;
  const last = segment[segment.length - 1];
  return (
    getDistanceKm(first, leg.departureAirport) +
    getDistanceKm(last, leg.arrivalAirport) +
    Math.abs(first.timeMs - getExpectedDepartureMs(leg)) / MINUTE_MS +
    Math.abs(last.timeMs - getExpectedArrivalMs(leg)) / MINUTE_MS
  );
}

/**
 * Traces are already denser in turns, and even thinning keeps that. A geometric simplifier would
 * leave long straight segments, which the app would draw as gaps in reception.
 */
function thinPoints(points: TracePoint[]): TracePoint[] {
  if (points.length <= MAX_PATH_POINT_COUNT) return points;
  const step = (points.length - 1) / (MAX_PATH_POINT_COUNT - 1);
  return Array.from(
    { length: MAX_PATH_POINT_COUNT },
    (_, index) => points[Math.round(index * step)],
  );
}

/** Cuts `leg` out of its aircraft's trace. Returns null when too little of it was received. */
export function extractPath(trace: TracePoint[], leg: Leg): PathPoint[] | null {
  const segments = splitTrace(removeOutliers(trace.filter((point) => !point.isOnGround)));
  const segment = segments
    .filter((candidate) => coversLeg(candidate, leg))
    .toSorted((a, b) => getMismatch(a, leg) - getMismatch(b, leg))
    .at(0);
  if (!segment) return null;
  return thinPoints(segment).map(({ lat, lon, altM, timeMs }) => ({
    lat,
    lon,
    altM,
    t: formatInstant(timeMs),
  }));
}
