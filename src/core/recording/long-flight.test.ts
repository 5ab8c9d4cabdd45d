import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";

import { getPathLengthKm, interpolateGreatCircle } from "@/core/geo/great-circle";
import { createFakeLocationProvider } from "@dev/fakes/location-provider";
import { simulateFix } from "@dev/fakes/simulated-track";
import { writeWatchChunk } from "@dev/fakes/watch-link";
import { getSampleAirport } from "@dev/sample-flights";
import { createRecordingFixture, getTime, START_TIME } from "@test/recording";

import { reconcileRecording, stopRecording } from "./phone-recording";
import { readLongestTrack } from "./recorded-track";
import { importWatchChunks } from "./watch-import";

// Los Angeles to Sydney crosses the equator and the antimeridian.
const DEPARTURE = getSampleAirport("LAX");
const ARRIVAL = getSampleAirport("SYD");
const FIX_COUNT = 54_000;
const TAKE_OFF_SECOND = 600;
const LANDING_SECOND = 53_400;
const OUTAGE = { from: 18_000, to: 20_400 };
const RESTART = { from: 36_000, to: 36_090 };
/** The watch covers the first half of the outage. */
const WATCH = { from: 17_400, to: 19_200 };
const OUTLIER_SECOND = 27_007;

function listSeconds({ from, to }: { from: number; to: number }) {
  return Array.from({ length: to - from }, (_, index) => from + index);
}

function isWithin(second: number, { from, to }: { from: number; to: number }) {
  return second >= from && second < to;
}

function splitSeconds(seconds: number[], length: number) {
  return Array.from({ length: Math.ceil(seconds.length / length) }, (_, index) =>
    seconds.slice(index * length, (index + 1) * length),
  );
}

/** Parked at each end, and weaving 2° to either side of the great circle at 215 to 260 m/s. */
function getTruePosition(second: number) {
  const progress = (second - TAKE_OFF_SECOND) / (LANDING_SECOND - TAKE_OFF_SECOND);
  const fraction = Math.min(1, Math.max(0, progress));
  const { lat, lon } = interpolateGreatCircle(DEPARTURE, ARRIVAL, fraction);
  const offsetDeg = 2 * Math.sin(4 * Math.PI * fraction) * Math.sin(Math.PI * fraction);
  return { lat: lat + offsetDeg * 0.7, lon: ((lon - offsetDeg * 0.7 + 540) % 360) - 180 };
}

function createFix(second: number, latOffset = 0) {
  const { lat, lon } = getTruePosition(second);
  const motion = { lat: lat + latOffset, lon, altM: 11_000, speedMps: null };
  return simulateFix(motion, getTime(second), 8);
}

const ALL_SECONDS = listSeconds({ from: 0, to: FIX_COUNT });
const RECEIVED_SECONDS = ALL_SECONDS.filter(
  (second) => !isWithin(second, OUTAGE) && !isWithin(second, RESTART),
);
/** Every fix in the air is over 200 m from the last. On the ground every fifth is kept. */
const EXPECTED_PHONE_SECONDS = RECEIVED_SECONDS.filter((second) =>
  isWithin(second, { from: TAKE_OFF_SECOND, to: LANDING_SECOND })
    ? second !== OUTLIER_SECOND
    : second % 5 === 0,
);

async function simulateLongFlight() {
  const fixture = await createRecordingFixture("LAX-SYD");
  const { services, flightId } = fixture;
  await fixture.start();

  for (const [index, seconds] of splitSeconds(RECEIVED_SECONDS, 15).entries()) {
    if (seconds[0] === RESTART.to) {
      await services.locationProvider.stopUpdates();
      services.locationProvider = createFakeLocationProvider(services);
      await reconcileRecording(services);
    }
    if (!services.locationProvider.isRunning()) break;
    const fixes = seconds.map((second) => createFix(second, second === OUTLIER_SECOND ? 3 : 0));
    await fixture.deliver(index % 7 === 0 ? [...fixes, ...fixes].reverse() : fixes);
    if (index % 50 === 0) await fixture.deliver(fixes);
  }
  await stopRecording(services);

  // After Stop, newest first, and one of them twice. The watch reads 30 m north of the phone.
  const chunks = splitSeconds(listSeconds(WATCH), 600).reverse();
  for (const seconds of [...chunks, chunks[1]]) {
    writeWatchChunk(services.fileStore, {
      version: 1,
      recordingId: "watch-1",
      flightId,
      startedAt: getTime(WATCH.from),
      endedAt: seconds === chunks[0] ? getTime(WATCH.to) : null,
      fixes: seconds.map((second) => createFix(second, 0.00027)),
    });
    importWatchChunks(services);
  }
  return fixture;
}

describe("a 15-hour flight at one fix a second", () => {
  let fixture: Awaited<ReturnType<typeof simulateLongFlight>>;
  beforeAll(async () => {
    fixture = await simulateLongFlight();
  }, 180_000);

  it("stores exactly the expected phone points, in one recording", () => {
    expect(fixture.listStoredSeconds("phone")).toEqual(EXPECTED_PHONE_SECONDS);
    expect(fixture.listRecordings()).toMatchObject([
      { device: "phone", state: "stopped", pointCount: EXPECTED_PHONE_SECONDS.length },
      { device: "watch", state: "stopped" },
    ]);
  });

  it("stores every watch point once", () => {
    expect(fixture.listStoredSeconds("watch")).toEqual(listSeconds(WATCH));
  });

  it("routes through the watch's points only inside the outage", () => {
    const watchSeconds = listSeconds({ from: OUTAGE.from + 5, to: WATCH.to });
    const track = readLongestTrack(fixture.database, fixture.flightId);
    expect(track.map(({ t }) => (t - START_TIME) / 1000)).toEqual(
      [...EXPECTED_PHONE_SECONDS, ...watchSeconds].sort((a, b) => a - b),
    );
  });

  it("has a distance within 1% of the true path's", () => {
    const trueDistanceKm = getPathLengthKm(ALL_SECONDS.map(getTruePosition));
    expect(Math.abs(fixture.getFlight().distanceKm / trueDistanceKm - 1)).toBeLessThan(0.01);
  });

  it("draws what is left of the outage as the only dashed segment", () => {
    const bridgedVertices = fixture.getRoute().vertices.filter(({ isBridged }) => isBridged);
    expect(bridgedVertices.map(({ t }) => t)).toEqual([getTime(OUTAGE.to)]);
  });

  it("opens from a simplified route without reading its points", () => {
    fixture.database.run(sql`alter table route_points rename to unreadable_points`);
    try {
      const { source, vertices } = fixture.getRoute();
      expect(source).toBe("gps");
      expect(vertices.length).toBeLessThanOrEqual(2000);
    } finally {
      fixture.database.run(sql`alter table unreadable_points rename to route_points`);
    }
  });
});
