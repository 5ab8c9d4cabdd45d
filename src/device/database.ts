import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseSync } from "expo-sqlite";

import { DRIZZLE_CONFIG, type Database } from "@/db/database";

export function openDatabase(): Database {
  const connection = openDatabaseSync("overwing.db");
  connection.execSync("PRAGMA journal_mode = WAL");
  return drizzle(connection, DRIZZLE_CONFIG);
}
