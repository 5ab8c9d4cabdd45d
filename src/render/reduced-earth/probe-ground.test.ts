import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { createSeries } from "@/core/films/timeline/series";
import { loadEarth } from "@/render/globe/load-earth";
import { atMidnight, createView, SIZE_PX } from "@test/earth-views";

import { probeGround } from "./probe-ground";
import { toRenderTarget } from "./render-target";
import { FULL_RATE, selectShadingRates } from "./shading-rate";

const earth = await loadEarth("standard");
const target = toRenderTarget(Skia.Surface.Make(SIZE_PX, SIZE_PX)!);
const sea = { view: createView({ lat: 35, lon: 18 }, 100), getContrast: () => 1 };
const litTowns = { view: atMidnight(createView({ lat: 51, lon: 4.5 }, 100)), getContrast: () => 1 };

const getLosses = (probe) => probeGround(target, earth, [probe])[0];

test("open sea gets the lowest rate", () => {
  expect(selectShadingRates(getLosses(sea))[0]).toEqual({ columns: 2 / 5, rows: 1 / 2 });
});

test("lit towns get every pixel", () => {
  expect(selectShadingRates(getLosses(litTowns))[0]).toBe(FULL_RATE);
});

test("ground under a scrim loses less", () => {
  const [dimmed] = getLosses({ ...litTowns, getContrast: () => 0.25 });
  expect(dimmed.columnLoss).toBeLessThan(getLosses(litTowns)[0].columnLoss);
});

test("more probes than fit the surface keep their order", () => {
  const probes = createSeries(20, (index) => (index === 17 ? litTowns : sea));
  expect(probeGround(target, earth, probes)).toEqual(probes.map(getLosses));
});
