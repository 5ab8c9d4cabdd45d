import { type Airport, airportSchema } from "../schemas/lookup.ts";
import { readDataFile } from "./data-files.ts";

const airportsByCode = new Map<string, Airport>();
for (const airport of airportSchema.array().parse(readDataFile("airports.json"))) {
  if (airport.iata) airportsByCode.set(airport.iata, airport);
  if (airport.icao) airportsByCode.set(airport.icao, airport);
}

/** `code` is an upper-case IATA or ICAO code. */
export function findAirport(code: string | null | undefined): Airport | undefined {
  return airportsByCode.get(code ?? "");
}

export function getAirportCode(airport: Airport): string {
  return airport.iata ?? airport.icao ?? "";
}
