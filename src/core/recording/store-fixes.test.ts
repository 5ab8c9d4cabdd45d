import fc from "fast-check";
import { describe, expect, it } from "vitest";

import type { LocationFix } from "@/services/location-provider";
import { createFix, createLeg, createRecordingFixture, getTime } from "@test/recording";

import { getTrackPreview } from "./read-recordings";

async function storeBatches(...batches: LocationFix[][]) {
  const fixture = await createRecordingFixture();
  await fixture.start();
  for (const batch of batches) await fixture.deliver(batch);
  return fixture;
}

async function getStoredSeconds(...batches: LocationFix[][]) {
  return (await storeBatches(...batches)).listStoredSeconds();
}

describe("the filter", () => {
  it("keeps an accuracy of 100 m and rejects a worse one", async () => {
    expect(await getStoredSeconds([createFix(0, 0, 100), createFix(10, 0, 100.1)])).toEqual([0]);
  });

  it.each([null, 0, -1])("rejects an accuracy of %s", async (accuracyM) => {
    expect(await getStoredSeconds([createFix(0, 0, accuracyM)])).toEqual([]);
  });

  it.each([{ lat: 91 }, { lon: -181 }, { lat: NaN }])("rejects the position %o", async (change) => {
    expect(await getStoredSeconds([{ ...createFix(0, 0), ...change }])).toEqual([]);
  });

  it("keeps a stationary point after 5 s and not before", async () => {
    const fixes = [0, 4.999, 5].map((second) => createFix(second, 0));
    expect(await getStoredSeconds(fixes)).toEqual([0, 5]);
  });

  it("keeps a point within 5 s once it is 200 m away", async () => {
    const fixes = [createFix(0, 0), createFix(1, 199), createFix(2, 201)];
    expect(await getStoredSeconds(fixes)).toEqual([0, 2]);
  });

  it("rejects a jump over 500 m/s", async () => {
    const fixes = [createFix(0, 0), createFix(10, 5010), createFix(20, 9990)];
    expect(await getStoredSeconds(fixes)).toEqual([0, 20]);
  });

  it("rejects the receiver's cached position from before the start", async () => {
    expect(await getStoredSeconds([createFix(-3600, 20_000), createFix(0, 0)])).toEqual([0]);
  });

  it("replaces a bad first point once three fixes agree, across batches", async () => {
    const batches = [createFix(0, 900_000), ...createLeg(5, 20, 1)].map((fix) => [fix]);
    const fixture = await storeBatches(...batches);
    expect(fixture.listStoredSeconds()).toEqual([5, 10, 15, 20]);
    expect(fixture.listRecordings()[0].pointCount).toBe(4);
  });

  it("removes a bad point that was plausible only because of the gap before it", async () => {
    const fixes = [createFix(0, 0), createFix(600, 200_000), ...createLeg(605, 615, 1)];
    expect(await getStoredSeconds(fixes)).toEqual([0, 605, 610, 615]);
  });

  it("keeps an established track when three fixes agree on a distant position", async () => {
    const fixes = [...createLeg(0, 5, 1), ...createLeg(10, 20, 1, 900_000)];
    expect(await getStoredSeconds(fixes)).toEqual([0, 5, 10, 15, 20]);
  });

  it("does not take three outliers that disagree for a new position", async () => {
    const outliers = [createFix(5, 100_000), createFix(10, 300_000), createFix(15, 100_000)];
    expect(await getStoredSeconds([createFix(0, 0), ...outliers])).toEqual([0]);
  });

  it("does not take one outlier delivered three times for three fixes", async () => {
    const outlier = [createFix(5, 100_000)];
    expect(await getStoredSeconds([createFix(0, 0)], outlier, outlier, outlier)).toEqual([0]);
  });
});

describe("delivery", () => {
  it("fits a late batch between the points around it", async () => {
    const batches = [
      createLeg(0, 5, 240),
      createLeg(20, 25, 240, 4800),
      createLeg(10, 15, 240, 2400),
    ];
    expect(await getStoredSeconds(...batches)).toEqual([0, 5, 10, 15, 20, 25]);
  });

  it("filters late fixes too", async () => {
    const lateFixes = [createFix(3, 0), createFix(10, 100_000), createFix(17, 0)];
    expect(await getStoredSeconds([createFix(0, 0), createFix(20, 0)], lateFixes)).toEqual([0, 20]);
  });

  it("stores each point once, however the fixes are repeated, ordered and batched", async () => {
    const fixes = createLeg(0, 100, 240);
    const batchArbitrary = fc.array(fc.constantFrom(...fixes), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(fc.array(batchArbitrary, { maxLength: 8 }), async (batches) => {
        const fixture = await storeBatches(...batches);
        const expectedTimes = [...new Set(batches.flat().map(({ t }) => t))].sort((a, b) => a - b);
        expect(fixture.listStoredSeconds().map(getTime)).toEqual(expectedTimes);
        expect(fixture.listRecordings()[0].pointCount).toBe(expectedTimes.length);
      }),
      { numRuns: 40 },
    );
  });
});

describe("the track preview", () => {
  it("has about 300 points of a long track, from its first to its newest", async () => {
    const fixture = await storeBatches(createLeg(0, 15_005, 240));
    const preview = getTrackPreview(fixture.database, fixture.listRecordings()[0]);
    expect(preview.length).toBeGreaterThan(250);
    expect(preview.length).toBeLessThanOrEqual(302);
    expect([preview[0].t, preview.at(-1)?.t]).toEqual([getTime(0), getTime(15_005)]);
  });
});
