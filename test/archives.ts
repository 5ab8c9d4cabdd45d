import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { restoreArchive } from "@/core/backup/restore-archive";
import { saveArchive } from "@/core/backup/save-archive";
import { savePublicPath } from "@/core/lookup/save-path";
import { updateSettings } from "@/core/settings/settings";
import type { Services } from "@/services/services";
import { createMemoryFileStore } from "@dev/fakes/file-store";
import { addSampleFlight } from "@dev/sample-flights";

import { dumpTables } from "./failures";
import { toDataUri } from "./flight-logs";
import { createLeg, createRecordingFixture } from "./recording";
import { createTestServices } from "./services";
import { addStoredFilm, addStoredPhoto, listStoredFiles } from "./stored-media";

export function addPublicPath({ database }: Services, flightId: string) {
  const points = [
    { lat: 51.47, lon: -0.46, altM: 30, t: 1_740_909_600_000 },
    { lat: 52.1 / 1.001, lon: 2 / 3, altM: null, t: null },
  ];
  const attributions = [{ id: "paths", text: "Paths", url: "https://example.com", license: null }];
  savePublicPath(database, flightId, { points, attributions });
}

/** A phone with rows in every archived table: a recorded flight, one with a path, and media. */
export async function createFilledPhone() {
  const fixture = await createRecordingFixture();
  const { services, flightId } = fixture;
  await fixture.record(createLeg(0, 6000, 250));
  const pathFlightId = addSampleFlight(services, { route: "LHR-AMS", airline: 'Æ "✈"' });
  addPublicPath(services, pathFlightId);
  const photoId = addStoredPhoto(services, flightId);
  const filmId = addStoredFilm(services, [pathFlightId, flightId]);
  updateSettings(services.database, { units: "mi" });
  return { services, flightId, pathFlightId, photoId, filmId };
}

/** A phone with one flight and photo of its own. `files` is its whole file system. */
export async function createOtherPhone() {
  const files = new Map<string, Uint8Array>();
  const services = await createTestServices({ fileStore: createMemoryFileStore(files) });
  addStoredPhoto(services, addSampleFlight(services, { route: "OSL-TOS" }));
  return { services, files };
}

export async function saveArchiveBytes(services: Services, includesFilms = true) {
  const path = await saveArchive(services, { includesFilms });
  const bytes = await services.fileStore.readBytes(path);
  services.fileStore.remove(path);
  return bytes;
}

export function restoreArchiveBytes(services: Services, bytes: Uint8Array, options = {}) {
  return restoreArchive(services, toDataUri(bytes), options);
}

/** Every row, and every film and photo with its content. */
export async function dumpPhone(services: Services) {
  const files = listStoredFiles(services).map(async (path) => [
    path,
    await services.fileStore.readBytes(path),
  ]);
  return {
    tables: dumpTables(services.database),
    files: Object.fromEntries(await Promise.all(files)),
  };
}

/** Zips `archive` again with other entries. Null removes one. */
export function replaceEntries(archive: Uint8Array, entries: Record<string, Uint8Array | null>) {
  const pairs = Object.entries({ ...unzipSync(archive), ...entries });
  return zipSync(Object.fromEntries(pairs.filter(([, bytes]) => bytes !== null)));
}

/** Changes the manifest, or the first row of a data entry. */
export function editJsonEntry(archive: Uint8Array, name: string, changes: object) {
  const value = JSON.parse(strFromU8(unzipSync(archive)[name]));
  Object.assign(Array.isArray(value) ? value[0] : value, changes);
  return replaceEntries(archive, { [name]: strToU8(JSON.stringify(value)) });
}
