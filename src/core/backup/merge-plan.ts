import { selectIds, type TableName, type TableRow } from "@/db/queries/archive";
import { selectAllFlights } from "@/db/queries/flights";
import { hasPublicPath } from "@/db/queries/public-paths";
import { selectRecording, type Recording } from "@/db/queries/recordings";
import type { Services } from "@/services/services";

import { createInvalidArchiveError, type Manifest } from "./archive-format";

export interface RecordCounts {
  flightCount: number;
  recordingCount: number;
  photoCount: number;
  filmCount: number;
}

/** Each returns the row to insert, or null where the phone's own row stands. */
export type RowMergers = { [Name in TableName]?: (row: TableRow<Name>) => TableRow<Name> | null };

/** Fills as the archive's rows pass through `mergers`, parents first. */
export interface MergePlan {
  mergers: RowMergers;
  /** What the restore adds. */
  counts: RecordCounts;
  /** Where each needed file goes, by its entry name. */
  destinationPaths: Map<string, string>;
  /** Stored flights that gain a public path, which was paid for on the other phone. */
  newPathFlightIds: Set<string>;
  /** Stored recordings that the archive's later copy replaces, with their points. */
  replacedRecordingIds: Set<string>;
  /** Flights whose route must be derived again. */
  changedFlightIds: Set<string>;
}

/** Whether `stored` was restored while it still ran on another phone, and `archived` has more of it. */
function isLaterCopy(archived: Recording, stored: Recording): boolean {
  // A recording that ended on the phone has a stop reason. One that a restore stopped has none.
  if (stored.state === "recording" || stored.stopReason !== null) return false;
  if (archived.pointCount !== stored.pointCount) return archived.pointCount > stored.pointCount;
  return archived.stopReason !== null;
}

export function createMergePlan(
  { database, fileStore, createId }: Pick<Services, "database" | "fileStore" | "createId">,
  manifest: Manifest,
): MergePlan {
  const storedFlights = new Map(selectAllFlights(database).map((flight) => [flight.id, flight]));
  const storedPhotoIds = selectIds(database, "photos");
  const storedFilmIds = selectIds(database, "films");
  const keptRecordingIds = selectIds(database, "recordings");
  const replacedRecordingIds = new Set<string>();
  const flightIdsLackingPath = new Set<string>();
  const counts = { flightCount: 0, recordingCount: 0, photoCount: 0, filmCount: 0 };
  const destinationPaths = new Map<string, string>();
  const newPathFlightIds = new Set<string>();
  const changedFlightIds = new Set<string>();

  /** A file never replaces a stored one. */
  function planFile(entryName: string): string {
    const path =
      destinationPaths.get(entryName) ??
      (fileStore.exists(entryName) ? entryName.replace(/[\w-]+(?=\.)/, createId()) : entryName);
    destinationPaths.set(entryName, path);
    return path;
  }

  const mergers: RowMergers = {
    flights(row) {
      const stored = storedFlights.get(row.id);
      if (!stored) {
        counts.flightCount++;
        return row;
      }
      const isUnchangedLeg = (["date", "depAirportId", "arrAirportId"] as const).every(
        (key) => stored[key] === row[key],
      );
      if (isUnchangedLeg && row.hasUsedRegistration && !hasPublicPath(database, row.id)) {
        flightIdsLackingPath.add(row.id);
      }
      return null;
    },

    flightRoutes: (row) => (storedFlights.has(row.flightId) ? null : row),

    recordings(row) {
      const stored = selectRecording(database, row.id);
      if (stored) {
        if (!isLaterCopy(row, stored)) return null;
        keptRecordingIds.delete(row.id);
        replacedRecordingIds.add(row.id);
      }
      counts.recordingCount++;
      const isRunning = row.state === "recording";
      if (isRunning || storedFlights.has(row.flightId)) changedFlightIds.add(row.flightId);
      // A running recording would switch this phone's GPS on.
      return isRunning ? { ...row, state: "stopped", endedAt: manifest.createdAt } : row;
    },

    routePoints(row) {
      if (row.recordingId !== null) return keptRecordingIds.has(row.recordingId) ? null : row;
      if (!storedFlights.has(row.flightId)) return row;
      if (!flightIdsLackingPath.has(row.flightId)) return null;
      newPathFlightIds.add(row.flightId);
      changedFlightIds.add(row.flightId);
      return row;
    },

    photos(row) {
      if (storedPhotoIds.has(row.id)) return null;
      counts.photoCount++;
      return { ...row, localUri: planFile(row.localUri) };
    },

    films(row) {
      if (storedFilmIds.has(row.id)) return null;
      if (row.localUri === null) throw createInvalidArchiveError(`film=${row.id} has no file`);
      counts.filmCount++;
      const thumbnailUri = row.thumbnailUri && planFile(row.thumbnailUri);
      return { ...row, localUri: planFile(row.localUri), thumbnailUri };
    },

    filmFlights: (row) => (storedFilmIds.has(row.filmId) ? null : row),
  };

  return {
    mergers,
    counts,
    destinationPaths,
    newPathFlightIds,
    replacedRecordingIds,
    changedFlightIds,
  };
}
