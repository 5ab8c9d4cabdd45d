import { expect, test } from "vitest";

import { createSeries } from "@/core/films/timeline/series";
import { createProjection, projectPoint } from "@/core/geo/camera";

import { getBandCount, listGroundSpans } from "./ground-spans";

const SIZE = { width: 1080, height: 1920 };
const HALF_EVERYWHERE = createSeries(getBandCount(SIZE), () => 0.5);

function createView(rangeKm, tiltDeg) {
  const camera = {
    target: { lat: 0, lon: 0 },
    rangeKm,
    headingDeg: 0,
    tiltDeg,
    fovDeg: 50,
    offsetY: 0.1,
  };
  return { projection: createProjection(camera, SIZE), sunDirection: [1, 0, 0] };
}

function countSpansAt(spans, { x, y }) {
  return spans.filter(
    ({ left, top, right, bottom }) => x >= left && x < right && y >= top && y < bottom,
  ).length;
}

test.each([
  [300, 70],
  [2500, 50],
  [9000, 15],
  [40_000, 0],
])("covers all visible ground once from %d km at a tilt of %d°", (rangeKm, tiltDeg) => {
  const view = createView(rangeKm, tiltDeg);
  const spans = listGroundSpans(view, SIZE, HALF_EVERYWHERE, null);
  const points = createSeries(180 * 180, (index) =>
    projectPoint(view.projection, { lat: (index % 180) - 90, lon: Math.floor(index / 180) - 90 }),
  ).filter(
    ({ x, y, isVisible }) => isVisible && x >= 0 && x < SIZE.width && y >= 0 && y < SIZE.height,
  );
  expect(new Set(points.map((point) => countSpansAt(spans, point)))).toEqual(new Set([1]));
});

test("leaves out the sky", () => {
  const spans = listGroundSpans(createView(40_000, 0), SIZE, HALF_EVERYWHERE, null);
  expect(countSpansAt(spans, { x: 540, y: 100 })).toBe(0);
  expect(countSpansAt(spans, { x: 20, y: 1152 })).toBe(0);
});

test("joins neighbouring bands of the same width and fraction", () => {
  const spans = listGroundSpans(createView(500, 0), SIZE, HALF_EVERYWHERE, null);
  expect(spans).toEqual([{ left: 0, top: 0, right: 1080, bottom: 1920, columnFraction: 0.5 }]);
});

test("leaves out a hidden box, but nothing around it", () => {
  const hiddenBox = { left: 200.5, top: 500, right: 800.5, bottom: 900 };
  const spans = listGroundSpans(createView(500, 0), SIZE, HALF_EVERYWHERE, hiddenBox);
  const outside = [
    { x: 200, y: 700 },
    { x: 800.6, y: 700 },
    { x: 500, y: 499 },
    { x: 500, y: 900 },
  ];
  expect(countSpansAt(spans, { x: 500, y: 700 })).toBe(0);
  expect(outside.map((point) => countSpansAt(spans, point))).toEqual([1, 1, 1, 1]);
});
