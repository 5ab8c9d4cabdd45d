import { describe, expect, test } from "vitest";

import { getDistanceKm } from "@/core/geo/great-circle";
import { getSunDirection } from "@/core/geo/sun";
import { toGeoPoint } from "@/core/geo/vector";
import { addNoisyTrack } from "@dev/film/noisy-track";
import { createRouteFlights } from "@dev/film/route-flights";

import { buildFilmTimeline } from "./build-film-timeline";
import { getFilmCounters, getFilmTotals } from "./film-counters";
import type { FilmFlight, FilmLengthSec, FilmPhoto } from "./film-input";
import { getFilmScene } from "./film-scene";
import type { FilmTimeline } from "./film-timeline";
import { createSeries } from "./series";
import { getAngle } from "./sphere";

function createFlights(route: string, departure = "2025-03-02T10:55") {
  return createRouteFlights({ route, departure });
}

function buildTimeline(flights: FilmFlight[], lengthSec: FilmLengthSec = 15) {
  return buildFilmTimeline(flights, { lengthSec, units: "km", includesPhotos: true });
}

function listLabelTexts({ labels }: FilmTimeline, kind: string) {
  return labels.filter((label) => label.kind === kind).map((label) => label.text);
}

function createPhoto(id: string, fields: Partial<FilmPhoto> = {}): FilmPhoto {
  return { id, takenAt: null, location: null, ...fields };
}

describe("one flight", () => {
  const [flight] = createFlights("FRA,JFK");
  const timeline = buildTimeline([flight]);

  test("opens on the origin", () => {
    const { target } = getFilmScene(timeline, 0).projection;
    expect(getDistanceKm(toGeoPoint(target), flight.departureAirport)).toBeLessThan(10);
  });

  test("names the ocean that it crosses", () => {
    expect(listLabelTexts(timeline, "sea")).toContain("North Atlantic Ocean");
  });

  test("names a large city that it passes", () => {
    expect(listLabelTexts(timeline, "city")).toContain("Boston");
  });

  test("ends with both airport codes on screen", () => {
    const lastLabels = timeline.labels.filter((label) => label.endSec > 15);
    expect(lastLabels.map((label) => label.text)).toEqual(["FRA", "JFK"]);
  });

  test("counts up to the flight's own distance and duration", () => {
    expect(getFilmTotals(timeline.legs)).toEqual({
      distanceKm: expect.closeTo(flight.distanceKm),
      durationMin: flight.durationMin,
    });
  });

  test("has the real sun halfway", () => {
    const { startSec, endSec } = timeline.legs[0];
    const expected = getSunDirection((flight.departureTime! + flight.arrivalTime!) / 2);
    expect(
      getAngle(getFilmScene(timeline, (startSec + endSec) / 2).sunDirection, expected),
    ).toBeLessThan(0.01);
  });

  test("names more cities in a longer film", () => {
    const [short, long] = ([15, 60] as const).map((lengthSec) =>
      buildTimeline(createFlights("LHR,DXB"), lengthSec),
    );
    expect(listLabelTexts(long, "city").length).toBeGreaterThan(
      listLabelTexts(short, "city").length,
    );
  });
});

describe("a flight without times", () => {
  const timeline = buildTimeline(createFlights("SIN,JFK", "2019-04"));

  test("has no flight time", () => {
    expect(getFilmTotals(timeline.legs).durationMin).toBeNull();
  });

  test("is flown in daylight", () => {
    expect(createSeries(12, (second) => getFilmScene(timeline, second).aircraft.daylight)).toEqual(
      Array(12).fill(1),
    );
  });
});

describe("a same-airport flight without a track", () => {
  const timeline = buildTimeline(createFlights("SYD,SYD"));

  test("flies a dashed circuit", () => {
    expect(timeline.legs[0].path.trail.every((vertex) => vertex.isBridged)).toBe(true);
  });

  test("has no distance", () => {
    expect(getFilmTotals(timeline.legs).distanceKm).toBeNull();
  });

  test("claims to pass no place", () => {
    expect([...listLabelTexts(timeline, "city"), ...listLabelTexts(timeline, "sea")]).toEqual([]);
  });
});

test("a holding pattern does not spin the aircraft", () => {
  const timeline = buildTimeline(createFlights("ZRH,LHR").map(addNoisyTrack));
  const directions = createSeries(
    360,
    (frameIndex) => getFilmScene(timeline, frameIndex / 30).aircraft.forward,
  );
  const turns = directions
    .slice(1)
    .map((direction, index) => getAngle(directions[index], direction));
  expect(Math.max(...turns)).toBeLessThan(0.08);
});

describe("a journey", () => {
  const flights = createFlights("LIS,FCO,ATH/IST,DXB");
  const timeline = buildTimeline(flights);

  test("flies its legs in the given order", () => {
    const { legs } = buildTimeline([flights[2], flights[0], flights[1]]);
    const flownOrder = [...legs].sort((a, b) => a.startSec - b.startSec);
    expect(flownOrder.map((leg) => leg.flight.departureAirport.iata)).toEqual([
      "IST",
      "LIS",
      "FCO",
    ]);
  });

  test("carries the totals of earlier legs", () => {
    expect(getFilmCounters(timeline.legs, 2, 0).distanceKm).toBeCloseTo(
      flights[0].distanceKm + flights[1].distanceKm,
    );
  });

  test("crosses a gap without an aircraft", () => {
    const gapSec = (timeline.legs[1].endSec + timeline.legs[2].startSec) / 2;
    expect(getFilmScene(timeline, gapSec).aircraft.lengthPx).toBe(0);
  });

  test("keeps the aircraft at a connection", () => {
    expect(getFilmScene(timeline, timeline.legs[0].endSec).aircraft.lengthPx).toBeGreaterThan(200);
  });

  test("shows no flight time when one leg has none", () => {
    const { legs } = buildTimeline([flights[0], { ...flights[1], durationMin: null }]);
    expect(getFilmTotals(legs).durationMin).toBeNull();
  });

  test.each([
    [15, true],
    [60, false],
  ] as const)("of 8 legs in %i s has isWide=%s", (lengthSec, isWide) => {
    expect(
      buildTimeline(createFlights("LHR,AMS,BER,WAW,VIE,FCO,BCN,LIS,DUB"), lengthSec).isWide,
    ).toBe(isWide);
  });

  test.each([0, 21])("of %i flights is refused", (flightCount) => {
    expect(() => buildTimeline(Array(flightCount).fill(flights[0]))).toThrow(RangeError);
  });
});

describe("photos", () => {
  const [flight] = createFlights("FRA,JFK");
  const boston = { lat: 42.36, lon: -71.06 };

  function getPhotoDistancesKm(photos: FilmPhoto[]) {
    const slots = buildTimeline([{ ...flight, photos }]).photos;
    return slots.map((slot) => getDistanceKm(flight.departureAirport, toGeoPoint(slot.position)));
  }

  test("are placed by capture time before location", () => {
    const takenAt = flight.departureTime! + (flight.arrivalTime! - flight.departureTime!) / 4;
    expect(getPhotoDistancesKm([createPhoto("a", { takenAt, location: boston })])).toEqual([
      expect.closeTo(flight.distanceKm / 4, -1),
    ]);
  });

  test("are placed by location without a capture time", () => {
    const expectedKm = getDistanceKm(flight.departureAirport, boston);
    expect(getPhotoDistancesKm([createPhoto("a", { location: boston })])).toEqual([
      expect.closeTo(expectedKm, -2),
    ]);
  });

  test("are spread evenly without either", () => {
    expect(getPhotoDistancesKm([createPhoto("a"), createPhoto("b")])).toEqual([
      expect.closeTo(flight.distanceKm / 3, -1),
      expect.closeTo((2 * flight.distanceKm) / 3, -1),
    ]);
  });

  test("taken at one moment appear one after another", () => {
    const photos = ["a", "b"].map((id) => createPhoto(id, { takenAt: flight.arrivalTime }));
    const [first, second] = buildTimeline([{ ...flight, photos }]).photos;
    expect(second.startSec).toBeCloseTo(first.endSec);
  });

  test.each([
    [15, 3],
    [30, 7],
    [60, 16],
  ] as const)("fill a film of %i s with %i", (lengthSec, photoCount) => {
    const photos = createSeries(40, (index) => createPhoto(String(index)));
    expect(buildTimeline([{ ...flight, photos }], lengthSec).photos).toHaveLength(photoCount);
  });

  test("are left out when switched off", () => {
    const flights = [{ ...flight, photos: [createPhoto("a")] }];
    expect(
      buildFilmTimeline(flights, { lengthSec: 15, units: "km", includesPhotos: false }).photos,
    ).toEqual([]);
  });
});
