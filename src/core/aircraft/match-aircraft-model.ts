import { type AircraftModelId, isAircraftModelId } from "./aircraft-model";
import { formatAircraftType } from "./aircraft-type-name";

/**
 * The first match wins. Types without a model of their own map to the closest airframe.
 * Patterns anchored at both ends are IATA equipment codes.
 */
const TYPE_PATTERNS: readonly (readonly [AircraftModelId, RegExp])[] = [
  [
    "atr",
    /\bATR|\bAT[457R]|DASH ?8|\bDH[C8]|^DH[1-4]$|\bQ ?[234]00|OTTER|CARAVAN|FOKKER 50|SAAB|TURBOPROP/,
  ],
  ["e-jet", /\b(E|ERJ|EMB|EMBRAER) ?(1[79][05]|29[05])|\bE ?JET|^E[79][05W]$|SUPERJET|\bSSJ/],
  [
    "crj",
    /\bCRJ|^CR[1279K]$|CANADAIR|\bERJ|\b(E|EMB|EMBRAER) ?1[34][05]|\bB?717|\bMD ?[89]\d|\bDC ?9|FOKKER|\bARJ/,
  ],
  ["a220", /\b(A|AIRBUS)? ?220|^22[13]$|\bCS ?[13]00|\bC ?SERIES/],
  ["b737", /\b(B|BOEING)?73\d|^73[A-Z]$|^7M[789J]$|\bMAX ?(7|8|9|10)\b/],
  ["b747", /\b(B|BOEING)?74\d|^B?74[A-Z]$|JUMBO/],
  ["b767", /\b(B|BOEING)?76\d|^76[A-Z]$/],
  ["b777", /\b(B|BOEING)?77\d|^77[A-Z]$/],
  ["b787", /\b(B|BOEING)?78\d|^78[A-Z]$|DREAMLINER/],
  ["a320", /\b(A|AIRBUS ?)3(1[89]|2[01])|^3(1[89]|2[01A-Z])(NEO)?\b|\b(B|BOEING)?75\d|\bC919/],
  ["a330", /\b(A|AIRBUS ?)3(3\d|00|10)|^33\d\b/],
  ["a340", /\b(A|AIRBUS ?)34\d|^34\d\b/],
  ["a350", /\b(A|AIRBUS ?)35\d|^35\d\b/],
  ["a380", /\b(A|AIRBUS ?)38\d|^38\d\b/],
];

const MAX_TURBOPROP_DISTANCE_KM = 250;
const MAX_NARROW_BODY_DISTANCE_KM = 4500;

/** Accepts an ICAO or IATA type code or free text. Returns null when `typeText` names no known type. */
export function matchAircraftModel(typeText: string | null | undefined): AircraftModelId | null {
  if (!typeText) return null;
  const normalizedText = formatAircraftType(typeText)
    .toUpperCase()
    // A variant suffix such as the 743 of "A330-743L" can resemble another type's number.
    .replace(/(\d{3})-\d{3}/, "$1")
    .replace(/[^A-Z0-9]+/g, " ")
    .replace(/\bA (?=\d)/, "A")
    .trim();
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0] ?? null;
}

function getDefaultAircraftModel(distanceKm: number): AircraftModelId {
  if (distanceKm <= MAX_TURBOPROP_DISTANCE_KM) return "atr";
  return distanceKm <= MAX_NARROW_BODY_DISTANCE_KM ? "a320" : "b787";
}

/** Precedence: the saved `aircraftModelId`, then `aircraftType`, then a default for `distanceKm`. */
export function selectAircraftModel(flight: {
  aircraftModelId?: string | null;
  aircraftType?: string | null;
  distanceKm: number;
}): AircraftModelId {
  if (isAircraftModelId(flight.aircraftModelId)) return flight.aircraftModelId;
  return matchAircraftModel(flight.aircraftType) ?? getDefaultAircraftModel(flight.distanceKm);
}
