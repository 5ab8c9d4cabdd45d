import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import type { AircraftModelId } from "@/core/aircraft/aircraft-model";
import { selectAircraftModel } from "@/core/aircraft/match-aircraft-model";
import { saveAircraftModel } from "@/core/films/film-flights";
import type { FilmFlight } from "@/core/films/timeline/film-input";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { cn } from "@/utils/cn";
import { formatCodePair } from "@/utils/film-text";

import { AircraftPicker } from "./aircraft-picker";

interface LegSelectionProps {
  flights: readonly FilmFlight[];
  selectedIndex: number;
  onSelect: (legIndex: number) => void;
}

function LegTabs({ flights, selectedIndex, onSelect }: LegSelectionProps): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t`Choose the aircraft of`}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mt-3"
      contentContainerClassName="gap-1 px-4"
    >
      {flights.map((flight, index) => (
        <PressableArea
          key={flight.id}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          className="min-h-11 justify-center"
        >
          <View className={cn("rounded-full px-3 py-1.5", index === selectedIndex && "bg-raised")}>
            <Text variant="mono" className={cn(index !== selectedIndex && "text-muted")}>
              {formatCodePair(flight)}
            </Text>
          </View>
        </PressableArea>
      ))}
    </ScrollView>
  );
}

/** Each flight has its own model, which is saved on the flight. */
export function AircraftOptions(props: LegSelectionProps): ReactNode {
  const { flights, selectedIndex } = props;
  const { database } = useServices();
  const flight = flights[selectedIndex];
  const saveModel = useAction((modelId: AircraftModelId) =>
    saveAircraftModel(database, flight.id, modelId),
  );
  return (
    <View>
      {flights.length > 1 && <LegTabs {...props} />}
      <AircraftPicker
        key={flight.id}
        value={selectAircraftModel(flight)}
        onChange={saveModel.run}
      />
    </View>
  );
}
