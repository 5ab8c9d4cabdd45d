import { expect, test } from "vitest";

import { toUnitVector } from "@/core/geo/vector";
import { atMidnight, createView } from "@test/earth-views";

import { getEarthFeatures } from "./specialize-earth";

const view = createView({ lat: 0, lon: 0 }, 1000);

test("noon needs no night terms", () => {
  expect(getEarthFeatures(view)).toMatchObject({
    hasDay: true,
    hasNight: false,
    hasTwilight: false,
  });
});

test("midnight needs no day terms", () => {
  expect(getEarthFeatures(atMidnight(view))).toMatchObject({
    hasDay: false,
    hasNight: true,
    hasTwilight: false,
  });
});

test.each([80, 95])("dusk needs every term, with the sun %d° away", (lon) => {
  const sunDirection = toUnitVector({ lat: 0, lon });
  expect(getEarthFeatures({ ...view, sunDirection })).toMatchObject({
    hasDay: true,
    hasNight: true,
    hasTwilight: true,
  });
});
