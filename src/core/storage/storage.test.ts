import { beforeEach, describe, expect, test, vi } from "vitest";

import { deleteFlight, getDeletionCounts } from "@/core/flights/delete-flight";
import { savePublicPath } from "@/core/lookup/save-path";
import { updateSettings } from "@/core/settings/settings";
import { filmFlights, films, photos } from "@/db/schema/films";
import { addSampleFlight } from "@dev/sample-flights";
import { dumpTables, failWrites } from "@test/failures";
import { buildTestPath } from "@test/lookup";
import { createTestServices } from "@test/services";

import { deleteAllData } from "./delete-all-data";
import { prepareStorage } from "./prepare-storage";

let services;
let deletedId;
let keptId;

function storeFilm(id, flightIds) {
  const paths = { localUri: `films/${id}.mp4`, thumbnailUri: `films/${id}.jpg` };
  for (const path of Object.values(paths)) services.fileStore.writeBytes(path, new Uint8Array(1));
  services.database
    .insert(films)
    .values({ id, ...paths, lengthSec: 15, state: "ready", createdAt: "2025" })
    .run();
  const legs = flightIds.map((flightId, legIndex) => ({ filmId: id, flightId, legIndex }));
  services.database.insert(filmFlights).values(legs).run();
}

function listFiles() {
  return ["films", "photos", "temporary"]
    .flatMap((directory) => services.fileStore.listFiles(directory))
    .sort();
}

beforeEach(async () => {
  services = await createTestServices();
  deletedId = addSampleFlight(services, { route: "FRA-JFK" });
  keptId = addSampleFlight(services, { route: "JFK-LHR" });
  storeFilm("single", [deletedId]);
  storeFilm("journey", [deletedId, keptId]);
  storeFilm("kept", [keptId]);
  services.fileStore.writeBytes("photos/wing.jpg", new Uint8Array(1));
  services.database
    .insert(photos)
    .values({ id: "wing", flightId: deletedId, localUri: "photos/wing.jpg" })
    .run();
  savePublicPath(services.database, deletedId, buildTestPath());
});

describe("deleting a flight", () => {
  test("counts journey films among what it removes", () => {
    expect(getDeletionCounts(services.database, deletedId)).toEqual({
      filmCount: 2,
      photoCount: 1,
      recordingCount: 0,
    });
  });

  test("removes its photos and every film that includes it", () => {
    deleteFlight(services, deletedId);
    expect(listFiles()).toEqual(["films/kept.jpg", "films/kept.mp4"]);
    expect(dumpTables(services.database)).toMatchObject({
      films: [{ id: "kept" }],
      photos: [],
      route_points: [],
    });
  });

  test("refunds no registration", () => {
    deleteFlight(services, deletedId);
    expect(dumpTables(services.database).entitlement).toMatchObject([{ free_used: 1 }]);
  });

  test.each(["films", "flights", "photos", "route_points"])(
    "loses nothing when the delete from %s fails",
    (table) => {
      const expectedState = [dumpTables(services.database), listFiles()];
      failWrites(services.database, "DELETE", table);
      expect(() => deleteFlight(services, deletedId)).toThrow("injected failure");
      expect([dumpTables(services.database), listFiles()]).toEqual(expectedState);
    },
  );

  test("is completed by the next launch when removing a file fails", async () => {
    vi.spyOn(services.fileStore, "remove").mockImplementationOnce(() => {
      throw new Error("injected failure");
    });
    expect(() => deleteFlight(services, deletedId)).toThrow("injected failure");
    await prepareStorage(services);
    expect(listFiles()).toEqual(["films/kept.jpg", "films/kept.mp4"]);
  });
});

describe("deleting all data", () => {
  test("keeps only the entitlement row", () => {
    updateSettings(services.database, { units: "mi" });
    deleteAllData(services);
    const filledTables = Object.entries(dumpTables(services.database)).filter(
      ([, rows]) => rows.length > 0,
    );
    expect(filledTables).toEqual([["entitlement", [{ id: 1, free_used: 1, free_total: 5 }]]]);
  });

  test("removes every file", () => {
    deleteAllData(services);
    expect(listFiles()).toEqual([]);
  });
});

describe("launch", () => {
  test("removes unreferenced and temporary files, and no others", async () => {
    const expectedFiles = listFiles();
    for (const path of ["films/orphan.mp4", "temporary/partial.mp4", "other/file"]) {
      services.fileStore.writeBytes(path, new Uint8Array(1));
    }
    await prepareStorage(services);
    expect(listFiles()).toEqual(expectedFiles);
    expect(services.fileStore.exists("other/file")).toBe(true);
  });

  test("opens an existing database with every row", async () => {
    const expectedTables = dumpTables(services.database);
    await prepareStorage(services);
    expect(dumpTables(services.database)).toEqual(expectedTables);
  });
});
