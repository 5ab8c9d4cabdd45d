import { expect, test } from "vitest";

import type { GeoPoint } from "@/core/geo/geo-point";
import { getDestinationPoint } from "@/core/geo/great-circle";
import { endRecording, findLanding } from "@/core/recording/end-recording";
import type { Recording } from "@/core/recording/read-recordings";
import { storeFixes } from "@/core/recording/store-fixes";
import { updateSettings } from "@/core/settings/settings";
import { insertRecording, selectRecording, updateRecording } from "@/db/queries/recordings";
import { getSampleAirport } from "@dev/sample-flights";
import {
  buildStatus,
  DURATION_MIN,
  LOOKUP_ID,
  setUpFollowing,
  toEpochMs,
  toInstant,
} from "@test/following";

import { findFollowView, getReportedPhases, saveFollowStatus } from "./follows";

const JFK = getSampleAirport("JFK");
const BOSTON = getSampleAirport("BOS");
const LANDING_MINUTE = 400;
const APPROACH_MIN = 10;
const APPROACH_KM_PER_MIN = 6;

/** One fix a minute: an approach from the east, then `groundMin` minutes at `airport`. */
function createFixes(airport: GeoPoint, landingMinute: number, groundMin: number) {
  return Array.from({ length: APPROACH_MIN + groundMin + 1 }, (_, index) => ({
    ...getDestinationPoint(airport, 90, Math.max(0, APPROACH_MIN - index) * APPROACH_KM_PER_MIN),
    t: toEpochMs(landingMinute - APPROACH_MIN + index),
    altM: null,
    accuracyM: 10,
    speedMps: null,
  }));
}

/** Stores an ended recording without a sync in between, as a late batch or a watch chunk does. */
async function setUpLanding({
  airport = JFK,
  landingMinute = LANDING_MINUTE,
  groundMin = 15,
  device = "phone" as Recording["device"],
} = {}) {
  const context = await setUpFollowing({ lookupId: LOOKUP_ID });
  const { services, database, flightId, setClock } = context;
  const fixes = createFixes(airport, landingMinute, groundMin);
  const startedAt = toInstant(landingMinute - APPROACH_MIN);
  const emptyRecording = insertRecording(database, {
    id: "recording",
    flightId,
    device,
    startedAt,
  });
  const recording = storeFixes(database, emptyRecording, fixes);
  const userStop = { stopReason: "user", endTime: toEpochMs(landingMinute + groundMin) } as const;
  endRecording(database, recording, findLanding(recording) ?? userStop);
  return {
    ...context,
    getViewAt(minute: number) {
      setClock(minute);
      return findFollowView(services, flightId);
    },
  };
}

test.each(["phone", "watch"] as const)(
  "a landing that the %s recorded is shown",
  async (device) => {
    const { getViewAt } = await setUpLanding({ device });
    expect(getViewAt(LANDING_MINUTE + 20)).toMatchObject({
      position: { phase: "landed" },
      times: { arrivalAtMs: toEpochMs(LANDING_MINUTE) },
    });
  },
);

test("a recording that was stopped while taxiing at the destination shows a landing", async () => {
  const { getViewAt } = await setUpLanding({ groundMin: 2 });
  expect(getViewAt(LANDING_MINUTE + 20).position.phase).toBe("landed");
});

test("a recording without reception until the destination shows a landing", async () => {
  const { services, database, flightId, setClock } = await setUpFollowing();
  const startedAt = toInstant(0);
  const recording = insertRecording(database, {
    id: "recording",
    flightId,
    device: "phone",
    startedAt,
  });
  const t = toEpochMs(LANDING_MINUTE);
  const fix = { lat: JFK.lat, lon: JFK.lon, t, altM: null, accuracyM: 10, speedMps: 5 };
  endRecording(database, storeFixes(database, recording, [fix]), {
    stopReason: "user",
    endTime: t,
  });
  setClock(LANDING_MINUTE + 20);
  expect(findFollowView(services, flightId).position.phase).toBe("landed");
});

test("a recording that was stopped on the approach shows no landing", async () => {
  const { getViewAt } = await setUpLanding({ groundMin: 0 });
  expect(getViewAt(LANDING_MINUTE + 20).position.phase).toBe("airborne");
});

test("a landing at another airport keeps its position", async () => {
  const { getViewAt } = await setUpLanding({ airport: BOSTON });
  expect(getViewAt(LANDING_MINUTE + 29).position).toMatchObject({
    phase: "landed",
    lat: expect.closeTo(BOSTON.lat),
    lon: expect.closeTo(BOSTON.lon),
  });
});

test("a recorded landing overrides the server's later estimate", async () => {
  const { getViewAt, database, flightId } = await setUpLanding();
  const status = buildStatus(LANDING_MINUTE + 20, { source: "estimate" });
  saveFollowStatus(database, { flightId, status });
  expect(getViewAt(LANDING_MINUTE + 20).position.phase).toBe("landed");
});

test.each([
  ["airborne", "DELETE"],
  ["landed", "POST"],
] as const)(
  "when the server then says %s, the last request is a %s",
  async (phase, expectedMethod) => {
    const { server, syncAt, requests } = await setUpLanding();
    server.status = buildStatus(LANDING_MINUTE + 15, { source: "estimate", phase });
    await syncAt(LANDING_MINUTE + 15);
    expect(requests.at(-1).method).toBe(expectedMethod);
  },
);

test("a follow whose server missed the landing is not posted again", async () => {
  const { server, syncAt, requests } = await setUpLanding();
  server.status = buildStatus(LANDING_MINUTE + 15, { source: "estimate" });
  await syncAt(LANDING_MINUTE + 15);
  requests.length = 0;
  await syncAt(LANDING_MINUTE + 16);
  expect(requests).toEqual([]);
});

test("a new recording that flies on overrides a stop at another airport", async () => {
  const { getViewAt, database, flightId } = await setUpLanding({ airport: BOSTON });
  const startedAt = toInstant(LANDING_MINUTE + 60);
  const recording = insertRecording(database, { id: "next", flightId, device: "phone", startedAt });
  storeFixes(database, recording, createFixes(JFK, LANDING_MINUTE + 70, 0));
  expect(getViewAt(LANDING_MINUTE + 70).position.phase).toBe("airborne");
});

test("a malformed point from an archive is ignored", async () => {
  const { getViewAt, database } = await setUpLanding();
  const { filterState } = selectRecording(database, "recording");
  const reference = { ...filterState.reference, t: 1e20 };
  updateRecording(database, "recording", { filterState: { ...filterState, reference } });
  expect(getViewAt(LANDING_MINUTE + 20).position.phase).toBe("airborne");
});

test("a recording of the inbound flight is not this flight's landing", async () => {
  const { getViewAt } = await setUpLanding({
    airport: getSampleAirport("FRA"),
    landingMinute: -20,
  });
  expect(getViewAt(100).position.phase).toBe("airborne");
});

test.each([
  [true, LANDING_MINUTE + 20],
  [true, DURATION_MIN - 1],
  [false, LANDING_MINUTE + 20],
  [false, DURATION_MIN - 1],
])("with lockScreenEnabled=%s the flight is past at minute %i", async (isEnabled, minute) => {
  const { services, database, flightId, setClock } = await setUpLanding();
  updateSettings(database, { lockScreenEnabled: isEnabled });
  setClock(minute);
  expect(getReportedPhases(services)).toEqual({ [flightId]: "past" });
});
