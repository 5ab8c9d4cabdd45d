import {
  PointMode,
  Skia,
  StrokeCap,
  TileMode,
  type SkCanvas,
  type SkPoint,
} from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import { getDotProduct, type Vector3 } from "@/core/geo/vector";

const STAR_COUNT = 3000;
/** Diameters are fractions of the viewport's width. */
const STAR_CLASSES = [
  { color: "rgba(176, 196, 255, 0.42)", diameter: 0.0019 },
  { color: "rgba(255, 240, 222, 0.55)", diameter: 0.0024 },
  { color: "rgba(226, 236, 255, 0.9)", diameter: 0.0031 },
];
const SUN_GLOW_ANGLE = 0.2;
const SUN_COLORS = ["#FFFFFF", "#FFF8E8", "#FFDCA0A0", "#FFB86E38", "#FFA0600F", "#FFA06000"];
const SUN_COLOR_STOPS = [0, 0.05, 0.1, 0.26, 0.58, 1];

/** Evenly scattered unit vectors as x, y, z triples. They are decoration, not a star catalogue. */
export function createStars(): number[] {
  let state = 1;
  function getRandom(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  const stars: number[] = [];
  for (let index = 0; index < STAR_COUNT; index++) {
    const z = getRandom() * 2 - 1;
    const angle = getRandom() * 2 * Math.PI;
    const radius = Math.sqrt(1 - z * z);
    stars.push(radius * Math.cos(angle), radius * Math.sin(angle), z);
  }
  return stars;
}

/** The stars in the viewport that the Earth does not cover, by class. */
function projectStars(stars: readonly number[], projection: Projection): SkPoint[][] {
  "worklet";
  // Scalar arithmetic, because this runs for every star of every frame.
  const { width, height, centerX, centerY, focalLength, position, right, up } = projection;
  const [forwardX, forwardY, forwardZ] = projection.forward;
  const cornerDistance = Math.hypot(width / 2, Math.max(centerY, height - centerY));
  const minDepth = focalLength / Math.hypot(focalLength, cornerDistance);
  const limbRange = Math.sqrt(getDotProduct(position, position) - 1);

  const pointsByClass: SkPoint[][] = [[], [], []];
  for (let offset = 0; offset < stars.length; offset += 3) {
    const x = stars[offset];
    const y = stars[offset + 1];
    const z = stars[offset + 2];
    const depth = x * forwardX + y * forwardY + z * forwardZ;
    if (depth < minDepth || x * position[0] + y * position[1] + z * position[2] < -limbRange)
      continue;
    const screenX = centerX + ((x * right[0] + y * right[1] + z * right[2]) * focalLength) / depth;
    if (screenX < 0 || screenX > width) continue;
    const screenY = centerY - ((x * up[0] + y * up[1] + z * up[2]) * focalLength) / depth;
    const rank = (offset / 3) % 20;
    pointsByClass[rank === 0 ? 2 : rank < 6 ? 1 : 0].push({ x: screenX, y: screenY });
  }
  return pointsByClass;
}

export function drawStars(
  canvas: SkCanvas,
  stars: readonly number[],
  projection: Projection,
): void {
  "worklet";
  const paint = Skia.Paint();
  paint.setStrokeCap(StrokeCap.Round);
  projectStars(stars, projection).forEach((points, index) => {
    if (points.length === 0) return;
    paint.setColor(Skia.Color(STAR_CLASSES[index].color));
    paint.setStrokeWidth(STAR_CLASSES[index].diameter * projection.width);
    canvas.drawPoints(PointMode.Points, points, paint);
  });
  paint.dispose();
}

/** Draw it before the ground, which covers it as it sets. */
export function drawSun(canvas: SkCanvas, sunDirection: Vector3, projection: Projection): void {
  "worklet";
  const depth = getDotProduct(sunDirection, projection.forward);
  if (depth < 0.5) return;
  const scale = projection.focalLength / depth;
  const x = projection.centerX + getDotProduct(sunDirection, projection.right) * scale;
  const y = projection.centerY - getDotProduct(sunDirection, projection.up) * scale;
  const radius = SUN_GLOW_ANGLE * projection.focalLength;
  const colors = SUN_COLORS.map((color) => Skia.Color(color));
  const shader = Skia.Shader.MakeRadialGradient(
    { x, y },
    radius,
    colors,
    SUN_COLOR_STOPS,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  canvas.drawCircle(x, y, radius, paint);
  paint.dispose();
  shader.dispose();
}
