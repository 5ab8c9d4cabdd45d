import { describe, expect, test, vi } from "vitest";

import { updateFlight } from "@/core/flights/save-flight";
import { updateSettings } from "@/core/settings/settings";
import { FAKE_UPDATE_TOKEN, liveActivitiesCondition } from "@dev/fakes/lock-screen";
import { addSampleFlight, buildSampleFlight } from "@dev/sample-flights";
import {
  buildStatus,
  DURATION_MIN,
  ENDING_ACTIONS,
  LH400,
  LOOKUP_ID,
  rejectRequest,
  setUpFollowing,
  toEpochMs,
} from "@test/following";

import { findFollowView, saveFollowStatus, startFollowing } from "./follows";

const RENEWAL_MINUTE = 435;

async function setUpRunningActivity(sample = {}) {
  const context = await setUpFollowing(sample);
  await context.syncAt(-30);
  const [activity] = await context.listActivities();
  return { ...context, activity };
}

describe("start", () => {
  test("concurrent syncs start one activity", async () => {
    const { syncAt, listActivities } = await setUpFollowing();
    await Promise.all([syncAt(0), syncAt(0), syncAt(0)]);
    expect(await listActivities()).toHaveLength(1);
  });

  test("an unreachable server does not prevent it", async () => {
    const { syncAt, listActivities, server } = await setUpFollowing({ lookupId: LOOKUP_ID });
    server.respond = rejectRequest;
    await syncAt(0);
    expect(await listActivities()).toMatchObject([{ props: { source: "estimate" } }]);
  });

  test("a request that never answers does not delay it", async () => {
    const context = await setUpFollowing({ lookupId: LOOKUP_ID });
    context.server.respond = () => new Promise(() => {});
    void context.syncAt(-60);
    await vi.waitUntil(() => context.requests.length > 0);
    void context.syncAt(0);
    await expect.poll(context.listActivities).toHaveLength(1);
  });

  test("Follow starts a flight in mid-air", async () => {
    const { syncAt, listActivities, database, flightId } = await setUpFollowing();
    startFollowing(database, flightId);
    await syncAt(200);
    expect(await listActivities()).toMatchObject([{ flightId }]);
  });

  test.each([
    ["denied", "denied"],
    ["failing", "failed"],
  ] as const)("with Live Activities %s the start error is %s", async (condition, expected) => {
    const { syncAt, services, flightId } = await setUpFollowing();
    liveActivitiesCondition.set(condition);
    await syncAt(0);
    expect(findFollowView(services, flightId).follow.startError).toBe(expected);
  });

  test("a refused start is retried after the automatic window", async () => {
    const { syncAt, listActivities } = await setUpFollowing();
    liveActivitiesCondition.set("denied");
    await syncAt(0);
    liveActivitiesCondition.set("allowed");
    await syncAt(60);
    expect(await listActivities()).toHaveLength(1);
  });
});

describe("update", () => {
  test("a status changes the running activity", async () => {
    const { syncAt, listActivities, database, flightId, activity } = await setUpRunningActivity();
    saveFollowStatus(database, { flightId, status: buildStatus(300) });
    await syncAt(300);
    expect(await listActivities()).toMatchObject([{ id: activity.id, props: { source: "live" } }]);
  });

  test("an unchanged activity is left alone within a minute", async () => {
    const { syncAt, services } = await setUpRunningActivity();
    const update = vi.spyOn(services.lockScreen, "update");
    await syncAt(-29.5);
    expect(update).not.toHaveBeenCalled();
  });

  test("an edit replaces the old leg's status", async () => {
    const { syncAt, listActivities, database, flightId } = await setUpRunningActivity();
    saveFollowStatus(database, { flightId, status: buildStatus(10) });
    updateFlight(database, flightId, buildSampleFlight({ ...LH400, route: "FRA-BOS" }));
    await syncAt(10);
    const [{ props }] = await listActivities();
    expect(props).toMatchObject({ arrivalCode: "BOS", source: "estimate" });
  });
});

describe("end", () => {
  test.each(ENDING_ACTIONS)("%s ends the activity", async (_name, applyChange) => {
    const context = await setUpRunningActivity();
    applyChange(context);
    await context.syncAt(0);
    expect(await context.listActivities()).toEqual([]);
  });

  test("moving the flight to next week ends the activity", async () => {
    const { syncAt, listActivities, database, flightId } = await setUpRunningActivity();
    updateFlight(database, flightId, buildSampleFlight({ departure: "2025-03-09T10:55" }));
    await syncAt(0);
    expect(await listActivities()).toEqual([]);
  });

  test("it ends 30 minutes after arrival", async () => {
    const { syncAt, listActivities } = await setUpRunningActivity();
    await syncAt(DURATION_MIN + 29);
    expect(await listActivities()).toMatchObject([{ props: { phase: "landed" } }]);
    await syncAt(DURATION_MIN + 30);
    expect(await listActivities()).toEqual([]);
  });

  test("an activity that the user swiped away does not return", async () => {
    const { syncAt, listActivities, services, activity } = await setUpRunningActivity();
    await services.lockScreen.end(activity.id);
    await syncAt(0);
    expect(await listActivities()).toEqual([]);
  });

  test("Follow brings back an activity that was swiped away", async () => {
    const context = await setUpRunningActivity();
    await context.services.lockScreen.end(context.activity.id);
    await context.syncAt(0);
    startFollowing(context.database, context.flightId);
    await context.syncAt(1);
    expect(await context.listActivities()).toHaveLength(1);
  });
});

describe("an 18-hour flight", () => {
  const longFlight = { route: "SIN-EWR", durationMin: 18 * 60 };

  test("is always shown by one activity under 8 hours old", async () => {
    const { syncAt, listActivities } = await setUpFollowing(longFlight);
    const startMinutes = new Map<string, number>();
    for (let minute = -30; minute <= 18 * 60; minute += 15) {
      await syncAt(minute);
      const activities = await listActivities();
      expect(activities).toHaveLength(1);
      if (!startMinutes.has(activities[0].id)) startMinutes.set(activities[0].id, minute);
    }
    expect([...startMinutes.values()]).toEqual([-30, RENEWAL_MINUTE, 900]);
  });

  test("restarts on resume after iOS ended its activity", async () => {
    const { syncAt, listActivities, services, activity } = await setUpRunningActivity(longFlight);
    await services.lockScreen.end(activity.id);
    await syncAt(600);
    expect(await listActivities()).toHaveLength(1);
  });

  test("keeps its activity when the renewal is refused in the background", async () => {
    const { syncAt, listActivities, activity } = await setUpRunningActivity(longFlight);
    liveActivitiesCondition.set("failing");
    await syncAt(RENEWAL_MINUTE);
    expect(await listActivities()).toMatchObject([{ id: activity.id }]);
  });
});

describe("back-to-back legs", () => {
  async function setUpTwoLegs() {
    const context = await setUpRunningActivity({ route: "SFO-DEN", durationMin: 150 });
    const secondLeg = { route: "DEN-SAN", departure: toEpochMs(190), durationMin: 140 };
    return { ...context, secondFlightId: addSampleFlight(context.services, secondLeg) };
  }

  test("the next leg replaces the one that has landed", async () => {
    const { syncAt, listActivities, secondFlightId } = await setUpTwoLegs();
    await syncAt(160);
    expect(await listActivities()).toMatchObject([{ flightId: secondFlightId }]);
  });

  test("a late leg stays until it lands", async () => {
    const { syncAt, listActivities, database, flightId, secondFlightId } = await setUpTwoLegs();
    saveFollowStatus(database, { flightId, status: buildStatus(160) });
    await syncAt(160);
    expect(await listActivities()).toMatchObject([{ flightId }, { flightId: secondFlightId }]);
  });
});

describe("an activity started by push", () => {
  async function setUpPushedActivity() {
    const context = await setUpFollowing({ lookupId: LOOKUP_ID });
    await context.syncAt(-120);
    const content = { flightId: context.flightId, props: null, staleAtMs: 0 };
    const pushStart = () => context.services.lockScreen.start(content);
    return { ...context, pushStart, pushedId: await pushStart() };
  }

  test("is kept when the app first opens in mid-flight", async () => {
    const { syncAt, listActivities, pushedId } = await setUpPushedActivity();
    await syncAt(200);
    expect(await listActivities()).toMatchObject([{ id: pushedId }]);
  });

  test("has its update token posted", async () => {
    const { syncAt, requests } = await setUpPushedActivity();
    await syncAt(-29);
    expect(requests.at(-1).body).toMatchObject({
      tokenType: "update",
      pushToken: FAKE_UPDATE_TOKEN,
    });
  });

  test("is ended if it duplicates a running one", async () => {
    const { syncAt, listActivities, pushStart, pushedId } = await setUpPushedActivity();
    await syncAt(-29);
    await pushStart();
    await syncAt(-28);
    expect(await listActivities()).toMatchObject([{ id: pushedId }]);
  });

  test("takes over from the old one at a renewal", async () => {
    const { syncAt, listActivities, pushStart } = await setUpPushedActivity();
    await syncAt(-29);
    const renewedId = await pushStart();
    await syncAt(RENEWAL_MINUTE);
    expect(await listActivities()).toMatchObject([{ id: renewedId }]);
  });

  test("is ended if following was switched off meanwhile", async () => {
    const { syncAt, listActivities, database } = await setUpPushedActivity();
    updateSettings(database, { lockScreenEnabled: false });
    await syncAt(0);
    expect(await listActivities()).toEqual([]);
  });
});
