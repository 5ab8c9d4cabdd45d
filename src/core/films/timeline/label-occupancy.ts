import type { ScreenPoint } from "@/core/geo/camera";

import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "./film-input";
import {
  CLOSING_FIGURES_TOP,
  CLOSING_TITLE_BOTTOM,
  COUNTERS_BOTTOM,
  doBoxesOverlap,
  OPENING_TITLE_BOTTOM,
  SAFE_AREA,
  toPointBox,
  type Box,
} from "./film-layout";
import type { FilmScene } from "./film-scene";
import { KEYFRAME_RATE, type FilmMotion, type PhotoSlot } from "./film-timeline";
import { getAircraftBox, listAircraftPartBoxes } from "./scene-aircraft";

const MAX_LABEL_COUNT = 5;

/** Also covers the movement between two keyframes. */
const MARGIN_PX = 18;

/** A label may point at a place this far beyond the side of the frame, which gives it more time. */
const MAX_OFFSCREEN_PX = 160;

/** What is taken on screen at one keyframe. */
export interface Occupancy {
  scene: FilmScene;
  /** The rows between the film's own text. */
  top: number;
  bottom: number;
  aircraftBox: Box | null;
  /** Computed on first use, because most labels do not come near the aircraft. */
  aircraftPartBoxes?: Box[];
  /** Photos, labels and the places that they mark. */
  boxes: Box[];
  labelCount: number;
}

export function createOccupancy(
  motion: FilmMotion,
  scene: FilmScene,
  photos: readonly PhotoSlot[],
): Occupancy {
  const { timeSec } = scene;
  const isClosing = timeSec >= motion.pullBack.startSec + 0.5;
  const isOpening = timeSec <= motion.openingTitle.endSec;
  const stepSec = 1 / KEYFRAME_RATE;
  return {
    scene,
    top:
      (isOpening ? OPENING_TITLE_BOTTOM : isClosing ? CLOSING_TITLE_BOTTOM : COUNTERS_BOTTOM) +
      MARGIN_PX,
    bottom: (isClosing ? CLOSING_FIGURES_TOP : SAFE_AREA.bottom) - MARGIN_PX,

    aircraftBox: scene.aircraft.lengthPx === 0 ? null : getAircraftBox(scene.aircraft),
    boxes: photos
      .filter((photo) => timeSec > photo.startSec - stepSec && timeSec < photo.endSec + stepSec)
      .map((photo) => photo.box),
    labelCount: 0,
  };
}

function overlapsAircraft(occupancy: Occupancy, box: Box): boolean {
  if (!occupancy.aircraftBox || !doBoxesOverlap(box, occupancy.aircraftBox)) return false;
  occupancy.aircraftPartBoxes ??= listAircraftPartBoxes(occupancy.scene.aircraft);
  return occupancy.aircraftPartBoxes.some((part) => doBoxesOverlap(box, part));
}

/** Whether a label fits in `box`, for a place at `point`. */
export function canFitLabel(occupancy: Occupancy, box: Box, point: ScreenPoint): boolean {
  if (
    !point.isVisible ||
    Math.abs(point.x - FILM_WIDTH_PX / 2) > FILM_WIDTH_PX / 2 + MAX_OFFSCREEN_PX ||
    point.y > FILM_HEIGHT_PX
  )
    return false;
  if (
    occupancy.labelCount >= MAX_LABEL_COUNT ||
    box.top < occupancy.top ||
    box.bottom > occupancy.bottom
  )
    return false;
  if (overlapsAircraft(occupancy, box)) return false;
  const pointBox = toPointBox(point);
  return !occupancy.boxes.some(
    (other) => doBoxesOverlap(box, other, MARGIN_PX) || doBoxesOverlap(pointBox, other),
  );
}

export function reserveLabelBox(occupancy: Occupancy, box: Box, point: ScreenPoint): void {
  occupancy.boxes.push(box, toPointBox(point));
  occupancy.labelCount++;
}
