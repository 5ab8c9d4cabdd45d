import type { AppPage } from "./app-page";

interface FlightFormEntry {
  from: string;
  to: string;
  date: string;
  departs: string;
  arrives: string;
}

export async function pickDateTime(app: AppPage, label: string, value: string): Promise<void> {
  const field = new RegExp(`^${label}, `);
  await app.pressButton(field);
  await app.page.getByLabel(`${label} picker`).fill(value);
  await app.pressButton(field);
}

/** Fills the Add by airport form, which must be open and empty. */
export async function fillFlightForm(app: AppPage, entry: FlightFormEntry): Promise<void> {
  await app.page.getByLabel("Departure airport").fill(entry.from);
  await app.pressButton(new RegExp(`^${entry.from}`));
  await app.page.getByLabel("Arrival airport").fill(entry.to);
  await app.pressButton(new RegExp(`^${entry.to}`));
  await pickDateTime(app, "Date", entry.date);
  await pickDateTime(app, "Departs", entry.departs);
  await pickDateTime(app, "Arrives", entry.arrives);
}

/** Searches on the Add by number screen, which must be open. */
export async function searchFlight(
  app: AppPage,
  flightNumber: string,
  date: string,
): Promise<void> {
  await app.page.getByRole("textbox", { name: "Flight number" }).fill(flightNumber);
  await pickDateTime(app, "Date", date);
  await app.pressButton("Search");
}
