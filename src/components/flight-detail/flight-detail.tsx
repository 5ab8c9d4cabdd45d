import { useLingui } from "@lingui/react/macro";
import IconBuildingAirport from "@tabler/icons-react-native/IconBuildingAirport";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconPlaneTilt from "@tabler/icons-react-native/IconPlaneTilt";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FilmsSection } from "@/components/films/films-section";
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
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import { useAircraftMarker } from "@/hooks/use-aircraft-marker";
import { useDeleteFlight } from "@/hooks/use-delete-flight";
import { useFlightRoute } from "@/hooks/use-flights";
import { formatCityPair, formatNumberAndDate } from "@/utils/flight-text";

function AircraftSection({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  if (!flight.aircraftType && !flight.airline) return null;
  return (
    <Section title={t`Aircraft`}>
      <RowGroup>
        {flight.aircraftType && <Row icon={IconPlaneTilt} label={flight.aircraftType} />}
        {flight.airline && <Row icon={IconBuildingAirport} label={flight.airline} />}
      </RowGroup>
    </Section>
  );
}

export function FlightDetail({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const route = useFlightRoute(flight);
  const aircraft = useAircraftMarker(flight);
  const deleteFlight = useDeleteFlight(() => router.dismissTo("/"));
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
              onPress={() => router.push(`/flights/${flight.id}/edit`)}
            />
          ),
        }}
      />
      <View className="gap-3">
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="mono" className="text-muted">
              {formatNumberAndDate(flight, { hasWeekday: true })}
            </Text>
            <RouteStatusBadge source={flight.routeSource} />
          </View>
          <Text
            variant="display"
            role="heading"
            className="text-[30px] leading-[36px]"
            maxFontSizeMultiplier={1.3}
          >
            {cityPair}
          </Text>
        </View>
        <Timetable
          flight={flight}
          durationMin={flight.durationMin}
          distanceKm={flight.distanceKm}
        />
        <Button
          label={t`Make Film`}
          icon={IconMovie}
          onPress={() => router.push(`/films/new?flightIds=${flight.id}`)}
        />
      </View>
      <FollowSection flight={flight} />
      <FilmsSection flight={flight} />
      <PhotosSection flight={flight} />
      <AircraftSection flight={flight} />
      <RecordingsSection flight={flight} />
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
