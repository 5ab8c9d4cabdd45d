import { sql } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";

import { AppError } from "@/core/app-error";
import { deleteFlight } from "@/core/flights/delete-flight";
import { deleteAllData } from "@/core/storage/delete-all-data";
import { prepareStorage } from "@/core/storage/prepare-storage";
import { films } from "@/db/schema/films";
import type { Services } from "@/services/services";
import { freeSpaceCondition } from "@dev/fakes/file-store";
import { appLifecycleCondition, encoderCondition } from "@dev/fakes/film-services";
import { addSampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";
import { addStoredFilm, listStoredFiles } from "@test/stored-media";

import { findFilm, listFilms } from "./film";
import { renderFilm, type RenderRequest } from "./render-film";

async function setUpRender() {
  const services = await createTestServices();
  const flightId = addSampleFlight(services);
  const controller = new AbortController();
  const startRender = (request: Partial<RenderRequest> = {}) =>
    renderFilm(services, {
      flightIds: [flightId],
      options: { lengthSec: 15, units: "km", includesPhotos: true },
      controller,
      onProgress() {},
      ...request,
    });
  const listFlightFilms = () => listFilms(services.database, flightId);
  return { services, flightId, controller, startRender, listFlightFilms };
}

function runAtHalfway(operation: () => void): Partial<RenderRequest> {
  return { onProgress: ({ percent }) => percent === 50 && operation() };
}

function waitForPartialFile(services: Services) {
  return vi.waitFor(() => expect(services.fileStore.listFiles("temporary")).toHaveLength(1));
}

function failWrites(services: Services, event: string) {
  const trigger = `CREATE TRIGGER refuse BEFORE ${event} BEGIN SELECT RAISE(FAIL, 'disk full'); END`;
  services.database.run(sql.raw(trigger));
}

describe("a render that succeeds", () => {
  test("stores a ready film with its video and thumbnail", async () => {
    const { services, startRender, listFlightFilms } = await setUpRender();
    const filmId = await startRender();
    const [thumbnailUri, localUri] = [`films/${filmId}.jpg`, `films/${filmId}.mp4`];
    expect(listFlightFilms()).toMatchObject([{ state: "ready", localUri, thumbnailUri }]);
    expect(listStoredFiles(services)).toEqual([thumbnailUri, localUri]);
  });

  test("is still rendering while the thumbnail decodes", async () => {
    const { services, startRender, listFlightFilms } = await setUpRender();
    vi.spyOn(services, "writeVideoThumbnail").mockReturnValue(new Promise(() => {}));
    void startRender();
    await vi.waitFor(() => expect(services.writeVideoThumbnail).toHaveBeenCalled());
    expect(listFlightFilms()).toMatchObject([{ state: "rendering", localUri: null }]);
  });

  test("renders and stores a journey in the requested order", async () => {
    const { services, flightId, startRender } = await setUpRender();
    const flightIds = [addSampleFlight(services, { route: "JFK-LHR" }), flightId];
    const render = vi.spyOn(services.filmRenderer, "render");
    const filmId = await startRender({ flightIds });
    expect(render.mock.calls[0][0].flights.map((flight) => flight.id)).toEqual(flightIds);
    expect(findFilm(services.database, filmId!)?.flightIds).toEqual(flightIds);
  });

  test("replaces a failed attempt, but no ready film", async () => {
    const { services, flightId, startRender, listFlightFilms } = await setUpRender();
    addStoredFilm(services, [flightId]);
    encoderCondition.set("failing");
    await expect(startRender()).rejects.toThrow();
    encoderCondition.set("real");
    await startRender();
    expect(listFlightFilms().map((film) => film.state)).toEqual(["ready", "ready"]);
  });
});

test.each(["real", "failing"] as const)(
  "keeps the screen awake only during a render with a %s encoder",
  async (encoder) => {
    const { services, startRender } = await setUpRender();
    const calls: string[] = [];
    services.keepAwake = { activate: () => calls.push("on"), deactivate: () => calls.push("off") };
    encoderCondition.set(encoder);
    await startRender().catch(() => {});
    expect(calls).toEqual(["on", "off"]);
  },
);

describe("a refused request", () => {
  test.each([0, 21])("has %i flights", async (length) => {
    const { services, startRender } = await setUpRender();
    const flightIds = Array.from({ length }, () => addSampleFlight(services));
    await expect(startRender({ flightIds })).rejects.toMatchObject({
      code: "journey_flight_count",
    });
  });

  test("names an unknown flight", async () => {
    const { startRender } = await setUpRender();
    const render = startRender({ flightIds: ["unknown"] });
    await expect(render).rejects.toMatchObject({ code: "flight_not_found" });
  });

  test("arrives during another render", async () => {
    const { startRender } = await setUpRender();
    const firstRender = startRender();
    await expect(startRender()).rejects.toMatchObject({ code: "render_in_progress" });
    await expect(firstRender).resolves.toEqual(expect.any(String));
  });
});

describe("a render that is stopped", () => {
  test.each([50, 100])("by Cancel at %i percent is cancelled and has no file", async (target) => {
    const { services, controller, startRender, listFlightFilms } = await setUpRender();
    const onProgress = ({ percent }) => percent === target && controller.abort();
    expect(await startRender({ onProgress })).toBeNull();
    expect(listFlightFilms()).toMatchObject([{ state: "cancelled" }]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  test("by the end of the process has failed at the next launch, with no file", async () => {
    const { services, startRender, listFlightFilms } = await setUpRender();
    encoderCondition.set("stalled");
    void startRender();
    await waitForPartialFile(services);
    await prepareStorage(services);
    expect(listFlightFilms()).toMatchObject([{ state: "failed", errorCode: "render_interrupted" }]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  test.each([
    ["its flight", deleteFlight],
    ["all data", deleteAllData],
  ])("by deleting %s leaves nothing", async (_name, deleteData) => {
    const { services, flightId, startRender } = await setUpRender();
    expect(await startRender(runAtHalfway(() => deleteData(services, flightId)))).toBeNull();
    expect(services.database.select().from(films).all()).toEqual([]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  test("by deleting its flight after the last frame leaves no file", async () => {
    const { services, flightId, startRender } = await setUpRender();
    const onProgress = ({ percent }) => percent === 100 && deleteFlight(services, flightId);
    expect(await startRender({ onProgress })).toBeNull();
    expect(listStoredFiles(services)).toEqual([]);
  });
});

describe("leaving the app", () => {
  async function leaveDuringRender() {
    const context = await setUpRender();
    const render = vi.spyOn(context.services.filmRenderer, "render");
    encoderCondition.set("stalled");
    const result = context.startRender();
    await waitForPartialFile(context.services);
    appLifecycleCondition.set("background");
    encoderCondition.set("real");
    await new Promise(setImmediate);
    return { ...context, render, result };
  }

  test("stops the render until the app returns", async () => {
    const { render } = await leaveDuringRender();
    expect(render.mock.calls.map(([job]) => job.signal.aborted)).toEqual([true]);
  });

  test("restarts the render on return", async () => {
    const { result, listFlightFilms } = await leaveDuringRender();
    appLifecycleCondition.set("active");
    expect(listFlightFilms()).toMatchObject([{ state: "rendering" }]);
    const id = await result;
    expect(listFlightFilms()).toMatchObject([{ id, state: "ready" }]);
  });

  test("still lets the waiting render be cancelled", async () => {
    const { services, controller, result } = await leaveDuringRender();
    controller.abort();
    expect(await result).toBeNull();
    expect(listStoredFiles(services)).toEqual([]);
  });

  test("restarts when the encoder fails before the background event", async () => {
    const { services, startRender } = await setUpRender();
    vi.spyOn(services.filmRenderer, "render").mockImplementationOnce(async () => {
      appLifecycleCondition.set("inactive");
      setImmediate(() => appLifecycleCondition.set("active"));
      throw new Error("Operation interrupted");
    });
    await expect(startRender()).resolves.toEqual(expect.any(String));
  });
});

describe("a render that fails", () => {
  test("on low storage draws no frame", async () => {
    const { services, startRender, listFlightFilms } = await setUpRender();
    const render = vi.spyOn(services.filmRenderer, "render");
    freeSpaceCondition.set("low");
    await expect(startRender()).rejects.toMatchObject({ code: "not_enough_space" });
    expect(listFlightFilms()).toMatchObject([{ state: "failed", errorCode: "not_enough_space" }]);
    expect(render).not.toHaveBeenCalled();
  });

  test("because storage fills up midway blames the space", async () => {
    const { services, startRender } = await setUpRender();
    const render = startRender(runAtHalfway(() => freeSpaceCondition.set("full")));
    await expect(render).rejects.toMatchObject({ code: "not_enough_space" });
    expect(listStoredFiles(services)).toEqual([]);
  });

  test("on a phone without an encoder keeps that reason", async () => {
    const { services, startRender, listFlightFilms } = await setUpRender();
    const error = new AppError("encoder_unsupported", "No encoder");
    vi.spyOn(services.filmRenderer, "render").mockRejectedValue(error);
    await expect(startRender()).rejects.toMatchObject({ code: "encoder_unsupported" });
    expect(listFlightFilms()).toMatchObject([{ errorCode: "encoder_unsupported" }]);
  });

  function failMoves({ fileStore }: Services, extension: string) {
    const { move } = fileStore;
    fileStore.move = (fromPath, toPath) => {
      if (toPath.endsWith(extension)) throw new Error("Cannot move");
      move(fromPath, toPath);
    };
  }

  const FAILING_STEPS: Record<string, (services: Services) => unknown> = {
    "inserting the film": (services) => failWrites(services, "INSERT ON films"),
    "inserting its flights": (services) => failWrites(services, "INSERT ON film_flights"),
    encoding: () => encoderCondition.set("failing"),
    "decoding the thumbnail": (services) =>
      vi.spyOn(services, "writeVideoThumbnail").mockRejectedValue(new Error("Cannot decode")),
    "moving the video": (services) => failMoves(services, ".mp4"),
    "moving the thumbnail": (services) => failMoves(services, ".jpg"),
    "updating the film": (services) => failWrites(services, "UPDATE ON films"),
  };

  test.each(Object.keys(FAILING_STEPS))("at %s leaves only the earlier film", async (step) => {
    const { services, flightId, startRender, listFlightFilms } = await setUpRender();
    const earlierFilmId = addStoredFilm(services, [flightId]);
    const earlierFiles = listStoredFiles(services);
    FAILING_STEPS[step](services);

    await expect(startRender()).rejects.toMatchObject({ code: "encoder_failed" });
    expect(listStoredFiles(services)).toEqual(earlierFiles);

    services.database.run(sql`DROP TRIGGER IF EXISTS refuse`);
    await prepareStorage(services);
    expect(listStoredFiles(services)).toEqual(earlierFiles);
    const unfailedFilms = listFlightFilms().filter((film) => film.state !== "failed");
    expect(unfailedFilms).toMatchObject([{ id: earlierFilmId, state: "ready" }]);
  });
});
