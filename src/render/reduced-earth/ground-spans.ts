import type { Box } from "@/core/films/timeline/film-layout";
import type { Viewport } from "@/core/geo/camera";
import type { EarthView } from "@/render/globe/earth-view";

import type { ShadingRate } from "./shading-rate";
import { getTileIndex, listGroundTiles } from "./tile-grid";

/** A rectangle of ground in device pixels, within one column of tiles, and the rate at which it is shaded. */
export interface GroundSpan extends Box {
  columnIndex: number;
  rate: ShadingRate;
}

function subtractBox(tile: Box, hole: Box | null): Box[] {
  if (!hole || tile.top < hole.top || tile.bottom > hole.bottom) return [tile];
  const sides = [
    { ...tile, right: Math.min(tile.right, Math.ceil(hole.left)) },
    { ...tile, left: Math.max(tile.left, Math.floor(hole.right)) },
  ];
  return sides.filter(({ left, right }) => left < right);
}

function isContinuation(above: GroundSpan, box: Box, rate: ShadingRate): boolean {
  return (
    above.rate === rate &&
    above.bottom === box.top &&
    above.left === box.left &&
    above.right === box.right
  );
}

/**
 * Covers the ground on a surface of `size`, apart from `hiddenBox`, which is in device pixels.
 * `rates` has one value per tile of the grid.
 */
export function listGroundSpans(
  view: EarthView,
  size: Viewport,
  rates: readonly ShadingRate[],
  hiddenBox: Box | null,
): GroundSpan[] {
  const spans: GroundSpan[] = [];
  for (const tile of listGroundTiles(view, size)) {
    const rate = rates[getTileIndex(tile, size)];
    for (const box of subtractBox(tile, hiddenBox)) {
      const { left, top, right, bottom } = box;
      const above = spans.at(-1);
      if (above && isContinuation(above, box, rate)) above.bottom = bottom;
      else spans.push({ left, top, right, bottom, columnIndex: tile.columnIndex, rate });
    }
  }
  return spans;
}
