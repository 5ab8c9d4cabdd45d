import { expect, test } from "vitest";

import { createSeries } from "@/core/films/timeline/series";
import { projectPoint } from "@/core/geo/camera";
import { createFilmView, FILM_CAMERAS, FILM_SIZE, listVisibleGround } from "@test/earth-views";

import { listGroundSpans } from "./ground-spans";
import { getTileRowCount, TILE_COLUMN_COUNT } from "./tile-grid";

const rate = { columns: 1 / 2, rows: 1 };
const RATES = createSeries(TILE_COLUMN_COUNT * getTileRowCount(FILM_SIZE), () => rate);

function countSpansAt(spans, { x, y }) {
  return spans.filter(
    ({ left, top, right, bottom }) => x >= left && x < right && y >= top && y < bottom,
  ).length;
}

test.each(FILM_CAMERAS)(
  "covers all visible ground once from %d km at a tilt of %d°",
  (rangeKm, tiltDeg) => {
    const view = createFilmView(rangeKm, tiltDeg);
    const spans = listGroundSpans(view, FILM_SIZE, RATES, null);
    const points = listVisibleGround(view.projection).map((point) =>
      projectPoint(view.projection, point),
    );
    expect(new Set(points.map((point) => countSpansAt(spans, point)))).toEqual(new Set([1]));
  },
);

test("leaves out the sky", () => {
  const spans = listGroundSpans(createFilmView(40_000, 0), FILM_SIZE, RATES, null);
  expect(countSpansAt(spans, { x: 540, y: 100 })).toBe(0);
  expect(countSpansAt(spans, { x: 20, y: 1152 })).toBe(0);
});

test("joins the tiles of a column that have the same width and rate", () => {
  const spans = listGroundSpans(createFilmView(500, 0), FILM_SIZE, RATES, null);
  expect(spans).toEqual(
    [0, 1, 2].map((columnIndex) => ({
      left: 360 * columnIndex,
      top: 0,
      right: 360 * (columnIndex + 1),
      bottom: 1920,
      columnIndex,
      rate,
    })),
  );
});

test("leaves out a hidden box, but nothing around it", () => {
  const hiddenBox = { left: 200.5, top: 500, right: 800.5, bottom: 900 };
  const spans = listGroundSpans(createFilmView(500, 0), FILM_SIZE, RATES, hiddenBox);
  const outside = [
    { x: 200, y: 700 },
    { x: 800.6, y: 700 },
    { x: 500, y: 499 },
    { x: 500, y: 900 },
  ];
  expect(countSpansAt(spans, { x: 500, y: 700 })).toBe(0);
  expect(outside.map((point) => countSpansAt(spans, point))).toEqual([1, 1, 1, 1]);
});
