import { describe, expect, it } from "vitest";

import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { replacePublicPath } from "@/db/queries/public-paths";
import { createLeg, createRecordingFixture } from "@test/recording";

import { deleteRecording } from "./end-recording";

const AIRPORT_DISTANCE_KM = 6189;

async function createFixtureWithPublicPath() {
  const fixture = await createRecordingFixture();
  const path = [
    { lat: 58, lon: -5, altM: null, t: null },
    { lat: 60, lon: -40, altM: null, t: null },
  ];
  replacePublicPath(fixture.database, fixture.flightId, path);
  refreshFlightRoute(fixture.database, fixture.flightId);
  return fixture;
}

describe("the route of a recorded flight", () => {
  it("prefers a recording to the public path", async () => {
    const fixture = await createFixtureWithPublicPath();
    await fixture.record(createLeg(0, 2000, 240));
    expect([fixture.getFlight().routeSource, fixture.getRoute().source]).toEqual(["gps", "gps"]);
  });

  it("leaves out a recording that is still running", async () => {
    const fixture = await createRecordingFixture();
    await fixture.start();
    await fixture.deliver(createLeg(0, 2000, 240));
    refreshFlightRoute(fixture.database, fixture.flightId);
    expect(fixture.getFlight().routeSource).toBe("greatCircle");
  });

  it("uses the longest track, not the one with the most points", async () => {
    const fixture = await createRecordingFixture();
    await fixture.record(createLeg(0, 1500, 400));
    await fixture.record(createLeg(2000, 6000, 100));
    expect(fixture.getRoute().vertices[0].t).toBe(
      Date.parse(fixture.listRecordings()[0].startedAt),
    );
  });

  it("extends a partial track to both airports with counted, dashed segments", async () => {
    const fixture = await createRecordingFixture();
    await fixture.record(createLeg(0, 2000, 240, 1_000_000));
    const { vertices } = fixture.getRoute();
    expect([vertices[1].isBridged, vertices.at(-1)?.isBridged]).toEqual([true, true]);
    expect(fixture.getFlight().distanceKm).toBeCloseTo(AIRPORT_DISTANCE_KM, -1);
  });

  it("is GPS after a short walk, but takes its distance and line from the public path", async () => {
    const fixture = await createFixtureWithPublicPath();
    const { distanceKm } = fixture.getFlight();
    await fixture.record(createLeg(0, 100, 1.4));
    expect(fixture.getFlight()).toMatchObject({ routeSource: "gps", distanceKm });
    expect(fixture.getRoute().source).toBe("publicPath");
  });

  it.each([
    [1250, "greatCircle"],
    [1325, "gps"],
  ])("draws %s s at 240 m/s, near the 5%% limit, from %s", async (second, expectedSource) => {
    const fixture = await createRecordingFixture();
    await fixture.record(createLeg(0, second, 240));
    expect(fixture.getRoute().source).toBe(expectedSource);
  });

  it("measures a sightseeing flight by its track", async () => {
    const fixture = await createRecordingFixture("FRA-FRA");
    await fixture.record([...createLeg(0, 500, 60), ...createLeg(505, 1000, -60, 29_700)]);
    expect(fixture.getFlight().distanceKm).toBeCloseTo(60, 1);
  });

  it("returns to the public path when the recording is deleted", async () => {
    const fixture = await createFixtureWithPublicPath();
    const expectedFlight = fixture.getFlight();
    await fixture.record(createLeg(0, 2000, 240));
    deleteRecording(fixture.database, fixture.listRecordings()[0]);
    expect(fixture.getFlight()).toEqual(expectedFlight);
  });
});
