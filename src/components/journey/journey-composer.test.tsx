import "@test/film-preview-mocks";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { listFlights } from "@/core/flights/read-flights";
import { DAY_MS } from "@/core/time/durations";
import { addManyFlights, addSampleFlight } from "@dev/sample-flights";
import { pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

async function openJourney() {
  const services = await createTestServices();
  const flightIds = ["FRA-JFK", "JFK-LHR", "LHR-LIS"].map((route, index) =>
    addSampleFlight(services, { route, departure: Date.UTC(2025, 2, 1 + index), durationMin: 60 }),
  );
  await renderApp(services, "/journey");
  await screen.findByText("Choose 2 to 20 flights");
  return flightIds;
}

function chooseFlights(...names: string[]) {
  for (const name of names)
    fireEvent.press(screen.getByRole("checkbox", { name: new RegExp(name) }));
}

function moveLeg(label: RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
}

async function expectComposerFor(flightIds: string[]) {
  await pressButton("Continue");
  await screen.findByRole("adjustable");
  expect(screen).toHaveSearchParams({ flightIds: flightIds.join(",") });
}

test("explains that it needs two past flights", async () => {
  const services = await createTestServices();
  addSampleFlight(services);
  addSampleFlight(services, { departure: services.clock.now() + DAY_MS });
  await renderApp(services, "/journey");
  expect(await screen.findByText(/You have one past flight/)).toBeOnTheScreen();
});

test("one flight is not enough to continue", async () => {
  await openJourney();
  chooseFlights("London to Lisbon");
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("shows the running total", async () => {
  await openJourney();
  chooseFlights("Frankfurt to New York", "New York to London");
  expect(screen.getByText(/^2h · 11,7\d\d km$/)).toBeOnTheScreen();
});

test("orders the flights by date, whatever the order of the taps", async () => {
  const flightIds = await openJourney();
  chooseFlights("London to Lisbon", "Frankfurt to New York", "New York to London");
  await expectComposerFor(flightIds);
});

test("an accessibility action moves a flight", async () => {
  const [first, second, third] = await openJourney();
  chooseFlights("London to Lisbon", "Frankfurt to New York", "New York to London");
  fireEvent.press(screen.getByRole("radio", { name: "Set order" }));
  moveLeg(/^3\. London to Lisbon/, "moveUp");
  await expectComposerFor([first, third, second]);
});

test("Sort by date undoes a reordering", async () => {
  await openJourney();
  chooseFlights("Frankfurt to New York", "New York to London");
  fireEvent.press(screen.getByRole("radio", { name: "Set order" }));
  moveLeg(/^1\. Frankfurt to New York/, "moveDown");
  await pressButton("Sort by date");
  expect(screen.getByLabelText(/^1\. Frankfurt to New York/)).toBeOnTheScreen();
});

test("states the limit and disables the other flights at 20", async () => {
  const services = await createTestServices();
  addManyFlights(services, 21);
  const olderIds = listFlights(services.database)
    .slice(1)
    .map((flight) => flight.id);
  await renderApp(services, `/journey?flightIds=${olderIds.join(",")}`);
  fireEvent.press(await screen.findByRole("radio", { name: "Choose flights" }));
  expect(screen.getByText("20 flights, the limit")).toBeOnTheScreen();
  expect(await screen.findByRole("checkbox", { checked: false })).toBeDisabled();
});

test("mounts only the visible rows of 1,000 flights", async () => {
  const services = await createTestServices();
  addManyFlights(services);
  await renderApp(services, "/journey");
  await waitFor(() => expect(screen.getAllByRole("checkbox").length).toBeLessThan(40));
});
