import {
  createProjection,
  projectPoint,
  type GlobeCamera,
  type Projection,
} from "@/core/geo/camera";
import type { GeoPoint } from "@/core/geo/geo-point";
import { scaleVector, toUnitVector } from "@/core/geo/vector";
import type { EarthView } from "@/render/globe/earth-view";

export const SIZE_PX = 48;

/** A square view of `target` at its noon. */
export function createView(
  target: GeoPoint,
  rangeKm: number,
  camera: Partial<GlobeCamera> = {},
): EarthView {
  const defaults = { target, rangeKm, headingDeg: 0, tiltDeg: 0, fovDeg: 30, offsetY: 0 };
  const projection = createProjection(
    { ...defaults, ...camera },
    { width: SIZE_PX, height: SIZE_PX },
  );
  return { projection, sunDirection: toUnitVector(target) };
}

export function atMidnight(view: EarthView): EarthView {
  return { ...view, sunDirection: scaleVector(view.sunDirection, -1) };
}

export const FILM_SIZE = { width: 1080, height: 1920 };

/** Range in km and tilt in degrees, from a take-off to the whole Earth. */
export const FILM_CAMERAS = [
  [300, 70],
  [2500, 50],
  [5000, 30],
  [9000, 15],
  [40_000, 0],
];

/** A view of 0°N 0°E toward the north, with a film's size. */
export function createFilmView(rangeKm: number, tiltDeg: number): EarthView {
  const target = { lat: 0, lon: 0 };
  const camera = { target, rangeKm, headingDeg: 0, tiltDeg, fovDeg: 50, offsetY: 0.1 };
  return { projection: createProjection(camera, FILM_SIZE), sunDirection: toUnitVector(target) };
}

/** The points of a 1° grid around 0°N 0°E that are in the viewport. */
export function listVisibleGround(projection: Projection): GeoPoint[] {
  const grid = Array.from({ length: 180 * 180 }, (_, index) => ({
    lat: (index % 180) - 90,
    lon: Math.floor(index / 180) - 90,
  }));
  return grid.filter((point) => {
    const { x, y, isVisible } = projectPoint(projection, point);
    return isVisible && x >= 0 && x < projection.width && y >= 0 && y < projection.height;
  });
}
