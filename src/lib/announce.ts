import { AccessibilityInfo, Platform } from "react-native";

/** TalkBack reads toasts and `aria-live` regions by itself. VoiceOver reads neither. */
export function announceToVoiceOver(message: string): void {
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
