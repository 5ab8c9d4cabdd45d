import type { FilmLeg } from "./film-timeline";
import { getPathTime, samplePath } from "./leg-path";

/** A figure is null when it is unknown for the film as a whole. */
export interface FilmCounters {
  distanceKm: number | null;
  durationMin: number | null;
}

function getTimeFraction({ path }: FilmLeg, progress: number): number {
  const [startMs, nowMs, endMs] = [0, progress, 1].map((value) => getPathTime(path, value) ?? 0);
  return endMs > startMs ? (nowMs - startMs) / (endMs - startMs) : progress;
}

/** The distance and flight time up to `progress` of the leg at `legIndex`, earlier legs included. */
export function getFilmCounters(
  legs: readonly FilmLeg[],
  legIndex: number,
  progress: number,
): FilmCounters {
  const leg = legs[legIndex];
  let distanceKm = leg.flight.distanceKm * samplePath(leg.path, progress).routeFraction;
  let durationMin = (leg.flight.durationMin ?? 0) * getTimeFraction(leg, progress);
  for (const { flight } of legs.slice(0, legIndex)) {
    distanceKm += flight.distanceKm;
    durationMin += flight.durationMin ?? 0;
  }
  return {
    distanceKm: legs.some(({ flight }) => flight.distanceKm > 0) ? distanceKm : null,
    durationMin: legs.every(({ flight }) => flight.durationMin !== null) ? durationMin : null,
  };
}

export function getFilmTotals(legs: readonly FilmLeg[]): FilmCounters {
  return getFilmCounters(legs, legs.length - 1, 1);
}
