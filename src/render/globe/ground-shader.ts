import type { SkShader } from "@shopify/react-native-skia";

import { getGroundUniforms, getViewUniforms } from "./earth-uniforms";
import type { EarthView } from "./earth-view";
import { selectLandMask } from "./land-mask";
import type { Earth } from "./load-earth";

/** The ground of `view`, in viewport coordinates. */
export function createGroundShader(
  { groundEffect, imageShaders, emptyShader }: Earth,
  { projection, sunDirection, landMasks = [], routeTexture, pixelRatio = 1 }: EarthView,
): SkShader {
  "worklet";
  const activeMask = selectLandMask(landMasks, projection);
  const uniforms = [
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    ...getGroundUniforms(projection, activeMask, routeTexture ? 1 : 0),
  ];
  return groundEffect.makeShaderWithChildren(uniforms, [
    imageShaders.dayLuma,
    imageShaders.lights,
    imageShaders.terrainChroma,
    imageShaders.detail,
    activeMask?.mask.shader ?? emptyShader,
    routeTexture ?? emptyShader,
  ]);
}
