import { expect, test, vi } from "vitest";

import { getFlight } from "@/core/flights/read-flights";
import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { replacePublicPath } from "@/db/queries/public-paths";
import { addSampleFlight, type SampleFlight } from "@dev/sample-flights";
import { createLeg, createRecordingFixture } from "@test/recording";
import { createTestServices } from "@test/services";

import { formatRouteGpx } from "./route-gpx";
import { shareRouteGpx } from "./share-exports";

async function createFixture(sample?: SampleFlight) {
  const services = await createTestServices({ shareSheet: { shareFile: vi.fn() } });
  const flight = getFlight(services.database, addSampleFlight(services, sample));
  return { services, database: services.database, flight };
}

test("a flight without a track exports its great circle as a route", async () => {
  const { database, flight } = await createFixture();
  const latitudes = [...formatRouteGpx(database, flight).matchAll(/<rtept lat="([\d.]+)"/g)];
  expect(Math.max(...latitudes.map((match) => Number(match[1])))).toBeCloseTo(54, 0);
});

test("a public path exports with elevations and times", async () => {
  const { database, flight } = await createFixture();
  replacePublicPath(database, flight.id, [
    { lat: 50, lon: 8, altM: 1200, t: Date.parse("2025-03-02T10:10Z") },
    { lat: 51, lon: 180, altM: null, t: null },
  ]);
  refreshFlightRoute(database, flight.id);
  expect(formatRouteGpx(database, flight)).toContain(
    '<trkpt lat="50.000000" lon="8.000000"><ele>1200.0</ele><time>2025-03-02T10:10:00.000Z</time></trkpt>\n<trkpt lat="51.000000" lon="-180.000000"></trkpt>',
  );
});

test("a recording exports every point", async () => {
  const fixture = await createRecordingFixture();
  await fixture.record(createLeg(0, 2000, 250));
  expect(formatRouteGpx(fixture.database, fixture.getFlight()).match(/<trkpt/g)).toHaveLength(401);
});

test("a flight number stays text in the XML", async () => {
  const { database, flight } = await createFixture({ flightNumber: "<A&B>" });
  expect(formatRouteGpx(database, flight)).toContain("2025-03-02 &#60;A&#38;B&#62; FRA-JFK");
});

test("a flight number cannot move the shared file", async () => {
  const { services, flight } = await createFixture({ flightNumber: "../../x" });
  await shareRouteGpx(services, flight);
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    "file:///documents/temporary/2025-03-02-x-FRA-JFK.gpx",
    { mimeType: "application/gpx+xml", uti: "com.topografix.gpx" },
  );
});
