import { and, eq, gte, lt, or, sql } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";

import type { CallLimits, Client } from "../../core/types.ts";
import { type Database, runExclusively } from "../client.ts";
import { clientUsage, providerUsage } from "../schema.ts";

type Quota = Pick<typeof clientUsage.$inferSelect, "scope" | "clientKey">;

export type ReservationOutcome = "reserved" | "quota_exhausted" | "budget_exhausted";

function listQuotas({ installId, addressBucket }: Client): Quota[] {
  const quotas: Quota[] = [{ scope: "install", clientKey: installId }];
  if (addressBucket !== null) quotas.push({ scope: "address", clientKey: String(addressBucket) });
  return quotas;
}

async function findClientWithQuota(
  transaction: NodePgDatabase,
  utcDate: string,
  limits: CallLimits,
  clients: Client[],
): Promise<Client | undefined> {
  const { scope, clientKey, callCount } = clientUsage;
  const isExhausted = or(
    and(eq(scope, "install"), gte(callCount, limits.perInstall)),
    and(eq(scope, "address"), gte(callCount, limits.perAddress)),
  );
  const rows = await transaction
    .select({ clientKey })
    .from(clientUsage)
    .where(and(eq(clientUsage.utcDate, utcDate), isExhausted));
  const exhaustedKeys = new Set(rows.map((row) => row.clientKey));
  return clients.find((client) =>
    listQuotas(client).every((quota) => !exhaustedKeys.has(quota.clientKey)),
  );
}

/**
 * Counts one call toward the budget of `utcDate`, and toward the quotas of the first of `clients`
 * that has not exhausted one. A refusal counts nothing.
 */
export function reserveProviderCall(
  database: Database,
  utcDate: string,
  limits: CallLimits,
  clients: Client[],
): Promise<ReservationOutcome> {
  return runExclusively(database, "provider-usage", async (transaction) => {
    const [usage] = await transaction
      .select()
      .from(providerUsage)
      .where(eq(providerUsage.utcDate, utcDate));
    if ((usage?.callCount ?? 0) >= limits.total) return "budget_exhausted";
    const client = await findClientWithQuota(transaction, utcDate, limits, clients);
    if (!client) return "quota_exhausted";

    await transaction
      .insert(providerUsage)
      .values({ utcDate, callCount: 1 })
      .onConflictDoUpdate({
        target: providerUsage.utcDate,
        set: { callCount: sql`${providerUsage.callCount} + 1` },
      });
    await transaction
      .insert(clientUsage)
      .values(listQuotas(client).map((quota) => ({ ...quota, utcDate, callCount: 1 })))
      .onConflictDoUpdate({
        target: [clientUsage.utcDate, clientUsage.scope, clientUsage.clientKey],
        set: { callCount: sql`${clientUsage.callCount} + 1` },
      });
    return "reserved";
  });
}

export async function deleteClientUsageBefore(database: Database, utcDate: string): Promise<void> {
  await database.delete(clientUsage).where(lt(clientUsage.utcDate, utcDate));
}
