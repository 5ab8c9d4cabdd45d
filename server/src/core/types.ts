import type { Attribution } from "../schemas/common.ts";
import type { Leg } from "../schemas/lookup.ts";
import type { GeoPoint } from "./geo.ts";

/** A leg with the identifiers that find its aircraft in ADS-B data. They are not sent to the app. */
export interface TrackedLeg extends Leg {
  /** The 24-bit ICAO address in lower-case hexadecimal. */
  aircraftHex: string | null;
  callsign: string | null;
}

/** A leg as one source reports it, before it is matched to the query. */
export type ReportedLeg = Omit<TrackedLeg, "lookupId" | "date" | "scheduledArrivalAirport">;

export interface LookupResult {
  legs: TrackedLeg[];
  attributions: Attribution[];
  /** The legs are then the airport operator's: domestic ones only, and without an aircraft. */
  hasProviderFailed: boolean;
}

/** One row of an airport's departure or arrival board. */
export interface AirportMovement {
  flightNumber: string;
  direction: "departure" | "arrival";
  /** IATA code of the board's airport. */
  airportCode: string;
  /** IATA codes of the route's other airports. For a departure, the next landing is first. */
  routeCodes: string[];
  scheduledAt: string;
  estimatedAt: string | null;
  actualAt: string | null;
  isCancelled: boolean;
}

export interface LivePosition extends GeoPoint {
  timeMs: number;
  isOnGround: boolean;
  callsign: string | null;
}

export interface FollowedPosition extends LivePosition {
  /** An earlier position of the same leg was in the air. */
  wasAirborne?: boolean;
}

export interface TracePoint extends LivePosition {
  altM: number | null;
  /** The receiver network's guess that a leg begins here. Often missing, sometimes wrong. */
  hasNewLegFlag: boolean;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Whose daily quotas a provider call counts toward. */
export interface Client {
  installId: string;
  /**
   * A 16-bit hash of the network address. It is stored in place of the address, which it cannot
   * identify. Null for a follow that was last posted before the server kept it.
   */
  addressBucket: number | null;
}

/** Provider calls per UTC day. */
export interface CallLimits {
  total: number;
  perInstall: number;
  perAddress: number;
}

export interface FollowKey {
  installId: string;
  flightId: string;
}
