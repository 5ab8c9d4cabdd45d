import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";

import { syncFollowing } from "@/core/following/sync-following";
import { recordFixes } from "@/core/recording/phone-recording";
import { MINUTE_MS } from "@/core/time/durations";
import { migrateDatabase } from "@/db/migrate";
import type { LocationFix } from "@/services/location-provider";
import type { Services } from "@/services/services";

import { LOCATION_TASK_NAME } from "./location-provider";

const FOLLOWING_SYNC_INTERVAL_MS = MINUTE_MS;

function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed } = coords;
  return {
    // iOS reports fractions of a millisecond.
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    altM: (altitudeAccuracy ?? 0) > 0 ? altitude : null,
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
}

/** Must run at the entry's module scope: an event for an undefined task unregisters the task. */
export function defineLocationTask(services: Services): void {
  let isMigrated = false;
  let followingSyncTime = -Infinity;

  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // A background launch, which may be the first after an update, mounts no React tree.
    if (!isMigrated) await migrateDatabase(services.database);
    isMigrated = true;

    // iOS reports a lost signal as an error without data, and then carries on.
    const fixes = (data?.locations ?? []).map(toLocationFix);
    const isRunning = await recordFixes(services, fixes);

    const now = services.clock.now();
    if (isRunning && Math.abs(now - followingSyncTime) < FOLLOWING_SYNC_INTERVAL_MS) return;
    followingSyncTime = now;
    // The points are already stored, and the next sync retries whatever failed.
    await syncFollowing(services).catch(() => {});
  });
}
