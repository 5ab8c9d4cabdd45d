import { expect, test } from "vitest";

import { decodeRing, encodeRing } from "./coastline-encoding";
import { getCoastlineRings } from "./coastlines";

/** The even-odd rule, by counting the edges that lie east of the point. */
function isLand(lat: number, lon: number) {
  const bounds = { west: lon - 1, south: lat - 1, east: lon + 1, north: lat + 1 };
  let crossingCount = 0;
  for (const ring of getCoastlineRings(bounds)) {
    for (let index = 0; index < ring.length; index += 2) {
      const [fromLon, fromLat] = ring.subarray(index);
      const [toLon, toLat] = ring.subarray((index + 2) % ring.length);
      const crossingLon = fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
      if (fromLat > lat !== toLat > lat && crossingLon > lon) crossingCount++;
    }
  }
  return crossingCount % 2 === 1;
}

test.each([
  ["London, next to a tile edge", 51.6, -0.1],
  ["the interior of a continent", 25, 15],
  ["Maui", 20.8, -156.3],
  ["Chukotka, at a longitude above 180", 67, 182],
  ["Chukotka, at a longitude below -180", 67, -182],
  ["the South Pole", -89.9, 5],
])("fills %s", (_, lat, lon) => {
  expect(isLand(lat, lon)).toBe(true);
});

test.each([
  ["the Strait of Dover", 51, 1.5],
  ["Lake Michigan", 43.5, -87],
  ["the Caspian Sea", 42, 50.5],
  ["the North Pole", 89.9, 5],
])("leaves %s empty", (_, lat, lon) => {
  expect(isLand(lat, lon)).toBe(false);
});

test("decodeRing reverses encodeRing, in degrees from the tile's corner", () => {
  const text = encodeRing([0, 0, 5000, 250, 125, 5000]);
  expect([...decodeRing(text, -20, 40)]).toEqual([-20, 40, -10, 40.5, -19.75, 50]);
});
