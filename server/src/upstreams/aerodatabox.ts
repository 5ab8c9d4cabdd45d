import type { FlightProvider } from "../dependencies.ts";
import { parseLegs } from "./aerodatabox-response.ts";
import { createHttpClient } from "./http-client.ts";

export interface AeroDataBoxChannel {
  baseUrl: string;
  keyHeaderName: string;
  headers?: Record<string, string>;
}

export const AERODATABOX_CHANNELS = {
  direct: { baseUrl: "https://api.aerodatabox.com", keyHeaderName: "X-Api-Key" },
  rapidapi: {
    baseUrl: "https://aerodatabox.p.rapidapi.com",
    keyHeaderName: "X-RapidAPI-Key",
    headers: { "X-RapidAPI-Host": "aerodatabox.p.rapidapi.com" },
  },
  apimarket: {
    baseUrl: "https://prod.api.market/api/v1/aedbx/aerodatabox",
    keyHeaderName: "x-api-market-key",
  },
} satisfies Record<string, AeroDataBoxChannel>;

export interface AeroDataBoxOptions {
  channel: AeroDataBoxChannel;
  apiKey: string;
  userAgent: string;
  requestsPerSecond: number;
  timeoutMs: number;
}

export function createAeroDataBox(options: AeroDataBoxOptions): FlightProvider {
  const { channel, apiKey, userAgent, requestsPerSecond, timeoutMs } = options;
  const fetchBody = createHttpClient({
    serviceName: "The flight data provider",
    requestInit: {
      headers: { ...channel.headers, [channel.keyHeaderName]: apiKey, "User-Agent": userAgent },
      // fetch would send the key header to the redirect's target.
      redirect: "error",
    },
    requestsPerSecond,
    timeoutMs,
    noDataStatus: 204,
  });

  return {
    attribution: {
      id: "aerodatabox",
      text: "Flight data by AeroDataBox",
      url: "https://aerodatabox.com",
      license: null,
    },
    async fetchLegs({ flightNumber, date }) {
      const url = `${channel.baseUrl}/flights/number/${flightNumber}/${date}?dateLocalRole=Departure`;
      return (await fetchBody(url, (bytes) => parseLegs(bytes, flightNumber))) ?? [];
    },
  };
}
