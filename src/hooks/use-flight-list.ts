import type { Flight } from "@/core/flights/flight";
import { buildFlightList, type FlightList } from "@/core/flights/flight-list";
import { MINUTE_MS } from "@/core/time/durations";

import { useReportedPhases } from "./use-following";
import { useNow } from "./use-now";

/** `flights` in sections, which change as flights depart and land. */
export function useFlightList(flights: readonly Flight[]): FlightList {
  return buildFlightList(flights, useNow(MINUTE_MS), useReportedPhases());
}
