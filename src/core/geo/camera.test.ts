import fc from "fast-check";
import { expect, test } from "vitest";

import { createProjection, projectPoint, type GlobeCamera } from "./camera";

const VIEWPORT = { width: 1000, height: 2000 };
const CAMERA: GlobeCamera = {
  target: { lat: 0, lon: 0 },
  rangeKm: 6371,
  headingDeg: 0,
  tiltDeg: 0,
  fovDeg: 50,
  offsetY: 0,
};

function project(camera: Partial<GlobeCamera>, lat: number, lon: number, altitudeKm = 0) {
  return projectPoint(
    createProjection({ ...CAMERA, ...camera }, VIEWPORT),
    { lat, lon },
    altitudeKm,
  );
}

test("any camera shows its target at the offset centre", () => {
  const camera = fc.record({
    target: fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    }),
    rangeKm: fc.integer({ min: 50, max: 40_000 }),
    headingDeg: fc.integer({ min: 0, max: 360 }),
    tiltDeg: fc.integer({ min: 0, max: 80 }),
  });
  fc.assert(
    fc.property(camera, (values) => {
      const point = project({ ...values, offsetY: 0.1 }, values.target.lat, values.target.lon);
      expect(point).toMatchObject({
        x: expect.closeTo(500),
        y: expect.closeTo(1200),
        isVisible: true,
      });
    }),
  );
});

test("north is up and east is right at heading 0", () => {
  const { x, y } = project({}, 5, 5);
  expect(x).toBeGreaterThan(500);
  expect(y).toBeLessThan(1000);
});

test("east is up at heading 90", () => {
  const { x, y } = project({ headingDeg: 90 }, 0, 5);
  expect(x).toBeCloseTo(500);
  expect(y).toBeLessThan(1000);
});

test("from one Earth radius up, the horizon is 60 degrees away", () => {
  expect(project({}, 0, 59.5).isVisible).toBe(true);
  expect(project({}, 0, 60.5).isVisible).toBe(false);
});

test("a raised point shows above the horizon", () => {
  expect(project({}, 0, 65, 100).isVisible).toBe(true);
});

test("a point behind the camera is not visible", () => {
  expect(project({}, 0, 0, 7000).isVisible).toBe(false);
});
