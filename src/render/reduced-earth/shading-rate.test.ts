import { expect, test } from "vitest";

import { createSeries } from "@/core/films/timeline/series";

import { selectShadingRates } from "./shading-rate";

const SKY = { columnLoss: 0, rowLoss: 0 };
const TEXTURED = { columnLoss: 0.036, rowLoss: 0.1 };

test("a tile with horizontal streaks keeps its rows", () => {
  const [rate] = selectShadingRates([{ columnLoss: 0.002, rowLoss: 0.1 }]);
  expect(rate).toEqual({ columns: 1 / 3, rows: 1 });
});

test("a tile gets more columns when the whole frame is as detailed", () => {
  const [alone] = selectShadingRates([TEXTURED, SKY, SKY, SKY]);
  const [amongOthers] = selectShadingRates(createSeries(4, () => TEXTURED));
  expect([alone.columns, amongOthers.columns]).toEqual([1 / 2, 3 / 4]);
});
