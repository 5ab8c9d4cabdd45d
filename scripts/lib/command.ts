import { mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Sharp } from "sharp";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

/** Parses `--name path` for each of `names`. All are required. */
export function parseSourcePaths<Name extends string>(names: Name[]): Record<Name, string> {
  const options = Object.fromEntries(names.map((name) => [name, { type: "string" as const }]));
  const { values } = parseArgs({ options });
  for (const name of names) {
    if (!values[name]) throw new Error(`Missing --${name} <path>. See docs/data-sources.md.`);
  }
  return values as Record<Name, string>;
}

function prepareOutputPath(relativePath: string): string {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

function logOutput(relativePath: string): void {
  const { size } = statSync(path.join(REPOSITORY_ROOT, relativePath));
  console.log(`${relativePath}: ${Math.round(size / 1000)} kB`);
}

export function writeJson(relativePath: string, value: unknown): void {
  // One table row per line keeps the diff of a data update readable.
  const text = JSON.stringify(value).replaceAll("],[", "],\n[").replaceAll("},{", "},\n{");
  writeFileSync(prepareOutputPath(relativePath), `${text}\n`);
  logOutput(relativePath);
}

export async function writeImage(relativePath: string, image: Sharp): Promise<void> {
  await image.toFile(prepareOutputPath(relativePath));
  logOutput(relativePath);
}
