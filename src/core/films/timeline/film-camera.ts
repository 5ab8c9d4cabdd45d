import { createProjection, getLocalAxes, type Projection } from "@/core/geo/camera";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { getDotProduct, toGeoPoint } from "@/core/geo/vector";

import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "./film-input";
import type { CameraKeyframe } from "./film-timeline";

const FOV_DEG = 50;
const FOCAL_LENGTH_PX = FILM_HEIGHT_PX / 2 / Math.tan((FOV_DEG * RADIANS_PER_DEGREE) / 2);
const VIEWPORT = { width: FILM_WIDTH_PX, height: FILM_HEIGHT_PX };

/** From here the whole Earth fits the width of the frame. */
export const MAX_CAMERA_ALTITUDE_KM = 21_500;

/** Tilts the camera until the horizon lies at `horizonY`, or looks straight down if it lies lower. */
export function createFilmProjection(camera: CameraKeyframe): Projection {
  const distance = 1 + camera.altitudeKm / EARTH_RADIUS_KM;
  const horizonAngle = Math.asin(1 / distance);
  const targetToHorizonAngle = Math.atan((camera.targetY - camera.horizonY) / FOCAL_LENGTH_PX);
  const nadirAngle = Math.max(0, horizonAngle - targetToHorizonAngle);
  const tilt = Math.asin(distance * Math.sin(nadirAngle));

  const target = toGeoPoint(camera.target);
  const { east, north } = getLocalAxes(target);
  const heading = Math.atan2(getDotProduct(camera.ahead, east), getDotProduct(camera.ahead, north));
  return createProjection(
    {
      target,
      rangeKm: (distance * Math.cos(nadirAngle) - Math.cos(tilt)) * EARTH_RADIUS_KM,
      headingDeg: heading / RADIANS_PER_DEGREE,
      tiltDeg: tilt / RADIANS_PER_DEGREE,
      fovDeg: FOV_DEG,
      offsetY: camera.targetY / FILM_HEIGHT_PX - 0.5,
    },
    VIEWPORT,
  );
}
