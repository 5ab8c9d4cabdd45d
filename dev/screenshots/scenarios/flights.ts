import { fillFlightForm, pickDateTime } from "../../tools/flight-form";
import type { Scenario } from "../scenario";

const DAY_MS = 86_400_000;

export const home: Scenario = async (app, capture) => {
  await capture("flights-empty", { isMain: true });
  await app.runAction("addSampleFlights");
  await app.addFlight({
    route: "FRA-OSL",
    departure: Date.now() + 9 * DAY_MS,
    flightNumber: "LH860",
  });
  await capture("flights", { isMain: true });
  await app.pressButton("Search flights");
  await app.page.getByRole("textbox").fill("london");
  await capture("flights-search");
  await app.page.getByRole("textbox").fill("atlantis");
  await capture("flights-search-no-match");
};

export const addByAirport: Scenario = async (app, capture) => {
  await app.navigate("/add/airport");
  await app.page.getByLabel("Departure airport").fill("berlin");
  await capture("add-airport-search");
  await fillFlightForm(app, {
    from: "JFK",
    to: "LHR",
    date: "2025-03-09",
    departs: "19:30",
    arrives: "06:25",
  });
  await capture("add-airport", { isMain: true });
  await app.page.getByRole("radio", { name: "Same" }).click();
  await app.pressButton("Save");
  await capture("add-airport-error", { isMain: true });
  await app.page.getByRole("radio", { name: "+2" }).click();
  await app.pressButton("Save");
  await capture("add-airport-long-flight-question");
  await app.answerDialog("Cancel");
  await pickDateTime(app, "Date", "2024-11-03");
  await pickDateTime(app, "Departs", "01:30");
  await app.page.getByText("happens twice").scrollIntoViewIfNeeded();
  await capture("add-airport-clock-change");
};

export const detail: Scenario = async (app, capture) => {
  await app.openFlight({
    flightNumber: "LH400",
    airline: "Lufthansa",
    aircraftType: "Boeing 747-8",
    durationMin: 530,
    actualDep: "2025-03-02T10:12:00.000Z",
    actualArr: "2025-03-02T18:41:00.000Z",
  });
  await capture("flight-detail", { isMain: true });
  await app.page.getByText("Delete flight").scrollIntoViewIfNeeded();
  await capture("flight-detail-actions");
  await app.pressButton("Delete flight");
  await capture("flight-delete-question");
  await app.answerDialog("Cancel");
  await app.pressButton("Edit");
  await app.page.getByLabel("Flight number").fill("400");
  await app.pressButton("Save");
  await app.page.getByText("like LH400").scrollIntoViewIfNeeded();
  await capture("flight-edit-error");
  await app.pressButton("Cancel");
  await capture("flight-edit-discard-question");
};

export const unusualFlights: Scenario = async (app, capture) => {
  await app.openFlight({ route: "PKC-SCQ", date: "1987", schedDep: null, schedArr: null });
  await capture("flight-detail-long-names", { isMain: true });
  await app.navigate("/flights/unknown");
  await capture("flight-not-found");
  await app.navigate("/nowhere");
  await capture("link-not-found");
};

export const sameAirport: Scenario = async (app, capture) => {
  await app.openFlight({ route: "ZRH-ZRH", durationMin: 45 });
  await capture("flight-detail-same-airport", { isMain: true });
  await app.goBack();
  await capture("flights-same-airport", { isMain: true });
  await app.openFlight({ route: "FRA-FRA", date: "1987", schedDep: null, schedArr: null });
  await capture("flight-detail-same-airport-no-times");
};

export const settings: Scenario = async (app, capture) => {
  await app.pressButton("Settings");
  await capture("settings", { isMain: true });
  await app.pressButton("Delete all data");
  await capture("settings-delete-question");
  await app.answerDialog("Cancel");
  await app.navigate("/settings/credits");
  await capture("settings-credits");
  await app.navigate("/settings/privacy");
  await capture("settings-privacy");
};

export const saveQuestions: Scenario = async (app, capture) => {
  await app.addFlight();
  await app.navigate("/add/airport");
  await capture("add-airport-recent");
  await app.page.getByLabel("Departure airport").fill("zzzzz");
  await capture("add-airport-no-match");
  await app.pressButton(/^From/);
  await app.pressButton("Save");
  await capture("add-airport-missing-airports");
  await app.pressButton(/^From/);
  await fillFlightForm(app, {
    from: "FRA",
    to: "JFK",
    date: "2025-03-02",
    departs: "10:55",
    arrives: "13:45",
  });
  await app.pressButton("Save");
  await capture("add-airport-duplicate-question");
  await app.answerDialog("Cancel");
  await app.pressButton(/^To/);
  await app.pressButton(/^FRA/);
  await app.pressButton("Save");
  await capture("add-airport-same-airport-question");
};

export const twelveHourClockAndMiles: Scenario = async (app, capture) => {
  // In a browser expo-localization reads the hour cycle here, and reports no measurement system.
  await app.page.evaluate(() => {
    const { prototype } = Intl.DateTimeFormat;
    const { resolvedOptions } = prototype;
    prototype.resolvedOptions = function () {
      return { hourCycle: "h12", ...resolvedOptions.call(this) };
    };
    dispatchEvent(new Event("languagechange"));
  });
  await app.pressButton("Settings");
  await app.page.getByRole("radio", { name: "Miles" }).click();
  await app.goBack();
  await app.runAction("addSampleFlights");
  await app.page.getByText("11:25 PM").waitFor();
  await capture("flights-us", { isMain: true });
  await app.openFlight({
    route: "JFK-LHR",
    departure: "2025-03-09T22:30",
    flightNumber: "BA178",
    actualDep: "2025-03-10T02:52:00.000Z",
    actualArr: "2025-03-10T10:18:00.000Z",
  });
  await capture("flight-detail-us", { isMain: true });
  await app.pressButton("Edit");
  await capture("flight-edit-us", { isMain: true });
};

export const storageFailure: Scenario = async (app, capture) => {
  await app.page.evaluate(() => {
    // React reports every error that a boundary catches, and this one is intended.
    const { error: logError } = console;
    console.error = (...values) => {
      if (!values.join().includes("Simulated storage failure")) logError(...values);
    };
    overwing.services.database.select = () => {
      throw new Error("Simulated storage failure");
    };
  });
  await app.pressButton("Settings");
  await app.page.getByText("Something went wrong").waitFor();
  await capture("error");
};
