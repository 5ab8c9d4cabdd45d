import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";

export function useAircraftMarker(
  _flight: Flight | null,
): (GeoPoint & { headingDeg: number }) | null {
  return null;
}
