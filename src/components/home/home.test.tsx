import { fireEvent, screen } from "expo-router/testing-library";

import { addSampleFlight, addSampleFlights } from "@dev/sample-flights";
import { pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("offers Add when there are no flights", async () => {
  await renderApp(services);
  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
  await pressButton("Add");
  expect(screen).toHavePathname("/add");
});

test("shows a flight's number, date, cities and route status", async () => {
  addSampleFlight(services, { flightNumber: "LH400" });
  await renderApp(services);
  expect(await screen.findByRole("link")).toHaveTextContent(
    /LH400 · 2 Mar 2025.*Schedule.*Frankfurt to New York/,
  );
});

test("opens a flight from its row", async () => {
  const flightId = addSampleFlight(services);
  await renderApp(services);
  fireEvent.press(await screen.findByText("Frankfurt to New York"));
  expect(screen).toHavePathname(`/flights/${flightId}`);
});

test("narrows the list while the user types a search", async () => {
  addSampleFlights(services);
  await renderApp(services, "/search");
  fireEvent.changeText(screen.getByLabelText("Search flights"), "cape town");
  expect(await screen.findByRole("link")).toHaveTextContent(/WK82/);
});

test("leads back to Flights from an unknown link", async () => {
  await renderApp(services, "/nowhere");
  await pressButton("Back to Flights");
  expect(await screen.findByText("No flights yet")).toBeOnTheScreen();
});

test("offers another try when the launch fails", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(services.fileStore, "remove").mockImplementationOnce(() => {
    throw new Error("injected failure");
  });
  await renderApp(services);
  await pressButton("Try again");
  expect(await screen.findByText("No flights yet")).toBeOnTheScreen();
});
