import { randomUUID } from "node:crypto";

import { expect, vi } from "vitest";

import { MAX_FOLLOWS_PER_INSTALL } from "../src/core/follow/follows.ts";
import { purgeExpiredData } from "../src/core/purge.ts";
import { followedLegs, follows } from "../src/db/schema.ts";
import { followResponseSchema } from "../src/schemas/follow.ts";
import { startApi } from "./support/fixtures.ts";
import {
  FLIGHT_ID,
  LH400,
  postStartToken,
  postUpdateToken,
  START_TOKEN,
  test,
  UPDATE_TOKEN,
} from "./support/follow-fixtures.ts";

const FOLLOW_URL = `/follow/${FLIGHT_ID}`;

test("a new follow returns the flight's status", async ({ api }) => {
  const { body } = await postStartToken(api).expect(200);

  expect(followResponseSchema.parse(body)).toEqual({
    flightId: FLIGHT_ID,
    lookupId: LH400,
    status: {
      lat: expect.closeTo(50.03, 1),
      lon: expect.closeTo(8.56, 1),
      remainingMin: 777,
      source: "estimate",
      at: "2025-03-02T06:00:00.000Z",
      phase: "scheduled",
      departureAt: "2025-03-02T10:07:00.000Z",
      arrivalAt: "2025-03-02T18:57:00.000Z",
    },
  });
});

test("tokenType defaults to the token of a running activity", async ({ api, database }) => {
  await postUpdateToken(api, { tokenType: undefined }).expect(200);

  expect(await database.select().from(follows)).toMatchObject([{ updateToken: UPDATE_TOKEN }]);
});

test("repeated posts keep one follow with one token of each type", async ({ api, database }) => {
  await Promise.all([postStartToken(api), postUpdateToken(api), postStartToken(api)]);

  expect(await database.select().from(follows)).toMatchObject([
    { startToken: START_TOKEN, updateToken: UPDATE_TOKEN },
  ]);
});

test("a follow without a token gets live positions by polling", async ({ api, runCycleAt }) => {
  await postStartToken(api, { pushToken: null }).expect(200);

  await runCycleAt("2025-03-02T12:00Z");

  const { body } = await api.get(FOLLOW_URL).expect(200);
  expect(body.status).toMatchObject({ source: "live", phase: "airborne", remainingMin: 417 });
});

test("a position turns into an estimate after 15 minutes", async ({ api, runCycleAt, clock }) => {
  await postStartToken(api, { pushToken: null });
  await runCycleAt("2025-03-02T12:00Z");

  clock.set("2025-03-02T12:14:59Z");
  expect((await api.get(FOLLOW_URL)).body.status.source).toBe("live");
  clock.set("2025-03-02T12:15Z");
  expect((await api.get(FOLLOW_URL)).body.status.source).toBe("estimate");
});

test("a token of a followed leg is saved while the provider is down", async ({
  api,
  dependencies,
  clock,
}) => {
  await postStartToken(api);
  clock.set("2025-03-02T09:30Z");
  vi.spyOn(dependencies.flightProvider, "fetchLegs").mockRejectedValue(new Error("Unreachable"));

  expect((await postUpdateToken(api)).status).toBe(200);
});

test("DELETE removes the follow and can be repeated", async ({ api, database }) => {
  await postStartToken(api);

  await api.delete(FOLLOW_URL).expect(204);
  await api.delete(FOLLOW_URL).expect(204);

  expect(await database.$count(follows)).toBe(0);
});

test("an install cannot read another's follow", async ({ api, dependencies }) => {
  await postStartToken(api);
  const otherInstall = await startApi(dependencies);

  expect((await otherInstall.get(FOLLOW_URL).expect(404)).body.code).toBe("follow_not_found");
});

test("an install cannot end another's follow", async ({ api, dependencies }) => {
  await postStartToken(api);

  await (await startApi(dependencies)).delete(FOLLOW_URL).expect(204);

  expect((await api.get(FOLLOW_URL)).status).toBe(200);
});

test("an install cannot replace another's token", async ({ api, dependencies, database }) => {
  await postStartToken(api);

  await postStartToken(await startApi(dependencies), { pushToken: null }).expect(200);

  const rows = await database.select().from(follows);
  expect(rows.map((row) => row.startToken)).toContain(START_TOKEN);
});

test("concurrent posts do not exceed the cap per install", async ({ api, database }) => {
  const responses = await Promise.all(
    Array.from({ length: MAX_FOLLOWS_PER_INSTALL + 2 }, () =>
      postStartToken(api, { flightId: randomUUID() }),
    ),
  );

  expect(responses.filter(({ body }) => body.code === "follow_limit_reached")).toHaveLength(2);
  expect(await database.$count(follows)).toBe(MAX_FOLLOWS_PER_INSTALL);
});

test("an install at the cap can still post a token", async ({ api }) => {
  await postStartToken(api);
  for (let count = 1; count < MAX_FOLLOWS_PER_INSTALL; count++) {
    await postStartToken(api, { flightId: randomUUID() }).expect(200);
  }

  expect((await postUpdateToken(api)).status).toBe(200);
});

test.for([
  ["LH400_2025-03-01_FRA", 409, "flight_ended"],
  ["AF6_2025-03-02_CDG", 409, "flight_ended"],
  ["LH999_2025-03-02_FRA", 404, "leg_not_found"],
] as const)("following %s is refused with %i %s", async ([lookupId, status, code], { api }) => {
  expect((await postStartToken(api, { lookupId }).expect(status)).body.code).toBe(code);
});

test("the purge deletes only legs that nobody follows", async ({
  api,
  dependencies,
  database,
  clock,
}) => {
  await postStartToken(api, { lookupId: "KL1002_2025-03-02_LHR" });
  await postStartToken(api, { lookupId: LH400 });
  clock.set("2025-03-02T07:00Z");

  await purgeExpiredData(dependencies);

  expect(await database.select().from(followedLegs)).toMatchObject([{ lookupId: LH400 }]);
});
