import { toUnitVector, type Vector3 } from "@/core/geo/vector";

import { FILM_WIDTH_PX, type FilmFlight, type FilmLengthSec, type FilmPhoto } from "./film-input";
import { COUNTERS_BOTTOM } from "./film-layout";
import type { FilmScene } from "./film-scene";
import { getProgressTimeSec, scheduleFilm } from "./film-schedule";
import {
  KEYFRAME_RATE,
  type FilmLeg,
  type FilmPlan,
  type FilmSchedule,
  type PhotoSlot,
  type TimeSpan,
} from "./film-timeline";
import { findClosestProgress, getPathPosition } from "./leg-path";
import { getAircraftBox } from "./scene-aircraft";
import { createSeries, findSeriesIndex } from "./series";

export const PHOTO_CARD_SIZE = { width: 690, height: 600 };

const SLOT_SEC: Record<FilmLengthSec, number> = { 15: 2.4, 30: 2.7, 60: 3 };
/** The destination's name has the screen to itself for this long before the pull-back. */
const ARRIVAL_SEC = 1.7;
const CARD_MARGIN_PX = 48;
const AIRCRAFT_MARGIN_PX = 24;

export type TimedPhoto = Omit<PhotoSlot, "box">;

function getPhotoWindow({ openingTitle, pullBack }: FilmSchedule): TimeSpan {
  return { startSec: openingTitle.endSec, endSec: pullBack.startSec - ARRIVAL_SEC };
}

function countSlots({ startSec, endSec }: TimeSpan, lengthSec: FilmLengthSec): number {
  return Math.floor((endSec - startSec) / SLOT_SEC[lengthSec]);
}

/** Limits each leg to the photos that can appear while it is flown. */
function countLegSlots(leg: TimeSpan, lengthSec: FilmLengthSec): number {
  return Math.max(1, countSlots(leg, lengthSec));
}

/** How many of the photos of `flights` a film of `lengthSec` shows. */
export function getFittingPhotoCount(
  flights: readonly FilmFlight[],
  lengthSec: FilmLengthSec,
): number {
  const schedule = scheduleFilm(flights, lengthSec);
  const photoCount = schedule.legs.reduce(
    (sum, leg) => sum + Math.min(leg.flight.photos.length, countLegSlots(leg, lengthSec)),
    0,
  );
  return Math.min(photoCount, countSlots(getPhotoWindow(schedule), lengthSec));
}

function selectEvenly<T>(items: readonly T[], maxCount: number): T[] {
  const count = Math.min(items.length, maxCount);
  return createSeries(count, (index) => items[Math.floor(((index + 0.5) * items.length) / count)]);
}

/** By capture time, else by location; null when the photo has neither. */
function findPhotoProgress({ path }: FilmLeg, photo: FilmPhoto): number | null {
  if (photo.takenAt !== null && path.sampleTimes) {
    return findSeriesIndex(path.sampleTimes, photo.takenAt) / (path.sampleTimes.length - 1);
  }
  return photo.location && findClosestProgress(path, toUnitVector(photo.location));
}

function locateLegPhotos(leg: FilmLeg): { photoId: string; position: Vector3; passSec: number }[] {
  const progresses = leg.flight.photos.map((photo) => findPhotoProgress(leg, photo));
  const unlocatedCount = progresses.filter((progress) => progress === null).length;
  let unlocatedIndex = 0;
  return leg.flight.photos
    .map((photo, index) => {
      const progress = progresses[index] ?? ++unlocatedIndex / (unlocatedCount + 1);
      const position = getPathPosition(leg.path, progress);
      return { photoId: photo.id, position, passSec: getProgressTimeSec(leg, progress) };
    })
    .sort((a, b) => a.passSec - b.passSec);
}

/** Shows each photo as close as possible to the moment when the aircraft passes it, one at a time. */
export function schedulePhotos(plan: FilmPlan): TimedPhoto[] {
  const { legs, lengthSec } = plan;
  const slotSec = SLOT_SEC[lengthSec];
  const window = getPhotoWindow(plan);
  const photos = selectEvenly(
    legs.flatMap((leg) => selectEvenly(locateLegPhotos(leg), countLegSlots(leg, lengthSec))),
    countSlots(window, lengthSec),
  );
  let endSec = window.startSec;
  return photos.map(({ photoId, position, passSec }, index) => {
    const latestStartSec = window.endSec - (photos.length - index) * slotSec;
    const startSec = Math.min(latestStartSec, Math.max(endSec, passSec - slotSec * 0.65));
    endSec = startSec + slotSec;
    return { photoId, position, startSec, endSec };
  });
}

/** Puts the card above the aircraft, on the side that the aircraft is not heading for. */
export function layOutPhoto(photo: TimedPhoto, scenes: readonly FilmScene[]): PhotoSlot {
  const aircraftStates = scenes
    .slice(Math.floor(photo.startSec * KEYFRAME_RATE), Math.ceil(photo.endSec * KEYFRAME_RATE) + 1)
    .map((scene) => scene.aircraft);
  const aircraftTop = Math.min(
    ...aircraftStates.map((aircraft) =>
      aircraft.lengthPx > 0 ? getAircraftBox(aircraft).top : Infinity,
    ),
  );
  const top = COUNTERS_BOTTOM + 16;
  const height = Math.min(PHOTO_CARD_SIZE.height, aircraftTop - AIRCRAFT_MARGIN_PX - top);
  const width = (height * PHOTO_CARD_SIZE.width) / PHOTO_CARD_SIZE.height;
  const isHeadingRight = aircraftStates[aircraftStates.length >> 1].forward[0] > 0;
  const left = isHeadingRight ? CARD_MARGIN_PX : FILM_WIDTH_PX - CARD_MARGIN_PX - width;
  return { ...photo, box: { left, top, right: left + width, bottom: top + height } };
}
