import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "@/db/database";

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/**
 * Inserts `json`, an array of whole rows as UTF-8, and keeps every row that already exists. SQLite
 * does the parsing, which is several times faster than binding each value from JavaScript.
 */
export function insertJsonRows(database: Database, table: SQLiteTable, json: Uint8Array): void {
  const keys = Object.keys(getTableColumns(table));
  const columnNames = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const values = keys.map((key) => sql`value ->> ${key}`);
  // Without a WHERE clause, SQLite would parse ON as part of a join.
  database.run(sql`
    INSERT INTO ${table} (${sql.join(columnNames, sql`, `)})
    SELECT ${sql.join(values, sql`, `)} FROM json_each(CAST(${json} AS TEXT))
    WHERE true ON CONFLICT DO NOTHING`);
}
