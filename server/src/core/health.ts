import { pingDatabase } from "../db/queries/health.ts";
import type { Dependencies } from "../dependencies.ts";
import type { HealthResponse } from "../schemas/common.ts";

export async function checkHealth({ database }: Dependencies): Promise<HealthResponse> {
  await pingDatabase(database);
  return { status: "ok" };
}
