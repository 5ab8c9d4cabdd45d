import type { Logger } from "pino";

import type { AirportOperator, PushSender, Settings, Upstreams } from "../../src/dependencies.ts";
import { createFakeAdsbNetwork } from "./adsb-network.ts";
import { createFakeFlightProvider } from "./flight-provider.ts";

/** Limits that neither end-to-end tests nor benchmarks reach. */
export const UNLIMITED_SETTINGS: Settings = {
  dailyProviderCallLimit: 1e9,
  dailyProviderCallLimitPerInstall: 1e9,
  dailyProviderCallLimitPerAddress: 1e9,
  requestsPerMinutePerInstall: 1e9,
  requestsPerMinutePerAddress: 1e9,
  trustedProxyCount: 0,
};

const OPERATOR_WITHOUT_AIRPORTS: AirportOperator = {
  attribution: {
    id: "sample-boards",
    text: "Sample airport data",
    url: "https://example.com/airports",
    license: null,
  },
  airportCodes: new Set(),
  hubCodes: [],
  domesticAirlines: new Map(),
  coverage: { pastHours: 0, futureHours: 0 },
  fetchMovements: async () => [],
};

function createLoggingPushSender(logger: Logger): PushSender {
  return {
    async sendPush({ payload }) {
      logger.info(payload, "Live Activity push (not sent)");
      return "sent";
    },
    close: async () => {},
  };
}

export function createFakeUpstreams(logger: Logger, getNow: () => number): Upstreams {
  return {
    flightProvider: createFakeFlightProvider(getNow),
    airportOperator: OPERATOR_WITHOUT_AIRPORTS,
    adsbNetwork: createFakeAdsbNetwork(getNow),
    pushSender: createLoggingPushSender(logger),
  };
}
