import {
  BlendMode,
  ClipOp,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPoint,
  type SkShader,
} from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { getVectorLength, type Vector3 } from "@/core/geo/vector";
import { COLORS } from "@/lib/colors";

import { getGroundUniforms, getViewUniforms } from "./earth-uniforms";
import { selectLandMask, type LandMask } from "./land-mask";
import { getLimbPolygon } from "./limb";
import type { Earth } from "./load-earth";
import { drawStars, drawSun } from "./stars";

export interface EarthView {
  projection: Projection;
  sunDirection: Vector3;
  landMasks?: readonly LandMask[];
  /** An equirectangular picture to lay on the ground, from `createRouteTexture`. */
  routeTexture?: SkShader | null;
  /** Device pixels per viewport unit. It sets the width of antialiased edges. */
  pixelRatio?: number;
}

/** In Earth radii. The glow is drawn thicker than the real air, and thinner from low altitudes. */
const MAX_ATMOSPHERE_HEIGHT = 0.09;
const ATMOSPHERE_HEIGHT_PER_ALTITUDE = 0.7;
const LIMB_OVERLAP_PX = 2;

function fillTriangles(
  canvas: SkCanvas,
  mode: VertexMode,
  points: SkPoint[],
  shader: SkShader,
  blendMode: BlendMode,
): void {
  "worklet";
  const vertices = Skia.MakeVertices(mode, points, points);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(blendMode);
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  paint.dispose();
  vertices.dispose();
  shader.dispose();
}

/** Fills the projection's viewport with space, the atmosphere and the ground. */
export function drawEarth(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection, sunDirection, landMasks = [], routeTexture, pixelRatio = 1 } = view;
  const distance = getVectorLength(projection.position);
  const altitude = distance - 1;
  const atmosphereHeight =
    1 / (1 / MAX_ATMOSPHERE_HEIGHT + 1 / (altitude * ATMOSPHERE_HEIGHT_PER_ALTITUDE));
  const limbRange = Math.sqrt(distance * distance - 1);
  const overlap = Math.min(
    atmosphereHeight,
    (LIMB_OVERLAP_PX * limbRange) / (projection.focalLength * pixelRatio),
  );
  const viewUniforms = getViewUniforms(projection, sunDirection, pixelRatio);

  canvas.save();
  canvas.clipRect(
    { x: 0, y: 0, width: projection.width, height: projection.height },
    ClipOp.Intersect,
    false,
  );
  canvas.drawColor(Skia.Color(COLORS.background), BlendMode.Src);
  drawStars(canvas, earth.stars, projection);
  drawSun(canvas, sunDirection, projection);

  const skyTop = getLimbPolygon(projection, 1 + atmosphereHeight, "outside");
  const skyBottom = getLimbPolygon(projection, 1 - overlap, "inside");
  const skyStrip = skyTop.flatMap((point, index) => [point, skyBottom[index]]);
  const skyShader = earth.skyEffect.makeShader([...viewUniforms, atmosphereHeight]);
  fillTriangles(canvas, VertexMode.TriangleStrip, skyStrip, skyShader, BlendMode.Screen);

  const activeMask = selectLandMask(landMasks, projection);
  const groundShader = earth.groundEffect.makeShaderWithChildren(
    [
      ...viewUniforms,
      ...getGroundUniforms(projection, sunDirection, activeMask, routeTexture ? 1 : 0),
    ],
    [
      ...earth.imageShaders,
      activeMask?.mask.shader ?? earth.emptyShader,
      routeTexture ?? earth.emptyShader,
    ],
  );
  const groundFan = getLimbPolygon(projection, 1 + overlap, "outside");
  fillTriangles(canvas, VertexMode.TriangleFan, groundFan, groundShader, BlendMode.SrcOver);
  canvas.restore();
}
