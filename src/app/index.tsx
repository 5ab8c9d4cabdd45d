import type { ReactNode } from "react";
import { View } from "react-native";

import { FlightList } from "@/components/home/flight-list";
import { HomeControls } from "@/components/home/home-controls";
import { HomeGlobe } from "@/components/home/home-globe";
import { HomeTotals } from "@/components/home/home-totals";
import { NoFlights } from "@/components/home/no-flights";
import { buildFlightList } from "@/core/flights/flight-list";
import { MINUTE_MS } from "@/core/time/durations";
import { useFlights } from "@/hooks/use-flights";
import { useNow } from "@/hooks/use-now";

export default function FlightsRoute(): ReactNode {
  const flights = useFlights();
  const now = useNow(MINUTE_MS);
  const { items, totals, flightInProgress } = buildFlightList(flights, now);
  const hasFlights = flights.length > 0;
  return (
    <View className="flex-1">
      <FlightList
        items={items}
        header={
          <>
            <HomeGlobe flights={flights} flightInProgress={flightInProgress} />
            {hasFlights && <HomeTotals totals={totals} />}
          </>
        }
        emptyState={<NoFlights />}
      />
      <HomeControls hasFlights={hasFlights} />
    </View>
  );
}
