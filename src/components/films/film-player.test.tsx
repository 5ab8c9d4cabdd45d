import "@test/film-preview-mocks";
import { toast } from "burnt";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { useVideoPlayer } from "expo-video";

import { insertFilm } from "@/db/queries/films";
import { photoLibraryCondition } from "@dev/fakes/film-services";
import { addSampleFlight } from "@dev/sample-flights";
import { answerDialog, pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";
import { addStoredFilm, listStoredFiles } from "@test/stored-media";

async function openPlayer() {
  const services = await createTestServices({
    shareSheet: { shareFile: jest.fn() },
    openSystemSettings: jest.fn(),
  });
  const flightId = addSampleFlight(services);
  const filmId = addStoredFilm(services, [flightId]);
  await renderApp(services, `/flights/${flightId}`);
  await pressButton("Play film, 15 seconds");
  await screen.findByRole("adjustable");
  const player = jest.mocked(useVideoPlayer).mock.results.at(-1)?.value;
  return { services, flightId, filmId, player };
}

async function openFlightWithFailedFilm() {
  const services = await createTestServices();
  const flightId = addSampleFlight(services);
  const film = { id: "film", lengthSec: 60, createdAt: "2025-04-01T12:00:00.000Z" };
  insertFilm(services.database, { ...film, state: "failed", errorCode: "not_enough_space" }, [
    flightId,
  ]);
  await renderApp(services, `/flights/${flightId}`);
  await screen.findByText("Not enough space");
}

test("loops the film without taking over the audio", async () => {
  const { filmId, player } = await openPlayer();
  expect(player).toMatchObject({
    source: `file:///documents/films/${filmId}.mp4`,
    loop: true,
    audioMixingMode: "mixWithOthers",
  });
  expect(player.play).toHaveBeenCalled();
});

test("a screen reader can step through the film", async () => {
  const { player } = await openPlayer();
  const nativeEvent = { actionName: "increment" };
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent });
  expect(player.currentTime).toBe(1);
});

test("Save to Photos confirms", async () => {
  await openPlayer();
  await pressButton("Save to Photos");
  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: "Saved to Photos" })),
  );
});

test("with the photo library denied, Save offers the system settings", async () => {
  const { services } = await openPlayer();
  photoLibraryCondition.set("denied");
  await pressButton("Save to Photos");
  await answerDialog("Open Settings");
  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
});

test("with the photo library denied, Share still works", async () => {
  const { services } = await openPlayer();
  photoLibraryCondition.set("denied");
  await pressButton("Share");
  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
});

test("Delete removes the files and returns to the flight", async () => {
  const { services, flightId } = await openPlayer();
  await pressButton("Delete");
  await answerDialog("Delete");
  await waitFor(() => expect(screen).toHavePathname(`/flights/${flightId}`));
  expect(listStoredFiles(services)).toEqual([]);
});

test("a file that does not play offers to make the film again", async () => {
  const { player } = await openPlayer();
  act(() => player.emit("statusChange", { status: "error" }));
  await pressButton("Make it again");
  expect(await screen.findByRole("button", { name: "Render" })).toBeOnTheScreen();
});

test("a journey film is listed with each of its flights", async () => {
  const services = await createTestServices();
  const flightIds = [addSampleFlight(services), addSampleFlight(services, { route: "JFK-LHR" })];
  addStoredFilm(services, flightIds);
  await renderApp(services, `/flights/${flightIds[1]}`);
  expect(
    await screen.findByRole("button", { name: /journey film of 2 flights/ }),
  ).toBeOnTheScreen();
});

test("a failed film can be tried again at its length", async () => {
  await openFlightWithFailedFilm();
  await pressButton("Try again");
  expect(await screen.findByRole("radio", { name: "60 s" })).toBeChecked();
});

test("a failed film can be dismissed", async () => {
  await openFlightWithFailedFilm();
  await pressButton("Dismiss");
  await waitFor(() => expect(screen.queryByText("Not enough space")).toBeNull());
});
