import type { FilmFlight, FilmOptions } from "./film-input";
import { getFilmScene } from "./film-scene";
import { scheduleFilm } from "./film-schedule";
import { KEYFRAME_RATE, type FilmTimeline } from "./film-timeline";
import { buildKeyframes } from "./keyframes";
import { buildLegPath } from "./leg-path";
import { layOutPhoto, schedulePhotos } from "./photo-slots";
import { placeLabels } from "./place-labels";

/** Plans the film of 1 to 20 `flights`, in the given order, as plain data. */
export function buildFilmTimeline(
  flights: readonly FilmFlight[],
  options: FilmOptions,
): FilmTimeline {
  const schedule = scheduleFilm(flights, options.lengthSec);
  const legs = schedule.legs.map((leg) => ({ ...leg, path: buildLegPath(leg, flights.length) }));
  const plan = { ...schedule, legs };
  const timedPhotos = options.includesPhotos ? schedulePhotos(plan) : [];
  const motion = { ...plan, keyframes: buildKeyframes(plan, timedPhotos) };

  const scenes = motion.keyframes.map((_, index) => getFilmScene(motion, index / KEYFRAME_RATE));
  const photos = timedPhotos.map((photo) => layOutPhoto(photo, scenes));
  return {
    ...motion,
    units: options.units,
    photos,
    labels: placeLabels(motion, scenes, photos),
    posterTimeSec: schedule.openingTitle.endSec - 0.8,
  };
}
