import pMap from "p-map";

import {
  claimDueEnds,
  deletePendingEnd,
  insertPendingEnd,
  updatePendingEnd,
} from "../../db/queries/pending-ends.ts";
import type { PendingEnd } from "../../db/schema.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { FlightActivityProps } from "../../schemas/follow.ts";
import { createEndPush } from "./activity-push.ts";
import { getBackoffMs, isRetryable } from "./push-backoff.ts";

const MAX_ATTEMPT_COUNT = 5;
const END_CONCURRENCY = 100;

/** Stores the end apart from its follow, which may get a new token or be deleted before a retry. */
export function queueEnd(
  { database }: Dependencies,
  token: string,
  props: FlightActivityProps,
  dueAt: Date,
): Promise<void> {
  return insertPendingEnd(database, { token, props, dueAt });
}

async function deliverEnd(
  { database, pushSender, getNow }: Dependencies,
  { token, props, failureCount }: PendingEnd,
): Promise<void> {
  const outcome = await pushSender?.sendPush(createEndPush(props, getNow()), token);
  if (outcome && isRetryable(outcome) && failureCount + 1 < MAX_ATTEMPT_COUNT) {
    const dueAt = new Date(getNow() + getBackoffMs(outcome, failureCount));
    await updatePendingEnd(database, token, { failureCount: failureCount + 1, dueAt });
  } else {
    await deletePendingEnd(database, token);
  }
}

/** Sends each end that is due. After a crash, another instance sends it from `leaseEnd`. */
export async function deliverDueEnds(dependencies: Dependencies, leaseEnd: Date): Promise<void> {
  const { database, getNow } = dependencies;
  await pMap(
    await claimDueEnds(database, new Date(getNow()), leaseEnd),
    (pendingEnd) => deliverEnd(dependencies, pendingEnd),
    { concurrency: END_CONCURRENCY },
  );
}
