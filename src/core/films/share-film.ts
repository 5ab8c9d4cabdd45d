import { getAirportCode } from "@/core/airports/airport";
import { AppError } from "@/core/app-error";
import type { Flight } from "@/core/flights/flight";
import { FILMS_DIRECTORY, removeUnreferencedFiles } from "@/core/storage/app-files";
import type { Services } from "@/services/services";

import type { ReadyFilm } from "./film";

type ShareServices = Pick<Services, "database" | "fileStore" | "shareSheet">;
type NamedFlight = Pick<Flight, "departureAirport" | "arrivalAirport" | "date">;

/** "Overwing-FRA-JFK-2025-03-02" or "Overwing-Journey-FRA-LHR-2025-03-02". */
export function getFilmFileStem(flights: readonly NamedFlight[]): string {
  return [
    flights.length > 1 ? "Overwing-Journey" : "Overwing",
    getAirportCode(flights[0].departureAirport),
    getAirportCode(flights[flights.length - 1].arrivalAirport),
    flights[0].date,
  ]
    .join("-")
    .replace(/[^A-Za-z0-9]+/g, "-");
}

/**
 * The receiving app may read a shared file after the sheet has closed, so it stays. No row
 * references it: the next share, deletion or launch removes it.
 */
function prepareSharedPath(services: ShareServices, fileName: string): string {
  removeUnreferencedFiles(services);
  return `${FILMS_DIRECTORY}/${fileName}`;
}

/** Throws `not_enough_space` if there is no room for the copy that carries the file name. */
export async function shareFilm(
  services: ShareServices,
  film: ReadyFilm,
  flights: readonly NamedFlight[],
): Promise<void> {
  const { fileStore, shareSheet } = services;
  const path = prepareSharedPath(services, `${getFilmFileStem(flights)}.mp4`);
  if (fileStore.getFreeBytes() < fileStore.getSize(film.localUri)) {
    throw new AppError("not_enough_space", `No space for a copy of filmId=${film.id}`);
  }
  await fileStore.copy(film.localUri, path);
  await shareSheet.shareFile(fileStore.getUri(path), {
    mimeType: "video/mp4",
    uti: "public.mpeg-4",
  });
}

/** `captureUri` is a JPEG cache file. */
export async function shareFilmFrame(
  services: ShareServices,
  captureUri: string,
  flights: readonly NamedFlight[],
): Promise<void> {
  const { fileStore, shareSheet } = services;
  const path = prepareSharedPath(services, `${getFilmFileStem(flights)}.jpg`);
  await fileStore.importFile(captureUri, path);
  await shareSheet.shareFile(fileStore.getUri(path), {
    mimeType: "image/jpeg",
    uti: "public.jpeg",
  });
}

/** Throws `photo_library_denied`. */
export async function saveFilmToLibrary(
  { fileStore, mediaLibrary }: Pick<Services, "fileStore" | "mediaLibrary">,
  film: ReadyFilm,
): Promise<void> {
  if (!(await mediaLibrary.requestPermission())) {
    throw new AppError("photo_library_denied", `No permission to save filmId=${film.id}`);
  }
  await mediaLibrary.saveVideo(fileStore.getUri(film.localUri));
}
