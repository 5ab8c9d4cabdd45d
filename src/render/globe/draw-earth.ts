import { BlendMode, ClipOp, Skia, VertexMode, type SkCanvas } from "@shopify/react-native-skia";

import { getVectorLength } from "@/core/geo/vector";
import { COLORS } from "@/lib/colors";

import { getViewUniforms } from "./earth-uniforms";
import type { EarthView } from "./earth-view";
import { fillTriangles } from "./fill-triangles";
import { createGroundShader } from "./ground-shader";
import { getLimbOverlap, getLimbPolygon } from "./limb";
import type { Earth } from "./load-earth";
import { drawStars, drawSun } from "./stars";

/** In Earth radii. The glow is drawn thicker than the real air, and thinner from low altitudes. */
const MAX_ATMOSPHERE_HEIGHT = 0.09;
const ATMOSPHERE_HEIGHT_PER_ALTITUDE = 0.7;

function drawAtmosphere(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection, sunDirection, pixelRatio = 1 } = view;
  const altitude = getVectorLength(projection.position) - 1;
  const height = 1 / (1 / MAX_ATMOSPHERE_HEIGHT + 1 / (altitude * ATMOSPHERE_HEIGHT_PER_ALTITUDE));
  const top = getLimbPolygon(projection, 1 + height, "outside");
  const bottom = getLimbPolygon(projection, 1 - getLimbOverlap(view), "inside");
  const strip = top.flatMap((point, index) => [point, bottom[index]]);
  const shader = earth.skyEffect.makeShader([
    ...getViewUniforms(projection, sunDirection, pixelRatio),
    height,
  ]);
  fillTriangles(canvas, VertexMode.TriangleStrip, strip, shader, BlendMode.Screen);
  shader.dispose();
}

/** Everything behind the ground. It replaces the whole clip. */
export function drawSky(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  canvas.drawColor(Skia.Color(COLORS.background), BlendMode.Src);
  drawStars(canvas, earth.stars, view.projection);
  drawSun(canvas, view.sunDirection, view.projection);
  drawAtmosphere(canvas, earth, view);
}

/** Fills the projection's viewport with space, the atmosphere and the ground. */
export function drawEarth(canvas: SkCanvas, earth: Earth, view: EarthView): void {
  "worklet";
  const { projection } = view;
  canvas.save();
  canvas.clipRect(
    { x: 0, y: 0, width: projection.width, height: projection.height },
    ClipOp.Intersect,
    false,
  );
  drawSky(canvas, earth, view);
  const outline = getLimbPolygon(projection, 1 + getLimbOverlap(view), "outside");
  const shader = createGroundShader(earth, view);
  fillTriangles(canvas, VertexMode.TriangleFan, outline, shader, BlendMode.SrcOver);
  shader.dispose();
  canvas.restore();
}
