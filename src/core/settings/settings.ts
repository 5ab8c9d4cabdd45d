import type { Database } from "@/db/database";
import { selectSettings, upsertSettings, type Settings } from "@/db/queries/settings";

export type { Settings };
export type Units = NonNullable<Settings["units"]>;

export function getSettings(database: Database): Settings {
  return selectSettings(database) ?? { lockScreenEnabled: false, units: null };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  upsertSettings(database, changes);
}
