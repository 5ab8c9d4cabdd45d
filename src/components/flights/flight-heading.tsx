import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { FlightInput } from "@/core/flights/flight";
import { formatNumberAndDate } from "@/utils/flight-text";

import { CityPair } from "./city-pair";

/** Number, date and `badge` above the city pair. */
export function FlightHeading({
  flight,
  badge,
}: {
  flight: FlightInput;
  badge: ReactNode;
}): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="mono" className="text-muted">
          {formatNumberAndDate(flight, { hasWeekday: true })}
        </Text>
        {badge}
      </View>
      <CityPair
        flight={flight}
        role="heading"
        className="text-[30px] leading-[36px]"
        maxFontSizeMultiplier={1.3}
      />
    </View>
  );
}
