export const AIRCRAFT_MODEL_IDS = [
  "a220",
  "a320",
  "a330",
  "a340",
  "a350",
  "a380",
  "b737",
  "b747",
  "b767",
  "b777",
  "b787",
  "e-jet",
  "crj",
  "atr",
] as const;

export type AircraftModelId = (typeof AIRCRAFT_MODEL_IDS)[number];

/** Product names, which are the same in every language. */
export const AIRCRAFT_MODEL_NAMES: Record<AircraftModelId, string> = {
  a220: "Airbus A220",
  a320: "Airbus A320",
  a330: "Airbus A330",
  a340: "Airbus A340",
  a350: "Airbus A350",
  a380: "Airbus A380",
  b737: "Boeing 737",
  b747: "Boeing 747",
  b767: "Boeing 767",
  b777: "Boeing 777",
  b787: "Boeing 787",
  "e-jet": "Embraer E-Jet",
  crj: "CRJ Series",
  atr: "ATR 72",
};

export function isAircraftModelId(value: unknown): value is AircraftModelId {
  return AIRCRAFT_MODEL_IDS.some((modelId) => modelId === value);
}
