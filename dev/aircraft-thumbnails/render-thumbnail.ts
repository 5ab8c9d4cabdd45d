import type { SkImage } from "@shopify/react-native-skia";

import type { AircraftModelId } from "@/core/aircraft/aircraft-model";
import { drawAircraftThumbnail } from "@/render/aircraft/draw-aircraft-thumbnail";
import { createSprite } from "@/render/film/sprite";

/** The picker's 88 by 52 points at three pixels each. */
const SIZE = { width: 264, height: 156, margin: 0 };

export function renderThumbnail(modelId: AircraftModelId): SkImage {
  return createSprite(SIZE, (canvas) =>
    drawAircraftThumbnail(canvas, modelId, SIZE.width, SIZE.height),
  ).image;
}
