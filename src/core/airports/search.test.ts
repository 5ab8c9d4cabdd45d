import { expect, test } from "vitest";

import { searchAirports } from "./search";

function searchCodes(query: string) {
  return searchAirports(query).map((airport) => airport.iata);
}

test.each([
  ["malmo", "MMX"],
  ["dusseldorf", "DUS"],
  ["krakow", "KRK"],
  ["lodz", "LCJ"],
  ["tromso", "TOS"],
  ["Zürich", "ZRH"],
])("ignores accents: %s finds %s", (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test.each(["O'Hare", "ohare", "o hare"])("ignores punctuation in %j", (query) => {
  expect(searchCodes(query)[0]).toBe("ORD");
});

test.each([
  ["fra", "FRA"],
  ["EDDF", "FRA"],
  ["san", "SAN"],
  ["KIV", "RMO"],
])("ranks the exact code %s first", (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test("ranks a city's larger airports first", () => {
  expect(searchCodes("lond").slice(0, 3)).toEqual(["LHR", "LGW", "STN"]);
});

test("ranks an exact city above a larger airport that matches a prefix", () => {
  expect(searchCodes("bern")[0]).toBe("BRN");
});

test("finds every main airport that serves a city", () => {
  expect(searchCodes("new york").slice(0, 3)).toEqual(["JFK", "EWR", "LGA"]);
});

test("matches words in any order", () => {
  expect(searchCodes("gatwick london")).toEqual(["LGW"]);
});

test.each([
  ["München", "MUC"],
  ["bali", "DPS"],
  ["saint louis", "STL"],
])("matches the alternative name %s", (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test("finds a closed airport", () => {
  expect(searchCodes("tegel")[0]).toBe("TXL");
});

test("returns at most 30 airports", () => {
  expect(searchAirports("a")).toHaveLength(30);
});

test.each(["", " | ", "qqqqqq", "constructor"])("returns nothing for %j", (query) => {
  expect(searchAirports(query)).toEqual([]);
});
