import { fireEvent, screen } from "expo-router/testing-library";

import { addSampleFlight, addSampleFlights } from "@dev/sample-flights";
import { pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

async function openStatistics() {
  const services = await createTestServices();
  const flightIds = addSampleFlights(services);
  return { flightIds, app: await renderApp(services, "/statistics") };
}

function selectYear(year: string) {
  fireEvent.press(screen.getByRole("radio", { name: year }));
}

test("counts all time at first", async () => {
  await openStatistics();
  expect(screen.getByLabelText("Flights: 9")).toBeOnTheScreen();
});

test("a year shows its months to a screen reader", async () => {
  await openStatistics();
  selectYear("2024");
  expect(screen.getByLabelText("Flights by month. Jun 2024: 1, Nov 2024: 2")).toBeOnTheScreen();
});

test("the journey film gets the year's flights in order", async () => {
  const { app, flightIds } = await openStatistics();
  selectYear("2024");
  await pressButton("Make a journey film");
  expect(app.getSearchParams()).toEqual({ flightIds: flightIds.slice(5, 8).join(",") });
});

test("a year with one flight offers no journey film", async () => {
  await openStatistics();
  selectYear("2023");
  expect(screen.queryByRole("button", { name: "Make a journey film" })).toBeNull();
});

test("the picture shows the requested year", async () => {
  const services = await createTestServices();
  addSampleFlights(services);
  await renderApp(services, "/statistics/picture?year=2024");
  fireEvent(screen.getByTestId("picture-area"), "layout", {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });
  expect(screen.getByText("My 2024 in the air")).toBeOnTheScreen();
});

test("with only an upcoming flight there is nothing to count", async () => {
  const services = await createTestServices();
  addSampleFlight(services, { departure: services.clock.now() + 86_400_000 });
  await renderApp(services, "/statistics");
  expect(screen.getByText("Nothing to count yet")).toBeOnTheScreen();
});
