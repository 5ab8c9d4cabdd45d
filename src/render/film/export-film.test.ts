import { expect, test, vi } from "vitest";

import type { FilmLengthSec } from "@/core/films/timeline/film-input";
import { getEarthEffects } from "@/render/globe/earth-effects";
import { createRouteFlights } from "@dev/film/route-flights";
import { countSkiaObjects } from "@test/skia-object-count";

import { exportFilm } from "./export-film";
import { loadFilm } from "./load-film";

/** The CPU rasteriser is slow, so the frames are 10×20 pixels. */
const SCALE = 0.01;

function loadTestFilm(route: string, lengthSec: FilmLengthSec) {
  const flights = createRouteFlights({ route, departure: "2025-03-02T18:00" });
  return loadFilm(
    flights,
    { lengthSec, units: "km", includesPhotos: false },
    async () => new Uint8Array(),
  );
}

function createEncoder() {
  const session = {
    appendFrame: vi.fn(async (_rgba: Uint8Array) => {}),
    finish: vi.fn(async () => {}),
    cancel: vi.fn(async () => {}),
  };
  return { session, open: vi.fn(async () => session) };
}

/** Compiled shaders stay cached for later exports, so they are not a leak. */
function compileEveryEarthShader() {
  for (let bits = 0; bits < 16; bits++) {
    const [hasDay, hasNight, hasTwilight, hasMask] = [1, 2, 4, 8].map((bit) => (bits & bit) > 0);
    getEarthEffects({ hasDay, hasNight, hasTwilight, hasMask, hasRoute: false });
  }
}

const film = await loadTestFilm("FRA,JFK", 15);
const settings = { film, path: "films/test.mp4", scale: SCALE };

test("encodes 450 frames for 15 s, then finishes", async () => {
  const encoder = createEncoder();
  const onProgress = vi.fn();
  await exportFilm({ ...settings, encoder, onProgress });
  expect(encoder.session.appendFrame).toHaveBeenCalledTimes(450);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(encoder.session.finish).toHaveBeenCalledOnce();
});

test("draws the next frame while the encoder is busy with the last", async () => {
  const encoder = createEncoder();
  const counter = countSkiaObjects();
  let createdWhileEncoding = 0;
  encoder.session.appendFrame.mockImplementationOnce(async () => {
    const createdCount = counter.getCreatedCount();
    await Promise.resolve();
    createdWhileEncoding = counter.getCreatedCount() - createdCount;
    throw new Error("stopped");
  });
  await expect(exportFilm({ ...settings, encoder })).rejects.toThrow("stopped");
  counter.stop();
  expect(createdWhileEncoding).toBeGreaterThan(0);
});

test("opens a 1080×1920 file at 30 frames per second", async () => {
  const encoder = createEncoder();
  encoder.open.mockRejectedValue(new Error("unsupported"));
  await expect(exportFilm({ film, path: "a.mp4", encoder })).rejects.toThrow("unsupported");
  expect(encoder.open).toHaveBeenCalledWith(
    expect.objectContaining({ width: 1080, height: 1920, frameRate: 30 }),
  );
});

test("stops at the next frame and cancels the file when aborted from a timer", async () => {
  const encoder = createEncoder();
  const controller = new AbortController();
  encoder.session.appendFrame.mockImplementationOnce(
    async () => void setTimeout(() => controller.abort(), 0),
  );
  await expect(
    exportFilm({ ...settings, encoder, signal: controller.signal }),
  ).rejects.toMatchObject({ name: "AbortError" });
  expect(encoder.session.appendFrame).toHaveBeenCalledOnce();
  expect(encoder.session.cancel).toHaveBeenCalledOnce();
});

test("rejects with the encoder's error even when cancelling fails too", async () => {
  const encoder = createEncoder();
  encoder.session.appendFrame.mockRejectedValue(new Error("disk full"));
  encoder.session.cancel.mockRejectedValue(new Error("already closed"));
  await expect(exportFilm({ ...settings, encoder })).rejects.toThrow("disk full");
});

test("holds no more Skia objects at the last frame of 60 s than at the hundredth", async () => {
  const journey = await loadTestFilm("LIS,FCO,FCO/IST,DXB,SYD", 60);
  const counts: number[] = [];
  compileEveryEarthShader();
  const counter = countSkiaObjects();
  await exportFilm({
    ...settings,
    film: journey,
    encoder: createEncoder(),
    onProgress: () => counts.push(counter.getLiveCount()),
  });
  counter.stop();
  expect(counter.getCreatedCount()).toBeGreaterThan(1800);
  expect(counts[1799]).toBeLessThanOrEqual(counts[99]);
});
