// 500 rows of up to 65 columns stay below SQLite's limit of 32,766 parameters per statement.
const ROWS_PER_STATEMENT = 500;

/** Splits `rows` into groups that each fit one INSERT statement. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}
