import { useQuery } from "@tanstack/react-query";

import type { FlightPhase } from "@/core/flights/flight";
import type { FollowView } from "@/core/following/follow-view";
import {
  findFollowViewAmongLegs,
  getReportedPhases,
  listEnabledFollows,
} from "@/core/following/follows";

import { useLocalQuery } from "./use-local-query";
import { useServices } from "./use-services";

/** The queries under this key depend on the clock or the system, so every sync refreshes them. */
export const FOLLOWING_QUERY_KEY = "following";

/** Null for a flight without times, and from 30 minutes after arrival. */
export function useFollowView(flightId: string | null): FollowView | null {
  return useLocalQuery([FOLLOWING_QUERY_KEY, "view", flightId], (services) =>
    flightId === null ? null : findFollowViewAmongLegs(services, flightId),
  );
}

/** Keeps a late flight under "In the air" after its scheduled arrival, and moves an early one out. */
export function useReportedPhases(): Record<string, FlightPhase> {
  return useLocalQuery([FOLLOWING_QUERY_KEY, "phases"], getReportedPhases);
}

/** Whether the system settings have kept a current flight off the Lock Screen. */
export function useIsLockScreenDenied(): boolean {
  return useLocalQuery([FOLLOWING_QUERY_KEY, "denied"], (services) =>
    listEnabledFollows(services).some(
      (view) => view.isShown && view.follow.startError === "denied",
    ),
  );
}

export function useAreNotificationsDenied(): boolean {
  const { notifications } = useServices();
  const { data: hasPermission } = useQuery({
    queryKey: [FOLLOWING_QUERY_KEY, "notification-permission"],
    queryFn: () => notifications.hasPermission(),
    gcTime: 0,
  });
  return hasPermission === false;
}
