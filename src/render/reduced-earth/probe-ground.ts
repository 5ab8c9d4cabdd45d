import {
  AlphaType,
  BlendMode,
  ColorType,
  VertexMode,
  type SkPoint,
} from "@shopify/react-native-skia";

import type { EarthView } from "@/render/globe/earth-view";
import { fillTriangles } from "@/render/globe/fill-triangles";
import { createGroundShader } from "@/render/globe/ground-shader";
import type { Earth } from "@/render/globe/load-earth";

import { getBoxTriangles } from "./box-triangles";
import { BAND_HEIGHT_PX, getBandCount, listBandBoxes } from "./ground-spans";
import { getHalvingLoss, type HalvingLoss } from "./halving-loss";
import type { RenderTarget } from "./render-target";
import { specializeEarth } from "./specialize-earth";

export interface GroundProbe {
  view: EarthView;
  /** The part of the ground's contrast that the overlays leave at the viewport's `y`, from 0 to 1. */
  getContrast(y: number): number;
}

const ROWS_PER_BAND = 3;

function getMiddleY(bandIndex: number, { pixelRatio = 1 }: EarthView): number {
  return ((bandIndex + 0.5) * BAND_HEIGHT_PX) / pixelRatio;
}

/** Shades the middle rows of every band at full resolution, packed into the rows from `firstRow`. */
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
    const row = firstRow + bandIndex * ROWS_PER_BAND;
    const y = getMiddleY(bandIndex, view);
    points.push(...getBoxTriangles(0, row, target.width, row + ROWS_PER_BAND));
    shaderPoints.push(
      ...getBoxTriangles(0, y, target.width / pixelRatio, y + ROWS_PER_BAND / pixelRatio),
    );
  }
  const shader = createGroundShader(specializeEarth(earth, view), view);
  fillTriangles(target.canvas, VertexMode.Triangles, points, shader, BlendMode.Src, shaderPoints);
  shader.dispose();
}

function probeBatch(target: RenderTarget, earth: Earth, probes: GroundProbe[]): HalvingLoss[][] {
  const bandCount = getBandCount(target);
  const rowsPerProbe = bandCount * ROWS_PER_BAND;
  probes.forEach(({ view }, index) => drawMiddleRows(target, earth, view, index * rowsPerProbe));
  const pixels = target.canvas.readPixels(0, 0, {
    width: target.width,
    height: probes.length * rowsPerProbe,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  }) as Uint8Array | null;
  if (!pixels) throw new Error(`Could not read back ${probes.length} ground probes.`);

  const bandByteCount = ROWS_PER_BAND * target.width * 4;
  return probes.map(({ view, getContrast }, probeIndex) =>
    listBandBoxes(view, target).map((band, bandIndex) => {
      if (!band) return { columnLoss: 0, rowLoss: 0 };
      const offset = (probeIndex * bandCount + bandIndex) * bandByteCount;
      const rows = pixels.subarray(offset, offset + bandByteCount);
      return getHalvingLoss(rows, getContrast(getMiddleY(bandIndex, view)));
    }),
  );
}

/** The loss of each band of each probe. They are drawn on `target` and read back as many at a time as it holds. */
export function probeGround(
  target: RenderTarget,
  earth: Earth,
  probes: GroundProbe[],
): HalvingLoss[][] {
  const batchSize = Math.floor(target.height / (getBandCount(target) * ROWS_PER_BAND));
  const losses: HalvingLoss[][] = [];
  for (let start = 0; start < probes.length; start += batchSize) {
    losses.push(...probeBatch(target, earth, probes.slice(start, start + batchSize)));
  }
  return losses;
}
