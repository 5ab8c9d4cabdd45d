import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AircraftCard } from "@/components/flights/aircraft-card";
import { FlightHeading } from "@/components/flights/flight-heading";
import { RouteGlobe } from "@/components/flights/route-globe";
import { Timetable } from "@/components/flights/timetable";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { getDurationMin } from "@/core/flights/flight";
import { buildGreatCircleRoute, buildTrackedRoute } from "@/core/flights/route";
import { getPathLengthKm } from "@/core/geo/great-circle";
import type { Leg } from "@/core/lookup/leg";
import { useSaveLeg } from "@/hooks/use-save-leg";
import { useServices } from "@/hooks/use-services";
import { formatCityPair } from "@/utils/flight-text";

import { LegStatusBadge } from "./leg-status-badge";
import { PathOption } from "./path-option";

export function LegPreview({ leg }: { leg: Leg }): ReactNode {
  const { t } = useLingui();
  const { FlatMap } = useServices();
  const { path, save, isSaving } = useSaveLeg(leg, (flightId) =>
    router.replace(`/flights/${flightId}`),
  );
  const { departureAirport, arrivalAirport } = leg;
  const cityPair = formatCityPair(leg);
  const route =
    path?.status === "found"
      ? buildTrackedRoute(path.points, departureAirport, arrivalAirport)
      : buildGreatCircleRoute(departureAirport, arrivalAirport);

  return (
    <ScrollScreen footer={<Button label={t`Save`} isLoading={isSaving} onPress={save} />}>
      <View className="gap-3">
        <Card className="h-40 bg-background">
          {FlatMap ? (
            <FlatMap route={route} accessibilityLabel={t`Map of the route: ${cityPair}`} />
          ) : (
            <RouteGlobe
              departureAirport={departureAirport}
              arrivalAirport={arrivalAirport}
              vertices={route}
              className="flex-1"
            />
          )}
        </Card>
        <FlightHeading flight={leg} badge={<LegStatusBadge status={leg.status} />} />
        <Timetable
          flight={leg}
          durationMin={getDurationMin(leg)}
          distanceKm={getPathLengthKm(route)}
        />
        <PathOption path={path} />
        <AircraftCard flight={leg} />
      </View>
    </ScrollScreen>
  );
}
