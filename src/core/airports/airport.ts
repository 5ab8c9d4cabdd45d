import type { GeoPoint } from "@/core/geo/geo-point";

export interface Airport extends GeoPoint {
  /** Stable across data updates, and unique where codes are missing or shared (SXF and BER). */
  id: string;
  iata: string | null;
  icao: string | null;
  name: string;
  /** The city that the airport serves. */
  city: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  /** IANA time zone. */
  tz: string;
}

export function getAirportCode(airport: Pick<Airport, "id" | "iata" | "icao">): string {
  return airport.iata ?? airport.icao ?? airport.id;
}
