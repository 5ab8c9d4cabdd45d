import { expect, test } from "vitest";

import { findSeaAt } from "./seas";

test.each([
  [58, -55, "Labrador Sea"],
  [-20, 80, "Indian Ocean"],
  [42.5, 16, "Adriatic Sea"],
  [30, 180, "North Pacific Ocean"],
  [30, -180, "North Pacific Ocean"],
  [90, 0, "Arctic Ocean"],
])("finds the sea at %d, %d: %s", (lat, lon, expected) => {
  expect(findSeaAt({ lat, lon })?.name).toBe(expected);
});

test.each([
  [50, 8.5],
  [-90, 0],
])("returns null over land at %d, %d", (lat, lon) => {
  expect(findSeaAt({ lat, lon })).toBeNull();
});

test("returns one object for a sea on both sides of the antimeridian", () => {
  expect(findSeaAt({ lat: 58, lon: 178 })).toBe(findSeaAt({ lat: 58, lon: -178 }));
});

test("gives the area of a sea", () => {
  const blackSeaAreaKm2 = 436_000;
  expect(findSeaAt({ lat: 43, lon: 34 })!.areaKm2 / blackSeaAreaKm2).toBeCloseTo(1, 1);
});
