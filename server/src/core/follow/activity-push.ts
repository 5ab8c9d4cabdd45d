import type { FlightActivityProps } from "../../schemas/follow.ts";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time.ts";
import { FOLLOW_MARGIN_MS, LIVE_MAX_AGE_MS } from "./flight-status.ts";

/** The name that the app passes to expo-widgets' `createLiveActivity`. */
const ACTIVITY_NAME = "FlightActivity";
/** APNs keeps the latest push for a phone in Airplane Mode, which needs it on landing. */
const OFFLINE_RETENTION_MS = 24 * HOUR_MS;

/** Dates are Unix seconds. `content-state` and `attributes` are expo-widgets' Swift types. */
export interface ActivityPayload {
  aps: {
    event: "start" | "update" | "end";
    timestamp: number;
    "content-state": { name: string; props: string };
    "stale-date"?: number;
    "dismissal-date"?: number;
    "attributes-type"?: "LiveActivityAttributes";
    attributes?: { url: string };
    alert?: { title: string; body: string };
    "input-push-token"?: 1;
  };
}

export interface ActivityPush {
  payload: ActivityPayload;
  /** 10 is immediate and spends the app's update budget. 5 is free and may be delayed. */
  priority: 5 | 10;
  expiresAtSec: number;
}

function toUnixSeconds(epochMs: number): number {
  return Math.floor(epochMs / SECOND_MS);
}

function createAps(
  event: ActivityPayload["aps"]["event"],
  props: FlightActivityProps,
  nowMs: number,
): ActivityPayload["aps"] {
  return {
    event,
    timestamp: toUnixSeconds(nowMs),
    "content-state": { name: ACTIVITY_NAME, props: JSON.stringify(props) },
  };
}

export function createStartPush(
  props: FlightActivityProps,
  flightId: string,
  nowMs: number,
): ActivityPush {
  // An activity that starts after its stale date shows nothing, so the push expires then.
  const staleAtSec = toUnixSeconds(
    Math.max(props.positionAtMs + LIVE_MAX_AGE_MS, nowMs + MINUTE_MS),
  );
  const aps: ActivityPayload["aps"] = {
    ...createAps("start", props, nowMs),
    "stale-date": staleAtSec,
    "attributes-type": "LiveActivityAttributes",
    attributes: { url: `overwing://flights/${flightId}` },
    alert: {
      title: `${props.flightNumber} to ${props.arrivalCode}`,
      body:
        props.phase === "scheduled"
          ? `Departs at ${props.departureTime}`
          : `Arrives at ${props.arrivalTime}`,
    },
    "input-push-token": 1,
  };
  return { payload: { aps }, priority: 10, expiresAtSec: staleAtSec };
}

export function createUpdatePush(
  props: FlightActivityProps,
  priority: ActivityPush["priority"],
  nowMs: number,
): ActivityPush {
  const staleAtSec = toUnixSeconds(props.positionAtMs + LIVE_MAX_AGE_MS);
  return {
    payload: { aps: { ...createAps("update", props, nowMs), "stale-date": staleAtSec } },
    priority,
    expiresAtSec: toUnixSeconds(nowMs + OFFLINE_RETENTION_MS),
  };
}

/** Removes the activity at once, except that a cancellation stays long enough to be read. */
export function createEndPush(props: FlightActivityProps, nowMs: number): ActivityPush {
  const dismissAtSec = toUnixSeconds(nowMs + (props.phase === "cancelled" ? FOLLOW_MARGIN_MS : 0));
  return {
    payload: { aps: { ...createAps("end", props, nowMs), "dismissal-date": dismissAtSec } },
    priority: 10,
    expiresAtSec: toUnixSeconds(nowMs + OFFLINE_RETENTION_MS),
  };
}
