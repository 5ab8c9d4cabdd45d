import { type BoundingBox, clipPolygon, type Point } from "lineclip";

import {
  encodeRing,
  TILE_COLUMN_COUNT,
  TILE_ROW_COUNT,
  TILE_SIZE_DEG,
  UNITS_PER_DEGREE,
} from "@/core/places/coastline-encoding";

import { parseSourcePaths, writeJson } from "./lib/command";
import { readCoastlineRings, type Ring } from "./lib/natural-earth";

function clipRings(rings: Ring[], bounds: BoundingBox): Ring[] {
  return rings
    .map((ring) => clipPolygon(ring as Point[], bounds))
    .filter((ring) => ring.length >= 3);
}

function encodeTile(rings: Ring[], west: number, south: number): string[] {
  return clipRings(rings, [west, south, west + TILE_SIZE_DEG, south + TILE_SIZE_DEG])
    .map((ring) => ring.flatMap(([lon, lat]) => [lon - west, lat - south]))
    .map((degrees) => encodeRing(degrees.map((value) => Math.round(value * UNITS_PER_DEGREE))));
}

async function generateCoastlines(): Promise<void> {
  const sources = parseSourcePaths(["natural-earth"]);
  const rings = await readCoastlineRings(sources["natural-earth"]);
  const tiles: string[][] = [];
  for (let row = 0; row < TILE_ROW_COUNT; row++) {
    const south = row * TILE_SIZE_DEG - 90;
    const rowRings = clipRings(rings, [-180, south, 180, south + TILE_SIZE_DEG]);
    for (let column = 0; column < TILE_COLUMN_COUNT; column++) {
      tiles.push(encodeTile(rowRings, column * TILE_SIZE_DEG - 180, south));
    }
  }
  writeJson("assets/geodata/coastlines.json", tiles);
}

void generateCoastlines();
