import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { createLegFinder } from "../src/core/lookup/leg-finder.ts";
import { purgeExpiredData } from "../src/core/purge.ts";
import { MINUTE_MS } from "../src/core/time.ts";
import { clientUsage } from "../src/db/schema.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { type ApiClient, test as baseTest, startApi } from "./support/fixtures.ts";
import { LH400, postStartToken } from "./support/follow-fixtures.ts";

/** Documentation addresses, which appear only in X-Forwarded-For. */
const BUSY_ADDRESS = "192.0.2.1";
const OTHER_ADDRESS = "198.51.100.1";
const INSTALL_LIMIT = 4;
const ADDRESS_LIMIT = 8;
const DAILY_LIMIT = 24;

const test = baseTest.extend<{
  dependencies: Dependencies;
  /** Starts an instance, and returns a client with a new install id. */
  connectFrom: (address: string) => Promise<ApiClient>;
  runCycles: (cycleCount: number) => Promise<void>;
}>({
  dependencies: ({ dependencies, mocks }, provide) => {
    mocks.provider.respond = () => ({ body: [{ ...createProviderRow(), aircraft: null }] });
    const settings = {
      ...dependencies.settings,
      dailyProviderCallLimit: DAILY_LIMIT,
      dailyProviderCallLimitPerInstall: INSTALL_LIMIT,
      dailyProviderCallLimitPerAddress: ADDRESS_LIMIT,
      trustedProxyCount: 1,
    };
    return provide({ ...dependencies, settings });
  },
  connectFrom: ({ dependencies }, provide) =>
    provide(async (address) => (await startApi(dependencies)).set("X-Forwarded-For", address)),
  runCycles: ({ dependencies, clock }, provide) =>
    provide(async (cycleCount) => {
      for (let index = 0; index < cycleCount; index++) {
        clock.nowMs += 10 * MINUTE_MS;
        await createFollowUpdater(dependencies)();
      }
    }),
});

function lookUpFlight(api: ApiClient, number: number) {
  return api.get(`/lookup?flight=LH${number}&date=2025-03-02`);
}

/** Sends as many distinct lookups as the daily budget allows. */
function sendLookupBurst(api: ApiClient) {
  return Promise.all(
    Array.from({ length: DAILY_LIMIT }, (_, index) => lookUpFlight(api, index + 1)),
  );
}

test("an install is refused after its quota", async ({ connectFrom, mocks }) => {
  const responses = await sendLookupBurst(await connectFrom(BUSY_ADDRESS));

  const refusals = responses.filter(({ body }) => body.code === "rate_limited");
  expect(refusals).toHaveLength(DAILY_LIMIT - INSTALL_LIMIT);
  expect(mocks.provider.requests).toHaveLength(INSTALL_LIMIT);
});

test("the budget's refusal takes precedence over a quota's", async ({ dependencies }) => {
  const settings = { ...dependencies.settings, dailyProviderCallLimit: INSTALL_LIMIT };
  const api = await startApi({ ...dependencies, settings });
  await sendLookupBurst(api);

  expect((await lookUpFlight(api, 999)).body.code).toBe("upstream_budget_exhausted");
});

test("another install at the same address can still look up flights", async ({ connectFrom }) => {
  await sendLookupBurst(await connectFrom(BUSY_ADDRESS));

  expect((await lookUpFlight(await connectFrom(BUSY_ADDRESS), 400)).status).toBe(200);
});

test.for([
  ["an IPv4 address", () => BUSY_ADDRESS],
  ["an IPv6 subnet", (index: number) => `2001:db8::${index + 1}`],
] as const)(
  "installs of %s share a quota over all instances",
  async ([, getAddress], { connectFrom, mocks }) => {
    for (let index = 0; index < 3; index++) {
      await sendLookupBurst(await connectFrom(getAddress(index)));
    }

    expect(mocks.provider.requests).toHaveLength(ADDRESS_LIMIT);
  },
);

test.for([
  ["a path request", (api: ApiClient) => api.get(`/path/${LH400}`)],
  ["a follow", (api: ApiClient) => postStartToken(api)],
] as const)("the quota also applies to %s", async ([, sendRequest], { connectFrom }) => {
  const api = await connectFrom(BUSY_ADDRESS);
  await sendLookupBurst(api);

  expect((await sendRequest(api)).body.code).toBe("rate_limited");
});

test("a cached lookup needs no quota", async ({ connectFrom }) => {
  const api = await connectFrom(BUSY_ADDRESS);
  await lookUpFlight(api, 400);
  await sendLookupBurst(api);

  expect((await lookUpFlight(api, 400)).status).toBe(200);
});

test("the quota starts again on the next UTC day", async ({ connectFrom, clock }) => {
  const api = await connectFrom(BUSY_ADDRESS);
  await sendLookupBurst(api);

  clock.set("2025-03-03T00:00Z");

  expect((await lookUpFlight(api, 400)).status).toBe(200);
});

test("the purge deletes the counts of past days", async ({ api, clock, dependencies }) => {
  await lookUpFlight(api, 400).expect(200);
  clock.set("2025-03-03T00:00Z");

  await purgeExpiredData(dependencies);

  expect(await dependencies.database.$count(clientUsage)).toBe(0);
});

test("a refusal is not shared with a concurrent identical lookup", async ({
  api,
  dependencies,
}) => {
  const [busyClient, otherClient] = [1, 2].map((addressBucket) => ({
    installId: randomUUID(),
    addressBucket,
  }));
  await sendLookupBurst(api.set("X-Install-Id", busyClient.installId));
  const { findLegs } = createLegFinder(dependencies, DAILY_LIMIT);
  const query = { flightNumber: "LH400", date: "2025-03-02" };

  const results = await Promise.allSettled([
    findLegs(query, [busyClient]),
    findLegs(query, [otherClient]),
  ]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});

test("refreshes count toward the follower's quota", async ({
  connectFrom,
  runCycles,
  clock,
  mocks,
}) => {
  clock.set("2025-03-02T09:25Z");
  await postStartToken(await connectFrom(BUSY_ADDRESS)).expect(200);

  await runCycles(10);

  expect(mocks.provider.requests).toHaveLength(INSTALL_LIMIT);
});

test("refreshes count toward the quota of the followers' address", async ({
  connectFrom,
  runCycles,
  clock,
  mocks,
}) => {
  clock.set("2025-03-02T09:25Z");
  for (const number of [1, 2, 3, 4]) {
    const lookupId = `LH${number}_2025-03-02_FRA`;
    await postStartToken(await connectFrom(BUSY_ADDRESS), { lookupId }).expect(200);
  }

  await runCycles(10);

  expect(mocks.provider.requests).toHaveLength(ADDRESS_LIMIT);
});

test("a leg is refreshed while any of its followers has quota", async ({
  connectFrom,
  runCycles,
  clock,
  mocks,
}) => {
  clock.set("2025-03-02T09:25Z");
  const busyApi = await connectFrom(BUSY_ADDRESS);
  await postStartToken(busyApi).expect(200);
  await sendLookupBurst(busyApi);
  await postStartToken(await connectFrom(OTHER_ADDRESS)).expect(200);
  mocks.provider.requests.length = 0;

  await runCycles(1);

  expect(mocks.provider.requests).toHaveLength(1);
});
