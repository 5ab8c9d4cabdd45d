import { useEffect } from "react";

import { announceToVoiceOver } from "@/lib/announce";

/** Announces `message` when it appears or changes, as `aria-live` does on Android. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceToVoiceOver(message);
  }, [message]);
}
