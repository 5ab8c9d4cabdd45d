import type { Database } from "@/db/database";

/** Commits every write of `operation`, or none if it throws. Calls may nest. */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Result,
): Result {
  return database.transaction(operation);
}
