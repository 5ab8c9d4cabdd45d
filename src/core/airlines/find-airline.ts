import airlines from "@assets/airlines.json";

export interface Airline {
  iata: string;
  icao: string;
  name: string;
}

const AIRLINES_BY_CODE = new Map<string, Airline>(
  airlines.flatMap((airline) => [
    [airline.iata, airline],
    [airline.icao, airline],
  ]),
);

/** Looks up an IATA or ICAO designator. The table holds only the main airlines. */
export function findAirline(code: string): Airline | null {
  return AIRLINES_BY_CODE.get(code.trim().toUpperCase()) ?? null;
}
