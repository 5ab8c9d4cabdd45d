import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import type { FilterState } from "../../core/recording/fix-filter";
import type { LandingState } from "../../core/recording/landing";
import type { LocationFix } from "../../services/location-provider";
import { flights } from "./flights";

export const recordings = sqliteTable(
  "recordings",
  {
    id: text().primaryKey(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    /** `failed`: it ended with too few points for a track. */
    state: text({ enum: ["recording", "stopped", "failed"] }).notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    pointCount: integer().notNull().default(0),
    device: text({ enum: ["phone", "watch"] }).notNull(),
    stopReason: text({ enum: ["user", "landing", "timeLimit"] }),
    /** The length of its track, merged watch points included. Derived with the flight's route. */
    lengthKm: real().notNull().default(0),
    /** The newest valid fix, also if it was too inaccurate to keep. */
    lastFix: text({ mode: "json" }).$type<LocationFix>(),
    /** These two let a batch continue where the last ended without reading the track. */
    filterState: text({ mode: "json" }).$type<FilterState>(),
    landingState: text({ mode: "json" }).$type<LandingState>(),
  },
  (table) => [
    index("recordings_flight_index").on(table.flightId),
    index("recordings_state_index").on(table.state),
  ],
);

/** Keeps a chunk that arrives late from bringing back a recording that the user deleted. */
export const deletedWatchRecordings = sqliteTable("deleted_watch_recordings", {
  id: text().primaryKey(),
  flightId: text()
    .notNull()
    .references(() => flights.id, { onDelete: "cascade" }),
});

export const routePoints = sqliteTable(
  "route_points",
  {
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    /** Null for a public path. */
    recordingId: text().references(() => recordings.id, { onDelete: "cascade" }),
    /** The order of storage. A recording's track is ordered by `t`, because points arrive late. */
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
