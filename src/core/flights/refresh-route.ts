import type { TrackPoint } from "@/core/geo/geo-point";
import { getDistanceKm, getPathLengthKm } from "@/core/geo/great-circle";
import { listRecordings, type Recording } from "@/core/recording/read-recordings";
import { readRecordedTracks, type RecordedTrack } from "@/core/recording/recorded-track";
import { pauseAfterPoints, runStepsSync, type Steps } from "@/core/steps";
import type { Database } from "@/db/database";
import {
  deleteFlightRoute,
  upsertFlightRoute,
  type FlightRouteRecord,
} from "@/db/queries/flight-routes";
import { updateFlightRecord } from "@/db/queries/flights";
import { selectPublicPath } from "@/db/queries/public-paths";
import { updateRecording } from "@/db/queries/recordings";
import { runInTransaction } from "@/db/queries/transaction";

import type { Flight } from "./flight";
import { getFlight } from "./read-flights";
import { buildTrackedRoute, simplifyRoute, simplifyRouteInSteps } from "./route";

const ROUTE_VERTEX_LIMIT = 2000;
const OUTLINE_VERTEX_LIMIT = 16;
/** A recorded track below this share of the flight's length, such as a test walk, is not drawn. */
const MIN_RECORDED_FRACTION = 0.05;

interface DrawnRoute extends Pick<Flight, "routeSource" | "routeOutline" | "distanceKm"> {
  /** Null for a great circle. */
  record: FlightRouteRecord | null;
}

export interface DerivedRoute extends DrawnRoute {
  tracks: RecordedTrack[];
}

function deriveGreatCircleRoute(flight: Flight): DrawnRoute {
  return {
    record: null,
    routeSource: flight.depAirportId === flight.arrAirportId ? "none" : "greatCircle",
    routeOutline: null,
    distanceKm: getDistanceKm(flight.departureAirport, flight.arrivalAirport),
  };
}

function* deriveTrackedRoute(
  flight: Flight,
  source: FlightRouteRecord["source"],
  track: readonly TrackPoint[],
): Steps<DrawnRoute> {
  const route = buildTrackedRoute(track, flight.departureAirport, flight.arrivalAirport);
  yield* pauseAfterPoints(route.length);
  const distanceKm = getPathLengthKm(route);
  yield* pauseAfterPoints(route.length);
  const vertices = yield* simplifyRouteInSteps(route, ROUTE_VERTEX_LIMIT);
  return {
    record: { flightId: flight.id, source, vertices },
    routeSource: source,
    routeOutline: simplifyRoute(vertices, OUTLINE_VERTEX_LIMIT),
    distanceKm,
  };
}

function* deriveUnrecordedRoute(database: Database, flight: Flight): Steps<DrawnRoute> {
  const publicPath = selectPublicPath(database, flight.id);
  return publicPath.length >= 2
    ? yield* deriveTrackedRoute(flight, "publicPath", publicPath)
    : deriveGreatCircleRoute(flight);
}

/** The airport distance, or the public path's length for a flight back to its own airport. */
function getFlightLengthKm(database: Database, flight: Flight): number {
  return flight.depAirportId === flight.arrAirportId
    ? getPathLengthKm(selectPublicPath(database, flight.id))
    : getDistanceKm(flight.departureAirport, flight.arrivalAirport);
}

/** The route source, distance and simplified routes of `flight` with `recordings`. Writes nothing. */
export function* deriveFlightRoute(
  database: Database,
  flight: Flight,
  recordings: readonly Recording[],
): Steps<DerivedRoute> {
  const tracks = yield* readRecordedTracks(database, recordings);
  const longestTrack = tracks.find(({ points }) => points.length >= 2);
  const minLengthKm = getFlightLengthKm(database, flight) * MIN_RECORDED_FRACTION;
  const drawnRoute =
    longestTrack && longestTrack.lengthKm >= minLengthKm
      ? yield* deriveTrackedRoute(flight, "gps", longestTrack.points)
      : yield* deriveUnrecordedRoute(database, flight);
  return { ...drawnRoute, tracks, routeSource: longestTrack ? "gps" : drawnRoute.routeSource };
}

export function saveFlightRoute(database: Database, flightId: string, route: DerivedRoute): void {
  const { tracks, record, ...flightChanges } = route;
  runInTransaction(database, (transaction) => {
    for (const { recordingId, lengthKm } of tracks) {
      updateRecording(transaction, recordingId, { lengthKm });
    }
    if (record) upsertFlightRoute(transaction, record);
    else deleteFlightRoute(transaction, flightId);
    updateFlightRecord(transaction, flightId, flightChanges);
  });
}

/** Derives the flight's route from its stored points and saves it. */
export function refreshFlightRoute(database: Database, flightId: string): void {
  const flight = getFlight(database, flightId);
  const steps = deriveFlightRoute(database, flight, listRecordings(database, flightId));
  saveFlightRoute(database, flightId, runStepsSync(steps));
}
