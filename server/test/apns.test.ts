import { verify } from "node:crypto";

import { expect } from "vitest";

import { follows, pendingEnds } from "../src/db/schema.ts";
import {
  FLIGHT_ID,
  getProps,
  listEvents,
  postStartToken,
  postUpdateToken,
  START_TOKEN,
  test,
  UPDATE_TOKEN,
} from "./support/follow-fixtures.ts";

const TOO_MANY_REQUESTS = { status: 429, reason: "TooManyRequests" };

test("a start push has the payload that expo-widgets decodes", async ({
  api,
  apns,
  runCycleAt,
}) => {
  await postStartToken(api);

  await runCycleAt("2025-03-02T09:25Z");

  const timestamp = Date.parse("2025-03-02T09:25Z") / 1000;
  const [{ token, headers, payload }] = apns.pushes;
  expect(token).toBe(START_TOKEN);
  expect(headers).toMatchObject({
    "apns-push-type": "liveactivity",
    "apns-topic": "com.example.overwing.push-type.liveactivity",
    "apns-priority": "10",
    "apns-expiration": String(timestamp + 900),
  });
  expect(payload).toEqual({
    aps: {
      event: "start",
      timestamp,
      "stale-date": timestamp + 900,
      "content-state": { name: "FlightActivity", props: expect.any(String) },
      "attributes-type": "LiveActivityAttributes",
      attributes: { url: `overwing://flights/${FLIGHT_ID}` },
      alert: { title: "LH400 to JFK", body: "Departs at 11:07" },
      "input-push-token": 1,
    },
  });
});

test("a push is signed with the team's key", async ({ api, apns, runCycleAt }) => {
  await postStartToken(api);

  await runCycleAt("2025-03-02T09:25Z");

  const jwt = String(apns.pushes[0].headers.authorization).replace("bearer ", "");
  const [header, claims, signature] = jwt.split(".");
  const key = { key: apns.publicKey, dsaEncoding: "ieee-p1363" } as const;
  const signedBytes = Buffer.from(`${header}.${claims}`);
  expect(verify("sha256", signedBytes, key, Buffer.from(signature, "base64url"))).toBe(true);
});

test("an update turns stale 15 minutes after its position", async ({ api, apns, runCycleAt }) => {
  await postUpdateToken(api);

  await runCycleAt("2025-03-02T12:00:10Z");

  const [push] = apns.pushes;
  expect(getProps(push).positionAtMs).toBe(Date.parse("2025-03-02T12:00Z"));
  expect(push.payload.aps["stale-date"]).toBe(Date.parse("2025-03-02T12:15Z") / 1000);
});

test("updates come every five minutes, and at once for a new phase", async ({
  api,
  apns,
  clock,
  runCyclesUntil,
}) => {
  clock.set("2025-03-02T10:00Z");
  await postUpdateToken(api);

  await runCyclesUntil("2025-03-02T10:13Z", 1);

  const priorities = apns.pushes.map((push) => push.headers["apns-priority"]);
  expect(listEvents(apns.pushes)).toEqual([
    "update 10:00",
    "update 10:05",
    "update 10:07",
    "update 10:12",
  ]);
  expect(priorities).toEqual(["5", "5", "10", "5"]);
});

test("backs off exponentially on 429", async ({ api, apns, clock, runCyclesUntil }) => {
  clock.set("2025-03-02T12:00Z");
  await postUpdateToken(api);
  apns.refusal = TOO_MANY_REQUESTS;

  await runCyclesUntil("2025-03-02T12:20Z", 1);

  expect(listEvents(apns.pushes)).toEqual([
    "update 12:00",
    "update 12:02",
    "update 12:06",
    "update 12:14",
  ]);
});

test("waits 15 minutes after a 5xx", async ({ api, apns, clock, runCyclesUntil }) => {
  clock.set("2025-03-02T12:00Z");
  await postUpdateToken(api);
  apns.refusal = { status: 503, reason: "ServiceUnavailable" };

  await runCyclesUntil("2025-03-02T12:20Z", 1);

  expect(listEvents(apns.pushes)).toEqual(["update 12:00", "update 12:15"]);
});

test("retries a refused start", async ({ api, apns, runCycleAt, runCyclesUntil }) => {
  await postStartToken(api);
  apns.refusal = TOO_MANY_REQUESTS;
  await runCycleAt("2025-03-02T09:25Z");
  apns.refusal = null;

  await runCyclesUntil("2025-03-02T09:35Z", 1);

  expect(listEvents(apns.pushes)).toEqual(["start 09:25", "start 09:27"]);
});

test("gives up a refused end after five attempts and deletes the follow", async ({
  api,
  apns,
  clock,
  database,
  runCyclesUntil,
}) => {
  await postUpdateToken(api);
  apns.refusal = TOO_MANY_REQUESTS;
  clock.set("2025-03-02T19:30Z");

  await runCyclesUntil("2025-03-02T21:00Z", 5);

  expect(apns.pushes).toHaveLength(5);
  expect(await database.$count(follows)).toBe(0);
  expect(await database.$count(pendingEnds)).toBe(0);
});

test("drops only the refused token on 410", async ({ api, apns, database, runCycleAt }) => {
  await postStartToken(api);
  await postUpdateToken(api);
  apns.refusal = { status: 410, reason: "ExpiredToken" };

  await runCycleAt("2025-03-02T12:00Z");

  expect(await database.select().from(follows)).toMatchObject([
    { startToken: START_TOKEN, updateToken: null },
  ]);
});

test("the log of a refused push holds the reason but not the token", async ({
  api,
  apns,
  logLines,
  runCycleAt,
}) => {
  await postUpdateToken(api);
  apns.refusal = { status: 400, reason: "BadDeviceToken" };

  await runCycleAt("2025-03-02T12:00Z");

  expect(logLines.join()).toContain("BadDeviceToken");
  expect(logLines.join()).not.toContain(UPDATE_TOKEN);
});

test("a new start token is tried without waiting for the old one's backoff", async ({
  api,
  apns,
  runCycleAt,
}) => {
  await postStartToken(api);
  apns.refusal = { status: 400, reason: "BadDeviceToken" };
  await runCycleAt("2025-03-02T09:25Z");
  await postStartToken(api, { pushToken: "9".repeat(16) });

  await runCycleAt("2025-03-02T09:26Z");

  expect(listEvents(apns.pushes)).toEqual(["start 09:25", "start 09:26"]);
});
