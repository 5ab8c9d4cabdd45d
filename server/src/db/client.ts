import { fileURLToPath } from "node:url";

import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: pg.Pool };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;
export const CONNECTION_TIMEOUTS = { connectionTimeoutMillis: 3000, query_timeout: 8000 };
/** Connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, ...CONNECTION_TIMEOUTS });
  // An "error" event without a listener ends the process. The pool listens to idle clients only,
  // and repeats their errors.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => {});
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Drizzle does not release a client whose BEGIN fails, so an outage would drain the pool. */
async function runOnClient<Result>(
  database: Database,
  operation: (session: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: Error) => {
    throw new DrizzleQueryError("connect", [], error);
  });
  try {
    const result = await operation(drizzle(client, DRIZZLE_CONFIG));
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Runs `operation` in a transaction that excludes every other one with the same `lockKey`. */
export function runExclusively<Result>(
  database: Database,
  lockKey: string,
  operation: (transaction: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  return runOnClient(database, (session) =>
    session.transaction(async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${lockKey}))`);
      return operation(transaction);
    }),
  );
}

/** Safe when several instances start together. */
export function applyMigrations(database: Database): Promise<void> {
  return runOnClient(database, async (session) => {
    await session.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(session, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await session.execute(sql`select pg_advisory_unlock(hashtext('migrations'))`);
  });
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code ?? "");
}
