import type { Box } from "@/core/films/timeline/film-layout";
import { createSeries } from "@/core/films/timeline/series";
import type { Viewport } from "@/core/geo/camera";
import type { EarthView } from "@/render/globe/earth-view";
import { createLimbWidthFunction, getLimbOverlap } from "@/render/globe/limb";

import type { ShadingRate } from "./shading-rate";

/** A rectangle of ground in device pixels, and the rate at which it is shaded. */
export interface GroundSpan extends Box {
  rate: ShadingRate;
}

/** The surface is cut into bands of this many rows. It is even, because GPUs shade blocks of 2×2. */
export const BAND_HEIGHT_PX = 32;

export function getBandCount({ height }: Viewport): number {
  return Math.ceil(height / BAND_HEIGHT_PX);
}

/** For each band, the device pixels that can show ground, or null if it shows only sky. */
export function listBandBoxes(view: EarthView, size: Viewport): (Box | null)[] {
  const { projection, pixelRatio = 1 } = view;
  const getHalfWidth = createLimbWidthFunction(projection, 1 + getLimbOverlap(view));
  return createSeries(getBandCount(size), (bandIndex) => {
    const top = bandIndex * BAND_HEIGHT_PX;
    const bottom = Math.min(size.height, top + BAND_HEIGHT_PX);
    const halfWidth = getHalfWidth(top / pixelRatio, bottom / pixelRatio);
    if (halfWidth === 0) return null;
    const left = Math.max(0, Math.floor((projection.centerX - halfWidth) * pixelRatio));
    return { left, top, right: size.width - left, bottom };
  });
}

function subtractBox(band: Box, hole: Box | null): Box[] {
  if (!hole || band.top < hole.top || band.bottom > hole.bottom) return [band];
  const sides = [
    { ...band, right: Math.min(band.right, Math.ceil(hole.left)) },
    { ...band, left: Math.max(band.left, Math.floor(hole.right)) },
  ];
  return sides.filter(({ left, right }) => left < right);
}

/**
 * Covers the ground on a surface of `size`, apart from `hiddenBox`, which is in device pixels.
 * `rates` has one value per band.
 */
export function listGroundSpans(
  view: EarthView,
  size: Viewport,
  rates: readonly ShadingRate[],
  hiddenBox: Box | null,
): GroundSpan[] {
  const spans: GroundSpan[] = [];
  listBandBoxes(view, size).forEach((band, bandIndex) => {
    if (!band) return;
    const rate = rates[bandIndex];
    for (const { left, top, right, bottom } of subtractBox(band, hiddenBox)) {
      const above = spans.at(-1);
      if (above?.left === left && above.right === right && above.rate === rate)
        above.bottom = bottom;
      else spans.push({ left, top, right, bottom, rate });
    }
  });
  return spans;
}
