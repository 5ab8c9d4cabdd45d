import { expect, test } from "vitest";

import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm, interpolateGreatCircle } from "@/core/geo/great-circle";

import { findCitiesNearRoute } from "./cities";

const FRANKFURT = { lat: 50.03, lon: 8.56 };
const NEW_YORK = { lat: 40.64, lon: -73.78 };

function findCityNames(points: GeoPoint[]) {
  return findCitiesNearRoute(points, 50).map((city) => city.name);
}

test("lists the cities along a great circle in route order", () => {
  const expected = ["Frankfurt", "Birmingham", "Dublin", "Boston", "New York"];
  const names = findCityNames([FRANKFURT, NEW_YORK]);
  expect(names.filter((name) => expected.includes(name))).toEqual(expected);
});

test("leaves out a city beyond maxDistanceKm", () => {
  expect(findCityNames([FRANKFURT, NEW_YORK])).not.toContain("London");
});

test("gives the position and distance of each closest approach", () => {
  const routeKm = getDistanceKm(FRANKFURT, NEW_YORK);
  for (const city of findCitiesNearRoute([FRANKFURT, NEW_YORK], 50)) {
    const point = interpolateGreatCircle(FRANKFURT, NEW_YORK, city.distanceAlongRouteKm / routeKm);
    expect(city.distanceFromRouteKm).toBeCloseTo(getDistanceKm(point, city), 0);
  }
});

test("finds the same cities for a dense track as for its two ends", () => {
  const track = Array.from({ length: 1001 }, (_, index) =>
    interpolateGreatCircle(FRANKFURT, NEW_YORK, index / 1000),
  );
  expect(findCityNames(track).sort()).toEqual(findCityNames([FRANKFURT, NEW_YORK]).sort());
});

test("lists a city once when the route passes it twice", () => {
  const names = findCityNames([FRANKFURT, NEW_YORK, FRANKFURT]);
  expect(names.filter((name) => name === "Dublin")).toHaveLength(1);
});

test("finds cities on both sides of the antimeridian", () => {
  const route = [
    { lat: -18.1, lon: 178.4 },
    { lat: -13.8, lon: -171.8 },
  ];
  expect(findCityNames(route)).toEqual(expect.arrayContaining(["Suva", "Apia"]));
});

test("handles a route of zero length", () => {
  expect(findCityNames([FRANKFURT, FRANKFURT])).toContain("Frankfurt");
});

test("finds no city along a route over the North Pole", () => {
  const route = [
    { lat: 85, lon: 0 },
    { lat: 85, lon: 180 },
  ];
  expect(findCityNames(route)).toEqual([]);
});
