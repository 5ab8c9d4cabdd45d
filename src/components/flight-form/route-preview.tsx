import type { ReactNode } from "react";

import { RouteGlobe } from "@/components/flights/route-globe";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Airport } from "@/core/airports/airport";
import { getDistanceKm } from "@/core/geo/great-circle";
import { useIsCompactHeight } from "@/hooks/use-is-compact-height";
import { useUnits } from "@/hooks/use-settings";
import { formatDurationAndDistance } from "@/utils/flight-text";

interface RoutePreviewProps {
  departureAirport: Airport;
  arrivalAirport: Airport;
  durationMin: number | null;
}

export function RoutePreview({ durationMin, ...airports }: RoutePreviewProps): ReactNode {
  const units = useUnits();
  // The time fields must be in view before Save is pressed.
  const showsGlobe = !useIsCompactHeight();
  const distanceKm = getDistanceKm(airports.departureAirport, airports.arrivalAirport);
  return (
    <Card className="bg-background">
      {showsGlobe && <RouteGlobe {...airports} className="-mb-3 h-36" />}
      <Text
        variant="mono"
        aria-live="polite"
        className="px-4 py-3 text-center font-mono-medium text-[15px]"
      >
        {formatDurationAndDistance(durationMin, distanceKm, units)}
      </Text>
    </Card>
  );
}
