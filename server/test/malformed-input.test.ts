import fc from "fast-check";
import type { Response } from "supertest";
import { expect } from "vitest";
import type { z } from "zod";

import { getAirport } from "../dev/fakes/simulate-flight.ts";
import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { getFlightStatus } from "../src/core/follow/flight-status.ts";
import { cachedLookups, cachedPaths } from "../src/db/schema.ts";
import { errorResponseSchema } from "../src/schemas/common.ts";
import { followResponseSchema, followStatusSchema } from "../src/schemas/follow.ts";
import { lookupResponseSchema } from "../src/schemas/lookup.ts";
import { pathResponseSchema } from "../src/schemas/path.ts";
import { parseLivePositions } from "../src/upstreams/adsb-lol-response.ts";
import { createAdsbLol } from "../src/upstreams/adsb-lol.ts";
import { createAvinor } from "../src/upstreams/avinor.ts";
import { startApi, test } from "./support/fixtures.ts";
import { FLIGHT_ID, LH400, START_TOKEN } from "./support/follow-fixtures.ts";
import { compressJson, createTrace, createTraceFile } from "./support/traces.ts";

fc.configureGlobal({ seed: 400, numRuns: 200 });

const anyText = fc.string({ unit: "binary" });
const anyBytes = fc.uint8Array().map((bytes) => Buffer.from(bytes));
const anyValue = fc.oneof(
  fc.jsonValue(),
  anyText,
  fc.constantFrom(undefined, null, "", "\u0000", "\ud800", -1e308, 1e308, 91, "__proto__"),
  fc.constantFrom("2025-13-45 99:99Z", "0000-01-01 00:00Z", "9999-12-31 23:59Z", "Mars/Olympus"),
);

/** `value` with one of its nodes, at any depth, replaced. */
function corruptJson(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== "object" || value === null) return anyValue;
  const variants = Object.entries(value).map(([key, child]) =>
    corruptJson(child).map((corrupted) =>
      Object.assign(structuredClone(value), { [key]: corrupted }),
    ),
  );
  return fc.oneof(anyValue, { arbitrary: fc.oneof(...variants), weight: 9 });
}

/** `text` with a range of up to 30 characters replaced. */
function corruptText(text: string) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(30), fc.string())
    .map(([start, length, filler]) => text.slice(0, start) + filler + text.slice(start + length));
}

function expectValidOrCoded(response: Response, schema: z.ZodType, errorStatuses: number[]) {
  expect([200, ...errorStatuses]).toContain(response.status);
  const { error } = (response.ok ? schema : errorResponseSchema).safeParse(response.body);
  expect(error).toBeUndefined();
}

const LANDED_ROW = createProviderRow({
  status: "Arrived",
  departure: { code: "FRA", scheduled: "2025-03-02 09:55", revised: "2025-03-02 10:00" },
  arrival: { code: "AMS", scheduled: "2025-03-02 10:55", revised: "2025-03-02 11:00" },
});

test("a malformed provider response gives valid legs or a 502", async ({
  api,
  mocks,
  database,
}) => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(anyBytes, { arbitrary: corruptJson([LANDED_ROW]), weight: 9 }),
      async (body) => {
        await database.delete(cachedLookups);
        mocks.provider.respond = () => ({ body });

        const response = await api.get("/lookup?flight=LH400&date=2025-03-02");

        expectValidOrCoded(response, lookupResponseSchema, [502]);
      },
    ),
    { numRuns: 500 },
  );
});

test("a malformed board gives valid legs or a 502", async ({ dependencies, mocks, database }) => {
  const board = `<airport><flights>${["D", "A"]
    .map(
      (direction, index) => `<flight><flight_id>DY600</flight_id><arr_dep>${direction}</arr_dep>
      <schedule_time>2025-03-02T0${6 + index}:10:00Z</schedule_time><airport>BGO</airport>
      <status code="E" time="2025-03-02T0${6 + index}:25:44Z"/></flight>`,
    )
    .join("")}</flights></airport>`;
  await fc.assert(
    fc.asyncProperty(corruptText(board), async (body) => {
      await database.delete(cachedLookups);
      mocks.operator.respond = () => ({ body });
      // A new client has neither cached boards nor a used rate limit.
      const airportOperator = createAvinor({
        baseUrl: mocks.operator.url,
        userAgent: "Overwing",
        timeoutMs: 8000,
      });
      const api = await startApi({ ...dependencies, airportOperator });

      const response = await api.get("/lookup?flight=DY600&date=2025-03-02");

      expectValidOrCoded(response, lookupResponseSchema, [502]);
    }),
    { numRuns: 100 },
  );
});

test("a malformed trace gives a valid path, a 404 or a 502", async ({
  dependencies,
  mocks,
  database,
  clock,
}) => {
  clock.set("2025-03-10T12:00Z");
  mocks.provider.respond = () => ({ body: [LANDED_ROW] });
  const trace = createTrace(
    getAirport("FRA"),
    getAirport("AMS"),
    "2025-03-02T10:00Z",
    "2025-03-02T11:00Z",
    400,
  );
  const file = createTraceFile(trace);
  const truncatedGzip = fc.nat(200).map((length) => compressJson(file).subarray(0, length));
  const anyBody = fc.oneof(anyBytes, truncatedGzip, { arbitrary: corruptJson(file), weight: 8 });
  await fc.assert(
    fc.asyncProperty(anyBody, async (body) => {
      await database.delete(cachedPaths);
      mocks.archive.respond = () => ({ body });
      const adsbNetwork = createAdsbLol({
        traceBaseUrl: mocks.archive.url,
        apiBaseUrl: mocks.liveApi.url,
        userAgent: "Overwing",
        timeoutMs: 8000,
        getNow: dependencies.getNow,
      });
      const api = await startApi({ ...dependencies, adsbNetwork });

      expectValidOrCoded(await api.get(`/path/${LH400}`), pathResponseSchema, [404, 502]);
    }),
  );
});

test("a malformed live response is rejected or gives a valid status", async ({
  api,
  mocks,
  clock,
}) => {
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "EnRoute" })] });
  clock.set("2025-03-02T15:00Z");
  const [leg] = (await api.get("/lookup?flight=LH400&date=2025-03-02")).body.legs;
  const aircraft = { hex: "3c4b21", flight: "DLH400", lat: 57, lon: -50, alt_baro: 1, seen_pos: 2 };
  const parseBody = async (body: unknown) =>
    parseLivePositions(Buffer.from(`${JSON.stringify(body)}`));
  await fc.assert(
    fc.asyncProperty(corruptJson({ now: clock.nowMs, ac: [aircraft] }), async (body) => {
      for (const [, lastPosition] of await parseBody(body).catch(() => [])) {
        const status = getFlightStatus({ leg, lastPosition }, clock.nowMs);
        expect(followStatusSchema.safeParse(status).error).toBeUndefined();
      }
    }),
    { numRuns: 2000 },
  );
});

test("a malformed follow body gives a follow or a coded error", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [createProviderRow()] });
  const follow = {
    flightId: FLIGHT_ID,
    lookupId: LH400,
    pushToken: START_TOKEN,
    tokenType: "start",
  };
  const anyBody = fc.oneof(
    corruptJson(follow).map((value) => `${JSON.stringify(value)}`),
    corruptText(JSON.stringify(follow)),
    anyText,
  );
  const anyType = fc.constantFrom("json", "json", "text", "application/json; charset=latin1");
  await fc.assert(
    fc.asyncProperty(anyBody, anyType, async (body, contentType) => {
      const response = await api.post("/follow").type(contentType).send(body);

      expectValidOrCoded(response, followResponseSchema, [400, 404, 413]);
    }),
    { numRuns: 500 },
  );
});

test("a malformed URL gives a result or a coded error", async ({ api }) => {
  const anyUrl = fc.oneof(
    corruptText("flight=LH400&date=2025-03-02").map((query) => `/lookup?${query}`),
    corruptText(LH400).map((lookupId) => `/path/${lookupId}`),
    corruptText(FLIGHT_ID).map((flightId) => `/follow/${flightId}`),
    fc.constantFrom("/path/%E0%A4%A", "/follow/%00", "/lookup?flight=LH400&date=0000-01-01"),
  );
  await fc.assert(
    fc.asyncProperty(anyUrl, async (url) => {
      expectValidOrCoded(await api.get(url), lookupResponseSchema, [400, 404]);
    }),
    { numRuns: 500 },
  );
});
