import { statSync } from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const TILE_SIZE = 2016;
const TILE_BORDER = 16;
const TILE_NAMES = ["N1", "N2", "N3", "N4", "S1", "S2", "S3", "S4"];
const TILE_COLUMN_COUNT = 4;
const LIGHTS_WIDTH = TILE_SIZE * TILE_COLUMN_COUNT;
const LIGHTS_HEIGHT = LIGHTS_WIDTH / 2;

/** FlightGear's tiles hold the lights as 255 minus alpha. */
async function readTiles(directory: string): Promise<Uint8Array> {
  const pixels = new Uint8Array(LIGHTS_WIDTH * LIGHTS_HEIGHT);
  for (const [index, name] of TILE_NAMES.entries()) {
    const alphas = await sharp(path.join(directory, `world_${name}.png`))
      .extract({ left: TILE_BORDER, top: TILE_BORDER, width: TILE_SIZE, height: TILE_SIZE })
      .extractChannel("alpha")
      .raw()
      .toBuffer();
    const left = (index % TILE_COLUMN_COUNT) * TILE_SIZE;
    const top = Math.floor(index / TILE_COLUMN_COUNT) * TILE_SIZE;
    for (let row = 0; row < TILE_SIZE; row++) {
      const rowAlphas = alphas.subarray(row * TILE_SIZE, (row + 1) * TILE_SIZE);
      pixels.set(rowAlphas, (top + row) * LIGHTS_WIDTH + left);
    }
  }
  return pixels.map((alpha) => 255 - alpha);
}

/** `sourcePath` is a directory of FlightGear tiles, or one equirectangular image of lights only. */
export async function readLightsImage(sourcePath: string): Promise<Sharp> {
  const pixels = statSync(sourcePath).isDirectory()
    ? await readTiles(sourcePath)
    : await sharp(sourcePath).resize(LIGHTS_WIDTH, LIGHTS_HEIGHT).greyscale().raw().toBuffer();
  return sharp(pixels, { raw: { width: LIGHTS_WIDTH, height: LIGHTS_HEIGHT, channels: 1 } });
}
