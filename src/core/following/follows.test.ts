import { expect, test } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { addSampleFlight } from "@dev/sample-flights";
import { buildStatus, DURATION_MIN, setUpFollowing, toEpochMs, toInstant } from "@test/following";

import {
  findFollowViewAmongLegs,
  getReportedPhases,
  saveFollowStatus,
  startFollowing,
} from "./follows";

test("a late flight is still in progress after its scheduled arrival", async () => {
  const { services, database, flightId, setClock } = await setUpFollowing();
  const status = buildStatus(300, { arrivalAt: toInstant(DURATION_MIN + 120) });
  saveFollowStatus(database, { flightId, status });
  setClock(DURATION_MIN + 60);
  expect(getReportedPhases(services)).toEqual({ [flightId]: "inProgress" });
});

test("a flight that landed an hour early stays past when its follow ends", async () => {
  const { services, database, flightId, setClock } = await setUpFollowing();
  const landingMinute = DURATION_MIN - 60;
  const status = buildStatus(landingMinute, {
    phase: "landed",
    arrivalAt: toInstant(landingMinute),
  });
  saveFollowStatus(database, { flightId, status });
  setClock(landingMinute + 45);
  expect(getReportedPhases(services)).toEqual({ [flightId]: "past" });
});

test("a landed leg knows that the next one has replaced it", async () => {
  const { services, database, flightId, setClock } = await setUpFollowing();
  startFollowing(database, flightId);
  addSampleFlight(services, { route: "JFK-BOS", departure: toEpochMs(DURATION_MIN + 40) });
  setClock(DURATION_MIN + 10);
  expect(findFollowViewAmongLegs(services, flightId).isShown).toBe(false);
});

test("a tap on the reminder of a deleted flight is ignored", async () => {
  const { services, database, flightId } = await setUpFollowing();
  deleteFlight(services, flightId);
  expect(() => startFollowing(database, flightId)).not.toThrow();
});
