import { useState } from "react";

import {
  computeStatistics,
  listDepartedFlights,
  listFlightYears,
  type Statistics,
} from "@/core/statistics/statistics";

import { useFlights } from "./use-flights";
import { useServices } from "./use-services";

interface StatisticsResult {
  statistics: Statistics;
  /** The years with a departed flight, newest first. */
  years: string[];
  now: number;
}

/** Falls back to all time when `requestedYear` has no flight, as after deleting its last one. */
export function useStatistics(requestedYear: string | null): StatisticsResult {
  const { clock } = useServices();
  // Fixed while the screen is open, so that the globe's routes stay referentially stable.
  const [now] = useState(() => clock.now());
  const flights = listDepartedFlights(useFlights(), now);
  const years = listFlightYears(flights);
  const year = years.find((candidate) => candidate === requestedYear) ?? null;
  return { statistics: computeStatistics(flights, year), years, now };
}
