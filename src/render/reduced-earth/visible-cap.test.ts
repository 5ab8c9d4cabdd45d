import { expect, test } from "vitest";

import { getAngle } from "@/core/films/timeline/sphere";
import { toUnitVector } from "@/core/geo/vector";
import { createFilmView, FILM_CAMERAS, listVisibleGround } from "@test/earth-views";

import { getVisibleCap } from "./visible-cap";

test.each(FILM_CAMERAS)(
  "holds all visible ground from %d km at a tilt of %d°",
  (rangeKm, tiltDeg) => {
    const { projection } = createFilmView(rangeKm, tiltDeg);
    const { center, radius } = getVisibleCap(projection);
    const angles = listVisibleGround(projection).map((point) =>
      getAngle(center, toUnitVector(point)),
    );
    expect(Math.max(...angles)).toBeLessThan(radius);
  },
);

test("leaves out the ground behind a tilted camera", () => {
  const { center, radius } = getVisibleCap(createFilmView(2500, 50).projection);
  expect(getAngle(center, toUnitVector({ lat: -30, lon: 0 }))).toBeGreaterThan(radius);
});
