import { findAirline } from "@/core/airlines/find-airline";
import { findAirportByCode } from "@/core/airports/find-airport";
import { estimateDurationMin } from "@/core/flights/schedule";
import { getDistanceKm } from "@/core/geo/great-circle";
import { DAY_MS, MINUTE_MS } from "@/core/time/durations";
import { toLocalTime } from "@/core/time/local-time";

const FLIGHTY_HEADER =
  "Date,Airline,Flight,From,To,Dep Terminal,Dep Gate,Arr Terminal,Arr Gate,Canceled,Diverted To,Gate Departure (Scheduled),Gate Departure (Actual),Take off (Scheduled),Take off (Actual),Landing (Scheduled),Landing (Actual),Gate Arrival (Scheduled),Gate Arrival (Actual),Aircraft Type Name,Tail Number,PNR,Seat,Seat Type,Cabin Class,Flight Reason,Notes,Flight Flighty ID,Airline Flighty ID,Departure Airport Flighty ID,Arrival Airport Flighty ID,Diverted To Airport Flighty ID,Aircraft Type Flighty ID";

export interface SampleLeg {
  /** Airport codes. */
  from: string;
  to: string;
  /** An ICAO code. */
  airline: string;
  aircraft: string;
  departureMs: number;
}

/** Return trips from London: destination, airline, aircraft and how often. */
const TRIPS = [
  ["JFK", "BAW", "Boeing 777-300ER", 7],
  ["LIS", "TAP", "Airbus A320neo", 5],
  ["FRA", "DLH", "Airbus A320neo", 4],
  ["SFO", "UAL", "Boeing 787-9", 3],
  ["EDI", "BAW", "Airbus A319", 3],
  ["KEF", "ICE", "Boeing 737 MAX 8", 2],
  ["ATH", "BAW", "Airbus A320neo", 2],
  ["DXB", "UAE", "Airbus A380-800", 2],
  ["CPT", "BAW", "Airbus A350-1000", 1],
  ["GRU", "BAW", "Airbus A350-1000", 1],
  ["SIN", "SIA", "Airbus A380-800", 1],
  ["MIA", "AAL", "Boeing 777-300ER", 1],
  ["RAK", "BAW", "Airbus A320neo", 1],
  ["TOS", "SAS", "Airbus A320neo", 1],
  ["NBO", "KQA", "Boeing 787-8", 1],
] as const;

/** A Flighty export with `rows` by column name. Other columns are empty. */
export function formatFlightyLog(rows: readonly Record<string, string>[]): string {
  const columns = FLIGHTY_HEADER.split(",");
  const lines = rows.map((row) => columns.map((column) => row[column] ?? "").join(","));
  return `${[FLIGHTY_HEADER, ...lines].join("\n")}\n`;
}

/** A synthetic row with all eight times. */
export function buildFlightyRow(leg: SampleLeg, index: number): Record<string, string> {
  const [departure, arrival] = [leg.from, leg.to].map((code) => findAirportByCode(code));
  if (!departure || !arrival || !findAirline(leg.airline)) {
    throw new Error(`Unknown from=${leg.from}, to=${leg.to} or airline=${leg.airline}`);
  }
  const durationMin = Math.round(estimateDurationMin(getDistanceKm(departure, arrival)) / 5) * 5;
  function formatTime(offsetMin: number, timeZone: string): string {
    const { date, time } = toLocalTime(leg.departureMs + offsetMin * MINUTE_MS, timeZone);
    return `${date}T${time}`;
  }
  return {
    Date: toLocalTime(leg.departureMs, departure.tz).date,
    Airline: leg.airline,
    Flight: String(100 + ((index * 37) % 800)),
    From: leg.from,
    To: leg.to,
    Canceled: "false",
    "Gate Departure (Scheduled)": formatTime(0, departure.tz),
    "Gate Departure (Actual)": formatTime(6, departure.tz),
    "Take off (Scheduled)": formatTime(10, departure.tz),
    "Take off (Actual)": formatTime(19, departure.tz),
    "Landing (Scheduled)": formatTime(durationMin - 5, arrival.tz),
    "Landing (Actual)": formatTime(durationMin - 8, arrival.tz),
    "Gate Arrival (Scheduled)": formatTime(durationMin, arrival.tz),
    "Gate Arrival (Actual)": formatTime(durationMin - 2, arrival.tz),
    "Aircraft Type Name": leg.aircraft,
    PNR: "SAMPLE",
  };
}

/** A synthetic log of 70 flights from 2019 to 2025, and three rows that an import skips. */
export function buildSampleLog(): string {
  const trips = TRIPS.flatMap((trip) => Array.from({ length: trip[3] }, () => trip));
  const legs = trips.flatMap((_, index): SampleLeg[] => {
    const [destination, airline, aircraft] = trips[(index * 11) % trips.length];
    const dayIndex = Math.round(2400 * (index / trips.length) ** 0.6);
    const departureMs = Date.UTC(2019, 3, 12 + dayIndex, 8 + (index % 9), (index * 25) % 60);
    const returnMs = departureMs + 6.25 * DAY_MS;
    return [
      { from: "LHR", to: destination, airline, aircraft, departureMs },
      { from: destination, to: "LHR", airline, aircraft, departureMs: returnMs },
    ];
  });
  return formatFlightyLog([
    ...legs.map(buildFlightyRow).reverse(),
    { Date: "2020-03-21", From: "LHR", To: "FCO", Canceled: "true" },
    { Date: "2018-08-04", From: "LHR", To: "QQZ9" },
    { Date: "Summer 2016", From: "LGW", To: "PMI" },
  ]);
}
