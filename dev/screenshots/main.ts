// Usage: npm run screenshots -- --output DIRECTORY [FILTER...]
// A filter selects the scenarios whose "file/name" contains it.
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { chromium, type Browser } from "@playwright/test";

import { DEV_API_PORT } from "../api-url";
import { AppPage, PHONE_CONTEXT_OPTIONS } from "../tools/app-page";
import { ensureMetroRunning, ensureRunning } from "../tools/background-process";
import { getChromiumOptions } from "../tools/chromium";
import { enlargeText } from "./large-text";
import type { Capture, Scenario } from "./scenario";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");
const PHONE = { viewport: PHONE_CONTEXT_OPTIONS.viewport, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const ANIMATION_DURATION_MS = 900;
/** Development builds print this whenever Reduce Motion is on, as it is for still pictures. */
const REDUCED_MOTION_NOTICE = "[Reanimated] Reduced motion setting is enabled";

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { output: { type: "string", default: "screenshots" } },
});

function loadScenarios(): [string, Scenario][] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((file) =>
    Object.entries<Scenario>(require(path.join(SCENARIO_DIRECTORY, file))).map(
      ([name, scenario]): [string, Scenario] => [`${path.parse(file).name}/${name}`, scenario],
    ),
  );
}

/** Returns the console errors and warnings, and the scenario's own failure. */
async function runScenario(browser: Browser, scenario: Scenario): Promise<string[]> {
  const problems: string[] = [];
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor: 2 });
  page.setDefaultTimeout(90_000);
  page.on("pageerror", (error) => problems.push(String(error.stack)));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !message.text().startsWith(REDUCED_MOTION_NOTICE))
      problems.push(message.text());
  });

  const session = await page.context().newCDPSession(page);

  async function emulatePhone({ viewport, insets }: typeof PHONE): Promise<void> {
    await page.setViewportSize(viewport);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  }

  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(values.output, `${name}.png`) });
  }

  const capture: Capture = async (name, { isMain } = {}) => {
    await saveScreenshot(name);
    if (!isMain) return;
    const restoreText = await enlargeText(page);
    await saveScreenshot(`${name}-large-text`);
    await restoreText();
    await emulatePhone(SMALL_PHONE);
    await saveScreenshot(`${name}-small`);
    await emulatePhone(PHONE);
  };

  try {
    await emulatePhone(PHONE);
    const app = new AppPage(page);
    await app.launch();
    await scenario(app, capture);
  } catch (error) {
    problems.push(String(error));
  }
  await page.close();
  return problems;
}

async function takeScreenshots(): Promise<void> {
  await ensureMetroRunning();
  await ensureRunning("dev:server", `http://localhost:${DEV_API_PORT}/health`);
  const browser = await chromium.launch(getChromiumOptions());
  for (const [name, scenario] of loadScenarios()) {
    if (filters.length > 0 && !filters.some((filter) => name.includes(filter))) continue;
    const problems = await runScenario(browser, scenario);
    console.log(problems.length === 0 ? "ok  " : "FAIL", name);
    for (const problem of new Set(problems)) console.log(`     ${problem.slice(0, 1000)}`);
    if (problems.length > 0) process.exitCode = 1;
  }
  await browser.close();
}

void takeScreenshots();
