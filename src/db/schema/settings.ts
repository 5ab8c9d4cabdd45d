import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** `settings` and `entitlement` each hold at most the row with this id. */
export const SINGLETON_ID = 1;

export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  lockScreenEnabled: integer({ mode: "boolean" }).notNull().default(false),
  /** Null follows the device's region. */
  units: text({ enum: ["km", "mi"] }),
});

export const entitlement = sqliteTable(
  "entitlement",
  {
    id: integer().primaryKey(),
    freeUsed: integer().notNull(),
    freeTotal: integer().notNull(),
  },
  () => [check("entitlement_range", sql`free_used BETWEEN 0 AND free_total`)],
);
