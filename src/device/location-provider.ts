import { t } from "@lingui/core/macro";
import {
  Accuracy,
  ActivityType,
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type PermissionResponse,
} from "expo-location";

import { SECOND_MS } from "@/core/time/durations";
import { COLORS } from "@/lib/colors";
import type { LocationProvider, PermissionState } from "@/services/location-provider";

export const LOCATION_TASK_NAME = "flight-recording";

function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

export const locationProvider: LocationProvider = {
  async getPermissions() {
    const [areServicesEnabled, foreground, background] = await Promise.all([
      hasServicesEnabledAsync(),
      getForegroundPermissionsAsync(),
      getBackgroundPermissionsAsync(),
    ]);
    return {
      areServicesEnabled,
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
      isPrecise: foreground.ios?.accuracy === "full" || foreground.android?.accuracy === "fine",
    };
  },

  async requestForegroundPermission() {
    await requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await requestBackgroundPermissionsAsync();
  },

  startUpdates: () =>
    startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Accuracy.Highest,
      activityType: ActivityType.Airborne,
      // The native default is true, despite the documentation: iOS would stop at the gate for good.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      timeInterval: 5 * SECOND_MS,
      distanceInterval: 0,
      // Deferred fixes wait in memory, so this is the most that a crash can lose.
      deferredUpdatesInterval: 15 * SECOND_MS,
      foregroundService: {
        notificationTitle: t`Recording your flight`,
        notificationBody: t`Overwing is saving your path on this phone.`,
        notificationColor: COLORS.primary,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    if (await hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
