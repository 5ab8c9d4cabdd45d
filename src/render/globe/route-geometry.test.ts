import { describe, expect, test } from "vitest";

import { createProjection, projectPoint } from "@/core/geo/camera";
import { getOrbitLayout } from "@/core/geo/camera-orbit";

import { getVisibleRuns } from "./draw-route-lines";
import { createRouteGeometry, getFramingOrbit } from "./route-geometry";
import { createRouteLine } from "./route-line";

const createVertex = (lat: number, lon: number, isBridged = false) => ({
  lat,
  lon,
  isBridged,
  altM: null,
  t: null,
});
const FRA = createVertex(50, 8.6);
const JFK = createVertex(40.6, -73.8);

describe("createRouteGeometry", () => {
  const manyRoutes = Array.from({ length: 100 }, (_, index) => [FRA, createVertex(10, index)]);

  test("draws a flight, its repeat and its return once", () => {
    expect(
      createRouteGeometry(
        [
          [FRA, JFK],
          [FRA, JFK],
          [JFK, FRA],
        ],
        "globe",
      ).lines,
    ).toHaveLength(1);
  });

  test("keeps different tracks between the same airports", () => {
    const tracks = [55, 60].map((lat) => [FRA, createVertex(lat, -30), JFK]);
    expect(createRouteGeometry(tracks, "globe").lines).toHaveLength(2);
  });

  test("leaves many routes on a whole globe to a texture", () => {
    expect(createRouteGeometry(manyRoutes, "globe").lines).toBeNull();
  });

  test("turns the whole globe toward most flights, not toward an outlier", () => {
    const routes = [0, 5, 10, 15, 20, 170].map((lon) => [FRA, createVertex(40, lon)]);
    const layout = getOrbitLayout({ width: 390, height: 354 }, 0);
    const { lon } = getFramingOrbit(createRouteGeometry(routes, "globe"), [], "globe", layout);
    expect(Math.abs(lon - FRA.lon)).toBeLessThan(15);
  });
});

describe("route lines", () => {
  const camera = {
    target: { lat: 0, lon: 0 },
    rangeKm: 6371,
    headingDeg: 0,
    tiltDeg: 0,
    fovDeg: 70,
    offsetY: 0,
  };
  const projection = createProjection(camera, { width: 1000, height: 1000 });
  const getX = (lon: number) => projectPoint(projection, { lat: 0, lon }).x;

  test("a long track is thinned", () => {
    const track = Array.from({ length: 20_000 }, (_, index) => createVertex(0, index / 400));
    expect(createRouteLine(track).isBridged.length).toBeLessThan(600);
  });

  test("a line ends at the horizon", () => {
    const [run] = getVisibleRuns(
      projection,
      createRouteLine([createVertex(0, 0), createVertex(0, 120)]),
      false,
    );
    expect(run[run.length - 1].x).toBeCloseTo(getX(60), 0);
  });

  test("a line behind the Earth is not drawn", () => {
    expect(
      getVisibleRuns(
        projection,
        createRouteLine([createVertex(0, 150), createVertex(0, -150)]),
        false,
      ),
    ).toEqual([]);
  });

  test("the bridged run covers exactly the gap", () => {
    const line = createRouteLine([
      createVertex(0, 0),
      createVertex(0, 10),
      createVertex(0, 20, true),
      createVertex(0, 30),
    ]);
    const ends = getVisibleRuns(projection, line, true).map((run) => [
      run[0].x,
      run[run.length - 1].x,
    ]);
    expect(ends).toEqual([[expect.closeTo(getX(10)), expect.closeTo(getX(20))]]);
  });
});
