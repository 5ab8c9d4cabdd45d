import type { TrackPoint } from "@/core/geo/geo-point";
import { getDistanceKm, getPathLengthKm } from "@/core/geo/great-circle";
import { readRecordedTracks } from "@/core/recording/recorded-track";
import type { Database } from "@/db/database";
import { deleteFlightRoute, upsertFlightRoute } from "@/db/queries/flight-routes";
import { updateFlightRecord } from "@/db/queries/flights";
import { selectPublicPath } from "@/db/queries/public-paths";
import { updateRecording } from "@/db/queries/recordings";
import { runInTransaction } from "@/db/queries/transaction";

import type { Flight, RouteSource } from "./flight";
import { getFlight } from "./read-flights";
import { buildTrackedRoute, simplifyRoute } from "./route";

const ROUTE_VERTEX_LIMIT = 2000;
const OUTLINE_VERTEX_LIMIT = 16;
/** A recorded track below this share of the flight's length, such as a test walk, is not drawn. */
const MIN_RECORDED_FRACTION = 0.05;

function saveGreatCircleRoute(database: Database, flight: Flight): RouteSource {
  deleteFlightRoute(database, flight.id);
  updateFlightRecord(database, flight.id, {
    routeOutline: null,
    distanceKm: getDistanceKm(flight.departureAirport, flight.arrivalAirport),
  });
  return flight.depAirportId === flight.arrAirportId ? "none" : "greatCircle";
}

function saveTrackedRoute(
  database: Database,
  flight: Flight,
  source: "gps" | "publicPath",
  track: readonly TrackPoint[],
): RouteSource {
  const route = buildTrackedRoute(track, flight.departureAirport, flight.arrivalAirport);
  const vertices = simplifyRoute(route, ROUTE_VERTEX_LIMIT);
  upsertFlightRoute(database, { flightId: flight.id, source, vertices });
  updateFlightRecord(database, flight.id, {
    routeOutline: simplifyRoute(vertices, OUTLINE_VERTEX_LIMIT),
    distanceKm: getPathLengthKm(route),
  });
  return source;
}

function saveUnrecordedRoute(database: Database, flight: Flight): RouteSource {
  const publicPath = selectPublicPath(database, flight.id);
  return publicPath.length >= 2
    ? saveTrackedRoute(database, flight, "publicPath", publicPath)
    : saveGreatCircleRoute(database, flight);
}

/** The airport distance, or the public path's length for a flight back to its own airport. */
function getFlightLengthKm(database: Database, flight: Flight): number {
  return flight.depAirportId === flight.arrAirportId
    ? getPathLengthKm(selectPublicPath(database, flight.id))
    : getDistanceKm(flight.departureAirport, flight.arrivalAirport);
}

/** Derives the flight's route source, distance and simplified routes from its stored points. */
export function refreshFlightRoute(database: Database, flightId: string): void {
  const flight = getFlight(database, flightId);
  const tracks = readRecordedTracks(database, flightId);
  const longestTrack = tracks.find(({ points }) => points.length >= 2);
  const minLengthKm = getFlightLengthKm(database, flight) * MIN_RECORDED_FRACTION;

  runInTransaction(database, (transaction) => {
    for (const { recordingId, lengthKm } of tracks) {
      updateRecording(transaction, recordingId, { lengthKm });
    }
    const drawnSource =
      longestTrack && longestTrack.lengthKm >= minLengthKm
        ? saveTrackedRoute(transaction, flight, "gps", longestTrack.points)
        : saveUnrecordedRoute(transaction, flight);
    updateFlightRecord(transaction, flightId, { routeSource: longestTrack ? "gps" : drawnSource });
  });
}
