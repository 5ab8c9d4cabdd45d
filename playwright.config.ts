import { defineConfig } from "@playwright/test";

import { DEV_API_PORT } from "./dev/api-url";
import { PHONE_CONTEXT_OPTIONS } from "./dev/tools/app-page";
import { APP_URL } from "./dev/tools/background-process";
import { getChromiumOptions } from "./dev/tools/chromium";

const { reducedMotion, ...phoneOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: "e2e",
  // Software WebGL uses every core.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { ...phoneOptions, contextOptions: { reducedMotion }, launchOptions: getChromiumOptions() },
  webServer: [
    { command: "npm run dev:app", url: `${APP_URL}/status`, reuseExistingServer: true },
    {
      command: "npm run dev:server",
      url: `http://localhost:${DEV_API_PORT}/health`,
      reuseExistingServer: true,
    },
  ],
});
