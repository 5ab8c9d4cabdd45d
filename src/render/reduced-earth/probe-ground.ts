import {
  AlphaType,
  BlendMode,
  ColorType,
  VertexMode,
  type SkPoint,
} from "@shopify/react-native-skia";

import type { EarthView } from "@/render/globe/earth-view";
import { fillTriangles } from "@/render/globe/fill-triangles";
import type { Earth } from "@/render/globe/load-earth";

import { getBoxTriangles } from "./box-triangles";
import { BAND_HEIGHT_PX, getBandCount, listBandBoxes } from "./ground-spans";
import { createSpecializedGroundShader } from "./ground-variants";
import { getHalvingLoss } from "./halving-loss";
import type { RenderTarget } from "./render-target";

/** Shades the middle row of every band at full resolution, into the rows from `firstRow`. */
function drawMiddleRows(
  target: RenderTarget,
  earth: Earth,
  view: EarthView,
  firstRow: number,
): void {
  const { pixelRatio = 1 } = view;
  const points: SkPoint[] = [];
  const shaderPoints: SkPoint[] = [];
  for (const [bandIndex, band] of listBandBoxes(view, target).entries()) {
    if (!band) continue;
    const row = firstRow + bandIndex;
    const y = ((bandIndex + 0.5) * BAND_HEIGHT_PX) / pixelRatio;
    points.push(...getBoxTriangles(0, row, target.width, row + 1));
    shaderPoints.push(...getBoxTriangles(0, y, target.width / pixelRatio, y + 1 / pixelRatio));
  }
  const shader = createSpecializedGroundShader(earth, view);
  fillTriangles(target.canvas, VertexMode.Triangles, points, shader, BlendMode.Src, shaderPoints);
  shader.dispose();
}

function probeBatch(target: RenderTarget, earth: Earth, views: EarthView[]): number[][] {
  const bandCount = getBandCount(target);
  views.forEach((view, index) => drawMiddleRows(target, earth, view, index * bandCount));
  const pixels = target.canvas.readPixels(0, 0, {
    width: target.width,
    height: views.length * bandCount,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  }) as Uint8Array | null;
  if (!pixels) throw new Error(`Could not read back the ground probes of ${views.length} views.`);

  const rowByteCount = target.width * 4;
  return views.map((view, viewIndex) =>
    listBandBoxes(view, target).map((band, bandIndex) => {
      if (!band) return 0;
      const offset = (viewIndex * bandCount + bandIndex) * rowByteCount;
      return getHalvingLoss(pixels.subarray(offset, offset + rowByteCount));
    }),
  );
}

/**
 * For each view, the SSIM that each band of its ground would lose with half of the columns. Views are
 * drawn on `target` and read back as many at a time as it holds.
 */
export function probeGround(target: RenderTarget, earth: Earth, views: EarthView[]): number[][] {
  const batchSize = Math.floor(target.height / getBandCount(target));
  const losses: number[][] = [];
  for (let start = 0; start < views.length; start += batchSize) {
    losses.push(...probeBatch(target, earth, views.slice(start, start + batchSize)));
  }
  return losses;
}
