import { expect, test } from "vitest";

import { listFlights } from "@/core/flights/read-flights";
import {
  addManyFlights,
  addSampleFlight,
  getSampleAirport,
  type SampleFlight,
} from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import { computeStatistics, listDepartedFlights, selectJourneyFlights } from "./statistics";

const NO_TIMES = { schedDep: null, schedArr: null };

async function storeFlights(...samples: SampleFlight[]) {
  const services = await createTestServices();
  for (const sample of samples) addSampleFlight(services, sample);
  return listFlights(services.database);
}

test("totals cover flights, distance, time, airports and countries", async () => {
  const flights = await storeFlights(
    { route: "LHR-JFK", durationMin: 480 },
    { route: "JFK-LAX", durationMin: 360 },
  );
  const statistics = computeStatistics(flights, null);
  expect(statistics).toMatchObject({ flightCount: 2, durationMin: 840, countries: ["US", "GB"] });
  expect(statistics.airports).toHaveLength(3);
  expect(statistics.earthCircuitCount).toBeCloseTo(9514 / 40_075, 3);
});

test("a flight belongs to the year of its local departure date", async () => {
  const flights = await storeFlights({ route: "HND-SIN", departure: "2025-01-01T00:30" });
  const counts = ["2024", "2025"].map((year) => computeStatistics(flights, year).flightCount);
  expect(counts).toEqual([0, 1]);
});

test("an upcoming flight is not counted", async () => {
  const flights = await storeFlights({}, { departure: "2025-06-01T10:00" });
  expect(listDepartedFlights(flights, Date.parse("2025-04-01"))).toMatchObject([
    { date: "2025-03-02" },
  ]);
});

test("a flight and its return are one route", async () => {
  const flights = await storeFlights({ route: "LHR-AMS" }, {}, { route: "JFK-FRA" });
  expect(computeStatistics(flights, null).routes).toMatchObject([
    { item: [{ iata: "FRA" }, { iata: "JFK" }], count: 2 },
    { count: 1 },
  ]);
});

test("an airline is the same by name, in any case, and by flight number", async () => {
  const flights = await storeFlights({ airline: "LUFTHANSA" }, { flightNumber: "LH400" }, {});
  expect(computeStatistics(flights, null).airlines).toMatchObject([{ count: 2 }]);
});

test("an aircraft is the same by name and by type code", async () => {
  const flights = await storeFlights({ aircraftType: "B789" }, { aircraftType: "Boeing 787-9" });
  expect(computeStatistics(flights, null).aircraft).toMatchObject([
    { item: "Boeing 787-9", count: 2 },
  ]);
});

test("a sightseeing flight without a track is not the shortest flight", async () => {
  const flights = await storeFlights({ route: "SYD-SYD" }, { route: "LHR-AMS" }, {});
  expect(computeStatistics(flights, null)).toMatchObject({
    longestFlight: { arrIcao: "KJFK" },
    shortestFlight: { arrIcao: "EHAM" },
  });
});

test("the chart of all time includes years without a flight", async () => {
  const flights = await storeFlights({ date: "2023", ...NO_TIMES }, {});
  expect(computeStatistics(flights, null).periodCounts).toEqual([
    { period: "2023", flightCount: 1 },
    { period: "2024", flightCount: 0 },
    { period: "2025", flightCount: 1 },
  ]);
});

test("a flight with only a year is in no month", async () => {
  const flights = await storeFlights({ date: "2025", ...NO_TIMES }, {});
  const counts = computeStatistics(flights, "2025").periodCounts.map((bar) => bar.flightCount);
  expect(counts).toEqual([0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test("a journey takes the 20 longest flights, oldest first", async () => {
  const services = await createTestServices();
  addManyFlights(services, 30);
  const flights = listFlights(services.database);
  const minDistanceKm = flights.map((flight) => flight.distanceKm).sort((a, b) => b - a)[19];
  expect(selectJourneyFlights(flights, services.clock.now())).toEqual(
    flights.filter((flight) => flight.distanceKm >= minDistanceKm).reverse(),
  );
});

test("an airport whose country is unknown adds no country", async () => {
  const arrivalAirport = { ...getSampleAirport("JFK"), id: "lookup-XXXX", country: "" };
  const flights = await storeFlights({ arrivalAirport });
  expect(computeStatistics(flights, null).countries).toEqual(["DE"]);
});
