import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";

import { useFollowView } from "./use-following";

/** Where to draw the aircraft of `flight` on a globe. Null unless it is in the air. */
export function useAircraftMarker(
  flight: Flight | null,
): (GeoPoint & { headingDeg: number }) | null {
  const view = useFollowView(flight?.id ?? null);
  if (!view?.isInWindow || view.position.phase !== "airborne") return null;
  const { lat, lon, headingDeg } = view.position;
  return { lat, lon, headingDeg };
}
