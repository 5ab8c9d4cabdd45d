import { useQuery, type QueryClient } from "@tanstack/react-query";

import type { RecordedPoint } from "@/core/recording/fix-filter";
import {
  getLocationAccess,
  isBlockingFixes,
  type LocationAccess,
  type LocationProblem,
} from "@/core/recording/location-access";
import { hasFailedWrite } from "@/core/recording/phone-recording";
import {
  findActiveRecording,
  getLatestPoint,
  getTrackPreview,
  listRecordings,
  type Recording,
} from "@/core/recording/read-recordings";
import { HOUR_MS, SECOND_MS } from "@/core/time/durations";
import type { WatchAvailability } from "@/services/watch-link";

import { useIsInForeground } from "./use-is-in-foreground";
import { useLocalQuery } from "./use-local-query";
import { useNow } from "./use-now";
import { useServices } from "./use-services";

/** Prefixes the queries whose data the location task changes. */
const PROGRESS_KEY = "recording-progress";
const LOCATION_ACCESS_KEY = "location-access";
const WATCH_AVAILABILITY_KEY = "watch-availability";
const TRACK_PREVIEW_INTERVAL_MS = 5 * SECOND_MS;

export function refreshRecordingProgress(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [PROGRESS_KEY] });
}

export function refreshLocationAccess(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LOCATION_ACCESS_KEY] });
}

export function refreshWatchAvailability(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [WATCH_AVAILABILITY_KEY] });
}

/** Ticks every second, except in the background, where a recording keeps iOS timers running. */
export function useRecordingClock(): number {
  return useNow(useIsInForeground() ? SECOND_MS : HOUR_MS);
}

export function useActiveRecording(): Recording | null {
  return useLocalQuery([PROGRESS_KEY, "active"], ({ database }) => findActiveRecording(database));
}

export function useHasFailedWrite(recordingId: string): boolean {
  return useLocalQuery([PROGRESS_KEY, "write", recordingId], () => hasFailedWrite(recordingId));
}

export function useRecordings(flightId: string): Recording[] {
  return useLocalQuery([PROGRESS_KEY, "flight", flightId], ({ database }) =>
    listRecordings(database, flightId),
  );
}

/** The growing track, read again after every 5 s of new points. */
export function useTrackPreview(recording: Recording | null): RecordedPoint[] {
  const latestPoint = recording && getLatestPoint(recording);
  const revision = latestPoint && Math.floor(latestPoint.t / TRACK_PREVIEW_INTERVAL_MS);
  return useLocalQuery(["track-preview", recording?.id, revision], ({ database }) =>
    recording ? getTrackPreview(database, recording) : [],
  );
}

/** Undefined until the system has answered. */
export function useLocationAccess(hasAsked: boolean): LocationAccess | undefined {
  const { locationProvider } = useServices();
  return useQuery({
    queryKey: [LOCATION_ACCESS_KEY, hasAsked],
    queryFn: () => getLocationAccess(locationProvider, { hasAsked }),
    placeholderData: (previousAccess) => previousAccess,
    throwOnError: true,
    gcTime: 0,
  }).data;
}

/** What keeps a running recording from receiving fixes, if anything. */
export function useBlockingProblem(): LocationProblem | null {
  const access = useLocationAccess(true);
  return access && isBlockingFixes(access) ? access : null;
}

export function useWatchAvailability(): WatchAvailability {
  const { watchLink } = useServices();
  const { data } = useQuery({
    queryKey: [WATCH_AVAILABILITY_KEY],
    queryFn: () => watchLink.getAvailability(),
  });
  return data ?? "notPaired";
}
