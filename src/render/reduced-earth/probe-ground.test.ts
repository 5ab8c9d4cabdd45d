import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { createSeries } from "@/core/films/timeline/series";
import { loadEarth } from "@/render/globe/load-earth";
import { atMidnight, createView, SIZE_PX } from "@test/earth-views";

import { selectColumnFraction } from "./column-fraction";
import { probeGround } from "./probe-ground";
import { toRenderTarget } from "./render-target";

const earth = await loadEarth("standard");
const target = toRenderTarget(Skia.Surface.Make(SIZE_PX, SIZE_PX)!);
const sea = createView({ lat: 35, lon: 18 }, 100);
const litTowns = atMidnight(createView({ lat: 51, lon: 4.5 }, 100));

function getFirstBandFraction(view) {
  return selectColumnFraction(probeGround(target, earth, [view])[0][0]);
}

test("open sea gets a third of the columns", () => {
  expect(getFirstBandFraction(sea)).toBe(1 / 3);
});

test("lit towns get every column", () => {
  expect(getFirstBandFraction(litTowns)).toBe(1);
});

test("more views than fit the surface keep their order", () => {
  const views = createSeries(30, (index) => (index === 27 ? litTowns : sea));
  const losses = probeGround(target, earth, views);
  expect(losses).toEqual(views.map((view) => probeGround(target, earth, [view])[0]));
});
