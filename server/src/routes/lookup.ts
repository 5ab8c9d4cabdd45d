import { Router } from "express";

import { type LegFinder, toPublicLeg } from "../core/lookup/leg-finder.ts";
import { getClient } from "../middleware/client.ts";
import { lookupQuerySchema, type LookupResponse } from "../schemas/lookup.ts";
import { applyDeadline } from "./deadline.ts";

export function createLookupRouter(legFinder: LegFinder): Router {
  return Router().get("/lookup", async (request, response) => {
    const { flight: flightNumber, date } = lookupQuerySchema.parse(request.query);
    const lookup = legFinder.findLegs({ flightNumber, date }, [getClient(request)]);
    const { legs, attributions } = await applyDeadline(lookup);
    response.json({ legs: legs.map(toPublicLeg), attributions } satisfies LookupResponse);
  });
}
