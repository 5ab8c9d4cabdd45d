import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FilmPlayer } from "@/components/films/film-player";
import { MissingScreen } from "@/components/navigation/missing-screen";
import { isFilmReady } from "@/core/films/film";
import { useFilm, useFlightsByIds } from "@/hooks/use-films";

export default function FilmPlayerRoute(): ReactNode {
  const { t } = useLingui();
  const { filmId } = useLocalSearchParams<{ filmId: string }>();
  const film = useFilm(filmId);
  const flights = useFlightsByIds(film?.flightIds ?? []);
  if (film && isFilmReady(film) && flights) return <FilmPlayer film={film} flights={flights} />;
  return <MissingScreen title={t`Film not found`} message={t`This film has been deleted.`} />;
}
