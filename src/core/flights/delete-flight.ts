import { removeUnreferencedFiles } from "@/core/storage/app-files";
import type { Database } from "@/db/database";
import {
  countFlightDependents,
  deleteFlightWithFilms,
  type FlightDependentCounts,
} from "@/db/queries/flights";
import type { Services } from "@/services/services";

/** What deleting the flight would also remove. */
export function getDeletionCounts(database: Database, flightId: string): FlightDependentCounts {
  return countFlightDependents(database, flightId);
}

/** Removes the flight, its recordings and photo copies, and every film that includes it. */
export function deleteFlight(
  services: Pick<Services, "database" | "fileStore">,
  flightId: string,
): void {
  // Rows go first: files left by an interruption are unreferenced, and the next launch removes them.
  deleteFlightWithFilms(services.database, flightId);
  removeUnreferencedFiles(services);
}
