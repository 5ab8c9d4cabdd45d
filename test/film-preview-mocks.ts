import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";

// Jest loads no bundled imagery or fonts, and a frame on the CPU takes seconds.
jest.mock("@/render/film/draw-film-frame", () => ({ drawFilmFrame: jest.fn() }));
jest.mock("@/render/film/load-film", () => ({
  loadFilm: jest.fn(
    async (
      flights: FilmFlight[],
      options: FilmOptions,
      readPhoto: (id: string) => Promise<unknown>,
    ) => {
      const skippedPhotoIds: string[] = [];
      for (const { id } of flights.flatMap((flight) => flight.photos)) {
        await readPhoto(id).catch(() => skippedPhotoIds.push(id));
      }
      const legs = flights.map((flight, index) => ({
        flight,
        startSec: 4 * index,
        endSec: 4 * (index + 1),
      }));
      const timeline = { legs, lengthSec: options.lengthSec, posterTimeSec: 6 };
      return { timeline, skippedPhotoIds, dispose: jest.fn() };
    },
  ),
}));
