import { expect, test } from "vitest";

import { getMapRegion } from "./map-region";

test("centres a Pacific crossing on the Pacific", () => {
  const region = getMapRegion([
    { lat: 34, lon: -118 },
    { lat: -34, lon: 151 },
  ]);
  expect(region.longitude).toBeCloseTo(-163.5);
  expect(region.longitudeDelta).toBeLessThan(180);
});

test("includes the northward bend of a great circle", () => {
  const region = getMapRegion([
    { lat: 50, lon: 8 },
    { lat: 49, lon: -123 },
  ]);
  expect(region.latitude + region.latitudeDelta / 2).toBeGreaterThan(70);
});
