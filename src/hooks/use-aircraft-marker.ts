import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";

import { useFollowView } from "./use-following";

/** Where to draw the aircraft of `flight` on a globe. Null unless it is in the air. */
export function useAircraftMarker(
  flight: Flight | null,
): (GeoPoint & { headingDeg: number }) | null {
  const position = useFollowView(flight?.id ?? null)?.position;
  if (position?.phase !== "airborne") return null;
  return { lat: position.lat, lon: position.lon, headingDeg: position.headingDeg };
}
