import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: { message?: string }): ReactNode {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={IconAlertCircle} size={16} color="destructive" />
      <Text variant="footnote" className="flex-1 text-destructive">
        {message}
      </Text>
    </View>
  );
}
