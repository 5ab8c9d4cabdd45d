import type { ReactNode } from "react";
import { View } from "react-native";

import { FlightList } from "@/components/home/flight-list";
import { HomeControls } from "@/components/home/home-controls";
import { HomeGlobe } from "@/components/home/home-globe";
import { HomeTotals } from "@/components/home/home-totals";
import { NoFlights } from "@/components/home/no-flights";
import { useFlightList } from "@/hooks/use-flight-list";
import { useFlights } from "@/hooks/use-flights";

export default function FlightsRoute(): ReactNode {
  const flights = useFlights();
  const { items, totals, flightInProgress } = useFlightList(flights);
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
