import { ClipOp, type SkCanvas, Skia } from "@shopify/react-native-skia";

import type { AircraftProportions } from "@/core/aircraft/aircraft-proportions";

import { type AircraftMesh, CELL_PADDING, flattenParts } from "./aircraft-mesh";
import { listFractions, type Material } from "./aircraft-part";
import { NACELLE_PROFILE } from "./engine-geometry";
import { KINK_FRACTION, WINGTIP_U } from "./wing-geometry";

/** The livery stores weights, not colours: brightness, accent paint, emission at night and opacity. */
type Finish = readonly [number, number, number, number];
type Outline = (readonly [number, number])[];

/** Fills shapes given in the texture coordinates of one part. */
interface Painter {
  fillRect: (finish: Finish, u0: number, u1: number, v0?: number, v1?: number) => void;
  fillPolygon: (finish: Finish, outline: Outline) => void;
}

const WHITE = createGrey(1);
const BLACK = createGrey(0);
const ACCENT: Finish = [1, 1, 0, 1];
const LIT_WHITE: Finish = [1, 0, 0.36, 1];
const WINDOW: Finish = [0.08, 0, 1, 1];
/** Windows are drawn larger than life on long aircraft, so that each still covers a few pixels. */
const WINDOW_PITCH_PER_LENGTH = 1 / 64;
const MIN_WINDOW_PITCH_M = 0.62;
const DOOR_SPACING_M = 19;

/** Fraction of the nose length and degrees from the top of the fuselage. */
const COCKPIT_OUTLINE: Outline = [
  [0.22, -10],
  [0.22, 0],
  [0.235, 18],
  [0.27, 33],
  [0.36, 48],
  [0.52, 60],
  [0.54, 46],
  [0.44, 33],
  [0.38, 19],
  [0.35, 0],
  [0.35, -10],
];

function createGrey(brightness: number, opacity = 1): Finish {
  return [brightness, 0, 0, opacity];
}

function paintWindowRow(
  painter: Painter,
  proportions: AircraftProportions,
  start: number,
  end: number,
  v: number,
): void {
  const { length, fuselage } = proportions;
  const pitch = Math.max(MIN_WINDOW_PITCH_M, WINDOW_PITCH_PER_LENGTH * length);
  const halfHeight = (0.28 * pitch) / (Math.PI * fuselage.height);
  const width = (0.5 * pitch) / length;
  const cabinCount = Math.max(1, Math.round((end - start) / DOOR_SPACING_M));
  const doorInterval = Math.round((end - start) / cabinCount / pitch);
  for (let index = 0; index <= cabinCount * doorInterval; index++) {
    const u = (start + index * pitch) / length;
    if (index % doorInterval === 0) {
      painter.fillRect(
        createGrey(0.68),
        u - 0.6 * width,
        u + 1.6 * width,
        v - 2.6 * halfHeight,
        v + 4.6 * halfHeight,
      );
      painter.fillRect(
        WHITE,
        u - 0.4 * width,
        u + 1.4 * width,
        v - 2.2 * halfHeight,
        v + 4.2 * halfHeight,
      );
    } else {
      painter.fillRect(WINDOW, u, u + width, v - halfHeight, v + halfHeight);
    }
  }
}

function paintFuselage(painter: Painter, proportions: AircraftProportions): void {
  const { length, fuselage } = proportions;
  const { noseLength, upperDeck } = fuselage;
  painter.fillRect(WHITE, -1, 2);
  painter.fillRect(createGrey(0.84), -1, 2, 0.345, 0.5);
  painter.fillRect(createGrey(0.55), 0.984, 2);
  painter.fillRect(BLACK, 0.998, 2);

  const [cockpitShift, cockpitScale] = upperDeck === "hump" ? [0.2, 0.72] : [0, 1];
  painter.fillPolygon(
    BLACK,
    COCKPIT_OUTLINE.map(([fraction, degrees]) => [
      ((fraction + cockpitShift) * noseLength) / length,
      (degrees * cockpitScale) / 360,
    ]),
  );

  const cabinEnd = length - 2.4 * fuselage.height;
  paintWindowRow(
    painter,
    proportions,
    0.85 * noseLength,
    cabinEnd,
    upperDeck === "full" ? 0.255 : 0.205,
  );
  if (upperDeck === "full") paintWindowRow(painter, proportions, 1.1 * noseLength, cabinEnd, 0.15);
  if (upperDeck === "hump")
    paintWindowRow(painter, proportions, 0.9 * noseLength, 0.33 * length, 0.105);
}

function paintWing(painter: Painter, { wing }: AircraftProportions): void {
  const kinkU = KINK_FRACTION * WINGTIP_U;
  const gap = createGrey(0.5);
  painter.fillRect(createGrey(0.86), -1, 2);
  painter.fillRect(createGrey(0.76), -1, 0.84, 0.2, 0.41);
  painter.fillRect(createGrey(0.93), -1, 2, 0.44, 0.53);
  painter.fillRect(gap, -1, 0.85, 0.134, 0.146);
  painter.fillRect(createGrey(0.62), 0.04, 0.87, 0.435, 0.444);
  for (const u of [kinkU, 0.63, 0.85]) painter.fillRect(gap, u - 0.002, u + 0.002, -1, 0.14);
  for (const step of listFractions(5)) {
    const u = kinkU + step * (0.63 - kinkU);
    painter.fillRect(createGrey(0.62), u - 0.0015, u + 0.0015, 0.14, 0.2);
  }
  painter.fillRect(ACCENT, WINGTIP_U, 2);
  if (wing.isHighMounted) return;
  // Ambient occlusion beside the fuselage.
  for (const step of listFractions(12))
    painter.fillRect(createGrey(0, 0.035), -1, 0.12 * step ** 1.5);
}

function paintTailplane(painter: Painter): void {
  painter.fillRect(createGrey(0.9), -1, 2);
  painter.fillRect(createGrey(0.55), -1, 0.94, 0.132, 0.148);
}

function paintFin(painter: Painter): void {
  painter.fillRect(ACCENT, -1, 2);
  const steps = listFractions(12);
  const getArcPoint = (step: number, rise: number): readonly [number, number] => [
    0.2 + rise * Math.sin((step * Math.PI) / 2),
    0.44 - 0.46 * step ** 1.15,
  ];
  const upperArc = steps.map((step) => getArcPoint(step, 0.5));
  const lowerArc = steps.map((step) => getArcPoint(step, 0.36)).reverse();
  painter.fillPolygon(LIT_WHITE, [...upperArc, ...lowerArc]);
}

function paintNacelle(painter: Painter): void {
  const step = 1 / (NACELLE_PROFILE.length - 1);
  painter.fillRect(WHITE, -1, 2);
  painter.fillRect(createGrey(0.66), -1, 2.9 * step);
  painter.fillRect(createGrey(0.03), -1, 1.2 * step);
  painter.fillRect(createGrey(0.4), -1, 0.24 * step);
  painter.fillRect(createGrey(0.04), 5 * step, 2);
  painter.fillRect(createGrey(0.52), 6 * step, 2);
  painter.fillRect(createGrey(0.18), 7 * step, 2);
}

function paintCowling(painter: Painter): void {
  painter.fillRect(WHITE, -1, 2);
  painter.fillRect(createGrey(0.1), -1, 0.33);
}

function paintPropeller(painter: Painter): void {
  painter.fillRect(createGrey(0.7, 0.26), 0.06, 0.94);
  painter.fillRect([1, 1, 0, 0.45], 0.47, 0.53);
}

const MATERIAL_PAINTERS: Record<
  Material,
  (painter: Painter, proportions: AircraftProportions) => void
> = {
  fuselage: paintFuselage,
  wing: paintWing,
  tailplane: paintTailplane,
  fin: paintFin,
  nacelle: paintNacelle,
  cowling: paintCowling,
  propeller: paintPropeller,
  fairing: (painter) => painter.fillRect(createGrey(0.84), -1, 2),
};

/** Paints each part's atlas cell. Shapes are given for v up to 0.5 and mirrored onto the other half. */
export function drawLivery(
  canvas: SkCanvas,
  mesh: AircraftMesh,
  proportions: AircraftProportions,
): void {
  const paint = Skia.Paint();
  const painter: Painter = {
    fillRect(finish, u0, u1, v0 = -1, v1 = 2) {
      paint.setColor(Float32Array.from(finish));
      canvas.drawRect({ x: u0, y: v0, width: u1 - u0, height: v1 - v0 }, paint);
    },
    fillPolygon(finish, outline) {
      const path = Skia.Path.Polygon(
        outline.map(([x, y]) => ({ x, y })),
        true,
      );
      paint.setColor(Float32Array.from(finish));
      canvas.drawPath(path, paint);
      path.dispose();
    },
  };

  for (const { cell, material } of flattenParts(mesh.root)) {
    const halfHeight = cell.height / 2;
    for (const side of [1, -1]) {
      canvas.save();
      canvas.translate(cell.x, cell.y + halfHeight);
      canvas.scale(1, side);
      canvas.translate(0, -halfHeight);
      const [width, height] = [cell.width + 2 * CELL_PADDING, halfHeight + CELL_PADDING];
      canvas.clipRect(
        { x: -CELL_PADDING, y: -CELL_PADDING, width, height },
        ClipOp.Intersect,
        false,
      );
      canvas.scale(cell.width, cell.height);
      MATERIAL_PAINTERS[material](painter, proportions);
      canvas.restore();
    }
  }
  paint.dispose();
}
