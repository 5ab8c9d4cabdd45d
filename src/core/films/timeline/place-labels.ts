import { projectPosition, type ScreenPoint } from "@/core/geo/camera";
import type { Vector3 } from "@/core/geo/vector";

import {
  CLOSING_FIGURES_TOP,
  CLOSING_TITLE_BOTTOM,
  COUNTERS_BOTTOM,
  doBoxesOverlap,
  isBoxInside,
  OPENING_TITLE_BOTTOM,
  SAFE_AREA,
  translateBox,
  type Box,
} from "./film-layout";
import { getAircraftBox, type FilmScene } from "./film-scene";
import { KEYFRAME_RATE, type FilmMotion, type PhotoSlot, type PlaceLabel } from "./film-timeline";
import { getLabelBoxes } from "./label-boxes";
import { requestLabels, type LabelRequest } from "./label-requests";

export const MAX_LABEL_COUNT = 5;
export const LABEL_FADE_SEC = 0.2;

/** One second at full opacity, and both fades. */
const MIN_KEYFRAME_SPAN = Math.round((1 + 2 * LABEL_FADE_SEC) * KEYFRAME_RATE);
/** Also covers the movement between two keyframes. */
const LABEL_MARGIN_PX = 18;
/** A later option must stay on screen this many keyframes longer to win over an earlier one. */
const PREFERENCE_KEYFRAME_COUNT = 3;

/** What is taken on screen at one keyframe. */
interface Occupancy {
  scene: FilmScene;
  area: Box;
  aircraftBox: Box | null;
  boxes: Box[];
  labelCount: number;
}

interface Placement {
  position: Vector3;
  box: Box;
  startIndex: number;
  endIndex: number;
}

function createOccupancy(
  motion: FilmMotion,
  scene: FilmScene,
  photos: readonly PhotoSlot[],
): Occupancy {
  const { timeSec } = scene;
  const isClosing = timeSec >= motion.pullBack.startSec + 0.5;
  const isOpening = timeSec <= motion.openingTitle.endSec;
  const headerBottom = isOpening
    ? OPENING_TITLE_BOTTOM
    : isClosing
      ? CLOSING_TITLE_BOTTOM
      : COUNTERS_BOTTOM;
  const stepSec = 1 / KEYFRAME_RATE;
  return {
    scene,
    area: {
      ...SAFE_AREA,
      top: headerBottom + LABEL_MARGIN_PX,
      bottom: (isClosing ? CLOSING_FIGURES_TOP : SAFE_AREA.bottom) - LABEL_MARGIN_PX,
    },
    // In a wide film the aircraft darts about, and passes under the labels instead.
    aircraftBox:
      motion.isWide || scene.aircraft.lengthPx === 0 ? null : getAircraftBox(scene.aircraft),
    boxes: photos
      .filter((photo) => timeSec > photo.startSec - stepSec && timeSec < photo.endSec + stepSec)
      .map((photo) => photo.box),
    labelCount: 0,
  };
}

/** Whether `box` lies across the line along which the aircraft flies. */
function isOnCourse(box: Box, { aircraft: { center, forward } }: FilmScene): boolean {
  const offsetX = (box.left + box.right) / 2 - center.x;
  const offsetY = (box.top + box.bottom) / 2 - center.y;
  const reach =
    Math.abs(forward[1]) * (box.right - box.left) + Math.abs(forward[0]) * (box.bottom - box.top);
  return Math.abs(offsetX * forward[1] + offsetY * forward[0]) < reach / 2;
}

function isFree(
  request: LabelRequest,
  relativeBox: Box,
  point: ScreenPoint,
  occupancy: Occupancy,
): boolean {
  if (!point.isVisible || occupancy.labelCount >= MAX_LABEL_COUNT) return false;
  const box = translateBox(relativeBox, point.x, point.y);
  if (!isBoxInside(box, occupancy.area)) return false;
  const { aircraftBox } = occupancy;
  if (aircraftBox && doBoxesOverlap(box, aircraftBox)) return false;
  if (aircraftBox && request.kind === "sea" && isOnCourse(box, occupancy.scene)) return false;
  const pointBox = { left: point.x, top: point.y, right: point.x, bottom: point.y };
  return !occupancy.boxes.some(
    (other) => doBoxesOverlap(box, other, LABEL_MARGIN_PX) || doBoxesOverlap(pointBox, other),
  );
}

/** The position and box with the longest run of keyframes at which the label has room. */
function findPlacement(request: LabelRequest, occupancies: readonly Occupancy[]): Placement | null {
  const firstIndex = Math.max(0, Math.ceil(request.startSec * KEYFRAME_RATE));
  const window = occupancies.slice(firstIndex, Math.floor(request.endSec * KEYFRAME_RATE) + 1);
  const boxes = getLabelBoxes(request.kind, request.text);
  let best: Placement | null = null;
  let requiredSpan = MIN_KEYFRAME_SPAN;
  for (const position of request.positions) {
    const points = window.map(({ scene }) => projectPosition(scene.projection, position));
    for (const box of boxes) {
      let runStart = 0;
      let longest = { start: 0, end: 0 };
      for (
        let index = 0;
        index < window.length && window.length - runStart > requiredSpan;
        index++
      ) {
        if (!isFree(request, box, points[index], window[index])) runStart = index + 1;
        else if (index - runStart > longest.end - longest.start)
          longest = { start: runStart, end: index };
      }
      if (longest.end - longest.start < requiredSpan) continue;
      best = {
        position,
        box,
        startIndex: firstIndex + longest.start,
        endIndex: firstIndex + longest.end,
      };
      requiredSpan = longest.end - longest.start + PREFERENCE_KEYFRAME_COUNT;
    }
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
    const placement = isRepeat ? null : findPlacement(request, occupancies);
    if (!placement) continue;
    const { position, box, startIndex, endIndex } = placement;
    for (const occupancy of occupancies.slice(startIndex, endIndex + 1)) {
      const { x, y } = projectPosition(occupancy.scene.projection, position);
      occupancy.boxes.push(translateBox(box, x, y), { left: x, top: y, right: x, bottom: y });
      occupancy.labelCount++;
    }
    // A label on the last frame stays, instead of fading out.
    const endSec = endIndex / KEYFRAME_RATE + (endIndex === scenes.length - 1 ? 1 : 0);
    labels.push({ kind, text, position, box, startSec: startIndex / KEYFRAME_RATE, endSec });
  }
  return labels;
}
