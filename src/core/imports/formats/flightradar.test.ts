import { expect, test } from "vitest";

import { buildFlightradarLog, parseLogText } from "@test/flight-logs";

function parseRow(row: Record<string, string>) {
  return parseLogText(buildFlightradarLog(row)).flights[0];
}

test("reads a flight", () => {
  expect(parseRow({})).toMatchObject({
    date: "2024-02-06",
    flightNumber: "KL1002",
    airline: "KLM",
    aircraftType: "Boeing 737-800",
    schedDep: "2024-02-06T08:40:00.000Z",
    durationMin: 80,
    hasTimeConflict: false,
  });
});

test("reports a row with an unknown airport and imports the others", () => {
  const log = parseLogText(buildFlightradarLog({}, { from: "Unknown field" }));
  expect(log.flights.map((flight) => flight.durationMin)).toEqual([80]);
  expect(log.skippedRows).toMatchObject([
    { rowIndex: 1, line: 4, reason: "unknown_airport", value: "Unknown field" },
  ]);
});

test("empty airline and aircraft cells give no names", () => {
  expect(parseRow({ airline: " (/)", aircraft: " ()" })).toMatchObject({
    airline: null,
    aircraftType: null,
  });
});

test.each([
  ["1002", "KL1002"],
  ["kl\u00a00836", "KL836"],
  ["SU-764", "SU764"],
  ["Charter", "Charter"],
])("flight number %s becomes %s", (number, expected) => {
  expect(parseRow({ number }).flightNumber).toBe(expected);
});

test("the duration selects an arrival two days later", () => {
  const times = { departs: "22:30:00", arrives: "08:30:00", duration: "15:00:00" };
  const flight = parseRow({ date: "2025-02-10", from: "LAX", to: "SYD", ...times });
  expect(flight.schedArr).toBe("2025-02-11T21:30:00.000Z");
});

test("the duration selects the second occurrence of a repeated time", () => {
  const times = { departs: "01:30:00", arrives: "06:30:00", duration: "03:00:00" };
  const flight = parseRow({ date: "2024-11-03", from: "LAX", to: "DFW", ...times });
  expect(flight.schedDep).toBe("2024-11-03T09:30:00.000Z");
});

test("a duration that contradicts the times is reported", () => {
  expect(parseRow({ duration: "02:20:00" })).toMatchObject({
    durationMin: 80,
    hasTimeConflict: true,
  });
});

test("00:00:00 at both ends means no times", () => {
  expect(parseRow({ departs: "00:00:00", arrives: "00:00:00" })).toMatchObject({
    schedDep: null,
    schedArr: null,
    durationMin: 80,
  });
});

test("00:00:00 is midnight when the duration confirms it", () => {
  const flight = parseRow({ departs: "21:40:00", arrives: "00:00:00" });
  expect(flight.schedArr).toBe("2024-02-06T23:00:00.000Z");
});

test("00:00:00 is unknown when the duration does not confirm it", () => {
  expect(parseRow({ arrives: "00:00:00" })).toMatchObject({ schedArr: null, durationMin: 80 });
});

test("a closed airport imports", () => {
  const times = { departs: "09:25:00", arrives: "12:05:00", duration: "01:40:00" };
  const row = { date: "2018-09-04", from: "Berlin / Tegel (TXL/EDDT)", to: "RIX", ...times };
  expect(parseRow(row)).toMatchObject({
    departureAirport: { iata: "TXL" },
    schedDep: "2018-09-04T07:25:00.000Z",
    durationMin: 100,
  });
});

test("SXF stays SXF although BER has its ICAO code", () => {
  const flight = parseRow({ date: "2017-05-09", from: "Berlin / Schonefeld (SXF/EDDB)" });
  expect(flight.departureAirport.iata).toBe("SXF");
});
