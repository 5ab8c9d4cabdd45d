import sharp, { type Sharp } from "sharp";

import { smoothStep, type GreyPixels } from "./grey-image";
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
/** The mosaic has no bathymetry in a band south of this latitude. */
const BATHYMETRY_SOUTH_LIMIT = -59;
/** The mosaic is dark. These exponents for red, green and blue lift forests and leave ice white. */
const GAMMAS = [0.71, 0.68, 0.62];
/** Darkens the upper middle tones, so that white text and aircraft stand out over deserts. */
const DESERT_DIMMING = 0.15;
const SATURATION = 1.2;
const HILLSHADE_STRENGTH = 1.05;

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

function getLatitude(index: number): number {
  return 90 - (index / DAY_WIDTH / DAY_HEIGHT) * 180;
}

function getLandValue({ rgb, coastDistances }: Mosaic, index: number, channel: number): number {
  const [red, green, blue] = rgb.subarray(index * 3, index * 3 + 3);
  const isWaterColor = blue > red + 5 && blue > green && red < MAX_WATER_RED;
  if (coastDistances[index] > COAST_MARGIN) return isWaterColor ? NaN : rgb[index * 3 + channel];
  if (!isSmallIsland(coastDistances, index)) return NaN;
  if (blue <= red + 5) return rgb[index * 3 + channel];
  const isPolar = Math.abs(getLatitude(index)) > POLAR_LATITUDE;
  return (isPolar ? POLAR_ISLAND_COLOR : ISLAND_COLOR)[channel];
}

function getShallowness({ rgb, coastDistances }: Mosaic, index: number): number {
  const blue = rgb[index * 3 + 2];
  const isMissing = getLatitude(index) < BATHYMETRY_SOUTH_LIMIT && blue < DEEP_WATER_BLUE + 4;
  if (isMissing || coastDistances[index] > -COAST_MARGIN || rgb[index * 3] > MAX_WATER_RED)
    return NaN;
  return (255 * (blue - DEEP_WATER_BLUE)) / (SHELF_WATER_BLUE - DEEP_WATER_BLUE);
}

function createInpaintedChannel(getValue: (index: number) => number): Float32Array {
  const values = new Float32Array(DAY_WIDTH * DAY_HEIGHT).map((_, index) => getValue(index));
  return inpaintChannel({ values, width: DAY_WIDTH, height: DAY_HEIGHT }).values;
}

function gradeValue(value: number, channel: number): number {
  return 255 * (value / 255) ** GAMMAS[channel];
}

/** Graded land colours extended over all water, so that a sharper coastline shows no blue fringe. */
export function createLandImage(mosaic: Mosaic, hillshade: Float32Array): Sharp {
  const channels = [0, 1, 2].map((channel) =>
    createInpaintedChannel((index) => gradeValue(getLandValue(mosaic, index, channel), channel)),
  );
  const pixels = new Uint8ClampedArray(hillshade.length * 3);
  hillshade.forEach((shade, index) => {
    const luminance =
      0.3 * channels[0][index] + 0.59 * channels[1][index] + 0.11 * channels[2][index];
    const dimming =
      DESERT_DIMMING * smoothStep(80, 190, luminance) * (1 - 0.6 * smoothStep(215, 250, luminance));
    channels.forEach((values, channel) => {
      const saturated = luminance + (values[index] - luminance) * SATURATION;
      pixels[index * 3 + channel] =
        saturated * (1 - dimming) * (1 + (shade - 1) * HILLSHADE_STRENGTH);
    });
  });
  return sharp(pixels, { raw: { width: DAY_WIDTH, height: DAY_HEIGHT, channels: 3 } });
}

/** From 0 (deepest water) to 255 (continental shelf), extended under land. */
export function createShallowness(mosaic: Mosaic): GreyPixels {
  return new Uint8ClampedArray(createInpaintedChannel((index) => getShallowness(mosaic, index)));
}
