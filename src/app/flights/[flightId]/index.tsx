import type { ReactNode } from "react";

import { FlightDetail } from "@/components/flight-detail/flight-detail";
import { WithFlight } from "@/components/flights/with-flight";

export default function FlightDetailRoute(): ReactNode {
  return <WithFlight>{(flight) => <FlightDetail flight={flight} />}</WithFlight>;
}
