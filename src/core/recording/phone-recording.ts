import { AppError } from "@/core/app-error";
import { getFlight } from "@/core/flights/read-flights";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { deleteRecordingRecord, insertRecording } from "@/db/queries/recordings";
import type { LocationFix } from "@/services/location-provider";
import type { Services } from "@/services/services";

import { endRecording, endRecordingInSteps, findAutomaticEnd } from "./end-recording";
import { getLocationAccess, isBlockingFixes, type LocationAccess } from "./location-access";
import { findActiveRecording, type Recording } from "./read-recordings";
import { storeFixes } from "./store-fixes";

export type RecorderServices = Pick<Services, "database" | "clock" | "locationProvider">;

/** An hour at one fix a second. */
const MAX_UNSAVED_FIX_COUNT = 3600;

/**
 * The fixes of failed writes, which the next batch retries. In memory, because a database that
 * rejects a write cannot store the fact either.
 */
let unsaved: { recordingId: string; fixes: LocationFix[] } | null = null;

/** Set while the route is being derived after Stop. */
let pendingStop: Promise<void> | null = null;

export function hasFailedWrite(recordingId: string): boolean {
  return unsaved?.recordingId === recordingId;
}

/** Returns the updated row, or `recording` itself if the write failed. */
function storeWithUnsavedFixes(
  database: Database,
  recording: Recording,
  newFixes: readonly LocationFix[],
): Recording {
  const earlierFixes = unsaved?.recordingId === recording.id ? unsaved.fixes : [];
  const fixes = [...earlierFixes, ...newFixes];
  try {
    const updatedRecording = storeFixes(database, recording, fixes);
    unsaved = null;
    return updatedRecording;
  } catch {
    unsaved = { recordingId: recording.id, fixes: fixes.slice(-MAX_UNSAVED_FIX_COUNT) };
    return recording;
  }
}

async function startLocationUpdates({ locationProvider }: RecorderServices): Promise<void> {
  try {
    await locationProvider.startUpdates();
  } catch (cause) {
    throw new AppError("recording_start_failed", "Location updates did not start", { cause });
  }
}

/**
 * Starts a recording if location access is granted, and returns that access. Shows no prompt.
 * Throws `recording_in_progress`, `flight_not_found` or `recording_start_failed`.
 */
export async function startRecording(
  services: RecorderServices & Pick<Services, "createId">,
  flightId: string,
): Promise<LocationAccess> {
  const { database, clock, createId, locationProvider } = services;
  const access = await getLocationAccess(locationProvider, { hasAsked: false });
  if (access !== "granted") return access;

  const activeRecording = findActiveRecording(database);
  if (activeRecording) {
    throw new AppError("recording_in_progress", `Recording id=${activeRecording.id} is running`);
  }
  // The row comes first, because the task stops updates that have no recording.
  const recording = insertRecording(database, {
    id: createId(),
    flightId: getFlight(database, flightId).id,
    device: "phone",
    startedAt: toIsoInstant(clock.now()),
  });
  try {
    await startLocationUpdates(services);
  } catch (error) {
    deleteRecordingRecord(database, recording);
    throw error;
  }
  return access;
}

export async function stopRecording(services: RecorderServices): Promise<void> {
  const { database, clock, locationProvider } = services;
  const recording = findActiveRecording(database);
  if (recording) {
    const end = { stopReason: "user", endTime: clock.now() } as const;
    pendingStop = endRecordingInSteps(
      database,
      storeWithUnsavedFixes(database, recording, []),
      end,
    );
    try {
      await pendingStop;
    } finally {
      pendingStop = null;
    }
  }
  await locationProvider.stopUpdates();
}

/**
 * Stores a batch from the location task. Stops location updates if the recording has ended or its
 * flight was deleted. Resolves to whether it is still running.
 */
export async function recordFixes(
  { database, clock, locationProvider }: RecorderServices,
  fixes: readonly LocationFix[],
): Promise<boolean> {
  // In the background Android runs timers, which Stop needs, only while a location task is pending.
  if (pendingStop) await Promise.allSettled([pendingStop]);
  const activeRecording = findActiveRecording(database);
  if (activeRecording) {
    const recording = storeWithUnsavedFixes(database, activeRecording, fixes);
    const end = findAutomaticEnd(recording, clock.now());
    if (!end) return true;
    endRecording(database, recording, end);
  }
  unsaved = null;
  await locationProvider.stopUpdates();
  return false;
}

/** Makes location updates agree with the database: resumes after a crash or reboot, or stops. */
export async function reconcileRecording(services: RecorderServices): Promise<void> {
  const access = await getLocationAccess(services.locationProvider, { hasAsked: true });
  const isRunning = await recordFixes(services, []);
  if (isRunning && !isBlockingFixes(access)) await startLocationUpdates(services);
}
