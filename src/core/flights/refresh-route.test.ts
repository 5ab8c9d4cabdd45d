import { expect, test } from "vitest";

import { savePublicPath } from "@/core/lookup/save-path";
import { buildTestPath } from "@test/lookup";
import { createFix, createLeg, createRecordingFixture } from "@test/recording";

test("a public path does not replace a recorded route", async () => {
  const fixture = await createRecordingFixture();
  await fixture.record(createLeg(0, 6000, 250));
  const expectedRoute = fixture.getRoute();
  savePublicPath(fixture.database, fixture.flightId, buildTestPath());
  expect(fixture.getRoute()).toEqual(expectedRoute);
});

test("a test walk does not replace the public path of a flight that turned back", async () => {
  const fixture = await createRecordingFixture("FRA-FRA");
  const points = [createFix(0, 0), createFix(900, 150_000), createFix(1800, 0)].map(
    ({ lat, lon, altM, t }) => ({ lat, lon, altM, t }),
  );
  savePublicPath(fixture.database, fixture.flightId, { points, attributions: [] });
  await fixture.record(createLeg(0, 120, 1.5));
  expect(fixture.getRoute().source).toBe("publicPath");
});
