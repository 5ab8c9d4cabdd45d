import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";
import { cn } from "@/utils/cn";

import { Card } from "./card";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface NoticeProps {
  message: string;
  title?: string;
  isError?: boolean;
  icon?: IconComponent;
  /** Buttons or a control beneath the text. */
  children?: ReactNode;
}

/** An inline explanation or failure. */
export function Notice({ message, title, isError, icon, children }: NoticeProps): ReactNode {
  useVoiceOverAnnouncement(isError ? (title ?? message) : undefined);
  return (
    <Card
      role={isError ? "alert" : undefined}
      aria-live="polite"
      className={cn("gap-3 p-4", isError && "border-destructive/30 bg-destructive/10")}
    >
      <View className="flex-row gap-3">
        <Icon
          icon={icon ?? (isError ? IconAlertTriangle : IconInfoCircle)}
          color={isError ? "destructive" : "primary"}
        />
        <View className="flex-1 gap-0.5">
          {title && <Text className="font-sans-semibold">{title}</Text>}
          <Text variant="footnote" className={cn(!title && "text-foreground")}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
