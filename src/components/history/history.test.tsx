import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { unzipSync } from "fflate";

import { addSampleFlight } from "@dev/sample-flights";
import { createServicesWithDocument } from "@test/picked-document";
import { pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";
import { addStoredFilm } from "@test/stored-media";

const TIMEOUT = { timeout: 5000 };

async function openWithFilm(getUrl: (flightId: string) => string) {
  const shareFile = jest.fn();
  const services = await createTestServices({ shareSheet: { shareFile } });
  const flightId = addSampleFlight(services);
  addStoredFilm(services, [flightId]);
  await renderApp(services, getUrl(flightId));

  async function readSharedFile() {
    await waitFor(() => expect(shareFile).toHaveBeenCalled(), TIMEOUT);
    return services.fileStore.readBytes(shareFile.mock.calls[0][0].replace(/.*documents\//, ""));
  }
  return { shareFile, readSharedFile };
}

test("an empty log offers nothing to export", async () => {
  await renderApp(await createTestServices(), "/settings");
  expect(screen.getByRole("button", { name: "Export flights as CSV" })).toBeDisabled();
});

test("Flight detail shares the route as GPX", async () => {
  const { readSharedFile } = await openWithFilm((flightId) => `/flights/${flightId}`);
  await pressButton("Export route as GPX");
  expect(new TextDecoder().decode(await readSharedFile())).toContain("<name>FRA</name>");
});

test("switching films off leaves them out of the archive", async () => {
  const { readSharedFile } = await openWithFilm(() => "/archive/save");
  fireEvent(screen.getByLabelText("Include films"), "valueChange", false);
  await pressButton("Save archive");
  const entryNames = Object.keys(unzipSync(await readSharedFile()));
  expect(entryNames.filter((name) => name.startsWith("films/"))).toEqual([]);
});

test("Cancel shares nothing and shows no error", async () => {
  const { shareFile } = await openWithFilm(() => "/archive/save");
  await pressButton("Save archive");
  await pressButton("Cancel");
  await screen.findByRole("button", { name: "Save archive", busy: false }, TIMEOUT);
  expect(shareFile).not.toHaveBeenCalled();
  expect(screen.queryByText("The archive wasn’t saved")).toBeNull();
});

test("restoring another kind of file says that nothing changed", async () => {
  await renderApp(await createServicesWithDocument("Date,From,To"), "/archive/restore");
  await pressButton("Choose an archive");
  expect(await screen.findByText(/damaged or isn’t from Overwing/)).toBeOnTheScreen();
});
