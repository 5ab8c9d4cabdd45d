import { expect } from "vitest";

import { getAirport } from "../dev/fakes/simulate-flight.ts";
import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { getDistanceKm } from "../src/core/geo.ts";
import type { FollowStatus } from "../src/schemas/follow.ts";
import { test as baseTest, startApi } from "./support/fixtures.ts";
import { FLIGHT_ID, OTHER_FLIGHT_ID, postStartToken } from "./support/follow-fixtures.ts";

const AIRCRAFT = {
  hex: "3c4b21",
  flight: "DLH400  ",
  lat: 57,
  lon: -50,
  alt_baro: 36_000,
  seen_pos: 20,
};
const { lat, lon } = getAirport("JFK");
const AIRCRAFT_AT_JFK = { ...AIRCRAFT, lat, lon, alt_baro: "ground", seen_pos: 0 };
const GOOSE_BAY = { lat: 53.32, lon: -60.42 };
const AIRCRAFT_AT_GOOSE_BAY = { ...AIRCRAFT_AT_JFK, ...GOOSE_BAY };
const AIRCRAFT_AT_FRA = { ...AIRCRAFT_AT_JFK, lat: 50.04, lon: 8.56 };

const test = baseTest.extend<{
  /** Runs a cycle in which the network reports `aircraft`, and returns the follow's status. */
  pollStatus: (instant: string, aircraft: object[]) => Promise<FollowStatus>;
}>({
  pollStatus: async ({ api, mocks, clock, dependencies }, provide) => {
    mocks.provider.respond = () => ({ body: [createProviderRow({ status: "EnRoute" })] });
    await postStartToken(api).expect(200);
    await provide(async (instant, aircraft) => {
      clock.set(instant);
      mocks.liveApi.respond = () => ({ body: { now: clock.nowMs, ac: aircraft } });
      await createFollowUpdater(dependencies)();
      return (await api.get(`/follow/${FLIGHT_ID}`).expect(200)).body.status;
    });
  },
});

test("a live position carries the time at which it was received", async ({ pollStatus }) => {
  expect(await pollStatus("2025-03-02T15:00Z", [AIRCRAFT])).toMatchObject({
    lat: 57,
    lon: -50,
    source: "live",
    at: "2025-03-02T14:59:40.000Z",
  });
});

test("all aircraft are polled in one request, each once", async ({
  api,
  dependencies,
  mocks,
  pollStatus,
}) => {
  await postStartToken(await startApi(dependencies)).expect(200);
  mocks.provider.respond = ({ pathname }) => ({
    body: [createProviderRow(pathname.includes("LH402") ? { modeS: "3C4B22" } : {})],
  });
  await postStartToken(api, { flightId: OTHER_FLIGHT_ID, lookupId: "LH402_2025-03-02_FRA" });

  await pollStatus("2025-03-02T15:00Z", []);

  const batches = mocks.liveApi.requests.map(({ url }) =>
    url.pathname.match(/3c4b2\d/g)?.toSorted(),
  );
  expect(batches).toEqual([["3c4b21", "3c4b22"]]);
});

test("an estimate without any reception is at elapsed over total time", async ({ pollStatus }) => {
  const status = await pollStatus("2025-03-02T14:20Z", []);

  expect(status).toMatchObject({ source: "estimate", remainingMin: 265 });
  expect(getDistanceKm(status, getAirport("FRA"))).toBeCloseTo(
    getDistanceKm(status, AIRCRAFT_AT_JFK),
  );
});

test("an estimate continues from the last live position", async ({ pollStatus }) => {
  await pollStatus("2025-03-02T15:45Z", [{ ...AIRCRAFT, seen_pos: 0 }]);

  const status = await pollStatus("2025-03-02T17:15Z", []);

  expect(status.source).toBe("estimate");
  expect(getDistanceKm(status, AIRCRAFT)).toBeCloseTo(getDistanceKm(status, AIRCRAFT_AT_JFK));
});

test.for([
  ["under another callsign", { ...AIRCRAFT, flight: "DLH401" }],
  ["without a position", { hex: AIRCRAFT.hex, flight: AIRCRAFT.flight }],
] as const)("ignores the aircraft when it is reported %s", async ([, aircraft], { pollStatus }) => {
  expect((await pollStatus("2025-03-02T15:00Z", [aircraft])).source).toBe("estimate");
});

test("ignores the inbound leg of an out-and-back number", async ({ pollStatus, mocks }) => {
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "Expected" })] });

  expect(await pollStatus("2025-03-02T09:30Z", [AIRCRAFT_AT_JFK])).toMatchObject({
    phase: "scheduled",
    source: "estimate",
  });
});

test("an aircraft still in the air after its arrival time has not landed", async ({
  pollStatus,
}) => {
  const status = await pollStatus("2025-03-02T19:30Z", [{ ...AIRCRAFT, lat: 41.5, lon: -71 }]);

  expect(status).toMatchObject({ phase: "airborne", remainingMin: 18 });
});

test("an aircraft on the ground at its destination has landed", async ({ pollStatus }) => {
  expect(await pollStatus("2025-03-02T18:20Z", [AIRCRAFT_AT_JFK])).toMatchObject({
    phase: "landed",
    remainingMin: 0,
    arrivalAt: "2025-03-02T18:20:00.000Z",
  });
});

test("an aircraft that reports an altitude while it taxis has landed", async ({ pollStatus }) => {
  const aircraft = { ...AIRCRAFT_AT_JFK, alt_baro: 25, gs: 14 };

  expect((await pollStatus("2025-03-02T18:20Z", [aircraft])).phase).toBe("landed");
});

test("a flight diverted to an unknown airport stays at its last position", async ({
  pollStatus,
  mocks,
}) => {
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "Diverted" })] });
  await pollStatus("2025-03-02T15:00Z", [AIRCRAFT]);

  expect(await pollStatus("2025-03-02T18:50Z", [])).toMatchObject({
    lat: 57,
    lon: -50,
    source: "estimate",
  });
});

test.for(["Diverted", "EnRoute"])(
  "an aircraft on the ground at another airport has landed while the provider says %s",
  async (status, { pollStatus, mocks }) => {
    mocks.provider.respond = () => ({ body: [createProviderRow({ status })] });
    await pollStatus("2025-03-02T15:00Z", [AIRCRAFT]);

    expect(await pollStatus("2025-03-02T16:00Z", [AIRCRAFT_AT_GOOSE_BAY])).toMatchObject({
      phase: "landed",
      remainingMin: 0,
      arrivalAt: "2025-03-02T16:00:00.000Z",
    });
  },
);

test("a landing at another airport keeps its time and position", async ({ pollStatus }) => {
  await pollStatus("2025-03-02T15:00Z", [AIRCRAFT]);
  await pollStatus("2025-03-02T16:00Z", [AIRCRAFT_AT_GOOSE_BAY]);

  expect(await pollStatus("2025-03-02T16:20Z", [AIRCRAFT_AT_GOOSE_BAY])).toMatchObject({
    ...GOOSE_BAY,
    phase: "landed",
    arrivalAt: "2025-03-02T16:00:00.000Z",
  });
});

test("an aircraft that takes off again from another airport is airborne", async ({
  pollStatus,
}) => {
  await pollStatus("2025-03-02T15:00Z", [AIRCRAFT]);
  await pollStatus("2025-03-02T16:00Z", [AIRCRAFT_AT_GOOSE_BAY]);

  const status = await pollStatus("2025-03-02T16:25Z", [{ ...AIRCRAFT, ...GOOSE_BAY }]);

  expect(status.phase).toBe("airborne");
});

test("a diverted aircraft that is back at its departure airport has landed", async ({
  pollStatus,
  mocks,
}) => {
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "Diverted" })] });
  await pollStatus("2025-03-02T10:30Z", [{ ...AIRCRAFT, lat: 51, lon: 5 }]);

  expect((await pollStatus("2025-03-02T11:10Z", [AIRCRAFT_AT_FRA])).phase).toBe("landed");
});

test("a position from before takeoff is not the landing of a diverted flight", async ({
  pollStatus,
  mocks,
}) => {
  await pollStatus("2025-03-02T10:00Z", [AIRCRAFT_AT_FRA]);
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "Diverted" })] });

  expect((await pollStatus("2025-03-02T12:00Z", [])).phase).toBe("airborne");
});

test("a parked aircraft that was never seen to fly the leg is not its landing", async ({
  pollStatus,
}) => {
  const aircraft = { ...AIRCRAFT_AT_GOOSE_BAY, flight: undefined };

  expect((await pollStatus("2025-03-02T12:00Z", [aircraft])).phase).toBe("airborne");
});

test("a ground speed of 0 at cruise altitude is not a landing", async ({ pollStatus }) => {
  await pollStatus("2025-03-02T15:00Z", [AIRCRAFT]);

  expect((await pollStatus("2025-03-02T15:01Z", [{ ...AIRCRAFT, gs: 0 }])).phase).toBe("airborne");
});
