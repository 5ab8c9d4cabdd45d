// Lets Expo load the TypeScript files in config/.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { withAndroidAccent } from "./config/android-accent";
import { withFollowing } from "./config/following";
import { withMedia } from "./config/media";
import { PRIVACY_MANIFEST } from "./config/privacy-manifest";
import { withRecording } from "./config/recording";

const APP_ID = "app.overwing";
const ACCENT_COLOR = "#f5a843";
const BACKGROUND_COLOR = "#05070d";

const baseConfig: ExpoConfig = {
  name: "Overwing",
  slug: "overwing",
  version: "0.1.0",
  scheme: "overwing",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    // A backup would upload tracks and photos. expo-secure-store's plugin limits device transfer.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // Libraries declare these. Photos come through the system picker, which needs no permission.
    blockedPermissions: [
      "android.permission.CAMERA",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
    ],
  },
  plugins: [
    "expo-router",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/icons/splash.png", imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default withFollowing(withRecording(withMedia(withAndroidAccent(baseConfig, ACCENT_COLOR))));
