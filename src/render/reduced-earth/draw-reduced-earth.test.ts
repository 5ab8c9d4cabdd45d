import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { drawEarth } from "@/render/globe/draw-earth";
import { loadEarth } from "@/render/globe/load-earth";
import { atMidnight, createView, SIZE_PX } from "@test/earth-views";
import { renderPixels } from "@test/skia-pixels";

import { drawReducedEarth } from "./draw-reduced-earth";
import { listGroundSpans } from "./ground-spans";
import { toRenderTarget } from "./render-target";

const SIZE = { width: SIZE_PX, height: SIZE_PX };
const ROTTERDAM = { lat: 52, lon: 4.3 };
const earth = await loadEarth("standard");

/** The mean and the greatest difference in levels from `drawEarth`. */
function compareWithFullEarth(view, columnFractions) {
  const surface = Skia.Surface.Make(SIZE_PX, SIZE_PX)!;
  drawReducedEarth(
    toRenderTarget(surface),
    earth,
    view,
    listGroundSpans(view, SIZE, columnFractions, null),
  );
  const reduced = renderPixels(SIZE_PX, SIZE_PX, (canvas) =>
    canvas.drawImage(surface.makeImageSnapshot(), 0, 0),
  );
  const full = renderPixels(SIZE_PX, SIZE_PX, (canvas) => drawEarth(canvas, earth, view));
  const differences = [...full.bytes].map((level, index) => Math.abs(level - reduced.bytes[index]));
  return {
    mean: differences.reduce((sum, value) => sum + value) / differences.length,
    max: Math.max(...differences),
  };
}

test.each([
  [1 / 3, 1 / 3],
  [1 / 2, 3 / 4],
  [1, 2 / 5],
])("bands of %d and %d of the columns differ by under 2 levels on average", (upper, lower) => {
  const view = createView(ROTTERDAM, 100, { tiltDeg: 50 });
  expect(compareWithFullEarth(view, [upper, lower]).mean).toBeLessThan(2);
});

test.each([
  ["day", createView(ROTTERDAM, 100, { tiltDeg: 50 })],
  ["night", atMidnight(createView(ROTTERDAM, 100, { tiltDeg: 50 }))],
])("with every column, %s differs by at most 1 level", (_, view) => {
  expect(compareWithFullEarth(view, [1, 1]).max).toBeLessThanOrEqual(1);
});

test("the whole Earth keeps its limb", () => {
  expect(compareWithFullEarth(createView(ROTTERDAM, 30_000), [1, 1]).mean).toBeLessThan(0.2);
});
