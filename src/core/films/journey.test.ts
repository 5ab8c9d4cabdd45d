import { expect, test } from "vitest";

import type { Flight } from "@/core/flights/flight";
import { buildSampleFlight, type SampleFlight } from "@dev/sample-flights";

import { findJourneyLegs, listPastFlights, sortChronologically, toggleJourneyLeg } from "./journey";

function buildFlight(id: string, sample: SampleFlight) {
  return { ...buildSampleFlight(sample), id } as Flight;
}

const flights = Array.from({ length: 21 }, (_, index) =>
  buildFlight(`flight-${index}`, { departure: Date.UTC(2025, 0, 1 + index) }),
);
const [first, second, third] = flights;

test("only flights that have landed are past", () => {
  const duringSecondFlight = Date.UTC(2025, 0, 2, 1);
  expect(listPastFlights(flights, duringSecondFlight)).toEqual([first]);
});

test("sorts by instant where local dates run backwards across the date line", () => {
  const outbound = buildFlight("outbound", { route: "AKL-HNL", departure: "2025-03-02T00:30" });
  const onward = buildFlight("onward", { route: "HNL-LAX", departure: "2025-03-01T14:00" });
  expect(sortChronologically([onward, outbound])).toEqual([outbound, onward]);
});

test("sorts a flight without times by its partial date", () => {
  const undated = buildFlight("undated", { date: "2024", schedDep: null, schedArr: null });
  expect(sortChronologically([first, undated])).toEqual([undated, first]);
});

test("adds a flight by date", () => {
  expect(toggleJourneyLeg([first, third], second)).toEqual([first, second, third]);
});

test("adds a flight last once the user has changed the order", () => {
  expect(toggleJourneyLeg([third, second], first)).toEqual([third, second, first]);
});

test("removes a flight that is selected", () => {
  expect(toggleJourneyLeg([third, second, first], second)).toEqual([third, first]);
});

test("does not add a 21st flight", () => {
  expect(toggleJourneyLeg(flights.slice(1), first)).toEqual(flights.slice(1));
});

test("a preselection drops unknown ids and stops at 20 flights", () => {
  const flightIds = ["unknown", ...flights.map((flight) => flight.id)];
  expect(findJourneyLegs(flights, flightIds)).toEqual(flights.slice(0, 20));
});
