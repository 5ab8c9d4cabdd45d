import { getDurationMin, type Flight } from "@/core/flights/flight";
import { toIsoInstant } from "@/core/time/local-time";

import { useFollowView } from "./use-following";

/**
 * For display: `flight` with the times that its countdown and the Lock Screen use, which include
 * reported delays. `isCurrent` false skips the query, for the rows of a long list.
 */
export function useExpectedTimes(flight: Flight, isCurrent: boolean): Flight {
  const view = useFollowView(isCurrent ? flight.id : null);
  // The scheduled arrival of a diverted flight belongs to another airport.
  if (!view?.isInWindow || flight.plannedArrivalAirport) return flight;
  const expectedFlight = {
    ...flight,
    actualDep: toIsoInstant(view.times.departureAtMs),
    actualArr: toIsoInstant(view.times.arrivalAtMs),
  };
  return { ...expectedFlight, durationMin: getDurationMin(expectedFlight) };
}
