/** A notification whose tap opens the app, because only an open app can start an activity offline. */
export interface Reminder {
  kind: "start" | "renewal";
  flightId: string;
  flightNumber: string | null;
  arrivalCity: string;
  /** Epoch milliseconds. */
  dueAtMs: number;
}

export interface NotificationTap {
  flightId: string;
  isReminder: boolean;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it has not been answered. Resolves to the permission. */
  requestPermission(): Promise<boolean>;
  /** Schedules the future ones, and removes every scheduled or delivered reminder not listed. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onTap(listener: (tap: NotificationTap) => void): () => void;
}
