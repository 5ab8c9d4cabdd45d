export interface FlightNumber {
  airlineCode: string;
  number: number;
}

// Three letters (ICAO), or two characters of which at least one is a letter (IATA).
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*([1-9]\d{0,3})$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Ignores case, spaces, hyphens and leading zeros. Returns null for anything else. */
export function parseFlightNumber(text: string): FlightNumber | null {
  const match = FLIGHT_NUMBER_PATTERN.exec(text.toUpperCase().replace(SEPARATOR_PATTERN, ""));
  return match && { airlineCode: match[1], number: Number(match[2]) };
}

/** The stored form of `text`, such as LH400, or null if it is not a flight number. */
export function normalizeFlightNumber(text: string): string | null {
  const flightNumber = parseFlightNumber(text);
  return flightNumber && `${flightNumber.airlineCode}${flightNumber.number}`;
}
