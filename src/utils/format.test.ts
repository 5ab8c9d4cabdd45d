import { expect, test } from "vitest";

import { formatClockTime, formatDate, formatDistance, formatDuration } from "./format";

test.each([
  [6189.2, "km", "6,189 km"],
  [6189.2, "mi", "3,846 mi"],
  [0.42, "km", "0.4 km"],
  [0, "km", "0 km"],
])("formats %d km in %s", (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});

test.each([
  [530, "8h 50m"],
  [180, "3h"],
  [45, "45m"],
  [119.6, "2h"],
])("formats %d minutes", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ["2025-03-02", "2 Mar 2025"],
  ["1987-07", "Jul 1987"],
  ["1968", "1968"],
])("formats the date %s", (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test.each([
  ["00:05", "12:05 AM"],
  ["14:05", "2:05 PM"],
])("formats %s on a 12-hour clock", (time, expected) => {
  expect(formatClockTime(time, false)).toBe(expected);
});
