import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Database } from "./database";
import migrations from "./migrations/migrations";

/** Applies pending migrations and turns foreign keys on. Safe to call repeatedly. */
export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled afterwards: a migration that rebuilds a table would otherwise cascade its DROP TABLE.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
