import { test as base, expect, type Page } from "@playwright/test";

import { AppPage } from "../dev/tools/app-page";

/** `app` is a fresh install on the Flights screen. An uncaught error fails the test. */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    const app = new AppPage(page);
    await app.launch();
    await runTest(app);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Screens beneath the current one stay in the document, so only visible text counts. */
export async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export { expect };
