import { desc, eq } from "drizzle-orm";

import type { Database } from "@/db/database";
import { filmFlights, films } from "@/db/schema/films";

export type FilmRecord = typeof films.$inferSelect;

/** `flightIds` are in the film's order. */
export function insertFilm(
  database: Database,
  record: typeof films.$inferInsert,
  flightIds: readonly string[],
): void {
  const legs = flightIds.map((flightId, legIndex) => ({ filmId: record.id, flightId, legIndex }));
  database.transaction((transaction) => {
    transaction.insert(films).values(record).run();
    transaction.insert(filmFlights).values(legs).run();
  });
}

export function updateFilmRecord(
  database: Database,
  filmId: string,
  changes: Partial<FilmRecord>,
): void {
  database.update(films).set(changes).where(eq(films.id, filmId)).run();
}

export function failRenderingFilms(database: Database): void {
  database
    .update(films)
    .set({ state: "failed", errorCode: "render_interrupted" })
    .where(eq(films.state, "rendering"))
    .run();
}

export function deleteFilmRecord(database: Database, filmId: string): void {
  database.delete(films).where(eq(films.id, filmId)).run();
}

export function selectFilm(database: Database, filmId: string): FilmRecord | undefined {
  return database.select().from(films).where(eq(films.id, filmId)).get();
}

/** Newest first. */
export function selectFilmsOfFlight(database: Database, flightId: string): FilmRecord[] {
  return database
    .select({ film: films })
    .from(filmFlights)
    .innerJoin(films, eq(films.id, filmFlights.filmId))
    .where(eq(filmFlights.flightId, flightId))
    .orderBy(desc(films.createdAt))
    .all()
    .map((row) => row.film);
}

/** In the film's order. */
export function selectFilmFlightIds(database: Database, filmId: string): string[] {
  return database
    .select({ flightId: filmFlights.flightId })
    .from(filmFlights)
    .where(eq(filmFlights.filmId, filmId))
    .orderBy(filmFlights.legIndex)
    .all()
    .map((row) => row.flightId);
}
