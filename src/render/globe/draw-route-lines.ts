import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPath,
  type SkPoint,
} from "@shopify/react-native-skia";

import { projectPosition, type Projection } from "@/core/geo/camera";
import { addVectors, scaleVector, type Vector3 } from "@/core/geo/vector";

import type { RouteLine } from "./route-line";

export interface RouteStyle {
  /** Of the solid core, in viewport units. */
  width: number;
  opacity: number;
}

export const ROUTE_COLOR = "#FFB84A";
/** Stacked strokes make the glow, because a blur would cost an extra pass on every frame. */
const STROKES = [
  { color: "#FF9420", widthFactor: 4.6, alpha: 0.08 },
  { color: "#FF9420", widthFactor: 2.5, alpha: 0.2 },
  { color: ROUTE_COLOR, widthFactor: 1, alpha: 1 },
];
const BISECTION_STEP_COUNT = 10;
/** A line is cut this many viewport heights from the centre, which keeps its path small. */
const MAX_OFFSCREEN_DISTANCE = 1.5;

function projectVisiblePosition(projection: Projection, position: Vector3): SkPoint | null {
  "worklet";
  const point = projectPosition(projection, position);
  const limit = MAX_OFFSCREEN_DISTANCE * Math.max(projection.width, projection.height);
  const x = point.x - projection.centerX;
  const y = point.y - projection.centerY;
  return point.isVisible && x * x + y * y < limit * limit ? point : null;
}

/** The last visible point on the segment from `visibleEnd` to `hiddenEnd`. */
function findClipPoint(projection: Projection, visibleEnd: Vector3, hiddenEnd: Vector3): SkPoint {
  "worklet";
  let visible = visibleEnd;
  let hidden = hiddenEnd;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = scaleVector(addVectors(visible, hidden), 0.5);
    if (projectVisiblePosition(projection, middle)) visible = middle;
    else hidden = middle;
  }
  return projectPosition(projection, visible);
}

/** The visible runs of the line's bridged or of its observed segments, as screen polylines. */
export function getVisibleRuns(
  projection: Projection,
  line: RouteLine,
  isBridged: boolean,
): SkPoint[][] {
  "worklet";
  const { positions } = line;
  const runs: SkPoint[][] = [];
  let run: SkPoint[] | null = null;
  let isStartHidden = false;
  for (let index = 1; index < line.isBridged.length; index++) {
    if (line.isBridged[index] !== isBridged) {
      run = null;
      isStartHidden = false;
      continue;
    }
    const offset = index * 3;
    const end: Vector3 = [positions[offset], positions[offset + 1], positions[offset + 2]];
    const endPoint = projectVisiblePosition(projection, end);
    if (run && endPoint) {
      run.push(endPoint);
      continue;
    }
    if (isStartHidden && !endPoint) continue;
    isStartHidden = !endPoint;
    const start: Vector3 = [positions[offset - 3], positions[offset - 2], positions[offset - 1]];
    if (!run) {
      const startPoint = projectVisiblePosition(projection, start);
      if (!startPoint && !endPoint) continue;
      run = [startPoint ?? findClipPoint(projection, end, start)];
      runs.push(run);
    }
    run.push(endPoint ?? findClipPoint(projection, start, end));
    if (!endPoint) run = null;
  }
  return runs;
}

/** The caller disposes of the path. */
export function traceRouteLines(
  projection: Projection,
  lines: readonly RouteLine[],
  isBridged: boolean,
): SkPath {
  "worklet";
  const builder = Skia.PathBuilder.Make();
  for (const line of lines) {
    for (const run of getVisibleRuns(projection, line, isBridged)) builder.addPoly(run, false);
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

export function drawRouteLines(
  canvas: SkCanvas,
  projection: Projection,
  lines: readonly RouteLine[],
  style: RouteStyle,
): void {
  "worklet";
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const observedPath = traceRouteLines(projection, lines, false);
  for (const stroke of STROKES) {
    paint.setColor(Skia.Color(stroke.color));
    paint.setAlphaf(stroke.alpha * style.opacity);
    paint.setStrokeWidth(stroke.widthFactor * style.width);
    canvas.drawPath(observedPath, paint);
  }

  const bridgedPath = traceRouteLines(projection, lines, true);
  const dashes = Skia.PathEffect.MakeDash([style.width * 1.6, style.width * 2.8]);
  paint.setPathEffect(dashes);
  paint.setStrokeWidth(style.width * 0.85);
  canvas.drawPath(bridgedPath, paint);
  for (const object of [paint, dashes, observedPath, bridgedPath]) object.dispose();
}
