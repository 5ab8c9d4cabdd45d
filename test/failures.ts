import { sql } from "drizzle-orm";

import type { Database } from "@/db/database";

/** Makes every later `statement` on `table` fail, as a full disk would. */
export function failWrites(
  database: Database,
  statement: "INSERT" | "UPDATE" | "DELETE",
  table: string,
) {
  database.run(
    sql.raw(`CREATE TEMP TRIGGER fail_${statement}_${table} BEFORE ${statement} ON ${table}
      BEGIN SELECT RAISE(ABORT, 'injected failure'); END`),
  );
}

/** The rows of every app table, by table name. */
export function dumpTables(database: Database) {
  const tables = database.all<{ name: string }>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB '__*'`,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.all(sql`SELECT * FROM ${sql.identifier(name)}`)]),
  );
}
