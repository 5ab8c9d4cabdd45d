import { expect, test } from "vitest";

import { buildOpenFlightsLog, parseLogText } from "@test/flight-logs";

function parseRow(row: Record<string, string>) {
  return parseLogText(buildOpenFlightsLog(row)).flights[0];
}

test("the arrival is the departure plus the duration", () => {
  expect(parseRow({ date: "1999-08-01 7:30", duration: "01:05" })).toMatchObject({
    flightNumber: "AY631",
    airline: "Finnair",
    aircraftType: "Douglas DC-9",
    schedDep: "1999-08-01T04:30:00.000Z",
    schedArr: "1999-08-01T05:35:00.000Z",
  });
});

test("a duration without a departure time gives no times", () => {
  expect(parseRow({ duration: "01:05" })).toMatchObject({ schedDep: null, durationMin: 65 });
});

test.each(["1968", "1987-07"])("the partial date %s gets no day or time", (date) => {
  expect(parseRow({ date })).toMatchObject({ date, schedDep: null, durationMin: null });
});

test.each([
  ["IST", "2015-06-01", "LTBA"],
  ["IST", "2022-06-01", "LTFM"],
  ["KIV", "2019-06-01", "LUKK"],
  ["TSE", "2018-06-01", "UACC"],
  ["EDDF", "2018-06-01", "EDDF"],
])("%s on %s is %s", (from, date, expected) => {
  expect(parseRow({ from, date }).depIcao).toBe(expected);
});

test.each(['A "smooth" flight', 'They said "welcome"', 'Legroom of 31"'])(
  "the unescaped note %s loses no row",
  (note) => {
    const log = parseLogText(buildOpenFlightsLog({ note }, { to: "OSL" }, { to: "CPH" }));
    expect(log.flights.map((flight) => flight.arrIcao)).toEqual(["ESSA", "ENGM", "EKCH"]);
  },
);

test("line numbers count the lines of a multi-line note", () => {
  const log = parseLogText(buildOpenFlightsLog({ note: "one\ntwo" }, { to: "" }));
  expect(log.skippedRows).toMatchObject([{ line: 4, column: "To" }]);
});
