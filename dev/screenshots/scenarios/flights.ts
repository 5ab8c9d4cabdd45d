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
  await capture("add-airport-error");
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
