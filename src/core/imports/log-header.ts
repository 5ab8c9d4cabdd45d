import { AppError } from "@/core/app-error";

import { splitCsvLine } from "./csv-records";
import { FLIGHTRADAR_FORMAT } from "./formats/flightradar";
import { FLIGHTY_FORMAT } from "./formats/flighty";
import { OPENFLIGHTS_FORMAT } from "./formats/openflights";
import { OVERWING_FORMAT } from "./formats/overwing";
import type { LogFormat } from "./log-format";

export interface LogHeader {
  format: LogFormat;
  delimiter: string;
  /** From 1. */
  line: number;
  /** The offset in the text at which the rows start. */
  bodyOffset: number;
  /** By the format's own spelling of each column that the file has. */
  columnIndices: Map<string, number>;
}

// On a tie the first wins: a header with only the shared columns is valid OpenFlights.
const FORMATS = [OPENFLIGHTS_FORMAT, FLIGHTRADAR_FORMAT, FLIGHTY_FORMAT, OVERWING_FORMAT];
const DELIMITERS = [",", ";", "\t"];
const REQUIRED_COLUMNS = ["Date", "From", "To"];
const MIN_MATCHED_COLUMN_COUNT = 4;
const HEADER_SEARCH_LENGTH = 10_000;

function foldColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, "");
}

function matchColumns(format: LogFormat, foldedNames: string[]): Map<string, number> {
  const entries = format.columns.map(
    (column) => [column, foldedNames.indexOf(foldColumnName(column))] as const,
  );
  return new Map(entries.filter(([, index]) => index >= 0));
}

function matchHeaderLine(lineText: string): Omit<LogHeader, "line" | "bodyOffset"> | undefined {
  return DELIMITERS.filter((delimiter) => lineText.includes(delimiter))
    .flatMap((delimiter) => {
      const foldedNames = splitCsvLine(lineText, delimiter).map(foldColumnName);
      return FORMATS.map((format) => ({
        format,
        delimiter,
        columnIndices: matchColumns(format, foldedNames),
      }));
    })
    .filter(({ columnIndices }) => columnIndices.size >= MIN_MATCHED_COLUMN_COUNT)
    .sort((a, b) => b.columnIndices.size - a.columnIndices.size)
    .at(0);
}

/** Finds the header of `text`, whose lines end with LF, beneath any title or blank lines. */
export function findLogHeader(text: string): LogHeader {
  let bodyOffset = 0;
  for (const [index, lineText] of text.slice(0, HEADER_SEARCH_LENGTH).split("\n").entries()) {
    bodyOffset += lineText.length + 1;
    const match = matchHeaderLine(lineText);
    if (!match) continue;
    const column = REQUIRED_COLUMNS.find((name) => !match.columnIndices.has(name));
    if (column) {
      throw new AppError("import_missing_column", `The header lacks column=${column}`, {
        details: { column },
      });
    }
    return { ...match, line: index + 1, bodyOffset };
  }
  throw new AppError("import_unknown_format", "No line matches the header of a known flight log");
}
