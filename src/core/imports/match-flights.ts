import { getDepartureInstant, type FlightInput } from "@/core/flights/flight";
import { parseFlightNumber } from "@/core/flights/flight-number";
import { MINUTE_MS } from "@/core/time/durations";

/** Apps log the scheduled, the gate or the take-off time as the departure. */
const DEPARTURE_TOLERANCE_MS = 30 * MINUTE_MS;

function getLegKey(flight: FlightInput): string {
  const destination = flight.plannedArrivalAirport ?? flight.arrivalAirport;
  return `${flight.date}|${flight.departureAirport.id}|${destination.id}`;
}

function getExactKey(flight: FlightInput): string {
  return `${getLegKey(flight)}|${flight.flightNumber}|${getDepartureInstant(flight)}`;
}

function groupFlights(
  flights: Iterable<FlightInput>,
  getKey: (flight: FlightInput) => string,
): Map<string, FlightInput[]> {
  const groups = new Map<string, FlightInput[]>();
  for (const flight of flights) {
    const key = getKey(flight);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(flight);
  }
  return groups;
}

/** BA117, BAW117 and 117 all give 117. */
function getNumberDigits({ flightNumber }: FlightInput): string | null {
  return flightNumber && String(parseFlightNumber(flightNumber)?.number ?? flightNumber);
}

/** Whether two records of one leg on one date, perhaps from different apps, describe one flight. */
function isSameFlight(a: FlightInput, b: FlightInput): boolean {
  const [numberA, numberB] = [a, b].map(getNumberDigits);
  if (numberA !== null && numberA === numberB) return true;
  const [departureA, departureB] = [a, b].map((flight) => flight.schedDep ?? flight.actualDep);
  if (departureA === null || departureB === null) return numberA === null || numberB === null;
  return Math.abs(Date.parse(departureA) - Date.parse(departureB)) <= DEPARTURE_TOLERANCE_MS;
}

/**
 * The flights of `incoming` that are already in `stored`, or that repeat an earlier row with the
 * same departure time. Each stored flight matches once, because two rows that give only a year and
 * a route are two flights.
 */
export function findDuplicates(
  incoming: readonly FlightInput[],
  stored: readonly FlightInput[],
): Set<FlightInput> {
  const duplicates = new Set<FlightInput>();
  const storedByExactKey = groupFlights(stored, getExactKey);
  const timedKeys = new Set<string>();
  for (const flight of incoming) {
    const key = getExactKey(flight);
    if (storedByExactKey.get(key)?.pop() || timedKeys.has(key)) duplicates.add(flight);
    if (getDepartureInstant(flight) !== null) timedKeys.add(key);
  }

  const unmatchedByLeg = groupFlights([...storedByExactKey.values()].flat(), getLegKey);
  for (const flight of incoming) {
    if (duplicates.has(flight)) continue;
    const candidates = unmatchedByLeg.get(getLegKey(flight)) ?? [];
    const index = candidates.findIndex((candidate) => isSameFlight(candidate, flight));
    if (index < 0) continue;
    candidates.splice(index, 1);
    duplicates.add(flight);
  }
  return duplicates;
}
