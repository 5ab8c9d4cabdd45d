import { beforeEach, expect, test } from "vitest";

import { getFlight, getFlightRoute } from "@/core/flights/read-flights";
import { updateFlight } from "@/core/flights/save-flight";
import { getEntitlement } from "@/core/settings/entitlement";
import { buildSampleFlight } from "@dev/sample-flights";
import { dumpTables, failWrites } from "@test/failures";
import { buildTestPath } from "@test/lookup";
import { createTestServices } from "@test/services";

import { getPathCredit } from "./attributions";
import { createFlightWithPath, savePublicPath } from "./save-path";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function saveFlight(path = buildTestPath()) {
  return createFlightWithPath(services, buildSampleFlight(), path);
}

function getFreeUsed() {
  return getEntitlement(services.database).freeUsed;
}

test("a flight without its path costs no registration", () => {
  saveFlight(null);
  expect(getFreeUsed()).toBe(0);
});

test("a path costs one registration", () => {
  saveFlight();
  expect(getFreeUsed()).toBe(1);
});

test("a path becomes the route and sets the distance", () => {
  const flight = getFlight(services.database, saveFlight());
  expect(flight.routeSource).toBe("publicPath");
  expect(flight.distanceKm).toBeGreaterThan(6250);
  expect(getFlightRoute(services.database, flight).vertices.length).toBeGreaterThan(50);
});

test("a path stores the credit that films must carry", () => {
  saveFlight();
  expect(getPathCredit(services.database)).toBe("Test paths (ODbL 1.0)");
});

test("changing the date drops the path", () => {
  const flightId = saveFlight();
  updateFlight(services.database, flightId, buildSampleFlight({ departure: "2025-03-03T10:55" }));
  expect(getFlight(services.database, flightId).routeSource).toBe("greatCircle");
});

test("one flight never costs two, also after its path was dropped", () => {
  const flightId = saveFlight();
  updateFlight(services.database, flightId, buildSampleFlight({ departure: "2025-03-03T10:55" }));
  savePublicPath(services.database, flightId, buildTestPath());
  expect(getFreeUsed()).toBe(1);
});

test("a sixth path is refused", () => {
  for (let index = 0; index < 5; index++) saveFlight();
  expect(saveFlight).toThrow(expect.objectContaining({ code: "no_registrations_left" }));
});

test.each([
  ["INSERT", "flights"],
  ["UPDATE", "entitlement"],
  ["UPDATE", "flights"],
  ["INSERT", "route_points"],
  ["UPDATE", "attributions"],
  ["INSERT", "flight_routes"],
])("a save that fails at %s %s costs and changes nothing", (statement, table) => {
  saveFlight();
  const expectedTables = dumpTables(services.database);
  failWrites(services.database, statement, table);
  expect(saveFlight).toThrow("injected failure");
  expect(dumpTables(services.database)).toEqual(expectedTables);
});
