import { describe, expect, test, vi } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { updateFlight } from "@/core/flights/save-flight";
import { updateSettings } from "@/core/settings/settings";
import { FAKE_UPDATE_TOKEN } from "@dev/fakes/lock-screen";
import { FAKE_START_TOKEN, pushCondition } from "@dev/fakes/push-channel";
import { addSampleFlight, buildSampleFlight } from "@dev/sample-flights";
import {
  buildStatus,
  ENDING_ACTIONS,
  LH400,
  LOOKUP_ID,
  rejectRequest,
  setUpFollowing,
  toEpochMs,
} from "@test/following";

import { fetchFollowStatuses } from "./server-follows";

function respondWithError(status: number, code: string) {
  return () => new Response(JSON.stringify({ code, message: code }), { status });
}

/** The request log starts empty. */
async function setUpPostedFollow() {
  const context = await setUpFollowing({ lookupId: LOOKUP_ID });
  await context.syncAt(-600);
  context.requests.length = 0;
  return context;
}

describe("posting", () => {
  test("an upcoming looked-up flight is posted once, with only the permitted fields", async () => {
    const { syncAt, requests, flightId } = await setUpFollowing({ lookupId: LOOKUP_ID });
    await syncAt(-600);
    await syncAt(-599);
    expect(requests.map((request) => request.body)).toEqual([
      { flightId, lookupId: LOOKUP_ID, tokenType: "start", pushToken: FAKE_START_TOKEN },
    ]);
  });

  test("a manual flight makes no request", async () => {
    const { syncAt, requests, services } = await setUpFollowing();
    await syncAt(0);
    await fetchFollowStatuses(services);
    expect(requests).toEqual([]);
  });

  test("nothing is sent with the setting off", async () => {
    const { syncAt, requests, database } = await setUpFollowing({ lookupId: LOOKUP_ID });
    updateSettings(database, { lockScreenEnabled: false });
    await syncAt(0);
    expect(requests).toEqual([]);
  });

  test("a running activity's token is posted before the start token", async () => {
    const { syncAt, requests } = await setUpFollowing({ lookupId: LOOKUP_ID });
    await syncAt(0);
    expect(requests.map((request) => request.body)).toMatchObject([
      { tokenType: "update", pushToken: FAKE_UPDATE_TOKEN },
      { tokenType: "start", pushToken: FAKE_START_TOKEN },
    ]);
  });

  test("the answer's status reaches the activity in the same sync", async () => {
    const { syncAt, server, listActivities } = await setUpFollowing({ lookupId: LOOKUP_ID });
    server.status = buildStatus(10);
    await syncAt(10);
    expect(await listActivities()).toMatchObject([{ props: { source: "live" } }]);
  });

  test("a changed token is posted", async () => {
    const { syncAt, requests, services } = await setUpPostedFollow();
    vi.spyOn(services.pushChannel, "register").mockResolvedValue("ef".repeat(32));
    await syncAt(-500);
    expect(requests).toMatchObject([{ body: { pushToken: "ef".repeat(32) } }]);
  });

  test("a failed registration posts a null token", async () => {
    const { syncAt, requests } = await setUpFollowing({ lookupId: LOOKUP_ID });
    pushCondition.set("failing");
    await syncAt(-600);
    expect(requests).toMatchObject([{ body: { pushToken: null } }]);
  });

  test("a failed registration keeps a token that was already posted", async () => {
    const { syncAt, requests } = await setUpPostedFollow();
    pushCondition.set("failing");
    await syncAt(-500);
    expect(requests).toEqual([]);
  });

  test.each([
    [502, "upstream_failed", 2],
    [404, "leg_not_found", 1],
  ])("after a %i %s, two syncs make %i requests", async (status, code, expectedCount) => {
    const { syncAt, requests, server } = await setUpFollowing({ lookupId: LOOKUP_ID });
    server.respond = respondWithError(status, code);
    await syncAt(-600);
    await syncAt(-599);
    expect(requests).toHaveLength(expectedCount);
  });

  test("only the next 20 flights are posted", async () => {
    const { syncAt, requests, services } = await setUpFollowing({ lookupId: LOOKUP_ID });
    for (let day = 1; day <= 25; day++) {
      addSampleFlight(services, { departure: toEpochMs(day * 1440), lookupId: `LH${day}` });
    }
    await syncAt(-600);
    expect(requests).toHaveLength(20);
  });
});

describe("ending", () => {
  test.each(ENDING_ACTIONS)(
    "%s while offline ends the follow once the server is back",
    async (_name, applyChange) => {
      const context = await setUpPostedFollow();
      context.server.respond = rejectRequest;
      applyChange(context);
      await context.syncAt(-500);
      context.server.respond = null;
      context.requests.length = 0;

      await context.syncAt(-400);
      await context.syncAt(-300);

      const path = `/follow/${context.flightId}`;
      expect(context.requests).toMatchObject([{ method: "DELETE", path }]);
    },
  );

  test("an edit that makes the flight a manual one ends the follow", async () => {
    const { syncAt, requests, database, flightId } = await setUpPostedFollow();
    updateFlight(database, flightId, buildSampleFlight({ ...LH400, route: "FRA-BOS" }));
    await syncAt(-500);
    expect(requests).toMatchObject([{ method: "DELETE" }]);
  });

  test("a post that got no answer is also ended", async () => {
    const context = await setUpFollowing({ lookupId: LOOKUP_ID });
    context.server.respond = rejectRequest;
    await context.syncAt(-600);
    deleteFlight(context.services, context.flightId);
    await context.syncAt(-500);
    expect(context.requests.at(-1).method).toBe("DELETE");
  });

  test("switching on again posts again", async () => {
    const { syncAt, requests, database } = await setUpPostedFollow();
    updateSettings(database, { lockScreenEnabled: false });
    await syncAt(-500);
    updateSettings(database, { lockScreenEnabled: true });
    await syncAt(-400);
    expect(requests.map((request) => request.method)).toEqual(["DELETE", "POST"]);
  });
});

describe("polling", () => {
  test("returns the status of a flight in its window", async () => {
    const { setClock, services, server, flightId } = await setUpPostedFollow();
    server.status = buildStatus(300);
    setClock(300);
    expect(await fetchFollowStatuses(services)).toMatchObject([
      { flightId, status: server.status },
    ]);
  });

  test("drops a status that arrives after an edit changed the leg", async () => {
    const { services, database, flightId, server, setClock } = await setUpPostedFollow();
    setClock(0);
    server.respond = () => {
      updateFlight(database, flightId, buildSampleFlight({ departure: "2025-03-09T10:55" }));
      return { flightId, lookupId: LOOKUP_ID, status: buildStatus(0) };
    };
    expect(await fetchFollowStatuses(services)).toEqual([]);
  });

  test("makes no request before the window", async () => {
    const { services, requests } = await setUpPostedFollow();
    await fetchFollowStatuses(services);
    expect(requests).toEqual([]);
  });

  test("a flight that has ended on the server leaves the Lock Screen", async () => {
    const { syncAt, services, server, listActivities } = await setUpPostedFollow();
    await syncAt(0);
    server.respond = respondWithError(404, "follow_not_found");
    await fetchFollowStatuses(services);
    server.respond = respondWithError(409, "flight_ended");
    await syncAt(1);
    expect(await listActivities()).toEqual([]);
  });
});
