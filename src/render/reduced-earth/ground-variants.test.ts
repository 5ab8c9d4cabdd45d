import { expect, test } from "vitest";

import { toUnitVector } from "@/core/geo/vector";
import { atMidnight, createView } from "@test/earth-views";

import { getGroundFeatures } from "./ground-variants";

const view = createView({ lat: 0, lon: 0 }, 1000);

test("noon needs no night terms", () => {
  expect(getGroundFeatures(view)).toMatchObject({ hasDay: true, hasNight: false });
});

test("midnight needs no day terms", () => {
  expect(getGroundFeatures(atMidnight(view))).toMatchObject({ hasDay: false, hasNight: true });
});

test.each([55, 120])("dusk on the horizon needs both, with the sun %d° away", (lon) => {
  const sunDirection = toUnitVector({ lat: 0, lon });
  expect(getGroundFeatures({ ...view, sunDirection })).toMatchObject({
    hasDay: true,
    hasNight: true,
  });
});
