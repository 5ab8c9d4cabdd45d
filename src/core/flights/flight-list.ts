import type { Airport } from "@/core/airports/airport";
import { foldText } from "@/core/airports/fold-text";

import { getFlightPhase, getFlightYear, type Flight, type FlightPhase } from "./flight";

/** `section` is "inProgress", "upcoming" or a year. */
export type FlightListItem =
  | { type: "heading"; section: string; flightCount: number }
  | { type: "flight"; section: string; flight: Flight };

export interface FlightTotals {
  flightCount: number;
  distanceKm: number;
  durationMin: number;
}

export interface FlightList {
  items: FlightListItem[];
  flightInProgress: Flight | null;
  /** Of the flights that have departed. */
  totals: FlightTotals;
}

export function sumFlights(flights: readonly Flight[]): FlightTotals {
  const totals = { flightCount: flights.length, distanceKm: 0, durationMin: 0 };
  for (const flight of flights) {
    totals.distanceKm += flight.distanceKm;
    totals.durationMin += flight.durationMin ?? 0;
  }
  return totals;
}

/**
 * Groups `flights`, given newest first: in progress, upcoming (next first), then past years.
 * `reportedPhases`, by flight id, overrides the schedule for delayed flights.
 */
export function buildFlightList(
  flights: readonly Flight[],
  now: number,
  reportedPhases: Record<string, FlightPhase> = {},
): FlightList {
  const inProgress: Flight[] = [];
  const upcoming: Flight[] = [];
  const sections = new Map([
    ["inProgress", inProgress],
    ["upcoming", upcoming],
  ]);
  const departed: Flight[] = [];
  for (const flight of flights) {
    const phase = reportedPhases[flight.id] ?? getFlightPhase(flight, now);
    const section = phase === "past" ? getFlightYear(flight) : phase;
    if (!sections.has(section)) sections.set(section, []);
    sections.get(section)?.push(flight);
    if (phase !== "upcoming") departed.push(flight);
  }
  upcoming.reverse();

  const items: FlightListItem[] = [];
  for (const [section, members] of sections) {
    if (members.length > 0) items.push({ type: "heading", section, flightCount: members.length });
    for (const flight of members) items.push({ type: "flight", section, flight });
  }
  return { items, flightInProgress: inProgress.at(0) ?? null, totals: sumFlights(departed) };
}

/** Returns a search over `flights` by city, airport, airline, number or year. Every word must match. */
export function createFlightSearch(flights: readonly Flight[]): (query: string) => Flight[] {
  const foldedTexts = new Map<string, string>();
  function foldOnce(text: string): string {
    const folded = foldedTexts.get(text) ?? foldText(text);
    foldedTexts.set(text, folded);
    return folded;
  }
  function describeAirport({ iata, icao, city, name }: Airport): string {
    return foldOnce(`${iata ?? ""} ${icao ?? ""} ${city} ${name}`);
  }
  const searchTexts = flights.map((flight) => {
    const number = flight.flightNumber?.toLowerCase() ?? "";
    const digits = number.replace(/^([a-z]{3}|..)/, "");
    const airports = `${describeAirport(flight.departureAirport)} ${describeAirport(flight.arrivalAirport)}`;
    return ` ${airports} ${foldOnce(flight.airline ?? "")} ${number} ${digits} ${getFlightYear(flight)}`;
  });
  return (query) => {
    const wordStarts = foldText(query)
      .split(" ")
      .map((word) => ` ${word}`);
    return flights.filter((_, index) =>
      wordStarts.every((start) => searchTexts[index].includes(start)),
    );
  };
}

/** The airports of the newest flights, each once. */
export function listRecentAirports(flights: readonly Flight[], maxCount: number): Airport[] {
  const airports = new Map<string, Airport>();
  for (const { arrivalAirport, departureAirport } of flights) {
    if (airports.size >= maxCount) break;
    airports.set(arrivalAirport.id, arrivalAirport).set(departureAirport.id, departureAirport);
  }
  return [...airports.values()].slice(0, maxCount);
}
