/** Which comes first in a date such as 01/02/2024. Null when the file does not show it. */
export type DateOrder = "dayFirst" | "monthFirst" | null;

export interface LogRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  dateOrder: DateOrder;
  /** The cell's text on one line, without padding. Empty if the row or the file lacks it. */
  getCell(column: string): string;
}
