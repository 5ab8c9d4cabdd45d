import { getFlight, getFlightRoute } from "@/core/flights/read-flights";
import { getDestinationPoint } from "@/core/geo/great-circle";
import { recordFixes, startRecording, stopRecording } from "@/core/recording/phone-recording";
import { listRecordings } from "@/core/recording/read-recordings";
import { selectPointPages } from "@/db/queries/recordings-points";
import type { LocationFix } from "@/services/location-provider";
import { setCondition } from "@dev/fakes/controls";
import { createFakeLocationProvider } from "@dev/fakes/location-provider";
import { addSampleFlight, getSampleAirport } from "@dev/sample-flights";

import { createTestServices } from "./services";

export const START_TIME = Date.parse("2025-03-02T09:55:00Z");
const ORIGIN = getSampleAirport("FRA");
/** The initial bearing from Frankfurt to New York. */
const BEARING_DEG = 294.4;

export function getTime(second: number) {
  return START_TIME + second * 1000;
}

/** A fix `second` seconds after the start, `distanceM` from Frankfurt toward New York. */
export function createFix(second: number, distanceM: number, accuracyM: number | null = 10) {
  const position = getDestinationPoint(ORIGIN, BEARING_DEG, distanceM / 1000);
  return { ...position, t: getTime(second), altM: null, accuracyM, speedMps: null };
}

/** One fix every 5 s from `fromSecond` to `toSecond`, at a steady speed from `startM`. */
export function createLeg(fromSecond: number, toSecond: number, speedMps: number, startM = 0) {
  return Array.from({ length: (toSecond - fromSecond) / 5 + 1 }, (_, index) =>
    createFix(fromSecond + index * 5, startM + index * 5 * speedMps),
  );
}

/** A flight at `START_TIME`, location access, and a GPS that delivers only what a test gives it. */
export async function createRecordingFixture(route = "FRA-JFK") {
  setCondition("locationPermission", "granted");
  setCondition("locationSignal", "outage");
  let now = START_TIME;
  const baseServices = await createTestServices({ clock: { now: () => now } });
  const services = { ...baseServices, locationProvider: createFakeLocationProvider(baseServices) };
  const { database } = services;
  const flightId = addSampleFlight(services, { route });

  const fixture = {
    services,
    database,
    flightId,
    setSecond(second: number) {
      now = getTime(second);
    },
    start: () => startRecording(services, flightId),
    /** Passes one batch to the recorder and moves the clock up to its newest fix. */
    deliver(fixes: LocationFix[]) {
      now = Math.max(now, ...fixes.map((fix) => fix.t));
      return recordFixes(services, fixes);
    },
    /** Makes a complete phone recording of `fixes`. */
    async record(fixes: LocationFix[]) {
      now = fixes[0].t;
      await fixture.start();
      await fixture.deliver(fixes);
      await stopRecording(services);
    },
    listRecordings: () => listRecordings(database, flightId),
    /** The seconds of the points stored for the flight's first recording by `device`. */
    listStoredSeconds(device = "phone") {
      const recording = fixture.listRecordings().find((other) => other.device === device);
      const points = recording ? [...selectPointPages(database, recording.id, 1000)].flat() : [];
      return points.map(({ t }) => (t - START_TIME) / 1000);
    },
    getFlight: () => getFlight(database, flightId),
    getRoute: () => getFlightRoute(database, getFlight(database, flightId)),
  };
  return fixture;
}
