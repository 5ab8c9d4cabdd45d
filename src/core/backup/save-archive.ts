import { getEntitlement } from "@/core/settings/entitlement";
import { TEMPORARY_DIRECTORY } from "@/core/storage/app-files";
import type { TaskOptions } from "@/core/task";
import { toDeviceLocalTime, toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import {
  countRows,
  selectIds,
  selectPages,
  TABLE_NAMES,
  type TableName,
  type TableRow,
} from "@/db/queries/archive";
import type { Services } from "@/services/services";

import { getArchiveContents } from "./archive-contents";
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getDataEntryName,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from "./archive-format";
import { createProgress, WORK_PER_DATA_BYTE, type AdvanceProgress } from "./archive-progress";
import { assertFreeSpace } from "./free-space";
import { assertZipLimits, createZipWriter, type ZipWriter } from "./zip-writer";

export interface SaveArchiveOptions extends TaskOptions {
  includesFilms: boolean;
}

type SaveServices = Pick<Services, "database" | "clock" | "fileStore">;
type RowFilters = { [Name in TableName]?: (row: TableRow<Name>) => boolean };

export const ARCHIVE_FILE_TYPE = { mimeType: "application/zip", uti: "public.zip-archive" };

const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/archive`;
const TYPICAL_ROW_BYTES = 200;
const WORK_PER_ROW = TYPICAL_ROW_BYTES * WORK_PER_DATA_BYTE;

/**
 * Recordings go first. One that ends later is archived as running, so a restore derives its flight's
 * route again instead of trusting rows from before its end.
 */
const TABLE_WRITE_ORDER: TableName[] = [
  "recordings",
  ...TABLE_NAMES.filter((name) => name !== "recordings"),
];

/** Small enough for the screen to respond between pages. A route has up to 2,000 vertices. */
function getPageSize(name: TableName): number {
  return name === "flightRoutes" ? 2 : 1000;
}

/** Recordings and renders go on while an archive is written. The filters keep it consistent. */
function createRowFilters(
  database: Database,
  photoIds: Set<string>,
  filmIds: Set<string>,
): RowFilters {
  const recordingIds = selectIds(database, "recordings");
  return {
    recordings: (row) => recordingIds.has(row.id),
    routePoints: (row) => row.recordingId === null || recordingIds.has(row.recordingId),
    photos: (row) => photoIds.has(row.id),
    films: (row) => filmIds.has(row.id),
    filmFlights: (row) => filmIds.has(row.filmId),
  };
}

async function writeTable<Name extends TableName>(
  zip: ZipWriter,
  database: Database,
  name: Name,
  filters: RowFilters,
  advance: AdvanceProgress,
): Promise<void> {
  const isIncluded = filters[name];
  let pageIndex = 0;
  for (const page of selectPages(database, name, getPageSize(name))) {
    zip.addJson(getDataEntryName(name, pageIndex++), isIncluded ? page.filter(isIncluded) : page);
    await advance(page.length * WORK_PER_ROW);
  }
}

async function writeArchive(
  zip: ZipWriter,
  services: SaveServices,
  options: SaveArchiveOptions,
): Promise<void> {
  const { database, clock, fileStore } = services;
  const { photos, films } = getArchiveContents(services);
  const media = options.includesFilms ? [photos, films] : [photos];
  const paths = media.flatMap((contents) => contents.paths);
  const mediaBytes = media.reduce((total, contents) => total + contents.byteCount, 0);
  const rowCount = TABLE_NAMES.reduce((total, name) => total + countRows(database, name), 0);
  assertZipLimits(mediaBytes, paths.length);
  assertFreeSpace(fileStore, mediaBytes + rowCount * TYPICAL_ROW_BYTES);

  const advance = createProgress(mediaBytes + rowCount * WORK_PER_ROW, options);
  const filmIds = options.includesFilms ? films.ids : new Set<string>();
  const filters = createRowFilters(database, photos.ids, filmIds);
  for (const name of TABLE_WRITE_ORDER) await writeTable(zip, database, name, filters, advance);
  for (const path of paths) {
    const reader = fileStore.openReader(path);
    await zip.addFile(path, reader, advance).finally(() => reader.close());
  }

  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    createdAt: toIsoInstant(clock.now()),
    freeUsed: getEntitlement(database).freeUsed,
    entryCount: zip.getEntryCount(),
  };
  zip.addJson(MANIFEST_ENTRY_NAME, manifest);
  zip.finish();
}

/** Returns the archive's path, where it stays until the next archive or launch. */
export async function saveArchive(
  services: SaveServices,
  options: SaveArchiveOptions,
): Promise<string> {
  const { clock, fileStore } = services;
  const path = `${OUTPUT_DIRECTORY}/Overwing-${toDeviceLocalTime(clock.now()).date}.zip`;
  fileStore.remove(OUTPUT_DIRECTORY);
  assertFreeSpace(fileStore, 0);
  try {
    const writer = fileStore.openWriter(path);
    await writeArchive(createZipWriter(writer), services, options).finally(() => writer.close());
    return path;
  } catch (error) {
    fileStore.remove(OUTPUT_DIRECTORY);
    throw error;
  }
}
