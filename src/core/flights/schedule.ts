import type { Airport } from "@/core/airports/airport";
import { AppError } from "@/core/app-error";
import { getDistanceKm } from "@/core/geo/great-circle";
import { DAY_MS, MINUTE_MS } from "@/core/time/durations";
import {
  addDays,
  resolveLocalTime,
  toIsoInstant,
  type ResolvedLocalTime,
} from "@/core/time/local-time";

export const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2] as const;
export const LONGEST_PLAUSIBLE_DURATION_MIN = 24 * 60;

const TYPICAL_SPEED_KM_PER_MIN = 13.5;
const TYPICAL_GROUND_TIME_MIN = 30;
/** An arrival this little before departure is a mistyped time, not a flight of nearly a day. */
const MISTYPED_ARRIVAL_MIN = 180;

type ScheduleAirport = Pick<Airport, "lat" | "lon" | "tz">;

export interface ScheduleInput {
  /** The departure airport's local date, YYYY-MM-DD. */
  date: string;
  /** Local times, HH:MM. */
  departureTime: string;
  arrivalTime: string;
  departureAirport: ScheduleAirport;
  arrivalAirport: ScheduleAirport;
  /** Local arrival date minus `date`. Inferred when absent. */
  arrivalDayOffset?: number | null;
  /** Which occurrence of an ambiguous local time is meant: 0 (the default) or 1. */
  departureOccurrence?: number;
  arrivalOccurrence?: number;
}

export interface Schedule {
  schedDep: string;
  schedArr: string;
  durationMin: number;
  arrivalDayOffset: number;
  departure: ResolvedLocalTime;
  arrival: ResolvedLocalTime;
}

export function estimateDurationMin(distanceKm: number): number {
  return TYPICAL_GROUND_TIME_MIN + distanceKm / TYPICAL_SPEED_KM_PER_MIN;
}

export function selectOccurrence({ instants }: ResolvedLocalTime, occurrence: number = 0): number {
  return instants[Math.min(occurrence, instants.length - 1)];
}

function resolveDeparture(input: ScheduleInput): ResolvedLocalTime {
  return resolveLocalTime(
    { date: input.date, time: input.departureTime },
    input.departureAirport.tz,
  );
}

function resolveArrival(input: ScheduleInput, dayOffset: number): ResolvedLocalTime {
  const date = addDays(input.date, dayOffset);
  return resolveLocalTime({ date, time: input.arrivalTime }, input.arrivalAirport.tz);
}

/** The day offset, from -1 to 2, whose duration is closest to `expectedDurationMin`. */
export function inferArrivalDayOffset(
  input: ScheduleInput,
  expectedDurationMin: number = estimateDurationMin(
    getDistanceKm(input.departureAirport, input.arrivalAirport),
  ),
): number {
  const departure = resolveDeparture(input).instants[0];
  const sameDayMs = resolveArrival(input, 0).instants[0] - departure;
  const closestOffset = Math.round((expectedDurationMin * MINUTE_MS - sameDayMs) / DAY_MS);
  const isFarBeforeDeparture =
    sameDayMs + closestOffset * DAY_MS < -MISTYPED_ARRIVAL_MIN * MINUTE_MS;
  // Adding the number turns a rounded -0 into 0.
  return Math.max(-1, Math.min(2, closestOffset + Number(isFarBeforeDeparture)));
}

/** Turns airport-local times into instants. Throws `arrival_not_after_departure`. */
export function resolveSchedule(input: ScheduleInput): Schedule {
  const arrivalDayOffset = input.arrivalDayOffset ?? inferArrivalDayOffset(input);
  const departure = resolveDeparture(input);
  const arrival = resolveArrival(input, arrivalDayOffset);
  const departureMs = selectOccurrence(departure, input.departureOccurrence);
  const arrivalMs = selectOccurrence(arrival, input.arrivalOccurrence);
  const schedDep = toIsoInstant(departureMs);
  const schedArr = toIsoInstant(arrivalMs);
  if (arrivalMs <= departureMs) {
    throw new AppError(
      "arrival_not_after_departure",
      `schedArr=${schedArr} is not after schedDep=${schedDep}`,
    );
  }
  const durationMin = Math.round((arrivalMs - departureMs) / MINUTE_MS);
  return { schedDep, schedArr, durationMin, arrivalDayOffset, departure, arrival };
}
