import type { components } from "@/api/schema";

/** The server pushes the same type, and each push replaces every prop. */
export type FlightActivityProps = components["schemas"]["FlightActivityProps"];

export interface ActivityContent {
  flightId: string;
  props: FlightActivityProps;
  /** Epoch milliseconds from which the position is shown as an estimate, with its time. */
  staleAtMs: number;
}

/** Shows flights on the Lock Screen. Each one shown is an activity. */
export interface LockScreen {
  /** Only a Live Activity has a time limit, and can be started and updated by push. */
  kind: "liveActivity" | "notification";
  /** Includes the activities that a push started. */
  listActivityIds(): Promise<string[]>;
  /**
   * Resolves to the new activity's id, or to null if the system settings forbid it. Rejects on any
   * other failure, such as iOS refusing a start from the background.
   */
  start(content: ActivityContent): Promise<string | null>;
  /** `update` and `end` accept an activity that is no longer shown. */
  update(activityId: string, content: ActivityContent): Promise<void>;
  end(activityId: string): Promise<void>;
  /** The token with which the server updates this activity, once the system has issued one. */
  getPushToken(activityId: string): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onTokenChange(listener: () => void): () => void;
}
