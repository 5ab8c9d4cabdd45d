import type { FlightInput } from "@/core/flights/flight";

import type { LogRow } from "./log-row";

export type LogFormatName = "Flighty" | "myFlightradar24" | "OpenFlights" | "Overwing";

export interface LogEntry extends Omit<FlightInput, "lookupId"> {
  /** The row's times contradict each other or its stated duration. */
  hasTimeConflict: boolean;
}

export interface LogFormat {
  name: LogFormatName;
  /** The columns that identify the format, and the only ones read. Booking references are not. */
  columns: readonly string[];
  /** The columns whose dates together show whether the day or the month comes first. */
  dateColumns: readonly string[];
  /** Throws `SkippedRowError`. */
  readEntry(row: LogRow): LogEntry;
}

export type SkipReason = "cancelled" | "invalid_date" | "invalid_value" | "unknown_airport";

/** Leaves one row out. The rest of the file still imports. */
export class SkippedRowError extends Error {
  readonly reason: SkipReason;
  readonly column: string;

  constructor(reason: SkipReason, column: string) {
    super(`Row skipped with reason=${reason} in column=${column}`);
    this.reason = reason;
    this.column = column;
  }
}
