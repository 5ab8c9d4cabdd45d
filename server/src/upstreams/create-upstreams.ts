import type { Logger } from "pino";

import type { ProductionConfig } from "../config.ts";
import type { PushSender, Upstreams } from "../dependencies.ts";
import { ADSB_LOL_URLS, createAdsbLol } from "./adsb-lol.ts";
import { AERODATABOX_CHANNELS, createAeroDataBox } from "./aerodatabox.ts";
import { createApnsSender } from "./apns.ts";
import { AVINOR_BASE_URL, createAvinor } from "./avinor.ts";

function createPushSender(config: ProductionConfig, logger: Logger): PushSender | null {
  const {
    APNS_KEY: key,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: bundleId,
  } = config;
  if (!key || !keyId || !teamId || !bundleId) {
    logger.warn("APNS_KEY is not set, so no Live Activity is started or updated by push");
    return null;
  }
  const production = config.APNS_ENVIRONMENT === "production";
  try {
    return createApnsSender({
      provider: { token: { key, keyId, teamId }, production },
      bundleId,
      logger,
    });
  } catch (cause) {
    throw new Error("Invalid configuration: APNS_KEY is not an ES256 private key", { cause });
  }
}

/** A lookup makes one provider call and up to two rounds of board calls: 9 s at most. */
export function createUpstreams(config: ProductionConfig, logger: Logger): Upstreams {
  const userAgent = config.CONTACT_URL ? `Overwing (+${config.CONTACT_URL})` : "Overwing";
  return {
    flightProvider: createAeroDataBox({
      channel: AERODATABOX_CHANNELS[config.AERODATABOX_CHANNEL],
      apiKey: config.AERODATABOX_API_KEY,
      userAgent,
      requestsPerSecond: config.AERODATABOX_REQUESTS_PER_SECOND,
      timeoutMs: 5000,
    }),
    airportOperator: createAvinor({ baseUrl: AVINOR_BASE_URL, userAgent, timeoutMs: 2000 }),
    adsbNetwork: createAdsbLol({ ...ADSB_LOL_URLS, userAgent, timeoutMs: 6000, getNow: Date.now }),
    pushSender: createPushSender(config, logger),
  };
}
