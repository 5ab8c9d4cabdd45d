import type { Locator } from "@playwright/test";

import type { AppPage } from "../dev/tools/app-page";
import { expect, expectText, test } from "./fixtures";

async function enableFollowing(app: AppPage) {
  await app.navigate("/settings");
  await app.page.getByRole("switch", { name: "Lock Screen following" }).click();
}

async function showLockScreen(app: AppPage): Promise<Locator> {
  await app.runAction("showLockScreen");
  return app.page.getByRole("region", { name: "Live Activity" });
}

function addDepartingFlight(app: AppPage) {
  return app.openFlight({
    flightNumber: "LH400",
    lookupId: "LH400_2025-03-02_FRA",
    departure: Date.now(),
  });
}

test.beforeEach(({ app }) => app.setCondition("network", "offline"));

test(
  "a departing flight shows an Estimated position when the server is unreachable",
  { tag: "@acceptance" },
  async ({ app }) => {
    await enableFollowing(app);
    await addDepartingFlight(app);

    const activity = await showLockScreen(app);

    await expect(activity).toContainText("Near Frankfurt");
    await expect(activity).toContainText("Estimated");
  },
);

test(
  "no activity starts at departure with the toggle off",
  { tag: "@acceptance" },
  async ({ app }) => {
    await addDepartingFlight(app);
    await app.relaunch();

    const activity = await showLockScreen(app);

    // The preview reads the activities again each second, so a late start would be seen.
    await app.page.waitForTimeout(2000);
    await expectText(app.page, "No Live Activity");
    await expect(activity).toHaveCount(0);
  },
);

test("a Live position becomes Estimated after 15 minutes of silence", async ({ app }) => {
  await enableFollowing(app);
  const flightId = await addDepartingFlight(app);
  const activity = await showLockScreen(app);
  await app.runAction("emitStatus", { flightId });
  await expect(activity).toContainText("Live");

  await app.runAction("advanceClock", 15);

  await expect(activity).toContainText("Estimated");
});

test("a stopped flight stays off the Lock Screen after a relaunch", async ({ app }) => {
  await enableFollowing(app);
  const flightId = await addDepartingFlight(app);
  await app.pressButton("Stop");
  await expectText(app.page, "Follow on Lock Screen");

  await app.relaunch();
  await app.navigate(`/flights/${flightId}`);

  await expectText(app.page, "Follow on Lock Screen");
  await showLockScreen(app);
  await expectText(app.page, "No Live Activity");
});
