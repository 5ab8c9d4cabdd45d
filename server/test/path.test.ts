import { expect } from "vitest";

import { getAirport } from "../dev/fakes/simulate-flight.ts";
import type { HttpMock } from "../dev/mocks/http-mock.ts";
import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { pathResponseSchema } from "../src/schemas/path.ts";
import { test } from "./support/fixtures.ts";
import { compressJson, createTrace, createTraceFile } from "./support/traces.ts";

const PATH_URL = "/path/LH400_2025-03-02_LHR";
const TIMES = {
  departure: { code: "LHR", scheduled: "2025-03-02 23:00", revised: "2025-03-02 23:00" },
  arrival: { code: "FRA", scheduled: "2025-03-03 00:30", revised: "2025-03-03 00:30" },
};
const LANDED_ROW = createProviderRow({ ...TIMES, status: "Arrived" });
const TRACE = createTrace(
  getAirport("LHR"),
  getAirport("FRA"),
  "2025-03-02T23:00Z",
  "2025-03-03T00:30Z",
);
// Each pair of files overlaps by five points.
const EARLIER_FILE = createTraceFile(TRACE.slice(0, 125));
const LATER_FILE = createTraceFile(TRACE.slice(120));
const DAY_FILES = {
  "/globe_history/2025/03/02/traces/21/trace_full_3c4b21.json": compressJson(EARLIER_FILE),
  "/globe_history/2025/03/03/traces/21/trace_full_3c4b21.json": compressJson(LATER_FILE),
};

function serveFiles(mock: HttpMock, files: Record<string, unknown>) {
  mock.respond = ({ pathname }) =>
    pathname in files ? { body: files[pathname] } : { status: 404 };
}

test.beforeEach(({ mocks, clock }) => {
  clock.set("2025-03-10T12:00Z");
  mocks.provider.respond = () => ({ body: [LANDED_ROW] });
  serveFiles(mocks.archive, DAY_FILES);
});

test("joins two day files across midnight, without a prior lookup", async ({ api }) => {
  const { body } = await api.get(PATH_URL).expect(200);

  const { points } = pathResponseSchema.parse(body);
  expect(points.map((point) => Date.parse(point.t))).toEqual(TRACE.map((point) => point.timeMs));
});

test("converts feet to metres", async ({ api }) => {
  expect((await api.get(PATH_URL)).body.points[0].altM).toBe(3048);
});

test("returns the leg's actual times and both credits", async ({ api }) => {
  expect((await api.get(PATH_URL)).body).toMatchObject({
    leg: { actualArr: "2025-03-03T00:30:00.000Z" },
    attributions: [{ id: "adsb-lol", license: "ODbL 1.0" }, { id: "aerodatabox" }],
  });
});

test("reads the rolling files, uncompressed, for a flight that has just landed", async ({
  api,
  mocks,
  clock,
}) => {
  clock.set("2025-03-03T00:40Z");
  serveFiles(mocks.archive, {
    "/data/traces/21/trace_full_3c4b21.json": EARLIER_FILE,
    "/data/traces/21/trace_recent_3c4b21.json": LATER_FILE,
  });

  expect((await api.get(PATH_URL)).body.points).toHaveLength(TRACE.length);
});

test("serves a path again from the cache", async ({ api, mocks }) => {
  const first = await api.get(PATH_URL).expect(200);
  mocks.archive.respond = () => ({ status: 403 });

  expect((await api.get(PATH_URL)).body).toEqual(first.body);
});

test("an archive failure is a 502 and is not cached as a missing path", async ({ api, mocks }) => {
  mocks.archive.respond = () => ({ status: 504 });
  await api.get(PATH_URL).expect(502);
  serveFiles(mocks.archive, DAY_FILES);

  expect((await api.get(PATH_URL)).status).toBe(200);
});

test("answers 404 when the archive has no file", async ({ api, mocks }) => {
  serveFiles(mocks.archive, {});

  expect((await api.get(PATH_URL).expect(404)).body.code).toBe("path_not_found");
});

test("answers 404 without a request for a flight older than the day files", async ({
  api,
  mocks,
  clock,
}) => {
  clock.set("2025-05-01T12:00Z");

  expect((await api.get(PATH_URL).expect(404)).body.code).toBe("path_not_found");
  expect(mocks.archive.requests).toEqual([]);
});

test.for([
  ["without an aircraft address", { ...LANDED_ROW, aircraft: undefined }],
  ["that was cancelled", { ...LANDED_ROW, status: "Canceled" }],
] as const)("answers 404 for a leg %s", async ([, row], { api, mocks }) => {
  mocks.provider.respond = () => ({ body: [row] });

  expect((await api.get(PATH_URL).expect(404)).body.code).toBe("path_not_found");
});

test("offers no partial path while the flight is in the air", async ({ api, mocks, clock }) => {
  clock.set("2025-03-03T00:15Z");
  mocks.provider.respond = () => ({ body: [{ ...LANDED_ROW, status: "EnRoute" }] });

  expect((await api.get(PATH_URL).expect(404)).body.code).toBe("flight_not_landed");
});

test("finds the path of a past leg whose landing was never reported", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [{ ...LANDED_ROW, status: "Unknown" }] });

  expect((await api.get(PATH_URL)).body.points).toHaveLength(TRACE.length);
});

test("answers 404 for an airport that the flight does not leave", async ({ api }) => {
  const { body } = await api.get("/path/LH400_2025-03-02_MUC").expect(404);

  expect(body.code).toBe("leg_not_found");
});
