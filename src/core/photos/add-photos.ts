import { AppError } from "@/core/app-error";
import type { Flight } from "@/core/flights/flight";
import { findFlight, getFlight } from "@/core/flights/read-flights";
import { PHOTOS_DIRECTORY, TEMPORARY_DIRECTORY } from "@/core/storage/app-files";
import { insertPhoto } from "@/db/queries/photos";
import type { PickedPhoto } from "@/services/photo-picker";
import type { Services } from "@/services/services";

import { readExifCaptureTime, readExifLocation } from "./exif";

type AddPhotosServices = Pick<Services, "database" | "fileStore" | "createId" | "photoPicker">;

/** More than a 60 s film can show. */
const MAX_PICKED_PHOTO_COUNT = 30;
const MAX_PHOTO_EDGE_PX = 1600;
/** Several times one downscaled photo. */
const REQUIRED_FREE_BYTES = 10_000_000;

async function storePhoto(
  { database, fileStore, createId }: AddPhotosServices,
  flight: Flight,
  photo: PickedPhoto,
): Promise<void> {
  const id = createId();
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${id}.jpg`;
  const localUri = `${PHOTOS_DIRECTORY}/${id}.jpg`;
  const { lat, lon } = readExifLocation(photo.exif) ?? { lat: null, lon: null };
  const takenAt = readExifCaptureTime(photo.exif, flight);
  try {
    await photo.saveCopy(temporaryPath, MAX_PHOTO_EDGE_PX);
    fileStore.move(temporaryPath, localUri);
    insertPhoto(database, { id, flightId: flight.id, localUri, takenAt, lat, lon });
  } catch (error) {
    fileStore.remove(temporaryPath);
    fileStore.remove(localUri);
    throw error;
  }
}

/**
 * Opens the picker and stores a downscaled copy of each photo. Resolves to the number of photos
 * that could not be stored. Throws `not_enough_space`, and keeps the photos stored before that.
 */
export async function addPhotos(services: AddPhotosServices, flightId: string): Promise<number> {
  const flight = getFlight(services.database, flightId);
  const photos = await services.photoPicker.pickPhotos(MAX_PICKED_PHOTO_COUNT);
  let skippedCount = 0;
  try {
    // One at a time, so that only one photo is decoded at full size.
    for (const photo of photos) {
      const freeBytes = services.fileStore.getFreeBytes();
      if (freeBytes < REQUIRED_FREE_BYTES) {
        throw new AppError("not_enough_space", `freeBytes=${freeBytes} is too low for a photo`);
      }
      await storePhoto(services, flight, photo).catch(() => skippedCount++);
      // The insert of a deleted flight's photo fails, which is no fault of the photo.
      if (!findFlight(services.database, flightId)) return 0;
    }
  } finally {
    for (const photo of photos) photo.release();
  }
  return skippedCount;
}
