import { insertFilm } from "@/db/queries/films";
import { insertPhoto } from "@/db/queries/photos";
import type { Services } from "@/services/services";

/** Stores a ready film with placeholder files and returns its id. */
export function addStoredFilm({ database, fileStore, createId }: Services, flightIds: string[]) {
  const id = createId();
  const [localUri, thumbnailUri] = [`films/${id}.mp4`, `films/${id}.jpg`];
  fileStore.writeBytes(localUri, Uint8Array.of(1, 2, 3));
  fileStore.writeBytes(thumbnailUri, Uint8Array.of(4, 5));
  const createdAt = "2025-04-01T12:00:00.000Z";
  const record = { id, localUri, thumbnailUri, lengthSec: 15, createdAt };
  insertFilm(database, { ...record, state: "ready" }, flightIds);
  return id;
}

/** Stores a photo with a placeholder file and returns its id. */
export function addStoredPhoto({ database, fileStore, createId }: Services, flightId: string) {
  const id = createId();
  const localUri = `photos/${id}.jpg`;
  fileStore.writeBytes(localUri, Uint8Array.of(6, 7));
  insertPhoto(database, { id, flightId, localUri, takenAt: null, lat: null, lon: null });
  return id;
}

export function listStoredFiles({ fileStore }: Services) {
  return ["films", "photos", "temporary"].flatMap(fileStore.listFiles).sort();
}
