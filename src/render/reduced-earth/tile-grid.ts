import type { Box } from "@/core/films/timeline/film-layout";
import { createSeries } from "@/core/films/timeline/series";
import type { Viewport } from "@/core/geo/camera";
import type { EarthView } from "@/render/globe/earth-view";
import { createLimbWidthFunction, getLimbOverlap } from "@/render/globe/limb";

/** The device pixels of a tile that can show ground. */
export interface GroundTile extends Box {
  columnIndex: number;
  rowIndex: number;
}

export const TILE_COLUMN_COUNT = 3;
/** Even, because GPUs shade blocks of 2×2 pixels. */
export const TILE_HEIGHT_PX = 48;

export function getTileWidth({ width }: Viewport): number {
  return Math.ceil(width / TILE_COLUMN_COUNT);
}

export function getTileRowCount({ height }: Viewport): number {
  return Math.ceil(height / TILE_HEIGHT_PX);
}

/** The index of `tile` in a list that has a value for every tile of the grid, column by column. */
export function getTileIndex({ columnIndex, rowIndex }: GroundTile, size: Viewport): number {
  return columnIndex * getTileRowCount(size) + rowIndex;
}

/** The tiles that show any ground on a surface of `size`, column by column. */
export function listGroundTiles(view: EarthView, size: Viewport): GroundTile[] {
  const { projection, pixelRatio = 1 } = view;
  const getHalfWidth = createLimbWidthFunction(projection, 1 + getLimbOverlap(view));
  const halfWidths = createSeries(getTileRowCount(size), (rowIndex) => {
    const top = rowIndex * TILE_HEIGHT_PX;
    return Math.ceil(
      getHalfWidth(top / pixelRatio, (top + TILE_HEIGHT_PX) / pixelRatio) * pixelRatio,
    );
  });
  const centerX = Math.round(projection.centerX * pixelRatio);
  const tileWidth = getTileWidth(size);

  const tiles: GroundTile[] = [];
  for (let columnIndex = 0; columnIndex < TILE_COLUMN_COUNT; columnIndex++) {
    halfWidths.forEach((halfWidth, rowIndex) => {
      const left = Math.max(columnIndex * tileWidth, centerX - halfWidth);
      const right = Math.min((columnIndex + 1) * tileWidth, centerX + halfWidth, size.width);
      const top = rowIndex * TILE_HEIGHT_PX;
      const bottom = Math.min(top + TILE_HEIGHT_PX, size.height);
      if (left < right) tiles.push({ left, top, right, bottom, columnIndex, rowIndex });
    });
  }
  return tiles;
}
