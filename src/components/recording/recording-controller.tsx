import type { ReactNode } from "react";

import { useActiveRecording, useWatchAvailability } from "@/hooks/use-recording";
import { useRecordingSync, useWatchImport } from "@/hooks/use-recording-sync";

import { WatchFlightSender } from "./watch-flight-sender";

export function RecordingController(): ReactNode {
  useRecordingSync();
  useWatchImport();
  const recordedFlightId = useActiveRecording()?.flightId ?? null;
  const hasWatchApp = useWatchAvailability() === "installed";
  return hasWatchApp && <WatchFlightSender recordedFlightId={recordedFlightId} />;
}
