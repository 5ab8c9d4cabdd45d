import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/utils/cn";

import { PressableArea } from "./pressable-area";
import { Text } from "./text";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, options, value, onChange, className } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row rounded-full bg-raised", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 flex-1 p-1"
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
          >
            <View
              className={cn(
                "grow items-center justify-center rounded-full px-1",
                isSelected && "bg-foreground",
              )}
            >
              <Text
                maxFontSizeMultiplier={1.3}
                className={cn(
                  "text-center font-sans-medium text-[15px]",
                  isSelected ? "text-background" : "text-muted",
                )}
              >
                {option.label}
              </Text>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}
