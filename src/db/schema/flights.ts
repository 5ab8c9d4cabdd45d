import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { RouteVertex } from "../../core/geo/geo-point";

const ROUTE_SOURCES = ["none", "greatCircle", "publicPath", "gps"] as const;

/** Copies of the airports that flights use, so that a data update cannot orphan a flight. */
export const airports = sqliteTable("airports", {
  id: text().primaryKey(),
  iata: text(),
  icao: text(),
  name: text().notNull(),
  city: text().notNull(),
  country: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  tz: text().notNull(),
});

export const flights = sqliteTable(
  "flights",
  {
    id: text().primaryKey(),
    flightNumber: text(),
    airline: text(),
    /** The departure airport's local date: YYYY-MM-DD, or YYYY-MM or YYYY where no more is known. */
    date: text().notNull(),
    depAirportId: text()
      .notNull()
      .references(() => airports.id),
    /** Where the flight landed, also when it was diverted. */
    arrAirportId: text()
      .notNull()
      .references(() => airports.id),
    /** The scheduled destination of a diverted flight. */
    plannedArrAirportId: text().references(() => airports.id),
    depIcao: text(),
    arrIcao: text(),
    /** The four times are ISO 8601 instants in UTC. */
    schedDep: text(),
    schedArr: text(),
    actualDep: text(),
    actualArr: text(),
    aircraftType: text(),
    aircraftModelId: text(),
    routeSource: text({ enum: ROUTE_SOURCES }).notNull(),
    /** A few vertices of a tracked route, for globes with many flights. Null for a great circle. */
    routeOutline: text({ mode: "json" }).$type<RouteVertex[]>(),
    distanceKm: real().notNull(),
    durationMin: integer(),
    createdAt: text().notNull(),
    lookupId: text(),
    /** Stays true after the public path is dropped, so that one flight never costs two. */
    hasUsedRegistration: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [index("flights_date_index").on(table.date, table.schedDep)],
);

/** The simplified route of a tracked flight, derived from its route points. */
export const flightRoutes = sqliteTable("flight_routes", {
  flightId: text()
    .primaryKey()
    .references(() => flights.id, { onDelete: "cascade" }),
  source: text({ enum: ["publicPath", "gps"] }).notNull(),
  vertices: text({ mode: "json" }).$type<RouteVertex[]>().notNull(),
});
