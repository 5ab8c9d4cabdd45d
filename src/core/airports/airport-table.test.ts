import { IANAZone } from "luxon";
import { expect, test } from "vitest";

import { loadAirportTable, toAirport } from "./airport-table";
import { findAirportByCode } from "./find-airport";

const airports = loadAirportTable().rows.map(toAirport);

test("every airport has a valid time zone", () => {
  const timeZones = [...new Set(airports.map((airport) => airport.tz))];
  expect(timeZones.filter((timeZone) => !IANAZone.isValidZone(timeZone))).toEqual([]);
});

test("every airport has a unique id", () => {
  expect(new Set(airports.map((airport) => airport.id)).size).toBe(airports.length);
});

test("every airport has well-formed codes", () => {
  const malformed = airports.filter(
    ({ iata, icao }) => !/^([A-Z]{3}\/([A-Z]{4})?|\/[A-Z]{4})$/.test(`${iata ?? ""}/${icao ?? ""}`),
  );
  expect(malformed).toEqual([]);
});

test("every airport has a name, a city and a country", () => {
  expect(airports.filter(({ name, city, country }) => !name || !city || !country)).toEqual([]);
});

test.each([
  ["OOL", "Australia/Brisbane"],
  ["URC", "Asia/Shanghai"],
  ["AMS", "Europe/Amsterdam"],
])("%s keeps the time of %s", (code, expected) => {
  expect(findAirportByCode(code)?.tz).toBe(expected);
});

test.each([
  ["JFK", "New York"],
  ["MXP", "Milan"],
  ["NRT", "Tokyo"],
  ["DAD", "Da Nang"],
])("%s serves %s", (code, expected) => {
  expect(findAirportByCode(code)?.city).toBe(expected);
});
