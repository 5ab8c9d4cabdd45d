import type { AppPage } from "../../tools/app-page";
import type { Scenario } from "../scenario";

const FLIGHT = {
  flightNumber: "LH400",
  airline: "Lufthansa",
  aircraftType: "Boeing 747-8",
  departure: "2027-03-02T10:55",
  durationMin: 530,
};

async function enableFollowing(app: AppPage): Promise<void> {
  await app.navigate("/settings");
  await app.page.getByRole("switch", { name: "Lock Screen following" }).click();
}

async function scrollTo(app: AppPage, text: string): Promise<void> {
  await app.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

function waitForActivity(app: AppPage, text: string): Promise<void> {
  return app.page.getByRole("region", { name: "Live Activity" }).getByText(text).waitFor();
}

export const lockScreen: Scenario = async (app, capture) => {
  await app.runAction("setClock", "2027-03-02T09:40:00Z");
  const flightId = await app.addFlight(FLIGHT);
  await enableFollowing(app);
  await app.runAction("showLockScreen");
  await waitForActivity(app, "In Frankfurt");
  await capture("lock-screen-before-departure");

  await app.runAction("setClock", "2027-03-02T15:05:00Z");
  const arrivalAt = "2027-03-02T19:10:00Z";
  await app.runAction("emitStatus", { flightId, lat: 57, lon: -52, arrivalAt });
  await waitForActivity(app, "Live");
  await capture("lock-screen-live", { isMain: true });

  await app.setCondition("liveActivities", "suspended");
  await app.runAction("advanceClock", 40);
  await waitForActivity(app, "Estimated");
  await capture("lock-screen-stale", { isMain: true });

  await app.setCondition("liveActivities", "allowed");
  await app.runAction("setClock", "2027-03-02T19:12:00Z");
  await app.runAction("emitStatus", { flightId });
  await waitForActivity(app, "Landed");
  await capture("lock-screen-landed");
  await app.runAction("emitStatus", { flightId, phase: "cancelled", source: "estimate" });
  await waitForActivity(app, "Cancelled");
  await capture("lock-screen-cancelled");
};

export const flightInProgress: Scenario = async (app, capture) => {
  await app.runAction("addSampleFlights");
  await app.runAction("setClock", "2027-03-02T15:05:00Z");
  const flightId = await app.addFlight(FLIGHT);
  await app.relaunch();
  await capture("flights-in-progress", { isMain: true });

  await app.navigate(`/flights/${flightId}`);
  await scrollTo(app, "Follow on Lock Screen");
  await capture("follow-off");
  await app.pressButton("Follow on Lock Screen");
  await capture("follow-question");
  await app.answerDialog("Turn on");
  await app.runAction("emitStatus", { flightId, arrivalAt: "2027-03-02T19:10:00Z" });
  await capture("follow-live", { isMain: true });
};

export const upcomingFlight: Scenario = async (app, capture) => {
  await app.runAction("setClock", "2027-03-01T09:00:00Z");
  await enableFollowing(app);
  await capture("settings-following-on");
  await app.openFlight(FLIGHT);
  await scrollTo(app, "From 30 minutes before departure");
  await capture("follow-upcoming");
};

export const deniedPermissions: Scenario = async (app, capture) => {
  await app.runAction("setClock", "2027-03-02T09:40:00Z");
  await app.setCondition("notificationPermission", "denied");
  await enableFollowing(app);
  await capture("settings-notifications-denied");
  await app.setCondition("liveActivities", "denied");
  await app.openFlight(FLIGHT);
  await scrollTo(app, "Not on your Lock Screen");
  await capture("follow-denied");
  await app.setCondition("notificationPermission", "granted");
  await app.setCondition("liveActivities", "failing");
  await capture("follow-failed");
};
