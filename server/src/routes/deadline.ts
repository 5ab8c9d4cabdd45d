import pTimeout from "p-timeout";

import { ApiError } from "../core/errors.ts";

/** The app gives up after 10 s. */
const RESPONSE_DEADLINE_MS = 9000;

/** The operation continues after the deadline, so that a retry finds its result in the cache. */
export function applyDeadline<Result>(operation: Promise<Result>): Promise<Result> {
  return pTimeout(operation, {
    milliseconds: RESPONSE_DEADLINE_MS,
    fallback: () => {
      throw new ApiError("upstream_timeout", `No result within ${RESPONSE_DEADLINE_MS} ms`);
    },
  });
}
