import type { Airport } from "@/core/airports/airport";
import { listPastFlights, sortChronologically } from "@/core/films/journey";
import { MAX_FILM_FLIGHT_COUNT } from "@/core/films/timeline/film-input";
import { getFlightPhase, getFlightYear, type Flight } from "@/core/flights/flight";
import { sumFlights, type FlightTotals } from "@/core/flights/flight-list";

import {
  rankAircraft,
  rankAirlines,
  rankAirports,
  rankRoutes,
  type AirportPair,
  type RankedItem,
} from "./rankings";

export interface PeriodCount {
  /** YYYY or YYYY-MM. */
  period: string;
  flightCount: number;
}

export interface Statistics extends FlightTotals {
  /** Null for all time. */
  year: string | null;
  /** Newest first. */
  flights: Flight[];
  earthCircuitCount: number;
  /** Flights that add nothing to `durationMin`. */
  untimedFlightCount: number;
  /** ISO 3166-1 alpha-2 codes, starting with that of the busiest airport. */
  countries: string[];
  /** By distance. Null when no flight went anywhere. */
  longestFlight: Flight | null;
  shortestFlight: Flight | null;
  airports: RankedItem<Airport>[];
  routes: RankedItem<AirportPair>[];
  airlines: RankedItem<string>[];
  aircraft: RankedItem<string>[];
  /** Each month of `year`, or each year from the first flight to the last. */
  periodCounts: PeriodCount[];
}

const EQUATOR_LENGTH_KM = 40_075;

export function listDepartedFlights(flights: readonly Flight[], now: number): Flight[] {
  return flights.filter((flight) => getFlightPhase(flight, now) !== "upcoming");
}

/** Newest first. */
export function listFlightYears(flights: readonly Flight[]): string[] {
  return [...new Set(flights.map(getFlightYear))].sort().reverse();
}

function listPeriods(flights: readonly Flight[], year: string | null): string[] {
  if (year !== null) {
    return Array.from(
      { length: 12 },
      (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`,
    );
  }
  const years = listFlightYears(flights).map(Number);
  if (years.length === 0) return [];
  const firstYear = Math.min(...years);
  const yearCount = Math.max(...years) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => String(firstYear + index));
}

function countByPeriod(flights: readonly Flight[], year: string | null): PeriodCount[] {
  const periodLength = year === null ? "YYYY".length : "YYYY-MM".length;
  const counts = new Map<string, number>();
  for (const { date } of flights) {
    const period = date.slice(0, periodLength);
    counts.set(period, (counts.get(period) ?? 0) + 1);
  }
  return listPeriods(flights, year).map((period) => ({
    period,
    flightCount: counts.get(period) ?? 0,
  }));
}

function sortByDistance(flights: readonly Flight[]): Flight[] {
  return [...flights].sort((a, b) => b.distanceKm - a.distanceKm);
}

/** `allFlights` is newest first. */
export function computeStatistics(allFlights: readonly Flight[], year: string | null): Statistics {
  const flights = allFlights.filter((flight) => year === null || getFlightYear(flight) === year);
  const totals = sumFlights(flights);
  const airports = rankAirports(flights);
  const flightsByDistance = sortByDistance(flights.filter((flight) => flight.distanceKm > 0));
  return {
    ...totals,
    year,
    flights,
    airports,
    earthCircuitCount: totals.distanceKm / EQUATOR_LENGTH_KM,
    untimedFlightCount: flights.filter((flight) => flight.durationMin === null).length,
    countries: [...new Set(airports.map(({ item }) => item.country).filter(Boolean))],
    longestFlight: flightsByDistance.at(0) ?? null,
    shortestFlight: flightsByDistance.at(-1) ?? null,
    routes: rankRoutes(flights),
    airlines: rankAirlines(flights),
    aircraft: rankAircraft(flights),
    periodCounts: countByPeriod(flights, year),
  };
}

/** The legs of a journey film of `flights`: the longest that fit, in the order in which they flew. */
export function selectJourneyFlights(flights: readonly Flight[], now: number): Flight[] {
  const longestFlights = sortByDistance(listPastFlights(flights, now));
  return sortChronologically(longestFlights.slice(0, MAX_FILM_FLIGHT_COUNT));
}
