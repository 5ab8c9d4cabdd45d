import { plural } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GlobeView } from "@/components/globe/globe-view";
import type { Flight } from "@/core/flights/flight";
import { getRouteOutline } from "@/core/flights/read-flights";
import { useAircraftMarker } from "@/hooks/use-aircraft-marker";

const HEIGHT_FRACTION = 0.42;
/** An empty log leaves more room, except on a small phone. */
const EMPTY_STATE_HEIGHT = 340;

interface HomeGlobeProps {
  flights: Flight[];
  flightInProgress: Flight | null;
}

export function HomeGlobe({ flights, flightInProgress }: HomeGlobeProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const aircraft = useAircraftMarker(flightInProgress);
  const routes = flights.map(getRouteOutline);
  return (
    <GlobeView
      framing="globe"
      routes={routes}
      aircraft={aircraft}
      insetTop={top + 32}
      accessibilityLabel={plural(flights.length, {
        0: "Globe",
        one: "Globe showing your flight",
        other: "Globe showing your # flights",
      })}
      style={{
        height: Math.max(
          Math.round(height * HEIGHT_FRACTION),
          flights.length === 0 ? height - EMPTY_STATE_HEIGHT : 0,
        ),
      }}
    />
  );
}
