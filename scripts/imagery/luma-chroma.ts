import sharp, { type Sharp } from "sharp";

import { toGreyImage, type GreyPixels } from "./grey-image";

/** The ground shader inverts these. */
const LUMA_WEIGHTS = [0.3, 0.59, 0.11];
const NEUTRAL_LEVEL = 128;
/** Removes noise that would make the lossless file larger. */
const CHROMA_BLUR_SIGMA = 0.6;

function getLuma(rgb: Uint8Array, index: number): number {
  return LUMA_WEIGHTS.reduce((sum, weight, channel) => sum + weight * rgb[index * 3 + channel], 0);
}

export async function createLumaImage(image: Sharp): Promise<Sharp> {
  const rgb = await image.clone().raw().toBuffer();
  return toGreyImage(new Uint8ClampedArray(rgb.length / 3).map((_, index) => getLuma(rgb, index)));
}

/**
 * `terrain` in red, with the red and blue differences of `image` from its luma in green and blue.
 * Colour needs less resolution than luma, and sharing a texture with the terrain costs no extra read.
 */
export async function combineTerrainAndChroma(terrain: GreyPixels, image: Sharp): Promise<Sharp> {
  const width = Math.sqrt(terrain.length * 2);
  const rgb = await image.clone().resize(width).blur(CHROMA_BLUR_SIGMA).raw().toBuffer();
  const pixels = new Uint8ClampedArray(rgb.length);
  terrain.forEach((level, index) => {
    const offset = NEUTRAL_LEVEL - getLuma(rgb, index);
    pixels.set([level, rgb[index * 3] + offset, rgb[index * 3 + 2] + offset], index * 3);
  });
  return sharp(pixels, { raw: { width, height: width / 2, channels: 3 } });
}
