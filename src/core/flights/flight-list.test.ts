import { beforeEach, expect, test } from "vitest";

import { addSampleFlight, addSampleFlights } from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import { buildFlightList, createFlightSearch } from "./flight-list";
import { listFlights } from "./read-flights";

const NOW = Date.parse("2026-01-10T12:00Z");

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function buildList(departures) {
  for (const departure of departures)
    addSampleFlight(services, { route: "HND-SIN", departure, durationMin: 420 });
  return buildFlightList(listFlights(services.database), NOW);
}

function describeItems({ items }) {
  return items.map((item) => (item.type === "heading" ? item.section : item.flight.date));
}

test("lists the flight in the air, the next flights, then past years newest first", () => {
  const list = buildList([
    "2024-05-01T10:00",
    "2026-03-01T10:00",
    "2026-01-10T20:00",
    "2026-02-01T10:00",
    "2025-05-01T10:00",
  ]);
  expect(describeItems(list).join(" ")).toBe(
    "inProgress 2026-01-10 upcoming 2026-02-01 2026-03-01 2025 2025-05-01 2024 2024-05-01",
  );
});

test("groups a flight under the departure airport's year, not UTC's", () => {
  expect(describeItems(buildList(["2025-01-01T00:30"]))).toEqual(["2025", "2025-01-01"]);
});

test("leaves upcoming flights out of the totals", () => {
  expect(buildList(["2025-05-01T10:00", "2026-03-01T10:00"]).totals).toMatchObject({
    flightCount: 1,
    durationMin: 420,
  });
});

test.each([
  ["são paulo", ["TP87"]],
  ["heathrow", ["LH921", "BA112"]],
  ["kef", ["FI501"]],
  ["singapore airlines", ["SQ632", "SQ325"]],
  ["lh 400", ["LH400"]],
  ["LH400", ["LH400"]],
  ["2023", ["WK82"]],
  ["frankfurt 2024", ["SQ325"]],
  ["atlantis", []],
])("finds flights by %j", (query, expectedNumbers) => {
  addSampleFlights(services);
  const matches = createFlightSearch(listFlights(services.database))(query);
  expect(matches.map((flight) => flight.flightNumber)).toEqual(expectedNumbers);
});
