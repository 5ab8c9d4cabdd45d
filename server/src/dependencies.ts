import type { Logger } from "pino";

import type { ActivityPush } from "./core/follow/activity-push.ts";
import type { FlightQuery } from "./core/lookup-id.ts";
import type {
  AirportMovement,
  LivePosition,
  ReportedLeg,
  TimeRange,
  TracePoint,
} from "./core/types.ts";
import type { Database } from "./db/client.ts";
import type { Attribution } from "./schemas/common.ts";

// The three data sources reject with an ApiError when they fail. Empty results mean "no data".

export interface FlightProvider {
  attribution: Attribution;
  fetchLegs(query: FlightQuery): Promise<ReportedLeg[]>;
}

export interface AirportOperator {
  attribution: Attribution;
  /** IATA codes of the airports that have a board. */
  airportCodes: ReadonlySet<string>;
  /** Every domestic route touches one of these. */
  hubCodes: readonly string[];
  /** Names of the airlines with domestic routes, by IATA code. */
  domesticAirlines: ReadonlyMap<string, string>;
  /** How far a board reaches from the present. */
  coverage: { pastHours: number; futureHours: number };
  fetchMovements(airportCode: string): Promise<AirportMovement[]>;
}

export interface AdsbNetwork {
  attribution: Attribution;
  /** The aircraft's positions within `range`, in time order. */
  fetchTrace(aircraftHex: string, range: TimeRange): Promise<TracePoint[]>;
  /** Current positions by ICAO address. Aircraft without reception are absent. */
  fetchPositions(aircraftHexes: string[]): Promise<Map<string, LivePosition>>;
}

export type PushOutcome = "sent" | "token_expired" | "service_unavailable" | "failed";

export interface PushSender {
  sendPush(push: ActivityPush, token: string): Promise<PushOutcome>;
  close(): Promise<void>;
}

export interface Upstreams {
  flightProvider: FlightProvider;
  airportOperator: AirportOperator;
  adsbNetwork: AdsbNetwork;
  /** Null without APNs credentials. Follows then work by polling alone. */
  pushSender: PushSender | null;
}

export interface Settings {
  dailyProviderCallLimit: number;
  dailyProviderCallLimitPerInstall: number;
  dailyProviderCallLimitPerAddress: number;
  requestsPerMinutePerInstall: number;
  requestsPerMinutePerAddress: number;
  trustedProxyCount: number;
}

export interface Dependencies extends Upstreams {
  database: Database;
  logger: Logger;
  settings: Settings;
  /** Epoch milliseconds. */
  getNow(): number;
}
