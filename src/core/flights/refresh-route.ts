import { getDistanceKm, getPathLengthKm } from "@/core/geo/great-circle";
import type { Database } from "@/db/database";
import { deleteFlightRoute, upsertFlightRoute } from "@/db/queries/flight-routes";
import { updateFlightRecord } from "@/db/queries/flights";
import { selectPublicPath } from "@/db/queries/public-paths";
import { runInTransaction } from "@/db/queries/transaction";

import { getFlight } from "./read-flights";
import { buildTrackedRoute, simplifyRoute } from "./route";

const ROUTE_VERTEX_LIMIT = 2000;
const OUTLINE_VERTEX_LIMIT = 16;

/** Derives the flight's route source, distance and simplified routes from its stored points. */
export function refreshFlightRoute(database: Database, flightId: string): void {
  const { departureAirport, arrivalAirport } = getFlight(database, flightId);
  const track = selectPublicPath(database, flightId);
  runInTransaction(database, (transaction) => {
    if (track.length < 2) {
      deleteFlightRoute(transaction, flightId);
      updateFlightRecord(transaction, flightId, {
        routeSource: departureAirport.id === arrivalAirport.id ? "none" : "greatCircle",
        routeOutline: null,
        distanceKm: getDistanceKm(departureAirport, arrivalAirport),
      });
      return;
    }
    const route = buildTrackedRoute(track, departureAirport, arrivalAirport);
    const vertices = simplifyRoute(route, ROUTE_VERTEX_LIMIT);
    upsertFlightRoute(transaction, { flightId, source: "publicPath", vertices });
    updateFlightRecord(transaction, flightId, {
      routeSource: "publicPath",
      routeOutline: simplifyRoute(vertices, OUTLINE_VERTEX_LIMIT),
      distanceKm: getPathLengthKm(route),
    });
  });
}
