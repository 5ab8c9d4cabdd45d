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

interface Approach {
  /** From the start of the route to its closest approach to the city. */
  distanceAlongRouteKm: number;
  distanceFromRouteKm: number;
}

export interface RouteCity extends City, Approach {}

interface Segment {
  start: GeoPoint;
  startVector: Vector3;
  chord: Vector3;
  /** Of `chord`. */
  squaredLength: number;
  startKm: number;
  lengthKm: number;
}

/** Up to this length, a straight chord stays within 200 m of its great circle. */
const MAX_SEGMENT_KM = 100;

/** Element i holds the cities with `Math.floor(lat + 90) === i`. */
function loadCitiesByLatitude(): City[][] {
  return require("../../../assets/geodata/cities.json");
}

/** Element i holds the band's cities with `Math.floor(lon + 180) === i`. */
type BandCells = (City[] | undefined)[];

const cellsByBand = new Map<number, BandCells>();

/** Indexes a band by longitude on first use. */
function getBandCells(bandIndex: number): BandCells {
  let cells = cellsByBand.get(bandIndex);
  if (cells) return cells;
  cells = [];
  for (const city of loadCitiesByLatitude()[bandIndex] ?? []) {
    (cells[Math.floor(city.lon + 180) % 360] ??= []).push(city);
  }
  cellsByBand.set(bandIndex, cells);
  return cells;
}

function findCitiesNearPoint(point: GeoPoint, radiusKm: number): City[] {
  const radiusDeg = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const firstBand = Math.max(0, Math.floor(point.lat - radiusDeg + 90));
  const lastBand = Math.floor(point.lat + radiusDeg + 90);
  const maxAbsoluteLat = Math.min(90, Math.abs(point.lat) + radiusDeg);
  const maxLonDelta = radiusDeg / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const firstColumn = Math.floor(point.lon - Math.min(180, maxLonDelta) + 180);
  const lastColumn = Math.min(firstColumn + 359, Math.floor(point.lon + maxLonDelta + 180));
  const cities: City[] = [];
  for (let bandIndex = firstBand; bandIndex <= lastBand; bandIndex++) {
    const cells = getBandCells(bandIndex);
    for (let column = firstColumn; column <= lastColumn; column++) {
      cells[(column + 360) % 360]?.forEach((city) => {
        if (getDistanceKm(point, city) <= radiusKm) cities.push(city);
      });
    }
  }
  return cities;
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
      const squaredLength = getDotProduct(chord, chord);
      segments.push({ start, startVector, chord, squaredLength, startKm, lengthKm });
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

function findClosestApproach(city: City, segments: Segment[]): Approach {
  const cityVector = toUnitVector(city);
  let minSquaredDistance = Infinity;
  let distanceAlongRouteKm = 0;
  for (const { startVector, chord, squaredLength, startKm, lengthKm } of segments) {
    const x = cityVector[0] - startVector[0];
    const y = cityVector[1] - startVector[1];
    const z = cityVector[2] - startVector[2];
    const projection = x * chord[0] + y * chord[1] + z * chord[2];
    const fraction = projection <= 0 ? 0 : Math.min(1, projection / squaredLength);
    const squaredDistance =
      x * x + y * y + z * z - 2 * fraction * projection + fraction ** 2 * squaredLength;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    distanceAlongRouteKm = startKm + fraction * lengthKm;
  }
  const distanceFromRouteKm = Math.sqrt(Math.max(0, minSquaredDistance)) * EARTH_RADIUS_KM;
  return { distanceAlongRouteKm, distanceFromRouteKm };
}

/** Each city within `maxDistanceKm` of the great circles through `points`, once, in route order. */
export function findCitiesNearRoute(
  points: readonly GeoPoint[],
  maxDistanceKm: number,
): RouteCity[] {
  const approaches = new Map<City, RouteCity>();
  groupSegments(createSegments(points)).forEach((segments) => {
    const middle = segments[segments.length >> 1];
    const last = segments[segments.length - 1];
    const groupRadiusKm = Math.max(
      middle.startKm - segments[0].startKm,
      last.startKm + last.lengthKm - middle.startKm,
    );
    for (const city of findCitiesNearPoint(middle.start, groupRadiusKm + maxDistanceKm)) {
      const approach = findClosestApproach(city, segments);
      const limitKm = approaches.get(city)?.distanceFromRouteKm ?? maxDistanceKm;
      if (approach.distanceFromRouteKm < limitKm) approaches.set(city, { ...city, ...approach });
    }
  });
  return [...approaches.values()].sort((a, b) => a.distanceAlongRouteKm - b.distanceAlongRouteKm);
}
