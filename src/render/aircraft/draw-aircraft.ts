import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkRect,
  type SkVertices,
  VertexMode,
} from "@shopify/react-native-skia";

import { clamp } from "@/core/films/timeline/easing";
import { mixVectors } from "@/core/films/timeline/sphere";
import { addVectors, normalizeVector, type Vector3 } from "@/core/geo/vector";

import { listVisibleIndices } from "./aircraft-mesh";
import { type AircraftPose, projectPositions, toModelDirection } from "./aircraft-pose";
import {
  type AircraftResources,
  createAircraftShader,
  getModelResources,
} from "./aircraft-resources";
import { drawNavigationLights } from "./draw-navigation-lights";

export interface AircraftFrame extends AircraftPose {
  /** Unit vector toward the sun, in view space. */
  sunDirection: Vector3;
  /** 0 at night, 1 in full daylight. */
  daylight: number;
  timeSec: number;
  opacity: number;
  /** Device pixels per canvas unit, which scales the antialiasing pattern. Defaults to 1. */
  pixelRatio?: number;
}

/**
 * drawVertices has no antialiasing, so the mesh is accumulated at four rotated-grid offsets.
 * The weights sum to 1 and differ so that the passes' 8-bit rounding errors do not add up to banding.
 */
const SAMPLES = [
  { x: -0.125, y: -0.375, weight: 60 / 255 },
  { x: 0.375, y: -0.125, weight: 63 / 255 },
  { x: 0.125, y: 0.375, weight: 65 / 255 },
  { x: -0.375, y: 0.125, weight: 67 / 255 },
];

/** Linear colours at night, in twilight and by day. */
type ColorRamp = readonly [Vector3, Vector3, Vector3];
const KEY_COLORS: ColorRamp = [
  [0.46, 0.54, 0.72],
  [1, 0.64, 0.36],
  [0.8, 0.76, 0.68],
];
const SKY_COLORS: ColorRamp = [
  [0.16, 0.2, 0.31],
  [0.25, 0.29, 0.42],
  [0.38, 0.42, 0.5],
];
const GROUND_COLORS: ColorRamp = [
  [0.035, 0.035, 0.055],
  [0.09, 0.09, 0.15],
  [0.11, 0.17, 0.27],
];

const VIEW_DIRECTION: Vector3 = [0, 0, 1];
/** Fixed in view space, so that the visible side is lit at night wherever the camera is. */
const MOON_DIRECTION: Vector3 = [-0.55, 0.6, 0.58];

function sampleColorRamp([night, twilight, day]: ColorRamp, daylight: number): Vector3 {
  return daylight < 0.5
    ? mixVectors(night, twilight, 2 * daylight)
    : mixVectors(twilight, day, 2 * daylight - 1);
}

/** In the declaration order of the aircraft shader's uniforms. */
function getUniforms(frame: AircraftFrame): number[] {
  const { daylight } = frame;
  const keyDirection = normalizeVector(
    mixVectors(MOON_DIRECTION, frame.sunDirection, Math.min(0.75, 2 * daylight)),
  );
  return [
    ...toModelDirection(frame, VIEW_DIRECTION),
    ...toModelDirection(frame, keyDirection),
    ...toModelDirection(frame, addVectors(keyDirection, VIEW_DIRECTION)),
    ...sampleColorRamp(KEY_COLORS, daylight),
    ...sampleColorRamp(SKY_COLORS, daylight),
    ...sampleColorRamp(GROUND_COLORS, daylight),
    clamp(3 - 4 * daylight, 0, 1),
  ];
}

function getLayerBounds(vertices: SkVertices, margin: number): SkRect {
  const { x, y, width, height } = vertices.bounds();
  // Native saveLayer reads a plain object's bounds after freeing them, so this is a Skia rect.
  return Skia.XYWHRect(x - margin, y - margin, width + 2 * margin, height + 2 * margin);
}

export function drawAircraft(
  canvas: SkCanvas,
  resources: AircraftResources,
  frame: AircraftFrame,
): void {
  if (frame.opacity <= 0) return;
  const { mesh, textures } = getModelResources(resources, frame.modelId);
  const pixelSize = 1 / (frame.pixelRatio ?? 1);
  const points = projectPositions(frame, mesh.positions);
  const indices = listVisibleIndices(mesh, toModelDirection(frame, VIEW_DIRECTION));
  const vertices = Skia.MakeVertices(
    VertexMode.Triangles,
    points,
    mesh.atlasPoints,
    undefined,
    indices,
  );
  const bounds = getLayerBounds(vertices, pixelSize);
  const shader = createAircraftShader(resources, textures, getUniforms(frame));
  const meshPaint = Skia.Paint();
  meshPaint.setShader(shader);

  const layerPaint = Skia.Paint();
  layerPaint.setAlphaf(frame.opacity);
  canvas.saveLayer(layerPaint, bounds);
  layerPaint.setBlendMode(BlendMode.Plus);
  for (const { x, y, weight } of SAMPLES) {
    layerPaint.setAlphaf(weight);
    canvas.saveLayer(layerPaint, bounds);
    canvas.translate(x * pixelSize, y * pixelSize);
    canvas.drawVertices(vertices, BlendMode.Src, meshPaint);
    canvas.restore();
  }
  canvas.restore();
  for (const object of [vertices, shader, meshPaint, layerPaint]) object.dispose();

  const lightOpacity = frame.opacity * (1 - frame.daylight);
  if (lightOpacity > 0)
    drawNavigationLights(canvas, resources.glows, frame, frame.timeSec, lightOpacity);
}
