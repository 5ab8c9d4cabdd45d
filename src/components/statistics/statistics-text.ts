import { plural, t } from "@lingui/core/macro";

import { getAirportCode } from "@/core/airports/airport";
import type { AirportPair } from "@/core/statistics/rankings";
import type { Statistics } from "@/core/statistics/statistics";
import { formatInteger } from "@/utils/format";

export function listHeadlineFigures(statistics: Statistics): { value: string; label: string }[] {
  const { flightCount } = statistics;
  const hourCount = Math.round(statistics.durationMin / 60);
  const airportCount = statistics.airports.length;
  const countryCount = statistics.countries.length;
  return [
    { count: flightCount, label: plural(flightCount, { one: "Flight", other: "Flights" }) },
    { count: hourCount, label: plural(hourCount, { one: "Hour", other: "Hours" }) },
    { count: airportCount, label: plural(airportCount, { one: "Airport", other: "Airports" }) },
    { count: countryCount, label: plural(countryCount, { one: "Country", other: "Countries" }) },
  ].map(({ count, label }) => ({ value: formatInteger(count), label }));
}

/** "4.6× around the Earth", or a percentage short of one circuit. */
export function formatEarthCircuits(circuitCount: number): string {
  const percentage = Math.round(circuitCount * 100);
  if (percentage === 0) return t`Less than 1% of the way around the Earth`;
  if (percentage < 100) return t`${percentage}% of the way around the Earth`;
  const multiple = circuitCount.toFixed(1);
  return t`${multiple}× around the Earth`;
}

export function formatRouteCodes(airports: AirportPair): string {
  return airports.map(getAirportCode).join("–");
}
