import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm, getPathLengthKm } from "@/core/geo/great-circle";
import { toGeoPoint, toUnitVector } from "@/core/geo/vector";
import { findCitiesNearRoute } from "@/core/places/cities";
import { findSeaAt, type Sea } from "@/core/places/seas";

import { clamp } from "./easing";
import { getProgressTimeSec } from "./film-schedule";
import type { FilmLeg, FilmMotion, LabelAnchor, LabelKind, TimeSpan } from "./film-timeline";
import { findClosestProgress } from "./leg-path";
import { getSeaAnchors } from "./sea-anchors";

/** A place that should get a label for as much of its time span as there is room. */
export interface LabelRequest extends TimeSpan {
  kind: LabelKind;
  text: string;
  /** Where the label may stand, best first. */
  anchors: LabelAnchor[];
  /** The distances that it may keep from the anchor, best first. The larger ones clear the aircraft. */
  gapsPx: number[];
}

const MAX_CITY_DISTANCE_KM = 50;
const SIMPLIFICATION_ERROR_KM = 2;
const MAX_CITY_CANDIDATE_COUNT = 60;
const MIN_CITY_INTERVAL_SEC = 0.6;
/** A city closer to an airport than this fraction of the camera's altitude would crowd its label. */
const AIRPORT_CLEARANCE_PER_ALTITUDE = 0.08;
const CITY_SPACING_PER_ALTITUDE = 0.09;
const MIN_SEA_CROSSING_SEC = 0.15;

function createPlaceRequest(
  kind: LabelKind,
  text: string,
  place: GeoPoint,
  span: TimeSpan,
): LabelRequest {
  const gapsPx = kind === "destination" ? [150, 240] : [32, 140, 240];
  return { kind, text, anchors: [{ position: toUnitVector(place), drift: null }], gapsPx, ...span };
}

/** The first departure and the last arrival, then each time the airport farthest from those before. */
function requestOverviewCodes({ legs, pullBack, lengthSec }: FilmMotion): LabelRequest[] {
  let remaining = legs.flatMap(({ flight }) => [flight.departureAirport, flight.arrivalAirport]);
  const ranked = [remaining[0], remaining[remaining.length - 1]];
  const getSpacingKm = (airport: Airport): number =>
    Math.min(...ranked.map((other) => getDistanceKm(airport, other)));
  while ((remaining = remaining.filter((airport) => getSpacingKm(airport) > 0)).length > 0) {
    const spacingsKm = remaining.map(getSpacingKm);
    ranked.push(remaining[spacingsKm.indexOf(Math.max(...spacingsKm))]);
  }
  const span = { startSec: pullBack.startSec + 0.9, endSec: lengthSec };
  return ranked.map((airport) => ({
    ...createPlaceRequest("code", getAirportCode(airport), airport, span),
    gapsPx: [32],
  }));
}

/** The final destination first. The opening title already names the city of the first departure. */
function requestAirportNames({ legs, isWide }: FilmMotion): LabelRequest[] {
  const leadSec = isWide ? 1.2 : 1.9;
  const stopKind = isWide ? "city" : "stop";
  const requests = legs.flatMap(
    ({ flight: { departureAirport, arrivalAirport }, startSec, endSec }, index) => {
      const isLast = index === legs.length - 1;
      const arrival = createPlaceRequest(
        isLast ? "destination" : stopKind,
        arrivalAirport.city,
        arrivalAirport,
        {
          startSec: endSec - leadSec,
          endSec: endSec + (isLast ? 0.8 : 1.2),
        },
      );
      if (index > 0 && legs[index - 1].flight.arrivalAirport.city === departureAirport.city)
        return [arrival];
      const span = { startSec: Math.max(0.3, startSec - 1), endSec: startSec + leadSec };
      const departure =
        index === 0
          ? createPlaceRequest("code", getAirportCode(departureAirport), departureAirport, span)
          : createPlaceRequest(stopKind, departureAirport.city, departureAirport, span);
      return [departure, arrival];
    },
  );
  const others = requests
    .slice(0, -1)
    .map((request) => (isWide ? { ...request, gapsPx: [60, 120] } : request));
  return [requests[requests.length - 1], ...others];
}

/** The largest cities along the leg that the aircraft passes at well separated times. */
function requestCities(leg: FilmLeg): LabelRequest[] {
  const { flight, path } = leg;

  const route = path.knownRoute;
  if (!route) return [];
  const clearanceKm = path.cruiseCameraAltitudeKm * AIRPORT_CLEARANCE_PER_ALTITUDE;

  const cities = findCitiesNearRoute(
    route,
    MAX_CITY_DISTANCE_KM - (route.length < flight.route.length ? SIMPLIFICATION_ERROR_KM : 0),
  )
    .filter((city) =>
      [flight.departureAirport, flight.arrivalAirport].every(
        (airport) => city.name !== airport.city && getDistanceKm(city, airport) > clearanceKm,
      ),
    )
    .sort((a, b) => b.population - a.population)
    .slice(0, MAX_CITY_CANDIDATE_COUNT);

  const altitudeProgress = path.cruiseCameraAltitudeKm / getPathLengthKm(route);
  const passes: { progress: number; timeSec: number }[] = [];
  return cities.flatMap((city) => {
    const progress = findClosestProgress(path, toUnitVector(city));
    const timeSec = getProgressTimeSec(leg, progress);
    const isCrowded = passes.some(
      (pass) =>
        Math.abs(pass.timeSec - timeSec) < MIN_CITY_INTERVAL_SEC ||
        Math.abs(pass.progress - progress) < CITY_SPACING_PER_ALTITUDE * altitudeProgress,
    );
    const isPassed = progress > 0 && progress < 1;
    if (isCrowded || !isPassed) return [];
    passes.push({ progress, timeSec });
    // A slow aircraft covers a city for seconds, so the label also gets the time before and after.
    const [inViewSec, outOfViewSec] = [-0.5, 0.3].map((offset) =>
      getProgressTimeSec(leg, progress + offset * altitudeProgress),
    );
    const span = {
      startSec: clamp(inViewSec, timeSec - 5, timeSec - 2),
      endSec: clamp(outOfViewSec, timeSec + 1.4, timeSec + 4),
    };
    return [createPlaceRequest("city", city.name, city, span)];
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
    const passSec = getProgressTimeSec(leg, (from + to) / 2);
    const reachSec = Math.min(2.6, 1.3 + crossingSec / 8);
    const span = { startSec: passSec - reachSec, endSec: passSec + reachSec };
    return [
      { kind: "sea", text: sea.name, anchors: getSeaAnchors(sea, leg, span), gapsPx: [], ...span },
    ];
  });
}

/** Every label that the film should show, most important first. A wide film names only airports. */
export function requestLabels(motion: FilmMotion): LabelRequest[] {
  const legs = motion.isWide ? [] : motion.legs.filter((leg) => leg.path.knownRoute);
  const scenery = [...legs.flatMap(requestSeas), ...legs.flatMap(requestCities)].map((request) => ({
    ...request,
    startSec: Math.max(request.startSec, 1),
    endSec: Math.min(request.endSec, motion.pullBack.startSec + 0.3),
  }));
  return [...requestOverviewCodes(motion), ...requestAirportNames(motion), ...scenery];
}
