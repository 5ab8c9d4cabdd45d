import type { TaskOptions } from "@/core/task";
import { ARCHIVED_TABLES, TABLE_NAMES, type TableName } from "@/db/queries/archive";
import { encodeJsonRows } from "@/db/queries/json-rows";
import type { FileReader, FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import {
  createInvalidArchiveError,
  findEntryTable,
  isContentEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  validateArchiveValue,
  type Manifest,
} from "./archive-format";
import { createProgress, WORK_PER_DATA_BYTE, type AdvanceProgress } from "./archive-progress";
import { assertFreeSpace } from "./free-space";
import { createMergePlan, type MergePlan } from "./merge-plan";
import { buildRowsSchema } from "./row-schemas";
import { listZipEntries, readZipEntry, type ZipEntry } from "./zip-reader";

/** The validated part of an archive that this phone lacks, in temporary files. */
export interface StagedArchive {
  manifest: Manifest;
  plan: MergePlan;
  /** In the order of insertion. */
  pages: { tableName: TableName; path: string }[];
  files: { path: string; destinationPath: string }[];
}

interface StagingContext {
  fileStore: FileStore;
  reader: FileReader;
  entries: Map<string, ZipEntry>;
  directory: string;
  staged: StagedArchive;
  advance: AdvanceProgress;
}

/** A JSON entry is held in memory. The app writes pages of well under a tenth of this. */
const MAX_JSON_BYTES = 32 * 1024 * 1024;

function getEntry(entries: Map<string, ZipEntry>, name: string): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw createInvalidArchiveError(`The archive lacks entry=${name}`);
  return entry;
}

function readJsonEntry(reader: FileReader, entry: ZipEntry): unknown {
  if (entry.size > MAX_JSON_BYTES) {
    throw createInvalidArchiveError(`entry=${entry.name} has size=${entry.size}`);
  }
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  for (const chunk of readZipEntry(reader, entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw createInvalidArchiveError(`entry=${entry.name} is not JSON`, error);
  }
}

function getEntryWork({ name, size }: ZipEntry): number {
  return findEntryTable(name) ? size * WORK_PER_DATA_BYTE : size;
}

async function stageTable<Name extends TableName>(
  { fileStore, reader, entries, directory, staged, advance }: StagingContext,
  tableName: Name,
): Promise<void> {
  const schema = buildRowsSchema(tableName);
  const mergeRow = staged.plan.mergers[tableName];
  for (const entry of entries.values()) {
    if (findEntryTable(entry.name) !== tableName) continue;
    const rows = validateArchiveValue(schema, readJsonEntry(reader, entry));
    const newRows = mergeRow
      ? rows.map((row) => mergeRow(row)).filter((row) => row !== null)
      : rows;
    const path = `${directory}/page-${staged.pages.length}`;
    fileStore.writeBytes(path, encodeJsonRows(ARCHIVED_TABLES[tableName], newRows));
    staged.pages.push({ tableName, path });
    await advance(getEntryWork(entry));
  }
}

async function stageFiles(context: StagingContext): Promise<void> {
  const { fileStore, reader, entries, directory, staged, advance } = context;
  const files = [...staged.plan.destinationPaths].map(([name, destinationPath]) => ({
    entry: getEntry(entries, name),
    destinationPath,
  }));
  assertFreeSpace(
    fileStore,
    files.reduce((total, { entry }) => total + entry.size, 0),
  );
  for (const { entry, destinationPath } of files) {
    const path = `${directory}/file-${staged.files.length}`;
    const writer = fileStore.openWriter(path);
    try {
      for (const chunk of readZipEntry(reader, entry)) {
        writer.write(chunk);
        await advance(chunk.length);
      }
    } finally {
      writer.close();
    }
    staged.files.push({ path, destinationPath });
  }
}

/** The manifest, and every other entry by name. */
function readDirectory(reader: FileReader): { manifest: Manifest; entries: Map<string, ZipEntry> } {
  const entries = new Map(listZipEntries(reader).map((entry) => [entry.name, entry]));
  // The version comes first, because a newer archive may have entries that this app does not know.
  const manifest = parseManifest(readJsonEntry(reader, getEntry(entries, MANIFEST_ENTRY_NAME)));
  entries.delete(MANIFEST_ENTRY_NAME);
  const unknownName = [...entries.keys()].find((name) => !isContentEntryName(name));
  if (unknownName !== undefined) throw createInvalidArchiveError(`Unexpected entry=${unknownName}`);
  if (entries.size !== manifest.entryCount) {
    throw createInvalidArchiveError(`Found ${entries.size} of entryCount=${manifest.entryCount}`);
  }
  return { manifest, entries };
}

/** Validates the archive and writes only inside `directory`, under names of its own. */
export async function stageArchive(
  services: Pick<Services, "database" | "fileStore" | "createId">,
  reader: FileReader,
  directory: string,
  options: TaskOptions,
): Promise<StagedArchive> {
  const { fileStore } = services;
  const { manifest, entries } = readDirectory(reader);
  const entryList = [...entries.values()];
  const dataEntries = entryList.filter(({ name }) => findEntryTable(name));
  // Rows are stored twice: staged, and in the database.
  assertFreeSpace(fileStore, 2 * dataEntries.reduce((total, { size }) => total + size, 0));
  const totalWork = entryList.reduce((total, entry) => total + getEntryWork(entry), 0);
  const advance = createProgress(totalWork, options);
  const staged = { manifest, plan: createMergePlan(services, manifest), pages: [], files: [] };
  const context: StagingContext = { fileStore, reader, entries, directory, staged, advance };
  for (const tableName of TABLE_NAMES) await stageTable(context, tableName);
  await stageFiles(context);
  return staged;
}
