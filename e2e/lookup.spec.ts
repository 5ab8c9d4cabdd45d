import type { AppPage } from "../dev/tools/app-page";
import { searchFlight } from "../dev/tools/flight-form";
import { expect, expectText, test } from "./fixtures";

async function openLeg(app: AppPage) {
  await app.pressButton("Add");
  await searchFlight(app, "lh 400", "2025-03-02");
  await app.pressButton(/Frankfurt to New York/);
}

async function expectListedFlight(app: AppPage, routeStatus: string, remainingCount: number) {
  await app.page.getByRole("button", { name: "Make Film" }).waitFor();
  await app.goBack();
  await expect(app.page.getByRole("link", { name: /LH400/ })).toContainText(routeStatus);
  await app.pressButton("Settings");
  await expect(app.page.getByLabel(`${remainingCount} of 5 free registrations left`)).toBeVisible();
}

test(
  "saving a leg without its path uses no registration",
  { tag: "@acceptance" },
  async ({ app }) => {
    await openLeg(app);
    await app.pressButton("Save");
    await app.answerDialog("Save without path");
    await expectListedFlight(app, "Schedule", 5);
  },
);

test(
  "saving a leg with its path uses one registration",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await openLeg(app);
    await app.pressButton("Save");
    await expectText(page, "Save flight path?");
    await expectText(page, "Uses 1 of 5 free registrations");
    await app.answerDialog("Save path");
    await expectListedFlight(app, "Public path", 4);
  },
);

test(
  "with no registration left a leg still saves, without its path",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await app.runAction("exhaustRegistrations");
    await openLeg(app);
    await expect(page.getByTestId("path-option")).toHaveAttribute("aria-disabled", "true");
    await expectText(page, "No free registrations left");
    await app.pressButton("Save");
    await expectListedFlight(app, "Schedule", 0);
  },
);

test("an upstream timeout offers Add by airport with the number filled in", async ({
  app,
  page,
}) => {
  await app.pressButton("Add");
  await searchFlight(app, "BA117", "2025-03-02");
  await expectText(page, "Lookup unavailable");
  await app.pressButton(/^Add by airport/);
  await app.pressButton(/^From/);
  await expect(page.getByRole("textbox", { name: "Flight number" })).toHaveValue("BA117");
});
