import { Router } from "express";

import { checkHealth } from "../core/health.ts";
import type { Dependencies } from "../dependencies.ts";

export function createHealthRouter(dependencies: Dependencies): Router {
  return Router().get("/health", async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });
}
