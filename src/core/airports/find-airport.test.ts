import { describe, expect, test } from "vitest";

import {
  findAirportByCode,
  findAirportByCodes,
  findAirportById,
  isAirportClosed,
} from "./find-airport";

describe("findAirportByCode", () => {
  test.each(["FRA", "EDDF", " fra "])("finds Frankfurt by %j", (code) => {
    expect(findAirportByCode(code)).toMatchObject({
      iata: "FRA",
      icao: "EDDF",
      city: "Frankfurt",
      country: "DE",
      tz: "Europe/Berlin",
    });
  });

  test.each(["", "ZZZZ", "__proto__"])("returns null for %j", (code) => {
    expect(findAirportByCode(code)).toBeNull();
  });

  test.each([
    ["KIV", "LUKK"],
    ["TSE", "UACC"],
    ["SPIM", "SPJC"],
  ])("resolves the former code %s to %s", (code, expected) => {
    expect(findAirportByCode(code, "2018-06-01")?.icao).toBe(expected);
  });

  test.each([
    ["2015-06-01", "LTBA"],
    ["2019-04-05", "LTBA"],
    ["2019-04-06", "LTFM"],
    ["2015", "LTBA"],
    ["2019", "LTFM"],
    ["2019-03", "LTBA"],
    ["2019-04", "LTFM"],
    [undefined, "LTFM"],
  ])("resolves IST on %s to %s", (date, expected) => {
    expect(findAirportByCode("IST", date)?.icao).toBe(expected);
  });

  test.each([
    ["2017-05-09", "SXF"],
    [undefined, "BER"],
  ])("resolves the reused code EDDB on %s to %s", (date, expected) => {
    expect(findAirportByCode("EDDB", date)?.iata).toBe(expected);
  });

  test("prefers an open airport to a closed one with the same code", () => {
    expect(findAirportByCode("HKG")?.name).toBe("Hong Kong International Airport");
  });
});

describe("findAirportByCodes", () => {
  test.each([
    ["TXL", "EDDT", "2018-09-04", "TXL"],
    ["SXF", "EDDB", "2017-05-09", "SXF"],
    ["SXF", "EDDB", undefined, "SXF"],
    ["BER", "EDDB", "2022-01-01", "BER"],
    ["IST", "LTBA", undefined, "ISL"],
    ["IST", "LTFM", "2015-06-01", "ISL"],
    ["FRA", null, undefined, "FRA"],
    ["FRA", "ZZZZ", undefined, "FRA"],
    [null, "EDDF", undefined, "FRA"],
  ])("resolves %s/%s on %s to %s", (iata, icao, date, expected) => {
    expect(findAirportByCodes({ iata, icao }, date)?.iata).toBe(expected);
  });

  test("returns null without codes", () => {
    expect(findAirportByCodes({ iata: null, icao: null })).toBeNull();
  });
});

test("findAirportById tells apart airports that share a code", () => {
  const kaiTak = findAirportByCode("HKG", "1995")!;
  expect(findAirportById(kaiTak.id)?.name).toBe("Kai Tak Airport");
});

test.each([
  ["TXL", true],
  ["THF", true],
  ["BER", false],
])("isAirportClosed of %s is %s", (code, expected) => {
  expect(isAirportClosed(findAirportByCode(code)!)).toBe(expected);
});
