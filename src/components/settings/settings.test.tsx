import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { savePublicPath } from "@/core/lookup/save-path";
import { getSettings } from "@/core/settings/settings";
import { addSampleFlight } from "@dev/sample-flights";
import { buildTestPath } from "@test/lookup";
import { answerDialog, pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  savePublicPath(services.database, addSampleFlight(services), buildTestPath());
});

test("counts the free registrations that are left", async () => {
  await renderApp(services, "/settings");
  expect(screen.getByLabelText("4 of 5 free registrations left")).toBeOnTheScreen();
});

test("stores the chosen units", async () => {
  await renderApp(services, "/settings");
  fireEvent.press(screen.getByRole("radio", { name: "Miles" }));
  await waitFor(() => expect(screen.getByRole("radio", { name: "Miles" })).toBeChecked());
  expect(getSettings(services.database).units).toBe("mi");
});

test("returns to an empty log after Delete all data", async () => {
  await renderApp(services, "/settings");
  await pressButton("Delete all data");
  await answerDialog("Delete all");
  expect(await screen.findByText("No flights yet")).toBeOnTheScreen();
});

test("credits the sources that the server named", async () => {
  await renderApp(services, "/settings/credits");
  expect(screen.getByText("Test paths")).toBeOnTheScreen();
});
