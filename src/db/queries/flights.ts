import { and, count, desc, eq, getTableColumns, inArray } from "drizzle-orm";

import type { Database } from "@/db/database";
import { filmFlights, films, photos } from "@/db/schema/films";
import { flights } from "@/db/schema/flights";
import { recordings } from "@/db/schema/recordings";

import { decodeRows } from "./decode-rows";

export type FlightRecord = typeof flights.$inferSelect;

export interface FlightDependentCounts {
  filmCount: number;
  photoCount: number;
  recordingCount: number;
}

export function insertFlight(database: Database, record: FlightRecord): void {
  database.insert(flights).values(record).run();
}

export function updateFlightRecord(
  database: Database,
  flightId: string,
  changes: Partial<FlightRecord>,
): void {
  database.update(flights).set(changes).where(eq(flights.id, flightId)).run();
}

export function selectFlight(database: Database, flightId: string): FlightRecord | undefined {
  return database.select().from(flights).where(eq(flights.id, flightId)).get();
}

/** Newest first. */
export function selectAllFlights(database: Database): FlightRecord[] {
  const query = database.select().from(flights).orderBy(desc(flights.date), desc(flights.schedDep));
  return decodeRows(getTableColumns(flights), query.values());
}

export function selectFlightsByRoute(
  database: Database,
  route: Pick<FlightRecord, "date" | "depAirportId" | "arrAirportId">,
): FlightRecord[] {
  return database
    .select()
    .from(flights)
    .where(
      and(
        eq(flights.date, route.date),
        eq(flights.depAirportId, route.depAirportId),
        eq(flights.arrAirportId, route.arrAirportId),
      ),
    )
    .all();
}

/** The thumbnails of ready films, oldest first. */
export function selectFlightThumbnails(
  database: Database,
): { flightId: string; thumbnailUri: string | null }[] {
  return database
    .select({ flightId: filmFlights.flightId, thumbnailUri: films.thumbnailUri })
    .from(films)
    .innerJoin(filmFlights, eq(filmFlights.filmId, films.id))
    .where(eq(films.state, "ready"))
    .orderBy(films.createdAt)
    .all();
}

export function countFlightDependents(database: Database, flightId: string): FlightDependentCounts {
  const total = { value: count() };
  const [filmTotal] = database
    .select(total)
    .from(filmFlights)
    .innerJoin(films, eq(films.id, filmFlights.filmId))
    .where(and(eq(filmFlights.flightId, flightId), eq(films.state, "ready")))
    .all();
  const [photoTotal] = database
    .select(total)
    .from(photos)
    .where(eq(photos.flightId, flightId))
    .all();
  const [recordingTotal] = database
    .select(total)
    .from(recordings)
    .where(eq(recordings.flightId, flightId))
    .all();
  return {
    filmCount: filmTotal.value,
    photoCount: photoTotal.value,
    recordingCount: recordingTotal.value,
  };
}

/** Deletes the flight and every film that includes it. Its other rows follow by cascade. */
export function deleteFlightWithFilms(database: Database, flightId: string): void {
  database.transaction((transaction) => {
    const filmIds = transaction
      .select({ filmId: filmFlights.filmId })
      .from(filmFlights)
      .where(eq(filmFlights.flightId, flightId));
    transaction.delete(films).where(inArray(films.id, filmIds)).run();
    transaction.delete(flights).where(eq(flights.id, flightId)).run();
  });
}
