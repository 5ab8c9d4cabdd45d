import type { LaunchOptions, Page } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const pathsOnPath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? pathsOnPath.find((path) => path !== null);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

/** WebGL runs on SwiftShader, so that results do not depend on the computer's GPU. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-quic"],
  };
}

/** Keeps Fast Refresh from reloading `page` when a source file changes during a run. */
export function disableFastRefresh(page: Page): Promise<void> {
  return page.routeWebSocket(/\/(hot|message)/, () => {});
}
