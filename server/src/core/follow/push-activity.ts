import { clearToken, deleteFollow, updateFollow } from "../../db/queries/follows.ts";
import type { Follow } from "../../db/schema.ts";
import type { Dependencies, PushOutcome } from "../../dependencies.ts";
import type { FlightActivityProps } from "../../schemas/follow.ts";
import { HOUR_MS, MINUTE_MS } from "../time.ts";
import {
  type ActivityPush,
  createEndPush,
  createStartPush,
  createUpdatePush,
} from "./activity-push.ts";
import { FOLLOW_MARGIN_MS } from "./flight-status.ts";

/** iOS ends an activity after 8 hours. */
const RENEWAL_INTERVAL_MS = 7.75 * HOUR_MS;
/** A third of the time until an activity turns stale, so two pushes can be lost. */
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
/** Also Apple's advice for the wait after a 5xx response. */
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
const MAX_END_ATTEMPT_COUNT = 5;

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
  } else if (outcome !== "sent") {
    const backoffMs =
      outcome === "service_unavailable" ? MAX_BACKOFF_MS : 2 * MINUTE_MS * 2 ** follow.failureCount;
    await updateFollow(database, follow, {
      failureCount: follow.failureCount + 1,
      retryAt: new Date(getNow() + Math.min(backoffMs, MAX_BACKOFF_MS)),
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
      await dependencies.pushSender?.sendPush(createEndPush(props, nowMs), updateToken);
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

/** Ends the activity, then deletes the follow with its tokens. A failed push is retried first. */
export async function endActivity(
  dependencies: Dependencies,
  follow: Follow,
  { props, nowMs }: ActivityContext,
): Promise<void> {
  if (dependencies.pushSender && follow.updateToken) {
    if (isBackingOff(follow, nowMs)) return;
    const endPush = createEndPush(props, nowMs);
    const outcome = await deliverPush(dependencies, follow, endPush, follow.updateToken);
    const isRetryable = outcome === "failed" || outcome === "service_unavailable";
    if (isRetryable && follow.failureCount + 1 < MAX_END_ATTEMPT_COUNT) return;
  }
  await deleteFollow(dependencies.database, follow, follow.lookupId);
}
