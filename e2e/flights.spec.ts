import { fillFlightForm } from "../dev/tools/flight-form";
import { expect, expectText, test } from "./fixtures";

const FRANKFURT_TO_NEW_YORK = {
  from: "FRA",
  to: "JFK",
  date: "2025-03-02",
  departs: "10:55",
  arrives: "13:45",
};

test(
  "a fresh install has no flights and 5 free registrations",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await expectText(page, "No flights yet");
    await expect(page.getByRole("button", { name: "Add", exact: true })).toBeVisible();
    await app.pressButton("Settings");
    await expect(page.getByLabel("5 of 5 free registrations left")).toBeVisible();
  },
);

test(
  "adding by airport offline saves a great-circle route",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    await app.setCondition("network", "offline");
    await app.pressButton("Add");
    await app.pressButton(/^Add by airport/);
    await fillFlightForm(app, FRANKFURT_TO_NEW_YORK);
    await app.pressButton("Save");
    await expect(page.getByRole("heading", { name: "Frankfurt to New York" })).toBeVisible();
    await expectText(page, "Schedule");
    await expectText(page, "8h 50m · 6,189 km");
    await app.goBack();
    await expect(page.getByRole("link", { name: /Frankfurt to New York/ })).toBeVisible();
  },
);

test(
  "deleting a flight removes its recordings and film files",
  { tag: "@acceptance" },
  async ({ app, page }) => {
    const flightId = await app.openFlight();
    await app.runAction("addFilm", [flightId]);
    await app.setCondition("locationPermission", "granted");
    await app.runAction("startRecording", flightId);
    await app.runAction("advanceRecording", 5);
    await app.runAction("stopRecording");
    expect(await app.listFiles("films")).toHaveLength(2);
    await app.pressButton("Delete flight");
    await expectText(page, "This also deletes 1 film, 1 recording.");
    await app.answerDialog("Delete");
    await expectText(page, "No flights yet");
    expect(await app.listFiles("films")).toEqual([]);
    expect(await app.countRows(["flights", "films", "recordings", "route_points"])).toEqual([
      0, 0, 0, 0,
    ]);
  },
);

test("an edit shows in the list and survives a relaunch", async ({ app, page }) => {
  await app.openFlight();
  await app.pressButton("Edit");
  await page.getByLabel("Flight number").fill("lh 0400");
  await app.pressButton("Save");
  await expectText(page, "LH400 · Sun, 2 Mar 2025");
  await app.relaunch();
  await expectText(page, "LH400 · 2 Mar 2025");
});

test("dragging the globe turns it", async ({ app, page }) => {
  await app.openFlight();
  const globe = page.getByRole("img", { name: /^Globe showing the route/ });
  await expect.poll(async () => (await globe.screenshot()).length).toBeGreaterThan(100_000);
  const pictureBefore = await globe.screenshot();
  await page.mouse.move(120, 240);
  await page.mouse.down();
  await page.mouse.move(300, 240, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await globe.screenshot()).equals(pictureBefore)).toBe(false);
});
