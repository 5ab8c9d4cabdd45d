import type { ReactNode } from "react";

import { RouteGlobe } from "@/components/flights/route-globe";
import type { Flight } from "@/core/flights/flight";
import { buildTrackedRoute } from "@/core/flights/route";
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

interface RecordingGlobeProps {
  flight: Flight;
  /** The running recording of `flight`. */
  recording: Recording | null;
  insetTop: number;
}

/** The growing track with the way still to go dashed, or the flight's route while there is none. */
export function RecordingGlobe({ flight, recording, insetTop }: RecordingGlobeProps): ReactNode {
  const { departureAirport, arrivalAirport } = flight;
  const route = useFlightRoute(flight);
  const track = useTrackPreview(recording);
  const hasTrack = track.length > 0;
  return (
    <RouteGlobe
      departureAirport={departureAirport}
      arrivalAirport={arrivalAirport}
      vertices={
        hasTrack ? buildTrackedRoute(track, departureAirport, arrivalAirport) : route.vertices
      }
      aircraft={hasTrack ? getAircraftMarker(track, flight) : null}
      insetTop={insetTop}
      isInteractive
      className="flex-1"
    />
  );
}
