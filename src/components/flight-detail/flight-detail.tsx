import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getComposerHref } from "@/components/films/composer-href";
import { FilmsSection } from "@/components/films/films-section";
import { AircraftCard } from "@/components/flights/aircraft-card";
import { FlightHeading } from "@/components/flights/flight-heading";
import { RouteGlobe } from "@/components/flights/route-globe";
import { RouteStatusBadge } from "@/components/flights/route-status-badge";
import { Timetable } from "@/components/flights/timetable";
import { FollowSection } from "@/components/following/follow-section";
import { ExportRouteRow } from "@/components/history/export-route-row";
import { FlownPathSection } from "@/components/lookup/flown-path-section";
import { GlobeScreen } from "@/components/navigation/globe-screen";
import { HeaderButton } from "@/components/navigation/header-button";
import { PhotosSection } from "@/components/photos/photos-section";
import { RecordingsSection } from "@/components/recording/recordings-section";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { getFlightPhase, type Flight } from "@/core/flights/flight";
import { MINUTE_MS } from "@/core/time/durations";
import { useAircraftMarker } from "@/hooks/use-aircraft-marker";
import { useDeleteFlight } from "@/hooks/use-delete-flight";
import { useExpectedTimes } from "@/hooks/use-expected-times";
import { useFlightRoute } from "@/hooks/use-flights";
import { useNow } from "@/hooks/use-now";
import { formatCityPair } from "@/utils/flight-text";

export function FlightDetail({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const route = useFlightRoute(flight);
  const aircraft = useAircraftMarker(flight);
  const deleteFlight = useDeleteFlight(() => router.dismissTo("/"));
  // Until it has landed, recording the flight matters more than its films and photos.
  const isPast = getFlightPhase(flight, useNow(MINUTE_MS)) === "past";
  const expectedFlight = useExpectedTimes(flight, true);
  const cityPair = formatCityPair(flight);

  return (
    <GlobeScreen
      title={cityPair}
      globeFraction={0.48}
      renderGlobe={(insetTop) => (
        <RouteGlobe
          departureAirport={flight.departureAirport}
          arrivalAirport={flight.arrivalAirport}
          vertices={route.vertices}
          aircraft={aircraft}
          insetTop={insetTop}
          isInteractive
          className="flex-1"
        />
      )}
    >
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderButton
              label={t`Edit`}
              onPress={() => router.navigate(`/flights/${flight.id}/edit`)}
            />
          ),
        }}
      />
      <View className="gap-3">
        <FlightHeading flight={flight} badge={<RouteStatusBadge source={flight.routeSource} />} />
        <Timetable
          flight={expectedFlight}
          durationMin={expectedFlight.durationMin}
          distanceKm={flight.distanceKm}
        />
        <Button
          label={t`Make Film`}
          icon={IconMovie}
          onPress={() => router.navigate(getComposerHref({ flightIds: [flight.id] }))}
        />
      </View>
      <FollowSection flight={flight} />
      {!isPast && <RecordingsSection flight={flight} />}
      <FilmsSection flight={flight} />
      <PhotosSection flight={flight} />
      {(flight.aircraftType !== null || flight.airline !== null) && (
        <Section title={t`Aircraft`}>
          <AircraftCard flight={flight} />
        </Section>
      )}
      {isPast && <RecordingsSection flight={flight} />}
      <FlownPathSection flight={flight} />
      <RowGroup>
        <ExportRouteRow flight={flight} />
        <Row
          icon={IconTrash}
          label={t`Delete flight`}
          isDestructive
          onPress={() => deleteFlight(flight.id)}
        />
      </RowGroup>
    </GlobeScreen>
  );
}
