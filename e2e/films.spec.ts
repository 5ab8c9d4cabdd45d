import { statSync } from "node:fs";

import type { Page } from "@playwright/test";

import type { RenderedFilmSummary } from "../dev/browser/film-media";
import type { AppPage } from "../dev/tools/app-page";
import {
  dragJourneyLeg,
  openComposer,
  seekFilm,
  TRANSATLANTIC_FLIGHT,
} from "../dev/tools/film-screens";
import { expect, expectText, test } from "./fixtures";

const BLANK_PICTURE_MAX_BYTES = 30_000;
const DRAFT_RENDER_TIMEOUT_MS = 180_000;
/** Software WebGL draws a 1080x1920 frame in about half a second. */
const FULL_RENDER_TIMEOUT_MS = 25 * 60_000;

function waitForPlayer(page: Page, timeout = DRAFT_RENDER_TIMEOUT_MS) {
  return page.getByRole("button", { name: "Save to Photos" }).waitFor({ timeout });
}

function readVideo(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => ({
    size: `${video.videoWidth}x${video.videoHeight}`,
    duration: video.duration,
    currentTime: video.currentTime,
  }));
}

async function startStalledRender(app: AppPage) {
  const flightId = await app.openFlight();
  await app.setCondition("encoder", "stalled");
  await app.pressButton("Make Film");
  await app.pressButton("Render");
  await expectText(app.page, "42%");
  return flightId;
}

async function downloadSharedFile(app: AppPage, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton(buttonName),
  ]);
  return download;
}

test(
  "a flight with photos gives a film that plays, shows distance and time, and saves",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    test.setTimeout(FULL_RENDER_TIMEOUT_MS);
    await app.openFlight(TRANSATLANTIC_FLIGHT);
    await app.pressButton(/Add photos/);
    await expect(page.getByRole("button", { name: "Photo 4 of 4" })).toBeAttached();
    await app.pressButton("Make Film");
    await page.getByRole("radio", { name: "15 s" }).click();
    await app.pressButton("Render");
    await waitForPlayer(page, FULL_RENDER_TIMEOUT_MS);

    await expect.poll(async () => (await readVideo(page)).currentTime).toBeGreaterThan(1);
    expect(await readVideo(page)).toMatchObject({ size: "1080x1920", duration: 15 });
    const film = await app.runAction<RenderedFilmSummary>("summarizeRenderedFilm");
    expect(film.photoCount).toBeGreaterThan(0);
    expect(film.text).toMatch(/6,189 km.*8h 50m/);
    await expect(page.getByRole("img", { name: /^Film: .*8h 50m · 6,189 km/ })).toBeVisible();

    await app.pressButton("Save to Photos");
    await expectText(page, "Saved to Photos");
  },
);

test(
  "three reordered flights give one film in the chosen order",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await app.setCondition("encoder", "draft");
    await app.addFlight({ route: "FRA-JFK", departure: "2025-03-02T10:55" });
    await app.addFlight({ route: "JFK-LHR", departure: "2025-03-09T19:30" });
    await app.addFlight({ route: "LHR-LIS", departure: "2025-03-11T07:10" });
    await app.pressButton("Journey");
    for (const index of [0, 1, 2]) await page.getByRole("checkbox").nth(index).click();
    await page.getByRole("radio", { name: "Set order" }).click();
    await expect(page.getByLabel("3. London to Lisbon")).toBeVisible();
    await dragJourneyLeg(app, 2, 0);
    await expect(page.getByLabel("1. London to Lisbon")).toBeVisible();
    await app.pressButton("Continue");
    await app.pressButton("Render");
    await waitForPlayer(page);

    const film = await app.runAction<RenderedFilmSummary>("summarizeRenderedFilm");
    expect(film.routes).toEqual(["LHR-LIS", "FRA-JFK", "JFK-LHR"]);
    expect((await app.listFiles("films")).filter((path) => path.endsWith(".mp4"))).toHaveLength(1);
  },
);

test("a film can be scrubbed, and shared while the photo library is denied", async ({
  app,
  page,
}) => {
  const filmId = await app.runAction<string>("addFilm", [await app.addFlight()]);
  await app.setCondition("photoLibrary", "denied");
  await app.navigate(`/films/${filmId}`);
  await app.pressButton("Pause");
  await seekFilm(app, 0.7);
  await expect.poll(async () => Math.floor((await readVideo(page)).currentTime)).toBe(10);
  await app.pressButton("Save to Photos");
  await app.answerDialog("Not now");
  const download = await downloadSharedFile(app, "Share");
  expect(download.suggestedFilename()).toBe("Overwing-FRA-JFK-2025-03-02.mp4");
});

test("the preview's current frame can be shared as a picture", async ({ app }) => {
  await openComposer(app, await app.addFlight());
  await seekFilm(app, 0.5);
  await expectText(app.page, "0:07");
  const download = await downloadSharedFile(app, "Share this frame");
  expect(statSync(await download.path()).size).toBeGreaterThan(BLANK_PICTURE_MAX_BYTES);
  expect(download.suggestedFilename()).toBe("Overwing-FRA-JFK-2025-03-02.jpg");
});

test("a kill during a render leaves a failed film and no file", async ({ app, page }) => {
  const flightId = await startStalledRender(app);
  await app.relaunch();
  await app.navigate(`/flights/${flightId}`);
  await expectText(page, "Overwing closed while it was rendering.");
  expect([...(await app.listFiles("films")), ...(await app.listFiles("temporary"))]).toEqual([]);
});

test("leaving the app restarts the render on return", async ({ app, page }) => {
  await startStalledRender(app);
  await app.setCondition("appLifecycle", "background");
  await app.setCondition("encoder", "draft");
  await app.setCondition("appLifecycle", "active");
  await waitForPlayer(page);
  await expect.poll(async () => (await readVideo(page)).duration).toBe(15);
});
