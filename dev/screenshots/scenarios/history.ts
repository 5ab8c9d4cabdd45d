import { buildSampleLog, formatFlightyLog } from "../../sample-log";
import type { AppPage } from "../../tools/app-page";
import { chooseDocument, receiveSharedDocument } from "../../tools/documents";
import type { Scenario } from "../scenario";

const LARGE_FILM_BYTES = 200e6;

function scrollToHeading(app: AppPage, name: string): Promise<void> {
  return app.page.getByRole("heading", { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = "128px";
    heading.scrollIntoView();
  });
}

function waitForGlobe(app: AppPage): Promise<void> {
  return app.page
    .getByRole("img", { name: /^Globe showing \d/ })
    .last()
    .locator("canvas")
    .waitFor();
}

export const importLog: Scenario = async (app, capture) => {
  await app.pressButton("Import from another app");
  await capture("import", { isMain: true });
  await chooseDocument(app, "Choose a CSV file", {
    name: "flights.csv",
    buffer: Buffer.from("Date,From,To,Airline\n03/04/2024,LHR,JFK,British Airways\n"),
  });
  await capture("import-error");
  const log = { name: "FlightyExport.csv", buffer: Buffer.from(buildSampleLog()) };
  await chooseDocument(app, "Choose another file", log);
  await capture("import-preview", { isMain: true });
  await app.page.getByRole("tab", { name: "Skipped" }).click();
  await capture("import-skipped");
  await app.runAction("importSampleLog");
  await chooseDocument(app, "Choose another file", log);
  await capture("import-nothing-new");
};

export const longImport: Scenario = async (app, capture) => {
  const row = { Date: "2024-03-19", Airline: "BAW", From: "LHR", To: "JFK" };
  const rows = Array.from({ length: 4000 }, (_, index) => ({ ...row, Flight: String(index + 1) }));
  const log = { name: "FlightyExport.csv", buffer: Buffer.from(formatFlightyLog(rows)) };
  await app.pressButton("Import from another app");
  // Lengthens the pause between steps, because a browser finishes before a screenshot is taken.
  await app.page.evaluate(`{
    const startTimer = setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...args) => startTimer(callback, delayMs || 400, ...args);
  }`);
  await chooseDocument(app, "Choose a CSV file", log);
  await app.page.getByText("Reading your flights").waitFor();
  await capture("import-reading", { isMain: true });
  await app.pressButton(/^Import 4.?000 flights/);
  await app.page.getByText("Saving your flights").waitFor();
  await capture("import-saving");
};

export const statistics: Scenario = async (app, capture) => {
  await app.navigate("/statistics");
  await capture("statistics-empty");
  await app.runAction("importSampleLog");
  await waitForGlobe(app);
  await capture("statistics", { isMain: true });
  await scrollToHeading(app, "Flights by year");
  await capture("statistics-chart", { isMain: true });
  await scrollToHeading(app, "Top airports");
  await capture("statistics-rankings");
  await app.pressButton("Share");
  // Not `isMain`: the picture's text does not scale on a phone.
  await capture("statistics-picture");
  await app.goBack();
  await app.page.getByRole("radio", { name: "2024" }).click();
  await app.page
    .getByRole("img", { name: /^Globe/ })
    .last()
    .scrollIntoViewIfNeeded();
  await capture("statistics-year");
};

export const sparseStatistics: Scenario = async (app, capture) => {
  await app.addFlight({ route: "LHR-PMI", date: "1987", schedDep: null, schedArr: null });
  await app.addFlight({ route: "MUC-LIS", flightNumber: "TP555" });
  await app.addFlight({ route: "FRA-OSL", departure: "2025-08-02T10:00" });
  await app.navigate("/statistics");
  await waitForGlobe(app);
  await capture("statistics-regional");
  await scrollToHeading(app, "Flights by year");
  await capture("statistics-many-years");
  await app.navigate("/statistics/picture?year=2025");
  await capture("statistics-picture-year");
};

export const archive: Scenario = async (app, capture) => {
  await app.runAction("importSampleLog");
  const flightId = await app.addFlight();
  await app.runAction("addPhotos", flightId);
  const filmId = await app.runAction<string>("addFilm", [flightId]);
  await app.navigate("/archive/save");
  await capture("archive-save", { isMain: true });
  const savedArchive = await receiveSharedDocument(app, "Save archive");

  await app.page.evaluate(
    ({ path, size }) => overwing.services.fileStore.writeBytes(path, new Uint8Array(size)),
    { path: `films/${filmId}.mp4`, size: LARGE_FILM_BYTES },
  );
  await app.setCondition("freeSpace", "low");
  await app.pressButton("Save archive");
  await capture("archive-save-error");
  await app.setCondition("freeSpace", "plenty");
  await app.pressButton("Save archive");
  await capture("archive-save-progress");

  await app.goBack();
  await app.navigate("/settings");
  await app.pressButton("Delete all data");
  await app.answerDialog("Delete all");
  await app.navigate("/archive/restore");
  await capture("archive-restore");
  const truncatedArchive = { ...savedArchive, buffer: savedArchive.buffer.subarray(0, 1000) };
  await chooseDocument(app, "Choose an archive", truncatedArchive);
  await capture("archive-restore-error");
  await chooseDocument(app, "Choose an archive", savedArchive);
  await capture("archive-restored");
};
