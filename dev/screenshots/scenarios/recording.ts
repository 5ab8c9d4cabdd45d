import type { AppPage } from "../../tools/app-page";
import type { Scenario } from "../scenario";

async function openTodaysFlight(app: AppPage): Promise<string> {
  await app.runAction("setClock", "2026-05-12T08:55:00Z");
  return app.openFlight({ departure: "2026-05-12T10:55", flightNumber: "LH400" });
}

export const permissions: Scenario = async (app, capture) => {
  await openTodaysFlight(app);
  await app.pressButton("Start GPS recording");
  await capture("recording-explanation", { isMain: true });
  for (const [permission, name] of [
    ["denied", "denied"],
    ["allowOnce", "allow-once"],
    ["approximate", "approximate"],
    ["servicesOff", "services-off"],
  ]) {
    await app.setCondition("locationPermission", permission);
    await capture(`recording-permission-${name}`);
  }
};

export const flight: Scenario = async (app, capture) => {
  await app.setCondition("locationPermission", "granted");
  await app.setCondition("locationMovement", "flight");
  await app.setCondition("locationSignal", "outage");
  const flightId = await openTodaysFlight(app);
  await app.pressButton("Start GPS recording");
  await capture("recording-searching");
  await app.setCondition("locationSignal", "good");
  await app.runAction("advanceRecording", 222);
  await capture("recording", { isMain: true });

  await app.setCondition("locationSignal", "weak");
  await app.runAction("advanceRecording", 40);
  await capture("recording-weak-signal");
  await app.setCondition("locationSignal", "good");
  await app.setCondition("watch", "installed");
  await app.runAction("advanceRecording", 20);
  await app.runAction("sendWatchChunks");
  await capture("recording-with-watch");
  await app.pressButton("Stop");
  await capture("recording-stop-question");
  await app.answerDialog("Keep recording");

  await app.relaunch();
  await capture("recording-banner", { isMain: true });
  await app.pressButton("Recording FRA to JFK");
  await app.runAction("advanceRecording", 160);
  await app.runAction("stopWatch");
  await capture("recording-landed", { isMain: true });
  await app.pressButton("Done");
  await app.navigate(`/flights/${flightId}`);
  await app.page.getByText("Landed", { exact: true }).last().scrollIntoViewIfNeeded();
  await capture("flight-detail-recorded-landing");
  await app.page.getByText("Start GPS recording").scrollIntoViewIfNeeded();
  await capture("recording-list");
  await app.navigate("/");
  await capture("flights-after-recorded-landing");
};

export const interruptions: Scenario = async (app, capture) => {
  await app.setCondition("locationPermission", "granted");
  await openTodaysFlight(app);
  await app.pressButton("Start GPS recording");
  await app.page.getByRole("timer").waitFor();
  await app.runAction("advanceRecording", 6);
  await app.runAction("rejectDatabaseWrites", true);
  await app.page.getByText("can’t be saved").waitFor();
  await capture("recording-write-failed");
  await app.runAction("rejectDatabaseWrites", false);
  await app.setCondition("locationPermission", "denied");
  await capture("recording-permission-revoked");

  await app.openFlight({ route: "JFK-LHR" });
  await capture("recording-banner-interrupted");
  await app.pressButton("Start GPS recording");
  await capture("recording-other-flight");
  await app.setCondition("locationPermission", "granted");
  await app.pressButton("Open that recording");
  await app.pressButton("Stop");
  await app.answerDialog("Stop");
  await capture("recording-short-track");
};

export const emptyRecording: Scenario = async (app, capture) => {
  await app.setCondition("locationPermission", "granted");
  const flightId = await openTodaysFlight(app);
  await app.runAction("startRecording", flightId);
  await app.runAction("advanceRecording", 6);
  await app.runAction("stopRecording");
  await app.setCondition("locationSignal", "outage");
  await app.pressButton("Start GPS recording");
  await app.pressButton("Stop");
  await app.answerDialog("Stop");
  await capture("recording-no-path");
  await app.pressButton("Done");
  await app.page
    .getByText(/^Only .* was recorded/)
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await capture("recording-list-short-track", { isMain: true });
  await app.pressButton(/^Delete recording/);
  await capture("recording-delete-question");
};
