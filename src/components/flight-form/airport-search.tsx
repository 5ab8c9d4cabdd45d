import { useLingui } from "@lingui/react/macro";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/card";
import { PressableArea } from "@/components/ui/pressable-area";
import { SearchField } from "@/components/ui/search-field";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import { loadAirportTable } from "@/core/airports/airport-table";
import { isAirportClosed } from "@/core/airports/find-airport";
import { searchAirports } from "@/core/airports/search";
import { listRecentAirports } from "@/core/flights/flight-list";
import { useFlights } from "@/hooks/use-flights";

const RECENT_AIRPORT_COUNT = 6;
const RESULT_COUNT = 12;

function AirportRow({ airport, onPress }: { airport: Airport; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const code = getAirportCode(airport);
  const location = `${airport.city}, ${airport.country}`;
  const closedLabel = isAirportClosed(airport) ? t`Closed` : null;
  return (
    <PressableArea
      aria-label={[code, location, airport.name, closedLabel].filter(Boolean).join(", ")}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
    >
      <Text className="min-w-11 font-mono-medium text-[17px] text-primary">{code}</Text>
      <View className="flex-1">
        <Text numberOfLines={1}>{location}</Text>
        <Text variant="footnote" numberOfLines={1}>
          {airport.name}
        </Text>
      </View>
      {closedLabel && <Badge label={closedLabel} />}
    </PressableArea>
  );
}

interface AirportSearchProps {
  label: string;
  onSelect: (airport: Airport) => void;
}

export function AirportSearch({ label, onSelect }: AirportSearchProps): ReactNode {
  const { t } = useLingui();
  const flights = useFlights();
  const [query, setQuery] = useState("");
  const hasQuery = query.trim() !== "";
  const airports = hasQuery
    ? searchAirports(query).slice(0, RESULT_COUNT)
    : listRecentAirports(flights, RECENT_AIRPORT_COUNT);

  // Loads while the keyboard opens, so that the first keystroke does not wait for it.
  useEffect(() => void loadAirportTable(), []);

  function selectAirport(airport: Airport): void {
    setQuery("");
    onSelect(airport);
  }

  return (
    <View className="gap-4">
      <SearchField
        autoFocus
        label={label}
        placeholder={t`Code, airport or city`}
        value={query}
        onChangeText={setQuery}
        submitBehavior="submit"
        onSubmitEditing={() => hasQuery && airports.length > 0 && selectAirport(airports[0])}
      />
      {airports.length > 0 ? (
        <Section title={hasQuery ? undefined : t`Recent`}>
          <RowGroup>
            {airports.map((airport) => (
              <AirportRow
                key={airport.id}
                airport={airport}
                onPress={() => selectAirport(airport)}
              />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <Text variant="footnote" className="px-6 py-4 text-center">
          {hasQuery
            ? t`No airport matches “${query}”. Try its three-letter code or the nearest city.`
            : t`Search works offline, and includes airports that have closed.`}
        </Text>
      )}
    </View>
  );
}
