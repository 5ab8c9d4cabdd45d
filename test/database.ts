import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

import { DRIZZLE_CONFIG } from "@/db/database";
import { migrateDatabase } from "@/db/migrate";

/** An empty, migrated SQLite database in memory. */
export async function createTestDatabase() {
  // Jest's environment loads sql.js, because its sandbox cannot.
  const sqlJs = globalThis.sqlJs ?? (await initSqlJs());
  const database = drizzle(new sqlJs.Database(), DRIZZLE_CONFIG);
  await migrateDatabase(database);
  return database;
}
