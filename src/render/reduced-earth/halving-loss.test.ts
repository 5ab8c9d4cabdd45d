import { expect, test } from "vitest";

import { getHalvingLoss, NO_LOSS } from "./halving-loss";
import { selectShadingRates } from "./shading-rate";

const WIDTH_PX = 720;
const RIGHT_HALF = { left: 360, right: 720 };

function measureRightHalf(getLevel) {
  const rows = Uint8Array.from({ length: 3 * WIDTH_PX * 4 }, (_, offset) => {
    const pixelIndex = Math.floor(offset / 4);
    return getLevel(pixelIndex % WIDTH_PX, Math.floor(pixelIndex / WIDTH_PX));
  });
  return getHalvingLoss(rows, RIGHT_HALF, 1);
}

test("a linear gradient loses nothing", () => {
  expect(measureRightHalf((_, y) => 20 * y)).toEqual(NO_LOSS);
});

test("detail outside the tile does not count", () => {
  expect(measureRightHalf((x) => (x < 360 ? (x % 2) * 200 : 0))).toEqual(NO_LOSS);
});

test("faint vertical stripes are lost with the columns", () => {
  const { columnLoss, rowLoss } = measureRightHalf((x) => (x % 2) * 2);
  expect(columnLoss).toBeCloseTo(2 / (2 + 58.52), 3);
  expect(rowLoss).toBeLessThan(columnLoss / 4);
});

test("horizontal stripes are lost with the rows only", () => {
  const { columnLoss, rowLoss } = measureRightHalf((_, y) => (y % 2) * 8);
  expect(columnLoss).toBe(0);
  expect(rowLoss).toBeGreaterThan(0.5);
});

test("one bright light in a dark tile keeps all rows and half of the columns", () => {
  const loss = measureRightHalf((x, y) => (x === 364 && y === 1 ? 200 : 0));
  const [rate] = selectShadingRates([loss, NO_LOSS, NO_LOSS]);
  expect(rate).toEqual({ columns: 1 / 2, rows: 1 });
});
