import { statSync } from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

import {
  blurPixels,
  readGreyPixels,
  resizePixels,
  smoothStep,
  type GreyPixels,
} from "./grey-image";

const TILE_SIZE = 2016;
const TILE_BORDER = 16;
const TILE_NAMES = ["N1", "N2", "N3", "N4", "S1", "S2", "S3", "S4"];
const TILE_COLUMN_COUNT = 4;
const WIDTH = TILE_SIZE * TILE_COLUMN_COUNT;
const NEUTRAL_LEVEL = 128;
/** The app repeats the first and last rows up to the poles, so the picture fades out before them. */
const POLAR_CAP_ROW_COUNT = WIDTH / 32;
const POLAR_FADE_ROW_COUNT = 12;
/** Wide blurs run at this width. */
const COARSE_WIDTH = 1008;

/** The alpha channel of FlightGear's tiles `<prefix>_N1.png` to `<prefix>_S4.png`. */
async function readTileAlphas(directory: string, prefix: string): Promise<Uint8Array> {
  const pixels = new Uint8Array(WIDTH ** 2 / 2);
  for (const [index, name] of TILE_NAMES.entries()) {
    const alphas = await sharp(path.join(directory, `${prefix}_${name}.png`))
      .extract({ left: TILE_BORDER, top: TILE_BORDER, width: TILE_SIZE, height: TILE_SIZE })
      .extractChannel("alpha")
      .raw()
      .toBuffer();
    const left = (index % TILE_COLUMN_COUNT) * TILE_SIZE;
    const top = Math.floor(index / TILE_COLUMN_COUNT) * TILE_SIZE;
    for (let row = 0; row < TILE_SIZE; row++) {
      const rowAlphas = alphas.subarray(row * TILE_SIZE, (row + 1) * TILE_SIZE);
      pixels.set(rowAlphas, (top + row) * WIDTH + left);
    }
  }
  return pixels;
}

/** `sourcePath` is a directory of FlightGear tiles, or one equirectangular image of lights only. */
export async function readLights(sourcePath: string): Promise<GreyPixels> {
  if (!statSync(sourcePath).isDirectory()) return readGreyPixels(sourcePath, WIDTH);
  return (await readTileAlphas(sourcePath, "world")).map((alpha) => 255 - alpha);
}

/** `sourcePath` is a directory of FlightGear tiles, or one equirectangular image, white on black. */
export function readClouds(sourcePath: string): Promise<GreyPixels> {
  const isTiled = statSync(sourcePath).isDirectory();
  return isTiled ? readTileAlphas(sourcePath, "clouds") : readGreyPixels(sourcePath, WIDTH);
}

async function spreadPixels(pixels: GreyPixels, sigma: number): Promise<GreyPixels> {
  return resizePixels(await blurPixels(await resizePixels(pixels, COARSE_WIDTH), sigma), WIDTH);
}

/**
 * Lights above NEUTRAL_LEVEL and clouds below it, so that one texture holds both. Clouds thin out
 * over land and clear around lights, which keeps every town and airport in view.
 */
export async function combineLightsAndClouds(
  lights: GreyPixels,
  clouds: GreyPixels,
  land: GreyPixels,
): Promise<GreyPixels> {
  const nearLand = await spreadPixels(land, 3);
  const nearLights = await spreadPixels(
    lights.map((light) => (light > 40 ? 255 : 0)),
    2.5,
  );
  return new Uint8ClampedArray(lights).map((light, index) => {
    const clearance =
      0.12 +
      0.42 * smoothStep(0, 170, nearLand[index]) +
      0.6 * smoothStep(0, 14, nearLights[index]);
    const cloud = Math.max(0, clouds[index] / 255 - clearance) / 0.88;
    return NEUTRAL_LEVEL + (light > 24 || cloud === 0 ? light / 2 : -cloud * NEUTRAL_LEVEL);
  });
}

/** Leaves out the latitudes beyond 78.75°, which have no towns and would take 5 MB of texture memory. */
export function cropPolarCaps(pixels: GreyPixels): Sharp {
  const height = WIDTH / 2 - 2 * POLAR_CAP_ROW_COUNT;
  const band = pixels.subarray(POLAR_CAP_ROW_COUNT * WIDTH, (POLAR_CAP_ROW_COUNT + height) * WIDTH);
  const faded = band.map((level, index) => {
    const row = Math.floor(index / WIDTH);
    const weight = smoothStep(2, POLAR_FADE_ROW_COUNT, Math.min(row, height - 1 - row));
    return NEUTRAL_LEVEL + (level - NEUTRAL_LEVEL) * weight;
  });
  return sharp(faded, { raw: { width: WIDTH, height, channels: 1 } }).toColourspace("b-w");
}
