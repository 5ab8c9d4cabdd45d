import type { SkRuntimeEffect, SkShader } from "@shopify/react-native-skia";

import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { getDotProduct, getVectorLength, subtractVectors } from "@/core/geo/vector";
import {
  FULL_DAY_SUN_SINE,
  FULL_NIGHT_SUN_SINE,
  getGroundSource,
  type GroundFeatures,
} from "@/render/globe/earth-shaders";
import type { EarthView } from "@/render/globe/earth-view";
import { createGroundShader } from "@/render/globe/ground-shader";
import { selectLandMask } from "@/render/globe/land-mask";
import { compileEffect, type Earth } from "@/render/globe/load-earth";

/** With fewer kilometres per pixel at the target, a texel of the imagery covers about two pixels or more. */
const MAX_MAGNIFIED_KM_PER_PIXEL = 3;

const effectByFeatures = new Map<string, SkRuntimeEffect>();

/** The terms that are not zero somewhere on the ground above the camera's horizon. */
export function getGroundFeatures(view: EarthView): GroundFeatures {
  const { projection, sunDirection, landMasks = [], routeTexture } = view;
  const distance = getVectorLength(projection.position);
  const sunCosine = getDotProduct(projection.position, sunDirection) / distance;
  const sunAngle = Math.acos(Math.max(-1, Math.min(1, sunCosine)));
  const horizonAngle = Math.acos(1 / distance);
  return {
    hasDay: sunAngle - horizonAngle < Math.acos(FULL_NIGHT_SUN_SINE),
    hasNight: sunAngle + horizonAngle > Math.acos(FULL_DAY_SUN_SINE),
    hasMask: selectLandMask(landMasks, projection) !== null,
    hasRoute: Boolean(routeTexture),
  };
}

function getGroundEffect(features: GroundFeatures): SkRuntimeEffect {
  const key = JSON.stringify(features);
  const effect = effectByFeatures.get(key) ?? compileEffect(getGroundSource(features));
  effectByFeatures.set(key, effect);
  return effect;
}

function isMagnified({ projection, pixelRatio = 1 }: EarthView): boolean {
  const rangeKm =
    getVectorLength(subtractVectors(projection.position, projection.target)) * EARTH_RADIUS_KM;
  return rangeKm / (projection.focalLength * pixelRatio) < MAX_MAGNIFIED_KM_PER_PIXEL;
}

/** The ground of `view` from a shader without the terms that are zero, and with fewer texture reads. */
export function createSpecializedGroundShader(earth: Earth, view: EarthView): SkShader {
  const { imageShaders, singleLevelShaders } = earth;
  const groundEffect = getGroundEffect(getGroundFeatures(view));
  // From afar, cities would jump in brightness between two mipmap levels.
  const { lights } = isMagnified(view) ? singleLevelShaders : imageShaders;
  const { detail } = singleLevelShaders;
  return createGroundShader(
    { ...earth, groundEffect, imageShaders: { ...imageShaders, lights, detail } },
    view,
  );
}
