import { readFileSync } from "node:fs";

import fc from "fast-check";
import { expect, test } from "vitest";

import { describePosition } from "./describe-position";

test.each([
  [58, -55, "sea", "the Labrador Sea"],
  [60, -86, "sea", "Hudson Bay"],
  [64.1, -21.9, "city", "Reykjavík"],
  [72, -40, "region", "Greenland"],
  [23, 0, "region", "the Sahara"],
  [47.7, -87.5, "region", "Lake Superior"],
  [90, 0, "sea", "the Arctic Ocean"],
  [-90, 0, "region", "Antarctica"],
  [30, 180, "sea", "the North Pacific Ocean"],
])("names %d, %d as the %s %s", (lat, lon, kind, name) => {
  expect(describePosition({ lat, lon })).toEqual({ kind, name });
});

test("names every position on Earth", () => {
  const points = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(points, (point) => describePosition(point).name.length > 0),
    { seed: 1, numRuns: 5000 },
  );
});

test("the server has the same position names as the app", () => {
  const serverCopy = readFileSync("server/data/position-names.json");
  expect(serverCopy.equals(readFileSync("assets/geodata/position-names.json"))).toBe(true);
});
