import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/navigation/missing-screen";
import type { Flight } from "@/core/flights/flight";
import { useFlight } from "@/hooks/use-flights";

/** Renders `children` with the flight of the route's `flightId`, or says that there is none. */
export function WithFlight({ children }: { children: (flight: Flight) => ReactNode }): ReactNode {
  const { t } = useLingui();
  const { flightId } = useLocalSearchParams<{ flightId: string }>();
  const flight = useFlight(flightId);
  if (flight) return children(flight);
  return (
    <MissingScreen title={t`Flight not found`} message={t`This flight is no longer in your log.`} />
  );
}
