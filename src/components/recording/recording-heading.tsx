import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function RecordingHeading({
  title,
  message,
}: {
  title: string;
  message?: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <Text
        variant="display"
        role="heading"
        className="text-[30px] leading-[36px]"
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {message && <Text className="text-muted">{message}</Text>}
    </View>
  );
}
