import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { getEntitlement } from "@/core/settings/entitlement";
import { removeUnreferencedFiles, TEMPORARY_DIRECTORY } from "@/core/storage/app-files";
import type { TaskOptions } from "@/core/task";
import type { Database } from "@/db/database";
import { ARCHIVED_TABLES, isConstraintError } from "@/db/queries/archive";
import { updateFlightRecord } from "@/db/queries/flights";
import { insertJsonRows } from "@/db/queries/json-rows";
import { deleteRecordingRow } from "@/db/queries/recordings";
import { upsertEntitlement } from "@/db/queries/settings";
import { runInTransaction } from "@/db/queries/transaction";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import { createInvalidArchiveError } from "./archive-format";
import type { RecordCounts } from "./merge-plan";
import { stageArchive, type StagedArchive } from "./stage-archive";

type RestoreServices = Pick<Services, "database" | "fileStore" | "createId">;

function readFileSync(fileStore: FileStore, path: string): Uint8Array {
  const reader = fileStore.openReader(path);
  try {
    return reader.read(0, reader.size);
  } finally {
    reader.close();
  }
}

function writeRows(database: Database, fileStore: FileStore, staged: StagedArchive): void {
  const { manifest, plan, pages } = staged;
  for (const recordingId of plan.replacedRecordingIds) deleteRecordingRow(database, recordingId);
  for (const { tableName, path } of pages) {
    insertJsonRows(database, ARCHIVED_TABLES[tableName], readFileSync(fileStore, path));
  }
  for (const flightId of plan.newPathFlightIds) {
    updateFlightRecord(database, flightId, { hasUsedRegistration: true });
  }
  for (const flightId of plan.changedFlightIds) refreshFlightRoute(database, flightId);

  const { freeUsed, freeTotal } = getEntitlement(database);
  const archivedFreeUsed = Math.min(manifest.freeUsed, freeTotal);
  if (archivedFreeUsed > freeUsed) {
    upsertEntitlement(database, { freeUsed: archivedFreeUsed, freeTotal });
  }
}

/** Synchronous, so that no other code sees a file without its row. */
function commitArchive(services: RestoreServices, staged: StagedArchive): void {
  const { database, fileStore } = services;
  try {
    // Files go first: after an interruption they are unreferenced, and the next launch removes them.
    for (const { path, destinationPath } of staged.files) fileStore.move(path, destinationPath);
    runInTransaction(database, (transaction) => writeRows(transaction, fileStore, staged));
  } catch (error) {
    removeUnreferencedFiles(services);
    if (!isConstraintError(error)) throw error;
    throw createInvalidArchiveError("A row references one that the archive lacks", error);
  }
}

/**
 * Adds what the picked archive at `uri` has and this phone lacks, matched by id. Stored rows and
 * files stay as they are, except a recording that was restored in mid-flight. After a failure or an
 * abort nothing has changed.
 */
export async function restoreArchive(
  services: RestoreServices,
  uri: string,
  options: TaskOptions = {},
): Promise<RecordCounts> {
  const { fileStore, createId } = services;
  // A cancelled restore can still be cleaning up when the next one starts.
  const directory = `${TEMPORARY_DIRECTORY}/restore-${createId()}`;
  const archivePath = `${directory}/archive.zip`;
  try {
    await fileStore.importFile(uri, archivePath);
    const reader = fileStore.openReader(archivePath);
    const staged = await stageArchive(services, reader, directory, options).finally(() =>
      reader.close(),
    );
    commitArchive(services, staged);
    return staged.plan.counts;
  } finally {
    fileStore.remove(directory);
  }
}
