import { createProjection, type GlobeCamera } from "@/core/geo/camera";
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
