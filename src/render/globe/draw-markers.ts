import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkRect,
} from "@shopify/react-native-skia";

import {
  getHeadingVector,
  projectPoint,
  projectPosition,
  type Projection,
} from "@/core/geo/camera";
import type { GeoPoint } from "@/core/geo/geo-point";
import { RADIANS_PER_DEGREE } from "@/core/geo/great-circle";
import { addVectors, scaleVector, toUnitVector } from "@/core/geo/vector";
import { COLORS } from "@/lib/colors";

import { LABEL_HEIGHT, layOutLabels } from "./label-layout";

export interface GlobeMarker extends GeoPoint {
  label: string;
}

export interface AircraftMarker extends GeoPoint {
  headingDeg: number;
}

const LABEL_PADDING = 8;
const LABEL_BACKGROUND = "rgba(5, 7, 13, 0.82)";
const LABEL_BORDER = "rgba(244, 239, 230, 0.22)";
const OUTLINE_COLOR = "rgba(5, 7, 13, 0.6)";
/** The height of capitals as a fraction of the font size. */
const CAP_HEIGHT = 0.71;
const AIRCRAFT_SIZE = 26;
/** Seen from above with its nose toward -y. */
const AIRCRAFT_OUTLINE =
  "M0-13C1.3-13 1.9-11 1.9-9V-3.6L12.5 3V5.4L1.9 2.2V8L5 10.6V12.4L0 11.2L-5 12.4V10.6L-1.9 8V2.2L-12.5 5.4V3L-1.9-3.6V-9C-1.9-11-1.3-13 0-13Z";

function createPaint(color: string, strokeWidth?: number): SkPaint {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

export function drawDots(
  canvas: SkCanvas,
  projection: Projection,
  points: readonly GeoPoint[],
  radius: number,
): void {
  "worklet";
  const outline = createPaint(OUTLINE_COLOR);
  const fill = createPaint(COLORS.foreground);
  for (const point of points) {
    const { x, y, isVisible } = projectPoint(projection, point);
    if (!isVisible) continue;
    canvas.drawCircle(x, y, radius * 1.4, outline);
    canvas.drawCircle(x, y, radius, fill);
  }
  outline.dispose();
  fill.dispose();
}

export function drawLabels(
  canvas: SkCanvas,
  projection: Projection,
  markers: readonly GlobeMarker[],
  font: SkFont,
  bounds: SkRect,
  obstacles: readonly SkRect[],
): void {
  "worklet";
  const anchors = markers
    .map((marker) => {
      const advances = font.getGlyphWidths(font.getGlyphIDs(marker.label));
      const labelWidth = advances.reduce((sum, advance) => sum + advance, 2 * LABEL_PADDING);
      return { ...projectPoint(projection, marker), label: marker.label, labelWidth };
    })
    .filter((anchor) => anchor.isVisible);

  const background = createPaint(LABEL_BACKGROUND);
  const border = createPaint(LABEL_BORDER, 0.75);
  const text = createPaint(COLORS.foreground);
  const baseline = (LABEL_HEIGHT + font.getSize() * CAP_HEIGHT) / 2;
  layOutLabels(anchors, bounds, obstacles).forEach((rect, index) => {
    if (!rect) return;
    const pill = { rect, rx: LABEL_HEIGHT / 2, ry: LABEL_HEIGHT / 2 };
    canvas.drawRRect(pill, background);
    canvas.drawRRect(pill, border);
    canvas.drawText(anchors[index].label, rect.x + LABEL_PADDING, rect.y + baseline, text, font);
  });
  for (const paint of [background, border, text]) paint.dispose();
}

/** Returns the area that the icon covers, or null when it is behind the Earth. */
export function drawAircraftMarker(
  canvas: SkCanvas,
  projection: Projection,
  aircraft: AircraftMarker,
): SkRect | null {
  "worklet";
  const { x, y, isVisible } = projectPoint(projection, aircraft);
  const path = isVisible ? Skia.Path.MakeFromSVGString(AIRCRAFT_OUTLINE) : null;
  if (!path) return null;
  const step = scaleVector(getHeadingVector(aircraft, aircraft.headingDeg), 0.001);
  const ahead = projectPosition(projection, addVectors(toUnitVector(aircraft), step));

  const outline = createPaint(OUTLINE_COLOR, 2.5);
  const fill = createPaint("white");
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(Math.atan2(ahead.x - x, y - ahead.y) / RADIANS_PER_DEGREE, 0, 0);
  canvas.drawPath(path, outline);
  canvas.drawPath(path, fill);
  canvas.restore();
  for (const object of [outline, fill, path]) object.dispose();
  return {
    x: x - AIRCRAFT_SIZE / 2,
    y: y - AIRCRAFT_SIZE / 2,
    width: AIRCRAFT_SIZE,
    height: AIRCRAFT_SIZE,
  };
}
