import { sql } from "drizzle-orm";
import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";
import type { BindParams, Statement } from "sql.js";

import { listFlights } from "@/core/flights/read-flights";
import { migrateDatabase } from "@/db/migrate";
import { addSampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import { openDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

/** Opens the device's database on sql.js. `openStatements` holds those that are not finalized. */
async function openTrackedDatabase() {
  const connection = new globalThis.sqlJs!.Database();
  const openStatements = new Set<Statement>();

  function prepareSync(source: string) {
    const statement = connection.prepare(source);
    openStatements.add(statement);
    function execute(params: BindParams, readRow: () => unknown) {
      const rows: unknown[] = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { changes: connection.getRowsModified(), getAllSync: () => rows };
    }
    return {
      executeSync: (params: BindParams) => execute(params, () => statement.getAsObject()),
      executeForRawResultSync: (params: BindParams) => execute(params, () => statement.get()),
      finalizeSync() {
        statement.free();
        openStatements.delete(statement);
      },
    };
  }

  const execSync = (source: string) => connection.exec(source);
  jest
    .mocked(openDatabaseSync)
    .mockReturnValue({ prepareSync, execSync } as unknown as SQLiteDatabase);
  const database = openDatabase();
  await migrateDatabase(database);
  return { database, openStatements };
}

test("reads back a stored flight", async () => {
  const { database } = await openTrackedDatabase();
  const flightId = addSampleFlight(await createTestServices({ database }));
  expect(listFlights(database).map(({ id }) => id)).toEqual([flightId]);
});

test("returns the rows of raw SQL as objects", async () => {
  const { database } = await openTrackedDatabase();
  expect(database.all(sql`select 1 as n union select 2`)).toEqual([{ n: 1 }, { n: 2 }]);
});

test("finalizes the statements of migrations, writes and reads", async () => {
  const { database, openStatements } = await openTrackedDatabase();
  addSampleFlight(await createTestServices({ database }));
  listFlights(database);
  expect(openStatements.size).toBe(0);
});

test("finalizes a statement that fails", async () => {
  const { database, openStatements } = await openTrackedDatabase();
  expect(() => database.run(sql`select json('{')`)).toThrow("Failed to run the query");
  expect(openStatements.size).toBe(0);
});
