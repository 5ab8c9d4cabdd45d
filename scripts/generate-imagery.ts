import sharp, { type Sharp } from "sharp";

import { createDepthImage, createLandImage, DAY_WIDTH, readMosaicPixels } from "./imagery/day";
import { readLightsImage } from "./imagery/lights";
import { parseSourcePaths, writeImage } from "./lib/command";
import { readCoastlineRings, type Ring } from "./lib/natural-earth";
import { createDistanceField } from "./lib/raster";

/** The widest texture that every supported GPU accepts. */
const STANDARD_WIDTH = 4096;
const COAST_LEVEL = 128;
const LEVELS_PER_PIXEL = 32;
const MAX_COAST_DISTANCE = COAST_LEVEL / LEVELS_PER_PIXEL;

function createCoastDistanceImage(rings: Ring[]): Sharp {
  const distances = createDistanceField(rings, STANDARD_WIDTH, MAX_COAST_DISTANCE);
  const levels = new Uint8ClampedArray(
    distances.map((distance) => COAST_LEVEL + distance * LEVELS_PER_PIXEL),
  );
  return sharp(levels, { raw: { width: STANDARD_WIDTH, height: STANDARD_WIDTH / 2, channels: 1 } });
}

async function generateImagery(): Promise<void> {
  const sources = parseSourcePaths(["day", "lights", "natural-earth"]);
  const rings = await readCoastlineRings(sources["natural-earth"]);
  const mosaic = {
    rgb: await readMosaicPixels(sources.day),
    coastDistances: createDistanceField(rings, DAY_WIDTH, 2),
  };

  const day = createLandImage(mosaic).jpeg({ quality: 90, chromaSubsampling: "4:4:4" });
  await writeImage("assets/imagery/day.jpg", day);
  await writeImage("assets/imagery/day-4096.jpg", day.resize(STANDARD_WIDTH));

  // Single-channel files take a quarter of the texture memory.
  const ocean = createDepthImage(mosaic).toColourspace("b-w").jpeg({ quality: 90 });
  await writeImage("assets/imagery/ocean.jpg", ocean.resize(DAY_WIDTH / 2));

  const land = createCoastDistanceImage(rings).toColourspace("b-w").png({ compressionLevel: 9 });
  await writeImage("assets/imagery/land.png", land);

  const lights = (await readLightsImage(sources.lights)).toColourspace("b-w").jpeg({ quality: 90 });
  await writeImage("assets/imagery/lights.jpg", lights);
  await writeImage("assets/imagery/lights-4096.jpg", lights.resize(STANDARD_WIDTH));
}

void generateImagery();
