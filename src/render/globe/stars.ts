import {
  PointMode,
  Skia,
  StrokeCap,
  TileMode,
  type SkCanvas,
  type SkPoint,
} from "@shopify/react-native-skia";

import type { Projection } from "@/core/geo/camera";
import {
  getDotProduct,
  getVectorLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from "@/core/geo/vector";

const STAR_COUNT = 3000;
const PATCH_GRID_SIZE = 10;
/** Diameters are fractions of the viewport's width. */
const STAR_CLASSES = [
  { color: "rgba(176, 196, 255, 0.42)", diameter: 0.0019 },
  { color: "rgba(255, 240, 222, 0.55)", diameter: 0.0024 },
  { color: "rgba(226, 236, 255, 0.9)", diameter: 0.0031 },
];
const SUN_GLOW_ANGLE = 0.2;
const SUN_COLORS = ["#FFFFFF", "#FFF8E8", "#FFDCA0A0", "#FFB86E38", "#FFA0600F", "#FFA06000"];
const SUN_COLOR_STOPS = [0, 0.05, 0.1, 0.26, 0.58, 1];

/** The stars nearest to `center`, so that a frame can skip all of them at once. */
export interface StarPatch {
  center: Vector3;
  /** The angle from `center` to the farthest star, in radians. */
  radius: number;
  /** x, y, z and the class index of each star. Flat, because it is copied to the UI thread. */
  stars: number[];
}

/** Evenly scattered stars. They are decoration, not a star catalogue. */
export function createStars(): StarPatch[] {
  let state = 1;
  function getRandom(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  function toDirection(height: number, turn: number): Vector3 {
    const z = height * 2 - 1;
    const radius = Math.sqrt(1 - z * z);
    return [radius * Math.cos(turn * 2 * Math.PI), radius * Math.sin(turn * 2 * Math.PI), z];
  }

  const patches = Array.from({ length: PATCH_GRID_SIZE ** 2 }, (_, index): StarPatch => {
    const [row, column] = [Math.floor(index / PATCH_GRID_SIZE), index % PATCH_GRID_SIZE];
    const center = toDirection((row + 0.5) / PATCH_GRID_SIZE, (column + 0.5) / PATCH_GRID_SIZE);
    return { center, radius: 0, stars: [] };
  });
  for (let index = 0; index < STAR_COUNT; index++) {
    const [height, turn] = [getRandom(), getRandom()];
    const row = Math.floor(height * PATCH_GRID_SIZE);
    const patch = patches[row * PATCH_GRID_SIZE + Math.floor(turn * PATCH_GRID_SIZE)];
    const direction = toDirection(height, turn);
    const rank = index % 20;
    patch.stars.push(...direction, rank === 0 ? 2 : rank < 6 ? 1 : 0);
    patch.radius = Math.max(patch.radius, Math.acos(getDotProduct(direction, patch.center)));
  }
  return patches;
}

/** The stars in the viewport that the Earth does not cover, by class. */
function projectStars(patches: readonly StarPatch[], projection: Projection): SkPoint[][] {
  "worklet";
  const { width, height, centerX, centerY, focalLength, position, forward, right, up } = projection;
  const cornerDistance = Math.hypot(width / 2, Math.max(centerY, height - centerY));
  const cornerAngle = Math.atan(cornerDistance / focalLength);
  const minDepth = Math.cos(cornerAngle);
  const nadir = normalizeVector(scaleVector(position, -1));
  const limbAngle = Math.asin(1 / getVectorLength(position));
  const limbCosine = Math.cos(limbAngle);

  const pointsByClass: SkPoint[][] = [[], [], []];
  for (const { center, radius, stars } of patches) {
    if (getDotProduct(center, forward) < Math.cos(cornerAngle + radius)) continue;
    if (radius < limbAngle && getDotProduct(center, nadir) > Math.cos(limbAngle - radius)) continue;
    for (let offset = 0; offset < stars.length; offset += 4) {
      const direction: Vector3 = [stars[offset], stars[offset + 1], stars[offset + 2]];
      const depth = getDotProduct(direction, forward);
      if (depth < minDepth || getDotProduct(direction, nadir) > limbCosine) continue;
      const x = centerX + (getDotProduct(direction, right) * focalLength) / depth;
      if (x < 0 || x > width) continue;
      const y = centerY - (getDotProduct(direction, up) * focalLength) / depth;
      pointsByClass[stars[offset + 3]].push({ x, y });
    }
  }
  return pointsByClass;
}

export function drawStars(
  canvas: SkCanvas,
  stars: readonly StarPatch[],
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
