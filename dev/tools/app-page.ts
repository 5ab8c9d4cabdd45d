import type { BrowserContextOptions, Page } from "@playwright/test";

import type { SampleFlight } from "../sample-flights";
import { APP_URL } from "./background-process";
import { disableFastRefresh } from "./chromium";

/** Includes Metro's first build of the bundle. */
const LAUNCH_TIMEOUT_MS = 220_000;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "de-DE",
  timezoneId: "Europe/Berlin",
  colorScheme: "dark",
  reducedMotion: "reduce",
} satisfies BrowserContextOptions;

/** Drives the browser preview for end-to-end tests and screenshots. */
export class AppPage {
  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await disableFastRefresh(this.page);
    await this.page.goto(APP_URL, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction("globalThis.overwing", null, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.getByRole("button", { name: "Settings" }).waitFor();
  }

  /** Ends the app at once, as the system would, and launches it on what it had stored. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => overwing.saveStorage());
    await this.launch();
  }

  navigate(path: string): Promise<void> {
    return this.page.evaluate((target) => overwing.navigate(target), path);
  }

  goBack(): Promise<void> {
    return this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  setCondition(key: string, value: string): Promise<void> {
    return this.page.evaluate((pair) => overwing.setCondition(pair[0], pair[1]), [key, value]);
  }

  runAction<Result = void>(key: string, argument?: unknown): Promise<Result> {
    const call = { key, argument };
    return this.page.evaluate(
      (action) => overwing.runAction(action.key, action.argument),
      call,
    ) as Promise<Result>;
  }

  /** Returns the new flight's id. */
  addFlight(sample?: SampleFlight): Promise<string> {
    return this.runAction<string>("addFlight", sample);
  }

  /** Adds a flight and opens its detail screen. Returns its id. */
  async openFlight(sample?: SampleFlight): Promise<string> {
    const flightId = await this.addFlight(sample);
    await this.navigate(`/flights/${flightId}`);
    return flightId;
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).last().click();
  }

  answerDialog(name: string): Promise<void> {
    return this.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
  }

  countRows(tables: string[]): Promise<number[]> {
    return this.page.evaluate(
      (names) =>
        names.map((name) => overwing.services.database.all(`SELECT 1 FROM ${name}`).length),
      tables,
    );
  }

  listFiles(directory: string): Promise<string[]> {
    return this.page.evaluate((path) => overwing.services.fileStore.listFiles(path), directory);
  }
}
