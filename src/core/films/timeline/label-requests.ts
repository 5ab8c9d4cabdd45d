import { getAirportCode, type Airport } from "@/core/airports/airport";
import { getDistanceKm } from "@/core/geo/great-circle";
import { toGeoPoint, toUnitVector, type Vector3 } from "@/core/geo/vector";
import { findCitiesNearRoute } from "@/core/places/cities";
import { findSeaAt, type Sea } from "@/core/places/seas";

import { getProgressTimeSec } from "./film-schedule";
import type { FilmLeg, FilmMotion, LabelKind, TimeSpan } from "./film-timeline";
import { findClosestProgress, samplePath } from "./leg-path";
import { getLegRoute, hasKnownRoute } from "./leg-route";
import { getSeaPositions } from "./sea-positions";

export const MAX_CITY_DISTANCE_KM = 50;

/** A place that should get a label for as much of its time span as there is room. */
export interface LabelRequest extends TimeSpan {
  kind: LabelKind;
  text: string;
  /** Unit vectors at which the label may stand, best first. */
  positions: Vector3[];
}

const CITY_SEARCH_VERTEX_COUNT = 120;
/** Simplifying the route moves it, so cities are taken from a slightly narrower corridor. */
const TRACK_CORRIDOR_KM = 45;
const MIN_CITY_INTERVAL_SEC = 0.8;
/** A city closer to an airport than this fraction of the camera's altitude would crowd its label. */
const AIRPORT_CLEARANCE_PER_ALTITUDE = 0.06;
const MIN_SEA_CROSSING_SEC = 0.25;

function createAirportRequest(kind: LabelKind, airport: Airport, span: TimeSpan): LabelRequest {
  const text = kind === "code" ? getAirportCode(airport) : airport.city;
  return { kind, text, positions: [toUnitVector(airport)], ...span };
}

/** The first departure and the last arrival, then the other airports by their number of visits. */
function requestOverviewCodes({ legs, pullBack, lengthSec }: FilmMotion): LabelRequest[] {
  const visits = legs.flatMap(({ flight }) => [flight.departureAirport, flight.arrivalAirport]);
  const countVisits = (airport: Airport): number =>
    visits.filter(({ id }) => id === airport.id).length;
  const ranked = [
    visits[0],
    visits[visits.length - 1],
    ...[...visits].sort((a, b) => countVisits(b) - countVisits(a)),
  ];
  const span = { startSec: pullBack.startSec + 0.9, endSec: lengthSec };
  return [...new Map(ranked.map((airport) => [airport.id, airport])).values()].map((airport) =>
    createAirportRequest("code", airport, span),
  );
}

/** The final destination first. The opening title already names the first departure. */
function requestAirportNames({ legs, isWide }: FilmMotion): LabelRequest[] {
  const requests = legs.flatMap(({ flight, startSec, endSec }, index) => {
    const isLast = index === legs.length - 1;
    const arrivalSpan = {
      startSec: endSec - (isWide ? 0.7 : 1.9),
      endSec: endSec + (isLast ? 0.8 : 1.2),
    };
    const arrival = createAirportRequest(
      isWide && !isLast ? "city" : "airport",
      flight.arrivalAirport,
      arrivalSpan,
    );
    const previous = index > 0 ? legs[index - 1].flight.arrivalAirport : null;
    if (previous?.city === flight.departureAirport.city) return [arrival];
    const departureSpan = { startSec: Math.max(0.3, startSec - 0.6), endSec: startSec + 2 };
    const departureKind = !previous ? "code" : isWide ? "city" : "airport";
    return [createAirportRequest(departureKind, flight.departureAirport, departureSpan), arrival];
  });
  return [requests[requests.length - 1], ...requests.slice(0, -1)];
}

/** The largest cities along the leg that the aircraft passes at well separated times. */
function requestCities(leg: FilmLeg): LabelRequest[] {
  const { flight, path } = leg;
  if (!hasKnownRoute(flight)) return [];
  const corridorKm =
    flight.route.length > CITY_SEARCH_VERTEX_COUNT ? TRACK_CORRIDOR_KM : MAX_CITY_DISTANCE_KM;
  const clearanceKm = path.cruiseCameraAltitudeKm * AIRPORT_CLEARANCE_PER_ALTITUDE;
  const cities = findCitiesNearRoute(getLegRoute(flight, CITY_SEARCH_VERTEX_COUNT), corridorKm)
    .filter((city) =>
      [flight.departureAirport, flight.arrivalAirport].every(
        (airport) => city.name !== airport.city && getDistanceKm(city, airport) > clearanceKm,
      ),
    )
    .sort((a, b) => b.population - a.population)
    .slice(0, 60);

  const passTimes: number[] = [];
  return cities.flatMap((city) => {
    const position = toUnitVector(city);
    const passSec = getProgressTimeSec(leg, findClosestProgress(path, position));
    if (passTimes.some((otherSec) => Math.abs(otherSec - passSec) < MIN_CITY_INTERVAL_SEC))
      return [];
    passTimes.push(passSec);
    return [
      {
        kind: "city",
        text: city.name,
        positions: [position],
        startSec: passSec - 1.8,
        endSec: passSec + 1.2,
      },
    ];
  });
}

/** One request for each sea that the leg crosses, at its longest crossing; the longest first. */
function requestSeas(leg: FilmLeg): LabelRequest[] {
  const { samples } = leg.path;
  const seas = samples.map((sample) => findSeaAt(toGeoPoint(sample.ground)));
  const crossings: { sea: Sea; from: number; to: number }[] = [];
  seas.forEach((sea, index) => {
    const progress = index / (samples.length - 1);
    if (sea && sea === seas[index - 1]) crossings[crossings.length - 1].to = progress;
    else if (sea) crossings.push({ sea, from: progress, to: progress });
  });
  crossings.sort((a, b) => b.to - b.from - (a.to - a.from));
  return crossings.flatMap(({ sea, from, to }, index) => {
    const crossingSec = getProgressTimeSec(leg, to) - getProgressTimeSec(leg, from);
    if (
      crossingSec < MIN_SEA_CROSSING_SEC ||
      crossings.findIndex((other) => other.sea === sea) < index
    )
      return [];
    const middle = (from + to) / 2;
    const passSec = getProgressTimeSec(leg, middle);
    const positions = getSeaPositions(
      sea,
      samplePath(leg.path, middle),
      leg.path.cruiseCameraAltitudeKm,
    );
    const reachSec = Math.min(3, 1.6 + crossingSec / 6);
    return [
      {
        kind: "sea",
        text: sea.name,
        positions,
        startSec: passSec - reachSec,
        endSec: passSec + reachSec,
      },
    ];
  });
}

/** Every label that the film should show, most important first. A wide film names only airports. */
export function requestLabels(motion: FilmMotion): LabelRequest[] {
  const legs = motion.isWide ? [] : motion.legs;
  const scenery = [...legs.flatMap(requestSeas), ...legs.flatMap(requestCities)].map((request) => ({
    ...request,
    startSec: Math.max(request.startSec, 1),
    endSec: Math.min(request.endSec, motion.pullBack.startSec + 0.3),
  }));
  return [...requestOverviewCodes(motion), ...requestAirportNames(motion), ...scenery];
}
