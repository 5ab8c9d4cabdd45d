import { clearToken, deleteFollow, updateFollow } from "../../db/queries/follows.ts";
import type { Follow } from "../../db/schema.ts";
import type { Dependencies, PushOutcome } from "../../dependencies.ts";
import type { FlightActivityProps } from "../../schemas/follow.ts";
import { HOUR_MS, MINUTE_MS } from "../time.ts";
import { type ActivityPush, createStartPush, createUpdatePush } from "./activity-push.ts";
import { FOLLOW_MARGIN_MS } from "./flight-status.ts";
import { queueEnd } from "./pending-ends.ts";
import { getBackoffMs, isRetryable } from "./push-backoff.ts";

/** iOS ends an activity after 8 hours. */
const RENEWAL_INTERVAL_MS = 7.75 * HOUR_MS;
/** A third of the time until an activity turns stale, so two pushes can be lost. */
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

export interface ActivityContext {
  props: FlightActivityProps;
  followStartMs: number;
  nowMs: number;
}

function isStartDue(follow: Follow, { props, followStartMs, nowMs }: ActivityContext): boolean {
  if (props.phase === "landed" || nowMs < followStartMs) return false;
  if (!follow.activityStartedAt) return nowMs <= props.departureAtMs + FOLLOW_MARGIN_MS;
  // The app may have started the activity offline, long before it reported it. Counting from the
  // earliest possible start renews every activity in time.
  const renewalCount = Math.floor((nowMs - followStartMs) / RENEWAL_INTERVAL_MS);
  const renewalMs = followStartMs + renewalCount * RENEWAL_INTERVAL_MS;
  return renewalCount > 0 && follow.activityStartedAt.getTime() < renewalMs;
}

/** Returns null when no update is due. */
function getUpdatePriority(
  { pushedProps, pushedAt }: Follow,
  { props, nowMs }: ActivityContext,
): ActivityPush["priority"] | null {
  if (!pushedProps || !pushedAt) return 5;
  const hasScheduleChange = (["phase", "arrivalCode", "departureAtMs"] as const).some(
    (name) => props[name] !== pushedProps[name],
  );
  if (hasScheduleChange) return 10;
  const hasChange =
    props.source !== pushedProps.source || props.arrivalAtMs !== pushedProps.arrivalAtMs;
  return hasChange || nowMs - pushedAt.getTime() >= UPDATE_INTERVAL_MS ? 5 : null;
}

function isBackingOff(follow: Follow, nowMs: number): boolean {
  return follow.retryAt !== null && nowMs < follow.retryAt.getTime();
}

/** Drops an expired token, and schedules a retry after any other failure. */
async function deliverPush(
  { pushSender, database, getNow }: Dependencies,
  follow: Follow,
  push: ActivityPush,
  token: string,
): Promise<PushOutcome> {
  if (!pushSender) return "failed";
  const outcome = await pushSender.sendPush(push, token);
  if (outcome === "token_expired") {
    await clearToken(database, follow, token);
  } else if (isRetryable(outcome)) {
    await updateFollow(database, follow, {
      failureCount: follow.failureCount + 1,
      retryAt: new Date(getNow() + getBackoffMs(outcome, follow.failureCount)),
    });
  }
  return outcome;
}

/** Starts, renews or updates the follow's activity, whichever is due. */
export async function pushActivity(
  dependencies: Dependencies,
  follow: Follow,
  context: ActivityContext,
): Promise<void> {
  const { database } = dependencies;
  const { startToken, updateToken } = follow;
  const { props, nowMs } = context;
  if (isBackingOff(follow, nowMs)) return;
  const now = new Date(nowMs);
  const pushedState = { pushedProps: props, pushedAt: now, failureCount: 0, retryAt: null };

  if (startToken && isStartDue(follow, context)) {
    const startPush = createStartPush(props, follow.flightId, nowMs);
    if ((await deliverPush(dependencies, follow, startPush, startToken)) !== "sent") return;
    await updateFollow(database, follow, { ...pushedState, activityStartedAt: now });
    if (updateToken) {
      await queueEnd(dependencies, updateToken, props, now);
      await clearToken(database, follow, updateToken);
    }
    return;
  }

  const priority = getUpdatePriority(follow, context);
  if (!updateToken || !priority) return;
  const updatePush = createUpdatePush(props, priority, nowMs);
  if ((await deliverPush(dependencies, follow, updatePush, updateToken)) === "sent") {
    await updateFollow(database, follow, pushedState);
  }
}

/** Queues the end of the activity, for after any backoff, and deletes the follow. */
export async function endActivity(
  dependencies: Dependencies,
  follow: Follow,
  { props, nowMs }: ActivityContext,
): Promise<void> {
  if (follow.updateToken) {
    await queueEnd(dependencies, follow.updateToken, props, follow.retryAt ?? new Date(nowMs));
  }
  await deleteFollow(dependencies.database, follow, follow.lookupId);
}
