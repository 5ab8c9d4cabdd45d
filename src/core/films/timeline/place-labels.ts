import { projectPosition, type ScreenPoint } from "@/core/geo/camera";

import { FILM_WIDTH_PX } from "./film-input";
import { doBoxesOverlap, SAFE_AREA, toPointBox, type Box } from "./film-layout";
import type { FilmScene } from "./film-scene";
import {
  KEYFRAME_RATE,
  type FilmMotion,
  type LabelAnchor,
  type PhotoSlot,
  type PlaceLabel,
} from "./film-timeline";
import { getLabelBoxes } from "./label-boxes";
import { getScreenBox, projectAnchor } from "./label-geometry";
import { createOccupancy, canFitLabel, reserveLabelBox, type Occupancy } from "./label-occupancy";
import { requestLabels, type LabelRequest } from "./label-requests";

export const LABEL_FADE_SEC = 0.2;

/** One second at full opacity, and both fades. */
const MIN_KEYFRAME_SPAN = Math.round((1 + 2 * LABEL_FADE_SEC) * KEYFRAME_RATE);
/** The search ends at the first option that stays this long. */
const SUFFICIENT_KEYFRAME_SPAN = 2 * KEYFRAME_RATE;
/** A later option must stay this many keyframes longer to win over an earlier one. */
const PREFERENCE_KEYFRAME_COUNT = 5;
/** Keeps a sea's name below the horizon. */
const MIN_SEA_LABEL_TOP = 630;
const ROUTE_MARGIN_PX = 16;
const ROUTE_POINTS_PER_LEG = 100;

interface LabelOption {
  anchor: LabelAnchor;
  box: Box;
}

/** Indices into a list of occupancies, both inclusive. */
interface Run {
  start: number;
  end: number;
}

/** Points of the route that are on screen in `scene`. */
function listRouteBoxes({ legs }: FilmMotion, { projection, legIndex }: FilmScene): Box[] {
  const boxes: Box[] = [];
  for (const { trail } of legs.slice(0, legIndex + 2).map((leg) => leg.path)) {
    const stride = Math.ceil(trail.length / ROUTE_POINTS_PER_LEG);
    for (let index = 0; index < trail.length; index += stride) {
      const point = projectPosition(projection, trail[index].position);
      if (!point.isVisible) continue;
      const box = toPointBox(point);
      if (doBoxesOverlap(box, SAFE_AREA)) boxes.push(box);
    }
  }
  return boxes;
}

/** Every anchor with every box, those that leave the route uncovered in `scene` first. */
function listOptions(motion: FilmMotion, request: LabelRequest, scene: FilmScene): LabelOption[] {
  const routeBoxes = listRouteBoxes(motion, scene);
  const boxes = getLabelBoxes(request.kind, request.text, request.gapsPx);
  const clear: LabelOption[] = [];
  const covering: LabelOption[] = [];
  for (const anchor of request.anchors) {
    const point = projectAnchor(anchor, scene);
    for (const box of boxes) {
      const screenBox = getScreenBox(box, point);
      const isCovering = routeBoxes.some((routeBox) =>
        doBoxesOverlap(screenBox, routeBox, ROUTE_MARGIN_PX),
      );
      (isCovering ? covering : clear).push({ anchor, box });
    }
  }
  // A sea's name has no panel that would keep it legible over the trail.
  return request.kind === "sea" ? clear : [...clear, ...covering];
}

/** A sea's name has no leader, so its anchor must be in frame. Any other label must not hide its dot. */
function isMisplaced({ kind }: LabelRequest, box: Box, point: ScreenPoint): boolean {
  if (kind !== "sea") return doBoxesOverlap(box, toPointBox(point), 10);
  return box.top < MIN_SEA_LABEL_TOP || point.x < 0 || point.x > FILM_WIDTH_PX;
}

/** Finds every run of at least `minSpan`, so it probes only one keyframe in that many. */
function findLongestRun(
  request: LabelRequest,
  relativeBox: Box,
  points: readonly ScreenPoint[],
  window: readonly Occupancy[],
  minSpan: number,
): Run {
  function isFree(index: number): boolean {
    const box = getScreenBox(relativeBox, points[index]);
    return (
      !isMisplaced(request, box, points[index]) && canFitLabel(window[index], box, points[index])
    );
  }

  let longest = { start: 0, end: 0 };
  for (let probeIndex = minSpan; probeIndex < window.length; probeIndex += minSpan + 1) {
    if (!isFree(probeIndex)) continue;
    const run = { start: probeIndex, end: probeIndex };
    while (run.start > 0 && isFree(run.start - 1)) run.start--;
    while (run.end < window.length - 1 && isFree(run.end + 1)) run.end++;
    if (run.end - run.start > longest.end - longest.start) longest = run;
    probeIndex = run.end + 1;
  }
  return longest;
}

function findPlacement(
  motion: FilmMotion,
  request: LabelRequest,
  window: readonly Occupancy[],
): (LabelOption & Run) | null {
  if (window.length <= MIN_KEYFRAME_SPAN || request.anchors.length === 0) return null;
  const sufficientSpan = Math.min(window.length - 1, SUFFICIENT_KEYFRAME_SPAN);
  const pointsByAnchor = new Map<LabelAnchor, ScreenPoint[]>();
  let best: (LabelOption & Run) | null = null;
  for (const option of listOptions(motion, request, window[window.length >> 1].scene)) {
    const points =
      pointsByAnchor.get(option.anchor) ??
      window.map(({ scene }) => projectAnchor(option.anchor, scene));
    pointsByAnchor.set(option.anchor, points);
    const requiredSpan: number = best
      ? best.end - best.start + PREFERENCE_KEYFRAME_COUNT
      : MIN_KEYFRAME_SPAN;
    const run = findLongestRun(request, option.box, points, window, requiredSpan);
    if (run.end - run.start < requiredSpan) continue;
    best = { ...option, ...run };
    if (run.end - run.start >= sufficientSpan) break;
  }
  return best;
}

/**
 * Gives each requested label one fixed offset and one unbroken time span in which it overlaps nothing,
 * so labels neither jump nor flicker. A label without such a span is left out.
 */
export function placeLabels(
  motion: FilmMotion,
  scenes: readonly FilmScene[],
  photos: readonly PhotoSlot[],
): PlaceLabel[] {
  const occupancies = scenes.map((scene) => createOccupancy(motion, scene, photos));
  const labels: PlaceLabel[] = [];
  for (const request of requestLabels(motion)) {
    const { kind, text } = request;
    const isRepeat = labels.some(
      (label) =>
        label.text === text && label.startSec < request.endSec && request.startSec < label.endSec,
    );
    const firstIndex = Math.max(0, Math.ceil(request.startSec * KEYFRAME_RATE));
    const window = occupancies.slice(firstIndex, Math.floor(request.endSec * KEYFRAME_RATE) + 1);
    const placement = isRepeat ? null : findPlacement(motion, request, window);
    if (!placement) continue;

    const { anchor, box, start, end } = placement;
    for (const occupancy of window.slice(start, end + 1)) {
      const point = projectAnchor(anchor, occupancy.scene);
      reserveLabelBox(occupancy, getScreenBox(box, point), point);
    }
    const [startSec, endSec] = [window[start].scene.timeSec, window[end].scene.timeSec];
    // A label on the last frame stays, instead of fading out.
    labels.push({
      kind,
      text,
      anchor,
      box,
      startSec,
      endSec: endSec < motion.lengthSec ? endSec : endSec + 1,
    });
  }
  return labels;
}
