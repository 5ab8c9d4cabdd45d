import { plural } from "@lingui/core/macro";
import type { ComponentProps, ReactNode } from "react";

import { GlobeView } from "@/components/globe/globe-view";
import { getRouteOutline } from "@/core/flights/read-flights";
import type { Statistics } from "@/core/statistics/statistics";

/** Flights within one region would be a speck on the whole globe, so the view closes in on them. */
const REGIONAL_DISTANCE_KM = 4500;
/** A close view projects every route on every frame. */
const MAX_REGIONAL_ROUTE_COUNT = 32;

interface StatisticsGlobeProps extends Pick<
  ComponentProps<typeof GlobeView>,
  "insetTop" | "isInteractive" | "className" | "onReady"
> {
  statistics: Statistics;
}

export function StatisticsGlobe({ statistics, ...props }: StatisticsGlobeProps): ReactNode {
  const { flights, flightCount, routes, longestFlight } = statistics;
  const isRegional =
    routes.length <= MAX_REGIONAL_ROUTE_COUNT &&
    (longestFlight?.distanceKm ?? Infinity) < REGIONAL_DISTANCE_KM;
  return (
    <GlobeView
      framing={isRegional ? "routes" : "globe"}
      routes={flights.map(getRouteOutline)}
      accessibilityLabel={plural(flightCount, {
        one: "Globe showing # flight",
        other: "Globe showing # flights",
      })}
      {...props}
    />
  );
}
