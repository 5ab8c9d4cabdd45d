import { Router } from "express";

import type { PathFinder } from "../core/path/path-finder.ts";
import { getClient } from "../middleware/client.ts";
import { pathParamsSchema } from "../schemas/path.ts";
import { applyDeadline } from "./deadline.ts";

export function createPathRouter(pathFinder: PathFinder): Router {
  return Router().get("/path/:lookupId", async (request, response) => {
    const { lookupId } = pathParamsSchema.parse(request.params);
    response.json(await applyDeadline(pathFinder.getPath(lookupId, getClient(request))));
  });
}
