import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkPoint,
  type SkShader,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { EARTH_RADIUS_KM } from "@/core/geo/great-circle";
import { getVectorLength, subtractVectors, type Vector3 } from "@/core/geo/vector";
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
  /** The canvas's surface, if the viewport fills it. Magnified ground is then shaded at a lower resolution. */
  surface?: SkSurface;
}

/** In Earth radii. The glow is drawn thicker than the real air, and thinner from low altitudes. */
const MAX_ATMOSPHERE_HEIGHT = 0.09;
const ATMOSPHERE_HEIGHT_PER_ALTITUDE = 0.7;
const LIMB_OVERLAP_PX = 3;
/** With fewer kilometres per pixel at the target, a texel of the imagery covers about two pixels or more. */
const MAX_MAGNIFIED_KM_PER_PIXEL = 3;
/**
 * The fraction of its columns in which magnified ground is shaded. A tilted camera compresses the
 * imagery vertically, so rows hold more detail than columns, and all of them are kept.
 */
const MAGNIFIED_GROUND_SCALE = 0.5;

/** Disposes of `shader`. */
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
  for (const object of [paint, vertices, shader]) object.dispose();
}

function createGroundShader(earth: Earth, view: EarthView, isMagnified: boolean): SkShader {
  "worklet";
  const { projection, sunDirection, landMasks = [], routeTexture, pixelRatio = 1 } = view;
  const activeMask = selectLandMask(landMasks, projection);
  const uniforms = [
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    ...getGroundUniforms(projection, sunDirection, activeMask, routeTexture ? 1 : 0),
  ];
  return earth.groundEffect.makeShaderWithChildren(uniforms, [
    ...(isMagnified ? earth.nearImageShaders : earth.farImageShaders),
    activeMask?.mask.shader ?? earth.emptyShader,
    routeTexture ?? earth.emptyShader,
  ]);
}

/**
 * Shades the ground into a corner of `surface`, and returns a shader that enlarges a copy of it.
 * A second surface would not do: in CanvasKit each has a GPU context of its own.
 */
function shadeReducedGround(
  surface: SkSurface,
  groundShader: SkShader,
  outline: SkPoint[],
  pixelRatio: number,
): SkShader {
  "worklet";
  const scale = MAGNIFIED_GROUND_SCALE;
  const corner = {
    x: 0,
    y: 0,
    width: Math.ceil(surface.width() * scale),
    height: surface.height(),
  };
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.save();
  const clip = { x: 0, y: 0, width: corner.width / pixelRatio, height: corner.height / pixelRatio };
  canvas.clipRect(clip, ClipOp.Intersect, false);
  canvas.scale(scale, 1);
  fillTriangles(canvas, VertexMode.TriangleFan, outline, groundShader, BlendMode.Src);
  canvas.restore();

  const image = surface.makeImageSnapshot(corner);
  const matrix = Skia.Matrix([1 / (scale * pixelRatio), 0, 0, 0, 1 / pixelRatio, 0, 0, 0, 1]);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  image.dispose();
  return shader;
}

/** Fills the projection's viewport with space, the atmosphere and the ground. */
export function drawEarth(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection, sunDirection, surface, pixelRatio = 1 } = view;
  const pixelAngle = 1 / (projection.focalLength * pixelRatio);
  const distance = getVectorLength(projection.position);
  const atmosphereHeight =
    1 / (1 / MAX_ATMOSPHERE_HEIGHT + 1 / ((distance - 1) * ATMOSPHERE_HEIGHT_PER_ALTITUDE));
  const limbRange = Math.sqrt(distance * distance - 1);
  const overlap = Math.min(atmosphereHeight, LIMB_OVERLAP_PX * limbRange * pixelAngle);
  const rangeKm =
    getVectorLength(subtractVectors(projection.position, projection.target)) * EARTH_RADIUS_KM;
  const isMagnified = rangeKm * pixelAngle < MAX_MAGNIFIED_KM_PER_PIXEL;

  const groundOutline = getLimbPolygon(projection, 1 + overlap, "outside");
  let groundShader = createGroundShader(earth, view, isMagnified);
  if (surface && isMagnified)
    groundShader = shadeReducedGround(surface, groundShader, groundOutline, pixelRatio);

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
  const skyShader = earth.skyEffect.makeShader([
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    atmosphereHeight,
  ]);
  fillTriangles(canvas, VertexMode.TriangleStrip, skyStrip, skyShader, BlendMode.Screen);
  fillTriangles(canvas, VertexMode.TriangleFan, groundOutline, groundShader, BlendMode.SrcOver);
  canvas.restore();
}
