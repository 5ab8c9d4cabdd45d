import { projectPosition } from "@/core/geo/camera";
import { getEnclosingCenter } from "@/core/geo/camera-fit";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { toGeoPoint, toUnitVector, type Vector3 } from "@/core/geo/vector";

import { createFilmProjection, MAX_CAMERA_ALTITUDE_KM } from "./film-camera";
import { FILM_WIDTH_PX } from "./film-input";
import type { Box } from "./film-layout";
import type { CameraKeyframe, FilmLeg } from "./film-timeline";
import { getTangent, limitAngularSpeed, moveAlong, NORTH_POLE, turnTangent } from "./sphere";

/** Between the closing title and figures, with room for the airport codes around it. */
const ROUTE_AREA: Box = { left: 150, top: 720, right: 930, bottom: 1280 };
const WHOLE_EARTH_AREA: Box = { left: 0, top: 650, right: FILM_WIDTH_PX, bottom: 1310 };
const WHOLE_EARTH_HEADINGS_DEG = [0, 25, -25, 50, -50, 75, -75, 90];
const ARC_VIEW_DEG = 14;
/** Keeps the last destination on the visible side of the Earth. */
const MAX_DESTINATION_OFFSET_DEG = 76;
const MIN_ALTITUDE_KM = 95;
const POINTS_PER_LEG = 16;
const BISECTION_STEP_COUNT = 9;

function doPointsFit(camera: CameraKeyframe, positions: readonly Vector3[], area: Box): boolean {
  const projection = createFilmProjection(camera);
  return positions.every((position) => {
    const { x, y, isVisible } = projectPosition(projection, position);
    return isVisible && x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;
  });
}

/**
 * Turns the whole Earth as little as it takes to bring both ends of a very long route clear of the
 * text, and looks from one side if it can, so that the route shows as an arc.
 */
function findWholeEarthCamera(
  northUp: CameraKeyframe,
  positions: readonly Vector3[],
): CameraKeyframe {
  const cameras = WHOLE_EARTH_HEADINGS_DEG.flatMap((headingDeg) => {
    const ahead = turnTangent(northUp.target, northUp.ahead, headingDeg * RADIANS_PER_DEGREE);
    const target = moveAlong(northUp.target, ahead, -ARC_VIEW_DEG * RADIANS_PER_DEGREE);
    return [
      { ...northUp, target, ahead: getTangent(target, ahead) },
      { ...northUp, ahead },
    ];
  });
  return cameras.find((camera) => doPointsFit(camera, positions, WHOLE_EARTH_AREA)) ?? northUp;
}

/** The lowest north-up camera that shows every leg, or else the whole Earth. */
export function findOverviewCamera(legs: readonly FilmLeg[]): CameraKeyframe {
  const positions = legs.flatMap(({ path: { trail } }) => {
    const stride = Math.ceil(trail.length / POINTS_PER_LEG);
    return trail
      .filter((_, index) => index % stride === 0 || index === trail.length - 1)
      .map((vertex) => vertex.position);
  });
  const center = toUnitVector(getEnclosingCenter(positions.map(toGeoPoint)));
  const destination = positions[positions.length - 1];
  const [, target] = limitAngularSpeed(
    [destination, center],
    MAX_DESTINATION_OFFSET_DEG * RADIANS_PER_DEGREE,
  );
  const camera = { target, ahead: getTangent(target, NORTH_POLE), targetY: 1010, horizonY: 570 };

  let lowKm = MIN_ALTITUDE_KM;
  let highKm = MAX_CAMERA_ALTITUDE_KM;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const altitudeKm = Math.sqrt(lowKm * highKm);
    if (doPointsFit({ ...camera, altitudeKm }, positions, ROUTE_AREA)) highKm = altitudeKm;
    else lowKm = altitudeKm;
  }
  if (highKm < MAX_CAMERA_ALTITUDE_KM) return { ...camera, altitudeKm: highKm };
  // This `horizonY` lies above the limb, so the camera looks straight down.
  return findWholeEarthCamera(
    { ...camera, altitudeKm: highKm, targetY: 1030, horizonY: 540 },
    positions,
  );
}
