// Serves the dev entry. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildActivityScript } from "./widget-runtime";

const VENDOR_DIRECTORY = "dev/public/vendor";
const VENDOR_FILES = [
  "canvaskit-wasm/bin/full/canvaskit.js",
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "sql.js/dist/sql-wasm.js",
  "sql.js/dist/sql-wasm.wasm",
];

mkdirSync(VENDOR_DIRECTORY, { recursive: true });
for (const file of VENDOR_FILES) {
  copyFileSync(path.join("node_modules", file), path.join(VENDOR_DIRECTORY, path.basename(file)));
}
writeFileSync(path.join(VENDOR_DIRECTORY, "flight-activity.js"), buildActivityScript());

const expoArguments = ["start", "dev", "--dev-client", ...process.argv.slice(2)];
const metro = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));
process.on("SIGTERM", () => metro.kill());
