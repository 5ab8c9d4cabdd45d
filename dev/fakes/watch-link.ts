import { findActiveRecording, listRecordings } from "@/core/recording/read-recordings";
import type { WatchChunk } from "@/core/recording/watch-chunk";
import { MINUTE_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import { splitIntoBatches } from "@/db/queries/batches";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";
import { WATCH_INBOX_DIRECTORY, type WatchFlight, type WatchLink } from "@/services/watch-link";

import { defineAction, defineCondition } from "./controls";
import { simulateFixes } from "./location-provider";

const WATCH_ACCURACY_M = 15;
/** How long a watch that records without the phone has been running when it first reports. */
const STANDALONE_DURATION_MS = 30 * MINUTE_MS;

const availability = defineCondition("watch", "Apple Watch", [
  "notPaired",
  "notInstalled",
  "installed",
]);

export interface FakeWatchLink extends WatchLink {
  getShownFlight(): WatchFlight | null;
  notifyListeners(): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const listeners = new Set<() => void>();
  let shownFlight: WatchFlight | null = null;
  return {
    getAvailability: async () => availability.get(),
    getShownFlight: () => shownFlight,
    showFlight(flight) {
      shownFlight = flight;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}

/** Places `chunk` where a transfer would, under a name that sorts by time as the watch's do. */
export function writeWatchChunk(fileStore: FileStore, chunk: WatchChunk): void {
  const name = `${chunk.recordingId}-${chunk.fixes.at(0)?.t ?? chunk.endedAt}.json`;
  const bytes = new TextEncoder().encode(JSON.stringify(chunk));
  fileStore.writeBytes(`${WATCH_INBOX_DIRECTORY}/${name}`, bytes);
}

/** Sends what the watch has recorded of its flight since its last chunk. */
function sendWatchChunks(services: Services, isFinal: boolean): void {
  const { database, clock, createId, fileStore } = services;
  const watchLink = services.watchLink as FakeWatchLink;
  const flightId = watchLink.getShownFlight()?.id;
  if (!flightId)
    throw new Error("The watch shows no flight: install it, and add a flight for today");

  const endTime = clock.now();
  const recording = listRecordings(database, flightId).find(
    ({ device, state }) => device === "watch" && state === "recording",
  );
  const startedAt =
    (recording ?? findActiveRecording(database))?.startedAt ??
    toIsoInstant(endTime - STANDALONE_DURATION_MS);
  const startTime = recording?.lastFix?.t ?? Date.parse(startedAt);
  const period = { startTime, endTime, accuracyM: WATCH_ACCURACY_M };
  const header = {
    version: 1,
    recordingId: recording?.id ?? createId(),
    flightId,
    startedAt: Date.parse(startedAt),
  } as const;

  for (const fixes of splitIntoBatches(simulateFixes(database, { flightId, startedAt }, period))) {
    writeWatchChunk(fileStore, { ...header, endedAt: null, fixes });
  }
  if (isFinal) writeWatchChunk(fileStore, { ...header, endedAt: endTime, fixes: [] });
  watchLink.notifyListeners();
}

defineAction({
  key: "sendWatchChunks",
  label: "Send points from the watch",
  run: (services) => sendWatchChunks(services, false),
});

defineAction({
  key: "stopWatch",
  label: "Stop the watch’s recording",
  run: (services) => sendWatchChunks(services, true),
});
