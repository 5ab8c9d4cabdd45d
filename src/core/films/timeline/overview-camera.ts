import { projectPosition } from "@/core/geo/camera";
import { getEnclosingCenter } from "@/core/geo/camera-fit";
import { toGeoPoint, toUnitVector, type Vector3 } from "@/core/geo/vector";

import { createFilmProjection, MAX_CAMERA_ALTITUDE_KM } from "./film-camera";
import type { Box } from "./film-layout";
import type { CameraKeyframe, FilmLeg } from "./film-timeline";
import { getTangent, NORTH_POLE } from "./sphere";

/** Between the closing title and figures, with room for the airport codes around it. */
const ROUTE_AREA: Box = { left: 150, top: 720, right: 930, bottom: 1280 };
const MIN_ALTITUDE_KM = 150;
const POINTS_PER_LEG = 16;
const BISECTION_STEP_COUNT = 9;

function doPointsFit(camera: CameraKeyframe, positions: readonly Vector3[]): boolean {
  const projection = createFilmProjection(camera);
  const { left, top, right, bottom } = ROUTE_AREA;
  return positions.every((position) => {
    const { x, y, isVisible } = projectPosition(projection, position);
    return isVisible && x >= left && x <= right && y >= top && y <= bottom;
  });
}

/** The lowest north-up camera that shows every leg, or else the whole Earth. */
export function findOverviewCamera(legs: readonly FilmLeg[]): CameraKeyframe {
  const positions = legs.flatMap(({ path: { trail } }) => {
    const stride = Math.ceil(trail.length / POINTS_PER_LEG);
    return trail
      .filter((_, index) => index % stride === 0 || index === trail.length - 1)
      .map((vertex) => vertex.position);
  });
  const target = toUnitVector(getEnclosingCenter(positions.map(toGeoPoint)));
  const camera = { target, ahead: getTangent(target, NORTH_POLE), targetY: 1010, horizonY: 570 };

  let lowKm = MIN_ALTITUDE_KM;
  let highKm = MAX_CAMERA_ALTITUDE_KM;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const altitudeKm = Math.sqrt(lowKm * highKm);
    if (doPointsFit({ ...camera, altitudeKm }, positions)) highKm = altitudeKm;
    else lowKm = altitudeKm;
  }
  return { ...camera, altitudeKm: highKm };
}
