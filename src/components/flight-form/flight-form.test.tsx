import { alert } from "burnt";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { TextInput } from "react-native";

import { listFlights } from "@/core/flights/read-flights";
import { savePublicPath } from "@/core/lookup/save-path";
import { addSampleFlight } from "@dev/sample-flights";
import { failWrites } from "@test/failures";
import { buildTestPath } from "@test/lookup";
import { answerDialog, pressButton, pressElement, renderApp } from "@test/render-app";
import { createTestServices } from "@test/services";

let services;
beforeEach(async () => {
  services = await createTestServices({
    DateTimePicker: ({ onChange }) => <TextInput testID="picker" onChangeText={onChange} />,
  });
});

async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByTestId("picker"), value);
}

async function fillForm(from, to, date, departs, arrives) {
  await renderApp(services, `/add/airport?date=${date}`);
  for (const [label, code] of [
    ["Departure airport", from],
    ["Arrival airport", to],
  ]) {
    fireEvent.changeText(screen.getByLabelText(label), code);
    await pressButton(new RegExp(`^${code}, `));
  }
  await pickValue("Departs", departs);
  await pickValue("Arrives", arrives);
}

test("saves a flight once on a double tap and opens it", async () => {
  await fillForm("FRA", "JFK", "2025-03-02", "10:55", "13:45");
  const saveButton = screen.getByRole("button", { name: "Save" });
  await pressElement(saveButton, 2);
  await screen.findByRole("button", { name: "Make Film" });
  expect(listFlights(services.database)).toMatchObject([{ depIcao: "EDDF", durationMin: 530 }]);
});

test("shows the inferred arrival day", async () => {
  await fillForm("LHR", "BCN", "2025-06-08", "21:20", "00:30");
  expect(screen.getByRole("button", { name: "Arrives, 00:30 +1" })).toBeOnTheScreen();
});

test("shows an error when arrival is not after departure", async () => {
  await fillForm("LHR", "CDG", "2026-03-03", "10:00", "10:30");
  expect(screen.getByText("Arrival must be after departure.")).toBeOnTheScreen();
});

test("says beside Save that the times prevent saving", async () => {
  await fillForm("LHR", "CDG", "2026-03-03", "10:00", "10:30");
  await pressButton("Save");
  expect(await screen.findByText("Check the date and times.")).toBeOnTheScreen();
});

test("says that a nonexistent time moves forward", async () => {
  await fillForm("CPH", "LHR", "2024-03-31", "02:30", "04:30");
  expect(screen.getByText(/skip 02:30 that day, so it will be saved as 03:30/)).toBeOnTheScreen();
});

test("offers the second occurrence of an ambiguous time", async () => {
  await fillForm("LAX", "DFW", "2024-11-03", "01:30", "06:30");
  fireEvent.press(screen.getByRole("radio", { name: "Second 01:30" }));
  expect(screen.getByText(/^3h · /)).toBeOnTheScreen();
});

test("asks before saving a flight of over 24 hours", async () => {
  await fillForm("FRA", "LAX", "2026-04-07", "10:40", "13:10");
  fireEvent.press(screen.getByRole("radio", { name: "+1" }));
  await pressButton("Save");
  expect(await screen.findByText("Did this flight take 35h 30m?")).toBeOnTheScreen();
});

test("asks before saving a flight back to its own airport", async () => {
  await fillForm("SYD", "SYD", "2024-10-12", "10:30", "11:15");
  await pressButton("Save");
  await answerDialog("Save anyway");
  await waitFor(() =>
    expect(listFlights(services.database)).toMatchObject([{ routeSource: "none" }]),
  );
});

test("asks before saving a duplicate", async () => {
  addSampleFlight(services);
  await fillForm("FRA", "JFK", "2025-03-02", "10:55", "13:45");
  await pressButton("Save");
  expect(await screen.findByText("Already in your log")).toBeOnTheScreen();
});

test("keeps the input and shows the failure when saving fails", async () => {
  await fillForm("FRA", "JFK", "2025-03-02", "10:55", "13:45");
  failWrites(services.database, "INSERT", "flights");
  await pressButton("Save");
  await waitFor(() =>
    expect(alert).toHaveBeenCalledWith(expect.objectContaining({ preset: "error" })),
  );
  expect(screen.getByRole("button", { name: "Departs, 10:55" })).toBeOnTheScreen();
});

test("asks before an edit drops the public path", async () => {
  const flightId = addSampleFlight(services);
  savePublicPath(services.database, flightId, buildTestPath());
  await renderApp(services, `/flights/${flightId}/edit`);
  await pickValue("Date", "2025-03-03");
  await pressButton("Save");
  expect(await screen.findByText("Remove the public path?")).toBeOnTheScreen();
});

test("asks before discarding changes", async () => {
  await renderApp(services, `/flights/${addSampleFlight(services)}/edit`);
  fireEvent.changeText(screen.getByLabelText("Airline"), "Lufthansa");
  await pressButton("Cancel");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
