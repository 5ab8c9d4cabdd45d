import { expect, test, vi } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { getFlight } from "@/core/flights/read-flights";
import { freeSpaceCondition } from "@dev/fakes/file-store";
import { photoLibraryCondition } from "@dev/fakes/film-services";
import { addSampleFlight, buildSampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";
import { addStoredFilm, listStoredFiles } from "@test/stored-media";

import { deleteFilm, findFilm, type ReadyFilm } from "./film";
import { getFilmFileStem, saveFilmToLibrary, shareFilm } from "./share-film";

async function setUpFilm() {
  const services = await createTestServices({ shareSheet: { shareFile: vi.fn() } });
  const flight = getFlight(services.database, addSampleFlight(services));
  const film = findFilm(services.database, addStoredFilm(services, [flight.id])) as ReadyFilm;
  return { services, flight, film, saveVideo: vi.spyOn(services.mediaLibrary, "saveVideo") };
}

test("a journey's file is named for its first and last airport", () => {
  const flights = [buildSampleFlight(), buildSampleFlight({ route: "JFK-LHR" })];
  expect(getFilmFileStem(flights)).toBe("Overwing-Journey-FRA-LHR-2025-03-02");
});

test("an airport code cannot put a directory into the file name", () => {
  const flight = buildSampleFlight();
  const departureAirport = { ...flight.departureAirport, iata: "../A B" };
  expect(getFilmFileStem([{ ...flight, departureAirport }])).toBe("Overwing-A-B-JFK-2025-03-02");
});

test("shares the video under its route and date", async () => {
  const { services, flight, film } = await setUpFilm();
  await shareFilm(services, film, [flight]);
  const path = "films/Overwing-FRA-JFK-2025-03-02.mp4";
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(`file:///documents/${path}`, {
    mimeType: "video/mp4",
    uti: "public.mpeg-4",
  });
  expect(await services.fileStore.readBytes(path)).toEqual(
    await services.fileStore.readBytes(film.localUri),
  );
});

test("sharing with no room for the copy says so", async () => {
  const { services, flight, film } = await setUpFilm();
  freeSpaceCondition.set("full");
  const share = shareFilm(services, film, [flight]);
  await expect(share).rejects.toMatchObject({ code: "not_enough_space" });
});

test.each(["film", "flight"])("deleting the %s also deletes the shared copy", async (subject) => {
  const { services, flight, film } = await setUpFilm();
  await shareFilm(services, film, [flight]);
  if (subject === "film") deleteFilm(services, film.id);
  else deleteFlight(services, flight.id);
  expect(listStoredFiles(services)).toEqual([]);
});

test("saves the video to the photo library", async () => {
  const { services, film, saveVideo } = await setUpFilm();
  await saveFilmToLibrary(services, film);
  expect(saveVideo).toHaveBeenCalledWith(`file:///documents/${film.localUri}`);
});

test("saves nothing without permission", async () => {
  const { services, film, saveVideo } = await setUpFilm();
  photoLibraryCondition.set("denied");
  const save = saveFilmToLibrary(services, film);
  await expect(save).rejects.toMatchObject({ code: "photo_library_denied" });
  expect(saveVideo).not.toHaveBeenCalled();
});
