import { setTimeout as sleep } from "node:timers/promises";

import { ApiError } from "../../src/core/errors.ts";
import { formatInstant, MINUTE_MS } from "../../src/core/time.ts";
import type { ReportedLeg } from "../../src/core/types.ts";
import type { FlightProvider } from "../../src/dependencies.ts";
import { type CannedLeg, findCannedLegs, getAircraftHex } from "./canned-flights.ts";
import { getAirport, getFlownRange, getScheduledDepartureMs } from "./simulate-flight.ts";

const TIMEOUT_MS = 5000;

/** What a provider would report at `nowMs`: two rows after a diversion, otherwise one. */
function reportLeg(leg: CannedLeg, date: string, nowMs: number): ReportedLeg[] {
  const schedDepMs = getScheduledDepartureMs(leg, date);
  const scheduled: ReportedLeg = {
    flightNumber: leg.flightNumber,
    status: "scheduled",
    airline: leg.airline,
    aircraftType: leg.aircraftType,
    departureAirport: getAirport(leg.from),
    arrivalAirport: getAirport(leg.to),
    schedDep: formatInstant(schedDepMs),
    schedArr: formatInstant(schedDepMs + leg.durationMin * MINUTE_MS),
    estimatedDep: null,
    estimatedArr: null,
    actualDep: null,
    actualArr: null,
    aircraftHex: leg.scenario === "no_path" ? null : getAircraftHex(leg),
    callsign: leg.flightNumber,
  };
  if (leg.scenario === "cancelled") return [{ ...scheduled, status: "cancelled" }];

  const { startMs, endMs } = getFlownRange(leg, date);
  const departure = formatInstant(startMs);
  const arrival = formatInstant(endMs);
  if (nowMs < startMs) return [{ ...scheduled, estimatedDep: departure }];
  const departed: ReportedLeg = { ...scheduled, status: "airborne", actualDep: departure };
  const flown: ReportedLeg =
    nowMs < endMs
      ? { ...departed, estimatedArr: arrival }
      : { ...departed, status: "landed", actualArr: arrival };
  if (!leg.divertedTo) return [flown];
  return [
    { ...departed, status: "diverted" },
    { ...flown, arrivalAirport: getAirport(leg.divertedTo) },
  ];
}

export function createFakeFlightProvider(getNow: () => number): FlightProvider {
  return {
    attribution: {
      id: "sample-flights",
      text: "Sample flight data",
      url: "https://example.com/flights",
      license: null,
    },
    async fetchLegs({ flightNumber, date }) {
      const legs = findCannedLegs(flightNumber);
      const scenario = legs.at(0)?.scenario;
      if (scenario === "even_dates_only" && Number(date.slice(-2)) % 2 === 1) return [];
      if (scenario === "lookup_timeout") {
        await sleep(TIMEOUT_MS);
        throw new ApiError(
          "upstream_timeout",
          `The flight data provider took over ${TIMEOUT_MS} ms`,
        );
      }
      return legs.flatMap((leg) => reportLeg(leg, date, getNow()));
    },
  };
}
