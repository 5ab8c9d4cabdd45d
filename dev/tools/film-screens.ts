import type { Locator } from "@playwright/test";

import type { SampleFlight } from "../sample-flights";
import type { AppPage } from "./app-page";

const DRAG_STEP_COUNT = 8;
const DRAG_SETTLE_MS = 600;

export const TRANSATLANTIC_FLIGHT: SampleFlight = {
  flightNumber: "LH400",
  airline: "Lufthansa",
  aircraftType: "Boeing 747-8",
  durationMin: 530,
};

async function getBox(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} is not visible`);
  return box;
}

/** Waits until the preview has loaded. */
export async function openComposer(app: AppPage, flightId: string): Promise<void> {
  await app.navigate(`/films/new?flightIds=${flightId}`);
  await app.page.getByRole("slider").waitFor();
}

/** Taps the scrubber at `fraction` of the film. */
export async function seekFilm(app: AppPage, fraction: number): Promise<void> {
  const track = app.page.getByTestId("scrubber-track");
  const { width, height } = await getBox(track);
  await track.click({ position: { x: width * fraction, y: height / 2 } });
}

export async function dragJourneyLeg(
  app: AppPage,
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  const { mouse } = app.page;
  const handles = app.page.getByTestId("drag-handle");
  const [from, to] = [await getBox(handles.nth(fromIndex)), await getBox(handles.nth(toIndex))];
  const x = from.x + from.width / 2;
  await mouse.move(x, from.y + from.height / 2);
  await mouse.down();
  await app.page.waitForTimeout(DRAG_SETTLE_MS);
  await mouse.move(x, to.y + to.height / 2, { steps: DRAG_STEP_COUNT });
  await app.page.waitForTimeout(DRAG_SETTLE_MS);
  await mouse.up();
}
