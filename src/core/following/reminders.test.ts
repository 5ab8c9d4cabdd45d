import { expect, test } from "vitest";

import { liveActivitiesCondition } from "@dev/fakes/lock-screen";
import { ENDING_ACTIONS, LOOKUP_ID, setUpFollowing, toEpochMs } from "@test/following";

test("an upcoming flight has a reminder 30 minutes before departure", async () => {
  const { syncAt, listReminders, flightId } = await setUpFollowing();
  await syncAt(-600);
  expect(await listReminders()).toMatchObject([
    { kind: "start", flightId, dueAtMs: toEpochMs(-30) },
  ]);
});

test("the reminder waits 5 minutes for a start by push", async () => {
  const { syncAt, listReminders } = await setUpFollowing({ lookupId: LOOKUP_ID });
  await syncAt(-600);
  expect(await listReminders()).toMatchObject([{ dueAtMs: toEpochMs(-25) }]);
});

test("a short flight that has started needs no reminder", async () => {
  const { syncAt, listReminders } = await setUpFollowing({ durationMin: 90 });
  await syncAt(-30);
  expect(await listReminders()).toEqual([]);
});

test("an 18-hour flight has a reminder at each renewal", async () => {
  const { syncAt, listReminders } = await setUpFollowing({ durationMin: 18 * 60 });
  await syncAt(0);
  expect(await listReminders()).toMatchObject([
    { kind: "renewal", dueAtMs: toEpochMs(435) },
    { kind: "renewal", dueAtMs: toEpochMs(900) },
  ]);
});

test("a delivered reminder stays while the renewal is refused in the background", async () => {
  const { syncAt, listReminders } = await setUpFollowing();
  await syncAt(0);
  liveActivitiesCondition.set("failing");
  await syncAt(440);
  expect(await listReminders()).toMatchObject([{ dueAtMs: toEpochMs(435) }]);
});

test.each(ENDING_ACTIONS)("%s removes the reminder", async (_name, applyChange) => {
  const context = await setUpFollowing();
  await context.syncAt(-600);
  applyChange(context);
  await context.syncAt(-599);
  expect(await context.listReminders()).toEqual([]);
});
