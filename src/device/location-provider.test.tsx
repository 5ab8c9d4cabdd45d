import "@/lib/i18n";
import * as Location from "expo-location";

import { LOCATION_TASK_NAME, locationProvider } from "./location-provider";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function mockPermissions(foreground: object, background: object) {
  location.getForegroundPermissionsAsync.mockResolvedValue(foreground as never);
  location.getBackgroundPermissionsAsync.mockResolvedValue(background as never);
}

test("starts updates that never pause and that survive in the background", async () => {
  await locationProvider.startUpdates();

  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.Highest,
    activityType: Location.ActivityType.Airborne,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    timeInterval: 5000,
    distanceInterval: 0,
    deferredUpdatesInterval: 15_000,
    foregroundService: {
      notificationTitle: "Recording your flight",
      notificationBody: "Overwing is saving your path on this phone.",
      notificationColor: "#f5a843",
      killServiceOnDestroy: false,
    },
  });
});

test.each([
  [true, 1],
  [false, 0],
])("with hasStarted=%s, stops updates %s times", async (hasStarted, expectedCallCount) => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await locationProvider.stopUpdates();
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  [{ ios: { accuracy: "full" } }, true],
  [{ ios: { accuracy: "reduced" } }, false],
  [{ android: { accuracy: "fine" } }, true],
  [{ android: { accuracy: "coarse" } }, false],
])("reads %j as isPrecise=%s", async (details, isPrecise) => {
  mockPermissions({ granted: true, ...details }, { granted: true });
  expect(await locationProvider.getPermissions()).toMatchObject({ isPrecise });
});

test("tells a permission that can be requested from one that only Settings can grant", async () => {
  mockPermissions({ granted: false, canAskAgain: true }, { granted: false, canAskAgain: false });
  expect(await locationProvider.getPermissions()).toMatchObject({
    foreground: "askable",
    background: "denied",
  });
});
