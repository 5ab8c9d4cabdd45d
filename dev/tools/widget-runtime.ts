import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";

import { transformFileSync } from "@babel/core";

const BUILD_SCRIPT_PATH = "node_modules/expo-widgets/scripts/build-bundle.mjs";
const RUNTIME_PATH = "node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle";
const LAYOUT_PATH = "src/widgets/flight-activity.tsx";

/** Built once for each install, by the script that Xcode runs. */
function readWidgetRuntime(): string {
  if (!existsSync(RUNTIME_PATH)) {
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
    execFileSync(process.execPath, [BUILD_SCRIPT_PATH], { env });
  }
  return readFileSync(RUNTIME_PATH, "utf8");
}

/** The exports of the layout's module as an iOS release compiles them: its name and source text. */
export function compileActivityLayout(): { name: string; source: string } {
  const caller = {
    name: "metro",
    bundler: "metro",
    platform: "ios",
    engine: "hermes",
    isDev: false,
  };
  const moduleExports: Record<string, string> = {};
  // The module only declares its layout, so it uses nothing that it imports.
  const sandbox = { exports: moduleExports, require: () => ({}) };
  runInNewContext(transformFileSync(LAYOUT_PATH, { caller })?.code ?? "", sandbox);
  return { name: moduleExports.FLIGHT_ACTIVITY_NAME, source: moduleExports.FlightActivityLayout };
}

/** What the widget extension evaluates. It defines the global `__expoWidgetRender`. */
export function buildActivityScript(): string {
  return `${readWidgetRuntime()}\n__expoWidgetLayout = (${compileActivityLayout().source});`;
}
