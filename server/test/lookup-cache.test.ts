import { setTimeout as sleep } from "node:timers/promises";

import { expect } from "vitest";

import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { purgeExpiredData } from "../src/core/purge.ts";
import { DAY_MS, MINUTE_MS } from "../src/core/time.ts";
import { cachedLookups } from "../src/db/schema.ts";
import { startApi, test } from "./support/fixtures.ts";

const LOOKUP_URL = "/lookup?flight=LH400&date=2025-03-02";
const LANDED_RESPONSE = { body: [createProviderRow({ status: "Arrived" })] };

test("100 concurrent identical lookups make one upstream call", async ({ api, mocks }) => {
  mocks.provider.respond = () => sleep(300, { body: [createProviderRow()] });

  const responses = await Promise.all(Array.from({ length: 100 }, () => api.get(LOOKUP_URL)));

  expect(responses.map(({ body }) => body.legs.length)).toEqual(Array(100).fill(1));
  expect(mocks.provider.requests).toHaveLength(1);
});

test.for([
  ["an unfinished leg", { body: [createProviderRow()] }, 2 * MINUTE_MS],
  ["an empty result", { status: 204 }, 2 * MINUTE_MS],
  ["a landed leg", LANDED_RESPONSE, 6 * DAY_MS],
] as const)("caches %s until it expires", async ([, response, ttlMs], { api, mocks, clock }) => {
  clock.set("2025-03-20T12:00Z");
  mocks.provider.respond = () => response;
  await api.get(LOOKUP_URL).expect(200);

  clock.nowMs += ttlMs - 1;
  await api.get(LOOKUP_URL).expect(200);
  expect(mocks.provider.requests).toHaveLength(1);

  clock.nowMs += 1;
  await api.get(LOOKUP_URL).expect(200);
  expect(mocks.provider.requests).toHaveLength(2);
});

test("a leg that the provider completes after an earlier one has landed is listed", async ({
  api,
  mocks,
  clock,
}) => {
  const onwardRow = createProviderRow({
    status: "Departed",
    departure: { code: "JFK", scheduled: "2025-03-02 20:00" },
    arrival: { code: "MIA", scheduled: "2025-03-02 23:00" },
  });
  const incompleteRow = { ...onwardRow, arrival: { airport: { name: "Unknown" } } };
  mocks.provider.respond = () => ({ body: [...LANDED_RESPONSE.body, incompleteRow] });
  clock.set("2025-03-02T20:10Z");
  await api.get(LOOKUP_URL).expect(200);
  mocks.provider.respond = () => ({ body: [...LANDED_RESPONSE.body, onwardRow] });

  clock.set("2025-03-02T23:10Z");

  expect((await api.get(LOOKUP_URL)).body.legs).toHaveLength(2);
});

test("another instance reads the same cache", async ({ api, mocks, dependencies }) => {
  await api.get(LOOKUP_URL).expect(200);

  await (await startApi(dependencies)).get(LOOKUP_URL).expect(200);

  expect(mocks.provider.requests).toHaveLength(1);
});

test("the purge deletes provider data before it is 7 days old", async ({
  api,
  mocks,
  clock,
  dependencies,
}) => {
  clock.set("2025-03-20T12:00Z");
  mocks.provider.respond = () => LANDED_RESPONSE;
  await api.get(LOOKUP_URL).expect(200);
  clock.nowMs += 6.5 * DAY_MS;

  await purgeExpiredData(dependencies);

  expect(await dependencies.database.$count(cachedLookups)).toBe(0);
});

test("does not cache an upstream failure", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ status: 401, body: { message: "Invalid key" } });
  await api.get(LOOKUP_URL).expect(502);
  mocks.provider.respond = () => LANDED_RESPONSE;

  const { body } = await api.get(LOOKUP_URL).expect(200);

  expect(body.legs).toHaveLength(1);
});

test("concurrent lookups do not exceed the daily budget", async ({ dependencies, mocks }) => {
  const settings = { ...dependencies.settings, dailyProviderCallLimit: 3 };
  const api = await startApi({ ...dependencies, settings });

  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map((number) => api.get(`/lookup?flight=LH${number}&date=2025-03-02`)),
  );

  const refusals = responses.filter(({ body }) => body.code === "upstream_budget_exhausted");
  expect(refusals.map(({ status }) => status)).toEqual([503, 503]);
  expect(mocks.provider.requests).toHaveLength(3);
});

test("the budget starts again on the next UTC day", async ({ dependencies, clock }) => {
  const settings = { ...dependencies.settings, dailyProviderCallLimit: 1 };
  const api = await startApi({ ...dependencies, settings });
  await api.get("/lookup?flight=LH1&date=2025-03-02").expect(200);
  await api.get(LOOKUP_URL).expect(503);

  clock.set("2025-03-03T00:00Z");

  expect((await api.get(LOOKUP_URL)).status).toBe(200);
});
