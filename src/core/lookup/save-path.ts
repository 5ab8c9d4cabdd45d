import { AppError } from "@/core/app-error";
import type { FlightInput } from "@/core/flights/flight";
import { getFlight } from "@/core/flights/read-flights";
import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { createFlight } from "@/core/flights/save-flight";
import type { TrackPoint } from "@/core/geo/geo-point";
import { getEntitlement, getRemainingRegistrations } from "@/core/settings/entitlement";
import type { Database } from "@/db/database";
import { upsertAttributions } from "@/db/queries/attributions";
import { updateFlightRecord } from "@/db/queries/flights";
import { replacePublicPath } from "@/db/queries/public-paths";
import { upsertEntitlement } from "@/db/queries/settings";
import { runInTransaction } from "@/db/queries/transaction";
import type { Services } from "@/services/services";

import type { Attribution } from "./attributions";

export interface PublicPath {
  points: TrackPoint[];
  attributions: Attribution[];
}

function consumeRegistration(database: Database, flightId: string): void {
  const entitlement = getEntitlement(database);
  if (getRemainingRegistrations(entitlement) === 0) {
    throw new AppError(
      "no_registrations_left",
      `freeUsed has reached freeTotal=${entitlement.freeTotal}`,
    );
  }
  upsertEntitlement(database, { ...entitlement, freeUsed: entitlement.freeUsed + 1 });
  updateFlightRecord(database, flightId, { hasUsedRegistration: true });
}

/** Stores the path and counts the registration in one transaction. A flight is counted once. */
export function savePublicPath(database: Database, flightId: string, path: PublicPath): void {
  runInTransaction(database, (transaction) => {
    if (!getFlight(transaction, flightId).hasUsedRegistration)
      consumeRegistration(transaction, flightId);
    replacePublicPath(transaction, flightId, path.points);
    upsertAttributions(transaction, path.attributions);
    refreshFlightRoute(transaction, flightId);
  });
}

/** Saves the flight with `path`, if given, or nothing at all. Returns the new flight's id. */
export function createFlightWithPath(
  services: Pick<Services, "database" | "clock" | "createId">,
  input: FlightInput,
  path: PublicPath | null,
): string {
  return runInTransaction(services.database, (database) => {
    const flightId = createFlight({ ...services, database }, input);
    if (path) savePublicPath(database, flightId, path);
    return flightId;
  });
}
