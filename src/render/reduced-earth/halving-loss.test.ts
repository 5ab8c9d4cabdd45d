import { expect, test } from "vitest";

import { getHalvingLoss } from "./halving-loss";
import { selectShadingRates } from "./shading-rate";

const WIDTH_PX = 1080;

function createRows(getLevel) {
  return Uint8Array.from({ length: 3 * WIDTH_PX * 4 }, (_, offset) => {
    const pixelIndex = Math.floor(offset / 4);
    return getLevel(pixelIndex % WIDTH_PX, Math.floor(pixelIndex / WIDTH_PX));
  });
}

test("a linear gradient loses nothing", () => {
  const rows = createRows((x, y) => (x % 24) + 20 * y);
  expect(getHalvingLoss(rows, 1)).toEqual({ columnLoss: 0, rowLoss: 0 });
});

test("faint vertical stripes are lost with the columns", () => {
  const { columnLoss, rowLoss } = getHalvingLoss(
    createRows((x) => (x % 2) * 2),
    1,
  );
  expect(columnLoss).toBeCloseTo(2 / (2 + 58.52), 3);
  expect(rowLoss).toBeLessThan(columnLoss / 4);
});

test("horizontal stripes are lost with the rows only", () => {
  const { columnLoss, rowLoss } = getHalvingLoss(
    createRows((_, y) => (y % 2) * 8),
    1,
  );
  expect(columnLoss).toBe(0);
  expect(rowLoss).toBeGreaterThan(0.5);
});

test("one bright light in a dark row keeps all rows and half of the columns", () => {
  const loss = getHalvingLoss(
    createRows((x, y) => (x === 4 && y === 1 ? 200 : 0)),
    1,
  );
  expect(
    selectShadingRates([loss, { columnLoss: 0, rowLoss: 0 }, { columnLoss: 0, rowLoss: 0 }])[0],
  ).toEqual({ columns: 1 / 2, rows: 1 });
});
