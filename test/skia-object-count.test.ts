import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { countSkiaObjects } from "./skia-object-count";

test("counts an object until it is disposed of", () => {
  const counter = countSkiaObjects();
  const [paint] = [Skia.Paint(), Skia.PathBuilder.Make()];
  paint.dispose();
  counter.stop();
  expect(counter.getLiveCount()).toBe(1);
});
