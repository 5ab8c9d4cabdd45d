import { randomUUID } from "node:crypto";

import { expect, onTestFinished, vi } from "vitest";

import { createTemporaryDatabase } from "../dev/temporary-database.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { MINUTE_MS } from "../src/core/time.ts";
import { applyMigrations, openDatabase } from "../src/db/client.ts";
import { claimDueLegs } from "../src/db/queries/followed-legs.ts";
import { follows } from "../src/db/schema.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { startJobs } from "../src/jobs/start-jobs.ts";
import { listEvents, postUpdateToken, test } from "./support/follow-fixtures.ts";

function createSecondInstance(dependencies: Dependencies, databaseUrl: string): Dependencies {
  const database = openDatabase(databaseUrl, dependencies.logger);
  onTestFinished(() => database.$client.end());
  return { ...dependencies, database };
}

test("two instances that run cycles together send each update once", async ({
  api,
  apns,
  clock,
  dependencies,
  databaseUrl,
}) => {
  const tokens = Array.from({ length: 20 }, (_, index) => `${index}`.padStart(16, "0"));
  for (const [index, pushToken] of tokens.entries()) {
    const lookupId = `OW${500 + (index % 10)}_2025-03-02_KEF`;
    await postUpdateToken(api, { flightId: randomUUID(), lookupId, pushToken }).expect(200);
  }
  const instances = [dependencies, createSecondInstance(dependencies, databaseUrl)];

  for (let cycleIndex = 0; cycleIndex < 5; cycleIndex++) {
    await Promise.all(instances.map((instance) => createFollowUpdater(instance)()));

    expect(
      apns.pushes
        .splice(0)
        .map((push) => push.token)
        .toSorted(),
    ).toEqual(tokens);
    clock.nowMs += 5 * MINUTE_MS;
  }
});

test("the job queue of two instances sends an update once", async ({
  api,
  apns,
  dependencies,
  databaseUrl,
}) => {
  await postUpdateToken(api).expect(200);
  const instances = [dependencies, createSecondInstance(dependencies, databaseUrl)];

  const jobs = await Promise.all(instances.map((instance) => startJobs(instance, databaseUrl)));
  await vi.waitUntil(() => apns.pushes.length > 0, { timeout: 100_000 });
  await Promise.all(jobs.map((job) => job.stop()));

  expect(listEvents(apns.pushes)).toEqual(["update 06:00"]);
});

test("another instance takes over the legs of one that crashed", async ({
  api,
  apns,
  clock,
  database,
  runCyclesUntil,
}) => {
  clock.set("2025-03-02T12:00Z");
  await postUpdateToken(api);
  await claimDueLegs(database, new Date(clock.nowMs), new Date("2025-03-02T12:05Z"));

  await runCyclesUntil("2025-03-02T12:06Z", 1);

  expect(listEvents(apns.pushes)).toEqual(["update 12:05"]);
});

test("two instances can migrate an empty database together", async ({ logger }) => {
  const { url, drop } = await createTemporaryDatabase();
  const databases = [openDatabase(url, logger), openDatabase(url, logger)];
  onTestFinished(() => Promise.all(databases.map(({ $client }) => $client.end())).then(drop));

  await Promise.all(databases.map(applyMigrations));

  expect(await databases[0].$count(follows)).toBe(0);
});
