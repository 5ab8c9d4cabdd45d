import { expect, test } from "vitest";

import { formatDurationAndDistance } from "./flight-text";

test.each([
  [530, 6189, "8h 50m · 6,189 km"],
  [null, 6189, "6,189 km"],
  [30, 0, "30m"],
  [null, 0, "Distance unknown"],
])("formats durationMin=%s and distanceKm=%d", (durationMin, distanceKm, expected) => {
  expect(formatDurationAndDistance(durationMin, distanceKm, "km")).toBe(expected);
});
