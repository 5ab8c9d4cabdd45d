import { AppError } from "@/core/app-error";
import type { GeoPoint } from "@/core/geo/geo-point";
import { removeUnreferencedFiles } from "@/core/storage/app-files";
import type { Database } from "@/db/database";
import {
  deletePhotoRecord,
  selectPhoto,
  selectPhotosOfFlight,
  type PhotoRecord,
} from "@/db/queries/photos";
import type { Services } from "@/services/services";

export type Photo = PhotoRecord;

type PhotoServices = Pick<Services, "database" | "fileStore">;

/** By capture time. Photos without one come last. */
export function listPhotos(database: Database, flightId: string): Photo[] {
  return selectPhotosOfFlight(database, flightId);
}

export function getPhotoLocation({ lat, lon }: Photo): GeoPoint | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export async function readPhotoBytes(
  { database, fileStore }: PhotoServices,
  photoId: string,
): Promise<Uint8Array> {
  const photo = selectPhoto(database, photoId);
  if (!photo) throw new AppError("photo_unreadable", `No photo has id=${photoId}`);
  return fileStore.readBytes(photo.localUri);
}

/** Removes the app's copy. The original stays in the photo library. */
export function removePhoto(services: PhotoServices, photoId: string): void {
  deletePhotoRecord(services.database, photoId);
  removeUnreferencedFiles(services);
}
