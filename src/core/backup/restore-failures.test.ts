import { getTableName } from "drizzle-orm";
import fc from "fast-check";
import { strToU8, unzipSync } from "fflate";
import { beforeAll, expect, test } from "vitest";

import { prepareStorage } from "@/core/storage/prepare-storage";
import { ARCHIVED_TABLES } from "@/db/queries/archive";
import type { FileStore } from "@/services/file-store";
import { setCondition } from "@dev/fakes/controls";
import {
  createFilledPhone,
  createOtherPhone,
  editJsonEntry,
  replaceEntries,
  restoreArchiveBytes,
  saveArchiveBytes,
} from "@test/archives";
import { dumpTables, failWrites } from "@test/failures";

let archive: Uint8Array;
let filmEntryName: string;

beforeAll(async () => {
  const { services, filmId } = await createFilledPhone();
  archive = await saveArchiveBytes(services);
  filmEntryName = `films/${filmId}.mp4`;
});

async function createFixture() {
  const { services, files } = await createOtherPhone();
  const getState = () => ({ tables: dumpTables(services.database), files: new Map(files) });
  const expected = getState();
  return { services, expectUnchanged: () => expect(getState()).toEqual(expected) };
}

async function expectRefusal(bytes: Uint8Array, code = "archive_invalid") {
  const { services, expectUnchanged } = await createFixture();
  await expect(restoreArchiveBytes(services, bytes)).rejects.toMatchObject({ code });
  expectUnchanged();
}

/** Overwrites the uncompressed size in the entry's central directory header. */
function setStatedSize(bytes: Uint8Array, name: string, size: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(size, copy.lastIndexOf(name) - 46 + 24);
  return copy;
}

/** From operation `failureIndex` on, every call throws, as if the app had been killed there. */
function createDyingFileStore(fileStore: FileStore, failureIndex: number) {
  let operationCount = 0;
  const entries = Object.entries(fileStore).map(([name, operation]) => [
    name,
    (...args: unknown[]) => {
      if (operationCount++ >= failureIndex) throw new Error("injected failure");
      return operation(...args);
    },
  ]);
  return Object.fromEntries(entries) as FileStore;
}

test.each([0, 0.01, 0.5, 0.999])("an archive truncated to %d of its size is refused", (fraction) =>
  expectRefusal(archive.slice(0, Math.floor(archive.length * fraction))),
);

test.each(["../evil.jpg", "photos/../../evil.jpg", "/etc/evil", "SQLite/overwing.db"])(
  "an archive with the entry %s is refused",
  (name) => {
    const entryCount = Object.keys(unzipSync(archive)).length;
    const edited = editJsonEntry(archive, "manifest.json", { entryCount });
    return expectRefusal(replaceEntries(edited, { [name]: strToU8("evil") }));
  },
);

test("a film that expands past its stated size is refused", () => {
  const bomb = replaceEntries(archive, { [filmEntryName]: new Uint8Array(30e6) });
  return expectRefusal(setStatedSize(bomb, filmEntryName, 1000));
});

test("rows that expand past their stated size are refused", () =>
  expectRefusal(setStatedSize(archive, "data/flights-0.json", 10)));

test("a stated size beyond the free space is refused", async () => {
  const { services, expectUnchanged } = await createFixture();
  const fileStore = { ...services.fileStore, getFreeBytes: () => 1e9 };
  const bytes = setStatedSize(archive, filmEntryName, 4e9);
  await expect(restoreArchiveBytes({ ...services, fileStore }, bytes)).rejects.toMatchObject({
    code: "not_enough_space",
  });
  expectUnchanged();
});

test("a film with a changed byte is refused", () => {
  const copy = Buffer.from(archive);
  copy[copy.indexOf(filmEntryName) + filmEntryName.length] ^= 1;
  return expectRefusal(copy);
});

test("a missing film is refused", () =>
  expectRefusal(replaceEntries(archive, { [filmEntryName]: null })));

test("a missing page of rows is refused", () =>
  expectRefusal(replaceEntries(archive, { "data/routePoints-1.json": null })));

test("another app's zip is refused", () =>
  expectRefusal(replaceEntries(archive, { "manifest.json": strToU8("{}") })));

test("a newer format version has its own error, whatever else the archive holds", () => {
  const newer = editJsonEntry(archive, "manifest.json", { version: 2 });
  return expectRefusal(replaceEntries(newer, { "new.bin": strToU8("") }), "archive_too_new");
});

test.each([
  ["photos", { localUri: "../SQLite/overwing.db" }],
  ["photos", { localUri: "photos/absent.jpg" }],
  ["photos", { flightId: "absent" }],
  ["films", { localUri: null }],
  ["films", { state: "rendering" }],
  ["flights", { id: "../x" }],
  ["flights", { date: "2025-02-30" }],
  ["flights", { schedDep: "soon" }],
  ["flights", { routeSource: "rumour" }],
  ["flightRoutes", { vertices: [] }],
  ["airports", { tz: "Europe/Atlantis" }],
  ["routePoints", { lat: 91 }],
])("a row of %s with %j is refused", (table, changes) =>
  expectRefusal(editJsonEntry(archive, `data/${table}-0.json`, changes)),
);

test("a changed byte anywhere either does no harm or gives a coded error", async () => {
  const expectedFilm = unzipSync(archive)[filmEntryName];
  const offsets = fc.nat(3000).map((distance) => archive.length - 1 - distance);
  await fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const copy = archive.slice();
      copy[offset] ^= mask;
      const { services, expectUnchanged } = await createFixture();
      const error = await restoreArchiveBytes(services, copy).then(
        () => null,
        (reason) => reason,
      );
      if (error) {
        expect(error.code).toMatch(/^(archive_invalid|not_enough_space)$/);
        expectUnchanged();
      } else {
        expect(await services.fileStore.readBytes(filmEntryName)).toEqual(expectedFilm);
      }
    }),
    { numRuns: 50 },
  );
}, 60_000);

test("low storage is reported", () => {
  setCondition("freeSpace", "low");
  return expectRefusal(archive, "not_enough_space");
});

test("cancelling at the last moment changes nothing", async () => {
  const { services, expectUnchanged } = await createFixture();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();
  const restore = restoreArchiveBytes(services, archive, { signal: controller.signal, onProgress });
  await expect(restore).rejects.toThrow("aborted");
  expectUnchanged();
});

test.each([...Object.values(ARCHIVED_TABLES).map(getTableName), "entitlement"])(
  "a failed write to %s changes nothing",
  async (table) => {
    const { services, expectUnchanged } = await createFixture();
    failWrites(services.database, "INSERT", table);
    await expect(restoreArchiveBytes(services, archive)).rejects.toThrow();
    expectUnchanged();
  },
);

test("after a kill at any file operation, a relaunch finds all of the archive or none", async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const { services, expectUnchanged } = await createFixture();
    const fileStore = createDyingFileStore(services.fileStore, failureIndex);
    await restoreArchiveBytes({ ...services, fileStore }, archive).catch(() => null);
    await prepareStorage(services);
    if (dumpTables(services.database).films.length > 0) {
      expect(failureIndex).toBeGreaterThan(20);
      expect(services.fileStore.exists(filmEntryName)).toBe(true);
      return;
    }
    expectUnchanged();
  }
}, 60_000);
