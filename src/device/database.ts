import { drizzle } from "drizzle-orm/expo-sqlite";
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from "expo-sqlite";

import { DRIZZLE_CONFIG, type Database } from "@/db/database";

/** The part of a statement's result that Drizzle's driver reads. */
type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  "changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync"
>;

function executeAndFinalize(
  statement: SQLiteStatement,
  execute: (statement: SQLiteStatement) => QueryResult,
): QueryResult {
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle's driver prepares a statement for every query and never finalizes it, and expo-sqlite
 * frees none until the connection closes. A recording would leak native memory with every fix.
 */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const prepareSync = (source: string): object => ({
    executeSync: (params: SQLiteBindParams) =>
      executeAndFinalize(connection.prepareSync(source), (statement) =>
        statement.executeSync(params),
      ),
    executeForRawResultSync: (params: SQLiteBindParams) =>
      executeAndFinalize(connection.prepareSync(source), (statement) =>
        statement.executeForRawResultSync(params),
      ),
  });
  // The driver calls no other method of its client.
  return { prepareSync } as SQLiteDatabase;
}

export function openDatabase(): Database {
  const connection = openDatabaseSync("overwing.db");
  connection.execSync("PRAGMA journal_mode = WAL");
  return drizzle(createFinalizingClient(connection), DRIZZLE_CONFIG);
}
