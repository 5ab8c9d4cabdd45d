import { screen } from "expo-router/testing-library";

import { addSampleFlight } from "@dev/sample-flights";
import { renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

jest.mock("expo-localization", () => ({
  useLocales: () => [{ measurementSystem: "us" }],
  useCalendars: () => [{ uses24hourClock: false }],
}));

beforeEach(async () => {
  const services = await createTestServices();
  await renderApp(services, `/flights/${addSampleFlight(services, { durationMin: 530 })}`);
});

test("a US phone shows miles by default", async () => {
  expect(await screen.findByText("8h 50m · 3,846 mi")).toBeOnTheScreen();
});

test("a phone with a 12-hour clock shows AM and PM", async () => {
  expect(await screen.findByText("1:45 PM")).toBeOnTheScreen();
});
