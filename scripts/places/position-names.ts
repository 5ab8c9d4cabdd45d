import { getDistanceKm } from "@/core/geo/great-circle";
import type { City } from "@/core/places/cities";
import type { PositionName } from "@/core/places/describe-position";

import { type Area, readLargeLakes, readRegions } from "./areas";
import {
  createGridBuilder,
  fillArea,
  fillGaps,
  getCellCenter,
  type GridBuilder,
} from "./grid-builder";
import names from "./names.json";

type NameGrid = GridBuilder<PositionName>;

const CELLS_PER_DEGREE = 4;
const KM_PER_DEGREE = 111;
const WELL_KNOWN_POPULATION = 100_000;
/** Keeps a village at a cell's centre from outscoring a city next to it. */
const DISTANCE_OFFSET_KM = 15;

/** Bays, sounds and names in other languages take no article: "Hudson Bay", "Golfo San Jorge". */
function addArticle(seaName: string): string {
  const hasArticle =
    /\b(Ocean|Seas?|Gulf|Straits?|Channel|Passage|Bight|Basin|Bay of)\b/.test(seaName) ||
    names.seasWithArticle.includes(seaName);
  return hasArticle ? `the ${seaName}` : seaName;
}

function fillAreas(grid: NameGrid, areas: Area[], kind: PositionName["kind"]): void {
  for (const { name, rings } of areas) {
    fillArea(grid, rings, { kind, name: kind === "sea" ? addArticle(name) : name });
  }
}

/** Names each cell within `radiusKm` of a city after the largest and closest one. */
function fillCities(grid: NameGrid, cities: City[], radiusKm: number): void {
  const scores = new Float32Array(grid.cells.length);
  const rowRadius = Math.ceil((radiusKm / KM_PER_DEGREE) * CELLS_PER_DEGREE);
  // Meridians converge: at 80° N a cell is about a sixth as wide as it is high.
  const columnRadius = rowRadius * 6;
  for (const city of cities) {
    const valueIndex = grid.values.push({ kind: "city", name: city.name }) - 1;
    const cityRow = Math.floor((90 - city.lat) * CELLS_PER_DEGREE);
    const cityColumn = Math.floor((city.lon + 180) * CELLS_PER_DEGREE);
    for (let row = cityRow - rowRadius; row <= cityRow + rowRadius; row++) {
      for (let column = cityColumn - columnRadius; column <= cityColumn + columnRadius; column++) {
        const cellIndex = row * grid.width + ((column + grid.width) % grid.width);
        const distanceKm = getDistanceKm(city, getCellCenter(grid, cellIndex));
        const score = city.population / (distanceKm + DISTANCE_OFFSET_KM) ** 2;
        if (distanceKm > radiusKm || score <= scores[cellIndex]) continue;
        scores[cellIndex] = score;
        grid.cells[cellIndex] = valueIndex;
      }
    }
  }
}

/** Paints layers from the least to the most specific, each over the ones before it. */
export async function createPositionNameGrid(
  naturalEarthDirectory: string,
  seas: Area[],
  cities: City[],
): Promise<NameGrid> {
  const grid = createGridBuilder<PositionName>(CELLS_PER_DEGREE);
  const wellKnownCities = cities.filter((city) => city.population >= WELL_KNOWN_POPULATION);
  fillAreas(grid, await readRegions(naturalEarthDirectory, names.continents), "region");
  fillCities(grid, cities, 120);
  fillAreas(grid, await readRegions(naturalEarthDirectory, names.regions), "region");
  fillCities(grid, wellKnownCities, 80);
  fillAreas(grid, seas, "sea");
  fillAreas(grid, await readLargeLakes(naturalEarthDirectory), "region");
  fillCities(grid, cities, 30);
  fillGaps(grid);
  return grid;
}
