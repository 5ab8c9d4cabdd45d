import { expect, test } from "vitest";

import { buildFlightyLog, parseLogText } from "@test/flight-logs";

function parseRow(row: Record<string, string>) {
  return parseLogText(buildFlightyLog(row)).flights[0];
}

test("reads a flight with airport-local times", () => {
  expect(parseRow({})).toMatchObject({
    date: "2024-03-19",
    flightNumber: "BA117",
    airline: "British Airways",
    depIcao: "EGLL",
    arrIcao: "KJFK",
    schedDep: "2024-03-19T08:20:00.000Z",
    schedArr: "2024-03-19T16:05:00.000Z",
    durationMin: 465,
    aircraftType: "Boeing 777-200 ER",
  });
});

test("takes the duration from the actual times, which can have seconds", () => {
  const flight = parseRow({
    "Gate Departure (Actual)": "2024-03-19T08:30:10",
    "Gate Arrival (Actual)": "2024-03-19T11:50",
  });
  expect(flight.durationMin).toBe(440);
});

test("uses runway times where gate times are empty", () => {
  const flight = parseRow({ "Take off (Actual)": "2024-03-19T08:45" });
  expect(flight.actualDep).toBe("2024-03-19T08:45:00.000Z");
});

test("discards the booking reference", () => {
  expect(JSON.stringify(parseLogText(buildFlightyLog({}, { To: "" })))).not.toContain("ZX9Q7K");
});

test.each(["true", "TRUE", "WAHR"])("skips a flight with Canceled=%s", (value) => {
  expect(parseLogText(buildFlightyLog({ Canceled: value }))).toMatchObject({
    flights: [],
    skippedRows: [{ reason: "cancelled" }],
  });
});

test("a diverted flight arrives at the diversion airport, in its time zone", () => {
  const flight = parseRow({
    From: "SFO",
    To: "DFW",
    "Diverted To": "PHX",
    "Gate Departure (Scheduled)": "2025-10-07T10:45",
    "Gate Departure (Actual)": "2025-10-07T10:45",
    "Gate Arrival (Scheduled)": "2025-10-07T16:20",
    "Gate Arrival (Actual)": "2025-10-07T12:50",
  });
  expect(flight).toMatchObject({
    arrIcao: "KPHX",
    plannedArrivalAirport: { iata: "DFW" },
    schedArr: "2025-10-07T21:20:00.000Z",
    actualArr: "2025-10-07T19:50:00.000Z",
    durationMin: 125,
  });
});

test("an arrival before the departure is dropped and reported", () => {
  expect(parseRow({ "Gate Arrival (Scheduled)": "2024-03-18T12:05" })).toMatchObject({
    schedArr: null,
    durationMin: null,
    hasTimeConflict: true,
  });
});

test("the departure time settles a date that a spreadsheet made ambiguous", () => {
  const flight = parseRow({ Date: "3/4/2024", "Gate Departure (Scheduled)": "2024-03-04T08:20" });
  expect(flight.date).toBe("2024-03-04");
});

test("an unknown airline keeps its code", () => {
  expect(parseRow({ Airline: "XQZ" })).toMatchObject({ flightNumber: "XQZ117", airline: "XQZ" });
});

test.each(["1400.0", "1.4E+03", '"1,400"', "1.400", "1\u00a0400"])(
  "reads the number %s",
  (text) => {
    expect(parseRow({ Flight: text }).flightNumber).toBe("BA1400");
  },
);

test.each(["BAW.", "(BAW)", "ba.", "'BAW"])(
  "ignores the punctuation of airline code %s",
  (code) => {
    expect(parseRow({ Airline: code })).toMatchObject({
      flightNumber: "BA117",
      airline: "British Airways",
    });
  },
);
