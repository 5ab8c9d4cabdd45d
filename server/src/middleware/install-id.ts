import type { Request } from "express";

import { installIdSchema } from "../schemas/common.ts";

/** Throws a ZodError when the header is missing or malformed. */
export function getInstallId(request: Request): string {
  return installIdSchema.parse(request.get("X-Install-Id")).toLowerCase();
}
