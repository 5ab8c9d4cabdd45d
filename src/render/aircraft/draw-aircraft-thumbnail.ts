import { Skia, VertexMode, type SkCanvas } from "@shopify/react-native-skia";

import type { AircraftModelId } from "@/core/aircraft/aircraft-model";

import { type AircraftPose, projectPositions } from "./aircraft-pose";
import {
  createAircraftResources,
  disposeAircraftResources,
  getModelResources,
} from "./aircraft-resources";
import { drawAircraft } from "./draw-aircraft";

const FILL_FRACTION = 0.92;
const FRONT_QUARTER_VIEW = { forward: [0.8, -0.24, 0.55], up: [0, 0.92, 0.4] } as const;

/** Fits the model into `width` by `height` canvas units of `pixelRatio` device pixels each. */
export function drawAircraftThumbnail(
  canvas: SkCanvas,
  modelId: AircraftModelId,
  width: number,
  height: number,
  pixelRatio: number = 1,
): void {
  const resources = createAircraftResources();
  const unitPose: AircraftPose = {
    modelId,
    center: { x: 0, y: 0 },
    lengthPx: 1,
    ...FRONT_QUARTER_VIEW,
  };
  const { positions } = getModelResources(resources, modelId).mesh;
  const vertices = Skia.MakeVertices(VertexMode.Triangles, projectPositions(unitPose, positions));
  const bounds = vertices.bounds();
  vertices.dispose();
  const lengthPx = FILL_FRACTION * Math.min(width / bounds.width, height / bounds.height);
  const center = {
    x: width / 2 - lengthPx * (bounds.x + bounds.width / 2),
    y: height / 2 - lengthPx * (bounds.y + bounds.height / 2),
  };
  const lighting = {
    sunDirection: [0.1, 0.85, 0.52],
    daylight: 1,
    timeSec: 0,
    opacity: 1,
  } as const;
  drawAircraft(canvas, resources, { ...unitPose, ...lighting, center, lengthPx, pixelRatio });
  disposeAircraftResources(resources);
}
