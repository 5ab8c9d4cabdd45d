import { chromium, type Page } from "@playwright/test";

import { APP_URL, ensureMetroRunning } from "./background-process";
import { disableFastRefresh, getChromiumOptions } from "./chromium";

export interface ToolPage {
  page: Page;
  close(): Promise<void>;
}

/**
 * Opens a blank page in headless Chromium, loads CanvasKit, and evaluates the Metro bundle of
 * `entryPath` (such as dev/film/page.ts), which exposes its functions on `globalThis`.
 */
export async function openToolPage(entryPath: string): Promise<ToolPage> {
  await ensureMetroRunning();
  const bundlePath = entryPath.replace(/\.tsx?$/, ".bundle");
  const bundleUrl = `${APP_URL}/${bundlePath}?platform=web&dev=true&hot=false&lazy=false`;
  const response = await fetch(bundleUrl);
  const bundle = await response.text();
  if (!response.ok) throw new Error(`Metro failed to bundle entryPath=${entryPath}: ${bundle}`);

  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  page.on("pageerror", (error) => console.error(error));
  await disableFastRefresh(page);
  await page.goto(`${APP_URL}/tool.html`);
  await page.waitForFunction("globalThis.CanvasKit");
  await page.addScriptTag({ url: bundleUrl });
  return { page, close: () => browser.close() };
}
