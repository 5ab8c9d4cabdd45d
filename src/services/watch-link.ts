export type WatchAvailability = "notPaired" | "notInstalled" | "installed";

/** What the watch shows, and the flight that it records for. */
export interface WatchFlight {
  id: string;
  departureCode: string;
  arrivalCode: string;
  caption: string;
}

/** The paired Apple Watch. Its chunks arrive as files in `WATCH_INBOX_DIRECTORY`. */
export interface WatchLink {
  getAvailability(): Promise<WatchAvailability>;
  showFlight(flight: WatchFlight | null): void;
  /** Calls `listener` when a chunk arrives or the connection changes. Returns its removal. */
  subscribe(listener: () => void): () => void;
}

/** The directory of the file store into which react-native-watch-connectivity copies files. */
export const WATCH_INBOX_DIRECTORY = "FilesReceived";
