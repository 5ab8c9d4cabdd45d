import { t } from "@lingui/core/macro";
import { getCalendars } from "expo-localization";
import * as ExpoNotifications from "expo-notifications";

import { toDeviceLocalTime } from "@/core/time/local-time";
import type { ActivityContent, FlightActivityProps, LockScreen } from "@/services/lock-screen";
import { formatDelay, formatFlightOutcome, formatPositionSource } from "@/utils/follow-text";
import { formatClockTime, formatDayOffset } from "@/utils/format";

import { ACTIVITY_ID_PREFIX, notifications } from "./notifications";

const CHANNEL_ID = "flight-status";

function formatTime(time: string): string {
  return formatClockTime(time, getCalendars()[0].uses24hourClock ?? true);
}

/** A notification cannot count down, so every time in it is absolute. */
function formatNotification(props: FlightActivityProps): { title: string; body: string } {
  const { flightNumber, departureCode, arrivalCode, positionText } = props;
  const departureTime = formatTime(props.departureTime);
  const arrivalTime = formatTime(props.arrivalTime) + formatDayOffset(props.arrivalDayOffset);
  const source = formatPositionSource(props.source);
  const positionTime = formatTime(toDeviceLocalTime(props.positionAtMs).time);
  const details = [
    flightNumber,
    formatFlightOutcome(props),
    props.delayMin > 0 && formatDelay(props.delayMin),
  ];
  return {
    title: t`${departureCode} ${departureTime} to ${arrivalCode} ${arrivalTime}`,
    body: [t`${source} · ${positionText} at ${positionTime}`, details.filter(Boolean).join(" · ")]
      .filter(Boolean)
      .join("\n"),
  };
}

function createChannel(): Promise<unknown> {
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Flight status`,
    // Silent at the default importance, because Android hides a lower one from the Lock Screen.
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

async function showNotification(identifier: string, content: ActivityContent): Promise<void> {
  const { flightId, props, staleAtMs } = content;
  const options = { data: { flightId }, sound: false, autoDismiss: false };
  await ExpoNotifications.scheduleNotificationAsync({
    identifier,
    content: { ...formatNotification(props), ...options, sticky: true },
    trigger: { channelId: CHANNEL_ID },
  });
  // An identifier has one pending replacement, and the app may not run again. That replacement
  // withdraws a Live label, or else marks the arrival, and can be swiped away.
  const isFinalAtArrival = props.source === "estimate" && formatFlightOutcome(props) === null;
  const finalProps: FlightActivityProps = isFinalAtArrival
    ? { ...props, phase: "landed" }
    : { ...props, source: "estimate" };
  await ExpoNotifications.scheduleNotificationAsync({
    identifier,
    content: { ...formatNotification(finalProps), ...options, sticky: false },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: isFinalAtArrival ? props.arrivalAtMs : staleAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** Android's ongoing notification. iOS has its own file. */
export const lockScreen: LockScreen = {
  kind: "notification",
  async listActivityIds() {
    return (await ExpoNotifications.getPresentedNotificationsAsync())
      .map(({ request }) => request.identifier)
      .filter((identifier) => identifier.startsWith(ACTIVITY_ID_PREFIX));
  },
  async start(content) {
    if (!(await notifications.hasPermission())) return null;
    const identifier = ACTIVITY_ID_PREFIX + content.flightId;
    await createChannel();
    await showNotification(identifier, content);
    return identifier;
  },
  update: showNotification,
  async end(identifier) {
    await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    await ExpoNotifications.dismissNotificationAsync(identifier);
  },
  // Android has no push without Firebase.
  getPushToken: async () => null,
  onTokenChange: () => () => {},
};
