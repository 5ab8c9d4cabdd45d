import { beforeEach, expect, test } from "vitest";

import { selectFollow, upsertFollow } from "@/db/queries/follows";
import { addSampleFlight, buildSampleFlight } from "@dev/sample-flights";
import { dumpTables, failWrites } from "@test/failures";
import { createTestServices } from "@test/services";

import { getFlight } from "./read-flights";
import { hasDuplicateFlight, updateFlight } from "./save-flight";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function saveFlight(sample) {
  return getFlight(services.database, addSampleFlight(services, sample));
}

test("gives a new flight a great-circle route", () => {
  expect(saveFlight({ route: "FRA-JFK" })).toMatchObject({
    routeSource: "greatCircle",
    depIcao: "EDDF",
    arrIcao: "KJFK",
    distanceKm: expect.closeTo(6189, -1),
  });
});

test("gives a flight back to its own airport no route", () => {
  expect(saveFlight({ route: "SYD-SYD" })).toMatchObject({ routeSource: "none", distanceKm: 0 });
});

test("keeps SXF apart from BER although they share EDDB", () => {
  saveFlight({ route: "BER-ARN" });
  expect(saveFlight({ route: "SXF-ARN" }).departureAirport).toMatchObject({
    iata: "SXF",
    icao: "EDDB",
  });
});

test("takes the duration from the actual times when both are known", () => {
  const actual = { actualDep: "2025-03-02T10:00:00.000Z", actualArr: "2025-03-02T18:00:00.000Z" };
  expect(saveFlight({ durationMin: 530, ...actual }).durationMin).toBe(480);
});

test("takes the duration from the schedule while only the departure is actual", () => {
  expect(saveFlight({ durationMin: 530, actualDep: "2025-03-02T12:00:00.000Z" }).durationMin).toBe(
    530,
  );
});

test("finds a duplicate with the same number, date and airports", () => {
  saveFlight({ flightNumber: "LH400" });
  expect(hasDuplicateFlight(services.database, buildSampleFlight({ flightNumber: "LH400" }))).toBe(
    true,
  );
});

test("does not take the return leg under one number for a duplicate", () => {
  saveFlight({ route: "DFW-XNA", flightNumber: "AA3400" });
  const returnLeg = buildSampleFlight({ route: "XNA-DFW", flightNumber: "AA3400" });
  expect(hasDuplicateFlight(services.database, returnLeg)).toBe(false);
});

test("measures the distance again when an airport changes", () => {
  const { id } = saveFlight({ route: "FRA-JFK" });
  updateFlight(services.database, id, buildSampleFlight({ route: "FRA-MUC" }));
  expect(getFlight(services.database, id).distanceKm).toBeCloseTo(300, -1);
});

test("lets a stopped follow start again once the flight moves to another date", () => {
  const { id } = saveFlight({ departure: "2025-03-02T10:55" });
  upsertFollow(services.database, id, { state: "stopped" });
  updateFlight(services.database, id, buildSampleFlight({ departure: "2025-03-09T10:55" }));
  expect(selectFollow(services.database, id).state).toBe("waiting");
});

test.each(["airports", "flights"])("changes nothing when the insert into %s fails", (table) => {
  saveFlight({ route: "FRA-JFK" });
  const expectedTables = dumpTables(services.database);
  failWrites(services.database, "INSERT", table);
  expect(() => saveFlight({ route: "SIN-HND" })).toThrow("injected failure");
  expect(dumpTables(services.database)).toEqual(expectedTables);
});
