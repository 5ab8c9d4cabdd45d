import { buildSampleLog } from "../dev/sample-log";
import type { AppPage } from "../dev/tools/app-page";
import { chooseDocument, receiveSharedDocument } from "../dev/tools/documents";
import { expect, expectText, test } from "./fixtures";

const ARCHIVED_TABLES = ["flights", "airports", "photos", "films", "film_flights"];

/** The rows, and a digest of each film and photo. */
function readStoredData(app: AppPage) {
  return app.page.evaluate(async (tables) => {
    const { database, fileStore } = overwing.services;
    const paths = ["films", "photos"].flatMap((directory) => fileStore.listFiles(directory)).sort();
    const files = paths.map(async (path) => {
      const bytes = (await fileStore.readBytes(path)) as BufferSource;
      return [path, new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join()];
    });
    return {
      rows: tables.map((table) => database.all(`SELECT * FROM ${table}`)),
      files: await Promise.all(files),
    };
  }, ARCHIVED_TABLES);
}

async function deleteAllData(app: AppPage) {
  await app.pressButton("Delete all data");
  await app.answerDialog("Delete all");
  await expectText(app.page, "No flights yet");
}

test("an imported log appears in the statistics", async ({ app, page }) => {
  await app.pressButton("Import from another app");
  const log = { name: "flights.csv", buffer: Buffer.from(buildSampleLog()) };
  await chooseDocument(app, "Choose a CSV file", log);
  await expect(page.getByRole("tab", { name: "Skipped: 3" })).toBeVisible();
  await app.pressButton("Import 70 flights");
  await app.pressButton(/^Statistics: 70 Flights/);
  await expectText(page, "7.2× around the Earth");
  await page.getByRole("radio", { name: "2019" }).click();
  await expect(page.getByLabel("Flights: 2", { exact: true })).toBeVisible();
});

test("a flight with only a year, from a closed airport, opens in the film composer", async ({
  app,
  page,
}) => {
  await app.pressButton("Import from another app");
  const buffer = Buffer.from("Date,From,To,Airline\n1987,TXL,JFK,Pan Am\n");
  await chooseDocument(app, "Choose a CSV file", { name: "flights.csv", buffer });
  await app.pressButton("Import 1 flight");
  await page.getByRole("link", { name: /Berlin to New York/ }).click();
  await app.pressButton("Make Film");
  await expect(page.getByRole("button", { name: "Render" })).toBeEnabled();
});

test("statistics share as a picture", async ({ app }) => {
  await app.runAction("importSampleLog");
  await app.navigate("/statistics");
  await app.pressButton("Share");
  const picture = await receiveSharedDocument(app, "Share picture");
  const size = await app.page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const { width, height } = await createImageBitmap(await response.blob());
    return { width, height };
  }, picture.buffer.toString("base64"));
  expect(size).toEqual({ width: 1080, height: 1920 });
});

test("an exported CSV file imports again", async ({ app, page }) => {
  await app.runAction("addSampleFlights");
  await app.pressButton("Settings");
  const csv = await receiveSharedDocument(app, "Export flights as CSV");
  await app.pressButton("Import flights");
  await chooseDocument(app, "Choose a CSV file", csv);
  await expect(page.getByRole("tab", { name: "In your log: 9" })).toBeVisible();
});

test("an archive gives back the same data after Delete all data", async ({ app, page }) => {
  const flightIds = await app.runAction<string[]>("addSampleFlights");
  await app.runAction("addPhotos", flightIds[0]);
  await app.runAction("addFilm", flightIds.slice(0, 2));
  const expected = await readStoredData(app);

  await app.pressButton("Settings");
  await app.pressButton("Save an archive");
  const archive = await receiveSharedDocument(app, "Save archive");
  await app.goBack();
  await deleteAllData(app);

  await app.pressButton("Settings");
  await app.pressButton("Restore from an archive");
  await chooseDocument(app, "Choose an archive", archive);
  await expectText(page, "Your history is back");
  await app.relaunch();
  expect(await readStoredData(app)).toEqual(expected);
});
