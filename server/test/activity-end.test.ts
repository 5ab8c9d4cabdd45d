import { expect, vi } from "vitest";

import type { ApnsMock } from "../dev/mocks/apns-mock.ts";
import type { Dependencies } from "../src/dependencies.ts";
import {
  test as baseTest,
  FLIGHT_ID,
  listEvents,
  omitUpdates,
  postStartToken,
  postUpdateToken,
  UPDATE_TOKEN,
} from "./support/follow-fixtures.ts";

const SQ22 = "SQ22_2025-03-03_SIN";
const NEW_TOKEN = "9".repeat(16);
const TOO_MANY_REQUESTS = { status: 429, reason: "TooManyRequests" };
const SERVICE_UNAVAILABLE = { status: 503, reason: "ServiceUnavailable" };

const test = baseTest.extend<{
  /** Renews an activity at 23:25. APNs accepts the start, and answers the end with `refusal`. */
  renewActivity: (refusal: ApnsMock["refusal"]) => Promise<void>;
}>({
  renewActivity: ({ api, apns, clock, dependencies, runCycleAt }, provide) =>
    provide(async (refusal) => {
      clock.set("2025-03-02T15:40Z");
      await postStartToken(api, { lookupId: SQ22 });
      await postUpdateToken(api, { lookupId: SQ22 });
      refuseAfterNextPush(dependencies, apns, refusal);
      await runCycleAt("2025-03-02T23:25Z");
      apns.refusal = null;
    }),
});

function refuseAfterNextPush(
  { pushSender }: Dependencies,
  apns: ApnsMock,
  refusal: ApnsMock["refusal"],
): void {
  if (!pushSender) throw new Error("Expected dependencies.pushSender");
  const { sendPush } = pushSender;
  vi.spyOn(pushSender, "sendPush").mockImplementationOnce((push, token) =>
    sendPush(push, token).finally(() => (apns.refusal = refusal)),
  );
}

function listTokenEvents(apns: ApnsMock, token: string): string[] {
  return listEvents(apns.pushes.filter((push) => push.token === token));
}

test.for([
  [TOO_MANY_REQUESTS, ["end 23:25", "end 23:27"]],
  [SERVICE_UNAVAILABLE, ["end 23:25", "end 23:40"]],
  [{ status: 410, reason: "ExpiredToken" }, ["end 23:25"]],
] as const)(
  "after %j, a renewed activity gets %j",
  async ([refusal, expectedEvents], { apns, renewActivity, runCyclesUntil }) => {
    await renewActivity(refusal);

    await runCyclesUntil("2025-03-02T23:59Z", 1);

    expect(listTokenEvents(apns, UPDATE_TOKEN)).toEqual(expectedEvents);
  },
);

test("the end is retried after the app has posted the new activity's token", async ({
  api,
  apns,
  renewActivity,
  runCycleAt,
}) => {
  await renewActivity(SERVICE_UNAVAILABLE);
  await postUpdateToken(api, { lookupId: SQ22, pushToken: NEW_TOKEN });

  await runCycleAt("2025-03-02T23:40Z");

  expect(listTokenEvents(apns, UPDATE_TOKEN)).toEqual(["end 23:25", "end 23:40"]);
});

test("the end is retried after the follow was deleted", async ({
  api,
  apns,
  renewActivity,
  runCycleAt,
}) => {
  await renewActivity(SERVICE_UNAVAILABLE);
  await api.delete(`/follow/${FLIGHT_ID}`).expect(204);

  await runCycleAt("2025-03-02T23:40Z");

  expect(listTokenEvents(apns, UPDATE_TOKEN)).toEqual(["end 23:25", "end 23:40"]);
});

test("a pending end does not delay the new activity's updates", async ({
  api,
  apns,
  renewActivity,
  runCycleAt,
}) => {
  await renewActivity(SERVICE_UNAVAILABLE);
  await postUpdateToken(api, { lookupId: SQ22, pushToken: NEW_TOKEN });

  await runCycleAt("2025-03-02T23:26Z");

  expect(listTokenEvents(apns, NEW_TOKEN)).toEqual(["update 23:26"]);
});

test("failed updates do not use up the attempts of the final end", async ({
  api,
  apns,
  clock,
  runCyclesUntil,
}) => {
  clock.set("2025-03-02T18:00Z");
  await postUpdateToken(api);
  apns.refusal = SERVICE_UNAVAILABLE;
  await runCyclesUntil("2025-03-02T19:30Z", 15);
  apns.refusal = null;

  await runCyclesUntil("2025-03-02T20:30Z", 15);

  expect(listEvents(omitUpdates(apns.pushes))).toEqual(["end 19:30", "end 19:45"]);
});
