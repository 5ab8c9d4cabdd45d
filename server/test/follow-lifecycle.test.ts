import { expect, vi } from "vitest";

import { getAirport } from "../dev/fakes/simulate-flight.ts";
import { ApiError } from "../src/core/errors.ts";
import { follows } from "../src/db/schema.ts";
import { startApi } from "./support/fixtures.ts";
import {
  FLIGHT_ID,
  getProps,
  listEvents,
  omitUpdates,
  OTHER_FLIGHT_ID,
  postStartToken,
  postUpdateToken,
  START_TOKEN,
  test,
  UPDATE_TOKEN,
} from "./support/follow-fixtures.ts";

/** Leaves at 00:10 in Singapore, which is 16:10 UTC on the day before, and flies for 18 hours. */
const SQ22 = "SQ22_2025-03-03_SIN";

// The app's tests render every payload of this file. After a change, run `npm test -- --update`.
test("one flight gives a start, updates and an end", async ({
  api,
  apns,
  runCycleAt,
  runCyclesUntil,
}) => {
  await postStartToken(api);
  await runCycleAt("2025-03-02T09:25Z");
  await postUpdateToken(api);
  await postStartToken(api, { pushToken: null });

  await runCyclesUntil("2025-03-02T20:00Z", 20);

  expect(listEvents(omitUpdates(apns.pushes))).toEqual(["start 09:25", "end 19:45"]);
  const states = apns.pushes.map(getProps).map(({ phase, source }) => `${phase} ${source}`);
  expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
    "scheduled estimate",
    "airborne live",
    "airborne estimate",
    "airborne live",
    "landed estimate",
  ]);
  expect(Math.max(...apns.pushes.map((push) => push.sizeBytes))).toBeLessThan(4096);
  const payloads = apns.pushes.map((push) => push.payload);
  await expect(`${JSON.stringify(payloads, null, 2)}\n`).toMatchFileSnapshot(
    "fixtures/activity-payloads.json",
  );
});

test("the follow and its tokens are deleted 30 minutes after arrival", async ({
  api,
  database,
  runCycleAt,
}) => {
  await postUpdateToken(api);

  await runCycleAt("2025-03-02T19:26Z");
  expect(await database.$count(follows)).toBe(1);
  await runCycleAt("2025-03-02T19:27Z");
  expect(await database.$count(follows)).toBe(0);
});

test("a 00:10 departure starts at 23:40 on the day before", async ({
  api,
  apns,
  clock,
  runCyclesUntil,
}) => {
  await postStartToken(api, { lookupId: SQ22 });
  clock.set("2025-03-02T23:30+08:00");

  await runCyclesUntil("2025-03-03T00:00+08:00", 1);

  expect(listEvents(apns.pushes)).toEqual(["start 15:40"]);
  expect(getProps(apns.pushes[0])).toMatchObject({ departureTime: "00:10", arrivalTime: "05:10" });
});

test("no activity starts more than 30 minutes after departure", async ({
  api,
  apns,
  runCycleAt,
}) => {
  await postStartToken(api);

  await runCycleAt("2025-03-02T10:38Z");

  expect(apns.pushes).toEqual([]);
});

test("no second activity starts when the app reports its own", async ({
  api,
  apns,
  runCycleAt,
}) => {
  await postStartToken(api);
  await postUpdateToken(api, { pushToken: null });

  await runCycleAt("2025-03-02T09:30Z");

  expect(apns.pushes).toEqual([]);
});

test("a follow that moves to another leg starts a new activity", async ({
  api,
  apns,
  runCycleAt,
}) => {
  await postStartToken(api);
  await postUpdateToken(api);
  await postStartToken(api, { lookupId: "LH400_2025-03-03_FRA" });

  await runCycleAt("2025-03-03T09:25Z");

  expect(listEvents(apns.pushes)).toEqual(["start 09:25"]);
});

test("a two-hour delay moves the times and the end", async ({
  api,
  apns,
  clock,
  runCyclesUntil,
}) => {
  clock.set("2025-03-02T04:45Z");
  await postUpdateToken(api, { lookupId: "EK1_2025-03-02_DXB" });

  await runCyclesUntil("2025-03-02T14:30Z", 10);

  expect(getProps(apns.pushes[0])).toMatchObject({
    phase: "scheduled",
    positionText: "in Dubai",
    departureTime: "09:45",
    arrivalTime: "13:25",
    delayMin: 120,
  });
  expect(listEvents(omitUpdates(apns.pushes))).toEqual(["end 13:55"]);
});

test("an 18-hour flight is renewed before each 8-hour limit", async ({
  api,
  apns,
  clock,
  runCyclesUntil,
}) => {
  await postStartToken(api, { lookupId: SQ22 });
  clock.set("2025-03-02T15:40Z");

  for (const [index, instant] of ["02T15:40", "02T23:25", "03T07:10"].entries()) {
    await runCyclesUntil(`2025-03-${instant}Z`, 15);
    await postUpdateToken(api, { lookupId: SQ22, pushToken: `${index}`.repeat(16) });
  }
  await runCyclesUntil("2025-03-03T11:00Z", 15);

  const pushes = omitUpdates(apns.pushes);
  expect(listEvents(pushes).map((event, index) => `${event} ${pushes[index].token[0]}`)).toEqual([
    `start 15:40 ${START_TOKEN[0]}`,
    `start 23:25 ${START_TOKEN[0]}`,
    "end 23:25 0",
    `start 07:10 ${START_TOKEN[0]}`,
    "end 07:10 1",
    "end 10:40 2",
  ]);
});

test("the server skips a renewal that the app has made", async ({
  api,
  apns,
  clock,
  runCycleAt,
}) => {
  await postStartToken(api, { lookupId: SQ22 });
  await runCycleAt("2025-03-02T15:40Z");
  clock.set("2025-03-02T23:25Z");
  await postUpdateToken(api, { lookupId: SQ22 });

  await runCycleAt("2025-03-02T23:26Z");

  expect(listEvents(apns.pushes)).toEqual(["start 15:40", "update 23:26"]);
});

test("the next leg replaces the one that has landed", async ({
  api,
  apns,
  dependencies,
  clock,
  runCyclesUntil,
}) => {
  // The first leg lands at 12:00, and the second leaves at 12:45.
  const lookupId = "OW600_2025-03-02_KEF";
  await postUpdateToken(api, { lookupId });
  await postStartToken(api, { lookupId: "OW1245_2025-03-02_KEF", flightId: OTHER_FLIGHT_ID });
  const otherToken = "9".repeat(16);
  await postUpdateToken(await startApi(dependencies), { lookupId, pushToken: otherToken });
  clock.set("2025-03-02T11:55Z");

  await runCyclesUntil("2025-03-02T12:35Z", 5);

  const listTokenEvents = (token: string) =>
    listEvents(omitUpdates(apns.pushes).filter((push) => push.token === token));
  expect([UPDATE_TOKEN, START_TOKEN, otherToken].map(listTokenEvents)).toEqual([
    ["end 12:15"],
    ["start 12:15"],
    ["end 12:30"],
  ]);
});

test("a cancellation ends the activity and stays visible", async ({
  api,
  apns,
  dependencies,
  runCycleAt,
}) => {
  await postUpdateToken(api);
  const { flightProvider } = dependencies;
  const [leg] = await flightProvider.fetchLegs({ flightNumber: "LH400", date: "2025-03-02" });
  vi.spyOn(flightProvider, "fetchLegs").mockResolvedValue([{ ...leg, status: "cancelled" }]);

  await runCycleAt("2025-03-02T09:30Z");

  const [{ payload }] = apns.pushes;
  expect(getProps(apns.pushes[0]).phase).toBe("cancelled");
  expect(payload.aps).toMatchObject({
    event: "end",
    "dismissal-date": payload.aps.timestamp + 1800,
  });
  await api.get(`/follow/${FLIGHT_ID}`).expect(404);
});

test("a diversion changes the arrival airport", async ({ api, apns, runCycleAt }) => {
  await postUpdateToken(api, { lookupId: "AA2415_2025-03-02_SFO" });

  await runCycleAt("2025-03-02T18:30Z");
  await runCycleAt("2025-03-02T20:00Z");

  expect(apns.pushes.map((push) => getProps(push).arrivalCode)).toEqual(["DFW", "PHX"]);
});

test("a landing at an airport that the provider does not report names it and ends the follow", async ({
  api,
  apns,
  dependencies,
  runCycleAt,
}) => {
  await postUpdateToken(api);
  await runCycleAt("2025-03-02T11:00Z");
  const timeMs = Date.parse("2025-03-02T12:00Z");
  const position = { ...getAirport("SNN"), timeMs, isOnGround: true, callsign: null };
  vi.spyOn(dependencies.adsbNetwork, "fetchPositions").mockImplementation(
    async ([aircraftHex]) => new Map([[aircraftHex, position]]),
  );

  await runCycleAt("2025-03-02T12:00Z");
  await runCycleAt("2025-03-02T12:30Z");

  expect(listEvents(apns.pushes)).toEqual(["update 11:00", "update 12:00", "end 12:30"]);
  expect(getProps(apns.pushes[1])).toMatchObject({
    phase: "landed",
    arrivalCode: "SNN",
    arrivalTime: "12:00",
    positionText: "in Shannon",
  });
});

test("estimates are pushed while every data source fails", async ({
  api,
  apns,
  dependencies,
  runCycleAt,
}) => {
  await postUpdateToken(api);
  const failure = new ApiError("upstream_failed", "Unreachable");
  vi.spyOn(dependencies.flightProvider, "fetchLegs").mockRejectedValue(failure);
  vi.spyOn(dependencies.adsbNetwork, "fetchPositions").mockRejectedValue(failure);

  await runCycleAt("2025-03-02T14:00Z");

  expect(apns.pushes.map(getProps)).toMatchObject([
    {
      source: "estimate",
      phase: "airborne",
      positionText: expect.stringMatching(/^over the .*Atlantic/),
    },
  ]);
});

test("a distant flight costs no provider call until it is near", async ({
  api,
  dependencies,
  runCyclesUntil,
}) => {
  await postStartToken(api, { lookupId: "LH400_2025-03-05_FRA" });
  const fetchLegs = vi.spyOn(dependencies.flightProvider, "fetchLegs");

  await runCyclesUntil("2025-03-05T09:00Z", 60);

  expect(fetchLegs).toHaveBeenCalledTimes(1);
});
