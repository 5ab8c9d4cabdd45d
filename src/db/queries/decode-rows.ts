import type { InferColumnsDataTypes } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/**
 * Turns the `values()` of a query that selects `columns` into rows. For long results: when
 * interpreted, `all()` spends most of its time on finding out the class of each value's column.
 */
export function decodeRows<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
  valueRows: readonly unknown[][],
): InferColumnsDataTypes<Columns>[] {
  const keys = Object.keys(columns);
  const columnList = Object.values(columns);
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < keys.length; index++) {
      const value = values[index];
      row[keys[index]] = value === null ? null : columnList[index].mapFromDriverValue(value);
    }
    return row as InferColumnsDataTypes<Columns>;
  });
}
