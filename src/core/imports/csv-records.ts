import Papa from "papaparse";

export interface CsvRecord {
  /** The line on which the record starts. */
  line: number;
  cells: string[];
}

const LINES_PER_PAGE = 1000;

export function splitCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: "\n" }).data.at(0) ?? [];
}

/** Papa Parse takes a quote as opening a cell only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, "gm");
  return text.replace(quotedCell, "$1$2");
}

/** Yields the non-blank records of `text`, whose lines end with LF, a page at a time. */
export function* readCsvPages(
  text: string,
  { delimiter, firstLine }: { delimiter: string; firstLine: number },
): Generator<CsvRecord[]> {
  let remainingText = removeSpaceBeforeQuotes(text, delimiter);
  let line = firstLine;

  function readPage(): CsvRecord[] {
    const records: CsvRecord[] = [];
    const lineLimit = line + LINES_PER_PAGE;
    let offset = 0;
    Papa.parse<string[]>(remainingText, {
      delimiter,
      newline: "\n",
      // The fast mode would split all the remaining text for every page.
      fastMode: false,
      step({ data, errors, meta }, parser) {
        const sourceLines = remainingText.slice(offset, meta.cursor).split("\n");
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
        if (line >= lineLimit) parser.abort();
      },
    });
    remainingText = line >= lineLimit ? remainingText.slice(offset) : "";
    return records;
  }

  while (remainingText !== "") yield readPage();
}
