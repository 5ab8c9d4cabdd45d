import Papa from "papaparse";

export interface CsvRecord {
  /** The line on which the record starts. */
  line: number;
  cells: string[];
}

export function splitCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: "\n" }).data.at(0) ?? [];
}

/** Papa Parse takes a quote as opening a cell only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, "gm");
  return text.replace(quotedCell, "$1$2");
}

/** Reads the non-blank records of `text`, whose lines end with LF, until it has `maxCount`. */
export function readCsvRecords(
  text: string,
  options: { delimiter: string; firstLine: number; maxCount: number },
): CsvRecord[] {
  const { delimiter, firstLine, maxCount } = options;
  const source = removeSpaceBeforeQuotes(text, delimiter);
  const records: CsvRecord[] = [];
  let line = firstLine;
  let offset = 0;

  Papa.parse<string[]>(source, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      const sourceLines = source.slice(offset, meta.cursor).split("\n");
      // An unescaped quote, which OpenFlights writes, extends one cell over the rows after it.
      const rows =
        errors.length === 0
          ? [data]
          : sourceLines.map((sourceLine) => splitCsvLine(sourceLine, delimiter));
      rows.forEach((cells, index) => {
        if (cells.some((cell) => cell.trim() !== "")) records.push({ line: line + index, cells });
      });
      line += sourceLines.length - 1;
      offset = meta.cursor;
      if (records.length >= maxCount) parser.abort();
    },
  });
  return records;
}
