import { expect, test } from "vitest";

import { getSampleAirport } from "@dev/sample-flights";

import { getDistanceKm, getPathLengthKm, interpolateGreatCircle } from "./great-circle";

function sampleRoute(route: string) {
  const [from, to] = route.split("-").map(getSampleAirport);
  return Array.from({ length: 1001 }, (_, index) => interpolateGreatCircle(from, to, index / 1000));
}

test.each([
  ["HND", "EWR", 10_855],
  ["LAX", "SYD", 12_061.1],
  ["OOL", "CBR", 892.3],
  ["TXL", "RIX", 838.4],
  ["SXF", "ARN", 852.9],
  ["SIN", "JFK", 15_340.6],
  ["SFO", "HKG", 11_128.1],
])("measures %s to %s within 0.5%%", (from, to, expectedKm) => {
  const distanceKm = getDistanceKm(getSampleAirport(from), getSampleAirport(to));
  expect(Math.abs(distanceKm / expectedKm - 1)).toBeLessThan(0.005);
});

test("takes the short way across the antimeridian", () => {
  const [west, east] = [
    { lat: 50, lon: 179 },
    { lat: 50, lon: -179 },
  ];
  expect(getDistanceKm(west, east)).toBeCloseTo(142.9, 1);
  expect(Math.abs(interpolateGreatCircle(west, east, 0.5).lon)).toBeCloseTo(180);
});

test.each([
  ["SIN-JFK", 87.5],
  ["SFO-HKG", 51.7],
])("follows %s to latitude %d as one continuous line", (route, expectedLat) => {
  const points = sampleRoute(route);
  expect(Math.max(...points.map((point) => point.lat))).toBeCloseTo(expectedLat, 0);
  expect(getPathLengthKm(points)).toBeCloseTo(getDistanceKm(points[0], points[1000]), 1);
});

test("stays at the airport when both ends are the same", () => {
  const midpoint = sampleRoute("SYD-SYD")[500];
  expect(getDistanceKm(midpoint, getSampleAirport("SYD"))).toBeCloseTo(0);
});
