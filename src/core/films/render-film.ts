import { AppError, getErrorCode } from "@/core/app-error";
import { readPhotoBytes } from "@/core/photos/photo";
import {
  FILMS_DIRECTORY,
  removeUnreferencedFiles,
  TEMPORARY_DIRECTORY,
} from "@/core/storage/app-files";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { deleteFilmRecord, insertFilm, selectFilm, updateFilmRecord } from "@/db/queries/films";
import { runInTransaction } from "@/db/queries/transaction";
import type { FilmServices } from "@/services/film-services";
import type { Services } from "@/services/services";

import { listFilms, type FilmErrorCode } from "./film";
import { findFilmFlights } from "./film-flights";
import {
  createProgressReporter,
  INITIAL_RENDER_PROGRESS,
  type RenderProgress,
} from "./render-progress";
import { runInForeground } from "./run-in-foreground";
import { MAX_FILM_FLIGHT_COUNT, type FilmFlight, type FilmOptions } from "./timeline/film-input";

type RenderServices = Pick<Services, "database" | "fileStore" | "clock" | "createId"> &
  Pick<FilmServices, "appLifecycle" | "filmRenderer" | "keepAwake" | "writeVideoThumbnail">;

export interface RenderRequest {
  /** In the film's order. */
  flightIds: readonly string[];
  options: FilmOptions;
  /** Aborting it cancels the render. */
  controller: AbortController;
  onProgress: (progress: RenderProgress) => void;
}

interface Render extends RenderRequest {
  filmId: string;
  flights: FilmFlight[];
}

/** Over twice the file's 1.25 MB/s: an encoder may copy the file to put its index first. */
const REQUIRED_BYTES_PER_SEC = 3_000_000;

// Kept in memory, because a row stays `rendering` when a full disk refuses its update.
const databasesWithRender = new WeakSet<Database>();

function getFilmPaths(
  directory: string,
  filmId: string,
): { videoPath: string; thumbnailPath: string } {
  return { videoPath: `${directory}/${filmId}.mp4`, thumbnailPath: `${directory}/${filmId}.jpg` };
}

function hasEnoughSpace({ fileStore }: RenderServices, { options }: Render): boolean {
  return fileStore.getFreeBytes() >= options.lengthSec * REQUIRED_BYTES_PER_SEC;
}

/** The new film replaces the failed and cancelled attempts for the same flights. */
function insertRenderingFilm({ database, clock }: RenderServices, render: Render): void {
  const { filmId, flightIds, options } = render;
  const createdAt = toIsoInstant(clock.now());
  runInTransaction(database, (transaction) => {
    for (const film of listFilms(transaction, flightIds[0])) {
      const isEarlierAttempt = film.state !== "ready" && film.flightIds.join() === flightIds.join();
      if (isEarlierAttempt) deleteFilmRecord(transaction, film.id);
    }
    insertFilm(
      transaction,
      { id: filmId, lengthSec: options.lengthSec, state: "rendering", createdAt },
      flightIds,
    );
  });
}

/** Deleting one of its flights, or all data, deletes the film's row. */
function cancelIfDeleted({ database }: RenderServices, { filmId, controller }: Render): void {
  if (!selectFilm(database, filmId)) controller.abort();
}

async function writeTemporaryFiles(
  services: RenderServices,
  render: Render,
  signal: AbortSignal,
): Promise<void> {
  const paths = getFilmPaths(TEMPORARY_DIRECTORY, render.filmId);
  const reportProgress = createProgressReporter(services.clock, render.onProgress);
  render.onProgress(INITIAL_RENDER_PROGRESS);
  const { posterTimeSec } = await services.filmRenderer.render({
    flights: render.flights,
    options: render.options,
    readPhoto: (photoId) => readPhotoBytes(services, photoId),
    path: paths.videoPath,
    signal,
    onProgress(fraction) {
      cancelIfDeleted(services, render);
      reportProgress(fraction);
    },
  });
  // Decoding a frame proves that the file plays.
  await services.writeVideoThumbnail({ ...paths, timeSec: posterTimeSec });
}

function storeReadyFilm({ database, fileStore }: RenderServices, filmId: string): void {
  const temporaryPaths = getFilmPaths(TEMPORARY_DIRECTORY, filmId);
  const { videoPath, thumbnailPath } = getFilmPaths(FILMS_DIRECTORY, filmId);
  fileStore.move(temporaryPaths.videoPath, videoPath);
  fileStore.move(temporaryPaths.thumbnailPath, thumbnailPath);
  updateFilmRecord(database, filmId, {
    state: "ready",
    localUri: videoPath,
    thumbnailUri: thumbnailPath,
  });
}

async function produceFilm(services: RenderServices, render: Render): Promise<void> {
  const { signal } = render.controller;
  if (!hasEnoughSpace(services, render)) {
    throw new Error(`freeBytes=${services.fileStore.getFreeBytes()} is too low`);
  }
  await runInForeground(services.appLifecycle, signal, (attemptSignal) =>
    writeTemporaryFiles(services, render, attemptSignal),
  );
  cancelIfDeleted(services, render);
  if (signal.aborted) throw new Error("The render was cancelled after its last frame.");
  storeReadyFilm(services, render.filmId);
}

function getFailureCode(services: RenderServices, render: Render, error: unknown): FilmErrorCode {
  if (getErrorCode(error) === "encoder_unsupported") return "encoder_unsupported";
  return hasEnoughSpace(services, render) ? "encoder_failed" : "not_enough_space";
}

function removePartialFiles(services: RenderServices, filmId: string): void {
  for (const path of Object.values(getFilmPaths(TEMPORARY_DIRECTORY, filmId))) {
    services.fileStore.remove(path);
  }
  removeUnreferencedFiles(services);
}

function markFilmFailed(database: Database, filmId: string, errorCode: FilmErrorCode): void {
  try {
    updateFilmRecord(database, filmId, { state: "failed", errorCode });
  } catch {
    // A full disk can refuse this write too. The next launch then marks the film failed.
  }
}

async function runRender(services: RenderServices, render: Render): Promise<string | null> {
  const { filmId } = render;
  let hasRow = false;
  try {
    insertRenderingFilm(services, render);
    hasRow = true;
    await produceFilm(services, render);
    return filmId;
  } catch (cause) {
    const errorCode = getFailureCode(services, render, cause);
    removePartialFiles(services, filmId);
    if (hasRow) cancelIfDeleted(services, render);
    if (render.controller.signal.aborted) {
      updateFilmRecord(services.database, filmId, { state: "cancelled" });
      return null;
    }
    markFilmFailed(services.database, filmId, errorCode);
    throw new AppError(errorCode, `Rendering filmId=${filmId} failed: ${cause}`, { cause });
  }
}

/**
 * Resolves to the id of the ready film, or to null if the render was cancelled or one of its
 * flights was deleted. Otherwise marks the film failed and rejects. Only a ready film has files.
 */
export async function renderFilm(
  services: RenderServices,
  request: RenderRequest,
): Promise<string | null> {
  const { database, keepAwake } = services;
  const { flightIds } = request;
  if (flightIds.length === 0 || flightIds.length > MAX_FILM_FLIGHT_COUNT) {
    throw new AppError("journey_flight_count", `flightCount=${flightIds.length} is out of range`);
  }
  const flights = findFilmFlights(database, flightIds);
  if (!flights) throw new AppError("flight_not_found", `One of flightIds=${flightIds} is unknown`);
  if (databasesWithRender.has(database)) {
    throw new AppError("render_in_progress", "Only one film renders at a time");
  }

  databasesWithRender.add(database);
  keepAwake.activate();
  try {
    return await runRender(services, { ...request, flights, filmId: services.createId() });
  } finally {
    keepAwake.deactivate();
    databasesWithRender.delete(database);
  }
}
