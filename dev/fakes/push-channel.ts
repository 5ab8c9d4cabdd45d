import { getPhaseByTime } from "@/core/following/flight-position";
import type { FollowView } from "@/core/following/follow-view";
import { findFollowView, listEnabledFollows } from "@/core/following/follows";
import { interpolateGreatCircle } from "@/core/geo/great-circle";
import { MINUTE_MS, SECOND_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import type { FollowStatus, PushChannel, StatusEvent } from "@/services/push-channel";
import type { BaseServices } from "@/services/services";

import { defineAction, defineCondition } from "./controls";
import { networkCondition } from "./network";

export const FAKE_START_TOKEN = "ab".repeat(32);
const STATUS_INTERVAL_MS = 20 * SECOND_MS;

export const pushCondition = defineCondition("push", "Push channel", [
  "scripted",
  "silent",
  "failing",
]);

const statusListeners = new Set<(event: StatusEvent) => void>();

/** Reports the flight as observed now, wherever its times put it on the great circle. */
function buildLiveStatus({ flight, times, progress }: FollowView, nowMs: number): FollowStatus {
  return {
    ...interpolateGreatCircle(flight.departureAirport, flight.arrivalAirport, progress),
    phase: getPhaseByTime(times, nowMs),
    source: "live",
    at: toIsoInstant(nowMs),
    departureAt: toIsoInstant(times.departureAtMs),
    arrivalAt: toIsoInstant(times.arrivalAtMs),
    remainingMin: Math.max(0, Math.ceil((times.arrivalAtMs - nowMs) / MINUTE_MS)),
  };
}

export function createFakePushChannel(services: BaseServices): PushChannel {
  function listScriptedStatuses(): StatusEvent[] {
    if (pushCondition.get() !== "scripted" || networkCondition.get() === "offline") return [];
    return listEnabledFollows(services)
      .filter((view) => view.isShown && view.follow.serverFollow?.refusal === null)
      .map((view) => ({
        flightId: view.flight.id,
        status: buildLiveStatus(view, services.clock.now()),
      }));
  }

  return {
    async register() {
      if (pushCondition.get() === "failing") throw new Error("Push registration failed");
      return FAKE_START_TOKEN;
    },
    onTokenChange: () => () => {},
    onStatus(listener) {
      const interval = setInterval(() => listScriptedStatuses().map(listener), STATUS_INTERVAL_MS);
      statusListeners.add(listener);
      return () => {
        clearInterval(interval);
        statusListeners.delete(listener);
      };
    },
  };
}

defineAction({
  key: "emitStatus",
  run(services, { flightId, ...changes }: Partial<FollowStatus> & { flightId: string }) {
    const view = findFollowView(services, flightId);
    if (!view) throw new Error(`No flight in progress has id=${flightId}`);
    const status = { ...buildLiveStatus(view, services.clock.now()), ...changes };
    for (const listener of statusListeners) listener({ flightId, status });
  },
});
