import * as ExpoNotifications from "expo-notifications";

import { saveFollowStatus, stopFollowing } from "@/core/following/follows";
import { buildStatus, DURATION_MIN, setUpFollowing, toEpochMs } from "@test/following";

// With its extension, so that both presets load Android's file.
import { lockScreen } from "./lock-screen.ts";
import { notifications } from "./notifications";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const system = jest.mocked(ExpoNotifications);

function listRequests() {
  return system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

function setUpPhone() {
  system.getPermissionsAsync.mockResolvedValue({ status: "granted" });
  system.getAllScheduledNotificationsAsync.mockImplementation(async () => listRequests());
  system.getPresentedNotificationsAsync.mockImplementation(async () =>
    listRequests()
      .filter(({ content }) => content.sticky)
      .map((request) => ({ request })),
  );
  jest.useFakeTimers({ now: toEpochMs(-600) });
  return setUpFollowing({}, { lockScreen, notifications });
}

describe("Android's notification", () => {
  test("is ongoing, with absolute times and a labelled position", async () => {
    const { syncAt } = await setUpPhone();
    await syncAt(0);
    expect(listRequests()[0]).toMatchObject({
      trigger: { channelId: "flight-status" },
      content: {
        sticky: true,
        title: "FRA 10:55 to JFK 13:45",
        body: expect.stringMatching(/^Estimated · near Frankfurt at \d\d:\d\d\nLH400$/),
      },
    });
  });

  test("changes from Live to Estimated after 15 minutes without the app", async () => {
    const { syncAt, database, flightId } = await setUpPhone();
    saveFollowStatus(database, { flightId, status: buildStatus(10) });
    await syncAt(10);
    const identifier = `activity/${flightId}`;
    expect(listRequests()).toMatchObject([
      { identifier, content: { body: expect.stringMatching(/^Live/) } },
      {
        identifier,
        content: { body: expect.stringMatching(/^Estimated/) },
        trigger: { date: toEpochMs(25) },
      },
    ]);
  });

  test("can be swiped away after arrival without the app", async () => {
    const { syncAt } = await setUpPhone();
    await syncAt(0);
    expect(listRequests()[1]).toMatchObject({
      content: { sticky: false, body: expect.stringContaining("Due to have landed") },
      trigger: { date: toEpochMs(DURATION_MIN) },
    });
  });

  test("is removed with its pending replacement by Stop", async () => {
    const { syncAt, database, flightId } = await setUpPhone();
    await syncAt(0);
    stopFollowing(database, flightId);
    await syncAt(1);
    expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith(`activity/${flightId}`);
    expect(system.dismissNotificationAsync).toHaveBeenCalledWith(`activity/${flightId}`);
  });

  test("returns after a reboot has cleared it", async () => {
    const { syncAt } = await setUpPhone();
    await syncAt(0);
    system.scheduleNotificationAsync.mockClear();
    await syncAt(100);
    expect(listRequests()[0].content.sticky).toBe(true);
  });

  test("is not posted without permission", async () => {
    const { syncAt } = await setUpPhone();
    system.getPermissionsAsync.mockResolvedValue({ status: "denied" });
    await syncAt(0);
    expect(listRequests()).toEqual([]);
  });
});

describe("a reminder", () => {
  test("is scheduled once, for the start of following", async () => {
    const { syncAt } = await setUpPhone();
    await syncAt(-600);
    await syncAt(-599);
    expect(listRequests()).toMatchObject([
      { content: { title: "LH400 to New York" }, trigger: { type: "date", date: toEpochMs(-30) } },
    ]);
  });

  test("is cancelled by Stop", async () => {
    const { syncAt, database, flightId } = await setUpPhone();
    await syncAt(-600);
    stopFollowing(database, flightId);
    await syncAt(-599);
    const [{ identifier }] = listRequests();
    expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  test("whose tap launched the app is reported", async () => {
    const { syncAt, flightId } = await setUpPhone();
    await syncAt(-600);
    const [request] = listRequests();
    system.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const listener = jest.fn();
    notifications.onTap(listener);
    expect(listener).toHaveBeenCalledWith({ flightId, isReminder: true });
  });
});
