import { useEffect } from "react";

import { getAirportCode } from "@/core/airports/airport";
import { findWatchFlight } from "@/core/recording/watch-flight";
import { MINUTE_MS } from "@/core/time/durations";
import { useFlights } from "@/hooks/use-flights";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatNumberAndDate } from "@/utils/flight-text";

/** Tells the watch which flight to show. */
export function WatchFlightSender({ recordedFlightId }: { recordedFlightId: string | null }): null {
  const { watchLink } = useServices();
  const flight = findWatchFlight(useFlights(), recordedFlightId, useNow(MINUTE_MS));

  useEffect(() => {
    watchLink.showFlight(
      flight && {
        id: flight.id,
        departureCode: getAirportCode(flight.departureAirport),
        arrivalCode: getAirportCode(flight.arrivalAirport),
        caption: formatNumberAndDate(flight),
      },
    );
  }, [flight, watchLink]);
  return null;
}
