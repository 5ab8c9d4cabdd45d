import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import { selectionAsync } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { PressableArea } from "@/components/ui/pressable-area";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { MAX_FILM_FLIGHT_COUNT } from "@/core/films/timeline/film-input";
import type { Flight } from "@/core/flights/flight";
import { createFlightSearch } from "@/core/flights/flight-list";
import type { Journey } from "@/hooks/use-journey";
import { cn } from "@/utils/cn";

import { getLegLabel, LEG_ROW_CLASSES, LegSummary } from "./leg-summary";

/** Fewer flights are quicker to scroll through than to search. */
const MIN_SEARCHABLE_FLIGHT_COUNT = 13;

function ChoiceRow({ flight, journey }: { flight: Flight; journey: Journey }): ReactNode {
  const { t } = useLingui();
  const position = journey.legs.findIndex((leg) => leg.id === flight.id) + 1;
  const isSelected = position > 0;
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isSelected}
      aria-label={getLegLabel(flight)}
      accessibilityHint={isSelected ? t`Flight ${position} of the journey` : undefined}
      disabled={!isSelected && journey.legs.length >= MAX_FILM_FLIGHT_COUNT}
      onPress={() => {
        void selectionAsync();
        journey.toggleLeg(flight);
      }}
      className={cn(LEG_ROW_CLASSES, "pr-3", isSelected && "border-primary/40")}
    >
      <LegSummary flight={flight} position={isSelected ? position : null} />
    </PressableArea>
  );
}

interface JourneyChoicesProps {
  journey: Journey;
  onSearchFocusChange: (isFocused: boolean) => void;
}

/** Every past flight, newest first, to select from. */
export function JourneyChoices({ journey, onSearchFocusChange }: JourneyChoicesProps): ReactNode {
  const { t } = useLingui();
  const { pastFlights } = journey;
  const [query, setQuery] = useState("");
  const hasQuery = query !== "";
  // Built with the first letter, so that opening the screen does not pay for the index.
  const searchFlights = hasQuery ? createFlightSearch(pastFlights) : null;

  return (
    <>
      {pastFlights.length >= MIN_SEARCHABLE_FLIGHT_COUNT && (
        <View className="px-4 pb-2">
          <SearchField
            label={t`Search flights`}
            placeholder={t`City, airport or year`}
            value={query}
            onChangeText={setQuery}
            onFocus={() => onSearchFocusChange(true)}
            onBlur={() => onSearchFocusChange(false)}
          />
        </View>
      )}
      <FlashList
        data={searchFlights?.(query) ?? pastFlights}
        keyExtractor={(flight) => flight.id}
        renderItem={({ item }) => <ChoiceRow flight={item} journey={journey} />}
        ListEmptyComponent={
          <Text className="p-6 text-center text-muted">{t`No past flight matches. Try a city, an airport code or a year.`}</Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 8 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
