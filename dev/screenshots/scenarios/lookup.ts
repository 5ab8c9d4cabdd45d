import { searchFlight } from "../../tools/flight-form";
import type { Scenario } from "../scenario";

export const search: Scenario = async (app, capture) => {
  await app.pressButton("Add");
  await capture("add-number", { isMain: true });
  await searchFlight(app, "400", "2025-03-02");
  await capture("add-number-invalid");
  await searchFlight(app, "NZ101", "2025-03-03");
  await app.page.getByText("No flight found for that date").waitFor();
  await capture("add-number-no-match", { isMain: true });
  await searchFlight(app, "UA540", "2025-03-02");
  await app.page.getByText("Choose your leg").waitFor();
  await capture("add-number-legs");
  await app.setCondition("network", "offline");
  await searchFlight(app, "LH400", "2025-03-02");
  await capture("add-number-offline");
  await app.setCondition("network", "online");
  await app.page.route("**/lookup?*", () => {});
  await searchFlight(app, "BA117", "2025-03-02");
  await capture("add-number-searching");
};

export const savePath: Scenario = async (app, capture) => {
  await app.pressButton("Add");
  await searchFlight(app, "lh 400", "2025-03-02");
  await app.pressButton(/Frankfurt to New York/);
  await app.page.getByText("Public flight path").waitFor();
  await capture("leg-preview", { isMain: true });
  await app.pressButton("Save");
  await capture("leg-path-question");
  await app.answerDialog("Save path");
  await capture("flight-detail-public-path");
  await app.navigate("/settings/credits");
  await app.page.getByText("Flight data", { exact: true }).scrollIntoViewIfNeeded();
  await capture("settings-credits-providers");
};

export const noRegistrations: Scenario = async (app, capture) => {
  await app.runAction("exhaustRegistrations");
  await app.pressButton("Add");
  await searchFlight(app, "AA2415", "2025-10-07");
  await app.pressButton(/San Francisco to Phoenix/);
  await app.page.getByText("No free registrations left").scrollIntoViewIfNeeded();
  await capture("leg-preview-no-registrations");
};

export const laterPath: Scenario = async (app, capture) => {
  const query = { flightNumber: "LH400", date: "2025-03-02" };
  await app.navigate(`/flights/${await app.runAction<string>("lookUpFlight", query)}`);
  await app.pressButton(/^Get flown path/);
  await capture("flown-path-question");
  await app.answerDialog("Cancel");
  await app.setCondition("network", "offline");
  await app.pressButton(/^Get flown path/);
  await capture("flown-path-offline");
  await app.setCondition("network", "online");
  await app.pressButton(/^Get flown path/);
  await app.answerDialog("Save path");
  await app.pressButton("Edit");
  await app.pressButton("Swap airports");
  await app.pressButton("Clear times");
  await app.pressButton("Save");
  await capture("flight-edit-remove-path-question");
};
