import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title && (
        <Text variant="overline" role="heading" className="px-1">
          {title}
        </Text>
      )}
      {children}
      {footer && (
        <Text variant="footnote" className="px-1 text-[13px] leading-[18px]">
          {footer}
        </Text>
      )}
    </View>
  );
}
