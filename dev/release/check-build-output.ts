// Checks what `expo prebuild` and `expo export --source-maps` wrote. No compiler runs.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|node_modules\/(sql\.js|mediabunny|three)\//;

const ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const IOS_PERMISSION_TEXTS = [
  // This and the motion text are never shown. Libraries link those APIs, so Apple requires both.
  "NSCameraUsageDescription",
  // Added for the development client, whose plugin strips it from release builds.
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationAlwaysUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function readText(filePath: string): string {
  return readFileSync(filePath, "utf8");
}

function checkAndroidProject(): void {
  const manifest = readText("android/app/src/main/AndroidManifest.xml");
  const granted = manifest.matchAll(/android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);
  assert.deepEqual([...granted].map(([, name]) => name).sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkIosProject(): void {
  const info = plist.parse(readText("ios/Overwing/Info.plist"));
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(permissionKeys.sort(), IOS_PERMISSION_TEXTS);
  assert.ok(info.UIBackgroundModes.includes("location"), "UIBackgroundModes lacks location");
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.equal(
    plist.parse(readText("ios/Overwing/PrivacyInfo.xcprivacy")).NSPrivacyTracking,
    false,
  );

  const project = readText("ios/Overwing.xcodeproj/project.pbxproj");
  assert.match(project, /ExpoWidgetsTarget\.appex/);
  assert.match(project, /Embed Watch Content/);
  const watchInfo = plist.parse(readText("targets/watch/Info.plist"));
  assert.deepEqual(watchInfo.UIBackgroundModes, ["location"]);
  assert.ok(watchInfo.NSLocationWhenInUseUsageDescription, "The watch app lacks its location text");
}

function checkBundle(platform: "ios" | "android"): void {
  const directory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert.ok(bundleName, `${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, bundleName);
  assert.equal(readFileSync(bundlePath).subarray(0, 8).toString("hex"), HERMES_MAGIC_NUMBER);

  const sources: string[] = JSON.parse(readText(`${bundlePath}.map`)).sources;
  assert.ok(sources.includes("/src/app/index.tsx"), `The ${platform} bundle lacks the routes`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  const hasIosLibraries = sources.some((source) =>
    /react-native-(watch-connectivity|maps)\//.test(source),
  );
  assert.equal(hasIosLibraries, platform === "ios");
}

checkAndroidProject();
checkIosProject();
checkBundle("ios");
checkBundle("android");
console.log("The native projects and both bundles are as expected.");
