import type { Database } from "@/db/database";
import { entitlement, settings, SINGLETON_ID } from "@/db/schema/settings";

export type Settings = Omit<typeof settings.$inferSelect, "id">;
export type Entitlement = Omit<typeof entitlement.$inferSelect, "id">;

export function selectSettings(database: Database): Settings | undefined {
  const { lockScreenEnabled, units } = settings;
  return database.select({ lockScreenEnabled, units }).from(settings).get();
}

export function upsertSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values({ id: SINGLETON_ID, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}

export function selectEntitlement(database: Database): Entitlement | undefined {
  const { freeUsed, freeTotal } = entitlement;
  return database.select({ freeUsed, freeTotal }).from(entitlement).get();
}

export function upsertEntitlement(database: Database, values: Entitlement): void {
  database
    .insert(entitlement)
    .values({ id: SINGLETON_ID, ...values })
    .onConflictDoUpdate({ target: entitlement.id, set: values })
    .run();
}
