import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/utils/cn";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  title,
  message,
  icon,
  children,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={cn("items-center justify-center gap-2 px-6 py-6", className)}>
      {icon && (
        <View className="mb-2 size-16 items-center justify-center rounded-full border border-border bg-card">
          <Icon icon={icon} size={28} color="primary" />
        </View>
      )}
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted">{message}</Text>
      {children && <View className="mt-4 w-full max-w-80 gap-2">{children}</View>}
    </View>
  );
}
