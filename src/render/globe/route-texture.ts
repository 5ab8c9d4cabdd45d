import {
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPoint,
  type SkShader,
} from "@shopify/react-native-skia";

import type { GeoPoint } from "@/core/geo/geo-point";
import {
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  scaleVector,
  toUnitVector,
} from "@/core/geo/vector";

import { ROUTE_COLOR } from "./draw-route-lines";
import { createImageShader, rasterizeImage } from "./image-shader";

const WIDTH_PX = 3072;
const HEIGHT_PX = WIDTH_PX / 2;
const PIXELS_PER_RADIAN = WIDTH_PX / (2 * Math.PI);
/** Angles in radians. A line is about one point wide on a whole globe. */
const HALF_LINE_WIDTH = 0.0024;
const MAX_STEP_ANGLE = 0.07;
const MIN_STEP_ANGLE = 0.004;
const AIRPORT_RADIUS = 0.007;
const AIRPORT_COLOR = "#FFF1D6";
/** The drawing yields to the event loop after this many routes, so that the list stays responsive. */
const ROUTES_PER_BATCH = 40;

function toPixel(x: number, y: number, z: number, referenceX: number): SkPoint {
  const column = (Math.atan2(y, x) + Math.PI) * PIXELS_PER_RADIAN;
  return {
    x: column + Math.round((referenceX - column) / WIDTH_PX) * WIDTH_PX,
    y: Math.atan2(Math.sqrt(x * x + y * y), z) * PIXELS_PER_RADIAN,
  };
}

/** The outline of a great-circle band. Offsetting on the sphere keeps its width at any latitude. */
function getBandOutline(from: GeoPoint, to: GeoPoint): SkPoint[] {
  const start = toUnitVector(from);
  const end = toUnitVector(to);
  const cross = getCrossProduct(start, end);
  const crossLength = getVectorLength(cross);
  if (crossLength < 1e-9) return [];
  const totalAngle = Math.atan2(crossLength, getDotProduct(start, end));
  const tangent = getCrossProduct(scaleVector(cross, 1 / crossLength), start);
  const [offsetX, offsetY, offsetZ] = scaleVector(cross, HALF_LINE_WIDTH / crossLength);

  const leftEdge: SkPoint[] = [];
  const rightEdge: SkPoint[] = [];
  let referenceX = WIDTH_PX / 2;
  for (let angle = 0; ;) {
    const sine = Math.sin(angle);
    const cosine = Math.cos(angle);
    const x = start[0] * cosine + tangent[0] * sine;
    const y = start[1] * cosine + tangent[1] * sine;
    const z = start[2] * cosine + tangent[2] * sine;
    const left = toPixel(x + offsetX, y + offsetY, z + offsetZ, referenceX);
    referenceX = left.x;
    leftEdge.push(left);
    rightEdge.push(toPixel(x - offsetX, y - offsetY, z - offsetZ, referenceX));
    if (angle === totalAngle) return leftEdge.concat(rightEdge.reverse());
    // Straight lines of this projection bend more toward the poles.
    angle = Math.min(
      totalAngle,
      angle + Math.max(MIN_STEP_ANGLE, MAX_STEP_ANGLE * Math.sqrt(x * x + y * y)),
    );
  }
}

function drawBand(canvas: SkCanvas, from: GeoPoint, to: GeoPoint, paint: SkPaint): void {
  const outline = getBandOutline(from, to);
  if (outline.length === 0) return;
  const path = Skia.Path.Polygon(outline, true);
  canvas.drawPath(path, paint);
  // A band that runs off one side of the map continues on the other.
  const wrapCount = Math.floor(outline[outline.length / 2].x / WIDTH_PX);
  if (wrapCount !== 0) {
    canvas.save();
    canvas.translate(-wrapCount * WIDTH_PX, 0);
    canvas.drawPath(path, paint);
    canvas.restore();
  }
  path.dispose();
}

function drawAirport(canvas: SkCanvas, point: GeoPoint, paint: SkPaint): void {
  const [x, y, z] = toUnitVector(point);
  const center = toPixel(x, y, z, WIDTH_PX / 2);
  const height = 2 * AIRPORT_RADIUS * PIXELS_PER_RADIAN;
  const width = height / Math.max(0.1, Math.hypot(x, y));
  canvas.drawOval({ x: center.x - width / 2, y: center.y - height / 2, width, height }, paint);
}

/**
 * Draws routes into an equirectangular texture for the ground shader, after which a frame costs
 * the same for any number of them. The caller disposes of the result.
 */
export async function createRouteTexture(
  routes: readonly (readonly GeoPoint[])[],
  endpoints: readonly GeoPoint[],
): Promise<SkShader> {
  const image = await rasterizeImage(WIDTH_PX, HEIGHT_PX, async (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(ROUTE_COLOR));
    // Translucent lines add up along busy corridors and leave the Earth visible elsewhere.
    paint.setAlphaf(Math.max(0.3, Math.min(0.9, 9 / Math.sqrt(routes.length))));
    for (const [index, route] of routes.entries()) {
      if (index % ROUTES_PER_BATCH === 0) await new Promise((resolve) => setTimeout(resolve));
      for (let end = 1; end < route.length; end++)
        drawBand(canvas, route[end - 1], route[end], paint);
    }
    paint.setColor(Skia.Color(AIRPORT_COLOR));
    for (const endpoint of endpoints) drawAirport(canvas, endpoint, paint);
    paint.dispose();
  });
  const shader = createImageShader(image);
  image.dispose();
  return shader;
}
