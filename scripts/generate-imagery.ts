import { createLandImage, createShallowness, DAY_WIDTH, readMosaicPixels } from "./imagery/day";
import {
  combineLightsAndClouds,
  cropPolarCaps,
  readClouds,
  readLights,
} from "./imagery/lights-clouds";
import { combineTerrainAndChroma, createLumaImage } from "./imagery/luma-chroma";
import { createTerrain, MAX_COAST_DISTANCE, readHillshade } from "./imagery/terrain";
import { parseSourcePaths, writeImage } from "./lib/command";
import { readCoastlineRings } from "./lib/natural-earth";
import { createDistanceField } from "./lib/raster";

/** The widest texture that every supported GPU accepts. */
const STANDARD_WIDTH = 4096;

async function generateImagery(): Promise<void> {
  const sources = parseSourcePaths(["day", "relief", "lights", "clouds", "natural-earth"]);
  const rings = await readCoastlineRings(sources["natural-earth"]);
  const mosaic = {
    rgb: await readMosaicPixels(sources.day),
    coastDistances: createDistanceField(rings, DAY_WIDTH, 2),
  };
  const hillshade = await readHillshade(sources.relief, mosaic.coastDistances);

  // Single-channel files take a quarter of the texture memory.
  const day = createLandImage(mosaic, hillshade);
  const luma = (await createLumaImage(day)).jpeg({ quality: 90 });
  await writeImage("assets/imagery/day-luma.jpg", luma);
  await writeImage("assets/imagery/day-luma-4096.jpg", luma.resize(STANDARD_WIDTH));

  const coastDistances = createDistanceField(rings, STANDARD_WIDTH, MAX_COAST_DISTANCE);
  const terrain = await createTerrain(coastDistances, hillshade, createShallowness(mosaic));
  await writeImage(
    "assets/imagery/terrain-chroma.png",
    (await combineTerrainAndChroma(terrain, day)).png({
      compressionLevel: 9,
      adaptiveFiltering: true,
    }),
  );

  const land = Uint8Array.from(coastDistances, (distance) => (distance > 0 ? 255 : 0));
  const lightsAndClouds = await combineLightsAndClouds(
    await readLights(sources.lights),
    await readClouds(sources.clouds),
    land,
  );
  const overlay = cropPolarCaps(lightsAndClouds).jpeg({ quality: 92 });
  await writeImage("assets/imagery/lights-clouds.jpg", overlay);
  await writeImage("assets/imagery/lights-clouds-4096.jpg", overlay.resize(STANDARD_WIDTH));
}

void generateImagery();
