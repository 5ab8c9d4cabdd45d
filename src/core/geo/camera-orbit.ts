import { createProjection, projectPosition, type GlobeCamera, type Viewport } from "./camera";
import { getEnclosingCenter } from "./camera-fit";
import type { GeoPoint } from "./geo-point";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./great-circle";
import { toUnitVector } from "./vector";

/** The state of a screen's globe. North is always up, and the tilt follows from `zoom`. */
export interface Orbit extends GeoPoint {
  /** 0 shows the whole globe; 1 is the closest view. */
  zoom: number;
}

/** The whole globe is a circle of `radius` around `centerY`. Closer views keep its top as their horizon. */
export interface OrbitLayout extends Viewport {
  centerY: number;
  radius: number;
}

const MIN_RANGE_KM = 340;
/** The angle between the target and the horizon: a long lens from afar, a wide one close up. */
const FAR_HORIZON_ANGLE = 12 * RADIANS_PER_DEGREE;
const NEAR_HORIZON_ANGLE = 27 * RADIANS_PER_DEGREE;
const MAX_RANGE_KM = (1 / Math.sin(FAR_HORIZON_ANGLE) - 1) * EARTH_RADIUS_KM;

const GLOBE_MARGIN = 14;
/** The header's buttons are in its corners, so the globe's top may reach this far into it. */
const HEADER_OVERLAP = 24;
/** Room for a marker's label. */
const ROUTE_MARGIN = 46;
const ZOOM_STEP_COUNT = 100;

export function getOrbitLayout(viewport: Viewport, insetTop: number): OrbitLayout {
  const top = Math.max(GLOBE_MARGIN, insetTop - HEADER_OVERLAP);
  const radius = Math.max(
    1,
    Math.min(viewport.width / 2 - GLOBE_MARGIN, (viewport.height - top) / 2),
  );
  return { ...viewport, centerY: (top + viewport.height) / 2, radius };
}

export function getOrbitCamera(orbit: Orbit, layout: OrbitLayout): GlobeCamera {
  "worklet";
  const rangeKm = MAX_RANGE_KM * (MIN_RANGE_KM / MAX_RANGE_KM) ** orbit.zoom;
  const horizonAngle = FAR_HORIZON_ANGLE + (NEAR_HORIZON_ANGLE - FAR_HORIZON_ANGLE) * orbit.zoom;
  const focalLength = layout.radius / Math.tan(horizonAngle);
  // The tilt at which the ray `horizonAngle` above the target just touches the Earth.
  const tilt = Math.asin(1 - (rangeKm / EARTH_RADIUS_KM) * Math.sin(horizonAngle)) - horizonAngle;
  return {
    target: { lat: orbit.lat, lon: orbit.lon },
    rangeKm,
    headingDeg: 0,
    tiltDeg: tilt / RADIANS_PER_DEGREE,
    fovDeg: (2 * Math.atan(layout.height / 2 / focalLength)) / RADIANS_PER_DEGREE,
    offsetY: layout.centerY / layout.height - 0.5,
  };
}

/** Degrees of arc that one viewport unit covers at the target, across the screen. */
export function getDegreesPerUnit(orbit: Orbit, layout: OrbitLayout): number {
  "worklet";
  const camera = getOrbitCamera(orbit, layout);
  const { focalLength } = createProjection(camera, layout);
  return camera.rangeKm / EARTH_RADIUS_KM / focalLength / RADIANS_PER_DEGREE;
}

/** The closest orbit that shows all `points` with room for labels. `points` must not be empty. */
export function getFittingOrbit(points: readonly GeoPoint[], layout: OrbitLayout): Orbit {
  const center = getEnclosingCenter(points);
  const positions = points.map(toUnitVector);
  const margin = Math.min(ROUTE_MARGIN, layout.radius / 2);

  for (let step = ZOOM_STEP_COUNT; step > 0; step--) {
    const orbit = { ...center, zoom: step / ZOOM_STEP_COUNT };
    const projection = createProjection(getOrbitCamera(orbit, layout), layout);
    const isFitting = positions.every((position) => {
      const { x, y, isVisible } = projectPosition(projection, position);
      return (
        isVisible &&
        Math.abs(x - layout.width / 2) < layout.width / 2 - margin * 1.3 &&
        Math.abs(y - layout.centerY) < layout.radius - margin * 1.4
      );
    });
    if (isFitting) return orbit;
  }
  return { ...center, zoom: 0 };
}
