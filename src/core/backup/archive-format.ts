import { z } from "zod";

import { AppError } from "@/core/app-error";
import { FILMS_DIRECTORY, PHOTOS_DIRECTORY } from "@/core/storage/app-files";
import { TABLE_NAMES, type TableName } from "@/db/queries/archive";

/** Raise it when an older app could not restore a new archive without loss. */
export const ARCHIVE_VERSION = 1;
export const ARCHIVE_FORMAT = "overwing-archive";
export const MANIFEST_ENTRY_NAME = "manifest.json";

const DATA_ENTRY_PATTERN = /^data\/(\w+)-\d+\.json$/;
export const PHOTO_PATH_PATTERN = new RegExp(`^${PHOTOS_DIRECTORY}/[\\w-]{1,100}\\.jpg$`);
export const FILM_PATH_PATTERN = new RegExp(`^${FILMS_DIRECTORY}/[\\w-]{1,100}\\.(mp4|jpg)$`);

const versionSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().min(1) });
const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  freeUsed: z.int().min(0),
  /** Without the manifest itself. */
  entryCount: z.int(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createInvalidArchiveError(message: string, cause?: unknown): AppError {
  return new AppError("archive_invalid", message, { cause });
}

export function validateArchiveValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createInvalidArchiveError(z.prettifyError(result.error), result.error);
}

/** Throws `archive_too_new` or `archive_invalid`. */
export function parseManifest(value: unknown): Manifest {
  const { version } = validateArchiveValue(versionSchema, value);
  if (version > ARCHIVE_VERSION) {
    throw new AppError("archive_too_new", `version=${version} is above ${ARCHIVE_VERSION}`);
  }
  return validateArchiveValue(manifestSchema, value);
}

export function getDataEntryName(tableName: TableName, pageIndex: number): string {
  return `data/${tableName}-${pageIndex}.json`;
}

/** The table whose rows the entry holds, if it is a data entry. */
export function findEntryTable(entryName: string): TableName | undefined {
  const tableName = DATA_ENTRY_PATTERN.exec(entryName)?.[1];
  return TABLE_NAMES.find((name) => name === tableName);
}

export function isContentEntryName(name: string): boolean {
  return (
    findEntryTable(name) !== undefined ||
    PHOTO_PATH_PATTERN.test(name) ||
    FILM_PATH_PATTERN.test(name)
  );
}
