import { getArrivalInstant, getDepartureInstant, type Flight } from "@/core/flights/flight";
import { DAY_MS } from "@/core/time/durations";

/** How far `now` lies outside the flight, in milliseconds. */
function getTimeOffset(flight: Flight, now: number): number {
  const departure = getDepartureInstant(flight);
  if (departure === null) return Infinity;
  const arrival = getArrivalInstant(flight) ?? departure;
  return Math.max(0, Date.parse(departure) - now, now - Date.parse(arrival));
}

/**
 * The flight that the watch offers to record: the one that the phone is recording, or else the
 * nearest within a day. A past flight qualifies, because it may only be delayed.
 */
export function findWatchFlight(
  flights: readonly Flight[],
  recordedFlightId: string | null,
  now: number,
): Flight | null {
  const recordedFlight = flights.find(({ id }) => id === recordedFlightId);
  if (recordedFlight) return recordedFlight;
  const nearFlights = flights.filter((flight) => getTimeOffset(flight, now) <= DAY_MS);
  return nearFlights.sort((a, b) => getTimeOffset(a, now) - getTimeOffset(b, now)).at(0) ?? null;
}
