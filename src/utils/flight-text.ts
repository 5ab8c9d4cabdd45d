import { t } from "@lingui/core/macro";

import type { FlightInput } from "@/core/flights/flight";
import type { Units } from "@/core/settings/settings";

import { formatDate, formatDistance, formatDuration } from "./format";

/** "Frankfurt to New York". */
export function formatCityPair(
  flight: Pick<FlightInput, "departureAirport" | "arrivalAirport">,
): string {
  const origin = flight.departureAirport.city;
  const destination = flight.arrivalAirport.city;
  if (flight.departureAirport.id === flight.arrivalAirport.id) return t`Around ${origin}`;
  return t`${origin} to ${destination}`;
}

/** "LH400 · 2 Mar 2025". */
export function formatNumberAndDate(
  flight: Pick<FlightInput, "flightNumber" | "date">,
  options?: { hasWeekday?: boolean },
): string {
  return [flight.flightNumber, formatDate(flight.date, options)].filter(Boolean).join(" · ");
}

/** "8h 50m · 6,189 km". */
export function formatDurationAndDistance(
  durationMin: number | null,
  distanceKm: number,
  units: Units,
): string {
  // A flight back to its own airport has no known distance until it has a track.
  if (distanceKm === 0)
    return durationMin === null ? t`Distance unknown` : formatDuration(durationMin);
  const distance = formatDistance(distanceKm, units);
  return durationMin === null ? distance : `${formatDuration(durationMin)} · ${distance}`;
}
