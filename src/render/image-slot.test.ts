import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { countSkiaObjects } from "@test/skia-object-count";
import { renderPixels } from "@test/skia-pixels";

import { rasterizeImage } from "./globe/image-shader";
import { createImageSlot, storePixels } from "./image-slot";

async function createPixels(color) {
  return storePixels(await rasterizeImage(2, 2, (canvas) => canvas.clear(Skia.Color(color))));
}

const [red, blue] = [await createPixels("red"), await createPixels("blue")];

test("gives the same image while the pixels stay the same", () => {
  const slot = createImageSlot();
  expect(slot.getImage(red)).toBe(slot.getImage(red));
});

test("shows earlier pixels again after others", () => {
  const slot = createImageSlot();
  for (const pixels of [red, blue]) slot.getImage(pixels);
  const { getPixel } = renderPixels(2, 2, (canvas) => canvas.drawImage(slot.getImage(red), 0, 0));
  expect(getPixel(1, 1)).toEqual([255, 0, 0, 255]);
});

test("holds one image at a time", () => {
  const counter = countSkiaObjects();
  const slot = createImageSlot();
  for (const pixels of [red, blue, red]) slot.getImage(pixels);
  counter.stop();
  expect(counter.getLiveCount()).toBe(1);
});
