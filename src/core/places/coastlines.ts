import { decodeRing, TILE_COLUMN_COUNT, TILE_ROW_COUNT, TILE_SIZE_DEG } from "./coastline-encoding";

/** Degrees. To span the antimeridian, `west` may be below -180 or `east` above 180. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/**
 * Rings of alternating longitudes and latitudes whose even-odd fill is the land within `bounds`.
 * They are clipped to tiles, so they can reach past `bounds` and must not be stroked.
 * Longitudes continue past ±180 as `bounds` does.
 */
export function getCoastlineRings(bounds: GeoBounds): Float32Array[] {
  const tiles: string[][] = require("../../../assets/geodata/coastlines.json");
  const firstRow = Math.max(0, Math.floor((bounds.south + 90) / TILE_SIZE_DEG));
  const endRow = Math.min(TILE_ROW_COUNT, (bounds.north + 90) / TILE_SIZE_DEG);
  const firstColumn = Math.floor((bounds.west + 180) / TILE_SIZE_DEG);
  const endColumn = (bounds.east + 180) / TILE_SIZE_DEG;

  const rings: Float32Array[] = [];
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const wrappedColumn = (column + TILE_COLUMN_COUNT) % TILE_COLUMN_COUNT;
      for (const text of tiles[row * TILE_COLUMN_COUNT + wrappedColumn]) {
        rings.push(decodeRing(text, column * TILE_SIZE_DEG - 180, row * TILE_SIZE_DEG - 90));
      }
    }
  }
  return rings;
}
