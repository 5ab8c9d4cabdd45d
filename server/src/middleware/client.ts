import { createHash } from "node:crypto";

import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";

import type { Client } from "../core/types.ts";
import { getInstallId } from "./install-id.ts";

/** Groups IPv6 addresses by subnet, as the rate limit does. */
function getAddressBucket(request: Request): number {
  const addressKey = ipKeyGenerator(request.ip ?? "");
  return createHash("sha256").update(addressKey).digest().readUInt16BE();
}

export function getClient(request: Request): Client {
  return { installId: getInstallId(request), addressBucket: getAddressBucket(request) };
}
