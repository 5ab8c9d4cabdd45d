import { MINUTE_MS } from "@/core/time/durations";
import type { LockScreen } from "@/services/lock-screen";
import type { Reminder } from "@/services/notifications";

import { listRenewalTimes } from "./follow-times";
import type { FollowView } from "./follow-view";
import type { Activity } from "./sync-activities";

/** A push that starts the activity within this time wakes the app, which cancels the reminder. */
const PUSH_GRACE_PERIOD_MS = 5 * MINUTE_MS;

function createReminder(view: FollowView, kind: Reminder["kind"], timeMs: number): Reminder {
  const { flight, follow } = view;
  return {
    kind,
    flightId: flight.id,
    flightNumber: flight.flightNumber,
    arrivalCity: flight.arrivalAirport.city,
    dueAtMs: timeMs + (follow.serverFollow?.pushTokens.start ? PUSH_GRACE_PERIOD_MS : 0),
  };
}

/** Includes the reminders that are past due and still wait for their tap. */
export function listReminders(
  views: FollowView[],
  activities: Activity[],
  lockScreenKind: LockScreen["kind"],
): Reminder[] {
  return views.flatMap((view) => {
    if (!view.isPending && !view.canStart) return [];
    const activity = activities.find(({ flightId }) => flightId === view.flight.id);
    if (!activity) return [createReminder(view, "start", view.times.startAtMs)];
    if (lockScreenKind !== "liveActivity") return [];
    return listRenewalTimes(view.times, activity.startedAtMs).map((timeMs) =>
      createReminder(view, "renewal", timeMs),
    );
  });
}
