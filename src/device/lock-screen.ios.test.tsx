import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import * as ExpoWidgets from "expo-widgets";
import { AppState } from "react-native";

import { syncFollowing } from "@/core/following/sync-following";
import { updateSettings } from "@/core/settings/settings";
import { MINUTE_MS } from "@/core/time/durations";
import { buildStatus, LOOKUP_ID, rejectRequest, setUpFollowing, toEpochMs } from "@test/following";
import { pressButton, renderApp } from "@test/render-app";

import { lockScreen } from "./lock-screen.ios";
import { createPushChannel } from "./push-channel";

jest.mock("expo-widgets", () => {
  const factory = { start: jest.fn(), getInstances: jest.fn() };
  return { createLiveActivity: jest.fn(() => factory), addPushToStartTokenListener: jest.fn() };
});

// Read at import, before the first test clears the mocks.
const createLiveActivity = jest.mocked(ExpoWidgets.createLiveActivity);
const [registration] = createLiveActivity.mock.calls;
const factory = createLiveActivity.mock.results[0].value;

let activityCount = 0;

function createActivity() {
  const id = `activity-${activityCount++}`;
  return {
    getId: () => id,
    update: jest.fn(),
    end: jest.fn(),
    getPushToken: jest.fn(async () => null),
    addPushTokenListener: jest.fn(),
  };
}

/** The real device implementations, at departure time. `activity` is what `start` returns. */
async function setUpPhone() {
  const context = await setUpFollowing({ lookupId: LOOKUP_ID }, { lockScreen });
  const activity = createActivity();
  factory.getInstances.mockReturnValue([]);
  factory.start.mockImplementation(() => {
    factory.getInstances.mockReturnValue([activity]);
    return activity;
  });
  AppState.currentState = "active";
  context.setClock(0);
  context.server.status = buildStatus(0, { source: "estimate" });
  const services = { ...context.services, pushChannel: createPushChannel(context.services) };
  return { ...context, services, activity };
}

test("importing the module registers the layout as source text", () => {
  expect(registration).toEqual(["FlightActivity", expect.stringMatching(/^function/)]);
});

test("with the toggle on and the server unreachable, a departing flight starts as an estimate", async () => {
  const { services, database, server, flightId } = await setUpPhone();
  server.respond = rejectRequest;
  updateSettings(database, { lockScreenEnabled: false });
  await renderApp(services, "/settings");

  fireEvent(screen.getByLabelText("Lock Screen following"), "valueChange", true);

  await waitFor(() => expect(factory.start).toHaveBeenCalledTimes(1));
  expect(factory.start).toHaveBeenCalledWith(
    expect.objectContaining({ source: "estimate", positionText: "near Frankfurt" }),
    `overwing://flights/${flightId}`,
    new Date(toEpochMs(15)),
  );
});

test("with the toggle off, no activity starts at departure time", async () => {
  const { services, database } = await setUpPhone();
  updateSettings(database, { lockScreenEnabled: false });

  await renderApp(services);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(factory.getInstances).toHaveBeenCalled();
  expect(factory.start).not.toHaveBeenCalled();
});

test("a polled live position updates the activity, with its stale date", async () => {
  const { services, server, setClock, activity } = await setUpPhone();
  await renderApp(services, "/settings");
  await act(() => syncFollowing(services));

  server.status = buildStatus(298);
  setClock(300);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(activity.update).toHaveBeenLastCalledWith(
    expect.objectContaining({ source: "live", positionText: "over the Labrador Sea" }),
    new Date(toEpochMs(313)),
  );
});

test("Stop removes the activity at once", async () => {
  const { services, flightId, activity } = await setUpPhone();
  await renderApp(services, `/flights/${flightId}`);
  await waitFor(() => expect(factory.start).toHaveBeenCalled());

  await pressButton("Stop");

  await waitFor(() => expect(activity.end).toHaveBeenCalledWith("immediate"));
});

test("a push-to-start token is posted when iOS reports it", async () => {
  const { services, requests, setClock } = await setUpPhone();
  setClock(-600);
  await renderApp(services, "/settings");

  const [reportToken] = jest.mocked(ExpoWidgets.addPushToStartTokenListener).mock.lastCall;
  reportToken({ activityPushToStartToken: "0a1b" });

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ tokenType: "start", pushToken: "0a1b" }),
  );
});

test("an activity's token is posted when iOS reports it", async () => {
  const { services, requests, activity } = await setUpPhone();
  await renderApp(services, "/settings");
  await act(() => syncFollowing(services));

  activity.getPushToken.mockResolvedValue("2c3d");
  activity.addPushTokenListener.mock.lastCall[0]();

  await waitFor(() =>
    expect(requests.at(-1).body).toMatchObject({ tokenType: "update", pushToken: "2c3d" }),
  );
});

test("disabled Live Activities are explained", async () => {
  const { services, flightId } = await setUpPhone();
  factory.start.mockImplementation(() => {
    throw Object.assign(new Error("Not supported"), { code: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });
  });

  await renderApp(services, `/flights/${flightId}`);

  expect(await screen.findByText("Live Activities are off")).toBeOnTheScreen();
});
