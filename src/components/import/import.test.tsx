import { fireEvent, screen } from "expo-router/testing-library";

import { listFlights } from "@/core/flights/read-flights";
import { setCondition } from "@dev/fakes/controls";
import { failWrites } from "@test/failures";
import { buildFlightradarLog, buildFlightyLog } from "@test/flight-logs";
import { createServicesWithDocument } from "@test/picked-document";
import { pressButton, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

async function chooseFile(content: string | Uint8Array) {
  const services = await createServicesWithDocument(content);
  await renderApp(services, "/import");
  await pressButton("Choose a CSV file");
  return services;
}

const LONG_LOG = buildFlightyLog(
  ...Array.from({ length: 2000 }, (_, index) => ({ Flight: String(index + 1) })),
);
const TIMEOUT = { timeout: 20_000 };

test("a long file shows its progress until the preview opens", async () => {
  await chooseFile(LONG_LOG);
  expect(await screen.findByText("Reading your flights", {}, TIMEOUT)).toBeOnTheScreen();
  expect(await screen.findByText("Your flights from Flighty", {}, TIMEOUT)).toBeOnTheScreen();
});

test("Cancel while reading shows neither a preview nor an error", async () => {
  await chooseFile(LONG_LOG);
  await pressButton("Cancel");
  await screen.findByRole("button", { name: "Choose a CSV file", busy: false }, TIMEOUT);
  expect(screen.queryByText("Nothing was imported")).toBeNull();
});

test("Cancel while saving stores nothing and keeps the preview", async () => {
  const { database } = await chooseFile(LONG_LOG);
  const name = "Import 2,000 flights";
  fireEvent.press(await screen.findByRole("button", { name }, TIMEOUT));
  await pressButton("Cancel");
  await screen.findByRole("button", { name, busy: false }, TIMEOUT);
  expect(listFlights(database)).toEqual([]);
});

test("the preview saves nothing", async () => {
  const { database } = await chooseFile(buildFlightyLog({}));
  expect(await screen.findByText("London to New York")).toBeOnTheScreen();
  expect(listFlights(database)).toEqual([]);
});

test("Import saves the flights and returns to the list", async () => {
  await chooseFile(buildFlightyLog({}));
  await pressButton("Import 1 flight");
  expect(await screen.findByRole("button", { name: /^Statistics: 1 Flight/ })).toBeOnTheScreen();
});

test("a skipped row shows its reason", async () => {
  await chooseFile(buildFlightyLog({}, { Canceled: "true" }));
  fireEvent.press(await screen.findByRole("tab", { name: "Skipped: 1" }));
  expect(await screen.findByText("This flight was cancelled.")).toBeOnTheScreen();
});

test("a flight with conflicting times is marked", async () => {
  await chooseFile(buildFlightradarLog({ duration: "05:00:00" }));
  expect(await screen.findByText("Check times")).toBeOnTheScreen();
});

test("a file in another encoding names the cause", async () => {
  await chooseFile(Uint8Array.of(0xff, 0xfe, 0x44, 0x00));
  expect(await screen.findByText(/isn’t UTF-8/)).toBeOnTheScreen();
});

test("a failed save keeps the preview for another try", async () => {
  const { database } = await chooseFile(buildFlightyLog({}));
  failWrites(database, "INSERT", "flights");
  await pressButton("Import 1 flight");
  await screen.findByRole("button", { name: "Import 1 flight", busy: true });
  expect(await screen.findByRole("button", { name: "Import 1 flight", busy: false })).toBeEnabled();
});

test("cancelling the picker shows no error", async () => {
  setCondition("documentPicker", "cancelled");
  await renderApp(await createTestServices(), "/import");
  await pressButton("Choose a CSV file");
  expect(
    await screen.findByRole("button", { name: "Choose a CSV file", busy: false }),
  ).toBeEnabled();
});
