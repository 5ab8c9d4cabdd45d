import type { components } from "@/api/schema";

export type FollowStatus = components["schemas"]["FollowStatus"];

export interface StatusEvent {
  flightId: string;
  status: FollowStatus;
}

/** The server's way to the phone. Each `on` function returns a function that unsubscribes. */
export interface PushChannel {
  /** The token with which the server starts an activity. Null until the system has issued one. */
  register(): Promise<string | null>;
  onTokenChange(listener: () => void): () => void;
  /** Reports the statuses of the flights that the server follows, while the app is open. */
  onStatus(listener: (event: StatusEvent) => void): () => void;
}
