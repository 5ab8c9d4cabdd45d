import type { City } from "@/core/places/cities";
import type { Sea } from "@/core/places/seas";

import { parseSourcePaths, writeJson } from "./lib/command";
import { readShapes, type Shape } from "./lib/natural-earth";
import { type Area, readSeas } from "./places/areas";
import { readCities } from "./places/cities";
import { createGridBuilder, encodeGrid, fillArea, type GridBuilder } from "./places/grid-builder";
import { createPositionNameGrid } from "./places/position-names";

const SEA_CELLS_PER_DEGREE = 8;
const LATITUDE_BAND_COUNT = 180;

function groupByLatitude(cities: City[]): City[][] {
  return Array.from({ length: LATITUDE_BAND_COUNT }, (_, band) =>
    cities.filter((city) => Math.floor(city.lat + 90) === band),
  );
}

function createSeaGrid(seas: Area[], land: Shape[]): GridBuilder<Sea> {
  const grid = createGridBuilder<Sea>(SEA_CELLS_PER_DEGREE);
  // Some seas are stored in parts, for example on each side of the antimeridian.
  const seasByName = new Map<string, Sea>();
  for (const { name, areaKm2, rings } of seas) {
    const sea = seasByName.get(name) ?? { name, areaKm2: 0 };
    sea.areaKm2 += areaKm2;
    seasByName.set(name, sea);
    fillArea(grid, rings, sea);
  }
  for (const { rings } of land) fillArea(grid, rings, null);
  return grid;
}

async function generatePlaces(): Promise<void> {
  const sources = parseSourcePaths(["packages", "natural-earth"]);
  const directory = sources["natural-earth"];
  const cities = readCities(sources.packages);
  writeJson("assets/geodata/cities.json", groupByLatitude(cities));

  const seas = await readSeas(directory);
  const land = await readShapes(directory, "land");
  writeJson("assets/geodata/seas.json", encodeGrid(createSeaGrid(seas, land)));

  const positionNames = encodeGrid(await createPositionNameGrid(directory, seas, cities));
  writeJson("assets/geodata/position-names.json", positionNames);
  writeJson("server/data/position-names.json", positionNames);
}

void generatePlaces();
