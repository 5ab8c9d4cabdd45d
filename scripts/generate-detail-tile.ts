// Writes the tile that the Earth shader repeats where the imagery is too coarse. It is synthetic:
// red is shaded relief, green is ground cover, blue is a pattern of lit towns and roads.
import sharp from "sharp";

import { writeImage } from "./lib/command";

const SIZE_PX = 1024;
const TOWN_CELL_COUNT = 72;
const VILLAGE_COUNT = 70_000;
/** The shader divides by this mean. */
const MEAN_LIGHT = 0.08;

type Field = Float32Array;

/** A repeatable value in [0, 1) for three integers. */
function hashIntegers(x: number, y: number, seed: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

function getOffset(x: number, y: number): number {
  return wrapIndex(y, SIZE_PX) * SIZE_PX + wrapIndex(x, SIZE_PX);
}

/** Gradient noise in about [-1, 1] with `cellCount` cells per tile. */
function sampleNoise(x: number, y: number, cellCount: number, seed: number): number {
  const u = (x / SIZE_PX) * cellCount + hashIntegers(cellCount, 0, seed);
  const v = (y / SIZE_PX) * cellCount + hashIntegers(cellCount, 1, seed);
  let sum = 0;
  for (const column of [Math.floor(u), Math.floor(u) + 1]) {
    for (const row of [Math.floor(v), Math.floor(v) + 1]) {
      const hash = hashIntegers(wrapIndex(column, cellCount), wrapIndex(row, cellCount), seed);
      const angle = 2 * Math.PI * hash;
      const weight = smoothRamp(1 - Math.abs(u - column)) * smoothRamp(1 - Math.abs(v - row));
      sum += weight * (Math.cos(angle) * (u - column) + Math.sin(angle) * (v - row));
    }
  }
  return sum * 1.5;
}

function smoothRamp(t: number): number {
  return t * t * t * (t * (t * 6 - 15) + 10);
}

function createField(getValue: (x: number, y: number) => number): Field {
  return Float32Array.from({ length: SIZE_PX ** 2 }, (_, offset) =>
    getValue(offset % SIZE_PX, Math.floor(offset / SIZE_PX)),
  );
}

function getMean(field: Field): number {
  return field.reduce((sum, value) => sum + value, 0) / field.length;
}

/** Rescales to a mean of 0.5 and a standard deviation of 0.16. */
function normalizeField(field: Field): Field {
  const mean = getMean(field);
  const deviation = Math.sqrt(getMean(field.map((value) => (value - mean) ** 2)));
  return field.map((value) => 0.5 + (0.16 * (value - mean)) / deviation);
}

function createRelief(): Field {
  const heights = createField((x, y) => {
    const warpedX = x + 7 * sampleNoise(x, y, 23, 1) + 2 * sampleNoise(x, y, 67, 2);
    const warpedY = y + 7 * sampleNoise(x, y, 23, 3) + 2 * sampleNoise(x, y, 67, 4);
    let height = 0;
    let ridge = 1;
    for (const cellCount of [19, 37, 71, 139, 271]) {
      // Each octave is weighted by the one before, so ridges are rough and valleys are smooth.
      const weight = 0.3 + 0.7 * ridge;
      ridge = (1 - Math.abs(sampleNoise(warpedX, warpedY, cellCount, 5))) ** 2;
      height += (weight * ridge) / cellCount ** 1.1;
    }
    return height;
  });
  // Lit from the north-west, like the relief in the day imagery.
  return normalizeField(
    createField((x, y) => heights[getOffset(x + 1, y + 1)] - heights[getOffset(x, y)]),
  );
}

function createGroundCover(): Field {
  const cover = createField((x, y) => {
    let sum = 0;
    for (const cellCount of [17, 35, 73, 149, 307]) {
      sum += (sampleNoise(x, y, cellCount, 6) * 1.1) / cellCount ** 0.12;
    }
    // The tanh gives patches an edge, as woods have among fields.
    return Math.tanh(sum * 2.2) * 0.55 + sum * 0.45 + sampleNoise(x, y, 461, 7) * 0.6;
  });
  return normalizeField(cover);
}

function addLight(field: Field, x: number, y: number, radius: number, intensity: number): void {
  const reach = Math.ceil(radius * 2.5);
  for (let row = Math.round(y) - reach; row <= y + reach; row++) {
    for (let column = Math.round(x) - reach; column <= x + reach; column++) {
      const falloff = Math.exp(-((column - x) ** 2 + (row - y) ** 2) / radius ** 2);
      field[getOffset(column, row)] += intensity * falloff;
    }
  }
}

function getTown(column: number, row: number): { x: number; y: number; size: number } {
  const getRandom = (seed: number): number =>
    hashIntegers(wrapIndex(column, TOWN_CELL_COUNT), wrapIndex(row, TOWN_CELL_COUNT), seed);
  return {
    x: ((column + getRandom(8)) * SIZE_PX) / TOWN_CELL_COUNT,
    y: ((row + getRandom(9)) * SIZE_PX) / TOWN_CELL_COUNT,
    size: getRandom(10) ** 3,
  };
}

function createLights(): Field {
  const field = createField(() => 0);
  for (let index = 0; index < TOWN_CELL_COUNT ** 2; index++) {
    const [column, row] = [index % TOWN_CELL_COUNT, Math.floor(index / TOWN_CELL_COUNT)];
    const town = getTown(column, row);
    for (let district = 0; district < 2 + town.size * 14; district++) {
      const angle = 2 * Math.PI * hashIntegers(index, district, 11);
      const distance = Math.sqrt(district) * 1.1;
      const [x, y] = [town.x + Math.cos(angle) * distance, town.y + Math.sin(angle) * distance];
      addLight(field, x, y, 0.8, 0.6 / (1 + distance * 0.3));
    }
    const neighbors = [
      getTown(column + 1, row),
      getTown(column, row + 1),
      getTown(column + 1, row + 1),
    ];
    for (const neighbor of neighbors.filter((other) => other.size + town.size > 0.75)) {
      const length = Math.hypot(neighbor.x - town.x, neighbor.y - town.y);
      for (let step = 0; step < length; step += 0.7) {
        const x = town.x + ((neighbor.x - town.x) * step) / length;
        const y = town.y + ((neighbor.y - town.y) * step) / length;
        const [bendX, bendY] = [sampleNoise(x, y, 83, 12), sampleNoise(x, y, 83, 13)];
        addLight(
          field,
          x + 2 * bendX,
          y + 2 * bendY,
          0.55,
          0.07 * (1 + sampleNoise(x, y, 331, 14)),
        );
      }
    }
  }
  for (let index = 0; index < VILLAGE_COUNT; index++) {
    const [x, y] = [hashIntegers(index, 0, 15) * SIZE_PX, hashIntegers(index, 1, 15) * SIZE_PX];
    addLight(field, x, y, 0.55, 0.1 + 0.7 * hashIntegers(index, 2, 15) ** 4);
  }
  const gain = MEAN_LIGHT / getMean(field);
  return field.map((value) => value * gain);
}

async function writeDetailTile(): Promise<void> {
  const channels = [createRelief(), createGroundCover(), createLights()];
  const pixels = Uint8ClampedArray.from(
    { length: SIZE_PX ** 2 * 3 },
    (_, offset) => channels[offset % 3][Math.floor(offset / 3)] * 255,
  );
  const image = sharp(pixels, { raw: { width: SIZE_PX, height: SIZE_PX, channels: 3 } });
  await writeImage(
    "assets/imagery/detail.png",
    image.png({ compressionLevel: 9, adaptiveFiltering: true }),
  );
}

void writeDetailTile();
