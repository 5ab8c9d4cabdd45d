import { removeUnreferencedFiles } from "@/core/storage/app-files";
import type { Database } from "@/db/database";
import {
  deleteFilmRecord,
  selectFilm,
  selectFilmFlightIds,
  selectFilmsOfFlight,
  type FilmRecord,
} from "@/db/queries/films";
import { films } from "@/db/schema/films";
import type { Services } from "@/services/services";

export type FilmErrorCode = NonNullable<FilmRecord["errorCode"]>;

export interface Film extends FilmRecord {
  /** In the film's order. */
  flightIds: string[];
}

export interface ReadyFilm extends Film {
  localUri: string;
}

export function isFilmErrorCode(code: string | null): code is FilmErrorCode {
  return films.errorCode.enumValues.some((errorCode) => errorCode === code);
}

export function isFilmReady(film: Film): film is ReadyFilm {
  return film.state === "ready" && film.localUri !== null;
}

function attachFlightIds(database: Database, record: FilmRecord): Film {
  return { ...record, flightIds: selectFilmFlightIds(database, record.id) };
}

export function findFilm(database: Database, filmId: string): Film | null {
  const record = selectFilm(database, filmId);
  return record ? attachFlightIds(database, record) : null;
}

/** Every film that includes the flight, journeys too. Newest first. */
export function listFilms(database: Database, flightId: string): Film[] {
  return selectFilmsOfFlight(database, flightId).map((record) => attachFlightIds(database, record));
}

export function deleteFilm(
  services: Pick<Services, "database" | "fileStore">,
  filmId: string,
): void {
  deleteFilmRecord(services.database, filmId);
  removeUnreferencedFiles(services);
}
