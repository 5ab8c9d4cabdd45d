import {
  Skia,
  TileMode,
  type SkCanvas,
  type SkFont,
  type SkShader,
} from "@shopify/react-native-skia";

import { createProjection, getLocalAxes, type Viewport } from "@/core/geo/camera";
import { getOrbitCamera, type Orbit, type OrbitLayout } from "@/core/geo/camera-orbit";
import type { GeoPoint } from "@/core/geo/geo-point";
import { getSunDirection } from "@/core/geo/sun";
import { addVectors, normalizeVector, scaleVector, type Vector3 } from "@/core/geo/vector";
import { COLORS } from "@/lib/colors";

import { drawEarth } from "./draw-earth";
import {
  drawAircraftMarker,
  drawDots,
  drawLabels,
  type AircraftMarker,
  type GlobeMarker,
} from "./draw-markers";
import { drawRouteLines } from "./draw-route-lines";
import type { LandMask } from "./land-mask";
import type { Earth } from "./load-earth";
import type { RouteLine } from "./route-line";

/** What a screen's globe shows. Lengths are in points. */
export interface GlobeScene {
  earth: Earth;
  layout: OrbitLayout;
  pixelRatio: number;
  lines: readonly RouteLine[];
  /** Airports that get a dot but no label. */
  dots: readonly GeoPoint[];
  markers: readonly GlobeMarker[];
  labelFont: SkFont | null;
  aircraft: AircraftMarker | null;
  /** Epoch milliseconds, or null to light the globe from beside the camera. */
  sunTime: number | null;
}

export interface GlobeTextures {
  landMask: LandMask | null;
  routeTexture: SkShader | null;
}

const FADE_HEIGHT_FRACTION = 0.17;
const FADE_ALPHAS = ["00", "1c", "66", "c4", "ff"];
const LABEL_MARGIN = 6;

/** From the upper left, so that the middle is in daylight and city lights show at the lower right. */
function getKeyLightDirection(target: GeoPoint): Vector3 {
  "worklet";
  const { east, north, up } = getLocalAxes(target);
  return normalizeVector(
    addVectors(up, addVectors(scaleVector(east, -1.45), scaleVector(north, 0.5))),
  );
}

function drawBottomFade(canvas: SkCanvas, { width, height }: Viewport): void {
  "worklet";
  const top = height * (1 - FADE_HEIGHT_FRACTION);
  const colors = FADE_ALPHAS.map((alpha) => Skia.Color(COLORS.background + alpha));
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: top },
    { x: 0, y: height - 1 },
    colors,
    null,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect({ x: 0, y: top, width, height: height - top + 1 }, paint);
  paint.dispose();
  shader.dispose();
}

export function drawGlobeScene(
  canvas: SkCanvas,
  scene: GlobeScene,
  orbit: Orbit,
  textures: GlobeTextures,
): void {
  "worklet";
  const { layout, lines, markers, labelFont, aircraft, sunTime } = scene;
  const projection = createProjection(getOrbitCamera(orbit, layout), layout);
  drawEarth(canvas, scene.earth, {
    projection,
    sunDirection: sunTime === null ? getKeyLightDirection(orbit) : getSunDirection(sunTime),
    landMasks: textures.landMask ? [textures.landMask] : [],
    routeTexture: textures.routeTexture,
    pixelRatio: scene.pixelRatio,
  });
  const lineWidth = Math.max(1.1, 2.4 / lines.length ** 0.25);
  if (lines.length > 0) drawRouteLines(canvas, projection, lines, { width: lineWidth, opacity: 1 });
  drawDots(canvas, projection, scene.dots, 1.9);
  drawBottomFade(canvas, layout);
  drawDots(canvas, projection, markers, 3.4);
  const aircraftBounds = aircraft && drawAircraftMarker(canvas, projection, aircraft);

  if (!labelFont) return;
  const top = layout.centerY - layout.radius;
  const labelBounds = {
    x: LABEL_MARGIN,
    y: top,
    width: layout.width - 2 * LABEL_MARGIN,
    height: layout.height - top - LABEL_MARGIN,
  };
  drawLabels(
    canvas,
    projection,
    markers,
    labelFont,
    labelBounds,
    aircraftBounds ? [aircraftBounds] : [],
  );
}
