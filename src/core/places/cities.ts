import type { GeoPoint } from "@/core/geo/geo-point";
import {
  EARTH_RADIUS_KM,
  getDistanceKm,
  interpolateGreatCircle,
  RADIANS_PER_DEGREE,
} from "@/core/geo/great-circle";
import { getDotProduct, subtractVectors, toUnitVector, type Vector3 } from "@/core/geo/vector";

export interface City extends GeoPoint {
  name: string;
  population: number;
}

export interface RouteCity extends City {
  /** From the start of the route to its closest approach to the city. */
  distanceAlongRouteKm: number;
  distanceFromRouteKm: number;
}

interface Segment {
  start: GeoPoint;
  startVector: Vector3;
  chord: Vector3;
  startKm: number;
  lengthKm: number;
}

/** Up to this length, a straight chord stays within 200 m of its great circle. */
const MAX_SEGMENT_KM = 100;

/** Element i holds the cities with `Math.floor(lat + 90) === i`. */
function loadCitiesByLatitude(): City[][] {
  return require("../../../assets/geodata/cities.json");
}

function findCitiesNearPoint(point: GeoPoint, radiusKm: number): City[] {
  const radiusDeg = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const firstBand = Math.max(0, Math.floor(point.lat - radiusDeg + 90));
  const lastBand = Math.floor(point.lat + radiusDeg + 90);
  const maxAbsoluteLat = Math.min(90, Math.abs(point.lat) + radiusDeg);
  const maxLonDelta = radiusDeg / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  return loadCitiesByLatitude()
    .slice(firstBand, lastBand + 1)
    .flatMap((band) =>
      band.filter((city) => {
        const lonDelta = Math.abs(((city.lon - point.lon + 540) % 360) - 180);
        return lonDelta <= maxLonDelta && getDistanceKm(point, city) <= radiusKm;
      }),
    );
}

function createSegments(points: readonly GeoPoint[]): Segment[] {
  const segments: Segment[] = [];
  let startKm = 0;
  points.forEach((to, index) => {
    // The first point gives a segment of zero length, so a single point is a valid route.
    const from = points[index - 1] ?? to;
    const distanceKm = getDistanceKm(from, to);
    const stepCount = Math.floor(distanceKm / MAX_SEGMENT_KM) + 1;
    const lengthKm = distanceKm / stepCount;
    let start = from;
    for (let step = 1; step <= stepCount; step++) {
      const end = step === stepCount ? to : interpolateGreatCircle(from, to, step / stepCount);
      const startVector = toUnitVector(start);
      const chord = subtractVectors(toUnitVector(end), startVector);
      segments.push({ start, startVector, chord, startKm, lengthKm });
      start = end;
      startKm += lengthKm;
    }
  });
  return segments;
}

/** Groups a dense track's segments, so that one search for cities serves many of them. */
function groupSegments(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    (groups[Math.floor(segment.startKm / MAX_SEGMENT_KM)] ??= []).push(segment);
  }
  return groups;
}

function findClosestApproach(city: City, segments: Segment[]): RouteCity {
  const cityVector = toUnitVector(city);
  let minSquaredDistance = Infinity;
  let distanceAlongRouteKm = 0;
  for (const { startVector, chord, startKm, lengthKm } of segments) {
    const offset = subtractVectors(cityVector, startVector);
    const projection = getDotProduct(offset, chord);
    const squaredLength = getDotProduct(chord, chord);
    const fraction = projection <= 0 ? 0 : Math.min(1, projection / squaredLength);
    const squaredDistance =
      getDotProduct(offset, offset) - 2 * fraction * projection + fraction ** 2 * squaredLength;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    distanceAlongRouteKm = startKm + fraction * lengthKm;
  }
  const distanceFromRouteKm = Math.sqrt(Math.max(0, minSquaredDistance)) * EARTH_RADIUS_KM;
  return { ...city, distanceAlongRouteKm, distanceFromRouteKm };
}

/** Each city within `maxDistanceKm` of the great circles through `points`, once, in route order. */
export function findCitiesNearRoute(
  points: readonly GeoPoint[],
  maxDistanceKm: number,
): RouteCity[] {
  const approaches = new Map<City, RouteCity>();
  groupSegments(createSegments(points)).forEach((segments) => {
    const groupLengthKm = segments.reduce((sum, segment) => sum + segment.lengthKm, 0);
    for (const city of findCitiesNearPoint(segments[0].start, groupLengthKm + maxDistanceKm)) {
      const approach = findClosestApproach(city, segments);
      const limitKm = approaches.get(city)?.distanceFromRouteKm ?? maxDistanceKm;
      if (approach.distanceFromRouteKm < limitKm) approaches.set(city, approach);
    }
  });
  return [...approaches.values()].sort((a, b) => a.distanceAlongRouteKm - b.distanceAlongRouteKm);
}
