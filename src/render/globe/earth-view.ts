import type { SkShader } from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import type { Vector3 } from "@/core/geo/vector";

import type { LandMask } from "./land-mask";

export interface EarthView {
  projection: Projection;
  sunDirection: Vector3;
  landMasks?: readonly LandMask[];
  /** An equirectangular picture to lay on the ground, from `createRouteTexture`. */
  routeTexture?: SkShader | null;
  /** Device pixels per viewport unit. It sets the width of antialiased edges. */
  pixelRatio?: number;
}
