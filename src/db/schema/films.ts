import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flights } from "./flights";

// File paths are relative to the file store's root, because the iOS container moves on update.

export const photos = sqliteTable(
  "photos",
  {
    id: text().primaryKey(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    localUri: text().notNull(),
    takenAt: text(),
    lat: real(),
    lon: real(),
  },
  (table) => [index("photos_flight_index").on(table.flightId)],
);

export const films = sqliteTable("films", {
  id: text().primaryKey(),
  /** Null until the film is ready. */
  localUri: text(),
  thumbnailUri: text(),
  lengthSec: integer().notNull(),
  state: text({ enum: ["rendering", "ready", "failed", "cancelled"] }).notNull(),
  /** Why the film failed. Null in every other state. */
  errorCode: text({
    enum: ["not_enough_space", "encoder_failed", "encoder_unsupported", "render_interrupted"],
  }),
  createdAt: text().notNull(),
});

/** The flights of a film, in the film's order. */
export const filmFlights = sqliteTable(
  "film_flights",
  {
    filmId: text()
      .notNull()
      .references(() => films.id, { onDelete: "cascade" }),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    legIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.filmId, table.legIndex] }),
    index("film_flights_flight_index").on(table.flightId),
  ],
);
