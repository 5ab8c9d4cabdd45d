import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { saveFollowStatus, startFollowing } from "@/core/following/follows";
import { syncFollowing } from "@/core/following/sync-following";
import { SECOND_MS } from "@/core/time/durations";
import { FOLLOWING_QUERY_KEY } from "@/hooks/use-following";
import { useLocalQuery } from "@/hooks/use-local-query";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";

const SYNC_INTERVAL_MS = 30 * SECOND_MS;

/** Syncs following on launch, on resume, on a timer, on a status and after every local write. */
export function FollowingController(): null {
  const services = useServices();
  const queryClient = useQueryClient();
  const now = useNow(SYNC_INTERVAL_MS);
  // Every write refreshes the local queries, and gives this one a new value.
  const writeRevision = useLocalQuery(["write-revision"], () => Symbol());

  const runSync = useEffectEvent(() => {
    const refreshQueries = (): void =>
      void queryClient.invalidateQueries({ queryKey: [FOLLOWING_QUERY_KEY] });
    // Nobody is waiting for this run, and the next one retries.
    syncFollowing(services, refreshQueries).catch(console.warn);
  });

  // oxlint-disable-next-line react/exhaustive-effect-dependencies -- the sync reads both sources itself
  useEffect(() => runSync(), [now, writeRevision]);

  useEffect(() => {
    const { database, lockScreen, notifications, pushChannel } = services;
    const unsubscribes = [
      lockScreen.onTokenChange(() => runSync()),
      pushChannel.onTokenChange(() => runSync()),
      pushChannel.onStatus((event) => {
        saveFollowStatus(database, event);
        runSync();
      }),
      notifications.onTap(({ flightId, isReminder }) => {
        if (isReminder) startFollowing(database, flightId);
        runSync();
        router.navigate(`/flights/${flightId}`);
      }),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  return null;
}
