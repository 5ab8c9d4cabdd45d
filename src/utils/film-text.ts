import { plural, t } from "@lingui/core/macro";

import { getAirportCode } from "@/core/airports/airport";
import type { FilmErrorCode } from "@/core/films/film";
import type { Flight } from "@/core/flights/flight";
import { sumFlights } from "@/core/flights/flight-list";
import type { Units } from "@/core/settings/settings";

import { formatCityPair, formatDurationAndDistance } from "./flight-text";

type FlightAirports = Pick<Flight, "departureAirport" | "arrivalAirport">;

/** "0:07" or "1:00". */
export function formatFilmTime(timeSec: number): string {
  const seconds = String(Math.floor(timeSec % 60)).padStart(2, "0");
  return `${Math.floor(timeSec / 60)}:${seconds}`;
}

/** "FRA–JFK". */
export function formatCodePair(flight: FlightAirports): string {
  return `${getAirportCode(flight.departureAirport)}–${getAirportCode(flight.arrivalAirport)}`;
}

/** "Frankfurt to New York" or "Journey of 3 flights". */
export function formatFilmTitle(flights: readonly FlightAirports[]): string {
  if (flights.length === 1) return formatCityPair(flights[0]);
  return plural(flights.length, { one: "Journey of # flight", other: "Journey of # flights" });
}

/** "17h 20m · 12,384 km". The time is left out unless every flight has one. */
export function formatFilmTotals(flights: readonly Flight[], units: Units): string {
  const { durationMin, distanceKm } = sumFlights(flights);
  const hasDurations = flights.every((flight) => flight.durationMin !== null);
  return formatDurationAndDistance(hasDurations ? durationMin : null, distanceKm, units);
}

export function formatTimeLeft(remainingSec: number | null): string {
  if (remainingSec === null) return t`Preparing…`;
  if (remainingSec <= 1) return t`Finishing…`;
  if (remainingSec < 90) return t`About ${remainingSec} s left`;
  const remainingMin = Math.round(remainingSec / 60);
  return t`About ${remainingMin} min left`;
}

/** What went wrong, and what the user can do about it. */
export function describeFilmFailure(code: FilmErrorCode): { title: string; message: string } {
  switch (code) {
    case "not_enough_space":
      return {
        title: t`Not enough space`,
        message: t`Free up some storage or choose a shorter film, then try again.`,
      };
    case "encoder_unsupported":
      return {
        title: t`This phone can’t make the film`,
        message: t`It has no encoder for 1080 × 1920 video. You can still share a frame of the preview.`,
      };
    case "render_interrupted":
      return {
        title: t`The film wasn’t finished`,
        message: t`Overwing closed while it was rendering.`,
      };
    case "encoder_failed":
      return {
        title: t`The film couldn’t be made`,
        message: t`The video encoder stopped. Close other apps that use video, then try again.`,
      };
  }
}
