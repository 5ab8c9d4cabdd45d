import { alert, toast } from "burnt";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { announceToVoiceOver } from "./announce";
import { getErrorMessage } from "./error-messages";

/** iOS truncates `title` after about 28 characters. */
export function showSuccessToast(title: string): void {
  toast({ title, preset: "done", haptic: "success", duration: 2 });
  announceToVoiceOver(title);
}

/** Uses `alert`, which wraps its title on iOS and is a plain toast on Android. */
export function showErrorToast(error: unknown): void {
  const title = getErrorMessage(error);
  alert({ title, preset: "error", duration: 4 });
  void notificationAsync(NotificationFeedbackType.Error);
  announceToVoiceOver(title);
}
