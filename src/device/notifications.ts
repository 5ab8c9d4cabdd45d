// A background task produces the texts below with no React tree.
import "@/lib/i18n";
import { t } from "@lingui/core/macro";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifications, Reminder } from "@/services/notifications";

export const ACTIVITY_ID_PREFIX = "activity/";
const REMINDER_ID_PREFIX = "reminder/";
const REMINDER_CHANNEL_ID = "reminders";

// While the app is open it starts activities by itself, so a reminder has nothing to ask for.
ExpoNotifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowList: request.identifier.startsWith(ACTIVITY_ID_PREFIX),
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Covers every field, so that an edited flight gets a new reminder. */
function getIdentifier(reminder: Reminder): string {
  return REMINDER_ID_PREFIX + Object.values(reminder).join("/");
}

function formatReminder(reminder: Reminder): { title: string; body: string } {
  const { kind, flightNumber, arrivalCity } = reminder;
  return {
    title: flightNumber ? t`${flightNumber} to ${arrivalCity}` : t`Your flight to ${arrivalCity}`,
    body:
      kind === "start"
        ? t`Tap to follow it on your Lock Screen.`
        : t`Tap to keep it on your Lock Screen for the rest of the flight.`,
  };
}

async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t`Departure reminders`,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await createReminderChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { ...formatReminder(reminder), data: { flightId: reminder.flightId } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.dueAtMs,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const identifiers = reminders.map(getIdentifier);
  function isObsolete(identifier: string): boolean {
    return identifier.startsWith(REMINDER_ID_PREFIX) && !identifiers.includes(identifier);
  }

  const scheduled = await ExpoNotifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduled) {
    if (isObsolete(identifier))
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    const { identifier } = request;
    if (isObsolete(identifier)) await ExpoNotifications.dismissNotificationAsync(identifier);
  }

  if (reminders.length === 0 || !(await notifications.hasPermission())) return;
  for (const reminder of reminders) {
    const isScheduled = scheduled.some(({ identifier }) => identifier === getIdentifier(reminder));
    if (!isScheduled && reminder.dueAtMs > Date.now()) await scheduleReminder(reminder);
  }
}

export const notifications: Notifications = {
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status === "granted",
  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await createReminderChannel();
    const ios = { allowAlert: true, allowSound: false, allowBadge: false };
    return (await ExpoNotifications.requestPermissionsAsync({ ios })).status === "granted";
  },
  replaceReminders,
  onTap(listener) {
    function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
      if (!response) return;
      const { identifier, content } = response.notification.request;
      const flightId = content.data?.flightId;
      // Cleared, or the next subscription would report it again.
      ExpoNotifications.clearLastNotificationResponse();
      if (typeof flightId !== "string") return;
      listener({ flightId, isReminder: identifier.startsWith(REMINDER_ID_PREFIX) });
    }
    reportTap(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
