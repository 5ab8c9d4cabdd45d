import { loadAirportTable } from "@/core/airports/airport-table";
import { AppError } from "@/core/app-error";
import { runSteps } from "@/core/steps";
import { TEMPORARY_DIRECTORY } from "@/core/storage/app-files";
import type { TaskOptions } from "@/core/task";
import { getZone } from "@/core/time/time-zone";
import type { FileStore } from "@/services/file-store";

import { assertLogSize, parseFlightLog, type FlightLog } from "./parse-flight-log";

const LOG_PATH = `${TEMPORARY_DIRECTORY}/import.csv`;

/** Loads the airport table and the Intl polyfill's patterns, which a first import would wait for. */
export function preloadImportData(): void {
  loadAirportTable();
  getZone("UTC").offset(0);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError("import_not_utf8", "The file is not valid UTF-8", { cause: error });
  }
}

async function readAndRemoveFile(fileStore: FileStore, uri: string): Promise<Uint8Array> {
  try {
    await fileStore.importFile(uri, LOG_PATH);
    assertLogSize(fileStore.getSize(LOG_PATH));
    return await fileStore.readBytes(LOG_PATH);
  } finally {
    fileStore.remove(LOG_PATH);
  }
}

/** Parses the picker's copy of a file and deletes it, because it can hold booking references. */
export async function readLogFile(
  fileStore: FileStore,
  uri: string,
  options: TaskOptions = {},
): Promise<FlightLog> {
  const text = decodeUtf8(await readAndRemoveFile(fileStore, uri));
  return runSteps(parseFlightLog(text), options);
}
