import type { Database } from "@/db/database";
import type { Services } from "@/services/services";

import { listEnabledFollows } from "./follows";
import { saveOwnPosition } from "./own-position";
import { listReminders } from "./reminders";
import { syncServerFollows } from "./server-follows";
import { syncActivities } from "./sync-activities";

type SyncServices = Pick<
  Services,
  | "database"
  | "clock"
  | "secureStore"
  | "apiClient"
  | "lockScreen"
  | "notifications"
  | "pushChannel"
>;
type SyncTask = (services: SyncServices) => Promise<void>;

/** Runs `task` once at a time for each database. Calls made during a run share the next one. */
function serializeTask(task: SyncTask): SyncTask {
  const latestRuns = new WeakMap<Database, Promise<void>>();
  const queuedRuns = new WeakSet<Promise<void>>();
  return (services) => {
    const latestRun = latestRuns.get(services.database) ?? Promise.resolve();
    if (queuedRuns.has(latestRun)) return latestRun;
    const runTask = (): Promise<void> => {
      queuedRuns.delete(nextRun);
      return task(services);
    };
    const nextRun: Promise<void> = latestRun.then(runTask, runTask);
    queuedRuns.add(nextRun);
    latestRuns.set(services.database, nextRun);
    return nextRun;
  };
}

// Two queues, so that a request that waits for its timeout never delays the Lock Screen.
const syncServer = serializeTask(syncServerFollows);
const syncDevice = serializeTask(async (services) => {
  const { lockScreen, notifications } = services;
  saveOwnPosition(services);
  const activities = await syncActivities(services);
  await notifications.replaceReminders(
    listReminders(listEnabledFollows(services), activities, lockScreen.kind),
  );
});

/**
 * Brings the Lock Screen, the reminders and the server's follows in line with the database and the
 * clock. It is safe to call at any time, and does nothing when they agree. `onDeviceSynced` runs
 * before and after the server calls.
 */
export async function syncFollowing(
  services: SyncServices,
  onDeviceSynced?: () => void,
): Promise<void> {
  await syncDevice(services);
  onDeviceSynced?.();
  // Being offline is normal on a flight. The next call retries whatever is left.
  await syncServer(services).catch(() => {});
  await syncDevice(services);
  onDeviceSynced?.();
}
