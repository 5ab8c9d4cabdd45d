import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { reconcileRecording } from "@/core/recording/phone-recording";
import { importWatchChunks } from "@/core/recording/watch-import";
import { SECOND_MS } from "@/core/time/durations";
import { refreshLocalQueries } from "@/lib/query-client";
import { showErrorToast } from "@/lib/toast";

import { useIsInForeground } from "./use-is-in-foreground";
import {
  refreshLocationAccess,
  refreshRecordingProgress,
  refreshWatchAvailability,
  useActiveRecording,
} from "./use-recording";
import { useServices } from "./use-services";

/** Keeps location updates and the screens in step with the recording in the database. */
export function useRecordingSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const recordingId = useActiveRecording()?.id;

  useEffect(() => {
    if (!isInForeground) return undefined;
    void refreshLocationAccess(queryClient);
    reconcileRecording(services).catch(showErrorToast);
    if (!recordingId) return undefined;
    const interval = setInterval(() => refreshRecordingProgress(queryClient), SECOND_MS);
    return () => clearInterval(interval);
  }, [isInForeground, queryClient, recordingId, services]);

  // A recording that ends by itself changes its flight's route outside any mutation.
  useEffect(() => {
    if (!recordingId) return undefined;
    return () => void refreshLocalQueries(queryClient);
  }, [queryClient, recordingId]);
}

/** Imports watch chunks while the app is visible. In the background they wait as files. */
export function useWatchImport(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) return undefined;
    function importChunks(): void {
      void refreshWatchAvailability(queryClient);
      try {
        if (!importWatchChunks(services)) return;
      } catch (error) {
        showErrorToast(error);
      }
      void refreshLocalQueries(queryClient);
    }
    importChunks();
    return services.watchLink.subscribe(importChunks);
  }, [isInForeground, queryClient, services]);
}
