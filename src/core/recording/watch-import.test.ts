import { sql } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getErrorCode } from "@/core/app-error";
import { deleteFlight } from "@/core/flights/delete-flight";
import { WATCH_INBOX_DIRECTORY } from "@/services/watch-link";
import { writeWatchChunk } from "@dev/fakes/watch-link";
import { createFix, createLeg, createRecordingFixture, getTime, START_TIME } from "@test/recording";

import { deleteRecording } from "./end-recording";
import { readLongestTrack } from "./recorded-track";
import { MAX_CHUNK_BYTES, type WatchChunk } from "./watch-chunk";
import { importWatchChunks } from "./watch-import";

async function createWatchFixture() {
  const fixture = await createRecordingFixture();
  const { services, flightId } = fixture;
  const createChunk = (changes: Partial<WatchChunk>): WatchChunk => ({
    version: 1,
    recordingId: "watch-1",
    flightId,
    startedAt: START_TIME,
    endedAt: null,
    fixes: [],
    ...changes,
  });
  return {
    ...fixture,
    createChunk,
    receive(changes: Partial<WatchChunk>) {
      writeWatchChunk(services.fileStore, createChunk(changes));
      importWatchChunks(services);
    },
    receiveText(text: string) {
      const bytes = new TextEncoder().encode(text);
      services.fileStore.writeBytes(`${WATCH_INBOX_DIRECTORY}/0.json`, bytes);
      importWatchChunks(services);
    },
    listInbox: () => services.fileStore.listFiles(WATCH_INBOX_DIRECTORY),
    listRouteSeconds: () =>
      readLongestTrack(fixture.database, flightId).map(({ t }) => (t - START_TIME) / 1000),
  };
}

function catchErrorCode(operation: () => void) {
  try {
    operation();
    return "none";
  } catch (error) {
    return getErrorCode(error) ?? error;
  }
}

describe("importing watch chunks", () => {
  it("makes a watch recording without a phone recording the route", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ fixes: createLeg(0, 2000, 240), endedAt: getTime(2000) });
    expect(fixture.listRecordings()).toMatchObject([{ device: "watch", state: "stopped" }]);
    expect(fixture.getRoute().source).toBe("gps");
    expect(fixture.listInbox()).toEqual([]);
  });

  it("reads a chunk whose optional properties Swift left out", async () => {
    const fixture = await createWatchFixture();
    fixture.receiveText(
      `{"version":1,"recordingId":"w","flightId":"${fixture.flightId}","startedAt":${START_TIME},
        "fixes":[{"t":${START_TIME},"lat":50.03,"lon":8.57,"accuracyM":12}]}`,
    );
    expect(fixture.listStoredSeconds("watch")).toEqual([0]);
  });

  it("applies the phone's filter", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({
      fixes: [createFix(0, 0), createFix(1, 0), createFix(6, 0, 300), createFix(7, 90_000)],
    });
    expect(fixture.listStoredSeconds("watch")).toEqual([0]);
  });

  it("adds nothing for a repeated chunk", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    expect(fixture.listRecordings()).toMatchObject([{ pointCount: 3 }]);
  });

  it("accepts chunks that arrive after the last one", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ endedAt: getTime(10) });
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    expect(fixture.listRecordings()).toMatchObject([{ state: "stopped", pointCount: 3 }]);
  });

  it("leaves out what the watch recorded after the landing", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ fixes: [...createLeg(0, 300, 100), ...createLeg(305, 1200, 0, 30_000)] });
    fixture.receive({ fixes: createLeg(1205, 1800, 25, 30_000), endedAt: getTime(1800) });
    expect(fixture.listStoredSeconds("watch").at(-1)).toBe(1200);
  });

  it("ends a watch recording that has sent no last chunk within 24 h", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    fixture.setSecond(86_400);
    importWatchChunks(fixture.services);
    expect(fixture.listRecordings()[0].state).toBe("stopped");
  });

  it("does not bring back a deleted recording", async () => {
    const fixture = await createWatchFixture();
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    deleteRecording(fixture.database, fixture.listRecordings()[0]);
    fixture.receive({ fixes: createLeg(15, 25, 240, 3600) });
    expect(fixture.listRecordings()).toEqual([]);
  });

  it("discards the chunks of a deleted flight", async () => {
    const fixture = await createWatchFixture();
    deleteFlight(fixture.services, fixture.flightId);
    fixture.receive({ fixes: createLeg(0, 10, 240) });
    expect([fixture.listRecordings(), fixture.listInbox()]).toEqual([[], []]);
  });

  it("keeps a chunk for the next attempt when the database rejects it", async () => {
    const fixture = await createWatchFixture();
    fixture.database.run(sql`PRAGMA query_only = true`);
    expect(() => fixture.receive({ fixes: createLeg(0, 10, 240) })).toThrow(/readonly|query/);
    fixture.database.run(sql`PRAGMA query_only = false`);
    importWatchChunks(fixture.services);
    expect(fixture.listStoredSeconds("watch")).toEqual([0, 5, 10]);
  });
});

describe("merging with the phone", () => {
  it("uses a watch point only where no phone point lies within 5 s, also after Stop", async () => {
    const fixture = await createWatchFixture();
    await fixture.record([createFix(0, 0), createFix(30, 7200)]);
    fixture.receive({ fixes: createLeg(0, 40, 240), endedAt: getTime(40) });
    expect(fixture.listRouteSeconds()).toEqual([0, 10, 15, 20, 30, 40]);
    expect(fixture.listStoredSeconds("watch")).toHaveLength(9);
  });

  it("keeps a watch recording apart from a phone recording that it does not overlap", async () => {
    const fixture = await createWatchFixture();
    await fixture.record(createLeg(0, 5, 240));
    fixture.receive({ startedAt: getTime(60), fixes: createLeg(60, 70, 240) });
    expect(fixture.listRouteSeconds()).toEqual([60, 65, 70]);
  });
});

describe("malformed chunks", () => {
  it("do not hold up the others", async () => {
    const fixture = await createWatchFixture();
    writeWatchChunk(fixture.services.fileStore, fixture.createChunk({ fixes: [createFix(0, 0)] }));
    expect(catchErrorCode(() => fixture.receiveText("{"))).toBe("watch_chunk_invalid");
    expect([fixture.listStoredSeconds("watch"), fixture.listInbox()]).toEqual([[0], []]);
  });

  it("cannot add points to a phone recording", async () => {
    const fixture = await createWatchFixture();
    await fixture.start();
    const chunk = { recordingId: fixture.listRecordings()[0].id, fixes: [createFix(0, 0)] };
    expect(catchErrorCode(() => fixture.receive(chunk))).toBe("watch_chunk_invalid");
    expect(fixture.listStoredSeconds()).toEqual([]);
  });

  it("include one over the size limit", async () => {
    const fixture = await createWatchFixture();
    const text = JSON.stringify(fixture.createChunk({})).padEnd(MAX_CHUNK_BYTES + 1);
    expect(catchErrorCode(() => fixture.receiveText(text))).toBe("watch_chunk_invalid");
  });

  it("give a coded error and store nothing, for any text or truncation", async () => {
    const fixture = await createWatchFixture();
    const validText = JSON.stringify(fixture.createChunk({ fixes: createLeg(0, 10, 240) }));
    const truncatedText = fc.nat(validText.length - 1).map((length) => validText.slice(0, length));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.json(), truncatedText), (text) => {
        expect(catchErrorCode(() => fixture.receiveText(text))).toBe("watch_chunk_invalid");
        expect([fixture.listRecordings(), fixture.listInbox()]).toEqual([[], []]);
      }),
      { numRuns: 300 },
    );
  });

  it("never cause an uncoded error or a corrupt route, whatever value a property has", async () => {
    const fixture = await createWatchFixture();
    const value = fc.oneof(
      fc.jsonValue(),
      fc.double(),
      fc.maxSafeInteger(),
      fc.constant(undefined),
    );
    const key = fc.constantFrom(
      ...Object.keys(fixture.createChunk({})),
      ...Object.keys(createFix(0, 0)),
    );
    fc.assert(
      fc.property(fc.uuid(), key, value, (recordingId, changedKey, changedValue) => {
        const change = { [changedKey]: changedValue };
        const fixes = [createFix(0, 0), { ...createFix(5, 1200), ...change }, createFix(10, 2400)];
        const text = JSON.stringify({ ...fixture.createChunk({ recordingId, fixes }), ...change });

        const outcome = catchErrorCode(() => fixture.receiveText(text));

        expect(["none", "watch_chunk_invalid"]).toContain(outcome);
        expect(fixture.listInbox()).toEqual([]);
        expect(fixture.getFlight().distanceKm).toBeCloseTo(6189, -1);
        for (const recording of fixture.listRecordings())
          deleteRecording(fixture.database, recording);
      }),
      { numRuns: 300 },
    );
  });
});
