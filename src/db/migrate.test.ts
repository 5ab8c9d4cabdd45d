import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";
import { expect, test } from "vitest";

import { listFlights } from "@/core/flights/read-flights";
import { dumpTables } from "@test/failures";
import releasedDatabase from "@test/fixtures/device-database-1.sql";

import { DRIZZLE_CONFIG } from "./database";
import { migrateDatabase } from "./migrate";

async function openReleasedDatabase() {
  const connection = new (await initSqlJs()).Database();
  connection.exec(releasedDatabase);
  return drizzle(connection, DRIZZLE_CONFIG);
}

test("keeps every row of a released database", async () => {
  const database = await openReleasedDatabase();
  const expectedTables = dumpTables(database);
  await migrateDatabase(database);
  expect(dumpTables(database)).toMatchObject(expectedTables);
});

test("reads the flights of a released database", async () => {
  const database = await openReleasedDatabase();
  await migrateDatabase(database);
  expect(listFlights(database)).toMatchObject([
    { flightNumber: "LH400", routeSource: "publicPath", durationMin: 530 },
    { date: "1987-07", departureAirport: { iata: "TXL" } },
  ]);
});

test("enforces foreign keys afterwards", async () => {
  const database = await openReleasedDatabase();
  await migrateDatabase(database);
  expect(database.all("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
});
