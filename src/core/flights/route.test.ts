import { expect, test } from "vitest";

import { getPathLengthKm } from "@/core/geo/great-circle";

import { buildTrackedRoute, simplifyRoute } from "./route";

const ORIGIN = { lat: 0, lon: 0 };
const DESTINATION = { lat: 0, lon: 20 };

function buildTrack(fromLon: number, toLon: number, pointCount = 200) {
  return Array.from({ length: pointCount }, (_, index) => {
    const lon = fromLon + ((toLon - fromLon) * index) / (pointCount - 1);
    return { lat: Math.sin((lon * Math.PI) / 5) / 2, lon, altM: 10_000, t: index };
  });
}

function listBridgedLons(vertices) {
  return vertices.filter((vertex) => vertex.isBridged).map((vertex) => vertex.lon);
}

test("adds nothing to a track that reaches both airports", () => {
  expect(buildTrackedRoute(buildTrack(0, 20), ORIGIN, DESTINATION)).toHaveLength(200);
});

test("bridges each end that is over 10 km from its airport", () => {
  const route = buildTrackedRoute(buildTrack(5, 15), ORIGIN, DESTINATION);
  expect(route[0]).toMatchObject(ORIGIN);
  expect(listBridgedLons(route)).toEqual([5, 20]);
});

test("keeps a gap in reception through simplification", () => {
  const route = buildTrackedRoute(
    [...buildTrack(0, 5), ...buildTrack(15, 20)],
    ORIGIN,
    DESTINATION,
  );
  const simplified = simplifyRoute(route, 8);
  const gapIndex = simplified.findIndex((vertex) => vertex.isBridged);
  expect([simplified[gapIndex - 1].lon, simplified[gapIndex].lon]).toEqual([5, 15]);
});

test("simplifies to the limit and keeps the length within 1%", () => {
  const route = buildTrackedRoute(buildTrack(0, 20, 20_000), ORIGIN, DESTINATION);
  const simplified = simplifyRoute(route, 30);
  expect(simplified).toHaveLength(30);
  expect(getPathLengthKm(simplified) / getPathLengthKm(route)).toBeGreaterThan(0.99);
});
