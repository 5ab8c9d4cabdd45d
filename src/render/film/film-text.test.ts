import { expect, test } from "vitest";

import { buildFilmTimeline } from "@/core/films/timeline/build-film-timeline";
import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";
import { createRouteFlights } from "@dev/film/route-flights";

import { getFilmText } from "./film-text";

function getText(
  route: string,
  overrides: Partial<FilmFlight>[] = [],
  units: FilmOptions["units"] = "km",
) {
  const flights = createRouteFlights({ route, departure: "2025-03-02T06:00" }).map(
    (flight, index) => ({ ...flight, ...overrides[index] }),
  );
  return getFilmText(buildFilmTimeline(flights, { lengthSec: 15, units, includesPhotos: false }));
}

test("titles a flight with its cities, number and date", () => {
  expect(getText("FRA,JFK", [{ flightNumber: "LH400" }])).toMatchObject({
    caption: "LH400 · 2 Mar 2025",
    origin: "Frankfurt",
    destinationLine: "to New York",
    headline: ["FRA", "JFK"],
  });
});

test("closes with distance, flight time and aircraft in the chosen units", () => {
  const { figures } = getText(
    "FRA,JFK",
    [{ distanceKm: 6189, durationMin: 530, aircraftName: "Boeing 747-8" }],
    "mi",
  );
  expect(figures.map((figure) => figure.value)).toEqual(["3,846 mi", "8h 50m", "Boeing 747-8"]);
});

test("leaves out a flight time that is unknown", () => {
  expect(
    getText("FRA,JFK", [{ durationMin: null }]).figures.map((figure) => figure.caption),
  ).toEqual(["Distance"]);
});

test("titles a round trip with its farthest city", () => {
  expect(getText("LHR,SIN,SYD,LHR").destinationLine).toBe("to Sydney and back");
});

test("counts the flights of a long journey once on the closing card", () => {
  expect(
    getText(
      "LHR,AMS,BER,WAW,VIE",
      Array.from({ length: 4 }, () => ({ date: "2025" })),
    ),
  ).toMatchObject({ headline: ["4 flights"], closingCaption: "2025" });
});

test.each([
  ["2025-03-02", "2025-03-09", "2 Mar – 9 Mar 2025"],
  ["2025-03", "2025-05-09", "Mar – 9 May 2025"],
  ["2025", "2025-05-09", "2025"],
  ["2025-01-04", "2019-04", "2019 – 2025"],
])("dates a journey of %s and %s as %s", (first, second, expected) => {
  expect(getText("LHR,AMS,BER", [{ date: first }, { date: second }]).caption).toBe(
    `2 flights · ${expected}`,
  );
});

test("credits a path's source once", () => {
  const pathCredit = "Flight paths © adsb.lol contributors";
  expect(getText("LHR,AMS,BER", [{ pathCredit }, { pathCredit }]).credits).toEqual([
    expect.stringContaining("NASA"),
    pathCredit,
  ]);
});
