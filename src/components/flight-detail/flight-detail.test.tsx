import { screen, waitFor } from "expo-router/testing-library";

import { listFlights } from "@/core/flights/read-flights";
import { updateSettings } from "@/core/settings/settings";
import { addSampleFlight } from "@dev/sample-flights";
import { answerDialog, pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

async function openFlight(sample = {}, settings = { units: "km" }) {
  const services = await createTestServices();
  updateSettings(services.database, settings);
  await renderApp(
    services,
    `/flights/${addSampleFlight(services, { durationMin: 530, ...sample })}`,
  );
  return services;
}

test("shows both airports' local times", async () => {
  await openFlight();
  expect(screen.getByText("10:55")).toBeOnTheScreen();
  expect(screen.getByText("13:45")).toBeOnTheScreen();
});

test("shows the distance in the chosen units", async () => {
  await openFlight({}, { units: "mi" });
  expect(screen.getByText(/^8h 50m · 3,84\d mi$/)).toBeOnTheScreen();
});

test("invents no time for a flight that has none", async () => {
  await openFlight({ date: "1987", schedDep: null, schedArr: null });
  expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
});

test("describes the globe to a screen reader", async () => {
  await openFlight();
  expect(screen.getByLabelText("Globe showing the route: Frankfurt to New York")).toBeOnTheScreen();
});

test("deletes the flight after a confirmation", async () => {
  await openFlight();
  await pressButton("Delete flight");
  await answerDialog("Delete");
  expect(await screen.findByText("No flights yet")).toBeOnTheScreen();
});

test("keeps the flight when the confirmation is cancelled", async () => {
  const { database } = await openFlight();
  await pressButton("Delete flight");
  await answerDialog("Cancel");
  await waitFor(() => expect(screen.queryByTestId("dialog")).toBeNull());
  expect(listFlights(database)).toHaveLength(1);
});

test("says so when the flight does not exist", async () => {
  await renderApp(await createTestServices(), "/flights/unknown");
  expect(screen.getByText("Flight not found")).toBeOnTheScreen();
});
