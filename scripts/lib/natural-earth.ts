import path from "node:path";

import type { MultiPolygon, Polygon, Position } from "geojson";
import { read } from "shapefile";

/** Longitude and latitude pairs. The last vertex repeats the first. */
export type Ring = Position[];

export interface Shape {
  /** The layer's attributes, with lower-case keys. */
  attributes: Record<string, string>;
  /** Outer rings and holes, for an even-odd fill. */
  rings: Ring[];
}

/** Reads the layer `ne_10m_<layer>.shp` from `directory`. */
export async function readShapes(directory: string, layer: string): Promise<Shape[]> {
  const basePath = path.join(directory, `ne_10m_${layer}`);
  const { features } = await read(`${basePath}.shp`, `${basePath}.dbf`, { encoding: "utf-8" });
  return features
    .filter((feature) => feature.geometry)
    .map((feature) => {
      const geometry = feature.geometry as Polygon | MultiPolygon;
      const attributes = Object.entries(feature.properties ?? {}).map(([key, value]) => {
        const unpaddedValue = String(value ?? "").replaceAll("\0", "");
        return [key.toLowerCase(), unpaddedValue.trim()];
      });
      return {
        attributes: Object.fromEntries(attributes),
        rings: geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat(),
      };
    });
}

/** Bays that the lakes layer repeats inside the Great Lakes. An even-odd fill would make them land. */
const NESTED_LAKE_NAMES = ["Georgian Bay", "North Channel", "Saginaw Bay", "Whitefish Bay"];

/** The rings of land and lakes. An even-odd fill of them covers dry land. */
export async function readCoastlineRings(directory: string): Promise<Ring[]> {
  const shapes = [
    ...(await readShapes(directory, "land")),
    ...(await readShapes(directory, "lakes")),
  ];
  return shapes
    .filter((shape) => shape.attributes.featurecla !== "Null island")
    .filter((shape) => !NESTED_LAKE_NAMES.includes(shape.attributes.name))
    .flatMap((shape) => shape.rings);
}
