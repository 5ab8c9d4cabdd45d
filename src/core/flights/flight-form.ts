import type { Airport } from "@/core/airports/airport";
import { getErrorCode } from "@/core/app-error";
import {
  getDayDifference,
  resolveLocalTime,
  toIsoInstant,
  toLocalTime,
  type ResolvedLocalTime,
} from "@/core/time/local-time";

import type { Flight, FlightInput } from "./flight";
import { normalizeFlightNumber } from "./flight-number";
import { isSameLeg } from "./save-flight";
import { inferArrivalDayOffset, resolveSchedule, selectOccurrence } from "./schedule";

export interface FlightFormValues {
  departureAirport: Airport | null;
  arrivalAirport: Airport | null;
  date: string;
  departureTime: string | null;
  arrivalTime: string | null;
  /** Null leaves the day to be inferred. */
  arrivalDayOffset: number | null;
  departureOccurrence: number;
  arrivalOccurrence: number;
  flightNumber: string;
  airline: string;
  aircraftType: string;
}

export type FieldErrorCode =
  | "airport_required"
  | "exact_date_required"
  | "departure_time_required"
  | "arrival_not_after_departure"
  | "invalid_flight_number";

export type FlightFormErrors = Partial<Record<keyof FlightFormValues, FieldErrorCode>>;

/** As much of the schedule as the entered values determine. */
export interface FormSchedule {
  schedDep: string | null;
  schedArr: string | null;
  durationMin?: number;
  arrivalDayOffset?: number;
  departure?: ResolvedLocalTime;
  arrival?: ResolvedLocalTime;
  errors?: FlightFormErrors;
  /** The scheduled destination of a diverted flight, to which the arrival time belongs. */
  plannedArrivalAirport?: Airport | null;
}

export interface FlightFormResult {
  errors: FlightFormErrors;
  schedule: FormSchedule;
  /** Null while there is an error. */
  input: FlightInput | null;
}

const SCHEDULE_FIELDS = [
  "departureAirport",
  "arrivalAirport",
  "date",
  "departureTime",
  "arrivalTime",
];
const TIME_FIELDS = [
  "departureTime",
  "arrivalTime",
  "arrivalDayOffset",
  "departureOccurrence",
  "arrivalOccurrence",
] as const;
const NO_SCHEDULE: FormSchedule = { schedDep: null, schedArr: null };

export function getEmptyFormValues(date: string, flightNumber: string = ""): FlightFormValues {
  return {
    departureAirport: null,
    arrivalAirport: null,
    date,
    departureTime: null,
    arrivalTime: null,
    arrivalDayOffset: null,
    departureOccurrence: 0,
    arrivalOccurrence: 0,
    flightNumber,
    airline: "",
    aircraftType: "",
  };
}

function getOccurrence(instant: string | null, timeZone: string): number {
  if (instant === null) return 0;
  const { instants } = resolveLocalTime(toLocalTime(instant, timeZone), timeZone);
  return instants.length > 1 && Date.parse(instant) >= instants[1] ? 1 : 0;
}

export function getFormValues(flight: Flight): FlightFormValues {
  const { departureAirport, arrivalAirport, schedDep, schedArr } = flight;
  const destinationZone = (flight.plannedArrivalAirport ?? arrivalAirport).tz;
  const arrival = schedArr === null ? null : toLocalTime(schedArr, destinationZone);
  return {
    departureAirport,
    arrivalAirport,
    date: flight.date,
    departureTime: schedDep && toLocalTime(schedDep, departureAirport.tz).time,
    arrivalTime: arrival && arrival.time,
    arrivalDayOffset: arrival && getDayDifference(flight.date, arrival.date),
    departureOccurrence: getOccurrence(schedDep, departureAirport.tz),
    arrivalOccurrence: getOccurrence(schedArr, destinationZone),
    flightNumber: flight.flightNumber ?? "",
    airline: flight.airline ?? "",
    aircraftType: flight.aircraftType ?? "",
  };
}

/** A new airport, date or time makes a chosen arrival day stale, so it is inferred again. */
export function includeDependentChanges(
  changes: Partial<FlightFormValues>,
): Partial<FlightFormValues> {
  const hasScheduleChange = SCHEDULE_FIELDS.some((field) => field in changes);
  return hasScheduleChange ? { ...changes, arrivalDayOffset: null } : changes;
}

function resolveFormSchedule(values: FlightFormValues): FormSchedule {
  const { date, departureAirport, arrivalAirport, departureTime, arrivalTime } = values;
  if (departureTime === null) {
    return {
      ...NO_SCHEDULE,
      errors: arrivalTime ? { departureTime: "departure_time_required" } : {},
    };
  }
  if (date.length < "YYYY-MM-DD".length)
    return { ...NO_SCHEDULE, errors: { date: "exact_date_required" } };
  if (!departureAirport || !arrivalAirport) return NO_SCHEDULE;
  if (arrivalTime === null) {
    const departure = resolveLocalTime({ date, time: departureTime }, departureAirport.tz);
    const schedDep = toIsoInstant(selectOccurrence(departure, values.departureOccurrence));
    return { schedDep, schedArr: null, departure };
  }
  const input = { ...values, departureAirport, arrivalAirport, departureTime, arrivalTime };
  try {
    return resolveSchedule(input);
  } catch (error) {
    if (getErrorCode(error) !== "arrival_not_after_departure") throw error;
    return {
      ...NO_SCHEDULE,
      arrivalDayOffset: values.arrivalDayOffset ?? inferArrivalDayOffset(input),
      errors: { arrivalTime: "arrival_not_after_departure" },
    };
  }
}

function hasSameAirports(original: Flight, values: FlightFormValues): boolean {
  return (
    original.depAirportId === values.departureAirport?.id &&
    original.arrAirportId === values.arrivalAirport?.id
  );
}

/** Unedited times stay as stored: the form cannot express seconds, or an arrival alone. */
function resolveEditedSchedule(values: FlightFormValues, original: Flight): FormSchedule {
  if (!hasSameAirports(original, values)) return resolveFormSchedule(values);
  const { date, schedDep, schedArr, plannedArrivalAirport } = original;
  const arrivalAirport = plannedArrivalAirport ?? original.arrivalAirport;
  const schedule = { ...resolveFormSchedule({ ...values, arrivalAirport }), plannedArrivalAirport };
  const originalValues = getFormValues(original);
  const isEdited =
    values.date !== date || TIME_FIELDS.some((field) => values[field] !== originalValues[field]);
  return isEdited ? schedule : { ...schedule, schedDep, schedArr, errors: {} };
}

/** Validates `values`. What the form does not show is kept from `original` while it still applies. */
export function evaluateFlightForm(values: FlightFormValues, original?: Flight): FlightFormResult {
  const { date, departureAirport, arrivalAirport } = values;
  const schedule = original ? resolveEditedSchedule(values, original) : resolveFormSchedule(values);
  const errors = { ...schedule.errors };
  if (!departureAirport) errors.departureAirport = "airport_required";
  if (!arrivalAirport) errors.arrivalAirport = "airport_required";

  const numberText = values.flightNumber.trim();
  // An imported number need not be well formed.
  const flightNumber =
    numberText === original?.flightNumber ? numberText : normalizeFlightNumber(numberText);
  if (numberText !== "" && flightNumber === null) errors.flightNumber = "invalid_flight_number";

  if (!departureAirport || !arrivalAirport || Object.keys(errors).length > 0) {
    return { errors, schedule, input: null };
  }
  const leg = { date, departureAirport, arrivalAirport };
  const sameLeg = original && isSameLeg(original, leg) ? original : null;
  // An imported flight can have a duration without times.
  const hasImportedDuration = original?.schedArr === null && hasSameAirports(original, values);
  const input: FlightInput = {
    ...leg,
    flightNumber,
    airline: values.airline.trim() || null,
    aircraftType: values.aircraftType.trim() || null,
    schedDep: schedule.schedDep,
    schedArr: schedule.schedArr,
    plannedArrivalAirport: schedule.plannedArrivalAirport ?? null,
    actualDep: sameLeg?.actualDep ?? null,
    actualArr: sameLeg?.actualArr ?? null,
    lookupId: sameLeg?.flightNumber === flightNumber ? sameLeg.lookupId : null,
    durationMin: hasImportedDuration ? original.durationMin : null,
  };
  return { errors, schedule, input };
}
