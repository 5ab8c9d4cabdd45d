import { expect, test } from "vitest";

import { getSunDirection } from "./sun";
import { toGeoPoint } from "./vector";

const getSubsolarPoint = (instant: string) => toGeoPoint(getSunDirection(Date.parse(instant)));

test.each([
  ["2025-03-20T09:01Z", 0],
  ["2025-06-21T02:42Z", 23.44],
  ["2025-12-21T15:03Z", -23.44],
])("at %s the sun is above latitude %d", (instant, expectedLat) => {
  expect(getSubsolarPoint(instant).lat).toBeCloseTo(expectedLat, 1);
});

test("on 3 November the sun crosses Greenwich 16.4 minutes before noon", () => {
  expect(getSubsolarPoint("2025-11-03T11:43:34Z").lon).toBeCloseTo(0, 1);
});

test("the sun moves 90 degrees west in six hours", () => {
  expect(getSubsolarPoint("2025-11-03T17:43:34Z").lon).toBeCloseTo(-90, 1);
});
