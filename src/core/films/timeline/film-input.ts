import type { Airport } from "@/core/airports/airport";
import type { GeoPoint, RouteVertex } from "@/core/geo/geo-point";

export const FILM_WIDTH_PX = 1080;
export const FILM_HEIGHT_PX = 1920;
export const FILM_FRAME_RATE = 30;
export const FILM_LENGTHS_SEC = [15, 30, 60] as const;
export const MAX_FILM_FLIGHT_COUNT = 20;

export type FilmLengthSec = (typeof FILM_LENGTHS_SEC)[number];

export interface FilmPhoto {
  id: string;
  /** Epoch milliseconds. */
  takenAt: number | null;
  location: GeoPoint | null;
}

export interface FilmFlight {
  id: string;
  departureAirport: Airport;
  arrivalAirport: Airport;
  /** From airport to airport. Empty for a same-airport flight without a track. */
  route: readonly RouteVertex[];
  /** Local date at the departure airport: `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
  date: string;
  /** Epoch milliseconds: the actual time if known, otherwise the scheduled time. */
  departureTime: number | null;
  arrivalTime: number | null;
  durationMin: number | null;
  distanceKm: number;
  flightNumber: string | null;
  /** Selects the 3D model. */
  aircraftModelId: string;
  /** Shown on the closing card, for example "Boeing 787-9". Null shows no aircraft name. */
  aircraftName: string | null;
  photos: readonly FilmPhoto[];
  /** The credit that the licence of a public path requires. */
  pathCredit: string | null;
}

export interface FilmOptions {
  lengthSec: FilmLengthSec;
  units: "km" | "mi";
  includesPhotos: boolean;
}
