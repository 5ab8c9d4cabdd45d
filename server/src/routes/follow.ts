import express, { type Request, Router } from "express";

import { endFollow, getFollow, saveFollow } from "../core/follow/follows.ts";
import type { LegFinder } from "../core/lookup/leg-finder.ts";
import type { FollowKey } from "../core/types.ts";
import type { Dependencies } from "../dependencies.ts";
import { getClient } from "../middleware/client.ts";
import { getInstallId } from "../middleware/install-id.ts";
import { followParamsSchema, followRequestSchema } from "../schemas/follow.ts";
import { applyDeadline } from "./deadline.ts";

function getFollowKey(request: Request): FollowKey {
  return { installId: getInstallId(request), ...followParamsSchema.parse(request.params) };
}

export function createFollowRouter(dependencies: Dependencies, legFinder: LegFinder): Router {
  return Router()
    .post("/follow", express.json({ limit: "2kb" }), async (request, response) => {
      const follow = { ...followRequestSchema.parse(request.body), ...getClient(request) };
      response.json(await applyDeadline(saveFollow(dependencies, legFinder, follow)));
    })
    .get("/follow/:flightId", async (request, response) => {
      response.json(await getFollow(dependencies, getFollowKey(request)));
    })
    .delete("/follow/:flightId", async (request, response) => {
      await endFollow(dependencies, getFollowKey(request));
      response.status(204).end();
    });
}
