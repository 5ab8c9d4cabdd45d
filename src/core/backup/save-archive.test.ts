import { getTableName } from "drizzle-orm";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";

import { getFlight } from "@/core/flights/read-flights";
import { stopRecording } from "@/core/recording/phone-recording";
import { ARCHIVED_TABLES } from "@/db/queries/archive";
import { setCondition } from "@dev/fakes/controls";
import { createMemoryFileStore } from "@dev/fakes/file-store";
import { addSampleFlight } from "@dev/sample-flights";
import { createFilledPhone, restoreArchiveBytes, saveArchiveBytes } from "@test/archives";
import { dumpTables } from "@test/failures";
import { createLeg, createRecordingFixture } from "@test/recording";
import { createTestServices } from "@test/services";

import { saveArchive } from "./save-archive";

test("every table is archived, except those that belong to one phone", async () => {
  const { database } = await createTestServices();
  const archivedNames: string[] = Object.values(ARCHIVED_TABLES).map(getTableName);
  const otherNames = Object.keys(dumpTables(database)).filter(
    (name) => !archivedNames.includes(name),
  );
  expect(otherNames.sort()).toEqual(["deleted_watch_recordings", "entitlement", "live_follows"]);
});

test("another zip reader can open the archive", async () => {
  const { services, filmId } = await createFilledPhone();
  const entries = unzipSync(await saveArchiveBytes(services));
  expect(entries[`films/${filmId}.mp4`]).toEqual(Uint8Array.of(1, 2, 3));
});

test("an archive without films restores everything else", async () => {
  const archive = await saveArchiveBytes((await createFilledPhone()).services, false);
  expect(await restoreArchiveBytes(await createTestServices(), archive)).toEqual({
    flightCount: 2,
    recordingCount: 1,
    photoCount: 1,
    filmCount: 0,
  });
});

test("a photo whose file is missing does not spoil the archive", async () => {
  const { services, photoId } = await createFilledPhone();
  services.fileStore.remove(`photos/${photoId}.jpg`);
  const counts = await restoreArchiveBytes(
    await createTestServices(),
    await saveArchiveBytes(services),
  );
  expect(counts).toMatchObject({ flightCount: 2, photoCount: 0 });
});

test("progress rises to 1", async () => {
  const { services } = await createFilledPhone();
  const fractions: number[] = [];
  await saveArchive(services, {
    includesFilms: true,
    onProgress: (value) => fractions.push(value),
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test("cancelling leaves no file", async () => {
  const files = new Map();
  const services = await createTestServices({ fileStore: createMemoryFileStore(files) });
  addSampleFlight(services);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(saveArchive(services, { includesFilms: true, ...options })).rejects.toThrow(
    "aborted",
  );
  expect(files.size).toBe(0);
});

test("low storage is reported", async () => {
  const { services } = await createFilledPhone();
  setCondition("freeSpace", "low");
  await expect(saveArchiveBytes(services)).rejects.toMatchObject({ code: "not_enough_space" });
});

test("more than 4 GB is refused before any of it is read", async () => {
  const { services } = await createFilledPhone();
  const fileStore = { ...services.fileStore, getSize: () => 2e9 };
  await expect(saveArchiveBytes({ ...services, fileStore })).rejects.toMatchObject({
    code: "archive_too_large",
  });
});

test.each([1, 2, 3, 4])(
  "a recording that ends after page %d still gives its flight a route",
  async (stopPageCount) => {
    const fixture = await createRecordingFixture();
    const { services, database, flightId } = fixture;
    await fixture.start();
    await fixture.deliver(createLeg(0, 2000, 250));
    let pageCount = 0;
    const path = await saveArchive(services, {
      includesFilms: false,
      onProgress() {
        if (++pageCount === stopPageCount) void stopRecording(services);
      },
    });
    const newPhone = await createTestServices();
    await restoreArchiveBytes(newPhone, await services.fileStore.readBytes(path));
    expect(getFlight(newPhone.database, flightId)).toEqual(getFlight(database, flightId));
  },
);
