import { buildFilmTimeline } from "@/core/films/timeline/build-film-timeline";
import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import type { EarthQuality } from "@/render/globe/load-earth";

import { createFilmResources, disposeFilmResources, type FilmResources } from "./film-resources";
import { createPhotoCard, type PhotoCard } from "./photo-cards";

export interface LoadedFilm {
  timeline: FilmTimeline;
  resources: FilmResources;
  /** Photos that were left out because they could not be read or decoded. */
  skippedPhotoIds: string[];
  dispose(): void;
}

export type PhotoReader = (photoId: string) => Promise<Uint8Array>;

/** Plans the film and loads all that drawing it needs. An unreadable photo gives its slot to another. */
export async function loadFilm(
  flights: readonly FilmFlight[],
  options: FilmOptions,
  readPhoto: PhotoReader,
  earthQuality: EarthQuality = "full",
): Promise<LoadedFilm> {
  const photoCards = new Map<string, PhotoCard>();
  const skippedPhotoIds: string[] = [];

  async function buildReadableTimeline(): Promise<FilmTimeline> {
    const readableFlights = flights.map((flight) => ({
      ...flight,
      photos: flight.photos.filter(({ id }) => !skippedPhotoIds.includes(id)),
    }));
    const timeline = buildFilmTimeline(readableFlights, options);
    // One at a time, so that only one photo is decoded at full size.
    for (const { photoId } of timeline.photos.filter((slot) => !photoCards.has(slot.photoId))) {
      const card = await readPhoto(photoId)
        .then(createPhotoCard)
        .catch(() => null);
      if (card) photoCards.set(photoId, card);
      else skippedPhotoIds.push(photoId);
    }
    return timeline.photos.every(({ photoId }) => photoCards.has(photoId))
      ? timeline
      : buildReadableTimeline();
  }

  const timeline = await buildReadableTimeline();
  const resources = await createFilmResources(timeline, photoCards, earthQuality);
  return { timeline, resources, skippedPhotoIds, dispose: () => disposeFilmResources(resources) };
}
