import { get, set } from "idb-keyval";
import type { Database as SqlJsDatabase, SqlJsStatic } from "sql.js";

import { getConditionValues, restoreConditionValues } from "../fakes/controls";

const STORAGE_KEY = "overwing-preview";

interface Snapshot {
  databaseBytes: Uint8Array;
  files: Map<string, Uint8Array>;
  secrets: Map<string, string>;
  conditionValues: Record<string, string>;
}

export interface PreviewStorage {
  connection: SqlJsDatabase;
  files: Map<string, Uint8Array>;
  secrets: Map<string, string>;
  /** Copies the current state to IndexedDB, from which the next page load starts. */
  save(): Promise<void>;
}

export async function openPreviewStorage(sqlJs: SqlJsStatic): Promise<PreviewStorage> {
  const snapshot = await get<Snapshot>(STORAGE_KEY);
  const connection = new sqlJs.Database(snapshot?.databaseBytes);
  const files = snapshot?.files ?? new Map<string, Uint8Array>();
  const secrets = snapshot?.secrets ?? new Map<string, string>();
  restoreConditionValues(snapshot?.conditionValues ?? {});

  function save(): Promise<void> {
    const databaseBytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    connection.run("PRAGMA foreign_keys = ON");
    return set(STORAGE_KEY, {
      databaseBytes,
      files,
      secrets,
      conditionValues: getConditionValues(),
    });
  }

  return { connection, files, secrets, save };
}
