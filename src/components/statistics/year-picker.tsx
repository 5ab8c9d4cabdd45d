import { useLingui } from "@lingui/react/macro";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

interface YearPickerProps {
  years: readonly string[];
  /** Null is all time. */
  selectedYear: string | null;
  onSelect: (year: string | null) => void;
}

export function YearPicker({ years, selectedYear, onSelect }: YearPickerProps): ReactNode {
  const { t } = useLingui();
  function selectYear(year: string | null): void {
    void selectionAsync();
    onSelect(year);
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      <View role="radiogroup" aria-label={t`Period`} className="flex-row gap-2 px-4">
        {[null, ...years].map((year) => {
          const isSelected = year === selectedYear;
          return (
            <PressableArea
              key={year ?? "all"}
              role="radio"
              aria-checked={isSelected}
              className="min-h-11 justify-center"
              onPress={() => selectYear(year)}
            >
              <View
                className={cn("rounded-full bg-raised px-4 py-2", isSelected && "bg-foreground")}
              >
                <Text
                  className={cn(
                    "font-sans-medium text-[15px] leading-[20px]",
                    isSelected ? "text-background" : "text-muted",
                  )}
                >
                  {year ?? t`All time`}
                </Text>
              </View>
            </PressableArea>
          );
        })}
      </View>
    </ScrollView>
  );
}
