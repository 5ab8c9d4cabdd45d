import { readFileSync } from "node:fs";

/** Reads a generated file from `server/data`. */
export function readDataFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(new URL(`../../data/${fileName}`, import.meta.url), "utf8"));
}
