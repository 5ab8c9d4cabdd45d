import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { listFlights } from "@/core/flights/read-flights";
import { getEntitlement } from "@/core/settings/entitlement";
import { runSteps, runStepsSync } from "@/core/steps";
import { prepareStorage } from "@/core/storage/prepare-storage";
import { addDays } from "@/core/time/local-time";
import type { Services } from "@/services/services";
import { addSampleFlight } from "@dev/sample-flights";
import { formatFlightyLog } from "@dev/sample-log";
import { dumpTables, failWrites } from "@test/failures";
import {
  buildFlightradarLog,
  buildFlightyLog,
  buildOpenFlightsLog,
  parseLogText,
} from "@test/flight-logs";
import { createTestServices } from "@test/services";

import { importFlights, previewImport } from "./import-flights";

const LARGE_LOG = formatFlightyLog(
  Array.from({ length: 600 }, (_, index) => ({
    Date: addDays("2020-01-01", index),
    From: "LHR",
    To: "JFK",
  })),
);

function importText(services: Services, text: string) {
  return runStepsSync(importFlights(services, parseLogText(text)));
}

test("importing 600 rows twice stores 600 flights", async () => {
  const services = await createTestServices();
  expect([importText(services, LARGE_LOG), importText(services, LARGE_LOG)]).toEqual([600, 0]);
  expect(listFlights(services.database)).toHaveLength(600);
});

test("the preview of a repeated import lists every row as a duplicate", async () => {
  const services = await createTestServices();
  importText(services, LARGE_LOG);
  const preview = runStepsSync(previewImport(services.database, parseLogText(LARGE_LOG)));
  expect(preview.duplicateFlights).toHaveLength(600);
});

test("an import costs no registration", async () => {
  const services = await createTestServices();
  importText(services, LARGE_LOG);
  expect(getEntitlement(services.database).freeUsed).toBe(0);
});

test("a flight with only a year is stored with its distance and no duration", async () => {
  const services = await createTestServices();
  importText(services, buildOpenFlightsLog({ date: "1968", from: "LHR", to: "JFK" }));
  const [flight] = listFlights(services.database);
  expect(flight).toMatchObject({ date: "1968", durationMin: null, routeSource: "greatCircle" });
  expect(flight.distanceKm).toBeCloseTo(5540, -1);
});

test("identical rows without times are separate flights, also on a second import", async () => {
  const services = await createTestServices();
  const text = buildOpenFlightsLog({ date: "1987" }, { date: "1987" });
  expect([importText(services, text), importText(services, text)]).toEqual([2, 0]);
});

test("a row repeated with the same departure time is one flight", async () => {
  expect(importText(await createTestServices(), buildFlightyLog({}, {}))).toBe(1);
});

test.each([
  ["an ICAO flight number", { flightNumber: "KLM1002", departure: "2024-02-06T10:00" }],
  ["no flight number", { departure: "2024-02-06T08:50" }],
  ["a codeshare number", { flightNumber: "DL9571", departure: "2024-02-06T08:40" }],
  ["neither number nor times", { date: "2024-02-06", schedDep: null, schedArr: null }],
])("recognises a flight that is stored with %s", async (_name, sample) => {
  const services = await createTestServices();
  addSampleFlight(services, { route: "LHR-AMS", ...sample });
  expect(importText(services, buildFlightradarLog({}))).toBe(0);
});

test("a second flight on the same route and day is new", async () => {
  const services = await createTestServices();
  addSampleFlight(services, { route: "LHR-AMS", departure: "2024-02-06T19:00" });
  expect(importText(services, buildFlightradarLog({}))).toBe(1);
});

test.each(["airports", "flights"])("a failed write to %s changes nothing", async (table) => {
  const services = await createTestServices();
  addSampleFlight(services);
  const expected = dumpTables(services.database);
  failWrites(services.database, "INSERT", table);
  expect(() => importText(services, LARGE_LOG)).toThrow();
  await prepareStorage(services);
  expect(dumpTables(services.database)).toEqual(expected);
});

test("a failure at the last row removes the rows before it", async () => {
  const services = await createTestServices();
  services.database.run(
    sql`CREATE TEMP TRIGGER fail_last BEFORE INSERT ON flights WHEN NEW.date = '2021-08-22'
      BEGIN SELECT RAISE(ABORT, 'injected failure'); END`,
  );
  expect(() => importText(services, LARGE_LOG)).toThrow();
  expect(listFlights(services.database)).toEqual([]);
});

test("no flight is stored before the last step", async () => {
  const services = await createTestServices();
  const steps = importFlights(services, parseLogText(LARGE_LOG));
  const storedCounts = Array.from(steps, () => listFlights(services.database).length);
  expect(new Set(storedCounts)).toEqual(new Set([0]));
});

test("a cancelled import changes nothing", async () => {
  const services = await createTestServices();
  const expected = dumpTables(services.database);
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();
  const steps = importFlights(services, parseLogText(LARGE_LOG));
  await expect(runSteps(steps, { signal: controller.signal, onProgress })).rejects.toThrow(
    "aborted",
  );
  expect(dumpTables(services.database)).toEqual(expected);
});
