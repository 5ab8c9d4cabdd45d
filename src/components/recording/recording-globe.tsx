import type { ReactNode } from "react";

import { RouteGlobe } from "@/components/flights/route-globe";
import type { Flight } from "@/core/flights/flight";
import { buildGreatCircleRoute, buildTrackedRoute } from "@/core/flights/route";
import type { RouteVertex } from "@/core/geo/geo-point";
import { getBearingDeg } from "@/core/geo/great-circle";
import type { RecordedPoint } from "@/core/recording/fix-filter";
import type { Recording } from "@/core/recording/read-recordings";
import { useFlightRoute } from "@/hooks/use-flights";
import { useTrackPreview } from "@/hooks/use-recording";
import type { AircraftMarker } from "@/render/globe/draw-markers";

function getAircraftMarker(track: readonly RecordedPoint[], flight: Flight): AircraftMarker {
  const [from, to] = track.length >= 2 ? track.slice(-2) : [track[0], flight.arrivalAirport];
  const { lat, lon } = track[track.length - 1];
  return { lat, lon, headingDeg: getBearingDeg(from, to) };
}

/** The track so far, with the way still to go dashed. */
function buildGrowingRoute(track: readonly RecordedPoint[], flight: Flight): RouteVertex[] {
  const { departureAirport, arrivalAirport } = flight;
  if (track.length > 0) return buildTrackedRoute(track, departureAirport, arrivalAirport);
  const [departure, arrival] = buildGreatCircleRoute(departureAirport, arrivalAirport);
  return [departure, { ...arrival, isBridged: true }];
}

interface RecordingGlobeProps {
  flight: Flight;
  /** The running recording of `flight`. */
  recording: Recording | null;
  insetTop: number;
}

/** The growing track, or the flight's route while nothing is being recorded. */
export function RecordingGlobe({ flight, recording, insetTop }: RecordingGlobeProps): ReactNode {
  const { departureAirport, arrivalAirport } = flight;
  const route = useFlightRoute(flight);
  const track = useTrackPreview(recording);
  return (
    <RouteGlobe
      departureAirport={departureAirport}
      arrivalAirport={arrivalAirport}
      vertices={recording ? buildGrowingRoute(track, flight) : route.vertices}
      aircraft={track.length > 0 ? getAircraftMarker(track, flight) : null}
      insetTop={insetTop}
      isInteractive
      className="flex-1"
    />
  );
}
