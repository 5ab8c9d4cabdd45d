import { findFilm, listFilms, type Film } from "@/core/films/film";
import { findFilmFlights, findFlights } from "@/core/films/film-flights";
import type { FilmFlight } from "@/core/films/timeline/film-input";
import type { Flight } from "@/core/flights/flight";

import { useLocalQuery } from "./use-local-query";

export function useFilms(flightId: string): Film[] {
  return useLocalQuery(["films", flightId], ({ database }) => listFilms(database, flightId));
}

export function useFilm(filmId: string): Film | null {
  return useLocalQuery(["film", filmId], ({ database }) => findFilm(database, filmId));
}

/** Null if one of the flights does not exist. */
export function useFlightsByIds(flightIds: readonly string[]): Flight[] | null {
  return useLocalQuery(["flights-by-ids", flightIds], ({ database }) =>
    findFlights(database, flightIds),
  );
}

/** Null if one of the flights does not exist. The result keeps its identity until it changes. */
export function useFilmFlights(flightIds: readonly string[]): FilmFlight[] | null {
  return useLocalQuery(["film-flights", flightIds], ({ database }) =>
    findFilmFlights(database, flightIds),
  );
}
