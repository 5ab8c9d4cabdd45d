import type { AircraftModelId } from "@/core/aircraft/aircraft-model";

import { renderThumbnail } from "./render-thumbnail";

declare global {
  /** Returns a PNG in base64. */
  var encodeAircraftThumbnail: (modelId: AircraftModelId) => string;
}

globalThis.encodeAircraftThumbnail = (modelId) => renderThumbnail(modelId).encodeToBase64();
