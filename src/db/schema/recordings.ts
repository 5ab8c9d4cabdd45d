import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { flights } from "./flights";

export const recordings = sqliteTable(
  "recordings",
  {
    id: text().primaryKey(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    state: text({ enum: ["recording", "stopped", "failed"] }).notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    pointCount: integer().notNull().default(0),
    device: text({ enum: ["phone", "watch"] }).notNull(),
  },
  (table) => [index("recordings_flight_index").on(table.flightId)],
);

export const routePoints = sqliteTable(
  "route_points",
  {
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    /** Null for a public path. */
    recordingId: text().references(() => recordings.id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    altM: real(),
    /** Epoch milliseconds. */
    t: integer(),
    source: text({ enum: ["publicPath", "gps"] }).notNull(),
  },
  (table) => [
    index("route_points_flight_index").on(table.flightId, table.source, table.seq),
    uniqueIndex("route_points_recording_index").on(table.recordingId, table.t),
  ],
);
