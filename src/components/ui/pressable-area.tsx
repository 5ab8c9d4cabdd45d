import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { cn } from "@/utils/cn";

interface PressableAreaProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

/** The base of everything that can be tapped: a button role, and pressed and disabled looks. */
export function PressableArea({ className, onPress, ...props }: PressableAreaProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn("active:opacity-60", props.disabled && "opacity-45", className)}
      {...props}
    />
  );
}
