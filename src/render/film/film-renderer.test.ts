import { expect, test, vi } from "vitest";

import type { FilmRenderJob } from "@/services/film-renderer";

import { createFilmRenderer } from "./film-renderer";

const film = vi.hoisted(() => ({ timeline: { posterTimeSec: 1.5 }, dispose: vi.fn() }));
vi.mock("./load-film", () => ({ loadFilm: async () => film }));

const job = { path: "temporary/a.mp4" } as FilmRenderJob;

test("exports the loaded film and gives its poster time", async () => {
  const exportVideo = vi.fn(async () => {});
  expect(await createFilmRenderer(exportVideo).render(job)).toEqual({ posterTimeSec: 1.5 });
  expect(exportVideo).toHaveBeenCalledWith({ film, path: job.path });
});

test("releases the film when the export fails", async () => {
  film.dispose.mockClear();
  const renderer = createFilmRenderer(() => Promise.reject(new Error("Encoder stopped")));
  await expect(renderer.render(job)).rejects.toThrow("Encoder stopped");
  expect(film.dispose).toHaveBeenCalledOnce();
});
