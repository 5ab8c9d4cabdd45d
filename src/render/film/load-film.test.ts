import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { createRouteFlights } from "@dev/film/route-flights";
import { renderPixels } from "@test/skia-pixels";

import { drawFilmFrame } from "./draw-film-frame";
import { loadFilm, type LoadedFilm } from "./load-film";

const SCALE = 0.05;
const MAGENTA_PNG = renderPixels(80, 60, (canvas) => canvas.clear(Skia.Color("magenta"))).png;
const PHOTO_FILES: Record<string, Uint8Array> = {
  valid: MAGENTA_PNG,
  garbage: Uint8Array.of(1, 2, 3),
  truncated: MAGENTA_PNG.slice(0, 50),
};

async function readPhoto(photoId: string) {
  const bytes = PHOTO_FILES[photoId.split("-")[0]];
  if (!bytes) throw new Error(`No file for photoId=${photoId}`);
  return bytes;
}

function loadFilmWithPhotos(photoIds: string[]) {
  const [flight] = createRouteFlights({ route: "FRA,JFK", departure: "2025-03-02T10:55" });
  const photos = photoIds.map((id) => ({ id, takenAt: null, location: null }));
  return loadFilm(
    [{ ...flight, photos }],
    { lengthSec: 15, units: "km", includesPhotos: true },
    readPhoto,
  );
}

function renderFrame({ timeline, resources }: LoadedFilm, timeSec: number) {
  return renderPixels(FILM_WIDTH_PX * SCALE, 1920 * SCALE, (canvas) => {
    canvas.scale(SCALE, SCALE);
    drawFilmFrame(canvas, timeline, resources, timeSec, SCALE);
  });
}

test.each(["missing", "garbage", "truncated"])("skips and reports a %s photo", async (photoId) => {
  const film = await loadFilmWithPhotos([photoId, "valid"]);
  expect(film.skippedPhotoIds).toEqual([photoId]);
  expect(film.timeline.photos.map((slot) => slot.photoId)).toEqual(["valid"]);
});

test("gives the slot of a skipped photo to one that did not fit", async () => {
  const film = await loadFilmWithPhotos(["missing", "valid-1", "valid-2", "valid-3"]);
  expect(film.timeline.photos.map((slot) => slot.photoId)).toEqual([
    "valid-1",
    "valid-2",
    "valid-3",
  ]);
});

test("draws a photo in its slot", async () => {
  const film = await loadFilmWithPhotos(["valid"]);
  const [{ startSec, box }] = film.timeline.photos;
  const { getPixel } = renderFrame(film, startSec + 1);
  expect(
    getPixel(((box.left + box.right) / 2) * SCALE, ((box.top + box.bottom) / 2) * SCALE),
  ).toEqual([255, 0, 255, 255]);
});

test("starts from black", async () => {
  const { bytes } = renderFrame(await loadFilmWithPhotos([]), 0);
  expect(Math.max(...bytes.filter((_, index) => index % 4 !== 3))).toBe(0);
});

test("draws the same frame whatever was drawn before", async () => {
  const film = await loadFilmWithPhotos(["valid"]);
  const first = renderFrame(film, 6).bytes;
  for (const timeSec of [0.3, 12.4, 14]) renderFrame(film, timeSec);
  expect(renderFrame(film, 6).bytes).toEqual(first);
});
