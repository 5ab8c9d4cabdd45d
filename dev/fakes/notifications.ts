import { defineStoredList } from "@/core/following/stored-list";
import type { Notifications, NotificationTap, Reminder } from "@/services/notifications";
import type { BaseServices } from "@/services/services";

import { defineAction, defineCondition } from "./controls";

export const notificationCondition = defineCondition("notificationPermission", "Notifications", [
  "granted",
  "denied",
]);

export const fakeReminders = defineStoredList<Reminder>("fake-reminders");
const tapListeners = new Set<(tap: NotificationTap) => void>();

export function createFakeNotifications({ secureStore }: BaseServices): Notifications {
  const hasPermission = async (): Promise<boolean> => notificationCondition.get() === "granted";
  return {
    hasPermission,
    requestPermission: hasPermission,
    replaceReminders: (reminders) => fakeReminders.write(secureStore, reminders),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

defineAction({
  key: "tapReminder",
  async run({ secureStore, clock }) {
    const reminders = await fakeReminders.read(secureStore);
    const reminder = reminders.find(({ dueAtMs }) => dueAtMs <= clock.now());
    if (!reminder) throw new Error("No reminder is due");
    for (const listener of tapListeners)
      listener({ flightId: reminder.flightId, isReminder: true });
  },
});
