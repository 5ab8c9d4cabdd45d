import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A connection or an open transaction. Every query is synchronous. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

export const DRIZZLE_CONFIG = { casing: "snake_case" } as const;
