import type { ExpoConfig } from "expo/config";

const LOCATION_PURPOSE =
  "Overwing uses your location to record the path of your flight. It stays on this phone.";
const BACKGROUND_LOCATION_PURPOSE =
  "Choose Always so that a recording continues while your phone is locked. Overwing uses your location only while you record, and it stays on this phone.";
/** Never shown. expo-location links Core Motion, and App Store Connect rejects that without a text. */
const MOTION_PURPOSE = "Overwing does not read your motion or fitness activity.";

/** Adds background location and the watch app in targets/watch. */
export function withRecording(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    android: {
      ...config.android,
      // expo-task-manager schedules persisted jobs, and the first fix crashes without this.
      permissions: [
        ...(config.android?.permissions ?? []),
        "android.permission.RECEIVE_BOOT_COMPLETED",
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
          locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
          motionUsagePermission: MOTION_PURPOSE,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: "./assets/icons/notification.png",
        },
      ],
      "@bacons/apple-targets",
    ],
  };
}
