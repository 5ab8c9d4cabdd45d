import { count, getTableColumns, gt, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "@/db/database";
import { attributions } from "@/db/schema/attributions";
import { filmFlights, films, photos } from "@/db/schema/films";
import { airports, flightRoutes, flights } from "@/db/schema/flights";
import { recordings, routePoints } from "@/db/schema/recordings";
import { settings } from "@/db/schema/settings";

import { decodeRows } from "./decode-rows";

/** The tables that an archive holds, each after those that it references. */
export const ARCHIVED_TABLES = {
  settings,
  attributions,
  airports,
  flights,
  flightRoutes,
  recordings,
  routePoints,
  photos,
  films,
  filmFlights,
};

export type TableName = keyof typeof ARCHIVED_TABLES;
export type TableRow<Name extends TableName> = (typeof ARCHIVED_TABLES)[Name]["$inferSelect"];

export const TABLE_NAMES = Object.keys(ARCHIVED_TABLES) as TableName[];

/** By property name. */
export function getArchivedColumns(name: TableName): [string, SQLiteColumn][] {
  const table: SQLiteTable = ARCHIVED_TABLES[name];
  return Object.entries(getTableColumns(table));
}

export function countRows(database: Database, name: TableName): number {
  return database.select({ value: count() }).from(ARCHIVED_TABLES[name]).all()[0].value;
}

export function selectIds(
  database: Database,
  name: "recordings" | "photos" | "films",
): Set<string> {
  const table = ARCHIVED_TABLES[name];
  const rows = database.select({ id: table.id }).from(table).all();
  return new Set(rows.map((row) => row.id));
}

/** Reads a table in the order of insertion, `pageSize` rows at a time. */
export function* selectPages<Name extends TableName>(
  database: Database,
  name: Name,
  pageSize: number,
): Generator<TableRow<Name>[]> {
  const table: SQLiteTable = ARCHIVED_TABLES[name];
  const rowId = sql<number>`rowid`;
  const columns = getTableColumns(table);
  const rowIdIndex = Object.keys(columns).length;
  let lastRowId = 0;
  for (;;) {
    const query = database
      .select({ ...columns, rowId })
      .from(table)
      .where(gt(rowId, lastRowId));
    const valueRows = query.orderBy(rowId).limit(pageSize).values();
    if (valueRows.length === 0) return;
    lastRowId = valueRows[valueRows.length - 1][rowIdIndex];
    yield decodeRows(columns, valueRows) as TableRow<Name>[];
  }
}

export function isConstraintError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.message.includes("constraint failed") || isConstraintError(error.cause);
}
