import { createFakeUpstreams } from "../../dev/fakes/create-fake-upstreams.ts";
import { type ApnsMock, type ReceivedPush, startApnsMock } from "../../dev/mocks/apns-mock.ts";
import { createFollowUpdater } from "../../src/core/follow/update-cycle.ts";
import { MINUTE_MS } from "../../src/core/time.ts";
import type { Dependencies } from "../../src/dependencies.ts";
import { flightActivityPropsSchema, type FollowRequest } from "../../src/schemas/follow.ts";
import { type ApiClient, test as baseTest } from "./fixtures.ts";

export const FLIGHT_ID = "0b9c7f1e-5a43-4c7d-9a55-2f6d1c8e4b01";
export const OTHER_FLIGHT_ID = "0b9c7f1e-5a43-4c7d-9a55-2f6d1c8e4b02";
export const START_TOKEN = "5a".repeat(80);
export const UPDATE_TOKEN = "7b".repeat(80);
/** Scheduled from 09:55 to 18:45 UTC, and flown from 10:07 to 18:57. */
export const LH400 = "LH400_2025-03-02_FRA";

interface Fixtures {
  apns: ApnsMock;
  /** The canned flights of the dev entry, and the production APNs sender. */
  dependencies: Dependencies;
  runCycleAt: (instant: string) => Promise<void>;
  /** Runs a cycle now and after every `stepMin` up to `instant`. */
  runCyclesUntil: (instant: string, stepMin: number) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
  apns: async ({}, provide) => {
    const apns = await startApnsMock();
    await provide(apns);
    apns.close();
  },
  dependencies: async ({ dependencies, apns }, provide) => {
    const pushSender = apns.createSender(dependencies.logger);
    const upstreams = createFakeUpstreams(dependencies.logger, dependencies.getNow);
    await provide({ ...dependencies, ...upstreams, pushSender });
    await pushSender.close();
  },
  runCycleAt: ({ dependencies, clock }, provide) =>
    provide((instant) => {
      clock.set(instant);
      return createFollowUpdater(dependencies)();
    }),
  runCyclesUntil: ({ dependencies, clock }, provide) =>
    provide(async (instant, stepMin) => {
      for (; clock.nowMs <= Date.parse(instant); clock.nowMs += stepMin * MINUTE_MS) {
        await createFollowUpdater(dependencies)();
      }
    }),
});

export function postStartToken(api: ApiClient, overrides: Partial<FollowRequest> = {}) {
  const body = { flightId: FLIGHT_ID, lookupId: LH400, pushToken: START_TOKEN, tokenType: "start" };
  return api.post("/follow").send({ ...body, ...overrides });
}

export function postUpdateToken(api: ApiClient, overrides: Partial<FollowRequest> = {}) {
  return postStartToken(api, { pushToken: UPDATE_TOKEN, tokenType: "update", ...overrides });
}

export function getProps({ payload }: ReceivedPush) {
  return flightActivityPropsSchema.parse(JSON.parse(payload.aps["content-state"].props));
}

/** Each push as `start 09:25`, in UTC. */
export function listEvents(pushes: ReceivedPush[]) {
  return pushes.map(({ payload: { aps } }) => {
    const time = new Date(aps.timestamp * 1000).toISOString().slice(11, 16);
    return `${aps.event} ${time}`;
  });
}

export function omitUpdates(pushes: ReceivedPush[]) {
  return pushes.filter((push) => push.payload.aps.event !== "update");
}
