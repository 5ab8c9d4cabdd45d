import {
  AlphaType,
  BlendMode,
  ColorType,
  VertexMode,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { EarthView } from "@/render/globe/earth-view";
import { fillTriangles } from "@/render/globe/fill-triangles";
import type { Earth } from "@/render/globe/load-earth";

import { BAND_HEIGHT_PX } from "./ground-spans";
import { createSpecializedGroundShader } from "./ground-variants";

const WINDOW_PX = 8;
const SSIM_STABILIZER = (0.03 * 255) ** 2;

export function getHalvingLoss(pixels: Uint8Array, width: number, rowIndex: number): number {
  let lossSum = 0;
  const windowCount = Math.floor((width - 2) / WINDOW_PX);
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    const start = (rowIndex * width + 1 + windowIndex * WINDOW_PX) * 4 + 1;
    let sum = 0,
      squareSum = 0,
      errorSum = 0;
    for (let offset = start; offset < start + WINDOW_PX * 4; offset += 4) {
      const level = pixels[offset];
      const error = level - (pixels[offset - 4] + pixels[offset + 4]) / 2;
      sum += level;
      squareSum += level * level;
      errorSum += error * error;
    }
    const variance = squareSum / WINDOW_PX - (sum / WINDOW_PX) ** 2;
    lossSum += errorSum / (2 * WINDOW_PX) / (2 * variance + SSIM_STABILIZER);
  }
  return lossSum / Math.max(1, windowCount);
}

export function probeGround(surface: SkSurface, earth: Earth, view: EarthView): number[] {
  const { pixelRatio = 1 } = view;
  const width = surface.width();
  const bandCount = Math.ceil(surface.height() / BAND_HEIGHT_PX);
  const points = [],
    shaderPoints = [];
  for (let i = 0; i < bandCount; i++)
    for (const [x, dy] of [
      [0, 0],
      [width, 0],
      [0, 1],
      [0, 1],
      [width, 0],
      [width, 1],
    ]) {
      points.push({ x, y: i + dy });
      shaderPoints.push({ x: x / pixelRatio, y: ((i + 0.5) * BAND_HEIGHT_PX + dy) / pixelRatio });
    }
  const canvas = surface.getCanvas();
  const ground = createSpecializedGroundShader(earth, view);
  fillTriangles(canvas, VertexMode.Triangles, points, ground, BlendMode.Src, shaderPoints);
  ground.dispose();
  const pixels = canvas.readPixels(0, 0, {
    width,
    height: bandCount,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  }) as Uint8Array;
  return Array.from({ length: bandCount }, (_, i) => getHalvingLoss(pixels, width, i));
}
