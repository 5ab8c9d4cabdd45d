import { expect, test } from "vitest";

import { findActiveRecording } from "@/core/recording/read-recordings";
import { storeFixes } from "@/core/recording/store-fixes";
import { insertRecording, updateRecording } from "@/db/queries/recordings";
import { getSampleAirport } from "@dev/sample-flights";
import {
  DURATION_MIN,
  LABRADOR_SEA,
  LOOKUP_ID,
  setUpFollowing,
  toEpochMs,
  toInstant,
} from "@test/following";

import { fetchFollowStatuses } from "./server-follows";

const CRUISE_FIX = { ...LABRADOR_SEA, speedMps: 240 };

async function setUpRecording() {
  const context = await setUpFollowing({ lookupId: LOOKUP_ID });
  const { database, flightId, syncAt, listActivities } = context;
  await syncAt(-20);
  insertRecording(database, {
    id: "recording",
    flightId,
    device: "phone",
    startedAt: toInstant(-10),
  });
  return {
    ...context,
    /** Returns the activity's props afterwards. */
    async recordFix(minute: number, { lat, lon, speedMps }: typeof CRUISE_FIX) {
      const fix = { lat, lon, speedMps, t: toEpochMs(minute), altM: null, accuracyM: 10 };
      storeFixes(database, findActiveRecording(database), [fix]);
      await syncAt(minute);
      return (await listActivities())[0].props;
    },
    stopRecording: () => updateRecording(database, "recording", { state: "stopped" }),
  };
}

test("the phone's own fix is shown as live", async () => {
  const { recordFix } = await setUpRecording();
  expect(await recordFix(300, CRUISE_FIX)).toMatchObject({
    source: "live",
    positionText: "over the Labrador Sea",
  });
});

test("a fix becomes an estimate after 15 minutes", async () => {
  const { recordFix, syncAt, listActivities } = await setUpRecording();
  await recordFix(300, CRUISE_FIX);
  await syncAt(315);
  expect(await listActivities()).toMatchObject([{ props: { source: "estimate" } }]);
});

test("a phone that is still at the gate has not departed", async () => {
  const { recordFix } = await setUpRecording();
  const props = await recordFix(40, { ...getSampleAirport("FRA"), speedMps: 0 });
  expect(props).toMatchObject({ phase: "scheduled", positionText: "in Frankfurt" });
});

test("a phone that is still far out postpones the arrival", async () => {
  const { recordFix } = await setUpRecording();
  expect((await recordFix(DURATION_MIN - 10, CRUISE_FIX)).delayMin).toBeGreaterThan(90);
});

test("a phone at the arrival airport has landed early", async () => {
  const { recordFix } = await setUpRecording();
  const props = await recordFix(500, { ...getSampleAirport("JFK"), speedMps: 8 });
  expect(props).toMatchObject({ phase: "landed", arrivalAtMs: toEpochMs(500) });
});

test("the server's follow ends during a recording and resumes after it", async () => {
  const { recordFix, stopRecording, syncAt, requests } = await setUpRecording();
  requests.length = 0;
  await recordFix(300, CRUISE_FIX);
  stopRecording();
  await syncAt(301);
  expect(requests.map((request) => request.method)).toEqual(["DELETE", "POST", "POST"]);
});

test("requests hold only the permitted fields, and never a position", async () => {
  const { recordFix, stopRecording, syncAt, requests, services, flightId } = await setUpRecording();
  await recordFix(300, CRUISE_FIX);
  stopRecording();
  await syncAt(301);
  await fetchFollowStatuses(services);

  function listDistinct(getValues: (request: (typeof requests)[number]) => string[]) {
    return [...new Set(requests.flatMap(getValues))].sort();
  }
  expect({
    calls: listDistinct(({ method, path }) => [`${method} ${path}`]),
    query: listDistinct(({ query }) => Object.keys(query)),
    headers: listDistinct(({ headers }) => Object.keys(headers)),
    body: listDistinct(({ body }) => Object.keys(body ?? {})),
  }).toEqual({
    calls: [`DELETE /follow/${flightId}`, `GET /follow/${flightId}`, "POST /follow"],
    query: [],
    headers: ["content-type", "x-install-id"],
    body: ["flightId", "lookupId", "pushToken", "tokenType"],
  });
});
