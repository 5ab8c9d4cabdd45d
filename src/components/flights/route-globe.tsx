import { useLingui } from "@lingui/react/macro";
import type { ComponentProps, ReactNode } from "react";

import { GlobeView } from "@/components/globe/globe-view";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import { buildGreatCircleRoute } from "@/core/flights/route";
import type { RouteVertex } from "@/core/geo/geo-point";
import { formatCityPair } from "@/utils/flight-text";

interface RouteGlobeProps extends Pick<
  ComponentProps<typeof GlobeView>,
  "aircraft" | "sunTime" | "isInteractive" | "insetTop" | "className"
> {
  departureAirport: Airport;
  arrivalAirport: Airport;
  /** Defaults to the great circle. */
  vertices?: readonly RouteVertex[];
}

/** The globe framed on one route, with a pill at each airport. */
export function RouteGlobe({
  departureAirport,
  arrivalAirport,
  vertices,
  ...props
}: RouteGlobeProps): ReactNode {
  const { t } = useLingui();
  const cityPair = formatCityPair({ departureAirport, arrivalAirport });
  const airports =
    departureAirport.id === arrivalAirport.id
      ? [departureAirport]
      : [departureAirport, arrivalAirport];
  return (
    <GlobeView
      framing="routes"
      routes={[vertices ?? buildGreatCircleRoute(departureAirport, arrivalAirport)]}
      markers={airports.map((airport) => ({
        lat: airport.lat,
        lon: airport.lon,
        label: getAirportCode(airport),
      }))}
      accessibilityLabel={t`Globe showing the route: ${cityPair}`}
      {...props}
    />
  );
}
