import { expect, test } from "vitest";

import { formatAircraftType } from "./aircraft-type-name";

test("expands an ICAO code in any case", () => {
  expect(formatAircraftType(" b789")).toBe("Boeing 787-9");
});

test.each(["ZZZZ", "Airbus A321neo"])("returns %s as given", (typeText) => {
  expect(formatAircraftType(typeText)).toBe(typeText);
});
