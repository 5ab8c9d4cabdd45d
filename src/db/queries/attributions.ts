import type { Database } from "@/db/database";
import { attributions } from "@/db/schema/attributions";

export type Attribution = typeof attributions.$inferSelect;

export function selectAttributions(database: Database): Attribution[] {
  return database.select().from(attributions).orderBy(attributions.id).all();
}

export function upsertAttributions(database: Database, rows: readonly Attribution[]): void {
  for (const row of rows) {
    database
      .insert(attributions)
      .values(row)
      .onConflictDoUpdate({ target: attributions.id, set: row })
      .run();
  }
}
