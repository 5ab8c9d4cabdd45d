import { expect, test } from "vitest";

import { getHalvingLoss } from "./halving-loss";

const WIDTH_PX = 48;

function createRows(getLevel) {
  return Uint8Array.from({ length: 3 * WIDTH_PX * 4 }, (_, offset) => {
    const pixelIndex = Math.floor(offset / 4);
    return getLevel(pixelIndex % WIDTH_PX, Math.floor(pixelIndex / WIDTH_PX));
  });
}

test("a linear gradient loses nothing", () => {
  const rows = createRows((x, y) => 3 * x + 20 * y);
  expect(getHalvingLoss(rows, 1)).toEqual({ columnLoss: 0, rowLoss: 0 });
});

test("vertical stripes are lost with the columns only", () => {
  const { columnLoss, rowLoss } = getHalvingLoss(
    createRows((x) => (x % 2) * 200),
    1,
  );
  expect(columnLoss).toBeCloseTo(1, 1);
  expect(rowLoss).toBe(0);
});

test("horizontal stripes are lost with the rows only", () => {
  const { columnLoss, rowLoss } = getHalvingLoss(
    createRows((_, y) => (y % 2) * 8),
    1,
  );
  expect(columnLoss).toBe(0);
  expect(rowLoss).toBeGreaterThan(0.5);
});
