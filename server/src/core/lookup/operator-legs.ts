import type { AirportOperator } from "../../dependencies.ts";
import type { LegStatus } from "../../schemas/lookup.ts";
import { findAirport, getAirportCode } from "../airports.ts";
import type { FlightQuery } from "../lookup-id.ts";
import { formatDate, HOUR_MS } from "../time.ts";
import type { AirportMovement, ReportedLeg } from "../types.ts";

const SCHEDULE_TOLERANCE_MS = HOUR_MS;
const MAX_DOMESTIC_DURATION_MS = 5 * HOUR_MS;

export function isDateCovered(operator: AirportOperator, date: string, nowMs: number): boolean {
  const firstDate = formatDate(nowMs - operator.coverage.pastHours * HOUR_MS, "UTC");
  const lastDate = formatDate(nowMs + operator.coverage.futureHours * HOUR_MS, "UTC");
  return date >= firstDate && date <= lastDate;
}

async function fetchFlightMovements(
  operator: AirportOperator,
  flightNumber: string,
  airportCodes: readonly string[],
): Promise<AirportMovement[]> {
  const boards = await Promise.all(
    [...new Set(airportCodes)]
      .filter((code) => operator.airportCodes.has(code))
      .map((code) => operator.fetchMovements(code)),
  );
  return boards
    .flat()
    .filter((movement) => movement.flightNumber === flightNumber)
    .toSorted((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));
}

function getRefinedStatus(leg: ReportedLeg, isCancelled: boolean): LegStatus {
  if (leg.status === "diverted" || leg.status === "landed") return leg.status;
  if (leg.actualArr) return "landed";
  if (leg.actualDep) return "airborne";
  return isCancelled ? "cancelled" : leg.status;
}

function applyMovements(
  leg: ReportedLeg,
  departure: AirportMovement | undefined,
  arrival: AirportMovement | undefined,
): ReportedLeg {
  const actualDep = departure?.actualAt ?? leg.actualDep;
  const actualArr = arrival?.actualAt ?? leg.actualArr;
  const refined = {
    ...leg,
    actualDep,
    actualArr,
    estimatedDep: actualDep ? null : (departure?.estimatedAt ?? leg.estimatedDep),
    estimatedArr: actualArr ? null : (arrival?.estimatedAt ?? leg.estimatedArr),
  };
  const isCancelled = Boolean(departure?.isCancelled || arrival?.isCancelled);
  return { ...refined, status: getRefinedStatus(refined, isCancelled) };
}

/** Takes times and cancellations from the boards. Returns `leg` itself when they do not list it. */
export async function refineLeg(operator: AirportOperator, leg: ReportedLeg): Promise<ReportedLeg> {
  const departureCode = getAirportCode(leg.departureAirport);
  const arrivalCode = getAirportCode(leg.arrivalAirport);
  const movements = await fetchFlightMovements(operator, leg.flightNumber, [
    departureCode,
    arrivalCode,
  ]);
  const findMovement = (
    direction: AirportMovement["direction"],
    airportCode: string,
    scheduledAt: string | null,
  ): AirportMovement | undefined =>
    movements.find(
      (movement) =>
        movement.direction === direction &&
        movement.airportCode === airportCode &&
        Math.abs(Date.parse(movement.scheduledAt) - Date.parse(scheduledAt ?? "")) <
          SCHEDULE_TOLERANCE_MS,
    );
  const departure = findMovement("departure", departureCode, leg.schedDep);
  const arrival = findMovement("arrival", arrivalCode, leg.schedArr);
  return departure || arrival ? applyMovements(leg, departure, arrival) : leg;
}

function pairMovements(movements: AirportMovement[], airline: string): ReportedLeg[] {
  const departures = movements.filter((movement) => movement.direction === "departure");
  return departures.flatMap((departure) => {
    const arrival = movements.find((movement) => {
      const durationMs = Date.parse(movement.scheduledAt) - Date.parse(departure.scheduledAt);
      return (
        movement.direction === "arrival" &&
        movement.airportCode === departure.routeCodes[0] &&
        durationMs > 0 &&
        durationMs < MAX_DOMESTIC_DURATION_MS
      );
    });
    const departureAirport = findAirport(departure.airportCode);
    const arrivalAirport = findAirport(arrival?.airportCode);
    if (!arrival || !departureAirport || !arrivalAirport) return [];
    const leg: ReportedLeg = {
      flightNumber: departure.flightNumber,
      status: "scheduled",
      airline,
      aircraftType: null,
      departureAirport,
      arrivalAirport,
      schedDep: departure.scheduledAt,
      schedArr: arrival.scheduledAt,
      estimatedDep: null,
      estimatedArr: null,
      actualDep: null,
      actualArr: null,
      aircraftHex: null,
      callsign: null,
    };
    return [applyMovements(leg, departure, arrival)];
  });
}

/** Boards cannot be searched by number, so the hubs reveal the route and its airports the legs. */
export async function fetchDomesticLegs(
  operator: AirportOperator,
  { flightNumber }: FlightQuery,
): Promise<ReportedLeg[]> {
  const airline = operator.domesticAirlines.get(flightNumber.slice(0, 2));
  if (!airline || !/^\d+$/.test(flightNumber.slice(2))) return [];
  const hubMovements = await fetchFlightMovements(operator, flightNumber, operator.hubCodes);
  const routeCodes = hubMovements.flatMap((movement) => [
    movement.airportCode,
    ...movement.routeCodes,
  ]);
  return pairMovements(await fetchFlightMovements(operator, flightNumber, routeCodes), airline);
}
