import { act, screen, waitFor } from "expo-router/testing-library";

import { runAction, setCondition } from "@dev/fakes/controls";
import type { FakeWatchLink } from "@dev/fakes/watch-link";
import { addSampleFlight } from "@dev/sample-flights";
import { createFix, createLeg, createRecordingFixture } from "@test/recording";
import { answerDialog, pressButton, renderApp } from "@test/render-app";

type Fixture = Awaited<ReturnType<typeof createRecordingFixture>>;

function openFlight({ services, flightId }: Fixture, suffix = "") {
  return renderApp(services, `/flights/${flightId}${suffix}`);
}

async function openRunningRecording() {
  const fixture = await createRecordingFixture();
  jest.useFakeTimers();
  await fixture.start();
  await openFlight(fixture, "/record");
  return fixture;
}

async function advanceOneTick() {
  await act(() => jest.advanceTimersByTimeAsync(1100));
}

describe("starting", () => {
  test("explains before the system asks, then records", async () => {
    const fixture = await createRecordingFixture();
    setCondition("locationPermission", "grantsWhenAsked");
    await openFlight(fixture);

    await pressButton("Start GPS recording");
    expect(await screen.findByText(/Your phone will ask twice/)).toBeOnTheScreen();
    expect(fixture.listRecordings()).toEqual([]);

    await pressButton("Continue");
    expect(await screen.findByLabelText("GPS: Searching")).toBeOnTheScreen();
  });

  test.each([
    ["deniesWhenAsked", "Overwing can’t use your location"],
    ["denied", "Overwing can’t use your location"],
    ["allowOnce", "Recording needs background access"],
    ["approximate", "Precise location is off"],
    ["servicesOff", "Location is switched off"],
  ])("with %s, says why it cannot and links to Settings", async (permission, expectedTitle) => {
    const fixture = await createRecordingFixture();
    fixture.services.openSystemSettings = jest.fn();
    setCondition("locationPermission", permission);
    await openFlight(fixture);

    await pressButton("Start GPS recording");
    if (permission === "deniesWhenAsked") await pressButton("Continue");
    await pressButton("Open Settings");

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(fixture.services.openSystemSettings).toHaveBeenCalled();
    expect(fixture.listRecordings()).toEqual([]);
  });

  test("leads to the running recording instead of starting a second", async () => {
    const fixture = await createRecordingFixture();
    jest.useFakeTimers();
    await fixture.start();
    await openFlight({ ...fixture, flightId: addSampleFlight(fixture.services) });

    await pressButton("Start GPS recording");
    await pressButton("Open that recording");

    expect(screen).toHavePathname(`/flights/${fixture.flightId}/record`);
  });
});

describe("while recording", () => {
  test("shows what the background task has stored", async () => {
    const fixture = await openRunningRecording();
    await fixture.deliver(createLeg(0, 65, 240));
    await advanceOneTick();

    for (const label of [
      "Elapsed time: 0:01:05",
      "Points: 14",
      "Last accuracy: ±10 m",
      "GPS: Fixing",
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("shows the hint after 10 min without a fix", async () => {
    const fixture = await openRunningRecording();
    fixture.setSecond(600);
    await advanceOneTick();
    expect(screen.getByText("No GPS fix for over 10 minutes")).toBeOnTheScreen();
  });

  test("shows a failed write", async () => {
    const fixture = await openRunningRecording();
    runAction("rejectDatabaseWrites", fixture.services);
    await fixture.deliver([createFix(0, 0)]);
    await advanceOneTick();
    expect(await screen.findByText(/New points can’t be saved/)).toBeOnTheScreen();
  });

  test("tells the watch its flight and shows the points that it sends", async () => {
    setCondition("watch", "installed");
    const fixture = await openRunningRecording();
    const watchLink = fixture.services.watchLink as FakeWatchLink;
    await waitFor(() => expect(watchLink.getShownFlight()?.id).toBe(fixture.flightId));

    fixture.setSecond(60);
    await act(async () => runAction("sendWatchChunks", fixture.services));

    expect(await screen.findByText("Recording · 12 points received")).toBeOnTheScreen();
  });

  test("imports the chunks that arrived in the background on return to the app", async () => {
    setCondition("watch", "installed");
    const fixture = await openRunningRecording();
    await screen.findByText("Apple Watch");
    act(() => setCondition("appLifecycle", "background"));
    fixture.setSecond(60);
    await act(async () => runAction("sendWatchChunks", fixture.services));
    expect(fixture.listStoredSeconds("watch")).toEqual([]);

    act(() => setCondition("appLifecycle", "active"));

    expect(await screen.findByText("Recording · 12 points received")).toBeOnTheScreen();
  });

  test("resumes at launch, with a banner that leads back", async () => {
    const fixture = await createRecordingFixture();
    await fixture.start();
    await fixture.services.locationProvider.stopUpdates();
    await renderApp(fixture.services);

    await pressButton("Recording FRA to JFK");

    expect(screen).toHavePathname(`/flights/${fixture.flightId}/record`);
    expect(fixture.services.locationProvider.isRunning()).toBe(true);
  });

  test("stops location updates when the flight is deleted", async () => {
    const fixture = await createRecordingFixture();
    jest.useFakeTimers();
    await fixture.start();
    await openFlight(fixture);

    await pressButton("Delete flight");
    await answerDialog("Delete");

    await waitFor(() => expect(fixture.services.locationProvider.isRunning()).toBe(false));
  });
});

describe("ending", () => {
  test("keeps recording when Stop is not confirmed", async () => {
    const fixture = await openRunningRecording();
    await pressButton("Stop");
    await answerDialog("Keep recording");
    await advanceOneTick();
    expect(fixture.listRecordings()[0].state).toBe("recording");
  });

  test("says so when the recording stops by itself", async () => {
    const fixture = await openRunningRecording();
    await fixture.deliver([...createLeg(0, 300, 100), ...createLeg(305, 1200, 0, 30_000)]);
    await advanceOneTick();
    expect(await screen.findByText("It stopped by itself after you landed.")).toBeOnTheScreen();
  });

  test("deleting the recording after confirmation restores the next route source", async () => {
    const fixture = await createRecordingFixture();
    await fixture.record(createLeg(0, 2000, 240));
    await openFlight(fixture);

    await pressButton(/^Delete recording of/);
    await answerDialog("Delete");

    expect(await screen.findByText("Schedule")).toBeOnTheScreen();
  });
});
