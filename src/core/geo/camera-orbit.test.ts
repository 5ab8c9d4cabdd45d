import fc from "fast-check";
import { expect, test } from "vitest";

import { createProjection, projectPoint } from "./camera";
import { getFittingOrbit, getOrbitCamera, getOrbitLayout } from "./camera-orbit";
import type { GeoPoint } from "./geo-point";
import { getDestinationPoint } from "./great-circle";

const LAYOUT = getOrbitLayout({ width: 390, height: 405 }, 100);

function getFittingCamera(points: GeoPoint[]) {
  return getOrbitCamera(getFittingOrbit(points, LAYOUT), LAYOUT);
}

test("both ends of any route up to 15,400 km are in view", () => {
  const start = fc.record({
    lat: fc.integer({ min: -80, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(start, fc.nat(359), fc.nat(15_400), (from, bearingDeg, distanceKm) => {
      const ends = [from, getDestinationPoint(from, bearingDeg, distanceKm)];
      const projection = createProjection(getFittingCamera(ends), LAYOUT);
      for (const { x, y, isVisible } of ends.map((end) => projectPoint(projection, end))) {
        expect(isVisible).toBe(true);
        expect(Math.abs(x - 195)).toBeLessThan(195);
        expect(Math.abs(y - LAYOUT.centerY)).toBeLessThan(LAYOUT.radius);
      }
    }),
  );
});

test("a single point is seen from a few hundred kilometres", () => {
  const { rangeKm } = getFittingCamera([{ lat: -33.9, lon: 151.2 }]);
  expect(rangeKm).toBeGreaterThan(300);
  expect(rangeKm).toBeLessThan(600);
});

test("a route across the antimeridian is framed there", () => {
  const { target } = getFittingCamera([
    { lat: -17, lon: 178 },
    { lat: -17, lon: -178 },
  ]);
  expect(Math.abs(target.lon)).toBeCloseTo(180, 0);
});

test("antipodes give the whole globe", () => {
  expect(
    getFittingOrbit(
      [
        { lat: 0, lon: 0 },
        { lat: 0, lon: 180 },
      ],
      LAYOUT,
    ),
  ).toEqual({
    lat: expect.toSatisfy(Number.isFinite),
    lon: expect.toSatisfy(Number.isFinite),
    zoom: 0,
  });
});
