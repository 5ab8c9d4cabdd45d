import { fireEvent, screen } from "expo-router/testing-library";

import { listFlights } from "@/core/flights/read-flights";
import { getEntitlement } from "@/core/settings/entitlement";
import { upsertEntitlement } from "@/db/queries/settings";
import { setFakeClock } from "@dev/fakes/clock";
import { addSampleFlight } from "@dev/sample-flights";
import { buildApiLeg, buildErrorResponse, createLookupServices } from "@test/lookup";
import { answerDialog, pressButton, pressElement, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

beforeEach(() => setFakeClock(new Date("2025-03-02T12:00").getTime()));

async function search(services, text = "lh 400") {
  await renderApp(services, "/add");
  fireEvent.changeText(screen.getByLabelText("Flight number"), text);
  await pressButton("Search");
}

async function openLeg(services) {
  await search(services);
  await pressButton(/Frankfurt to New York/);
}

test("explains an invalid number without calling the server", async () => {
  const services = await createLookupServices();
  await search(services, "400");
  expect(screen.getByText("Use the airline code and number, like LH400.")).toBeOnTheScreen();
  expect(services.requests).toEqual([]);
});

test("offers the adjacent days when nothing matches", async () => {
  const services = await createLookupServices([]);
  await search(services);
  await screen.findByText("No flight found for that date");
  await pressButton("1 Mar 2025");
  await screen.findByRole("button", { name: "28 Feb 2025" });
  expect(services.requests.map(({ query }) => query.date)).toEqual(["2025-03-02", "2025-03-01"]);
});

test("offers Add by airport, prefilled, when the lookup is unavailable", async () => {
  await search(await createTestServices());
  await screen.findByText("Lookup unavailable");
  await pressButton(/^Add by airport/);
  expect(screen).toHaveSearchParams({ date: "2025-03-02", flightNumber: "LH400" });
});

test("a double tap on Save costs one registration and saves one flight", async () => {
  const services = await createLookupServices();
  await openLeg(services);
  const saveButton = await screen.findByRole("button", { name: "Save" });
  await pressElement(saveButton, 2);
  await answerDialog("Save path");
  await screen.findByRole("button", { name: "Make Film" });
  expect(getEntitlement(services.database).freeUsed).toBe(1);
  expect(listFlights(services.database)).toHaveLength(1);
});

test("saves without asking when the path request fails", async () => {
  const services = await createLookupServices([buildApiLeg()], () =>
    buildErrorResponse(502, "upstream_failed"),
  );
  await openLeg(services);
  await pressButton("Save");
  await screen.findByRole("button", { name: "Make Film" });
  expect(listFlights(services.database)).toMatchObject([{ routeSource: "greatCircle" }]);
});

test("disables the path when no registration is left", async () => {
  const services = await createLookupServices();
  upsertEntitlement(services.database, { freeUsed: 5, freeTotal: 5 });
  await openLeg(services);
  expect(await screen.findByText("No free registrations left")).toBeDisabled();
});

test("Get flown path asks the registration question and saves the path", async () => {
  const services = await createLookupServices();
  setFakeClock(Date.parse("2025-03-03T12:00Z"));
  await renderApp(services, `/flights/${addSampleFlight(services, { flightNumber: "LH400" })}`);
  await pressButton(/^Get flown path/);
  await screen.findByText("Uses 1 of 5 free registrations");
  await answerDialog("Save path");
  expect(await screen.findByText("Public path")).toBeOnTheScreen();
});
