import { createProjection, projectPosition, type GlobeCamera, type Viewport } from "./camera";
import { getEnclosingCenter } from "./camera-fit";
import type { GeoPoint } from "./geo-point";
import {
  EARTH_RADIUS_KM,
  getBearingDeg,
  getDestinationPoint,
  getDistanceKm,
  RADIANS_PER_DEGREE,
} from "./great-circle";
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
const HEADER_OVERLAP = 12;
/** Room for a marker's label. */
const ROUTE_MARGIN = 46;
const ZOOM_STEP = 0.01;
/** Leaves enough surroundings to recognise a place. A pinch can go closer. */
const MAX_FITTING_ZOOM = 0.9;
/** The target moves toward the equator by this fraction of the points' radius. */
const BOW_FRACTION = 0.42;
/** Points within this radius are too close together to show the Earth's curve. */
const BOW_START_KM = 500;
/** Beyond this radius the move would push the ends of a route over the limb. */
const BOW_END_KM = 7000;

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

/** A great circle through the middle of the view looks straight. Seen from the side, it is an arc. */
function getBowedTarget(points: readonly GeoPoint[]): GeoPoint {
  const center = getEnclosingCenter(points);
  const farthest = points.reduce((a, b) =>
    getDistanceKm(center, a) < getDistanceKm(center, b) ? b : a,
  );
  const radiusKm = getDistanceKm(center, farthest);
  if (radiusKm < BOW_START_KM || radiusKm > BOW_END_KM) return center;
  const sideBearingDeg = getBearingDeg(center, farthest) + 90;
  const [left, right] = [sideBearingDeg, sideBearingDeg + 180].map((bearingDeg) =>
    getDestinationPoint(
      center,
      bearingDeg,
      Math.min(radiusKm, BOW_END_KM - radiusKm / 2) * BOW_FRACTION,
    ),
  );
  return Math.abs(left.lat) < Math.abs(right.lat) ? left : right;
}

/** The closest orbit that shows all `points` with room for labels. `points` must not be empty. */
export function getFittingOrbit(points: readonly GeoPoint[], layout: OrbitLayout): Orbit {
  const center = getBowedTarget(points);
  const positions = points.map(toUnitVector);
  const marginX = Math.min(ROUTE_MARGIN * 1.3, layout.width / 4);
  // A short, wide view would otherwise have no height left for the route.
  const marginY = Math.min(ROUTE_MARGIN * 1.4, layout.radius * 0.42);

  for (let zoom = MAX_FITTING_ZOOM; zoom > 0; zoom -= ZOOM_STEP) {
    const orbit = { ...center, zoom };
    const projection = createProjection(getOrbitCamera(orbit, layout), layout);
    const isFitting = positions.every((position) => {
      const { x, y, isVisible } = projectPosition(projection, position);
      return (
        isVisible &&
        Math.abs(x - layout.width / 2) < layout.width / 2 - marginX &&
        Math.abs(y - layout.centerY) < layout.radius - marginY
      );
    });
    if (isFitting) return orbit;
  }
  return { ...center, zoom: 0 };
}
