import { Skia } from "@shopify/react-native-skia";
import { expect, test } from "vitest";

import { createRouteFlights } from "@dev/film/route-flights";
import { renderPixels } from "@test/skia-pixels";

import { drawFilmFrame } from "./draw-film-frame";
import { createFrameSurface } from "./frame-surface";
import { loadFilm } from "./load-film";

/** Large enough for a photo to hide whole tiles of the ground. */
const SCALE = 0.2;
const PHOTO_PNG = renderPixels(80, 60, (canvas) => canvas.clear(Skia.Color("magenta"))).png;

const [flight] = createRouteFlights({ route: "FRA,JFK", departure: "2025-06-02T10:55" });
const film = await loadFilm(
  [{ ...flight, photos: [{ id: "photo", takenAt: null, location: null }] }],
  { lengthSec: 15, units: "km", includesPhotos: true },
  async () => PHOTO_PNG,
);
const surface = createFrameSurface(film, SCALE);
const { startSec, endSec } = film.timeline.photos[0];

test.each([
  ["arrives", startSec + 0.25],
  ["rests", startSec + 1],
  ["fades", endSec - 0.1],
])("an exported frame has no hole around the photo while it %s", (_, timeSec) => {
  const preview = renderPixels(surface.width, surface.height, (canvas) => {
    canvas.scale(SCALE, SCALE);
    drawFilmFrame(canvas, film.timeline, film.resources, timeSec, SCALE);
  });
  const exported = surface.renderFrame(timeSec);
  const isHole = (level, offset) => offset % 4 === 2 && level < 16 && preview.bytes[offset] > 40;
  expect(exported.filter(isHole)).toHaveLength(0);
});

test("an exported frame is the same whatever was drawn before", () => {
  const first = surface.renderFrame(3).slice();
  surface.renderFrame(14);
  expect(surface.renderFrame(3)).toEqual(first);
});
