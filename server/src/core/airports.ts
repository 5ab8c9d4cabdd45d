import { type Airport, airportSchema } from "../schemas/lookup.ts";
import { readDataFile } from "./data-files.ts";
import { type GeoPoint, getDistanceKm } from "./geo.ts";

export const AIRPORT_RADIUS_KM = 10;

const airports = airportSchema.array().parse(readDataFile("airports.json"));
const airportsByCode = new Map<string, Airport>();
for (const airport of airports) {
  if (airport.iata) airportsByCode.set(airport.iata, airport);
  if (airport.icao) airportsByCode.set(airport.icao, airport);
}

/** `code` is an upper-case IATA or ICAO code. */
export function findAirport(code: string | null | undefined): Airport | undefined {
  return airportsByCode.get(code ?? "");
}

/** The nearest airport within `AIRPORT_RADIUS_KM` of `point`. */
export function findAirportAt(point: GeoPoint): Airport | undefined {
  return airports
    .filter((airport) => getDistanceKm(point, airport) <= AIRPORT_RADIUS_KM)
    .toSorted((a, b) => getDistanceKm(point, a) - getDistanceKm(point, b))
    .at(0);
}

export function getAirportCode(airport: Airport): string {
  return airport.iata ?? airport.icao ?? "";
}
