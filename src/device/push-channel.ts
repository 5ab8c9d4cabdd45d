import { addPushToStartTokenListener } from "expo-widgets";
import { AppState } from "react-native";

import { fetchFollowStatuses } from "@/core/following/server-follows";
import { MINUTE_MS } from "@/core/time/durations";
import type { PushChannel } from "@/services/push-channel";
import type { Services } from "@/services/services";

/** The server refreshes positions once a minute. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** iOS delivers pushes to the activity and not to the app, and Android has none, so it polls. */
export function createPushChannel(
  services: Pick<Services, "database" | "clock" | "apiClient">,
): PushChannel {
  let startToken: string | null = null;
  const tokenListeners = new Set<() => void>();
  // Never called on Android or before iOS 17.2.
  addPushToStartTokenListener(({ activityPushToStartToken }) => {
    startToken = activityPushToStartToken;
    tokenListeners.forEach((listener) => listener());
  });

  return {
    register: async () => startToken,
    onTokenChange(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    onStatus(listener) {
      async function pollStatuses(): Promise<void> {
        if (AppState.currentState !== "active") return;
        // An unreachable server is a silent one: the last position ages into an estimate.
        const events = await fetchFollowStatuses(services).catch(() => []);
        for (const event of events) listener(event);
      }
      void pollStatuses();
      const interval = setInterval(pollStatuses, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener("change", pollStatuses);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
  };
}
