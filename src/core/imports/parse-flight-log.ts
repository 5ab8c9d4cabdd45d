import { AppError } from "@/core/app-error";
import { getDurationMin, type FlightInput } from "@/core/flights/flight";
import type { Steps } from "@/core/steps";

import { readCsvPages, type CsvRecord } from "./csv-records";
import { inferDateOrder } from "./date-cells";
import { SkippedRowError, type LogEntry, type LogFormatName, type SkipReason } from "./log-format";
import { findLogHeader, type LogHeader } from "./log-header";
import type { LogRow } from "./log-row";

export interface LoggedFlight extends FlightInput, Pick<LogEntry, "hasTimeConflict"> {
  line: number;
  depIcao: string | null;
  arrIcao: string | null;
  durationMin: number | null;
}

export interface SkippedRow {
  /** Among the non-blank rows beneath the header, from 0. */
  rowIndex: number;
  line: number;
  reason: SkipReason;
  /** The cell that caused it. */
  column: string;
  value: string;
  /** As the file has them, so that the user can recognise the row. */
  cells: { date: string; from: string; to: string };
}

export interface FlightLog {
  format: LogFormatName;
  flights: LoggedFlight[];
  skippedRows: SkippedRow[];
}

const MAX_LOG_BYTES = 20 * 1024 * 1024;
const MAX_ROW_COUNT = 20_000;
const ROWS_PER_STEP = 100;
const PLAIN_CELL_PATTERN = /^[!-~]*$/;

export function assertLogSize(byteCount: number): void {
  if (byteCount <= MAX_LOG_BYTES) return;
  throw new AppError("import_file_too_large", `byteCount=${byteCount} exceeds ${MAX_LOG_BYTES}`);
}

/** Folds full-width forms, composes accents, and reduces spaces and control characters to one space. */
function cleanCell(cell: string): string {
  if (PLAIN_CELL_PATTERN.test(cell)) return cell;
  return cell
    .replace(/[！-～]/g, (character) => character.normalize("NFKC"))
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

function* readRows(body: string, header: LogHeader): Steps<LogRow[]> {
  const { format, columnIndices, delimiter } = header;
  function getCell({ cells }: CsvRecord, column: string): string {
    return cleanCell(cells[columnIndices.get(column) ?? -1] ?? "");
  }

  const records: CsvRecord[] = [];
  const dateCells: string[] = [];
  for (const page of readCsvPages(body, { delimiter, firstLine: header.line + 1 })) {
    if (records.length + page.length > MAX_ROW_COUNT) {
      throw new AppError("import_too_many_rows", `The row count exceeds ${MAX_ROW_COUNT}`);
    }
    for (const record of page) {
      records.push(record);
      for (const column of format.dateColumns) dateCells.push(getCell(record, column));
    }
    yield;
  }
  const dateOrder = inferDateOrder(dateCells);
  return records.map((record) => ({
    line: record.line,
    dateOrder,
    getCell: (column) => getCell(record, column),
  }));
}

function toLoggedFlight(entry: LogEntry, line: number): LoggedFlight {
  return {
    ...entry,
    line,
    lookupId: null,
    depIcao: entry.departureAirport.icao,
    arrIcao: entry.arrivalAirport.icao,
    durationMin: getDurationMin(entry) ?? entry.durationMin ?? null,
  };
}

function toSkippedRow(row: LogRow, rowIndex: number, error: SkippedRowError): SkippedRow {
  const { line, getCell } = row;
  const { reason, column } = error;
  const cells = { date: getCell("Date"), from: getCell("From"), to: getCell("To") };
  return { rowIndex, line, reason, column, value: getCell(column), cells };
}

/**
 * Reads a CSV export of Flighty, myFlightradar24, OpenFlights or this app. A row that cannot be
 * read is reported in `skippedRows`; a file that cannot be read throws an `import_` error.
 */
export function* parseFlightLog(text: string): Steps<FlightLog> {
  assertLogSize(text.length);
  const source = text.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
  const header = findLogHeader(source);
  const rows = yield* readRows(source.slice(header.bodyOffset), header);

  const log: FlightLog = { format: header.format.name, flights: [], skippedRows: [] };
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / rows.length;
    try {
      log.flights.push(toLoggedFlight(header.format.readEntry(row), row.line));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      log.skippedRows.push(toSkippedRow(row, rowIndex, error));
    }
  }
  return log;
}
