import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flights } from "./flights";

export const liveFollows = sqliteTable("live_follows", {
  flightId: text()
    .primaryKey()
    .references(() => flights.id, { onDelete: "cascade" }),
  active: integer({ mode: "boolean" }).notNull(),
  pushToken: text(),
  lastStatus: text({ mode: "json" }),
});
