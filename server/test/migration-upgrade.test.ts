import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";

import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, onTestFinished, vi } from "vitest";

import { createTemporaryDatabase } from "../dev/temporary-database.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { createLegFinder } from "../src/core/lookup/leg-finder.ts";
import { applyMigrations, type Database, openDatabase } from "../src/db/client.ts";
import { followedLegs } from "../src/db/schema.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { FLIGHT_ID, LH400, listEvents, START_TOKEN, test } from "./support/follow-fixtures.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const REFRESHED_AT = new Date("2025-03-01T12:00Z");

/** Leaves the database as Drizzle's migrator did when there was only the first migration. */
async function applyFirstMigration(database: Database): Promise<void> {
  const [migration] = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  for (const statement of migration.sql) await database.execute(statement);
  await database.execute("create schema drizzle");
  await database.execute(
    "create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)",
  );
  await database.execute(sql`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    values (${migration.hash}, ${migration.folderMillis})`);
}

/** Returns a database of version 1 with a follow of LH400, migrated to the current version. */
async function createUpgradedDatabase(dependencies: Dependencies): Promise<Database> {
  const { url, drop } = await createTemporaryDatabase();
  const database = openDatabase(url, dependencies.logger);
  onTestFinished(() => database.$client.end().then(drop));
  const client = { installId: randomUUID(), addressBucket: null };
  const { leg } = await createLegFinder(dependencies, 1).getLeg(LH400, [client]);

  await applyFirstMigration(database);
  await database.execute(sql`
    insert into followed_legs (lookup_id, leg, refreshed_at, next_cycle_at, last_followed_at)
    values (${LH400}, ${JSON.stringify(leg)}, ${REFRESHED_AT}, ${REFRESHED_AT}, ${REFRESHED_AT})`);
  await database.execute(sql`
    insert into follows (install_id, flight_id, lookup_id, start_token)
    values (${client.installId}, ${FLIGHT_ID}, ${LH400}, ${START_TOKEN})`);
  await applyMigrations(database);
  return database;
}

test("the data of a version 1 leg is as old as its last refresh", async ({ dependencies }) => {
  const database = await createUpgradedDatabase(dependencies);

  expect(await database.select().from(followedLegs)).toMatchObject([{ fetchedAt: REFRESHED_AT }]);
});

test("a version 1 follow is refreshed and started", async ({ dependencies, apns, clock }) => {
  const database = await createUpgradedDatabase(dependencies);
  const fetchLegs = vi.spyOn(dependencies.flightProvider, "fetchLegs");
  clock.set("2025-03-02T09:25Z");

  await createFollowUpdater({ ...dependencies, database })();

  expect(fetchLegs).toHaveBeenCalledTimes(1);
  expect(listEvents(apns.pushes)).toEqual(["start 09:25"]);
});
