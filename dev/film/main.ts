// Renders a film or stills with the app's own code in headless Chromium. See docs/films.md.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { openToolPage } from "../tools/tool-page";
import { parseCommandOptions } from "./command-options";
import { createFilmJob } from "./film-job";

function writeOutput(outputPath: string, base64: string): void {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, base64, "base64");
  console.log(outputPath);
}

/** Several stills are told apart by their second: film-02.00.png, film-07.50.png. */
async function writeStills(
  page: Page,
  timesSec: readonly number[],
  outputPath: string,
): Promise<void> {
  const { dir, name } = path.parse(outputPath);
  for (const timeSec of timesSec) {
    const suffix = timesSec.length > 1 ? `-${timeSec.toFixed(2).padStart(5, "0")}` : "";
    const png = await page.evaluate((second) => globalThis.filmPage.renderStill(second), timeSec);
    writeOutput(path.join(dir, `${name}${suffix}.png`), png);
  }
}

async function writeVideo(page: Page, outputPath: string): Promise<void> {
  await page.exposeFunction("reportFilmProgress", (fraction: number) => {
    if (process.stderr.isTTY) process.stderr.write(`${Math.round(fraction * 100)}%\r`);
  });
  writeOutput(outputPath, await page.evaluate(() => globalThis.filmPage.renderVideo()));
}

async function renderFilm(args: string[]): Promise<void> {
  const options = parseCommandOptions(args);
  const job = createFilmJob(options);
  const { page, close } = await openToolPage("dev/film/page.ts");
  try {
    const skippedPhotoIds = await page.evaluate(
      (filmJob) => globalThis.filmPage.load(filmJob),
      job,
    );
    for (const photoId of skippedPhotoIds) console.warn(`Skipped the unreadable photo ${photoId}`);
    if (options.still) await writeStills(page, options.still, options.output);
    else await writeVideo(page, options.output);
  } finally {
    await close();
  }
}

renderFilm(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
