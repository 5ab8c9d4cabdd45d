import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "@/db/database";

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Encodes whole `rows` for `insertJsonRows`, each as an array in the order of the columns. */
export function encodeJsonRows(table: SQLiteTable, rows: readonly object[]): Uint8Array {
  const keys = Object.keys(getTableColumns(table));
  return encodeJson(rows.map((row) => keys.map((key) => row[key as keyof object])));
}

/**
 * Inserts the result of `encodeJsonRows` and keeps every row that already exists. SQLite does the
 * parsing, which is several times faster than binding each value from JavaScript.
 */
export function insertJsonRows(database: Database, table: SQLiteTable, json: Uint8Array): void {
  const keys = Object.keys(getTableColumns(table));
  const columnNames = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const values = keys.map((_, index) => sql`json_extract(cells, ${`$[${index}]`})`);
  // MATERIALIZED parses a row once for all columns. Without WHERE, ON would be read as a join's.
  database.run(sql`
    WITH parsed(cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(CAST(${json} AS TEXT)))
    INSERT INTO ${table} (${sql.join(columnNames, sql`, `)})
    SELECT ${sql.join(values, sql`, `)} FROM parsed WHERE true ON CONFLICT DO NOTHING`);
}
