import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { MIN_JOURNEY_FLIGHT_COUNT } from "@/core/films/journey";
import { MAX_FILM_FLIGHT_COUNT } from "@/core/films/timeline/film-input";
import type { Flight } from "@/core/flights/flight";
import { selectJourneyFlights } from "@/core/statistics/statistics";

export function JourneyButton({ flights, now }: { flights: Flight[]; now: number }): ReactNode {
  const { t } = useLingui();
  const flightIds = selectJourneyFlights(flights, now).map((flight) => flight.id);
  const legCount = flightIds.length;
  if (legCount < MIN_JOURNEY_FLIGHT_COUNT) return null;
  return (
    <>
      <Button
        label={t`Make a journey film`}
        icon={IconMovie}
        onPress={() => router.navigate(`/journey?flightIds=${flightIds.join(",")}`)}
      />
      {flights.length > MAX_FILM_FLIGHT_COUNT && (
        <Text variant="caption" className="-mt-1 text-center">
          {t`With your ${legCount} longest flights`}
        </Text>
      )}
    </>
  );
}
