import { expect } from "vitest";

import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { purgeExpiredData } from "../src/core/purge.ts";
import { HOUR_MS } from "../src/core/time.ts";
import type { Database } from "../src/db/client.ts";
import { followedLegs, follows } from "../src/db/schema.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { FLIGHT_ID, postStartToken, START_TOKEN } from "./support/follow-fixtures.ts";

const LEG_RESPONSE = { body: [createProviderRow()] };
const FAILURE_RESPONSE = { status: 401, body: { message: "Invalid key" } };

const test = baseTest.extend<{
  /** Follows LH400, which departs on 2 March, from 20 February. Runs the jobs every 3 hours. */
  runJobsUntil: (instant: string) => Promise<void>;
}>({
  runJobsUntil: async ({ api, clock, dependencies, mocks }, provide) => {
    clock.set("2025-02-20T00:00Z");
    mocks.provider.respond = () => LEG_RESPONSE;
    await postStartToken(api).expect(200);
    await provide(async (instant) => {
      while (clock.nowMs < Date.parse(instant)) {
        clock.nowMs += 3 * HOUR_MS;
        await createFollowUpdater(dependencies)();
        await purgeExpiredData(dependencies);
      }
    });
  },
});

async function dumpFollowedLegs(database: Database): Promise<string> {
  return JSON.stringify(await database.select().from(followedLegs));
}

test.for([
  ["fails", FAILURE_RESPONSE],
  ["no longer lists the leg", { status: 204 }],
] as const)(
  "a followed leg's data is deleted within 7 days when the provider %s",
  async ([, response], { runJobsUntil, mocks, database }) => {
    mocks.provider.respond = () => response;

    await runJobsUntil("2025-02-26T21:00Z");

    expect(await dumpFollowedLegs(database)).not.toContain("Boeing");
  },
);

test("an aircraft that the provider no longer reports is deleted within 7 days", async ({
  runJobsUntil,
  mocks,
  database,
}) => {
  mocks.provider.respond = () => ({ body: [{ ...createProviderRow(), aircraft: null }] });

  await runJobsUntil("2025-02-26T21:00Z");

  expect(await dumpFollowedLegs(database)).not.toContain("3c4b21");
});

test("an aircraft that was reported on the day before is kept", async ({
  runJobsUntil,
  mocks,
  database,
}) => {
  await runJobsUntil("2025-03-02T06:00Z");
  mocks.provider.respond = () => ({ body: [{ ...createProviderRow(), aircraft: null }] });

  await runJobsUntil("2025-03-02T12:00Z");

  expect(await dumpFollowedLegs(database)).toContain("3c4b21");
});

test("a failed refresh is retried before the data expires", async ({
  runJobsUntil,
  mocks,
  database,
}) => {
  mocks.provider.respond = () => FAILURE_RESPONSE;
  await runJobsUntil("2025-02-25T00:00Z");
  mocks.provider.respond = () => ({ body: [createProviderRow({ modeS: "3C4B22" })] });

  await runJobsUntil("2025-02-25T06:00Z");

  expect(await dumpFollowedLegs(database)).toContain("3c4b22");
});

test("a follow whose data has expired resumes when the provider recovers", async ({
  api,
  runJobsUntil,
  mocks,
  database,
}) => {
  mocks.provider.respond = () => FAILURE_RESPONSE;
  await runJobsUntil("2025-03-02T03:00Z");
  mocks.provider.respond = () => LEG_RESPONSE;

  await runJobsUntil("2025-03-02T06:00Z");

  await api.get(`/follow/${FLIGHT_ID}`).expect(200);
  expect(await database.select().from(follows)).toMatchObject([{ startToken: START_TOKEN }]);
});

test("a follow whose data has expired has no status until it is posted again", async ({
  api,
  runJobsUntil,
  mocks,
}) => {
  mocks.provider.respond = () => FAILURE_RESPONSE;
  await runJobsUntil("2025-02-27T00:00Z");
  expect((await api.get(`/follow/${FLIGHT_ID}`)).body.code).toBe("follow_not_found");
  mocks.provider.respond = () => LEG_RESPONSE;

  await postStartToken(api).expect(200);

  expect((await api.get(`/follow/${FLIGHT_ID}`)).status).toBe(200);
});

test("a follow whose data never returns is deleted after its date", async ({
  runJobsUntil,
  mocks,
  database,
}) => {
  mocks.provider.respond = () => FAILURE_RESPONSE;

  await runJobsUntil("2025-03-04T00:00Z");

  expect([await database.$count(follows), await database.$count(followedLegs)]).toEqual([0, 0]);
});
