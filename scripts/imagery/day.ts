import sharp, { type Sharp } from "sharp";

import { inpaintChannel } from "./inpaint";

export const DAY_WIDTH = 5400;
const DAY_HEIGHT = DAY_WIDTH / 2;

/** Within this many pixels of the coast, the mosaic mixes the colours of land and water. */
const COAST_MARGIN = 1;
const ISLAND_SEARCH_RADIUS = 4;
const POLAR_LATITUDE = 62;
const ISLAND_COLOR = [62, 86, 44];
const POLAR_ISLAND_COLOR = [128, 124, 108];
/** Water with more red than this is ice or a sandbank, and says nothing about depth. */
const MAX_WATER_RED = 70;
const DEEP_WATER_BLUE = 20;
const SHELF_WATER_BLUE = 130;

export interface Mosaic {
  rgb: Uint8Array;
  /** Signed distance to the coast in pixels, positive on land. */
  coastDistances: Float32Array;
}

export async function readMosaicPixels(imagePath: string): Promise<Uint8Array> {
  return sharp(imagePath).resize(DAY_WIDTH, DAY_HEIGHT).removeAlpha().raw().toBuffer();
}

/** True on an island that is too small to have a pixel of pure land colour. */
function isSmallIsland(coastDistances: Float32Array, index: number): boolean {
  if (coastDistances[index] < -0.5) return false;
  for (let y = -ISLAND_SEARCH_RADIUS; y <= ISLAND_SEARCH_RADIUS; y++) {
    for (let x = -ISLAND_SEARCH_RADIUS; x <= ISLAND_SEARCH_RADIUS; x++) {
      if (coastDistances[index + y * DAY_WIDTH + x] > COAST_MARGIN) return false;
    }
  }
  return true;
}

function getLandValue({ rgb, coastDistances }: Mosaic, index: number, channel: number): number {
  if (coastDistances[index] > COAST_MARGIN) return rgb[index * 3 + channel];
  if (!isSmallIsland(coastDistances, index)) return NaN;
  const isWaterColor = rgb[index * 3 + 2] > rgb[index * 3] + 5;
  if (!isWaterColor) return rgb[index * 3 + channel];
  const lat = 90 - (index / coastDistances.length) * 180;
  return (Math.abs(lat) > POLAR_LATITUDE ? POLAR_ISLAND_COLOR : ISLAND_COLOR)[channel];
}

function getDepthValue({ rgb, coastDistances }: Mosaic, index: number): number {
  if (coastDistances[index] > -COAST_MARGIN || rgb[index * 3] > MAX_WATER_RED) return NaN;
  return (255 * (rgb[index * 3 + 2] - DEEP_WATER_BLUE)) / (SHELF_WATER_BLUE - DEEP_WATER_BLUE);
}

function createInpaintedImage(
  channelCount: 1 | 3,
  getValue: (index: number, channel: number) => number,
): Sharp {
  const size = { width: DAY_WIDTH, height: DAY_HEIGHT };
  const pixels = new Uint8ClampedArray(DAY_WIDTH * DAY_HEIGHT * channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    const values = new Float32Array(DAY_WIDTH * DAY_HEIGHT).map((_, index) =>
      getValue(index, channel),
    );
    inpaintChannel({ values, ...size }).values.forEach((value, index) => {
      pixels[index * channelCount + channel] = value;
    });
  }
  return sharp(pixels, { raw: { ...size, channels: channelCount } });
}

/** Land colours extended over all water, so that a sharper coastline shows no blue fringe. */
export function createLandImage(mosaic: Mosaic): Sharp {
  return createInpaintedImage(3, (index, channel) => getLandValue(mosaic, index, channel));
}

/** Water depth from 0 (deepest) to 255 (continental shelf), extended under land. */
export function createDepthImage(mosaic: Mosaic): Sharp {
  return createInpaintedImage(1, (index) => getDepthValue(mosaic, index));
}
