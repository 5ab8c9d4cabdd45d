import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { loadAirportTable, toAirport } from "@/core/airports/airport-table";
import { projectPosition } from "@/core/geo/camera";
import { getDistanceKm, interpolateGreatCircle } from "@/core/geo/great-circle";
import { toGeoPoint } from "@/core/geo/vector";
import { addNoisyTrack } from "@dev/film/noisy-track";
import { createRouteFlights } from "@dev/film/route-flights";

import { buildFilmTimeline } from "./build-film-timeline";
import { getSpanOpacity } from "./easing";
import {
  FILM_FRAME_RATE,
  FILM_HEIGHT_PX,
  FILM_LENGTHS_SEC,
  FILM_WIDTH_PX,
  type FilmLengthSec,
} from "./film-input";
import { doBoxesOverlap, SAFE_AREA, type Box } from "./film-layout";
import { getFilmScene } from "./film-scene";
import type { FilmTimeline } from "./film-timeline";
import { getScreenBox, projectAnchor } from "./label-geometry";
import { getFittingPhotoCount } from "./photo-slots";
import { LABEL_FADE_SEC } from "./place-labels";
import { getAircraftBox } from "./scene-aircraft";
import { createSeries } from "./series";
import { getTangent, getTurnAngle } from "./sphere";

const FRAME: Box = { left: 0, top: 0, right: FILM_WIDTH_PX, bottom: FILM_HEIGHT_PX };
const airports = loadAirportTable()
  .rows.map(toAirport)
  .filter((airport) => airport.iata);
const airportCode = fc.noBias(fc.constantFrom(...airports.map((airport) => airport.iata)));

interface FilmCase {
  route: string;
  departure: string;
  lengthSec: FilmLengthSec;
  photoCount: number;
  hasTrack: boolean;
}

function createFilmCases(route: fc.Arbitrary<string>, hasTrack = false): fc.Arbitrary<FilmCase> {
  return fc.record({
    route,
    departure: fc.constantFrom("2025-03-02T10:55", "2024-12-21T23:30", "2019-04"),
    lengthSec: fc.constantFrom(...FILM_LENGTHS_SEC),
    photoCount: fc.nat(4),
    hasTrack: fc.constant(hasTrack),
  });
}

/** Every property draws the same cases from the same seed, so each is built once. */
const timelinesByCase = new Map<string, FilmTimeline>();

function getTimeline(filmCase: FilmCase) {
  const key = JSON.stringify(filmCase);
  if (!timelinesByCase.has(key)) {
    const flights = createRouteFlights(filmCase).map((flight) => ({
      ...(filmCase.hasTrack ? addNoisyTrack(flight) : flight),
      photos: createSeries(filmCase.photoCount, (index) => ({
        id: `${flight.id}-${index}`,
        takenAt: null,
        location: null,
      })),
    }));
    timelinesByCase.set(
      key,
      buildFilmTimeline(flights, {
        lengthSec: filmCase.lengthSec,
        units: "km",
        includesPhotos: true,
      }),
    );
  }
  return timelinesByCase.get(key)!;
}

function assertForAll(
  cases: fc.Arbitrary<FilmCase>,
  numRuns: number,
  check: (timeline: FilmTimeline) => void,
) {
  fc.assert(
    fc.property(cases, (filmCase) => void check(getTimeline(filmCase))),
    { numRuns, endOnFailure: true },
  );
}

function listScenes(timeline: FilmTimeline) {
  return createSeries(timeline.lengthSec * FILM_FRAME_RATE, (index) =>
    getFilmScene(timeline, index / FILM_FRAME_RATE),
  );
}

function listLabelBoxesByFrame(timeline: FilmTimeline) {
  return listScenes(timeline).map((scene) =>
    timeline.labels
      .filter((label) => getSpanOpacity(label, scene.timeSec, LABEL_FADE_SEC) > 0)
      .map((label) => getScreenBox(label.box, projectAnchor(label.anchor, scene))),
  );
}

function isInside(inner: Box, outer: Box) {
  const tolerance = 1e-6;
  return (
    inner.left >= outer.left - tolerance &&
    inner.right <= outer.right + tolerance &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

function isFiniteThroughout(value: unknown): boolean {
  if (typeof value === "number") return Number.isFinite(value);
  return (
    typeof value !== "object" || value === null || Object.values(value).every(isFiniteThroughout)
  );
}

const anyPair = fc.tuple(airportCode, airportCode).map((codes) => codes.join(","));
const nearbyPair = fc.tuple(airportCode, fc.nat(12)).map(([code, rank]) => {
  const origin = airports.find((airport) => airport.iata === code)!;
  const neighbors = airports.map((airport) => ({
    airport,
    distanceKm: getDistanceKm(origin, airport),
  }));
  return `${code},${neighbors.sort((a, b) => a.distanceKm - b.distanceKm)[rank].airport.iata}`;
});
const journey = fc
  .array(fc.oneof(anyPair, nearbyPair), { minLength: 2, maxLength: 10 })
  .chain((pairs) => fc.constantFrom(pairs.join(","), pairs.join("/")));

const singleFlights = createFilmCases(fc.oneof(anyPair, nearbyPair));

describe.each([
  { name: "a flight between any two airports", cases: singleFlights, numRuns: 60 },
  {
    name: "a noisy track",
    cases: createFilmCases(fc.oneof(anyPair, nearbyPair), true),
    numRuns: 15,
  },
  { name: "a journey", cases: createFilmCases(journey), numRuns: 25 },
])("$name", ({ cases, numRuns }) => {
  const assertProperty = (check: (timeline: FilmTimeline) => void) =>
    assertForAll(cases, numRuns, check);

  test("has only finite numbers in its timeline and scenes", () => {
    assertProperty((timeline) =>
      expect(isFiniteThroughout([timeline, listScenes(timeline)])).toBe(true),
    );
  });

  test("keeps the aircraft in frame", () => {
    assertProperty((timeline) => {
      const scenes = listScenes(timeline).filter((scene) => scene.aircraft.lengthPx > 0);
      expect(
        scenes.find((scene) => !isInside(getAircraftBox(scene.aircraft), FRAME))?.timeSec,
      ).toBeUndefined();
    });
  });

  test("bounds the camera's pan, zoom and turn between frames", () => {
    assertProperty((timeline) => {
      const projections = listScenes(timeline).map((scene) => scene.projection);
      const steps = projections.slice(1).map((next, index) => {
        const previous = projections[index];
        const [before, after] = [previous, next].map((projection) =>
          projectPosition(projection, previous.target),
        );
        const [from, to] = [previous, next].map((projection) =>
          getTangent(next.target, projection.right),
        );
        return {
          panPx: Math.hypot(after.x - before.x, after.y - before.y),
          zoom: Math.abs(Math.log(after.depth / before.depth)),
          turnDeg: Math.abs(getTurnAngle(next.target, from, to)) * (180 / Math.PI),
        };
      });
      expect(Math.max(...steps.map((step) => step.panPx))).toBeLessThan(70);
      expect(Math.max(...steps.map((step) => step.zoom))).toBeLessThan(0.16);
      expect(Math.max(...steps.map((step) => step.turnDeg))).toBeLessThan(2.5);
    });
  });

  test("never overlaps two labels", () => {
    assertProperty((timeline) => {
      const frameIndex = listLabelBoxesByFrame(timeline).findIndex((boxes) =>
        boxes.some((box, index) =>
          boxes.slice(index + 1).some((other) => doBoxesOverlap(box, other)),
        ),
      );
      expect(frameIndex).toBe(-1);
    });
  });

  test("shows at most five labels, all within the safe area", () => {
    assertProperty((timeline) => {
      const boxesByFrame = listLabelBoxesByFrame(timeline);
      expect(Math.max(...boxesByFrame.map((boxes) => boxes.length))).toBeLessThanOrEqual(5);
      expect(boxesByFrame.flat().find((box) => !isInside(box, SAFE_AREA))).toBeUndefined();
    });
  });

  test("shows each label at full opacity for at least one second", () => {
    assertProperty(({ labels }) => {
      expect(
        Math.min(...labels.map((label) => label.endSec - label.startSec - 2 * LABEL_FADE_SEC)),
      ).toBeGreaterThan(0.999);
    });
  });

  test("never puts a photo over the aircraft", () => {
    assertProperty((timeline) => {
      const covered = listScenes(timeline).find(({ timeSec, aircraft }) =>
        timeline.photos.some(
          (photo) =>
            timeSec > photo.startSec &&
            timeSec < photo.endSec &&
            aircraft.lengthPx > 0 &&
            doBoxesOverlap(photo.box, getAircraftBox(aircraft)),
        ),
      );
      expect(covered?.timeSec).toBeUndefined();
    });
  });

  test("shows as many photos as it announces, none of them tiny", () => {
    assertProperty(({ legs, lengthSec, photos }) => {
      const flights = legs.map((leg) => leg.flight);
      expect(photos).toHaveLength(getFittingPhotoCount(flights, lengthSec));
      expect(Math.min(...photos.map(({ box }) => box.bottom - box.top))).toBeGreaterThan(320);
    });
  });
});

test("every labelled city lies within 50 km of the route", () => {
  assertForAll(singleFlights, 60, ({ labels, legs: [{ flight }] }) => {
    const route = createSeries(10_001, (index) =>
      interpolateGreatCircle(flight.departureAirport, flight.arrivalAirport, index / 10_000),
    );
    for (const { anchor } of labels.filter((label) => label.kind === "city")) {
      const city = toGeoPoint(anchor.position);
      expect(Math.min(...route.map((point) => getDistanceKm(point, city)))).toBeLessThan(50.1);
    }
  });
});

test("a single flight always names its destination ", () => {
  assertForAll(singleFlights, 60, ({ labels, legs: [{ flight }] }) => {
    expect(labels.find((label) => label.kind === "destination")?.text).toBe(
      flight.arrivalAirport.city,
    );
  });
});
