import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { addSampleFlight } from "@dev/sample-flights";
import { pressButton, pressElement, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

async function pressButtonTwice(name: string | RegExp) {
  await pressElement(await screen.findByRole("button", { name }), 2);
}

test.each([
  ["Settings", "/settings"],
  ["Journey", "/journey"],
  ["Add", "/add"],
])("a double tap on %s opens one screen", async (name, pathname) => {
  await renderApp(await createTestServices());
  await pressButtonTwice(name);
  expect(screen).toHavePathname(pathname);
  await act(async () => router.back());
  expect(screen).toHavePathname("/");
});

test("a double tap on Add by airport opens one form", async () => {
  await renderApp(await createTestServices(), "/add");
  await pressButtonTwice(/^Add by airport/);
  await act(async () => router.back());
  expect(screen).toHavePathname("/add");
});

test("a double tap on Cancel closes one screen", async () => {
  const services = await createTestServices();
  const flightId = addSampleFlight(services);
  await renderApp(services, `/flights/${flightId}`);
  await pressButton("Edit");
  await pressButtonTwice("Cancel");
  expect(screen).toHavePathname(`/flights/${flightId}`);
});
