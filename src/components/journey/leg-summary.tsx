import type { ReactNode } from "react";
import { View } from "react-native";

import { CityPair } from "@/components/flights/city-pair";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import { cn } from "@/utils/cn";
import { formatCodePair } from "@/utils/film-text";
import { formatCityPair } from "@/utils/flight-text";
import { formatDate } from "@/utils/format";

export const LEG_ROW_CLASSES =
  "mx-4 mb-2 flex-row items-center gap-3 rounded-card border border-border bg-card py-2.5 pl-3";

/** "Frankfurt to New York, 2 Mar 2025". */
export function getLegLabel(flight: Flight): string {
  return `${formatCityPair(flight)}, ${formatDate(flight.date)}`;
}

interface LegSummaryProps {
  flight: Flight;
  /** From 1. Null for a flight that is not in the journey. */
  position: number | null;
}

/** A numbered check mark, the city pair, and the codes and date. */
export function LegSummary({ flight, position }: LegSummaryProps): ReactNode {
  return (
    <>
      <View
        className={cn(
          "size-7 items-center justify-center rounded-full",
          position === null ? "border-[1.5px] border-muted" : "bg-primary",
        )}
      >
        <Text
          variant="mono"
          className="font-mono-medium text-on-primary"
          maxFontSizeMultiplier={1.2}
        >
          {position}
        </Text>
      </View>
      <View className="flex-1">
        <CityPair flight={flight} className="text-[18px] leading-[24px]" numberOfLines={2} />
        <Text variant="mono" className="text-[12px] text-muted">
          {`${formatCodePair(flight)} · ${formatDate(flight.date)}`}
        </Text>
      </View>
    </>
  );
}
