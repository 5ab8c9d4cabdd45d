import { formatAircraftType } from "@/core/aircraft/aircraft-type-name";
import { findAirline } from "@/core/airlines/find-airline";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { Flight } from "@/core/flights/flight";
import { parseFlightNumber } from "@/core/flights/flight-number";

export interface RankedItem<Item> {
  key: string;
  item: Item;
  count: number;
}

/** Both directions count as one route. */
export type AirportPair = [Airport, Airport];

/** Most frequent first. Equal counts keep the order of `items`. */
function rankItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): RankedItem<Item>[] {
  const rankedByKey = new Map<string, RankedItem<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const ranked = rankedByKey.get(key);
    if (ranked) ranked.count++;
    else rankedByKey.set(key, { key, item, count: 1 });
  }
  return [...rankedByKey.values()].sort((a, b) => b.count - a.count);
}

function rankNames(names: readonly (string | null)[]): RankedItem<string>[] {
  return rankItems(
    names.filter((name) => name !== null),
    (name) => name.toLowerCase(),
  );
}

function getAirlineName({ airline, flightNumber }: Flight): string | null {
  if (airline !== null || flightNumber === null) return airline;
  const airlineCode = parseFlightNumber(flightNumber)?.airlineCode;
  return airlineCode ? (findAirline(airlineCode)?.name ?? airlineCode) : null;
}

export function rankRoutes(flights: readonly Flight[]): RankedItem<AirportPair>[] {
  const pairs = flights.map(({ departureAirport: a, arrivalAirport: b }): AirportPair =>
    getAirportCode(a) <= getAirportCode(b) ? [a, b] : [b, a],
  );
  return rankItems(pairs, ([a, b]) => `${a.id}|${b.id}`);
}

/** By the number of flights that start or end there. */
export function rankAirports(flights: readonly Flight[]): RankedItem<Airport>[] {
  const airports = flights.flatMap(({ departureAirport, arrivalAirport }) =>
    departureAirport.id === arrivalAirport.id
      ? [departureAirport]
      : [departureAirport, arrivalAirport],
  );
  return rankItems(airports, (airport) => airport.id);
}

export function rankAirlines(flights: readonly Flight[]): RankedItem<string>[] {
  return rankNames(flights.map(getAirlineName));
}

export function rankAircraft(flights: readonly Flight[]): RankedItem<string>[] {
  return rankNames(
    flights.map(({ aircraftType }) => aircraftType && formatAircraftType(aircraftType)),
  );
}
