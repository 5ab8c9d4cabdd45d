import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "@/core/geo/great-circle";

import { readShapes, type Ring, type Shape } from "../lib/natural-earth";
import names from "./names.json";

export interface Area {
  name: string;
  areaKm2: number;
  rings: Ring[];
}

const EXCLUDED_MARINE_CLASSES = ["generic", "lagoon", "reef", "river"];
const MIN_LAKE_AREA_KM2 = 7000;

/** Holes wind against their outer ring, so they subtract. */
function getAreaKm2(rings: Ring[]): number {
  let solidAngle = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [fromLon, fromLat] = ring[index - 1].map((degrees) => degrees * RADIANS_PER_DEGREE);
      const [toLon, toLat] = ring[index].map((degrees) => degrees * RADIANS_PER_DEGREE);
      solidAngle += ((toLon - fromLon) * (Math.sin(fromLat) + Math.sin(toLat))) / 2;
    }
  }
  return Math.round(Math.abs(solidAngle) * EARTH_RADIUS_KM ** 2);
}

/** Largest first, so that a smaller area is drawn over one that it overlaps. */
function toAreas(shapes: Shape[], getName: (sourceName: string) => string | undefined): Area[] {
  return shapes
    .flatMap(({ attributes, rings }) => {
      const name = getName(attributes.name);
      return name ? [{ name, areaKm2: getAreaKm2(rings), rings }] : [];
    })
    .sort((a, b) => b.areaKm2 - a.areaKm2);
}

export async function readSeas(directory: string): Promise<Area[]> {
  const corrections: Record<string, string> = names.seas;
  const shapes = await readShapes(directory, "geography_marine_polys");
  return toAreas(
    shapes.filter((shape) => !EXCLUDED_MARINE_CLASSES.includes(shape.attributes.featurecla)),
    (name) => corrections[name] ?? name,
  );
}

export async function readLargeLakes(directory: string): Promise<Area[]> {
  const shapes = await readShapes(directory, "lakes");
  const lakes = toAreas(shapes, (name) => (/\bLake\b/.test(name) ? name : undefined));
  return lakes.filter((lake) => lake.areaKm2 >= MIN_LAKE_AREA_KM2);
}

/** The physical regions listed in `displayNames`, which is keyed by Natural Earth's name. */
export async function readRegions(
  directory: string,
  displayNames: Record<string, string>,
): Promise<Area[]> {
  const shapes = await readShapes(directory, "geography_regions_polys");
  return toAreas(shapes, (name) => displayNames[name]);
}
