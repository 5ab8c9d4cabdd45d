import { getDistanceKm } from "@/core/geo/great-circle";

import { clamp } from "./easing";
import { MAX_FILM_FLIGHT_COUNT, type FilmFlight, type FilmLengthSec } from "./film-input";
import type { FilmSchedule, TimeSpan } from "./film-timeline";

const TAKEOFF_SEC = 0.5;
const PULL_BACK_SEC: Record<FilmLengthSec, number> = { 15: 1.7, 30: 2.1, 60: 2.4 };
const OPENING_TITLE_END_SEC: Record<FilmLengthSec, number> = { 15: 2.8, 30: 3.4, 60: 4 };
const CLOSING_SEC: Record<FilmLengthSec, number> = { 15: 3, 30: 4, 60: 5 };
const MIN_FOLLOWED_LEG_SEC = 2;
const MAX_ACCELERATION_SEC = 2.6;
/** Two airports closer than this count as one stop, for example Heathrow and Gatwick. */
const MIN_GAP_KM = 100;
const GAP_WEIGHT = 0.36;

/** Time grows much more slowly than distance, so that a short hop stays visible beside a long haul. */
function getTimeWeight(distanceKm: number): number {
  return Math.max(distanceKm, 200) ** 0.3;
}

function getGapWeight(previous: FilmFlight | undefined, flight: FilmFlight): number {
  const gapKm = previous ? getDistanceKm(previous.arrivalAirport, flight.departureAirport) : 0;
  return gapKm < MIN_GAP_KM ? 0 : GAP_WEIGHT * getTimeWeight(gapKm);
}

/** Divides `lengthSec` among the opening, the legs, the gaps between them and the closing. */
export function scheduleFilm(
  flights: readonly FilmFlight[],
  lengthSec: FilmLengthSec,
): FilmSchedule {
  if (flights.length < 1 || flights.length > MAX_FILM_FLIGHT_COUNT) {
    throw new RangeError(
      `flights.length must be 1 to ${MAX_FILM_FLIGHT_COUNT}, got ${flights.length}`,
    );
  }
  const landingSec = lengthSec - CLOSING_SEC[lengthSec];
  const flyingSec = landingSec - TAKEOFF_SEC;
  const weights = flights.map((flight, index) => ({
    gap: getGapWeight(flights[index - 1], flight),
    leg: getTimeWeight(flight.distanceKm),
  }));
  const secPerWeight = flyingSec / weights.reduce((sum, { gap, leg }) => sum + gap + leg, 0);

  let endSec = TAKEOFF_SEC;
  const legs = flights.map((flight, index) => {
    const startSec = endSec + weights[index].gap * secPerWeight;
    endSec = startSec + weights[index].leg * secPerWeight;
    return { flight, startSec, endSec };
  });
  return {
    lengthSec,
    legs,
    isWide: flyingSec / flights.length < MIN_FOLLOWED_LEG_SEC,
    openingTitle: { startSec: 0, endSec: OPENING_TITLE_END_SEC[lengthSec] },
    pullBack: { startSec: landingSec, endSec: landingSec + PULL_BACK_SEC[lengthSec] },
  };
}

function getAccelerationSec(leg: TimeSpan): number {
  return Math.min(MAX_ACCELERATION_SEC, (leg.endSec - leg.startSec) * 0.4);
}

/** The progress per second of `leg` in cruise. */
export function getCruiseRate(leg: TimeSpan): number {
  return 1 / (leg.endSec - leg.startSec - getAccelerationSec(leg));
}

/** The progress of `leg`, from 0 to 1: it accelerates, cruises at a constant speed and slows down. */
export function getLegProgress(leg: TimeSpan, timeSec: number): number {
  const durationSec = leg.endSec - leg.startSec;
  const elapsedSec = clamp(timeSec - leg.startSec, 0, durationSec);
  const accelerationSec = getAccelerationSec(leg);
  const fromEndSec = Math.min(elapsedSec, durationSec - elapsedSec);
  const cruiseEquivalentSec =
    fromEndSec < accelerationSec
      ? (fromEndSec * fromEndSec) / (2 * accelerationSec)
      : fromEndSec - accelerationSec / 2;
  const fromEnd = cruiseEquivalentSec * getCruiseRate(leg);
  return elapsedSec <= durationSec / 2 ? fromEnd : 1 - fromEnd;
}

/** The inverse of `getLegProgress`. */
export function getProgressTimeSec(leg: TimeSpan, progress: number): number {
  const accelerationSec = getAccelerationSec(leg);
  const cruiseEquivalentSec = Math.max(0, Math.min(progress, 1 - progress)) / getCruiseRate(leg);
  const fromEndSec =
    cruiseEquivalentSec < accelerationSec / 2
      ? Math.sqrt(2 * accelerationSec * cruiseEquivalentSec)
      : cruiseEquivalentSec + accelerationSec / 2;
  return progress <= 0.5 ? leg.startSec + fromEndSec : leg.endSec - fromEndSec;
}

/** The index of the last leg that has started at `timeSec`, or 0 before the first. */
export function findLegIndex(legs: readonly TimeSpan[], timeSec: number): number {
  let index = 0;
  while (index < legs.length - 1 && legs[index + 1].startSec <= timeSec) index++;
  return index;
}
