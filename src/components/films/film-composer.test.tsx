import "@test/film-preview-mocks";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { listFilms } from "@/core/films/film";
import { getFlight } from "@/core/flights/read-flights";
import { drawFilmFrame } from "@/render/film/draw-film-frame";
import { loadFilm } from "@/render/film/load-film";
import { freeSpaceCondition } from "@dev/fakes/file-store";
import { encoderCondition } from "@dev/fakes/film-services";
import { addSampleFlight } from "@dev/sample-flights";
import { answerDialog, pressButton, pressElement, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";
import { addStoredPhoto, listStoredFiles } from "@test/stored-media";

async function openComposer({ photoCount = 0, hasMissingPhoto = false } = {}) {
  const services = await createTestServices();
  const flightId = addSampleFlight(services, { aircraftType: "B789" });
  const photoIds = Array.from({ length: photoCount }, () => addStoredPhoto(services, flightId));
  if (hasMissingPhoto) services.fileStore.remove(`photos/${photoIds[0]}.jpg`);
  const render = jest.spyOn(services.filmRenderer, "render");
  await renderApp(services, `/films/new?flightIds=${flightId}`);
  await screen.findByRole("adjustable");
  return { services, flightId, render };
}

async function startStalledRender() {
  const context = await openComposer();
  encoderCondition.set("stalled");
  await pressButton("Render");
  await screen.findByText("1%");
  return context;
}

function chooseOption(name: string) {
  return pressElement(screen.getByRole("radio", { name }));
}

/** Advances the clock and returns how many preview frames were drawn. */
async function countDrawnFrames() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.mocked(drawFilmFrame).mockClear();
  await act(() => jest.advanceTimersByTimeAsync(300));
  return jest.mocked(drawFilmFrame).mock.calls.length;
}

describe("the preview", () => {
  test("plays at once", async () => {
    await openComposer();
    expect(await countDrawnFrames()).toBeGreaterThan(0);
  });

  test("stops when paused", async () => {
    await openComposer();
    await pressButton("Pause");
    expect(await countDrawnFrames()).toBe(0);
  });

  test("stops during a render", async () => {
    await startStalledRender();
    expect(await countDrawnFrames()).toBe(0);
  });

  test("stops under another screen", async () => {
    await openComposer();
    act(() => router.push("/settings"));
    expect(await countDrawnFrames()).toBe(0);
  });

  test("is replaced, and the old one released, when an option changes", async () => {
    await openComposer();
    const firstFilm = await jest.mocked(loadFilm).mock.results[0].value;
    await chooseOption("60 s");
    await waitFor(() => expect(firstFilm.dispose).toHaveBeenCalledTimes(1));
  });

  test("that fails to load still allows a render", async () => {
    await openComposer();
    jest.mocked(loadFilm).mockRejectedValueOnce(new Error("Out of memory"));
    await chooseOption("30 s");
    expect(await screen.findByText(/preview couldn’t load/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Render" })).toBeEnabled();
  });
});

test("preselects the model of the aircraft type", async () => {
  await openComposer();
  expect(screen.getByRole("radio", { name: "Boeing 787" })).toBeChecked();
});

test("saves the chosen model on the flight", async () => {
  const { services, flightId } = await openComposer();
  await chooseOption("Airbus A380");
  await waitFor(() => expect(screen.getByRole("radio", { name: "Airbus A380" })).toBeChecked());
  expect(getFlight(services.database, flightId).aircraftModelId).toBe("a380");
});

test("says how many photos fit the length", async () => {
  await openComposer({ photoCount: 7 });
  expect(screen.getByText(/^\d of 7 fit in 15 s$/)).toBeOnTheScreen();
  await chooseOption("60 s");
  expect(await screen.findByText("All 7 fit")).toBeOnTheScreen();
});

test("says that it skips a missing photo", async () => {
  await openComposer({ photoCount: 2, hasMissingPhoto: true });
  expect(screen.getByText(/1 photo is missing or damaged/)).toBeOnTheScreen();
});

test("renders with the chosen options and opens the player", async () => {
  const { render } = await openComposer({ photoCount: 1 });
  await chooseOption("30 s");
  await act(async () => fireEvent(screen.getByLabelText("Photos"), "valueChange", false));
  await pressButton("Render");
  expect(await screen.findByRole("button", { name: "Save to Photos" })).toBeOnTheScreen();
  expect(render.mock.calls.map(([job]) => job.options)).toEqual([
    { lengthSec: 30, includesPhotos: false, units: "km" },
  ]);
});

test("Render stays in position and ignores taps while rendering", async () => {
  await startStalledRender();
  expect(screen.getByRole("button", { name: "Render" })).toBeDisabled();
});

test("Cancel returns to the options and leaves no file", async () => {
  const { services } = await startStalledRender();
  await pressButton("Cancel");
  expect(await screen.findByRole("button", { name: "Render", disabled: false })).toBeOnTheScreen();
  expect(listStoredFiles(services)).toEqual([]);
});

test("going back during a render asks, then cancels it", async () => {
  const { services, flightId } = await startStalledRender();
  act(() => router.back());
  await answerDialog("Stop");
  await waitFor(() =>
    expect(listFilms(services.database, flightId)).toMatchObject([{ state: "cancelled" }]),
  );
});

test("deleting the flight during a render returns to Flights with no question and no file", async () => {
  const { services, flightId } = await startStalledRender();
  act(() => router.push(`/flights/${flightId}`));
  await pressButton("Delete flight");
  await answerDialog("Delete");
  await waitFor(() => expect(screen).toHavePathname("/"));
  await waitFor(() => expect(listStoredFiles(services)).toEqual([]));
});

test("low storage shows Not enough space", async () => {
  await openComposer();
  freeSpaceCondition.set("low");
  await pressButton("Render");
  expect(await screen.findByText("Not enough space")).toBeOnTheScreen();
});

test("a link to a deleted flight says so", async () => {
  await renderApp(await createTestServices(), "/films/new?flightIds=unknown");
  expect(await screen.findByText("Flight not found")).toBeOnTheScreen();
});

describe("a journey", () => {
  async function selectSecondLeg() {
    const services = await createTestServices();
    const flightIds = [addSampleFlight(services), addSampleFlight(services, { route: "JFK-LHR" })];
    await renderApp(services, `/films/new?flightIds=${flightIds.join(",")}`);
    await pressButton("Pause");
    fireEvent.press(screen.getByRole("tab", { name: "JFK–LHR" }));
    return () => flightIds.map((id) => getFlight(services.database, id).aircraftModelId);
  }

  test("saves the model on the selected flight only", async () => {
    const listSavedModels = await selectSecondLeg();
    await chooseOption("Airbus A380");
    await waitFor(() => expect(listSavedModels()).toEqual([null, "a380"]));
  });

  test("shows the selected flight in the preview", async () => {
    await selectSecondLeg();
    expect(await screen.findByText("0:06")).toBeOnTheScreen();
  });
});
