import { describe, expect, test } from "vitest";

import { toUnitVector } from "@/core/geo/vector";
import { atMidnight, createView, SIZE_PX } from "@test/earth-views";
import { renderPixels, type RenderedPixels } from "@test/skia-pixels";

import { drawEarth } from "./draw-earth";
import type { EarthView } from "./earth-view";
import { createLandMasks } from "./land-mask";
import { loadEarth } from "./load-earth";
import { createRouteTexture } from "./route-texture";

const CENTER_PX = SIZE_PX / 2;
const PARIS = { lat: 48.86, lon: 2.35 };
const earth = await loadEarth("standard");

function render(view: EarthView): RenderedPixels {
  return renderPixels(SIZE_PX, SIZE_PX, (canvas) => drawEarth(canvas, earth, view));
}

const getCenterPixel = (view: EarthView) => render(view).getPixel(CENTER_PX, CENTER_PX);
const isAmber = ([red, green, blue]: number[]) => red > 140 && red > green && red > blue + 40;
const isWater = ([red, green, blue]: number[]) => blue > green && blue > red;

function countAmberPixels({ getPixel }: RenderedPixels): number {
  const pixels = Array.from({ length: SIZE_PX ** 2 }, (_, index) =>
    getPixel(index % SIZE_PX, index / SIZE_PX),
  );
  return pixels.filter(isAmber).length;
}

/** The mean change of colour between column `x` and the next. */
function getColumnStep({ getPixel }: RenderedPixels, x: number): number {
  let sum = 0;
  for (let y = 0; y < SIZE_PX; y++) {
    for (const channel of [0, 1, 2])
      sum += Math.abs(getPixel(x, y)[channel] - getPixel(x + 1, y)[channel]);
  }
  return sum / SIZE_PX / 3;
}

describe("day and night", () => {
  test("the night side shows city lights", () => {
    expect(countAmberPixels(render(atMidnight(createView(PARIS, 600))))).toBeGreaterThan(20);
  });

  test("the day side shows no city lights", () => {
    expect(countAmberPixels(render(createView(PARIS, 600)))).toBe(0);
  });

  test("unlit land is brighter than the sea at night", () => {
    const sahara = getCenterPixel(atMidnight(createView({ lat: 22, lon: 12 }, 600)));
    const mediterranean = getCenterPixel(atMidnight(createView({ lat: 35, lon: 18 }, 600)));
    expect(sahara[1]).toBeGreaterThan(mediterranean[1] + 15);
  });
});

test("the antimeridian shows no seam", () => {
  const chukotka = render(createView({ lat: 67.5, lon: 180 }, 150));
  const otherSteps = [-4, -3, -2, 0, 1, 2].map((offset) =>
    getColumnStep(chukotka, CENTER_PX + offset),
  );
  expect(getColumnStep(chukotka, CENTER_PX - 1)).toBeLessThan(Math.max(...otherSteps) * 1.5);
});

test("the North Pole is water and the South Pole is ice", () => {
  expect(isWater(getCenterPixel(createView({ lat: 90, lon: 0 }, 1000)))).toBe(true);
  expect(Math.min(...getCenterPixel(createView({ lat: -90, lon: 0 }, 1000)))).toBeGreaterThan(190);
});

test("the ground reaches the bottom corners when much of the limb is behind the camera", () => {
  const { getPixel } = render(createView({ lat: 22, lon: 12 }, 200, { tiltDeg: 75, fovDeg: 60 }));
  expect(getPixel(0, SIZE_PX - 1)[0]).toBeGreaterThan(80);
  expect(getPixel(SIZE_PX - 1, SIZE_PX - 1)[0]).toBeGreaterThan(80);
});

describe("land masks", () => {
  test("a mask shows an island that the global coastline lacks", async () => {
    const norfolkIsland = { lat: -29.03, lon: 167.955 };
    const view = {
      ...createView(norfolkIsland, 60),
      sunDirection: toUnitVector({ lat: 10, lon: 168 }),
    };
    expect(isWater(getCenterPixel(view))).toBe(true);
    expect(
      isWater(getCenterPixel({ ...view, landMasks: await createLandMasks([norfolkIsland]) })),
    ).toBe(false);
  });

  test("neighbouring airports share one mask", async () => {
    expect(await createLandMasks([PARIS, { lat: 51.47, lon: -0.45 }])).toHaveLength(1);
  });

  test("the masks of 21 airports fit in 7.1 MB", async () => {
    const masks = await createLandMasks(
      Array.from({ length: 21 }, (_, index) => ({ lat: -50, lon: index * 17 - 180 })),
    );
    expect(masks.reduce((sum, { sizePx }) => sum + sizePx ** 2, 0)).toBeLessThan(7.1e6);
  });
});

test.each([175, -175])(
  "a route texture continues across the antimeridian at longitude %d",
  async (lon) => {
    const routeTexture = await createRouteTexture(
      [
        [
          { lat: 0, lon: 160 },
          { lat: 0, lon: -160 },
        ],
      ],
      [],
    );
    expect(isAmber(getCenterPixel({ ...createView({ lat: 0, lon }, 300), routeTexture }))).toBe(
      true,
    );
  },
);

test("the full imagery takes less than 92 MB of texture memory", async () => {
  const { textureByteCount } = await loadEarth("full");
  expect(textureByteCount).toBeGreaterThan(earth.textureByteCount);
  expect(textureByteCount).toBeLessThan(92e6);
});
