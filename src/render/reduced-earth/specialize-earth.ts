import { getAngle } from "@/core/films/timeline/sphere";
import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { getVectorLength, subtractVectors } from "@/core/geo/vector";
import { getEarthEffects } from "@/render/globe/earth-effects";
import {
  FULL_DAY_SUN_SINE,
  FULL_NIGHT_SUN_SINE,
  MAX_TWILIGHT_SUN_SINE,
  MIN_TWILIGHT_SUN_SINE,
  type EarthFeatures,
} from "@/render/globe/earth-shaders";
import type { EarthView } from "@/render/globe/earth-view";
import { selectLandMask } from "@/render/globe/land-mask";
import type { Earth } from "@/render/globe/load-earth";

import { getVisibleCap } from "./visible-cap";

/** With fewer kilometres per pixel at the target, a texel of the imagery covers about two pixels or more. */
const MAX_MAGNIFIED_KM_PER_PIXEL = 3;

/** The terms that are not zero somewhere on the ground in view. */
export function getEarthFeatures(view: EarthView): EarthFeatures {
  const { projection, sunDirection, landMasks = [], routeTexture } = view;
  const cap = getVisibleCap(projection);
  const sunAngle = getAngle(cap.center, sunDirection);
  const minSunSine = Math.cos(Math.min(Math.PI, sunAngle + cap.radius));
  const maxSunSine = Math.cos(Math.max(0, sunAngle - cap.radius));
  return {
    hasDay: maxSunSine > FULL_NIGHT_SUN_SINE,
    hasNight: minSunSine < FULL_DAY_SUN_SINE,
    hasTwilight: maxSunSine > MIN_TWILIGHT_SUN_SINE && minSunSine < MAX_TWILIGHT_SUN_SINE,
    hasMask: selectLandMask(landMasks, projection) !== null,
    hasRoute: Boolean(routeTexture),
  };
}

function isMagnified({ projection, pixelRatio = 1 }: EarthView): boolean {
  const rangeKm =
    getVectorLength(subtractVectors(projection.position, projection.target)) * EARTH_RADIUS_KM;
  return rangeKm / (projection.focalLength * pixelRatio) < MAX_MAGNIFIED_KM_PER_PIXEL;
}

/** `earth` for `view` alone: its shaders lack the terms that are zero, and read fewer texels. */
export function specializeEarth(earth: Earth, view: EarthView): Earth {
  const { imageShaders, singleLevelShaders } = earth;
  // From afar, cities would jump in brightness between two mipmap levels.
  const { lights } = isMagnified(view) ? singleLevelShaders : imageShaders;
  return {
    ...earth,
    ...getEarthEffects(getEarthFeatures(view)),
    imageShaders: { ...imageShaders, lights, detail: singleLevelShaders.detail },
  };
}
