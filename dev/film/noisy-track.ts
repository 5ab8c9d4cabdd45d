import type { FilmFlight } from "@/core/films/timeline/film-input";
import type { GeoPoint, TrackPoint } from "@/core/geo/geo-point";
import {
  getBearingDeg,
  getDestinationPoint,
  getDistanceKm,
  interpolateGreatCircle,
} from "@/core/geo/great-circle";
import { MINUTE_MS } from "@/core/time/durations";

import { applyTrack } from "./route-flights";

const CRUISE_POINT_COUNT = 1500;
const HOLD_POINT_COUNT = 360;
const HOLD_LAP_COUNT = 3;
const HOLD_RADIUS_KM = 7;
const HOLD_FRACTION = 0.8;
const NOISE_KM = 0.12;

/** `flight` as a GPS might record it: a winding course, jitter, and three laps of a holding pattern. */
export function addNoisyTrack(flight: FilmFlight): FilmFlight {
  const { departureAirport: from, arrivalAirport: to } = flight;
  const crosswiseDeg = getBearingDeg(from, to) + 90;
  const cruise = Array.from({ length: CRUISE_POINT_COUNT }, (_, index) => {
    const fraction = index / (CRUISE_POINT_COUNT - 1);
    const offsetKm = 0.05 * getDistanceKm(from, to) * Math.sin(3 * Math.PI * fraction);
    return getDestinationPoint(interpolateGreatCircle(from, to, fraction), crosswiseDeg, offsetKm);
  });
  const holdIndex = Math.round(CRUISE_POINT_COUNT * HOLD_FRACTION);
  const holdCenter = getDestinationPoint(cruise[holdIndex], crosswiseDeg, HOLD_RADIUS_KM);
  const hold = Array.from({ length: HOLD_POINT_COUNT }, (_, index): GeoPoint => {
    const turnDeg = (360 * HOLD_LAP_COUNT * index) / HOLD_POINT_COUNT;
    return getDestinationPoint(holdCenter, crosswiseDeg + 180 + turnDeg, HOLD_RADIUS_KM);
  });

  const points = [...cruise.slice(0, holdIndex), ...hold, ...cruise.slice(holdIndex)];
  const intervalMs = ((flight.durationMin ?? 0) * MINUTE_MS) / (points.length - 1);
  const track = points.map((point, index): TrackPoint => ({
    // The squared index scatters the direction of the jitter without a random source.
    ...getDestinationPoint(point, index * index * 137.5, NOISE_KM),
    altM: null,
    t: flight.departureTime === null ? null : flight.departureTime + index * intervalMs,
  }));
  return applyTrack(flight, track);
}
