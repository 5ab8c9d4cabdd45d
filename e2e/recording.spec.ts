import type { Page } from "@playwright/test";

import type { AppPage } from "../dev/tools/app-page";
import { expect, expectText, test } from "./fixtures";

async function turnOnAirplaneMode(app: AppPage) {
  await app.setCondition("network", "offline");
  // The dev server stands in for the app bundle, from which a phone reads its assets offline.
  const appOrigin = new URL(app.page.url()).origin;
  await app.page.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort("internetdisconnected"),
  );
}

async function readPointCount(page: Page) {
  const label = await page.getByLabel(/^Points: /).getAttribute("aria-label");
  return Number(label?.replace(/\D/g, ""));
}

test(
  "a walk recorded in Airplane Mode adds points and makes the route source GPS",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await turnOnAirplaneMode(app);
    await app.openFlight();
    await app.pressButton("Start GPS recording");
    await app.pressButton("Continue");
    await expectText(page, "Fixing");
    const firstPointCount = await readPointCount(page);

    await app.runAction("advanceRecording", 2);
    await expect.poll(() => readPointCount(page)).toBeGreaterThan(firstPointCount + 20);

    await app.pressButton("Stop");
    await app.answerDialog("Stop");
    await app.pressButton("Done");
    await expectText(page, /^GPS$/);
    await expectText(page, /Only \d+ (m|ft) of this flight was recorded/);
  },
);

test(
  "denied location permission shows an explanation and a settings link, and records nothing",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await turnOnAirplaneMode(app);
    await app.setCondition("locationPermission", "denied");
    await app.openFlight();

    await app.pressButton("Start GPS recording");
    await expectText(page, "Overwing can’t use your location");
    await app.pressButton("Open Settings");
    await expectText(page, "A phone opens its Settings app here");
    await app.answerDialog("OK");

    await app.goBack();
    await expectText(page, "Start GPS recording");
    await expectText(page, /^Schedule$/);
    await expect(page.getByRole("button", { name: /recording of|^Recording/ })).toHaveCount(0);
  },
);

test("a recording continues after the app is ended and launched again", async ({ app, page }) => {
  await app.setCondition("locationPermission", "granted");
  await app.runAction("startRecording", await app.addFlight());
  await app.runAction("advanceRecording", 5);

  await app.relaunch();
  await app.pressButton("Recording FRA to JFK");
  const storedPointCount = await readPointCount(page);
  expect(storedPointCount).toBeGreaterThanOrEqual(60);

  await app.runAction("advanceRecording", 1);
  await expect.poll(() => readPointCount(page)).toBeGreaterThan(storedPointCount);
});
