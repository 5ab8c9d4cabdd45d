import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { prepareStorage } from "@/core/storage/prepare-storage";
import type { PickedPhoto } from "@/services/photo-picker";
import type { Services } from "@/services/services";
import { freeSpaceCondition } from "@dev/fakes/file-store";
import { addSampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";
import { addStoredPhoto, listStoredFiles } from "@test/stored-media";

import { addPhotos } from "./add-photos";
import { listPhotos, readPhotoBytes, removePhoto } from "./photo";

/** The picker returns one photo for each of `exifList`. */
async function setUpPicker(exifList: PickedPhoto["exif"][] = [{}, {}]) {
  const services = await createTestServices();
  const flightId = addSampleFlight(services);
  const writeCopy = async (path: string) => services.fileStore.writeBytes(path, Uint8Array.of(9));
  const picked = exifList.map((exif) => ({ exif, saveCopy: vi.fn(writeCopy), release: vi.fn() }));
  services.photoPicker = { pickPhotos: async () => picked };
  const listFlightPhotos = () => listPhotos(services.database, flightId);
  const listReferencedFiles = () =>
    listFlightPhotos()
      .map((photo) => photo.localUri)
      .sort();
  return { services, flightId, picked, writeCopy, listFlightPhotos, listReferencedFiles };
}

test("stores a downscaled copy with its capture time and location", async () => {
  const exif = { DateTimeOriginal: "2025:03:02 14:30:00", GPSLatitude: 55, GPSLongitude: -30 };
  const { services, flightId, picked, listFlightPhotos } = await setUpPicker([exif]);
  expect(await addPhotos(services, flightId)).toBe(0);
  const [photo] = listFlightPhotos();
  expect(photo).toMatchObject({ takenAt: "2025-03-02T13:30:00.000Z", lat: 55, lon: -30 });
  expect(await readPhotoBytes(services, photo.id)).toEqual(Uint8Array.of(9));
  expect(picked[0].saveCopy).toHaveBeenCalledWith(expect.any(String), 1600);
});

test("lists photos by capture time, and those without one last", async () => {
  const times = [undefined, "2025:03:02 15:00:00", "2025:03:02 12:00:00"];
  const context = await setUpPicker(times.map((DateTimeOriginal) => ({ DateTimeOriginal })));
  await addPhotos(context.services, context.flightId);
  const hours = context.listFlightPhotos().map((photo) => photo.takenAt?.slice(11, 13));
  expect(hours).toEqual(["11", "14", undefined]);
});

test("removing a photo deletes only its own file", async () => {
  const { services, flightId } = await setUpPicker();
  const [removedId, keptId] = [1, 2].map(() => addStoredPhoto(services, flightId));
  removePhoto(services, removedId);
  expect(listStoredFiles(services)).toEqual([`photos/${keptId}.jpg`]);
});

type FailureInjection = (services: Services, photo: PickedPhoto) => unknown;

const FAILING_STEPS: Record<string, FailureInjection> = {
  decoding: (_services, photo) => vi.mocked(photo.saveCopy).mockRejectedValue(new Error("Corrupt")),
  writing: ({ fileStore }, photo) =>
    vi.mocked(photo.saveCopy).mockImplementation(async (path) => {
      fileStore.writeBytes(path, Uint8Array.of(0));
      throw new Error("Cannot write");
    }),
  moving: ({ fileStore }) =>
    vi.spyOn(fileStore, "move").mockImplementationOnce(() => {
      throw new Error("Cannot move");
    }),
  inserting: ({ database }) =>
    database.run(
      sql`CREATE TRIGGER refuse BEFORE INSERT ON photos WHEN NEW.lat = 1 BEGIN SELECT RAISE(FAIL, 'refused'); END`,
    ),
};

test.each(Object.keys(FAILING_STEPS))("a failure in %s skips only that photo", async (step) => {
  const context = await setUpPicker([{ GPSLatitude: 1, GPSLongitude: 1 }, {}]);
  const { services, flightId, picked, listReferencedFiles } = context;
  addStoredPhoto(services, flightId);
  FAILING_STEPS[step](services, picked[0]);
  expect(await addPhotos(services, flightId)).toBe(1);
  expect(listReferencedFiles()).toHaveLength(2);
  expect(listStoredFiles(services)).toEqual(listReferencedFiles());
});

test("the end of the process during a copy keeps the photos before it", async () => {
  const { services, flightId, picked, writeCopy, listReferencedFiles } = await setUpPicker();
  picked[1].saveCopy.mockImplementation((path) =>
    writeCopy(path).then(() => new Promise(() => {})),
  );
  void addPhotos(services, flightId);
  await vi.waitFor(() => expect(picked[1].saveCopy).toHaveBeenCalled());
  await prepareStorage(services);
  expect(listReferencedFiles()).toHaveLength(1);
  expect(listStoredFiles(services)).toEqual(listReferencedFiles());
});

test("low storage stops the batch and keeps the photos before it", async () => {
  const { services, flightId, picked, writeCopy, listFlightPhotos } = await setUpPicker();
  picked[0].saveCopy.mockImplementation((path) =>
    writeCopy(path).then(() => freeSpaceCondition.set("low")),
  );
  await expect(addPhotos(services, flightId)).rejects.toMatchObject({ code: "not_enough_space" });
  expect(listFlightPhotos()).toHaveLength(1);
});

test("releases the picker's files even when it stores none", async () => {
  const { services, flightId, picked } = await setUpPicker();
  freeSpaceCondition.set("low");
  await expect(addPhotos(services, flightId)).rejects.toThrow();
  for (const photo of picked) expect(photo.release).toHaveBeenCalledOnce();
});

test("deleting the flight during a copy leaves no file", async () => {
  const { services, flightId, picked, writeCopy } = await setUpPicker();
  picked[1].saveCopy.mockImplementation((path) =>
    writeCopy(path).then(() => deleteFlight(services, flightId)),
  );
  await addPhotos(services, flightId);
  expect(listStoredFiles(services)).toEqual([]);
});

test("reports no photo as skipped when the flight is deleted during the copying", async () => {
  const { services, flightId, picked, writeCopy } = await setUpPicker();
  picked[0].saveCopy.mockImplementation(async (path) => {
    deleteFlight(services, flightId);
    await writeCopy(path);
  });
  expect(await addPhotos(services, flightId)).toBe(0);
});
