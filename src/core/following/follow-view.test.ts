import fc from "fast-check";
import { describe, expect, test } from "vitest";

import type { Flight } from "@/core/flights/flight";
import { buildFlightRecord } from "@/core/flights/save-flight";
import { getDistanceKm } from "@/core/geo/great-circle";
import { buildSampleFlight, type SampleFlight } from "@dev/sample-flights";
import {
  buildStatus,
  DURATION_MIN,
  LABRADOR_SEA,
  LH400,
  LIVE_PROPS,
  toEpochMs,
  toInstant,
} from "@test/following";

import { buildActivityContent } from "./activity-content";
import { deriveFollowView, type Follow, type FollowInput } from "./follow-view";

function buildInput(follow: Partial<Follow> = {}, sample: SampleFlight = {}): FollowInput {
  const input = buildSampleFlight({ ...LH400, ...sample });
  const flight: Flight = { ...input, ...buildFlightRecord(input, "flight-id", toInstant(0)) };
  return {
    flight,
    route: [flight.departureAirport, flight.arrivalAirport],
    settings: { lockScreenEnabled: true },
    follow: { state: "waiting", startError: null, lastStatus: null, serverFollow: null, ...follow },
  };
}

function deriveViewAt(minute: number, input = buildInput()) {
  return deriveFollowView(input, toEpochMs(minute));
}

function buildContentAt(minute: number, input = buildInput()) {
  return buildActivityContent(deriveViewAt(minute, input), toEpochMs(minute));
}

describe("start and end", () => {
  test.each([
    [-31, false],
    [-30, true],
    [30, true],
    [31, false],
  ])("at minute %i the automatic start is %s", (minute, expected) => {
    expect(deriveViewAt(minute).isShown).toBe(expected);
  });

  test("nothing is shown with the setting off", () => {
    const input = { ...buildInput({ state: "active" }), settings: { lockScreenEnabled: false } };
    expect(deriveViewAt(0, input).isShown).toBe(false);
  });

  test("a stopped flight does not start by itself", () => {
    expect(deriveViewAt(0, buildInput({ state: "stopped" })).isShown).toBe(false);
  });

  test("a 00:10 departure starts at 23:40 the day before", () => {
    const input = buildInput({}, { route: "SIN-EWR", departure: "2025-03-03T00:10" });
    const isShownAt = (time: string) => deriveFollowView(input, Date.parse(time)).isShown;
    expect(isShownAt("2025-03-02T23:39+08:00")).toBe(false);
    expect(isShownAt("2025-03-02T23:40+08:00")).toBe(true);
  });

  test("the Follow button works until arrival", () => {
    expect(deriveViewAt(DURATION_MIN - 1).canStart).toBe(true);
    expect(deriveViewAt(DURATION_MIN).canStart).toBe(false);
  });

  test("following ends 30 minutes after arrival", () => {
    const input = buildInput({ state: "active" });
    expect(deriveViewAt(DURATION_MIN + 29, input).isShown).toBe(true);
    expect(deriveViewAt(DURATION_MIN + 30, input)).toBeNull();
  });

  test("a flight without times cannot be followed", () => {
    expect(deriveViewAt(0, buildInput({}, { schedDep: null, schedArr: null }))).toBeNull();
  });

  test("a cancellation stays for 30 minutes", () => {
    const lastStatus = buildStatus(-10, { phase: "cancelled", source: "estimate" });
    const input = buildInput({ state: "active", lastStatus });
    expect(deriveViewAt(19, input)).toMatchObject({
      isShown: true,
      position: { phase: "cancelled" },
    });
    expect(deriveViewAt(20, input)).toBeNull();
  });
});

describe("a two-hour delay", () => {
  const lastStatus = buildStatus(-20, {
    source: "estimate",
    phase: "scheduled",
    departureAt: toInstant(120),
    arrivalAt: toInstant(DURATION_MIN + 120),
  });

  test("keeps the aircraft on the ground", () => {
    expect(buildContentAt(60, buildInput({ lastStatus })).props).toMatchObject({
      phase: "scheduled",
      positionText: "in Frankfurt",
      departureTime: "12:55",
      arrivalTime: "15:45",
      delayMin: 120,
    });
  });

  test("extends the automatic start", () => {
    expect(deriveViewAt(150, buildInput({ lastStatus })).isShown).toBe(true);
  });

  test("postpones the end", () => {
    const input = buildInput({ state: "active", lastStatus });
    expect(deriveViewAt(DURATION_MIN + 149, input).isShown).toBe(true);
  });

  test("moves the arrival when only the actual departure is known", () => {
    const input = buildInput({}, { actualDep: toInstant(120) });
    expect(deriveViewAt(130, input).times.arrivalAtMs).toBe(toEpochMs(DURATION_MIN + 120));
  });
});

describe("position", () => {
  test("an estimate has covered elapsed over total time of the distance", () => {
    const input = buildInput();
    fc.assert(
      fc.property(fc.integer({ min: 0, max: DURATION_MIN }), (minute) => {
        const coveredKm = getDistanceKm(input.route[0], deriveViewAt(minute, input).position);
        expect(coveredKm / input.flight.distanceKm).toBeCloseTo(minute / DURATION_MIN, 5);
      }),
    );
  });

  test("an estimate follows the bends of the route", () => {
    const route = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 10 },
      { lat: 30, lon: 10 },
    ];
    const { position } = deriveViewAt(DURATION_MIN / 2, { ...buildInput(), route });
    expect([position.lat, position.lon]).toEqual([expect.closeTo(10), expect.closeTo(10)]);
  });

  test("a same-airport flight is estimated at its airport", () => {
    const input = buildInput({}, { route: "FRA-FRA" });
    expect(getDistanceKm(deriveViewAt(20, input).position, input.route[0])).toBe(0);
  });

  test.each([
    [14, "live"],
    [15, "estimate"],
  ])("a live position that is %i minutes old has source %s", (ageMin, expected) => {
    const input = buildInput({ lastStatus: buildStatus(300) });
    expect(deriveViewAt(300 + ageMin, input).position.source).toBe(expected);
  });

  test("the server's own estimate is never labelled live", () => {
    const input = buildInput({ lastStatus: buildStatus(300, { source: "estimate" }) });
    expect(deriveViewAt(300, input).position.source).toBe("estimate");
  });

  test("an estimate continues from the last live position", () => {
    const { position } = deriveViewAt(315, buildInput({ lastStatus: buildStatus(300) }));
    expect(getDistanceKm(position, LABRADOR_SEA)).toBeLessThan(200);
  });
});

describe("content", () => {
  test("has the same props that the server would push", () => {
    expect(buildContentAt(305, buildInput({ lastStatus: buildStatus(300) })).props).toEqual(
      LIVE_PROPS,
    );
  });

  test("turns stale 15 minutes after its position", () => {
    const input = buildInput({ lastStatus: buildStatus(300) });
    expect(buildContentAt(305, input).staleAtMs).toBe(toEpochMs(315));
  });

  test("turns stale at arrival if that comes first", () => {
    expect(buildContentAt(DURATION_MIN - 5).staleAtMs).toBe(toEpochMs(DURATION_MIN));
  });

  test("counts the days to an overnight arrival", () => {
    const input = buildInput({}, { route: "FRA-SIN", durationMin: 735 });
    expect(buildContentAt(0, input).props.arrivalDayOffset).toBe(1);
  });
});
