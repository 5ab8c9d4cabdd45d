import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";

import { yieldToEventLoop } from "@/core/cancellation";
import { deleteFlight } from "@/core/flights/delete-flight";
import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { updateFlight } from "@/core/flights/save-flight";
import { POINTS_PER_STEP } from "@/core/steps";
import { deleteAllData } from "@/core/storage/delete-all-data";
import { setCondition } from "@dev/fakes/controls";
import { addSampleFlight, getSampleAirport } from "@dev/sample-flights";
import { dumpTables, failWrites } from "@test/failures";
import { createFix, createLeg, createRecordingFixture, getTime } from "@test/recording";

import { getGpsStatus } from "./gps-status";
import {
  hasFailedWrite,
  reconcileRecording,
  startRecording,
  stopRecording,
} from "./phone-recording";

const DAY_SEC = 86_400;

async function startFixture() {
  const fixture = await createRecordingFixture();
  await fixture.start();
  return fixture;
}

describe("starting", () => {
  it.each([
    ["grantsWhenAsked", "askable"],
    ["denied", "denied"],
    ["allowOnce", "foregroundOnly"],
    ["approximate", "approximate"],
    ["servicesOff", "servicesOff"],
  ])("creates no recording when the permission is %s", async (permission, expectedAccess) => {
    const fixture = await createRecordingFixture();
    setCondition("locationPermission", permission);
    expect(await fixture.start()).toBe(expectedAccess);
    expect(fixture.listRecordings()).toEqual([]);
  });

  it("refuses a second recording, also of another flight", async () => {
    const { services } = await startFixture();
    await expect(startRecording(services, addSampleFlight(services))).rejects.toMatchObject({
      code: "recording_in_progress",
    });
  });

  it("creates one recording from two simultaneous starts", async () => {
    const fixture = await createRecordingFixture();
    await Promise.allSettled([fixture.start(), fixture.start()]);
    expect(fixture.listRecordings()).toHaveLength(1);
  });

  it("leaves no recording when location updates do not start", async () => {
    const fixture = await createRecordingFixture();
    vi.spyOn(fixture.services.locationProvider, "startUpdates").mockRejectedValue(new Error());
    await expect(fixture.start()).rejects.toMatchObject({ code: "recording_start_failed" });
    expect(fixture.listRecordings()).toEqual([]);
  });
});

describe("ending", () => {
  it("stops location updates at Stop", async () => {
    const { services } = await startFixture();
    await stopRecording(services);
    expect(services.locationProvider.isRunning()).toBe(false);
  });

  it("marks a recording without a track as failed and leaves the route alone", async () => {
    const fixture = await createRecordingFixture();
    await fixture.record([createFix(0, 0)]);
    expect(fixture.listRecordings()[0].state).toBe("failed");
    expect(fixture.getFlight().routeSource).toBe("greatCircle");
  });

  it("stops by itself after a landing and leaves out the ride home", async () => {
    const fixture = await startFixture();
    await fixture.deliver([...createLeg(0, 300, 100), ...createLeg(305, 1200, 0, 30_000)]);
    await fixture.deliver(createLeg(1205, 1800, 25, 30_000));
    expect(fixture.listRecordings()[0]).toMatchObject({ state: "stopped", stopReason: "landing" });
    expect(fixture.listStoredSeconds().at(-1)).toBe(1200);
    expect(fixture.services.locationProvider.isRunning()).toBe(false);
  });

  it("stops by itself after 24 h", async () => {
    const fixture = await startFixture();
    await fixture.deliver(createLeg(DAY_SEC - 5, DAY_SEC + 5, 1));
    expect(fixture.listRecordings()[0].stopReason).toBe("timeLimit");
    expect(fixture.listStoredSeconds()).toEqual([DAY_SEC - 5, DAY_SEC]);
  });

  it("stops location updates at the next batch after the flight is deleted", async () => {
    const fixture = await startFixture();
    deleteFlight(fixture.services, fixture.flightId);
    await fixture.deliver([createFix(0, 0)]);
    expect(fixture.services.locationProvider.isRunning()).toBe(false);
  });
});

describe("Stop of a recording that is long enough to yield", () => {
  const END_SECOND = POINTS_PER_STEP * 5;

  async function startLongFixture() {
    const fixture = await startFixture();
    await fixture.deliver(createLeg(0, END_SECOND, 200));
    return fixture;
  }

  it("lets a timer run before it has finished", async () => {
    const fixture = await startLongFixture();
    const stateAtTimer = yieldToEventLoop().then(() => fixture.listRecordings()[0].state);
    await stopRecording(fixture.services);
    expect(await stateAtTimer).toBe("recording");
  });

  it("saves the route that a refresh derives", async () => {
    const fixture = await startLongFixture();
    await stopRecording(fixture.services);
    const tables = dumpTables(fixture.database);
    refreshFlightRoute(fixture.database, fixture.flightId);
    expect(tables).toEqual(dumpTables(fixture.database));
  });

  it("leaves out a fix that arrives meanwhile", async () => {
    const fixture = await startLongFixture();
    const stopping = stopRecording(fixture.services);
    await fixture.deliver([createFix(END_SECOND + 5, (END_SECOND + 5) * 200)]);
    await stopping;
    expect(fixture.listStoredSeconds().at(-1)).toBe(END_SECOND);
  });

  it("keeps a location task pending until it has finished", async () => {
    const fixture = await startLongFixture();
    const stopping = stopRecording(fixture.services);
    await fixture.deliver([createFix(END_SECOND + 5, (END_SECOND + 5) * 200)]);
    expect(fixture.listRecordings()).toMatchObject([{ state: "stopped" }]);
    await stopping;
  });

  it("stores a fix that arrives meanwhile if the route cannot be saved", async () => {
    const fixture = await startLongFixture();
    failWrites(fixture.database, "INSERT", "flight_routes");
    await Promise.allSettled([
      stopRecording(fixture.services),
      fixture.deliver([createFix(END_SECOND + 5, (END_SECOND + 5) * 200)]),
    ]);
    expect(fixture.listStoredSeconds().at(-1)).toBe(END_SECOND + 5);
  });

  it("routes to an airport that was changed meanwhile", async () => {
    const fixture = await startLongFixture();
    const arrivalAirport = getSampleAirport("BOS");
    const stopping = stopRecording(fixture.services);
    updateFlight(fixture.database, fixture.flightId, { ...fixture.getFlight(), arrivalAirport });
    await stopping;
    expect(fixture.getRoute()).toMatchObject({ source: "gps" });
    expect(fixture.getRoute().vertices.at(-1)?.lon).toBe(arrivalAirport.lon);
  });

  it("stops location updates if the flight is deleted meanwhile", async () => {
    const { services, flightId } = await startLongFixture();
    const stopping = stopRecording(services);
    deleteFlight(services, flightId);
    await stopping;
    expect(services.locationProvider.isRunning()).toBe(false);
  });

  it("keeps recording if the route cannot be saved", async () => {
    const fixture = await startLongFixture();
    failWrites(fixture.database, "INSERT", "flight_routes");
    await expect(stopRecording(fixture.services)).rejects.toThrow();
    await fixture.deliver([createFix(END_SECOND + 5, (END_SECOND + 5) * 200)]);
    expect(fixture.listStoredSeconds().at(-1)).toBe(END_SECOND + 5);
  });
});

describe("reconciling", () => {
  it("resumes an interrupted recording as the same recording", async () => {
    const fixture = await startFixture();
    await fixture.deliver(createLeg(0, 5, 240));
    await fixture.services.locationProvider.stopUpdates();

    await reconcileRecording(fixture.services);
    await fixture.deliver([createFix(600, 144_000)]);

    expect(fixture.services.locationProvider.isRunning()).toBe(true);
    expect(fixture.listStoredSeconds()).toEqual([0, 5, 600]);
  });

  it("ends a recording that was interrupted more than 24 h ago at its last point", async () => {
    const fixture = await startFixture();
    await fixture.deliver(createLeg(0, 5, 240));
    fixture.setSecond(3 * DAY_SEC);
    await reconcileRecording(fixture.services);
    expect(fixture.listRecordings()[0]).toMatchObject({
      state: "stopped",
      pointCount: 2,
      endedAt: "2025-03-02T09:55:05.000Z",
    });
  });

  it("keeps the recording open while permission is withdrawn", async () => {
    const fixture = await startFixture();
    setCondition("locationPermission", "denied");
    await reconcileRecording(fixture.services);
    expect(fixture.listRecordings()[0].state).toBe("recording");
  });

  it("stops location updates after Delete all data", async () => {
    const { services } = await startFixture();
    deleteAllData(services);
    await reconcileRecording(services);
    expect(services.locationProvider.isRunning()).toBe(false);
  });
});

describe("a failed write", () => {
  /** Fails the second batch at its last statement, after its points were inserted. */
  async function failSecondBatch() {
    const fixture = await startFixture();
    await fixture.deliver(createLeg(0, 5, 240));
    fixture.database.run(
      sql`create trigger failure before update on recordings begin select raise(abort, 'full'); end`,
    );
    await fixture.deliver(createLeg(10, 15, 240, 2400));
    fixture.database.run(sql`drop trigger failure`);
    return fixture;
  }

  it("is reported, and keeps exactly what was stored before", async () => {
    const fixture = await failSecondBatch();
    expect(hasFailedWrite(fixture.listRecordings()[0].id)).toBe(true);
    expect(fixture.listStoredSeconds()).toEqual([0, 5]);
  });

  it("is retried with the next batch", async () => {
    const fixture = await failSecondBatch();
    await fixture.deliver([createFix(20, 4800)]);
    expect(hasFailedWrite(fixture.listRecordings()[0].id)).toBe(false);
    expect(fixture.listStoredSeconds()).toEqual([0, 5, 10, 15, 20]);
  });

  it("is retried at Stop", async () => {
    const fixture = await failSecondBatch();
    await stopRecording(fixture.services);
    expect(fixture.listStoredSeconds()).toEqual([0, 5, 10, 15]);
  });
});

describe("the GPS status", () => {
  it.each([
    ["no fix yet", [], 599, "searching", false],
    ["no fix for 10 min", [], 600, "weak", true],
    ["a recent accurate fix", [createFix(700, 0)], 710, "fixing", false],
    ["an accurate fix a minute ago", [createFix(700, 0)], 760, "searching", false],
    ["a recent inaccurate fix", [createFix(10, 0, 400)], 20, "weak", false],
    ["only inaccurate fixes for 10 min", [createFix(600, 0, 400)], 610, "weak", true],
  ])("describes %s", async (_name, fixes, second, state, needsSignalHint) => {
    const fixture = await startFixture();
    await fixture.deliver(fixes);
    const status = getGpsStatus(fixture.listRecordings()[0], getTime(second));
    expect(status).toMatchObject({ state, needsSignalHint });
  });
});
