import { sql } from "drizzle-orm";
import { defineTask } from "expo-task-manager";

import { syncFollowing } from "@/core/following/sync-following";
import { createRecordingFixture, getTime } from "@test/recording";

import { LOCATION_TASK_NAME } from "./location-provider";
import { defineLocationTask } from "./location-task";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("@/core/following/sync-following", () => ({ syncFollowing: jest.fn(async () => {}) }));
jest.useFakeTimers();

function createLocation(second: number, coords: object = {}) {
  const position = { latitude: 50, longitude: 8, accuracy: 9, speed: 1 };
  return {
    timestamp: getTime(second),
    coords: { ...position, altitude: 120, altitudeAccuracy: 4, ...coords },
  };
}

/** Defines the task as a background launch does, with no React tree, during a recording. */
async function launchInBackground() {
  const fixture = await createRecordingFixture();
  await fixture.start();
  defineLocationTask(fixture.services);
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0];
  const runTask = (data: unknown, error: unknown = null) => executor({ data, error } as never);
  return { ...fixture, taskName, runTask };
}

test("is defined under the name that updates are started with", async () => {
  expect((await launchInBackground()).taskName).toBe(LOCATION_TASK_NAME);
});

test("stores every location of a batch at a whole millisecond", async () => {
  const task = await launchInBackground();
  await task.runTask({ locations: [createLocation(5.0004), createLocation(0)] });
  expect(task.listStoredSeconds()).toEqual([0, 5]);
});

test("discards the altitude and speed that iOS marks as invalid", async () => {
  const task = await launchInBackground();
  await task.runTask({ locations: [createLocation(0, { altitudeAccuracy: -1, speed: -1 })] });
  expect(task.listRecordings()[0].lastFix).toMatchObject({ altM: null, speedMps: null });
});

test("keeps recording after an error without data", async () => {
  const task = await launchInBackground();
  await task.runTask(null, { code: 0, message: "kCLErrorLocationUnknown" });
  expect(task.services.locationProvider.isRunning()).toBe(true);
});

test("prepares the database itself", async () => {
  const task = await launchInBackground();
  task.database.run(sql`PRAGMA foreign_keys = OFF`);
  await task.runTask({ locations: [] });
  expect(task.database.values(sql`PRAGMA foreign_keys`)).toEqual([[1]]);
});

test("updates the Lock Screen at most once a minute", async () => {
  const task = await launchInBackground();
  for (const second of [0, 15, 30, 45, 60]) {
    task.setSecond(second);
    await task.runTask({ locations: [createLocation(second)] });
  }
  expect(syncFollowing).toHaveBeenCalledTimes(2);
});

test("is not affected by a failure to update the Lock Screen", async () => {
  const task = await launchInBackground();
  jest.mocked(syncFollowing).mockRejectedValueOnce(new Error("ActivityKit failed"));
  await task.runTask({ locations: [createLocation(0)] });
  expect(task.listStoredSeconds()).toEqual([0]);
});
