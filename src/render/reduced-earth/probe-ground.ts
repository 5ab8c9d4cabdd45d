import {
  AlphaType,
  BlendMode,
  ColorType,
  VertexMode,
  type SkPoint,
} from "@shopify/react-native-skia";

import { createSeries } from "@/core/films/timeline/series";
import type { EarthView } from "@/render/globe/earth-view";
import { fillTriangles } from "@/render/globe/fill-triangles";
import { createGroundShader } from "@/render/globe/ground-shader";
import type { Earth } from "@/render/globe/load-earth";

import { getBoxTriangles } from "./box-triangles";
import { getHalvingLoss, NO_LOSS, type HalvingLoss } from "./halving-loss";
import type { RenderTarget } from "./render-target";
import { specializeEarth } from "./specialize-earth";
import {
  getTileIndex,
  getTileRowCount,
  listGroundTiles,
  TILE_COLUMN_COUNT,
  TILE_HEIGHT_PX,
  type GroundTile,
} from "./tile-grid";

export interface GroundProbe {
  view: EarthView;
  /** The part of the ground's contrast that the overlays leave at the viewport's `y`, from 0 to 1. */
  getContrast(y: number): number;
}

const ROWS_PER_TILE = 3;

function getMiddleY({ top }: GroundTile, { pixelRatio = 1 }: EarthView): number {
  return (top + TILE_HEIGHT_PX / 2) / pixelRatio;
}

/** Shades the middle rows of every tile at full resolution, packed into the rows from `firstRow`. */
function drawMiddleRows(
  target: RenderTarget,
  earth: Earth,
  view: EarthView,
  firstRow: number,
): void {
  const { pixelRatio = 1 } = view;
  const points: SkPoint[] = [];
  const shaderPoints: SkPoint[] = [];
  for (const tile of listGroundTiles(view, target)) {
    const { left, right } = tile;
    const row = firstRow + tile.rowIndex * ROWS_PER_TILE;
    const y = getMiddleY(tile, view);
    points.push(...getBoxTriangles(left, row, right, row + ROWS_PER_TILE));
    shaderPoints.push(
      ...getBoxTriangles(left / pixelRatio, y, right / pixelRatio, y + ROWS_PER_TILE / pixelRatio),
    );
  }
  const shader = createGroundShader(specializeEarth(earth, view), view);
  fillTriangles(target.canvas, VertexMode.Triangles, points, shader, BlendMode.Src, shaderPoints);
  shader.dispose();
}

function probeBatch(target: RenderTarget, earth: Earth, probes: GroundProbe[]): HalvingLoss[][] {
  const tileRowCount = getTileRowCount(target);
  const rowsPerProbe = tileRowCount * ROWS_PER_TILE;
  probes.forEach(({ view }, index) => drawMiddleRows(target, earth, view, index * rowsPerProbe));
  const pixels = target.canvas.readPixels(0, 0, {
    width: target.width,
    height: probes.length * rowsPerProbe,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  }) as Uint8Array | null;
  if (!pixels) throw new Error(`Could not read back ${probes.length} ground probes.`);

  const tileRowByteCount = ROWS_PER_TILE * target.width * 4;
  return probes.map(({ view, getContrast }, probeIndex) => {
    const losses = createSeries(TILE_COLUMN_COUNT * tileRowCount, () => NO_LOSS);
    for (const tile of listGroundTiles(view, target)) {
      const offset = (probeIndex * tileRowCount + tile.rowIndex) * tileRowByteCount;
      const rows = pixels.subarray(offset, offset + tileRowByteCount);
      losses[getTileIndex(tile, target)] = getHalvingLoss(
        rows,
        tile,
        getContrast(getMiddleY(tile, view)),
      );
    }
    return losses;
  });
}

/** For each probe, the loss of every tile of the grid. As many probes as `target` holds are drawn at a time. */
export function probeGround(
  target: RenderTarget,
  earth: Earth,
  probes: GroundProbe[],
): HalvingLoss[][] {
  const batchSize = Math.floor(target.height / (getTileRowCount(target) * ROWS_PER_TILE));
  const losses: HalvingLoss[][] = [];
  for (let start = 0; start < probes.length; start += batchSize) {
    losses.push(...probeBatch(target, earth, probes.slice(start, start + batchSize)));
  }
  return losses;
}
