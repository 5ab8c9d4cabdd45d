import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { toUnitVector } from "@/core/geo/vector";
import { drawEarth } from "@/render/globe/draw-earth";
import { loadEarth } from "@/render/globe/load-earth";
import { atMidnight, createView, SIZE_PX } from "@test/earth-views";
import { renderPixels } from "@test/skia-pixels";

import { drawReducedEarth } from "./draw-reduced-earth";
import { listGroundSpans } from "./ground-spans";
import { toRenderTarget } from "./render-target";
import { FULL_RATE } from "./shading-rate";

/** The surface then has two rows of tiles. */
const PIXEL_RATIO = 2;
const SURFACE_PX = SIZE_PX * PIXEL_RATIO;
const ROTTERDAM = { lat: 52, lon: 4.3 };
const earth = await loadEarth("standard");

/** The mean and the greatest difference in levels from `drawEarth`, with the two rates as a chessboard. */
function compareWithFullEarth(baseView, [first, second]) {
  const view = { ...baseView, pixelRatio: PIXEL_RATIO };
  const target = toRenderTarget(Skia.Surface.Make(SURFACE_PX, SURFACE_PX)!);
  const rates = [first, second, second, first, first, second];
  drawReducedEarth(target, earth, view, listGroundSpans(view, target, rates, null));
  const reduced = renderPixels(SURFACE_PX, SURFACE_PX, (canvas) =>
    canvas.drawImage(target.surface.makeImageSnapshot(), 0, 0),
  );
  const full = renderPixels(SURFACE_PX, SURFACE_PX, (canvas) => {
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    drawEarth(canvas, earth, view);
  });
  const differences = [...full.bytes].map((level, index) => Math.abs(level - reduced.bytes[index]));
  return {
    mean: differences.reduce((sum, value) => sum + value) / differences.length,
    max: Math.max(...differences),
  };
}

test.each([
  [
    { columns: 1 / 3, rows: 1 },
    { columns: 2 / 5, rows: 1 / 2 },
  ],
  [
    { columns: 1 / 2, rows: 1 / 2 },
    { columns: 3 / 4, rows: 1 },
  ],
  [FULL_RATE, { columns: 3 / 4, rows: 1 / 2 }],
])("tiles at %o and %o differ by under 2 levels on average", (upper, lower) => {
  const view = createView(ROTTERDAM, 100, { tiltDeg: 50 });
  expect(compareWithFullEarth(view, [upper, lower]).mean).toBeLessThan(2);
});

test.each([
  ["day", createView(ROTTERDAM, 100, { tiltDeg: 50 })],
  [
    "dusk",
    {
      ...createView(ROTTERDAM, 100, { tiltDeg: 50 }),
      sunDirection: toUnitVector({ lat: 0, lon: 94 }),
    },
  ],
  ["night", atMidnight(createView(ROTTERDAM, 100, { tiltDeg: 50 }))],
])("with every pixel, %s differs by at most 1 level", (_, view) => {
  expect(compareWithFullEarth(view, [FULL_RATE, FULL_RATE]).max).toBeLessThanOrEqual(1);
});

test("the whole Earth keeps its limb", () => {
  expect(
    compareWithFullEarth(createView(ROTTERDAM, 30_000), [FULL_RATE, FULL_RATE]).mean,
  ).toBeLessThan(0.2);
});

test.each([1 / 3, 2 / 5, 5 / 9, 3 / 4])("tiles with %d of the columns leave no seam", (columns) => {
  const rates = [
    { columns, rows: 1 / 2 },
    { columns, rows: 1 },
  ];
  expect(compareWithFullEarth(createView({ lat: 35, lon: 18 }, 100), rates).max).toBeLessThan(5);
});
