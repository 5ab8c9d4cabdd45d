import type { RequestHandler } from "express";
import { type Options, rateLimit } from "express-rate-limit";

import { ApiError } from "../core/errors.ts";
import { MINUTE_MS } from "../core/time.ts";
import type { Settings } from "../dependencies.ts";
import { getInstallId } from "./install-id.ts";

function createRateLimit(options: Partial<Options>): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError("rate_limited", "Too many requests")),
    ...options,
  });
}

/** Also rejects requests without an install id. The address comes first, since ids are free. */
export function createRateLimits(settings: Settings): RequestHandler[] {
  return [
    createRateLimit({ limit: settings.requestsPerMinutePerAddress }),
    createRateLimit({ limit: settings.requestsPerMinutePerInstall, keyGenerator: getInstallId }),
  ];
}
