import express, { type Express } from "express";
import helmet from "helmet";

import { createLegFinder } from "./core/lookup/leg-finder.ts";
import { createPathFinder } from "./core/path/path-finder.ts";
import type { Dependencies } from "./dependencies.ts";
import { rejectUnknownRoute, sendError } from "./middleware/errors.ts";
import { createRateLimits } from "./middleware/rate-limits.ts";
import { createRequestLog } from "./middleware/request-log.ts";
import { createFollowRouter } from "./routes/follow.ts";
import { createHealthRouter } from "./routes/health.ts";
import { createLookupRouter } from "./routes/lookup.ts";
import { createPathRouter } from "./routes/path.ts";

export function createApp(dependencies: Dependencies): Express {
  const { logger, settings } = dependencies;
  const legFinder = createLegFinder(dependencies, settings.dailyProviderCallLimit);

  return express()
    .set("trust proxy", settings.trustedProxyCount)
    .disable("etag")
    .use(createRequestLog(logger), helmet())
    .use((_request, response, next) => {
      // Responses depend on X-Install-Id, and a phone's HTTP cache would outlive Delete all data.
      response.set("Cache-Control", "no-store");
      next();
    })
    .use(createHealthRouter(dependencies))
    .use(createRateLimits(settings))
    .use(createLookupRouter(legFinder))
    .use(createPathRouter(createPathFinder(dependencies, legFinder)))
    .use(createFollowRouter(dependencies, legFinder))
    .use(rejectUnknownRoute, sendError);
}
