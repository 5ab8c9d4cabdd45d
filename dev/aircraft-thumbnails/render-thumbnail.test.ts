import { readFileSync } from "node:fs";

import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { AIRCRAFT_MODEL_IDS } from "@/core/aircraft/aircraft-model";

import { renderThumbnail } from "./render-thumbnail";

test.each(AIRCRAFT_MODEL_IDS)("the bundled thumbnail of %s shows the current model", (modelId) => {
  const file = Skia.Data.fromBytes(readFileSync(`assets/aircraft/${modelId}.png`));
  const bundledPixels = Skia.Image.MakeImageFromEncoded(file)!.readPixels()!;
  const renderedPixels = renderThumbnail(modelId).readPixels()!;
  const changedCount = renderedPixels.filter(
    (value, index) => Math.abs(value - bundledPixels[index]) > 16,
  ).length;
  const advice = "Run npm run generate:aircraft-thumbnails";
  expect(changedCount / renderedPixels.length, advice).toBeLessThan(0.005);
});
