import { expect, test } from "vitest";

import airlines from "@assets/airlines.json";

import { findAirline } from "./find-airline";

test.each(["LH", "DLH", " lh "])("finds Lufthansa by %j", (code) => {
  expect(findAirline(code)).toEqual({ iata: "LH", icao: "DLH", name: "Lufthansa" });
});

test("returns null for an unknown designator", () => {
  expect(findAirline("ZZZ")).toBeNull();
});

test("no two airlines share a designator", () => {
  const codes = airlines.flatMap((airline) => [airline.iata, airline.icao]);
  expect(new Set(codes).size).toBe(codes.length);
});
