import {
  BlendMode,
  ClipOp,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkShader,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { getDotProduct, getVectorLength, subtractVectors, type Vector3 } from "@/core/geo/vector";
import { COLORS } from "@/lib/colors";

import { getGroundUniforms, getViewUniforms } from "./earth-uniforms";
import { fillTriangles } from "./fill-triangles";
import { selectLandMask, type LandMask } from "./land-mask";
import { getLimbPolygon } from "./limb";
import type { Earth } from "./load-earth";
import { MAX_COLUMN_FRACTION, shadeReducedGround } from "./reduced-ground";
import { drawStars, drawSun } from "./stars";

export interface EarthView {
  projection: Projection;
  sunDirection: Vector3;
  landMasks?: readonly LandMask[];
  /** An equirectangular picture to lay on the ground, from `createRouteTexture`. */
  routeTexture?: SkShader | null;
  /** Device pixels per viewport unit. It sets the width of antialiased edges. */
  pixelRatio?: number;
  /** The canvas's surface, if the viewport fills it. Magnified ground is then shaded in fewer columns. */
  surface?: SkSurface;
}

/** In Earth radii. The glow is drawn thicker than the real air, and thinner from low altitudes. */
const MAX_ATMOSPHERE_HEIGHT = 0.09;
const ATMOSPHERE_HEIGHT_PER_ALTITUDE = 0.7;
/** The sky and the ground overlap by this much on each side of the antialiased limb. */
const LIMB_OVERLAP_PX = 3;
/** With fewer kilometres per pixel at the target, a texel of the imagery covers about two pixels or more. */
const MAX_MAGNIFIED_KM_PER_PIXEL = 3;
const COLUMN_FRACTION = 0.5;

/** The size in Earth radii of a device pixel at the limb. */
function getLimbPixelSize({ projection, pixelRatio = 1 }: EarthView): number {
  "worklet";
  const limbRange = Math.sqrt(getDotProduct(projection.position, projection.position) - 1);
  return limbRange / (projection.focalLength * pixelRatio);
}

function createGroundShader(earth: Earth, view: EarthView): SkShader {
  "worklet";
  const { projection, sunDirection, landMasks = [], routeTexture, surface, pixelRatio = 1 } = view;
  const rangeKm =
    getVectorLength(subtractVectors(projection.position, projection.target)) * EARTH_RADIUS_KM;
  const isMagnified = rangeKm / (projection.focalLength * pixelRatio) < MAX_MAGNIFIED_KM_PER_PIXEL;
  const activeMask = selectLandMask(landMasks, projection);
  const uniforms = [
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    ...getGroundUniforms(projection, sunDirection, activeMask, routeTexture ? 1 : 0),
  ];
  const shader = earth.groundEffect.makeShaderWithChildren(uniforms, [
    ...(isMagnified ? earth.nearImageShaders : earth.farImageShaders),
    activeMask?.mask.shader ?? earth.emptyShader,
    routeTexture ?? earth.emptyShader,
  ]);
  if (!surface || !isMagnified) return shader;

  // Lit towns around an airport are the finest detail of any view.
  const showsLitTowns =
    activeMask?.strength === 1 && getDotProduct(sunDirection, projection.target) < 0;
  return shadeReducedGround(surface, {
    shader,
    outline: getLimbPolygon(
      projection,
      1 + 2 * LIMB_OVERLAP_PX * getLimbPixelSize(view),
      "outside",
    ),
    columnFraction: showsLitTowns ? MAX_COLUMN_FRACTION : COLUMN_FRACTION,
    pixelRatio,
  });
}

function drawAtmosphere(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection, sunDirection, pixelRatio = 1 } = view;
  const altitude = getVectorLength(projection.position) - 1;
  const height = 1 / (1 / MAX_ATMOSPHERE_HEIGHT + 1 / (altitude * ATMOSPHERE_HEIGHT_PER_ALTITUDE));
  const top = getLimbPolygon(projection, 1 + height, "outside");
  const bottom = getLimbPolygon(projection, 1 - LIMB_OVERLAP_PX * getLimbPixelSize(view), "inside");
  const strip = top.flatMap((point, index) => [point, bottom[index]]);
  const shader = earth.skyEffect.makeShader([
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    height,
  ]);
  fillTriangles(canvas, VertexMode.TriangleStrip, strip, shader, BlendMode.Screen);
}

/** Fills the projection's viewport with space, the atmosphere and the ground. */
export function drawEarth(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection } = view;
  // First, because it may use the canvas as scratch space.
  const groundShader = createGroundShader(earth, view);

  canvas.save();
  canvas.clipRect(
    { x: 0, y: 0, width: projection.width, height: projection.height },
    ClipOp.Intersect,
    false,
  );
  canvas.drawColor(Skia.Color(COLORS.background), BlendMode.Src);
  drawStars(canvas, earth.stars, projection);
  drawSun(canvas, view.sunDirection, projection);
  drawAtmosphere(canvas, earth, view);
  const outline = getLimbPolygon(
    projection,
    1 + LIMB_OVERLAP_PX * getLimbPixelSize(view),
    "outside",
  );
  fillTriangles(canvas, VertexMode.TriangleFan, outline, groundShader, BlendMode.SrcOver);
  canvas.restore();
}
