import {
  blurPixels,
  readGreyPixels,
  resizePixels,
  smoothStep,
  type GreyPixels,
} from "./grey-image";
import { inpaintChannel } from "./inpaint";

/** The ground shader decodes these. */
const COAST_BAND = 0.15;
const COAST_BAND_PIXELS = 1.5;
export const MAX_COAST_DISTANCE = 3;

const HILLSHADE_SIGMA = 2.5;
const RUGGEDNESS_SIGMA = 2;
/** The mean deviation of the hillshade in high mountains. */
const MAX_RUGGEDNESS = 0.075;

/** Relief as a factor around 1: a shaded relief map divided by its own blur, without its tints. */
export async function readHillshade(
  reliefPath: string,
  coastDistances: Float32Array,
): Promise<Float32Array> {
  const width = Math.sqrt(coastDistances.length * 2);
  const relief = await readGreyPixels(reliefPath, width);
  const values = coastDistances.map((distance, index) => (distance > 1 ? relief[index] : NaN));
  const land = new Uint8ClampedArray(inpaintChannel({ values, width, height: width / 2 }).values);
  const blurred = await blurPixels(land, HILLSHADE_SIGMA);
  return values.map((value, index) => (Number.isNaN(value) ? 1 : value / blurred[index]));
}

/**
 * 0.5 on the coast, rising inland and falling out to sea with the distance up to COAST_BAND. Beyond
 * that the level adds ruggedness on land and subtracts depth at sea.
 */
export async function createTerrain(
  coastDistances: Float32Array,
  hillshade: Float32Array,
  shallowness: GreyPixels,
): Promise<GreyPixels> {
  const width = Math.sqrt(coastDistances.length * 2);
  const slopes = new Uint8ClampedArray(
    hillshade.map((shade) => (128 * Math.abs(shade - 1)) / MAX_RUGGEDNESS),
  );
  const ruggedness = await resizePixels(await blurPixels(slopes, RUGGEDNESS_SIGMA), width);
  const shallows = await resizePixels(shallowness, width);
  const levels = coastDistances.map((distance, index) => {
    const attribute =
      distance > 0 ? Math.min(1, ruggedness[index] / 128) : 1 - shallows[index] / 255;
    const coast = COAST_BAND * Math.min(1, Math.abs(distance) / COAST_BAND_PIXELS);
    const beyond =
      (0.5 - COAST_BAND) * smoothStep(1, MAX_COAST_DISTANCE, Math.abs(distance)) * attribute;
    return 255 * (0.5 + Math.sign(distance) * (coast + beyond));
  });
  return new Uint8ClampedArray(levels);
}
