import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";

import { AppError } from "@/core/app-error";
import {
  buildFlightradarLog,
  buildFlightyLog,
  buildOpenFlightsLog,
  parseLogText,
} from "@test/flight-logs";

const CLEAN_LOGS = {
  Flighty: buildFlightyLog({}, { Flight: "178" }),
  myFlightradar24: buildFlightradarLog({}, { date: "2024-02-19" }),
  OpenFlights: buildOpenFlightsLog({ date: "1999-08-01 07:30", duration: "01:05" }, {}),
};

function rewriteRows(text: string, rewrite: (row: string[]) => string[], config = {}) {
  const rows = Papa.parse<string[]>(text, { delimiter: ",", skipEmptyLines: true }).data;
  return Papa.unparse(rows.map(rewrite), config);
}

const VARIANTS: Record<string, (text: string) => string> = {
  "CR line endings": (text) => text.replace(/\r?\n/g, "\r"),
  "mixed line endings": (text) => text.replace(/\r?\n/g, "\n").replace(/\n(?=\d)/, "\r\n"),
  semicolons: (text) => rewriteRows(text, (row) => row, { delimiter: ";" }),
  tabs: (text) => rewriteRows(text, (row) => row, { delimiter: "\t" }),
  "a title above the header": (text) => `My flights, all of them\n\n${text.trim()}`,
  "blank rows": (text) => text.replace(/\n(?=\d)/g, "\n,,,\n  \n"),
  "a header in capitals": (text) => text.replace(/Date.*/, (header) => header.toUpperCase()),
  "codes in lower case": (text) => text.replace(/LHR|EGLL|HEL|BAW/g, (code) => code.toLowerCase()),
  "padded cells": (text) => rewriteRows(text, (row) => row.map((cell) => ` ${cell} `)),
  "a space before each quoted cell": (text) =>
    rewriteRows(text, (row) => row, { quotes: true }).replaceAll('","', '", "'),
  "unpadded hours": (text) => text.replace(/([,T ])0(\d:)/g, "$1$2"),
  "reversed columns": (text) => rewriteRows(text, (row) => row.reverse()),
  "an extra column": (text) => rewriteRows(text, (row) => ["Extra", ...row]),
};

function parseFlights(text: string) {
  const { flights, skippedRows } = parseLogText(text);
  return { flights: flights.map(({ line, ...flight }) => flight), skippedRows };
}

function parseDates(...dates: string[]) {
  const log = parseLogText(buildOpenFlightsLog(...dates.map((date) => ({ date }))));
  return log.flights.map((flight) => flight.date);
}

function expectError(text: string, error: Partial<AppError>) {
  expect(() => parseLogText(text)).toThrow(expect.objectContaining(error));
}

describe.each(Object.entries(CLEAN_LOGS))("%s", (format, cleanLog) => {
  test("is detected by its header", () => {
    expect(parseLogText(cleanLog)).toMatchObject({ format, flights: [{}, {}], skippedRows: [] });
  });

  test.each(Object.entries(VARIANTS))("gives the same flights with %s", (_name, rewrite) => {
    expect(parseFlights(rewrite(cleanLog))).toEqual(parseFlights(cleanLog));
  });

  test("gives a result or a coded error when damaged", () => {
    const insertions = fc.oneof(fc.string(), fc.constantFrom('"', "\n", "99", "-", "Z", "+15:00"));
    fc.assert(
      fc.property(fc.nat(cleanLog.length), fc.nat(5), insertions, (offset, length, insertion) => {
        const text = cleanLog.slice(0, offset) + insertion + cleanLog.slice(offset + length);
        try {
          expect(parseLogText(text).format).toBeDefined();
        } catch (error) {
          expect((error as AppError).code).toMatch(/^import_/);
        }
      }),
      { numRuns: 1000 },
    );
  });
});

test.each(["2024/1/31", "31.01.2024", "31/01/2024", "1/31/2024", "1/31/24", "31-Jan-24", "45322"])(
  "reads the date %s",
  (date) => expect(parseDates(date)).toEqual(["2024-01-31"]),
);

test("one unambiguous date settles the order of the others", () => {
  expect(parseDates("03/04/2024", "25/04/2024")).toEqual(["2024-04-03", "2024-04-25"]);
});

test("an ambiguous date is refused with its line and value", () => {
  expectError(buildOpenFlightsLog({}, { date: "03/04/2024" }), {
    code: "import_ambiguous_date",
    details: { line: 3, value: "03/04/2024" },
  });
});

test("a file that mixes both orders does not settle an ambiguous date", () => {
  const dates = ["25/04/2024", "04/25/2024", "03/04/2024"].map((date) => ({ date }));
  expectError(buildOpenFlightsLog(...dates), { code: "import_ambiguous_date" });
});

test.each(["2023-02-30", "2023-13", "0000", "soon", ""])("skips the date '%s'", (date) => {
  const { skippedRows } = parseLogText(buildOpenFlightsLog({ date }));
  expect(skippedRows).toMatchObject([{ reason: "invalid_date", value: date }]);
});

test("skips a row whose time cannot be read", () => {
  const { skippedRows } = parseLogText(buildFlightradarLog({ departs: "25:00" }));
  expect(skippedRows).toMatchObject([{ reason: "invalid_value", column: "Dep time" }]);
});

test.each(["1999-08-01 7:30 PM", "36373.8125"])("reads the time in %s", (date) => {
  const { flights } = parseLogText(buildOpenFlightsLog({ date }));
  expect(flights[0].schedDep).toBe("1999-08-01T16:30:00.000Z");
});

test.each(["", "Name,Age\nAda,36\n", '{"flights":[]}'])("refuses the unknown text '%s'", (text) => {
  expectError(text, { code: "import_unknown_format" });
});

test("names a missing column", () => {
  expectError(CLEAN_LOGS.Flighty.replace(",To,", ",Destination,"), {
    code: "import_missing_column",
    details: { column: "To" },
  });
});

test("accepts 20,000 rows", () => {
  const log = parseLogText(buildOpenFlightsLog() + "1999,HEL,ARN\n".repeat(20_000));
  expect(log.flights).toHaveLength(20_000);
});

test("refuses 20,001 rows", () => {
  expectError(buildOpenFlightsLog() + "1999,HEL,ARN\n".repeat(20_001), {
    code: "import_too_many_rows",
  });
});

test("every row of a long file with multi-line notes keeps its line number", () => {
  const rows = Array.from({ length: 1200 }, () => ({ note: "one\ntwo\nthree" }));
  const { flights } = parseLogText(buildOpenFlightsLog(...rows));
  expect(flights.map(({ line }) => line)).toEqual(rows.map((_, index) => 2 + 3 * index));
});

test("a date at the end of a long file settles the order of the first", () => {
  const dates = [...Array.from({ length: 1500 }, () => "03/04/2024"), "25/04/2024"];
  expect(parseDates(...dates)[0]).toBe("2024-04-03");
});
