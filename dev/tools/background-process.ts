import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export const APP_URL = "http://localhost:8081";

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `npm run <script>` until this process exits, unless `healthUrl` already responds. */
export async function ensureRunning(script: string, healthUrl: string): Promise<void> {
  if (await isResponding(healthUrl)) return;
  const child = spawn("npm", ["run", script], {
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
  });
  child.unref();
  process.on("exit", () => child.pid && child.exitCode === null && process.kill(-child.pid));
  process.on("SIGINT", () => process.exit(130));
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(healthUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(`"npm run ${script}" did not start to answer at ${healthUrl}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export function ensureMetroRunning(): Promise<void> {
  return ensureRunning("dev:app", `${APP_URL}/status`);
}
