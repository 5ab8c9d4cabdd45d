import { XMLParser } from "fast-xml-parser";
import { LRUCache } from "lru-cache";
import { z } from "zod";

import { normalizeFlightNumber } from "../core/flight-number.ts";
import { MINUTE_MS } from "../core/time.ts";
import type { AirportMovement } from "../core/types.ts";
import type { AirportOperator } from "../dependencies.ts";
import { createHttpClient } from "./http-client.ts";

export const AVINOR_BASE_URL = "https://asrv.avinor.no";

const AIRPORT_CODES = `AES ALF ANX BDU BGO BJF BNN BOO BVG EVE FDE FRO HAA HFT HOV HVG KKN KRS KSU
  LKL LKN LYR MEH MJF MOL MQN OSL OSY RET RRS RVK SDN SKN SOG SOJ SSJ SVG SVJ TOS TRD VAW VDS VRY`;
const COVERAGE = { pastHours: 36, futureHours: 72 };
/** Avinor asks clients to cache, and to poll about every three minutes. */
const BOARD_TTL_MS = 3 * MINUTE_MS;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === "flight",
});

const timeSchema = z.iso.datetime().transform((time) => new Date(time).toISOString());

const rowSchema = z.object({
  flight_id: z.string(),
  arr_dep: z.enum(["A", "D"]),
  schedule_time: timeSchema,
  airport: z.string(),
  via_airport: z.string().optional(),
  status: z.object({ code: z.string(), time: timeSchema.optional() }).optional(),
});

const boardSchema = z.object({
  airport: z.object({
    // An element without attributes or children is parsed as an empty string.
    flights: z.union([
      z.object({ flight: z.array(rowSchema).default([]) }).transform(({ flight }) => flight),
      z.literal("").transform(() => []),
    ]),
  }),
});

function parseBoard(bytes: Buffer, airportCode: string): AirportMovement[] {
  const board = boardSchema.parse(xmlParser.parse(bytes.toString("latin1"), true));
  return board.airport.flights.map(({ status, ...row }) => ({
    flightNumber: normalizeFlightNumber(row.flight_id) ?? row.flight_id,
    direction: row.arr_dep === "D" ? "departure" : "arrival",
    airportCode,
    routeCodes: [...(row.via_airport?.match(/\w+/g) ?? []), row.airport],
    scheduledAt: row.schedule_time,
    estimatedAt: status?.code === "E" ? (status.time ?? null) : null,
    actualAt: status?.code === row.arr_dep ? (status.time ?? null) : null,
    isCancelled: status?.code === "C",
  }));
}

export interface AvinorOptions {
  baseUrl: string;
  userAgent: string;
  timeoutMs: number;
}

export function createAvinor({ baseUrl, userAgent, timeoutMs }: AvinorOptions): AirportOperator {
  const airportCodes = new Set(AIRPORT_CODES.split(/\s+/));
  const fetchBody = createHttpClient({
    serviceName: "The airport operator",
    requestInit: { headers: { "User-Agent": userAgent } },
    requestsPerSecond: 12,
    timeoutMs,
  });
  const boards = new LRUCache<string, AirportMovement[]>({
    max: airportCodes.size,
    ttl: BOARD_TTL_MS,
    async fetchMethod(airportCode) {
      const query = new URLSearchParams({
        airport: airportCode,
        TimeFrom: String(COVERAGE.pastHours),
        TimeTo: String(COVERAGE.futureHours),
      });
      const url = `${baseUrl}/XmlFeed/v1.0?${query}`;
      return (await fetchBody(url, (bytes) => parseBoard(bytes, airportCode))) ?? [];
    },
  });

  return {
    attribution: {
      id: "avinor",
      text: "Flydata fra Avinor",
      url: "https://www.avinor.no",
      license: null,
    },
    airportCodes,
    hubCodes: ["OSL", "BGO", "TRD", "BOO", "TOS", "VDS"],
    domesticAirlines: new Map([
      ["DX", "DAT"],
      ["DY", "Norwegian"],
      ["SK", "SAS"],
      ["WF", "Widerøe"],
    ]),
    coverage: COVERAGE,
    fetchMovements: (airportCode) => boards.forceFetch(airportCode),
  };
}
