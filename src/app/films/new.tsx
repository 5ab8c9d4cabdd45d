import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FilmComposer } from "@/components/films/film-composer";
import { MissingScreen } from "@/components/navigation/missing-screen";
import { parseFlightIds } from "@/core/films/film-flights";
import { getDefaultFilmLengthSec } from "@/core/films/journey";
import { FILM_LENGTHS_SEC, MAX_FILM_FLIGHT_COUNT } from "@/core/films/timeline/film-input";
import { useFilmFlights } from "@/hooks/use-films";
import { getErrorCodeMessage } from "@/lib/error-messages";

export default function FilmComposerRoute(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ flightIds?: string; lengthSec?: string }>();
  const flightIds = parseFlightIds(params.flightIds);
  const hasTooMany = flightIds.length > MAX_FILM_FLIGHT_COUNT;
  const flights = useFilmFlights(hasTooMany ? [] : flightIds);

  if (hasTooMany) {
    const message = getErrorCodeMessage("journey_flight_count");
    return <MissingScreen title={t`Too many flights`} message={message} />;
  }
  if (!flights?.length) {
    const message = getErrorCodeMessage("flight_not_found");
    return <MissingScreen title={t`Flight not found`} message={message} />;
  }
  const lengthSec = FILM_LENGTHS_SEC.find((length) => length === Number(params.lengthSec));
  return (
    <FilmComposer
      key={params.flightIds}
      flights={flights}
      initialLengthSec={lengthSec ?? getDefaultFilmLengthSec(flights.length)}
    />
  );
}
