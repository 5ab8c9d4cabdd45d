import sharp, { type Sharp } from "sharp";

/** One channel of an equirectangular image, which is half as high as it is wide. */
export type GreyPixels = Uint8Array | Uint8ClampedArray;

export function toGreyImage(pixels: GreyPixels): Sharp {
  const width = Math.sqrt(pixels.length * 2);
  return sharp(pixels, { raw: { width, height: width / 2, channels: 1 } }).toColourspace("b-w");
}

export function readGreyPixels(imagePath: string, width: number): Promise<GreyPixels> {
  return sharp(imagePath)
    .resize(width, width / 2)
    .toColourspace("b-w")
    .raw()
    .toBuffer();
}

export function blurPixels(pixels: GreyPixels, sigma: number): Promise<GreyPixels> {
  return toGreyImage(pixels)
    .blur({ sigma, precision: "float", minAmplitude: 0.02 })
    .raw()
    .toBuffer();
}

export function resizePixels(pixels: GreyPixels, width: number): Promise<GreyPixels> {
  return toGreyImage(pixels).resize(width).raw().toBuffer();
}

export function smoothStep(from: number, to: number, value: number): number {
  const t = Math.max(0, Math.min(1, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}
