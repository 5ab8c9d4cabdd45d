import PgBoss from "pg-boss";

import { createFollowUpdater } from "../core/follow/update-cycle.ts";
import { purgeExpiredData } from "../core/purge.ts";
import { CONNECTION_TIMEOUTS, runExclusively } from "../db/client.ts";
import type { Dependencies } from "../dependencies.ts";

export interface RunningJobs {
  /** Waits for a job that is running. */
  stop(): Promise<void>;
}

/** pg-boss keeps the schedules in PostgreSQL and gives each run to one instance. */
export async function startJobs(
  dependencies: Dependencies,
  databaseUrl: string,
): Promise<RunningJobs> {
  const { database, logger } = dependencies;
  const boss = new PgBoss({
    connectionString: databaseUrl,
    ...CONNECTION_TIMEOUTS,
    max: 2,
    cronMonitorIntervalSeconds: 10,
    deleteAfterDays: 1,
  });
  boss.on("error", (error) => logger.warn({ err: error }, "Job queue failed"));

  async function scheduleJob(name: string, cron: string, run: () => Promise<void>): Promise<void> {
    // "short" keeps at most one run waiting, so runs do not pile up behind a slow one.
    await boss.createQueue(name, { name, policy: "short" });
    await boss.schedule(name, cron);
    // The next run is the retry. A rethrown error would be stored with its query parameters.
    await boss.work(name, () =>
      run().catch((error) => logger.error({ err: error, job: name }, "Job failed")),
    );
  }

  // Instances that create the same queue at the same time deadlock in pg-boss.
  await runExclusively(database, "job-queues", async () => {
    await boss.start();
    await scheduleJob("update-follows", "* * * * *", createFollowUpdater(dependencies));
    await scheduleJob("purge-expired-data", "0 * * * *", () => purgeExpiredData(dependencies));
  });
  return { stop: () => boss.stop() };
}
