import apn from "@parse/node-apn";
import PQueue from "p-queue";
import type { Logger } from "pino";

import type { PushOutcome, PushSender } from "../dependencies.ts";

/** APNs allows about 1,000 streams on a connection, and node-apn's timeout includes queueing. */
const MAX_CONCURRENT_PUSH_COUNT = 200;

export interface ApnsOptions {
  provider: apn.ProviderOptions;
  bundleId: string;
  logger: Logger;
}

function getFailureOutcome({ status = 0 }: apn.ResponseFailure): PushOutcome {
  if (status === 410) return "token_expired";
  return status >= 500 ? "service_unavailable" : "failed";
}

export function createApnsSender(options: ApnsOptions): PushSender {
  // node-apn would retry a 429 at once. The update cycle retries with backoff instead.
  const provider = new apn.Provider({ ...options.provider, connectionRetryLimit: 0 });
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_PUSH_COUNT });

  return {
    async sendPush({ payload, priority, expiresAtSec }, token) {
      const notification = new apn.Notification({
        topic: `${options.bundleId}.push-type.liveactivity`,
        pushType: "liveactivity",
        priority,
        expiry: expiresAtSec,
        rawPayload: payload,
      });
      const failure = (await queue.add(() => provider.send(notification, token))).failed.at(0);
      if (!failure) return "sent";
      // `failure.device` is the token, so it is not logged.
      const reason = failure.response?.reason ?? failure.error?.message;
      options.logger.warn({ status: failure.status, reason }, "APNs did not accept a push");
      return getFailureOutcome(failure);
    },
    close: () => new Promise((resolve) => void provider.shutdown(resolve)),
  };
}
